package checkout

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/order"
	"ulofix/server/internal/payment"
)

// checkoutOpener authorizes payerID and returns their payable checkout for sourceID, opening one if needed.
type checkoutOpener func(tx *database.Session, payerID, sourceID uuid.UUID, duration time.Duration) (*escrow.Checkout, error)

var openersByPurpose = map[api.CheckoutPurpose]checkoutOpener{
	api.CheckoutPurposeQuote:         job.OpenQuoteCheckout,
	api.CheckoutPurposeChangeOrder:   job.OpenChangeOrderCheckout,
	api.CheckoutPurposeSupplierQuote: order.OpenCheckout,
}

// StartPayment accepts the quote, change order or supplier quote sourceID, or retries its payment.
// If the gateway does not answer, it returns a 503 and the checkout stays open.
func (s *Service) StartPayment(ctx context.Context, payerID uuid.UUID, purpose api.CheckoutPurpose, sourceID uuid.UUID) (api.Escrow, error) {
	earlier, isRetry, err := database.FindRow[charge](s.DB.NewSession(ctx).
		Where("checkout_id IN (SELECT id FROM checkouts WHERE payer_id = ? AND purpose = ? AND source_id = ? AND status = 'open')", payerID, purpose, sourceID).
		Order("attempt_number DESC"))
	if err != nil {
		return api.Escrow{}, err
	}

	// The earlier attempt may have succeeded without its webhook, and the payer must not pay twice.
	var unpaidChargeID uuid.UUID
	if isRetry {
		checkout, err := s.syncCharge(ctx, earlier)
		if err != nil {
			return api.Escrow{}, newGatewayError(err)
		}
		if checkout.Status == api.CheckoutStatusPaid {
			return escrow.DescribeEscrow(s.DB.NewSession(ctx), checkout.EscrowID, payerID)
		}
		if earlier.Status != nil {
			unpaidChargeID = earlier.ID
		}
	}

	attempt, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*charge, error) {
		checkout, err := openersByPurpose[purpose](tx, payerID, sourceID, s.Gateway.GetCheckoutDuration())
		if err != nil {
			return nil, err
		}
		return prepareCharge(tx, checkout, unpaidChargeID)
	})
	if err == nil && attempt.Status == nil {
		err = s.startCharge(ctx, attempt)
	}
	if err != nil {
		return api.Escrow{}, err
	}
	return escrow.DescribeEscrow(s.DB.NewSession(ctx), attempt.EscrowID, payerID)
}

func (s *Service) startCharge(ctx context.Context, attempt *charge) error {
	callContext, cancel := context.WithTimeout(ctx, payment.CallTimeout)
	defer cancel()
	started, err := s.Gateway.StartCharge(callContext, attempt.Reference, attempt.EscrowID, attempt.AmountKobo)
	if err != nil {
		return newGatewayError(fmt.Errorf("start charge %s: %w", attempt.Reference, err))
	}
	// A webhook may have set the status already.
	return s.DB.NewSession(ctx).Exec(
		"UPDATE charges SET status = COALESCE(status, 'pending'), checkout_url = ?, bank_transfer = ? WHERE id = ?",
		started.CheckoutURL, started.BankTransfer, attempt.ID).Error
}

func newGatewayError(cause error) error {
	return apperror.NewUnavailable("gateway_unavailable", "We could not reach the payment service. Please try again.", cause)
}
