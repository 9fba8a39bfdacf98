// Package push defines how a user is reached outside the app.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender delivers a short message to a user.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string) error
}
