// Package realtime carries events from committed transactions to the sockets of every instance.
package realtime

import (
	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// Event is delivered to every socket of UserIDs.
type Event struct {
	Name    string      `json:"name"`
	UserIDs []uuid.UUID `json:"user_ids"`
	Payload any         `json:"payload"`
	// ThreadID, when set, limits delivery to those of UserIDs who are still members of the thread.
	ThreadID *uuid.UUID `json:"thread_id,omitempty"`
}

// Names of the events that the server emits.
const (
	JobStatusEvent         = "job:status"
	OrderStatusEvent       = "order:status"
	NotificationEvent      = "notification:new"
	NotificationsReadEvent = "notifications:read"
	MessageEvent           = "message:new"
	ThreadUpdatedEvent     = "thread:updated"
	SessionsRevokedEvent   = "sessions:revoked"
	// SyncRequiredEvent reports that events may have been lost. It goes to every socket.
	SyncRequiredEvent = "sync:required"
)

// PublishJobStatus tells userIDs, after commit, that the job changed.
func PublishJobStatus(tx *database.Session, userIDs []uuid.UUID, jobID uuid.UUID, status api.JobStatus) {
	tx.EmitAfterCommit(Event{Name: JobStatusEvent, UserIDs: userIDs, Payload: map[string]any{"job_id": jobID, "status": status}})
}

// PublishOrderStatus tells userIDs, after commit, that the order changed.
func PublishOrderStatus(tx *database.Session, userIDs []uuid.UUID, orderID uuid.UUID, status api.OrderStatus) {
	tx.EmitAfterCommit(Event{Name: OrderStatusEvent, UserIDs: userIDs, Payload: map[string]any{"order_id": orderID, "status": status}})
}

// PublishSessionsRevoked closes, after commit, each socket of userID whose session no longer exists.
func PublishSessionsRevoked(tx *database.Session, userID uuid.UUID) {
	tx.EmitAfterCommit(Event{Name: SessionsRevokedEvent, UserIDs: []uuid.UUID{userID}})
}

// NewThreadUpdatedEvent tells userIDs that the last message or the unread count of threadID changed.
func NewThreadUpdatedEvent(threadID uuid.UUID, userIDs ...uuid.UUID) Event {
	return Event{Name: ThreadUpdatedEvent, UserIDs: userIDs, ThreadID: &threadID, Payload: map[string]any{"thread_id": threadID}}
}
