package order

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// requestLifetimeDays is how long a request with no sent quote stays in suppliers' feeds.
const requestLifetimeDays = 30

// CancelOpenRequests cancels every request of buyerID that has no funded order.
func CancelOpenRequests(tx *database.Session, buyerID uuid.UUID) error {
	var requestIDs []uuid.UUID
	err := tx.Model(&Request{}).Where("buyer_id = ? AND status IN ('open', 'quoted')", buyerID).Order("id").Pluck("id", &requestIDs).Error
	if err != nil {
		return fmt.Errorf("list open material requests of user %s: %w", buyerID, err)
	}
	for _, requestID := range requestIDs {
		request, err := lockRequest(tx, requestID)
		if err != nil {
			return err
		}
		if !request.isOpen() {
			continue
		}
		if err := request.cancelRequest(tx); err != nil {
			return err
		}
	}
	return nil
}

// cancelRequest closes the request's checkout and declines its quotes.
func (r *Request) cancelRequest(tx *database.Session) error {
	pending, err := findPendingOrder(tx, r)
	if err != nil {
		return err
	}
	if err := pending.closeCheckout(tx); err != nil {
		return err
	}
	return r.closeRequest(tx, api.MaterialRequestStatusCancelled, nil)
}
