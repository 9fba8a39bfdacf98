// Package checkout takes payments through the gateway and applies them to escrows.
package checkout

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/payment"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB      *database.DB
	Gateway payment.Gateway
}
