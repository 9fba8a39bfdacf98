// Package payment defines the gateway through which money enters and leaves Ulofix.
package payment

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// CallTimeout bounds one call to a Gateway. Two in a row still fit in one request.
const CallTimeout = 6 * time.Second

// ErrInvalidWebhook reports a webhook that the gateway did not sign.
var ErrInvalidWebhook = errors.New("webhook signature or body is invalid")

// Gateway is a payment provider. No method may be called inside a database transaction.
// An error means that the outcome is unknown; a known failure is StatusFailed.
type Gateway interface {
	// StartCharge begins one payment attempt. Repeating a reference returns the same charge.
	// The caller stores reference first, so it can verify a charge whose answer it never got.
	StartCharge(ctx context.Context, reference string, escrowID uuid.UUID, amountKobo money.Kobo) (Charge, error)
	// Verify returns the gateway's own record of the charge or payout with this reference.
	Verify(ctx context.Context, reference string) (Result, error)
	// Payout sends amountKobo to account. Repeating a reference pays once.
	Payout(ctx context.Context, reference string, account api.BankAccount, amountKobo money.Kobo) (Result, error)
	// ParseWebhook authenticates a webhook and returns the reference that it is about.
	ParseWebhook(header http.Header, body []byte) (reference string, err error)
	// GetCheckoutDuration returns how long a payer has to complete a charge.
	GetCheckoutDuration() time.Duration
}

// Charge tells the payer how to pay: at CheckoutURL, by BankTransfer, or with no further step.
type Charge struct {
	CheckoutURL  *string
	BankTransfer *api.BankTransferInstructions
}

// Status is the state of a charge or a payout at the gateway.
type Status string

// StatusUnknown means that the gateway has no record of the reference.
const (
	StatusUnknown   Status = "unknown"
	StatusPending   Status = "pending"
	StatusSucceeded Status = "succeeded"
	StatusFailed    Status = "failed"
)

// Transaction is money that arrived for a charge. ID is unique at the gateway.
type Transaction struct {
	ID         string
	AmountKobo money.Kobo
}

// Result is the gateway's record of a reference.
type Result struct {
	Status Status
	// Transactions lists every payment of a charge. A payer can pay one reference twice.
	Transactions []Transaction
	// FailureReason is in the user's words.
	FailureReason string
}

// VerifyReference calls gateway.Verify under CallTimeout.
func VerifyReference(ctx context.Context, gateway Gateway, reference string) (Result, error) {
	ctx, cancel := context.WithTimeout(ctx, CallTimeout)
	defer cancel()
	result, err := gateway.Verify(ctx, reference)
	if err != nil {
		return Result{}, fmt.Errorf("verify reference %s: %w", reference, err)
	}
	return result, nil
}
