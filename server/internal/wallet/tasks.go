package wallet

import (
	"context"
	"time"

	"ulofix/server/internal/task"
)

const syncPayoutsTask task.Name = "sync_payouts"

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: syncPayoutsTask, Interval: 30 * time.Second, Run: s.syncDuePayouts}}
}

func (s *Service) syncDuePayouts(ctx context.Context) error {
	return task.ProcessDueRows(ctx, s.DB, "pending_payouts", s.syncPayout)
}
