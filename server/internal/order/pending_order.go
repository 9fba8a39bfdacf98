package order

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/realtime"
)

// pendingOrder is a request's unpaid order with the checkout that pays for it,
// which is the job's when order.JobID is set. The zero value means that there is none.
type pendingOrder struct {
	order    *Order
	checkout *escrow.Checkout
}

func findPendingOrder(session *database.Session, request *Request) (pendingOrder, error) {
	if request.Status != api.MaterialRequestStatusQuoted {
		return pendingOrder{}, nil
	}
	order, found, err := database.FindRow[Order](session.Where("request_id = ? AND status = 'pending_payment'", request.ID))
	if !found {
		return pendingOrder{}, err
	}
	refType, parentID := api.RefTypeOrder, request.ID
	if order.JobID != nil {
		refType, parentID = api.RefTypeJob, *order.JobID
	}
	checkout, _, err := escrow.FindOpenCheckout(session, refType, parentID)
	return pendingOrder{order: order, checkout: checkout}, err
}

func (p pendingOrder) isPayable(now time.Time) bool {
	return p.checkout != nil && p.checkout.IsPayable(now)
}

func (p pendingOrder) isPayableWithJob(now time.Time) bool {
	return p.isPayable(now) && p.order.JobID != nil
}

func (p pendingOrder) isPayableForQuote(quoteID uuid.UUID, now time.Time) bool {
	return p.isPayable(now) && p.isForQuote(quoteID)
}

func (p pendingOrder) isForQuote(quoteID uuid.UUID) bool {
	return p.order != nil && p.order.SupplierQuoteID == quoteID
}

// closeCheckout ends the checkout unpaid and expires the order. It does nothing on the zero value.
func (p pendingOrder) closeCheckout(tx *database.Session) error {
	if p.order == nil {
		return nil
	}
	if p.checkout == nil {
		return fmt.Errorf("close checkout of order %s: no open checkout", p.order.ID)
	}
	if err := p.checkout.MarkClosed(tx); err != nil {
		return err
	}
	return p.order.expireOrder(tx)
}

// expireOrder ends an unpaid order and returns its stock.
func (o *Order) expireOrder(tx *database.Session) error {
	if err := o.changeStatus(tx, api.OrderStatusExpired, nil); err != nil {
		return err
	}
	realtime.PublishOrderStatus(tx, []uuid.UUID{o.BuyerID}, o.ID, o.Status)
	return o.restoreStock(tx)
}
