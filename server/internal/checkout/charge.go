package checkout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

const maxAttemptsPerCheckout = 20

var (
	// ErrChargeNotFound reports a reference that no charge has.
	ErrChargeNotFound = apperror.NewNotFound("charge_not_found", "No payment has that reference.")

	errTooManyAttempts = apperror.NewRateLimited("too_many_payment_attempts", "This payment has been tried too many times. Please wait half an hour and try again.")
)

// charge is one attempt to pay a checkout. It is stored before the gateway hears of it,
// so a webhook or a poll finds it whatever becomes of the call that starts it.
type charge struct {
	ID         uuid.UUID
	CheckoutID uuid.UUID
	EscrowID   uuid.UUID
	Reference  string
	AmountKobo money.Kobo
	// Status is nil until the gateway has answered about Reference.
	Status        *api.ChargeStatus
	AttemptNumber int
	CheckoutURL   *string
	BankTransfer  *api.BankTransferInstructions `gorm:"serializer:json"`
	DueAt         *time.Time
	CreatedAt     time.Time
}

// prepareCharge returns the charge that the payer is to complete: the checkout's latest, or a new one.
// A pending charge is superseded only if it is unpaidChargeID, which the gateway has just reported unpaid.
// The caller holds the lock on the checkout's parent.
func prepareCharge(tx *database.Session, checkout *escrow.Checkout, unpaidChargeID uuid.UUID) (*charge, error) {
	latest, found, err := database.FindRow[charge](tx.Where("checkout_id = ?", checkout.ID).Order("attempt_number DESC"))
	switch {
	case err != nil:
		return nil, err
	case !found:
		return createCharge(tx, checkout, 1)
	case latest.isResumable(), latest.hasStatus(api.ChargeStatusPending) && latest.ID != unpaidChargeID:
		return latest, nil
	case latest.AttemptNumber == maxAttemptsPerCheckout:
		return nil, errTooManyAttempts
	default:
		return createCharge(tx, checkout, latest.AttemptNumber+1)
	}
}

func createCharge(tx *database.Session, checkout *escrow.Checkout, attemptNumber int) (*charge, error) {
	created := &charge{
		ID:            database.NewID(),
		CheckoutID:    checkout.ID,
		EscrowID:      checkout.EscrowID,
		Reference:     payment.NewReference(),
		AmountKobo:    checkout.AmountKobo,
		AttemptNumber: attemptNumber,
		DueAt:         new(tx.Now.Add(minActivePollDelay)),
		CreatedAt:     tx.Now,
	}
	if err := tx.Create(created).Error; err != nil {
		return nil, fmt.Errorf("create charge %d of checkout %s: %w", attemptNumber, checkout.ID, err)
	}
	return created, nil
}

// isResumable reports whether a retry continues with this reference. A payer who has
// bank instructions or a payment page keeps them, so they are never shown two.
func (c *charge) isResumable() bool {
	switch lo.FromPtr(c.Status) {
	case api.ChargeStatusFailed:
		return false
	case api.ChargeStatusSucceeded:
		// The checkout is still open, so the amount was wrong.
		return c.BankTransfer != nil
	case api.ChargeStatusPending:
		return c.BankTransfer != nil || c.CheckoutURL != nil
	default:
		return true
	}
}

func (c *charge) hasStatus(status api.ChargeStatus) bool { return lo.FromPtr(c.Status) == status }
