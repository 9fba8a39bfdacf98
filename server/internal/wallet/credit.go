package wallet

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
)

// Credit is money that enters the wallet of UserID because of the escrow EscrowID.
type Credit struct {
	UserID         uuid.UUID
	Kind           api.WalletTransactionKind
	Source         ledger.Account
	AmountKobo     money.Kobo
	EscrowID       uuid.UUID
	IdempotencyKey string
}

var transferKindByCreditKind = map[api.WalletTransactionKind]api.TransferKind{
	api.WalletTransactionKindCredit:  api.TransferKindRelease,
	api.WalletTransactionKindAdvance: api.TransferKindAdvance,
	api.WalletTransactionKindRefund:  api.TransferKindRefund,
}

// PostCredit transfers credit and adds it to the wallet's history. A zero amount does nothing.
func PostCredit(tx *database.Session, credit Credit) error {
	if credit.AmountKobo == 0 {
		return nil
	}
	err := ledger.PostTransfer(tx, ledger.Transfer{
		Kind:           transferKindByCreditKind[credit.Kind],
		Source:         credit.Source,
		Destination:    ledger.NewWalletAccount(credit.UserID),
		AmountKobo:     credit.AmountKobo,
		IdempotencyKey: credit.IdempotencyKey,
	})
	if err != nil {
		return fmt.Errorf("credit wallet of user %s: %w", credit.UserID, err)
	}
	return tx.Create(&Transaction{
		ID:         database.NewID(),
		UserID:     credit.UserID,
		Kind:       credit.Kind,
		AmountKobo: credit.AmountKobo,
		Status:     api.PayoutStatusPaid,
		EscrowID:   &credit.EscrowID,
		CreatedAt:  tx.Now,
	}).Error
}
