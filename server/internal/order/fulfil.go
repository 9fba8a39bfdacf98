package order

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/media"
)

// DispatchOrder marks a paid order of supplierID as on its way.
func (s *Service) DispatchOrder(ctx context.Context, supplierID, orderID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		locked, err := lockOrderForAction(tx, supplierID, orderID, api.OrderActionDispatch)
		if err != nil {
			return err
		}
		if err := locked.order.changeStatus(tx, api.OrderStatusDispatched, map[string]any{"dispatched_at": tx.Now}); err != nil {
			return err
		}
		return locked.announceChange(tx, buildDispatchedMessage(locked.escrow))
	})
}

// DeliverOrder marks a dispatched order of supplierID as delivered, and asks for confirmation of receipt.
func (s *Service) DeliverOrder(ctx context.Context, supplierID, orderID, photoID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		locked, err := lockOrderForAction(tx, supplierID, orderID, api.OrderActionDeliver)
		if err != nil {
			return err
		}
		if err := media.AttachMedia(tx, supplierID, api.MediaPurposePhoto, "photo_id", photoID); err != nil {
			return err
		}
		err = locked.order.changeStatus(tx, api.OrderStatusDelivered, map[string]any{"delivered_at": tx.Now, "delivery_photo_id": photoID})
		if err != nil {
			return err
		}
		return locked.requestConfirmation(tx)
	})
}

func (e *engagement) requestConfirmation(tx *database.Session) error {
	if err := e.escrow.RequestConfirmation(tx); err != nil {
		return err
	}
	confirmerIDs, err := e.ListConfirmerIDs(tx)
	if err != nil {
		return err
	}
	if err := e.notifyUsers(tx, buildConfirmReceiptMessage(e.escrow), confirmerIDs...); err != nil {
		return err
	}
	return e.announceChange(tx, buildDeliveredMessage(e.escrow), confirmerIDs...)
}

// ConfirmOrder records receipt of a delivered order and releases its escrow to the supplier.
// userID must be the buyer or, on an order that a job funded, someone who confirms that job.
func (s *Service) ConfirmOrder(ctx context.Context, userID, orderID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		locked, err := lockOrderForAction(tx, userID, orderID, api.OrderActionConfirm)
		if err != nil {
			return err
		}
		if err := locked.settleOrder(tx, 0, nil); err != nil {
			return err
		}
		if err := locked.notifyUsers(tx, buildSupplierPaidMessage(locked.escrow), locked.order.SupplierID); err != nil {
			return err
		}
		return locked.announceChange(tx, buildReceivedMessage(locked.escrow), userID)
	})
}

// CancelOrder cancels an order of supplierID before dispatch, refunds the payer and restores the stock.
// It returns the refunded escrow; if that has a JobID, the caller records the refund on the job.
func CancelOrder(tx *database.Session, supplierID, orderID uuid.UUID, reason string) (*escrow.Escrow, error) {
	locked, err := lockOrderForAction(tx, supplierID, orderID, api.OrderActionCancel)
	if err != nil {
		return nil, err
	}
	if err := locked.settleOrder(tx, locked.escrow.GetBalance(), new(strings.TrimSpace(reason))); err != nil {
		return nil, err
	}
	if err := locked.notifyUsers(tx, buildRefundedMessage(locked.escrow), locked.order.BuyerID); err != nil {
		return nil, err
	}
	return locked.escrow, locked.announceChange(tx, buildCancelledMessage(locked.escrow), locked.order.BuyerID)
}

func lockOrderForAction(tx *database.Session, userID, orderID uuid.UUID, action api.OrderAction) (*engagement, error) {
	locked, err := lockOrder(tx, orderID)
	if err != nil {
		return nil, err
	}
	access, err := locked.order.getAccess(tx, userID, locked.escrow.IsPaidByApprover)
	if err != nil {
		return nil, err
	}
	return locked, locked.order.authorizeAction(access, action)
}
