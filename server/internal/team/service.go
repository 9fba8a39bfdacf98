// Package team holds orgs, their members and hired managers: everything that grants access to a property.
package team

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
