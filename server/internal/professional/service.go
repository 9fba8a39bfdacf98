// Package professional holds the profiles of artisans and suppliers, and users' favourites.
package professional

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}
