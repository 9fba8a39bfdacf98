package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/realtime"
)

var errNotFound = apperror.NewNotFound("notification_not_found", "We could not find that notification.")

// isVisibleSQL hides a notification about a property once its recipient has lost access to it.
const isVisibleSQL = `(notifications.property_id IS NULL OR EXISTS (
	SELECT FROM property_access
	WHERE property_access.user_id = notifications.user_id AND property_access.property_id = notifications.property_id))`

var inboxKeyset = database.Keyset[api.Notification, time.Time]{
	KeyColumn:   "created_at",
	IDColumn:    "id",
	Descending:  true,
	GetPosition: func(row api.Notification) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListNotifications returns the inbox of userID, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, params api.ListNotificationsParams) (api.NotificationPage, error) {
	query := scopeToInbox(s.DB.NewSession(ctx), userID).Select("id, kind, title, body, link, is_read, created_at")
	notifications, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), inboxKeyset)
	return api.NotificationPage{Items: notifications, NextCursor: nextCursor}, err
}

// MarkNotificationRead marks notificationID read, if it is in the inbox of userID.
func (s *Service) MarkNotificationRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		rowCount, err := markRead(tx, userID, scopeToInbox(tx, userID).Where("id = ?", notificationID))
		if err == nil && rowCount == 0 {
			return errNotFound
		}
		return err
	})
}

// MarkAllNotificationsRead marks the whole inbox of userID read.
func (s *Service) MarkAllNotificationsRead(ctx context.Context, userID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		_, err := markRead(tx, userID, SelectUnread(tx, userID))
		return err
	})
}

// SelectUnread returns a query for the unread notifications in the inbox of userID.
func SelectUnread(session *database.Session, userID uuid.UUID) *gorm.DB {
	return scopeToInbox(session, userID).Where("NOT is_read")
}

func scopeToInbox(session *database.Session, userID uuid.UUID) *gorm.DB {
	return session.Table("notifications").Where("notifications.user_id = ?", userID).Where(isVisibleSQL)
}

func markRead(tx *database.Session, userID uuid.UUID, query *gorm.DB) (rowCount int64, err error) {
	result := query.Update("is_read", true)
	if result.Error != nil {
		return 0, fmt.Errorf("mark notifications of user %s read: %w", userID, result.Error)
	}
	tx.EmitAfterCommit(realtime.Event{Name: realtime.NotificationsReadEvent, UserIDs: []uuid.UUID{userID}})
	return result.RowsAffected, nil
}
