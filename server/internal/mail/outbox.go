package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

const (
	sendEmailsTask task.Name = "send_emails"

	retryDelay = 5 * time.Minute
	// maxSendAttempts abandons an address that has been refused for about three days.
	maxSendAttempts = 864
	// maxFailuresPerSweep ends a sweep early while the SMTP server is down.
	maxFailuresPerSweep = 5
	insertBatchSize     = 1000
)

type outgoingEmail struct {
	ID uuid.UUID
	Message
	AttemptCount int
	DueAt        time.Time
}

// EnqueueMessages stores messages in the outbox. They are sent only if tx commits.
func EnqueueMessages(tx *database.Session, messages ...Message) error {
	for _, batch := range lo.Chunk(messages, insertBatchSize) {
		emails := lo.Map(batch, func(message Message, _ int) outgoingEmail {
			return outgoingEmail{ID: database.NewID(), Message: message, DueAt: tx.Now}
		})
		if err := tx.Create(&emails).Error; err != nil {
			return fmt.Errorf("enqueue %d emails: %w", len(emails), err)
		}
	}
	task.TriggerAfterCommit(tx, sendEmailsTask)
	return nil
}

// Outbox sends the messages that EnqueueMessages stored.
type Outbox struct {
	DB     *database.DB
	Sender *Sender
}

// ListTasks returns the outbox's background tasks.
func (o *Outbox) ListTasks() []task.Definition {
	return []task.Definition{{Name: sendEmailsTask, Interval: time.Minute, Run: o.sendDueEmails}}
}

// Moving due_at forward claims an email without holding a transaction open during the SMTP call.
const claimEmailSQL = `
	UPDATE outgoing_emails SET due_at = ?, attempt_count = attempt_count + 1
	WHERE id = (SELECT id FROM outgoing_emails WHERE due_at <= ? ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING *`

func (o *Outbox) sendDueEmails(ctx context.Context) error {
	var sendErrors []error
	for len(sendErrors) < maxFailuresPerSweep {
		session := o.DB.NewSession(ctx)
		email, found, err := database.FindRow[outgoingEmail](session.Raw(claimEmailSQL, session.Now.Add(retryDelay), session.Now))
		if err != nil {
			return fmt.Errorf("claim due email: %w", err)
		}
		if !found {
			break
		}
		if err := o.Sender.SendMessage(ctx, email.Message); err != nil {
			sendErrors = append(sendErrors, fmt.Errorf("send email %s, attempt %d: %w", email.ID, email.AttemptCount, err))
			if email.AttemptCount < maxSendAttempts {
				continue
			}
		}
		if err := session.Delete(email).Error; err != nil {
			return fmt.Errorf("delete email %s: %w", email.ID, err)
		}
	}
	return errors.Join(sendErrors...)
}
