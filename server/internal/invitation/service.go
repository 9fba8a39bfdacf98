// Package invitation invites tenants, team members, managers and owners by email.
package invitation

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
