// Package invitation stores and delivers invitations to tenants, team members, managers and owners.
// Package enrolment applies them.
package invitation

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
