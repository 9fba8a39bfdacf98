package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

const (
	pushTimeout    = 10 * time.Second
	pushRetryDelay = 5 * time.Minute
	// maxPushAge ends the retries of a message that the push sender keeps refusing.
	maxPushAge = 24 * time.Hour
	// maxFailuresPerSweep ends a sweep early while the push sender is down.
	maxFailuresPerSweep = 5
)

type pushMessage struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Title     string
	Body      string
	CreatedAt time.Time
	IsVisible bool
}

// The claim commits before the message is sent, so nothing is pushed twice. A process that is
// killed between the two loses that one push, and the notification is still in the inbox.
const claimPushMessageSQL = `
	UPDATE notifications SET push_due_at = NULL
	WHERE id = (SELECT id FROM notifications WHERE push_due_at <= ? ORDER BY push_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING id, user_id, title, body, created_at, ` + isVisibleSQL + ` AS is_visible`

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: sendPushMessagesTask, Interval: time.Minute, Run: s.sendDuePushMessages}}
}

func (s *Service) sendDuePushMessages(ctx context.Context) error {
	var pushErrors []error
	for len(pushErrors) < maxFailuresPerSweep && ctx.Err() == nil {
		// A shutdown must not interrupt a message between its claim and its result.
		session := s.DB.NewSession(context.WithoutCancel(ctx))
		message, found, err := database.FindRow[pushMessage](session.Raw(claimPushMessageSQL, session.Now))
		if err != nil {
			return fmt.Errorf("claim due push message: %w", err)
		}
		if !found {
			break
		}
		if err := s.sendPushMessage(session, message); err != nil {
			pushErrors = append(pushErrors, fmt.Errorf("push notification %s: %w", message.ID, err))
		}
	}
	return errors.Join(pushErrors...)
}

// sendPushMessage returns message to the outbox if the push sender refuses it.
func (s *Service) sendPushMessage(session *database.Session, message *pushMessage) error {
	if !message.IsVisible {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), pushTimeout)
	defer cancel()
	sendError := s.Push.Send(ctx, message.UserID, message.Title, message.Body)
	if sendError == nil || session.Now.Sub(message.CreatedAt) > maxPushAge {
		return sendError
	}
	retry := session.Exec("UPDATE notifications SET push_due_at = ? WHERE id = ?", session.Now.Add(pushRetryDelay), message.ID)
	return errors.Join(sendError, retry.Error)
}
