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
	pushTimeout = 10 * time.Second
	// maxPushAge ends the retries of a message that the push sender keeps refusing.
	maxPushAge = 24 * time.Hour
	// retention applies to unread notifications too, because an inactive artisan still hears of each nearby job.
	retention = 180 * 24 * time.Hour
)

type pushMessage struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Title     string
	Body      string
	CreatedAt time.Time
	IsVisible bool
}

const claimPushMessageSQL = `
	UPDATE notifications SET push_due_at = ?
	WHERE id = (SELECT id FROM notifications WHERE push_due_at <= ? ORDER BY push_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING id, user_id, title, body, created_at, ` + isVisibleSQL + ` AS is_visible`

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		{Name: sendPushMessagesTask, Interval: time.Minute, Run: s.sendDuePushMessages},
		task.NewRetentionTask(s.DB, "notifications", "push_due_at IS NULL", retention),
	}
}

// EndPush takes notificationID out of the outbox. It reports wasDue to exactly one of any number of callers.
func EndPush(session *database.Session, notificationID uuid.UUID) (wasDue bool, err error) {
	result := session.Exec("UPDATE notifications SET push_due_at = NULL WHERE id = ? AND push_due_at IS NOT NULL", notificationID)
	return result.RowsAffected == 1, result.Error
}

func (s *Service) sendDuePushMessages(ctx context.Context) error {
	return task.ProcessClaimedRows(ctx, s.DB, claimPushMessageSQL, s.processPushMessage)
}

func (s *Service) processPushMessage(ctx context.Context, message *pushMessage) error {
	sendError := s.sendPushMessage(ctx, message)
	session := s.DB.NewSession(ctx)
	if sendError != nil && session.Now.Sub(message.CreatedAt) <= maxPushAge {
		return sendError
	}
	_, err := EndPush(session, message.ID)
	return errors.Join(sendError, err)
}

func (s *Service) sendPushMessage(ctx context.Context, message *pushMessage) error {
	if !message.IsVisible {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, pushTimeout)
	defer cancel()
	if err := s.Push.Send(ctx, message.UserID, message.Title, message.Body, message.ID); err != nil {
		return fmt.Errorf("push notification %s: %w", message.ID, err)
	}
	return nil
}
