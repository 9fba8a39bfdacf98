package main

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/user"
)

// emailPushSender implements push.Sender without a push vendor.
type emailPushSender struct {
	db *database.DB
}

// Send moves notificationID to the email outbox in one transaction, so a crash neither loses nor repeats it.
// An erased user has no address and gets none.
func (s *emailPushSender) Send(ctx context.Context, userID uuid.UUID, title, body string, notificationID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx *database.Session) error {
		account, err := user.LockUser(tx, userID)
		if err != nil || account.ErasedAt != nil {
			return err
		}
		if wasDue, err := notification.EndPush(tx, notificationID); err != nil || !wasDue {
			return err
		}
		return mail.EnqueueMessages(tx, mail.Message{Recipient: account.Email, Subject: title, Body: body + "\n\nOpen the Ulofix app for details."})
	})
}
