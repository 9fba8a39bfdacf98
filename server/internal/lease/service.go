// Package lease holds leases, their rent schedules and recorded rent.
package lease

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
