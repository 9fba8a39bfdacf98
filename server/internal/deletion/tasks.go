package deletion

import (
	"context"
	"time"

	"ulofix/server/internal/task"
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: "erase_accounts", Interval: time.Hour, Run: s.eraseDueAccounts}}
}

func (s *Service) eraseDueAccounts(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	dueQuery := session.Table("users").Where("deletion_requested_at <= ? AND erased_at IS NULL", session.Now.Add(-gracePeriod))
	return task.SweepRows(ctx, s.DB, dueQuery, "id", s.eraseAccountIfDue)
}
