package backoffice

import (
	"time"

	"ulofix/server/internal/task"
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{Name: "sync_bank_credits", Interval: 30 * time.Second, Run: s.syncDueCredits},
		{Name: "sync_bank_payouts", Interval: 30 * time.Second, Run: s.syncDuePayouts},
		{Name: "audit_ledger", Interval: 15 * time.Minute, Run: s.runDueLedgerAudit},
	}
}
