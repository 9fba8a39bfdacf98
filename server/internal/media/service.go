// Package media stores private images and issues their signed URLs.
package media

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB        *database.DB
	Signer    *Signer
	Directory string
}
