// Package auth signs users up and in, and manages their sessions and passwords.
package auth

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB         *database.DB
	Mailer     *mail.Sender
	Tokens     TokenSigner
	BcryptCost int
}
