package job

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/database"
)

const isReminderDueSQL = "status = 'accepted' AND reminder_due_at <= ?"

// sendVisitReminders reminds both sides, once, of each visit of jobID that starts within a day.
func sendVisitReminders(tx *database.Session, jobID uuid.UUID) error {
	locked, err := LockJob(tx, jobID)
	if err != nil {
		return err
	}
	var visits []*Visit
	err = tx.Raw("UPDATE visits SET reminder_due_at = NULL WHERE job_id = ? AND "+isReminderDueSQL+" RETURNING *", jobID, tx.Now).
		Scan(&visits).Error
	if err != nil {
		return err
	}
	return locked.publishChange(tx, uuid.Nil, lo.FilterMap(visits, func(visit *Visit, _ int) (notice, bool) {
		return locked.buildVisitNotice("Visit reminder", visit), visit.EndsAt.After(tx.Now)
	})...)
}
