package banktransfer

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

var (
	// ErrPayoutNotFound reports an id with no payout.
	ErrPayoutNotFound = apperror.NewNotFound("payout_not_found", "We could not find that payout.")
	errPayoutDecided  = apperror.NewConflict("payout_decided", "This payout has already been marked as paid or failed.")
)

var gatewayStatusByPayoutStatus = map[api.PayoutStatus]payment.Status{
	api.PayoutStatusPending: payment.StatusPending,
	api.PayoutStatusPaid:    payment.StatusSucceeded,
	api.PayoutStatusFailed:  payment.StatusFailed,
}

// Payout is a withdrawal that an admin sends from the operator's account. ID is the withdrawal's.
type Payout struct {
	ID         uuid.UUID
	AmountKobo money.Kobo
	api.BankAccount
	Status api.PayoutStatus
	// ClaimedByID is the one admin who may send the payout.
	ClaimedByID       *uuid.UUID
	ClaimedAt         *time.Time
	BankTransactionID *string
	FailureReason     *string
	// IsSyncDue is true from the decision until the caller has applied it to the withdrawal.
	IsSyncDue bool
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Payout) TableName() string { return "bank_payouts" }

// Payout implements payment.Gateway. It queues the payout for an admin.
func (g *Gateway) Payout(ctx context.Context, reference string, account api.BankAccount, amountKobo money.Kobo) (payment.Result, error) {
	payoutID, err := uuid.Parse(reference)
	if err != nil {
		return payment.Result{}, fmt.Errorf("parse payout reference %q: %w", reference, err)
	}
	session := g.DB.NewSession(ctx)
	payout := Payout{ID: payoutID, AmountKobo: amountKobo, BankAccount: account, Status: api.PayoutStatusPending}
	if err := session.Clauses(clause.OnConflict{DoNothing: true}).Create(&payout).Error; err != nil {
		return payment.Result{}, fmt.Errorf("queue payout %s: %w", payoutID, err)
	}
	return verifyPayout(session, payoutID)
}

// MarkPayoutPaid records that payoutID, which adminID has claimed, was sent as bankTransactionID.
func MarkPayoutPaid(tx *database.Session, adminID, payoutID uuid.UUID, bankTransactionID string) (*Payout, error) {
	bankTransactionID = NormalizeIdentifier(bankTransactionID)
	if bankTransactionID == "" {
		return nil, errInvalidTransactionID
	}
	return decidePayout(tx, adminID, payoutID, map[string]any{"status": api.PayoutStatusPaid, "bank_transaction_id": bankTransactionID})
}

// MarkPayoutFailed records that payoutID, which adminID has claimed, was not sent. The user sees reason.
func MarkPayoutFailed(tx *database.Session, adminID, payoutID uuid.UUID, reason string) (*Payout, error) {
	return decidePayout(tx, adminID, payoutID, map[string]any{"status": api.PayoutStatusFailed, "failure_reason": strings.TrimSpace(reason)})
}

func decidePayout(tx *database.Session, adminID, payoutID uuid.UUID, columns map[string]any) (*Payout, error) {
	payout, err := lockPendingPayout(tx, payoutID)
	if err != nil {
		return nil, err
	}
	if !payout.IsClaimedBy(adminID) {
		return nil, errPayoutNotClaimed
	}
	columns["is_sync_due"] = true
	// The row outlives its user's erasure, so it keeps nothing that identifies them.
	columns["account_name"] = ""
	columns["account_number"] = MaskAccountNumber(payout.AccountNumber)
	if err := tx.Model(payout).Clauses(clause.Returning{}).Updates(columns).Error; err != nil {
		return nil, fmt.Errorf("mark payout %s as %s: %w", payoutID, columns["status"], err)
	}
	return payout, nil
}

// MaskAccountNumber hides all but the last four digits.
func MaskAccountNumber(accountNumber string) string {
	return "******" + lo.Substring(accountNumber, -4, 4)
}

func lockPendingPayout(tx *database.Session, payoutID uuid.UUID) (*Payout, error) {
	payout, err := database.GetRow[Payout](tx.Clauses(database.ForUpdate).Where("id = ?", payoutID), ErrPayoutNotFound)
	if err == nil && payout.Status != api.PayoutStatusPending {
		return nil, errPayoutDecided
	}
	return payout, err
}

func verifyPayout(session *database.Session, payoutID uuid.UUID) (payment.Result, error) {
	payout, found, err := database.FindRow[Payout](session.Where("id = ?", payoutID))
	if err != nil || !found {
		return payment.Result{Status: payment.StatusUnknown}, err
	}
	return payment.Result{Status: gatewayStatusByPayoutStatus[payout.Status], FailureReason: lo.FromPtr(payout.FailureReason)}, nil
}
