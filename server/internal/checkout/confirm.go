package checkout

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/payment"
)

// ConfirmCharge applies the gateway's own record of reference. Webhooks, polls and the back office
// all take this path, any number of times and at once. It returns ErrChargeNotFound for an unknown reference.
func (s *Service) ConfirmCharge(ctx context.Context, reference string) error {
	attempt, err := database.GetRow[charge](s.DB.NewSession(ctx).Where("reference = ?", reference), ErrChargeNotFound)
	if err != nil {
		return err
	}
	_, err = s.syncCharge(ctx, attempt)
	return err
}

// syncCharge returns the charge's checkout as it is afterwards.
func (s *Service) syncCharge(ctx context.Context, attempt *charge) (*escrow.Checkout, error) {
	result, err := payment.VerifyReference(ctx, s.Gateway, attempt.Reference)
	if err != nil {
		return nil, err
	}
	for _, received := range result.Transactions {
		err := s.DB.RunTransaction(ctx, func(tx *database.Session) error { return applyPayment(tx, attempt, received) })
		if err != nil {
			return nil, fmt.Errorf("apply transaction %s of charge %s: %w", received.ID, attempt.Reference, err)
		}
	}
	if result.Status == payment.StatusFailed && !attempt.hasStatus(api.ChargeStatusFailed) {
		if err := s.DB.RunTransaction(ctx, func(tx *database.Session) error { return s.recordFailure(tx, attempt) }); err != nil {
			return nil, fmt.Errorf("record failure of charge %s: %w", attempt.Reference, err)
		}
	}
	return scheduleNextPoll(s.DB.NewSession(ctx), attempt, result.Status)
}

func (s *Service) recordFailure(tx *database.Session, attempt *charge) error {
	work, checkout, err := lockCheckout(tx, attempt.EscrowID, attempt.CheckoutID)
	if err != nil {
		return err
	}
	update := tx.Exec("UPDATE charges SET status = 'failed' WHERE id = ? AND (status IS NULL OR status = 'pending')", attempt.ID)
	if update.Error != nil || update.RowsAffected == 0 || !checkout.IsPayable(tx.Now) {
		return update.Error
	}
	if err := checkout.RestartOnce(tx, s.Gateway.GetCheckoutDuration()); err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:       api.NotificationKindPayment,
		Title:      "Payment failed",
		Body:       fmt.Sprintf("Your payment of %s for “%s” did not go through. You can try again.", money.FormatNaira(checkout.AmountKobo), work.GetEscrow().Title),
		Link:       deeplink.BuildLink(deeplink.Checkout, checkout.EscrowID),
		PropertyID: work.GetPropertyID(),
		SendPush:   true,
	}, checkout.PayerID)
}

// lockCheckout locks the job or order, which guards its checkouts, and only then reads checkoutID.
func lockCheckout(tx *database.Session, escrowID, checkoutID uuid.UUID) (escrow.Engagement, *escrow.Checkout, error) {
	work, err := engagement.LockEngagement(tx, escrowID)
	if err != nil {
		return nil, nil, err
	}
	checkout, err := escrow.GetCheckout(tx, checkoutID)
	return work, checkout, err
}
