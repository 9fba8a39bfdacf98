// Package escrow holds the money for jobs and orders, and the checkouts that pay it in.
package escrow

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
