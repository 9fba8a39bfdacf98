package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

const (
	sendEmailsTask task.Name = "send_emails"

	maxRetryDelay = time.Hour
	// maxSendAttempts abandons an address that has been refused for about three days.
	maxSendAttempts = 100
	// maxRecordAttempts, a second apart, end before the email's claim does.
	maxRecordAttempts = 30
	insertBatchSize   = 1000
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

func (o *Outbox) sendDueEmails(ctx context.Context) error {
	return task.ProcessDueRows(ctx, o.DB, "outgoing_emails", o.sendEmail)
}

func (o *Outbox) sendEmail(ctx context.Context, email *outgoingEmail) error {
	email.AttemptCount++
	sendError := o.Sender.sendMessageWithID(ctx, email.Message, email.ID)
	// An email that is sent and not recorded is sent again, so this outlasts a short outage of the database.
	_, _, err := lo.AttemptWithDelay(maxRecordAttempts, time.Second, func(int, time.Duration) error {
		return recordAttempt(o.DB.NewSession(context.WithoutCancel(ctx)), email, sendError == nil)
	})
	if err != nil {
		return fmt.Errorf("record attempt %d of email %s: %w", email.AttemptCount, email.ID, err)
	}
	// An error counts towards ending the sweep, and mistyped addresses must not delay other emails.
	if errors.Is(sendError, ErrRecipientRefused) {
		slog.WarnContext(ctx, "email not sent", "email_id", email.ID, "error", sendError)
		return nil
	}
	return sendError
}

func recordAttempt(session *database.Session, email *outgoingEmail, isSent bool) error {
	if isSent || email.AttemptCount >= maxSendAttempts {
		return session.Delete(email).Error
	}
	delay := min(time.Duration(email.AttemptCount)*task.RetryDelay, maxRetryDelay)
	return session.Model(email).Updates(map[string]any{"attempt_count": email.AttemptCount, "due_at": session.Now.Add(delay)}).Error
}
