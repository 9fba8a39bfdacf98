package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// CancelRequest cancels an open request of buyerID, unless a job's client is paying for one of its quotes.
func (s *Service) CancelRequest(ctx context.Context, buyerID, requestID uuid.UUID) (api.MaterialRequestDetail, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.MaterialRequestDetail, error) {
		request, err := lockOwnOpenRequest(tx, buyerID, requestID)
		if err != nil {
			return api.MaterialRequestDetail{}, err
		}
		pending, err := findPendingOrder(tx, request)
		if err != nil {
			return api.MaterialRequestDetail{}, err
		}
		if pending.isPayableWithJob(tx.Now) {
			return api.MaterialRequestDetail{}, errPaymentInProgress
		}
		if err := request.cancelRequest(tx); err != nil {
			return api.MaterialRequestDetail{}, err
		}
		return request.describeForBuyer(tx, pendingOrder{})
	})
}

// CancelOpenRequests cancels every request of buyerID that has no funded order.
func CancelOpenRequests(tx *database.Session, buyerID uuid.UUID) error {
	var requestIDs []uuid.UUID
	err := tx.Model(&Request{}).Where("buyer_id = ?", buyerID).Where(isOpenCondition).Order("id").Pluck("id", &requestIDs).Error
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
