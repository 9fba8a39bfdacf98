// Package wallet shows each user's balance and pays it out to their bank account.
package wallet

import (
	"ulofix/server/internal/database"
	"ulofix/server/internal/payment"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB      *database.DB
	Gateway payment.Gateway
}
