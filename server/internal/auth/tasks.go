package auth

import (
	"context"
	"fmt"
	"time"

	"ulofix/server/internal/task"
)

var expiringTables = []string{"signups", "password_resets", "sessions", "admin_sessions"}

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: "delete_expired_credentials", Interval: 10 * time.Minute, Run: s.deleteExpiredCredentials}}
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	for _, table := range expiringTables {
		if err := session.Exec("DELETE FROM "+table+" WHERE expires_at <= ?", session.Now).Error; err != nil {
			return fmt.Errorf("delete expired %s: %w", table, err)
		}
	}
	return nil
}
