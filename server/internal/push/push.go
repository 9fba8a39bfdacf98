// Package push defines how a user is reached outside the app.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender delivers a short message to a user. A call is repeated after an error or a crash,
// so an implementation uses notificationID as its idempotency key.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string, notificationID uuid.UUID) error
}
