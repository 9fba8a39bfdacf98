package main

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/user"
)

// emailPushSender implements push.Sender without a push vendor.
type emailPushSender struct {
	db *database.DB
}

// Send puts an email to userID in the outbox. An erased user has no address and gets none.
func (s *emailPushSender) Send(ctx context.Context, userID uuid.UUID, title, body string) error {
	return s.db.RunTransaction(ctx, func(tx *database.Session) error {
		account, err := user.LockUser(tx, userID)
		if err != nil || account.ErasedAt != nil {
			return err
		}
		return mail.EnqueueMessages(tx, mail.Message{Recipient: account.Email, Subject: title, Body: body + "\n\nOpen the Ulofix app for details."})
	})
}
