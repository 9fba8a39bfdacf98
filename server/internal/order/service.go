// Package order takes materials from a request, through suppliers' quotes, to a received order.
package order

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}
