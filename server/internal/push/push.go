// Package push defines how a user is reached outside the app.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender delivers a short message to a user. An error means that it was not delivered, and it is retried.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string) error
}
