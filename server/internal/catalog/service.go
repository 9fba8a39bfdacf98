// Package catalog holds suppliers' items and their stock.
package catalog

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}
