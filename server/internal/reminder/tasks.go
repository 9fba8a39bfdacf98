package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/task"
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: "send_confirmation_reminders", Interval: time.Minute, Run: s.sendDueReminders}}
}

func (s *Service) sendDueReminders(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	dueQuery := session.Table("escrows").
		Where("confirmation_requested_at <= ? AND reminded_at IS NULL", session.Now.Add(-escrow.ConfirmationPeriod))
	return task.SweepRows(ctx, s.DB, dueQuery, "id", sendReminder)
}

func sendReminder(tx *database.Session, escrowID uuid.UUID) error {
	work, err := engagement.LockEngagement(tx, escrowID)
	if err != nil {
		return err
	}
	unconfirmed := work.GetEscrow()
	if unconfirmed.RemindedAt != nil || !unconfirmed.IsAwaitingReview(tx.Now) {
		return nil
	}
	if err := unconfirmed.MarkReminded(tx); err != nil {
		return err
	}
	confirmerIDs, err := work.ListConfirmerIDs(tx)
	if err != nil {
		return err
	}
	content := buildReminder(unconfirmed)
	content.PropertyID = work.GetPropertyID()
	return notification.NotifyUsers(tx, content, confirmerIDs...)
}

func buildReminder(unconfirmed *escrow.Escrow) notification.Content {
	title, event := "Reminder: confirm the work", "marked done"
	if unconfirmed.RefType == api.RefTypeOrder {
		title, event = "Reminder: confirm your delivery", "delivered"
	}
	return notification.Content{
		Kind:  api.NotificationKindPayment,
		Title: title,
		Body: fmt.Sprintf("“%s” was %s 7 days ago. Confirm to release %s, or raise a dispute. Otherwise Ulofix will review it.",
			unconfirmed.Title, event, money.FormatNaira(unconfirmed.GetBalance())),
		Link:     deeplink.BuildRefLink(unconfirmed.RefType, unconfirmed.RefID),
		SendPush: true,
	}
}
