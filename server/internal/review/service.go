// Package review records each side's rating of a completed job or order.
package review

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
