// Package detail assembles the data of a screen that spans several packages.
package detail

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}
