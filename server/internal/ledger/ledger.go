// Package ledger is the double-entry record of all money. PostTransfer is the only writer of balances.
package ledger

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// ErrInsufficientFunds reports a transfer above its source's balance.
var ErrInsufficientFunds = errors.New("amount exceeds the source balance")

// Account is one side of a transfer.
type Account struct {
	kind api.LedgerAccountKind
	id   *uuid.UUID
}

// GatewayAccount is everything outside Ulofix. It stores no balance.
var GatewayAccount = Account{kind: api.LedgerAccountKindGateway}

// NewWalletAccount returns the wallet of userID.
func NewWalletAccount(userID uuid.UUID) Account {
	return Account{kind: api.LedgerAccountKindWallet, id: &userID}
}

// NewEscrowAccount returns the account that holds the funds of escrowID.
func NewEscrowAccount(escrowID uuid.UUID) Account {
	return Account{kind: api.LedgerAccountKindEscrow, id: &escrowID}
}

// Transfer moves AmountKobo from Source to Destination.
type Transfer struct {
	Kind        api.TransferKind
	Source      Account
	Destination Account
	AmountKobo  money.Kobo
	// IdempotencyKey names the business event. Callers detect a repeat from their own locked state;
	// should that fail, the key's unique constraint aborts the transaction.
	IdempotencyKey string
}

// PostTransfer changes both balances and appends transfer to the ledger.
// It returns ErrInsufficientFunds, having written nothing, if the source cannot cover the amount.
func PostTransfer(tx *database.Session, transfer Transfer) error {
	if err := debitAccount(tx, transfer.Source, transfer.AmountKobo); err != nil {
		return fmt.Errorf("post transfer %s: debit amount_kobo %d: %w", transfer.IdempotencyKey, transfer.AmountKobo, err)
	}
	if err := creditAccount(tx, transfer.Destination, transfer.AmountKobo); err != nil {
		return fmt.Errorf("post transfer %s: credit amount_kobo %d: %w", transfer.IdempotencyKey, transfer.AmountKobo, err)
	}
	err := tx.Exec(`
		INSERT INTO ledger_transfers (id, kind, source_id, destination_id, amount_kobo, idempotency_key, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		database.NewID(), transfer.Kind, transfer.Source.id, transfer.Destination.id,
		transfer.AmountKobo, transfer.IdempotencyKey, tx.Now).Error
	if err != nil {
		return fmt.Errorf("post transfer %s: %w", transfer.IdempotencyKey, err)
	}
	return nil
}

// GetBalance returns the balance of account, which is zero before its first transfer.
func GetBalance(session *database.Session, account Account) (money.Kobo, error) {
	var balanceKobo money.Kobo
	err := session.Raw("SELECT balance_kobo FROM ledger_accounts WHERE id = ?", account.id).Scan(&balanceKobo).Error
	return balanceKobo, err
}

func debitAccount(tx *database.Session, account Account, amountKobo money.Kobo) error {
	if account == GatewayAccount {
		return nil
	}
	result := tx.Exec("UPDATE ledger_accounts SET balance_kobo = balance_kobo - ? WHERE id = ? AND balance_kobo >= ?",
		amountKobo, account.id, amountKobo)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrInsufficientFunds
	}
	return result.Error
}

func creditAccount(tx *database.Session, account Account, amountKobo money.Kobo) error {
	if account == GatewayAccount {
		return nil
	}
	return tx.Exec(`
		INSERT INTO ledger_accounts (id, kind, balance_kobo) VALUES (?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET balance_kobo = ledger_accounts.balance_kobo + excluded.balance_kobo`,
		account.id, account.kind, amountKobo).Error
}
