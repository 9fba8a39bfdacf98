// Package importer adds portfolios and catalogues from spreadsheets.
package importer

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}
