// Package admin holds back-office accounts, their sessions and the audit log.
package admin

import (
	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB         *database.DB
	Tokens     auth.TokenSigner
	BcryptCost int
}
