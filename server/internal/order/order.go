package order

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
)

// Order is the purchase of a Quote. The lock on its request guards every change to it.
type Order struct {
	ID              uuid.UUID
	RequestID       uuid.UUID
	SupplierQuoteID uuid.UUID
	EscrowID        uuid.UUID
	// JobID is the job whose payment funds the order. Access to such an order follows the job's.
	JobID *uuid.UUID
	// PropertyID is the property of JobID.
	PropertyID *uuid.UUID
	// BuyerID is the payer. When JobID is set, the request's buyer is the artisan instead.
	BuyerID            uuid.UUID
	SupplierID         uuid.UUID
	Status             api.OrderStatus
	DeliveryPhotoID    *uuid.UUID
	CancellationReason *string
	DispatchedAt       *time.Time
	DeliveredAt        *time.Time
	CreatedAt          time.Time
}

var orderTransitions = map[api.OrderStatus][]api.OrderStatus{
	api.OrderStatusPendingPayment: {api.OrderStatusPaid, api.OrderStatusExpired},
	api.OrderStatusPaid:           {api.OrderStatusDispatched, api.OrderStatusDisputed, api.OrderStatusCancelled},
	api.OrderStatusDispatched:     {api.OrderStatusDelivered, api.OrderStatusDisputed},
	api.OrderStatusDelivered:      {api.OrderStatusReceived, api.OrderStatusDisputed},
	api.OrderStatusDisputed:       {api.OrderStatusReceived, api.OrderStatusCancelled},
}

func getOrder(session *database.Session, orderID uuid.UUID) (*Order, error) {
	return database.GetRow[Order](session.Where("id = ?", orderID), errOrderNotFound)
}

func (o *Order) isFunded() bool {
	return o.Status != api.OrderStatusPendingPayment && o.Status != api.OrderStatusExpired
}

func (o *Order) changeStatus(tx *database.Session, status api.OrderStatus, columns map[string]any) error {
	if !slices.Contains(orderTransitions[o.Status], status) {
		return errOrderStatus
	}
	if err := tx.Model(o).Updates(lo.Assign(columns, map[string]any{"status": status})).Error; err != nil {
		return fmt.Errorf("mark order %s as %s: %w", o.ID, status, err)
	}
	return nil
}

func (o *Order) restoreStock(tx *database.Session) error {
	quote, err := getQuote(tx, o.SupplierQuoteID)
	if err != nil {
		return err
	}
	return catalog.RestoreStock(tx, quote.listInStockLines())
}
