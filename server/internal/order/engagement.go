package order

import (
	"errors"
	"slices"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/professional"
)

// engagement is an order with its request and escrow. It implements escrow.Engagement.
type engagement struct {
	order   *Order
	request *Request
	escrow  *escrow.Escrow
}

// LockEngagement locks the property, job, request and escrow of the order that unlocked pays for.
func LockEngagement(tx *database.Session, unlocked *escrow.Escrow) (escrow.Engagement, error) {
	return lockOrder(tx, unlocked.RefID)
}

// LoadEngagement reads the order that orderEscrow pays for.
func LoadEngagement(session *database.Session, orderEscrow *escrow.Escrow) (escrow.Engagement, error) {
	order, err := getOrder(session, orderEscrow.RefID)
	if err != nil {
		return nil, err
	}
	request, err := getRequest(session, order.RequestID)
	return &engagement{order: order, request: request, escrow: orderEscrow}, err
}

func lockOrder(tx *database.Session, orderID uuid.UUID) (*engagement, error) {
	unlocked, err := getOrder(tx, orderID)
	if err != nil {
		return nil, err
	}
	request, err := lockRequest(tx, unlocked.RequestID)
	if err != nil {
		return nil, err
	}
	order, err := getOrder(tx, orderID)
	if err != nil {
		return nil, err
	}
	orderEscrow, err := escrow.LockEscrow(tx, order.EscrowID)
	return &engagement{order: order, request: request, escrow: orderEscrow}, err
}

func (e *engagement) GetEscrow() *escrow.Escrow { return e.escrow }

func (e *engagement) GetPropertyID() *uuid.UUID { return e.order.PropertyID }

func (e *engagement) GetPermissions(session *database.Session, userID uuid.UUID) (escrow.Permissions, error) {
	access, err := e.order.getAccess(session, userID, e.escrow.IsPaidByApprover)
	if errors.Is(err, errOrderNotFound) {
		return escrow.Permissions{}, escrow.ErrNotFound
	}
	if err != nil {
		return escrow.Permissions{}, err
	}
	var ratedSides []api.Side
	err = session.Table("reviews").Where("escrow_id = ?", e.escrow.ID).Pluck("reviewer_side", &ratedSides).Error
	actions := e.order.listAllowedActions(access, ratedSides)
	return escrow.Permissions{
		Side:            access.getSide(),
		CanRaiseDispute: slices.Contains(actions, api.OrderActionRaiseDispute),
		CanRespond:      access.canDispute() && e.order.Status == api.OrderStatusDisputed,
		CanRate:         slices.Contains(actions, api.OrderActionRate),
		CanViewReceipt:  slices.Contains(actions, api.OrderActionViewReceipt),
	}, err
}

func (e *engagement) GetScope(session *database.Session) (escrow.Scope, error) {
	quote, err := getQuote(session, e.order.SupplierQuoteID)
	if err != nil {
		return escrow.Scope{}, err
	}
	scope := escrow.Scope{Description: "Supply and delivery of " + e.request.Title, Address: e.request.Address, Items: quote.listChargedItems()}
	if e.order.DeliveryPhotoID != nil {
		scope.PhotoIDs = []uuid.UUID{*e.order.DeliveryPhotoID}
	}
	return scope, nil
}

func (e *engagement) ApplyDeposit(tx *database.Session, deposit escrow.Deposit) error {
	if err := e.fundOrder(tx, deposit); err != nil {
		return err
	}
	return deposit.Checkout.MarkPaid(tx)
}

func (e *engagement) CloseCheckout(tx *database.Session, checkout *escrow.Checkout) error {
	return pendingOrder{order: e.order, checkout: checkout}.closeCheckout(tx)
}

func (e *engagement) MarkDisputed(tx *database.Session, _ *uuid.UUID) error {
	if err := e.order.changeStatus(tx, api.OrderStatusDisputed, nil); err != nil {
		return err
	}
	if err := e.escrow.MarkDisputed(tx); err != nil {
		return err
	}
	return e.publishStatus(tx)
}

func (e *engagement) SettleByAdmin(tx *database.Session, refundKobo money.Kobo) error {
	if err := e.settleOrder(tx, refundKobo, nil); err != nil {
		return err
	}
	return e.publishStatus(tx)
}

func (e *engagement) MarkRated(tx *database.Session, _ api.Side) error { return e.publishStatus(tx) }

// settleOrder empties the escrow. A refund of the whole balance cancels the order,
// and any other refundKobo completes it.
func (e *engagement) settleOrder(tx *database.Session, refundKobo money.Kobo, cancellationReason *string) error {
	var err error
	if refundKobo == e.escrow.GetBalance() {
		err = e.markCancelled(tx, cancellationReason)
	} else {
		err = e.markReceived(tx)
	}
	if err != nil {
		return err
	}
	return e.escrow.SettleFunds(tx, refundKobo)
}

func (e *engagement) markReceived(tx *database.Session) error {
	if err := e.order.changeStatus(tx, api.OrderStatusReceived, nil); err != nil {
		return err
	}
	return professional.RecordCompletion(tx, e.order.SupplierID, api.ProfessionalKindSupplier)
}

func (e *engagement) markCancelled(tx *database.Session, reason *string) error {
	if err := e.order.changeStatus(tx, api.OrderStatusCancelled, map[string]any{"cancellation_reason": reason}); err != nil {
		return err
	}
	// Dispatched goods may be lost or damaged, so only the supplier can put them back in stock.
	if e.order.DispatchedAt != nil {
		return nil
	}
	return e.order.restoreStock(tx)
}
