package order

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/user"
)

// OpenCheckout reserves the stock of supplierQuoteID for its buyer, userID, and opens a checkout that
// lasts for duration. A retry returns the same checkout; a checkout for another quote is closed.
func OpenCheckout(tx *database.Session, userID, supplierQuoteID uuid.UUID, duration time.Duration) (*escrow.Checkout, error) {
	if _, err := user.LockActiveUser(tx, userID); err != nil {
		return nil, err
	}
	locked, err := lockQuote(tx, supplierQuoteID)
	if err != nil {
		return nil, err
	}
	request, quote, pending := locked.request, locked.quote, locked.pending
	if err := authorizeAcceptance(tx, request, quote, userID); err != nil {
		return nil, err
	}

	if pending.isPayableWithJob(tx.Now) {
		return nil, errPaymentInProgress
	}
	if pending.isPayableForQuote(quote.ID, tx.Now) {
		return pending.checkout, nil
	}
	if err := pending.closeCheckout(tx); err != nil {
		return nil, err
	}

	orderEscrow, err := reserveOrder(tx, request, quote, escrow.Escrow{PayerID: userID})
	if err != nil {
		return nil, err
	}
	return escrow.OpenCheckout(tx, escrow.Checkout{
		EscrowID:   orderEscrow.ID,
		ParentID:   request.ID,
		Purpose:    api.CheckoutPurposeSupplierQuote,
		SourceID:   quote.ID,
		PayerID:    userID,
		AmountKobo: quote.TotalKobo,
	}, duration)
}

func authorizeAcceptance(session *database.Session, request *Request, quote *Quote, userID uuid.UUID) error {
	if userID == quote.SupplierID {
		return errNotBuyer
	}
	if userID != request.BuyerID {
		return errQuoteNotFound
	}
	// Funding gives the supplier the address, so a buyer cannot order to one that is withheld from them.
	canSeeAddress, err := request.canBuyerSeeAddress(session)
	if err == nil && !canSeeAddress {
		return errJobNotAwarded
	}
	return err
}

// reserveOrder reserves the stock of quote, and creates an order and an escrow that await payment.
// terms gives the escrow's PayerID, JobID and IsPaidByApprover.
func reserveOrder(tx *database.Session, request *Request, quote *Quote, terms escrow.Escrow) (*escrow.Escrow, error) {
	if err := quote.checkAcceptable(tx.GetToday()); err != nil {
		return nil, err
	}
	if err := catalog.ReserveStock(tx, quote.listInStockLines()); err != nil {
		return nil, err
	}

	terms.RefType = api.RefTypeOrder
	terms.RefID = database.NewID()
	terms.Title = request.Title
	terms.PayeeID = quote.SupplierID
	terms.AmountKobo = quote.TotalKobo
	orderEscrow, err := escrow.CreateEscrow(tx, terms)
	if err != nil {
		return nil, err
	}

	order := Order{
		ID:              orderEscrow.RefID,
		RequestID:       request.ID,
		SupplierQuoteID: quote.ID,
		EscrowID:        orderEscrow.ID,
		BuyerID:         terms.PayerID,
		SupplierID:      quote.SupplierID,
		Status:          api.OrderStatusPendingPayment,
		CreatedAt:       tx.Now,
	}
	if terms.JobID != nil {
		order.JobID, order.PropertyID = request.JobID, request.PropertyID
	}
	if err := tx.Create(&order).Error; err != nil {
		return nil, fmt.Errorf("create order for supplier quote %s: %w", quote.ID, err)
	}
	return orderEscrow, nil
}

// fundOrder holds the order's share of deposit, and declines the request's other quotes.
func (e *engagement) fundOrder(tx *database.Session, deposit escrow.Deposit) error {
	if e.order.Status != api.OrderStatusPendingPayment {
		return escrow.ErrCannotFund
	}
	if err := e.escrow.HoldFunds(tx, deposit, e.escrow.AmountKobo); err != nil {
		return err
	}
	if err := e.order.changeStatus(tx, api.OrderStatusPaid, nil); err != nil {
		return err
	}
	if err := endQuote(tx, e.order.SupplierQuoteID, api.QuoteStatusAccepted); err != nil {
		return err
	}
	if err := e.request.closeRequest(tx, api.MaterialRequestStatusOrdered, &e.order.ID); err != nil {
		return err
	}
	if err := e.notifyUsers(tx, buildNewOrderMessage(e.escrow), e.order.SupplierID); err != nil {
		return err
	}
	return e.announceChange(tx, buildOrderPlacedMessage(e.escrow))
}
