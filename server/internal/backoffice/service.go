// Package backoffice lists the admins' queues and carries out their decisions.
package backoffice

import (
	"ulofix/server/internal/checkout"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/wallet"
)

// Service carries out the commands and reads of this package.
type Service struct {
	DB        *database.DB
	Signer    *media.Signer
	Gateway   payment.Gateway
	Checkouts *checkout.Service
	Wallets   *wallet.Service
}
