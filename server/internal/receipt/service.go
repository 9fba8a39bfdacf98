// Package receipt renders escrow and rent receipts as PDF.
package receipt

import (
	"ulofix/server/internal/database"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB *database.DB
}

// Receipt is a PDF and the number printed on it.
type Receipt struct {
	Number  string
	Content []byte
}
