package job

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/order"
)

func (e *engagement) ApplyDeposit(tx *database.Session, deposit escrow.Deposit) error {
	if deposit.Checkout.Purpose == api.CheckoutPurposeChangeOrder {
		if err := e.fundOffer(tx, deposit, &ChangeOrder{}); err != nil {
			return err
		}
		return e.extendWork(tx, deposit.Checkout)
	}
	if err := e.fundOffer(tx, deposit, &Quote{}); err != nil {
		return err
	}
	return e.hireArtisan(tx, deposit.Checkout)
}

// fundOffer holds deposit in its escrows and marks its offer accepted.
func (e *engagement) fundOffer(tx *database.Session, deposit escrow.Deposit, model offerModel) error {
	checkout := deposit.Checkout
	if err := e.reauthorizeAcceptance(tx, checkout, model); err != nil {
		return err
	}
	artisanKobo := checkout.AmountKobo
	if checkout.SupplierEscrowID != nil {
		supplierKobo, err := order.FundJobOrder(tx, deposit)
		if err != nil {
			return err
		}
		artisanKobo -= supplierKobo
	}
	if err := e.payment.HoldFunds(tx, deposit, artisanKobo); err != nil {
		return err
	}
	if err := checkout.MarkPaid(tx); err != nil {
		return err
	}
	return tx.Model(model).Update("status", api.QuoteStatusAccepted).Error
}

// reauthorizeAcceptance reads the checkout's offer into model. It returns escrow.ErrCannotFund unless
// the payer could still accept it: they may have lost access, or the spending limit may have fallen.
func (e *engagement) reauthorizeAcceptance(tx *database.Session, checkout *escrow.Checkout, model offerModel) error {
	if err := tx.Where("id = ?", checkout.SourceID).Take(model).Error; err != nil {
		return fmt.Errorf("get offer %s of checkout %s: %w", checkout.SourceID, checkout.ID, err)
	}
	view, err := LoadView(tx, checkout.PayerID, e.ID)
	if errors.Is(err, ErrNotFound) {
		return escrow.ErrCannotFund
	}
	if err != nil {
		return err
	}
	if view.authorizeOfferAction(model, api.QuoteActionAccept, calendar.GetLagosDate(checkout.CreatedAt)) != nil {
		return escrow.ErrCannotFund
	}
	return nil
}

func (e *engagement) hireArtisan(tx *database.Session, checkout *escrow.Checkout) error {
	declinedIDs, err := e.declineSentQuotes(tx)
	if err != nil {
		return err
	}
	e.AcceptedQuoteID, e.ArtisanID, e.EscrowID, e.QuoteCount = &checkout.SourceID, &e.payment.PayeeID, &e.payment.ID, 0
	if err := e.changeStatus(tx, api.JobStatusAccepted, "accepted_quote_id", "artisan_id", "escrow_id", "quote_count"); err != nil {
		return err
	}
	if err := e.insertEvent(tx, Event{Kind: api.JobEventKindFunded, ActorID: &checkout.PayerID, AmountKobo: &checkout.AmountKobo}); err != nil {
		return err
	}
	// The payer is notified too, because a payment can be confirmed long after they left the app.
	return e.publishChange(tx, uuid.Nil, notice{
		selectRecipients: selectClients,
		kind:             api.NotificationKindPayment,
		title:            "Payment held in escrow",
		body:             money.FormatNaira(checkout.AmountKobo) + " is held until the work is confirmed.",
		sendPush:         true,
	}, notice{
		selectRecipients: e.selectArtisan,
		kind:             api.NotificationKindPayment,
		title:            "You got the job",
		body:             money.FormatNaira(e.payment.AmountKobo) + " is held in escrow for you. You can start.",
		sendPush:         true,
	}, notice{
		selectRecipients: selectUsers(declinedIDs...),
		kind:             api.NotificationKindQuote,
		title:            "Quote not chosen",
		body:             "the client chose another quote.",
	})
}

// extendWork returns a job that was marked done to the artisan, because its scope has just grown.
func (e *engagement) extendWork(tx *database.Session, checkout *escrow.Checkout) error {
	if e.Status == api.JobStatusAwaitingConfirmation {
		if err := e.resumeWork(tx, e.payment); err != nil {
			return err
		}
	}
	if err := e.insertEvent(tx, Event{Kind: api.JobEventKindChangeOrderFunded, ActorID: &checkout.PayerID, AmountKobo: &checkout.AmountKobo}); err != nil {
		return err
	}
	return e.publishChange(tx, uuid.Nil, notice{
		selectRecipients: e.selectBothSides,
		kind:             api.NotificationKindPayment,
		title:            "Extra work paid for",
		body:             money.FormatNaira(checkout.AmountKobo) + " was added to the escrow.",
		sendPush:         true,
	})
}

// RecordMaterialsRefund records that the order funded with jobID returned amountKobo to the payer,
// and prompts the artisan for a change order while the work is unfinished.
func RecordMaterialsRefund(tx *database.Session, jobID uuid.UUID, amountKobo money.Kobo) error {
	locked, err := LockJob(tx, jobID)
	if err != nil {
		return err
	}
	event := Event{Kind: api.JobEventKindMaterialsRefunded, AmountKobo: &amountKobo}
	if !slices.Contains(workingStatuses, locked.Status) {
		return locked.recordEvent(tx, event)
	}
	return locked.recordEvent(tx, event, notice{
		selectRecipients: locked.selectArtisan,
		kind:             api.NotificationKindJob,
		title:            "Materials were refunded",
		body:             money.FormatNaira(amountKobo) + " went back to the client. If you still need those materials, propose them as extra work.",
		sendPush:         true,
	})
}
