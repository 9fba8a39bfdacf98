// Package notification keeps each user's inbox, and the outbox of the push sender.
package notification

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/push"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB   *database.DB
	Push push.Sender
}
