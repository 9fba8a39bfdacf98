package review

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/user"
)

var (
	errNotFound     = apperror.NewNotFound("work_not_found", "We could not find that job or order.")
	errNotCompleted = apperror.NewConflict("not_completed", "You can leave a rating once the work is completed.")
	errAlreadyRated = apperror.NewConflict("already_rated", "This has already been rated.")
	errNotPermitted = apperror.NewForbidden("cannot_rate", "Only the client or the professional can leave a rating.")
)

var payeeKindByRefType = map[api.RefType]api.ProfessionalKind{
	api.RefTypeJob:   api.ProfessionalKindArtisan,
	api.RefTypeOrder: api.ProfessionalKindSupplier,
}

// CreateReview records the rating that userID gives the other side of a completed job or order.
// Each side rates once.
func (s *Service) CreateReview(ctx context.Context, userID uuid.UUID, refType api.RefType, refID uuid.UUID, request api.CreateReviewRequest) (api.Review, error) {
	created, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*Review, error) {
		work, err := lockFundedWork(tx, userID, refType, refID)
		if err != nil {
			return nil, err
		}
		side, err := authorizeReviewer(tx, work, userID)
		if err != nil {
			return nil, err
		}
		reviewer, err := user.GetUser(tx, userID)
		if err != nil {
			return nil, err
		}
		created := buildReview(work.GetEscrow(), reviewer, side, request)
		return created, recordReview(tx, work, created)
	})
	if apperror.IsNotFound(err) {
		return api.Review{}, errNotFound
	}
	if err != nil {
		return api.Review{}, err
	}
	return created.toAPI(), nil
}

func lockFundedWork(tx *database.Session, userID uuid.UUID, refType api.RefType, refID uuid.UUID) (escrow.Engagement, error) {
	funded, found, err := database.FindRow[escrow.Escrow](tx.Where("ref_id = ? AND ref_type = ? AND funded_at IS NOT NULL", refID, refType))
	switch {
	case err != nil:
		return nil, err
	case found:
		return engagement.LockEngagement(tx, funded.ID)
	case refType == api.RefTypeOrder:
		return nil, errNotFound
	}
	if _, err := job.LoadView(tx, userID, refID); err != nil {
		return nil, err
	}
	return nil, errNotCompleted
}

func authorizeReviewer(tx *database.Session, work escrow.Engagement, userID uuid.UUID) (api.Side, error) {
	permissions, err := work.GetPermissions(tx, userID)
	if err != nil || permissions.CanRate {
		return permissions.Side, err
	}
	if work.GetEscrow().Status != api.EscrowStatusReleased {
		return "", errNotCompleted
	}
	reviews, err := listReviews(tx, work.GetEscrow().ID)
	if err != nil {
		return "", err
	}
	if lo.ContainsBy(reviews, func(review Review) bool { return review.ReviewerSide == permissions.Side }) {
		return "", errAlreadyRated
	}
	return "", errNotPermitted
}

func buildReview(settled *escrow.Escrow, reviewer *user.User, side api.Side, request api.CreateReviewRequest) *Review {
	review := &Review{
		ID:           database.NewID(),
		EscrowID:     settled.ID,
		ReviewerID:   reviewer.ID,
		ReviewerName: reviewer.Name,
		ReviewerSide: side,
		SubjectID:    settled.PayerID,
		Stars:        request.Stars,
		Text:         strings.TrimSpace(lo.FromPtr(request.Text)),
	}
	if side == api.SideClient {
		review.SubjectID = settled.PayeeID
		review.SubjectKind = new(payeeKindByRefType[settled.RefType])
	}
	return review
}

func recordReview(tx *database.Session, work escrow.Engagement, review *Review) error {
	if err := tx.Create(review).Error; err != nil {
		return fmt.Errorf("create review of escrow %s: %w", review.EscrowID, err)
	}
	if err := work.MarkRated(tx, review.ReviewerSide); err != nil {
		return err
	}
	if review.SubjectKind != nil {
		if err := professional.RecordRating(tx, review.SubjectID, *review.SubjectKind, review.Stars); err != nil {
			return err
		}
	}
	return notifySubject(tx, work, review)
}

// notifySubject skips a payer who has since lost access to the work.
func notifySubject(tx *database.Session, work escrow.Engagement, review *Review) error {
	if _, err := work.GetPermissions(tx, review.SubjectID); err != nil {
		return lo.Ternary(apperror.IsNotFound(err), nil, err)
	}
	settled := work.GetEscrow()
	return notification.NotifyUsers(tx, notification.Content{
		Kind:       lo.Ternary(settled.RefType == api.RefTypeJob, api.NotificationKindJob, api.NotificationKindOrder),
		Title:      "You have a new rating",
		Body:       fmt.Sprintf("You were rated %d out of 5 for “%s”.", review.Stars, settled.Title),
		Link:       deeplink.BuildRefLink(settled.RefType, settled.RefID),
		PropertyID: work.GetPropertyID(),
	}, review.SubjectID)
}
