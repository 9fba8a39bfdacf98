package escrow

import (
	"bytes"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
	"ulofix/server/internal/wallet"
)

// Deposit is a verified gateway transaction that pays Checkout in full.
type Deposit struct {
	Checkout      *Checkout
	GatewayRef    string
	TransactionID string
}

// HoldFunds moves amountKobo of deposit into the escrow. The first deposit must equal
// AmountKobo and makes the escrow held; a later one, for a change order, adds to it.
func (e *Escrow) HoldFunds(tx *database.Session, deposit Deposit, amountKobo money.Kobo) error {
	err := ledger.PostTransfer(tx, ledger.Transfer{
		Kind:           api.TransferKindDeposit,
		Source:         ledger.GatewayAccount,
		Destination:    ledger.NewEscrowAccount(e.ID),
		AmountKobo:     amountKobo,
		IdempotencyKey: fmt.Sprintf("deposit:%s:%s", deposit.TransactionID, e.RefType),
	})
	if err != nil {
		return err
	}
	if e.IsHeld() {
		return e.updateColumns(tx, map[string]any{"amount_kobo": e.AmountKobo + amountKobo})
	}
	if amountKobo != e.AmountKobo {
		return fmt.Errorf("hold funds in escrow %s: amount_kobo %d, expected %d", e.ID, amountKobo, e.AmountKobo)
	}
	return e.changeStatus(tx, api.EscrowStatusHeld, map[string]any{
		"funded_at":      tx.Now,
		"gateway_ref":    deposit.GatewayRef,
		"receipt_number": gorm.Expr("nextval('receipt_numbers')"),
	})
}

// PayAdvance releases amountKobo to the payee ahead of completion.
func (e *Escrow) PayAdvance(tx *database.Session, advanceID uuid.UUID, amountKobo money.Kobo) error {
	err := e.changeStatus(tx, api.EscrowStatusPartiallyReleased, map[string]any{"released_kobo": e.ReleasedKobo + amountKobo})
	if err != nil {
		return err
	}
	return wallet.PostCredit(tx, e.buildCredit(e.PayeeID, api.WalletTransactionKindAdvance, amountKobo, advanceID))
}

// SettleFunds empties the escrow: refundKobo goes to the payer and the rest to the payee.
// Refunding the whole balance makes it refunded; anything less makes it released.
func (e *Escrow) SettleFunds(tx *database.Session, refundKobo money.Kobo) error {
	releaseKobo := e.GetBalance() - refundKobo
	if refundKobo < 0 || releaseKobo < 0 {
		return fmt.Errorf("settle escrow %s: refund_kobo %d is outside 0 to balance_kobo %d", e.ID, refundKobo, e.GetBalance())
	}
	status := api.EscrowStatusReleased
	if releaseKobo == 0 {
		status = api.EscrowStatusRefunded
	}
	err := e.changeStatus(tx, status, map[string]any{
		"released_kobo":             e.ReleasedKobo + releaseKobo,
		"refunded_kobo":             e.RefundedKobo + refundKobo,
		"settled_at":                tx.Now,
		"confirmation_requested_at": nil,
	})
	if err != nil {
		return err
	}

	credits := []wallet.Credit{
		e.buildCredit(e.PayerID, api.WalletTransactionKindRefund, refundKobo, e.ID),
		e.buildCredit(e.PayeeID, api.WalletTransactionKindCredit, releaseKobo, e.ID),
	}
	// Wallets are locked in id order, so two settlements between the same users cannot deadlock.
	slices.SortFunc(credits, func(a, b wallet.Credit) int { return bytes.Compare(a.UserID[:], b.UserID[:]) })
	for _, credit := range credits {
		if err := wallet.PostCredit(tx, credit); err != nil {
			return err
		}
	}
	return nil
}

func (e *Escrow) buildCredit(userID uuid.UUID, kind api.WalletTransactionKind, amountKobo money.Kobo, eventID uuid.UUID) wallet.Credit {
	return wallet.Credit{
		UserID:         userID,
		Kind:           kind,
		Source:         ledger.NewEscrowAccount(e.ID),
		AmountKobo:     amountKobo,
		EscrowID:       e.ID,
		IdempotencyKey: fmt.Sprintf("%s:%s", kind, eventID),
	}
}
