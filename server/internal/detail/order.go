package detail

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/order"
	"ulofix/server/internal/review"
)

// GetOrder returns orderID with its escrow and reviews, as userID sees it.
func (s *Service) GetOrder(ctx context.Context, userID, orderID uuid.UUID) (api.OrderDetail, error) {
	session := s.DB.NewSession(ctx)
	described, err := order.DescribeOrder(session, s.Signer, userID, orderID)
	if err != nil || described.Status != api.OrderStatusReceived {
		return described, err
	}
	described.Reviews, err = review.ListEscrowReviews(session, described.Escrow.ID)
	return described, err
}
