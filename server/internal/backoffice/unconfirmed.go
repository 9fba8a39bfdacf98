package backoffice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/dispute"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
)

var errNotAwaitingReview = apperror.NewConflict("not_awaiting_review", "This payment is not waiting for a review. The client may have just responded.")

// ListUnconfirmedEscrows returns the jobs and orders that are unconfirmed after 7 days, oldest first.
func (s *Service) ListUnconfirmedEscrows(ctx context.Context, params api.ListUnconfirmedEscrowsParams) (api.UnconfirmedEscrowPage, error) {
	session := s.DB.NewSession(ctx)
	query := searchEscrows(session, params.Search).
		Where("escrows.confirmation_requested_at <= ?", session.Now.Add(-escrow.ConfirmationPeriod))
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[escrow.Summary, time.Time]{
		KeyColumn:   "escrows.confirmation_requested_at",
		IDColumn:    "escrows.id",
		GetPosition: func(row escrow.Summary) (time.Time, uuid.UUID) { return *row.ConfirmationRequestedAt, row.ID },
	})
	items := lo.Map(rows, func(row escrow.Summary, _ int) api.UnconfirmedEscrow {
		return api.UnconfirmedEscrow{Escrow: row.ToAPI(), ConfirmationRequestedAt: *row.ConfirmationRequestedAt}
	})
	return api.UnconfirmedEscrowPage{Items: items, NextCursor: nextCursor}, err
}

// ReleaseUnconfirmedEscrow pays the whole balance of an escrow in the review queue to the professional.
func (s *Service) ReleaseUnconfirmedEscrow(ctx context.Context, adminID, escrowID uuid.UUID) (api.Escrow, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Escrow, error) {
		work, err := lockUnconfirmedEngagement(tx, escrowID)
		if err != nil {
			return api.Escrow{}, err
		}
		if err := admin.RecordDecision(tx, adminID, admin.ActionReleaseEscrow, escrowID, new(work.GetEscrow().GetBalance())); err != nil {
			return api.Escrow{}, err
		}
		if err := releaseEngagement(tx, work); err != nil {
			return api.Escrow{}, err
		}
		return escrow.DescribeEscrow(tx, escrowID, uuid.Nil)
	})
}

// DisputeUnconfirmedEscrow opens a dispute on an escrow in the review queue, so that both sides can give evidence.
func (s *Service) DisputeUnconfirmedEscrow(ctx context.Context, adminID, escrowID uuid.UUID, reason string) (api.Dispute, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Dispute, error) {
		work, err := lockUnconfirmedEngagement(tx, escrowID)
		if err != nil {
			return api.Dispute{}, err
		}
		opened, err := dispute.OpenDispute(tx, work, dispute.Claim{Reason: reason})
		if err != nil {
			return api.Dispute{}, err
		}
		if err := admin.RecordDecision(tx, adminID, admin.ActionOpenDispute, escrowID, nil); err != nil {
			return api.Dispute{}, err
		}
		return dispute.DescribeDispute(tx, s.Signer, opened.ID)
	})
}

func lockUnconfirmedEngagement(tx *database.Session, escrowID uuid.UUID) (escrow.Engagement, error) {
	work, err := engagement.LockEngagement(tx, escrowID)
	if err == nil && !work.GetEscrow().IsAwaitingReview(tx.Now) {
		return nil, errNotAwaitingReview
	}
	return work, err
}

func releaseEngagement(tx *database.Session, work escrow.Engagement) error {
	held := *work.GetEscrow()
	if err := work.SettleByAdmin(tx, 0); err != nil {
		return err
	}
	return engagement.NotifyParties(tx, work, notification.Content{
		Kind:     api.NotificationKindPayment,
		Title:    "Payment released",
		Body:     fmt.Sprintf("“%s” was not confirmed in 7 days. Ulofix reviewed it and released %s.", held.Title, money.FormatNaira(held.GetBalance())),
		Link:     deeplink.BuildRefLink(held.RefType, held.RefID),
		SendPush: true,
	}, nil)
}
