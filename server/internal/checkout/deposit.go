package checkout

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/wallet"
)

type gatewayTransaction struct {
	ID         string
	ChargeID   uuid.UUID
	AmountKobo money.Kobo
	CreatedAt  time.Time
}

// applyPayment puts received into its escrow or, failing that, into the payer's wallet.
// A transaction that was applied before changes nothing.
func applyPayment(tx *database.Session, attempt *charge, received payment.Transaction) error {
	isNew, err := database.InsertIfAbsent(tx, &gatewayTransaction{ID: received.ID, ChargeID: attempt.ID, AmountKobo: received.AmountKobo})
	if err != nil || !isNew {
		return err
	}
	work, checkout, err := lockCheckout(tx, attempt.EscrowID, attempt.CheckoutID)
	if err != nil {
		return err
	}
	if err := tx.Exec("UPDATE charges SET status = 'succeeded' WHERE id = ?", attempt.ID).Error; err != nil {
		return err
	}

	switch {
	case checkout.Status == api.CheckoutStatusPaid:
		return refundPayment(tx, work.GetEscrow(), received, "it was already paid for")
	case !checkout.IsPayable(tx.Now):
		return refundPayment(tx, work.GetEscrow(), received, "the payment had already closed")
	case received.AmountKobo != checkout.AmountKobo:
		return refundPayment(tx, work.GetEscrow(), received, "the amount due is "+money.FormatNaira(checkout.AmountKobo))
	}

	err = fundEscrows(tx, work, escrow.Deposit{Checkout: checkout, GatewayRef: attempt.Reference, TransactionID: received.ID})
	if !errors.Is(err, escrow.ErrCannotFund) {
		return err
	}
	if err := work.CloseCheckout(tx, checkout); err != nil {
		return err
	}
	return refundPayment(tx, work.GetEscrow(), received, "it can no longer go ahead")
}

func fundEscrows(tx *database.Session, work escrow.Engagement, deposit escrow.Deposit) error {
	if err := work.ApplyDeposit(tx, deposit); err != nil {
		return err
	}
	if supplierEscrowID := deposit.Checkout.SupplierEscrowID; supplierEscrowID != nil {
		if err := chat.OpenThread(tx, *supplierEscrowID); err != nil {
			return err
		}
	}
	return chat.OpenThread(tx, deposit.Checkout.EscrowID)
}

// refundPayment credits the payer directly, so the escrow's totals do not include received.
// Its notification names no property, because a payer who has lost access keeps their refunds.
func refundPayment(tx *database.Session, target *escrow.Escrow, received payment.Transaction, reason string) error {
	err := wallet.PostCredit(tx, wallet.Credit{
		UserID:         target.PayerID,
		Kind:           api.WalletTransactionKindRefund,
		Source:         ledger.GatewayAccount,
		AmountKobo:     received.AmountKobo,
		EscrowID:       target.ID,
		IdempotencyKey: fmt.Sprintf("deposit:%s:refund", received.ID),
	})
	if err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     api.NotificationKindPayment,
		Title:    "Payment refunded to your wallet",
		Body:     fmt.Sprintf("We received %s for “%s”, but %s. The money is in your wallet.", money.FormatNaira(received.AmountKobo), target.Title, reason),
		Link:     deeplink.Wallet,
		SendPush: true,
	}, target.PayerID)
}
