package detail

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/order"
	"ulofix/server/internal/review"
)

// GetJob returns everything that the job's screen shows to userID.
// It returns job.ErrNotFound if they may not see jobID.
func (s *Service) GetJob(ctx context.Context, userID, jobID uuid.UUID) (api.JobDetail, error) {
	session := s.DB.NewSession(ctx)
	view, err := job.LoadView(session, userID, jobID)
	if err != nil {
		return api.JobDetail{}, err
	}
	jobDetail, err := view.DescribeJob(session, s.Signer)
	if err != nil {
		return api.JobDetail{}, err
	}
	err = addJobPayment(session, view, &jobDetail)
	return jobDetail, err
}

// addJobPayment adds the escrow, its reviews, and the order that the same payment funded.
func addJobPayment(session *database.Session, view *job.View, jobDetail *api.JobDetail) error {
	escrowID := view.GetVisibleEscrowID()
	if escrowID == nil {
		return nil
	}
	payment, err := escrow.DescribeEscrow(session, *escrowID, view.UserID)
	if err != nil {
		return err
	}
	jobDetail.Escrow = &payment
	if view.HasVisibleReviews() {
		if jobDetail.Reviews, err = review.ListEscrowReviews(session, *escrowID); err != nil {
			return err
		}
	}
	if slices.ContainsFunc(jobDetail.Quotes, hasFundedOrder) {
		jobDetail.SupplierOrder, err = order.FindJobOrder(session, view.ID)
	}
	return err
}

func hasFundedOrder(quote api.Quote) bool {
	return quote.PaySupplier && quote.Status == api.QuoteStatusAccepted
}
