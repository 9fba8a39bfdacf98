package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
)

// AttachableQuote is a supplier's quote as it appears inside an artisan's quote.
type AttachableQuote struct {
	SupplierID uuid.UUID
	// Items are the in-stock lines and the delivery fee. They sum to TotalKobo.
	Items      []api.QuoteItem
	TotalKobo  money.Kobo
	ValidUntil calendar.Date
}

// JobOrderTerms describes an order that a job's checkout pays for.
type JobOrderTerms struct {
	JobID            uuid.UUID
	SupplierQuoteID  uuid.UUID
	PayerID          uuid.UUID
	IsPaidByApprover bool
}

// GetAttachableQuote returns supplierQuoteID if it can still be ordered,
// and answers a request that artisanID made for delivery to jobID.
func GetAttachableQuote(session *database.Session, artisanID, jobID, supplierQuoteID uuid.UUID) (AttachableQuote, error) {
	query := filterByJobRequest(session.Where("supplier_quotes.id = ?", supplierQuoteID), artisanID, jobID)
	quote, err := database.GetRow[Quote](query, errNotAttachable)
	if err != nil {
		return AttachableQuote{}, err
	}
	if err := quote.checkAcceptable(session.GetToday()); err != nil {
		return AttachableQuote{}, err
	}
	return AttachableQuote{SupplierID: quote.SupplierID, Items: quote.listChargedItems(), TotalKobo: quote.TotalKobo, ValidUntil: quote.ValidUntil}, nil
}

func filterByJobRequest(quotes *gorm.DB, artisanID, jobID uuid.UUID) *gorm.DB {
	return quotes.Where("request_id IN (SELECT id FROM material_requests WHERE job_id = ? AND buyer_id = ? AND is_delivered_to_job)", jobID, artisanID)
}

// ReserveJobOrder reserves the stock of an attached quote, and returns the escrow of its unpaid order.
// The caller holds the job's lock, has closed the job's previous checkout, and opens the new one.
func ReserveJobOrder(tx *database.Session, terms JobOrderTerms) (*escrow.Escrow, error) {
	locked, err := lockQuote(tx, terms.SupplierQuoteID)
	if err != nil {
		return nil, err
	}
	if locked.quote.SupplierID == terms.PayerID {
		return nil, errOwnRequest
	}
	if err := locked.pending.closeCheckout(tx); err != nil {
		return nil, err
	}
	return reserveOrder(tx, locked.request, locked.quote, escrow.Escrow{JobID: &terms.JobID, PayerID: terms.PayerID, IsPaidByApprover: terms.IsPaidByApprover})
}

// FundJobOrder holds the share of deposit that belongs to its checkout's SupplierEscrowID, and returns
// that share. The caller marks the checkout paid. escrow.ErrCannotFund means that nothing was written.
func FundJobOrder(tx *database.Session, deposit escrow.Deposit) (money.Kobo, error) {
	locked, err := lockOrderByEscrow(tx, *deposit.Checkout.SupplierEscrowID)
	if err != nil {
		return 0, err
	}
	return locked.escrow.AmountKobo, locked.fundOrder(tx, deposit)
}

// ExpireJobOrder reverses ReserveJobOrder when the caller closes the job's checkout unpaid.
func ExpireJobOrder(tx *database.Session, supplierEscrowID uuid.UUID) error {
	locked, err := lockOrderByEscrow(tx, supplierEscrowID)
	if err != nil {
		return err
	}
	return locked.order.expireOrder(tx)
}

// FindJobOrder returns the order that the payment of jobID funded, or nil if there is none.
func FindJobOrder(session *database.Session, jobID uuid.UUID) (*api.OrderSummary, error) {
	row, found, err := database.FindRow[orderSummaryRow](queryOrders(session).Where("orders.job_id = ?", jobID).Where(isFundedCondition))
	if !found {
		return nil, err
	}
	return new(row.toAPI()), nil
}

func lockOrderByEscrow(tx *database.Session, escrowID uuid.UUID) (*engagement, error) {
	unlocked, err := escrow.GetEscrow(tx, escrowID)
	if err != nil {
		return nil, err
	}
	return lockOrder(tx, unlocked.RefID)
}
