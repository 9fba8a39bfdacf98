// Package report totals the ledger for portfolios, professionals and owner statements.
package report

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB    *database.DB
	Media *media.Service
}
