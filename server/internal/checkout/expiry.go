package checkout

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/task"
)

func (s *Service) expireCheckouts(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	dueQuery := session.Table("checkouts").Where("status = 'open' AND expires_at <= ?", session.Now)
	return task.SweepRows(ctx, s.DB, dueQuery, "id", expireCheckout)
}

func expireCheckout(tx *database.Session, checkoutID uuid.UUID) error {
	unlocked, err := escrow.GetCheckout(tx, checkoutID)
	if err != nil {
		return err
	}
	work, checkout, err := lockCheckout(tx, unlocked.EscrowID, checkoutID)
	if err != nil || checkout.Status != api.CheckoutStatusOpen || checkout.IsPayable(tx.Now) {
		return err
	}
	if err := work.CloseCheckout(tx, checkout); err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:       api.NotificationKindPayment,
		Title:      "Time to pay ran out",
		Body:       fmt.Sprintf("We did not receive your payment for “%s” in time. If it arrives later, it goes to your wallet.", work.GetEscrow().Title),
		Link:       deeplink.BuildLink(deeplink.Checkout, checkout.EscrowID),
		PropertyID: work.GetPropertyID(),
	}, checkout.PayerID)
}
