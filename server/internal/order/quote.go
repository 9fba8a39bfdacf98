package order

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// Quote is a supplier's offer on a Request. Only its Status changes after it is sent.
type Quote struct {
	ID           uuid.UUID
	RequestID    uuid.UUID
	SupplierID   uuid.UUID
	Items        []api.SupplierQuoteItem `gorm:"serializer:json"`
	IsComplete   bool
	DeliveryKobo money.Kobo
	DeliveryDays int
	TotalKobo    money.Kobo
	ValidUntil   calendar.Date
	Status       api.QuoteStatus
	CreatedAt    time.Time
}

// TableName implements GORM's schema.Tabler.
func (Quote) TableName() string { return "supplier_quotes" }

func getQuote(session *database.Session, quoteID uuid.UUID) (*Quote, error) {
	return database.GetRow[Quote](session.Where("id = ?", quoteID), errQuoteNotFound)
}

// lockedQuote is a quote that was read under the lock of its request.
type lockedQuote struct {
	quote   *Quote
	request *Request
	// pending is the request's unpaid order, which may be for another quote.
	pending pendingOrder
}

func lockQuote(tx *database.Session, quoteID uuid.UUID) (*lockedQuote, error) {
	parent, err := database.GetRow[Quote](tx.Select("request_id").Where("id = ?", quoteID), errQuoteNotFound)
	if err != nil {
		return nil, err
	}
	request, err := lockRequest(tx, parent.RequestID)
	if err != nil {
		return nil, err
	}
	quote, err := getQuote(tx, quoteID)
	if err != nil {
		return nil, err
	}
	pending, err := findPendingOrder(tx, request)
	return &lockedQuote{quote: quote, request: request, pending: pending}, err
}

// checkAcceptable returns the reason why the quote cannot be ordered on today, or nil.
func (q *Quote) checkAcceptable(today calendar.Date) error {
	switch {
	case q.Status == api.QuoteStatusExpired || q.hasLapsed(today):
		return errQuoteExpired
	case q.Status != api.QuoteStatusSent:
		return errQuoteUnavailable
	case len(q.listInStockLines()) == 0:
		return errNothingInStock
	}
	return nil
}

// hasLapsed reports whether the quote is past ValidUntil but not yet marked expired.
func (q *Quote) hasLapsed(today calendar.Date) bool {
	return q.Status == api.QuoteStatusSent && q.ValidUntil.Before(today)
}

func (q *Quote) listInStockLines() []api.SupplierQuoteItem {
	return lo.Filter(q.Items, func(line api.SupplierQuoteItem, _ int) bool { return line.InStock })
}

// listChargedItems returns the in-stock lines and the delivery fee, which sum to TotalKobo.
func (q *Quote) listChargedItems() []api.QuoteItem {
	items := lo.Map(q.listInStockLines(), func(line api.SupplierQuoteItem, _ int) api.QuoteItem {
		return buildMaterialItem(fmt.Sprintf("%s (%s)", line.Name, line.Unit), line.Qty, line.UnitKobo)
	})
	if q.DeliveryKobo > 0 {
		items = append(items, buildMaterialItem("Delivery", money.WholeUnit, q.DeliveryKobo))
	}
	return items
}

func buildMaterialItem(description string, quantity money.Quantity, unitKobo money.Kobo) api.QuoteItem {
	return api.QuoteItem{
		Desc:         description,
		Type:         api.LineTypeMaterial,
		Qty:          quantity,
		UnitKobo:     unitKobo,
		TotalKobo:    money.CalculateLineTotal(quantity, unitKobo),
		FromSupplier: true,
	}
}

// endQuote moves a sent quote to status. Every status other than sent is final.
func endQuote(tx *database.Session, quoteID uuid.UUID, status api.QuoteStatus) error {
	result := tx.Model(&Quote{}).Where("id = ? AND status = 'sent'", quoteID).Update("status", status)
	if result.Error == nil && result.RowsAffected == 0 {
		return errQuoteUnavailable
	}
	return result.Error
}
