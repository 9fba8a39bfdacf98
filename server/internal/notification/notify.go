package notification

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/realtime"
	"ulofix/server/internal/task"
)

const sendPushMessagesTask task.Name = "send_push_messages"

// Content is what a notification says. It never holds a person's name, email or phone,
// because it outlives that person's erasure in other users' inboxes.
type Content struct {
	Kind  api.NotificationKind
	Title string
	Body  string
	Link  string
	// PropertyID is the property concerned, if any. A recipient who now has access to it
	// stops seeing the notification when that access ends.
	PropertyID *uuid.UUID
	// SendPush also sends it through the push sender. Set it for money and for pending decisions.
	SendPush bool
}

const insertNotificationsSQL = `
	INSERT INTO notifications (id, user_id, kind, title, body, link, property_id, push_due_at, created_at)
	SELECT recipient.notification_id, recipient.user_id, @kind, @title, @body, @link,
		(SELECT property_id FROM find_property_access(recipient.user_id, @property_id)),
		@push_due_at, @now
	FROM unnest(CAST(@ids AS uuid[]), CAST(@user_ids AS uuid[])) AS recipient (notification_id, user_id)`

// NotifyUsers puts content in the inbox of each distinct user in userIDs.
func NotifyUsers(tx *database.Session, content Content, userIDs ...uuid.UUID) error {
	userIDs = lo.Uniq(userIDs)
	if len(userIDs) == 0 {
		return nil
	}
	err := tx.Exec(insertNotificationsSQL, map[string]any{
		"ids":         database.UUIDArray(lo.Times(len(userIDs), func(int) uuid.UUID { return database.NewID() })),
		"user_ids":    database.UUIDArray(userIDs),
		"kind":        content.Kind,
		"title":       content.Title,
		"body":        content.Body,
		"link":        content.Link,
		"property_id": content.PropertyID,
		"push_due_at": lo.Ternary(content.SendPush, &tx.Now, nil),
		"now":         tx.Now,
	}).Error
	if err != nil {
		return fmt.Errorf("notify %d users of %s: %w", len(userIDs), content.Link, err)
	}
	tx.EmitAfterCommit(realtime.Event{Name: realtime.NotificationEvent, UserIDs: userIDs, Payload: map[string]any{"kind": content.Kind, "link": content.Link}})
	if content.SendPush {
		task.TriggerAfterCommit(tx, sendPushMessagesTask)
	}
	return nil
}
