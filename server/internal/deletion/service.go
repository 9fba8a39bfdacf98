// Package deletion schedules and carries out the erasure of an account.
package deletion

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB    *database.DB
	Media *media.Service
}
