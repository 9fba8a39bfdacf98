package checkout

import (
	"time"

	"ulofix/server/internal/task"
)

const processedWebhookRetention = 30 * 24 * time.Hour

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{Name: "retry_webhooks", Interval: 30 * time.Second, Run: s.retryDueWebhooks},
		{Name: "poll_charges", Interval: minActivePollDelay, Run: s.pollDueCharges},
		{Name: "expire_checkouts", Interval: 30 * time.Second, Run: s.expireCheckouts},
		task.NewRetentionTask(s.DB, "payment_webhooks", "due_at IS NULL", processedWebhookRetention),
	}
}
