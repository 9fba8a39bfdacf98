package backoffice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/database"
	"ulofix/server/internal/dispute"
	"ulofix/server/internal/escrow"
)

const disputeColumns = escrow.SummaryColumns + `, escrow_disputes.reason, escrow_disputes.created_at AS raised_at`

type disputeRow struct {
	escrow.Summary
	Reason   string
	RaisedAt time.Time
}

// ListDisputes returns open disputes oldest first, or resolved ones newest first.
func (s *Service) ListDisputes(ctx context.Context, params api.ListDisputesParams) (api.DisputeSummaryPage, error) {
	status := lo.FromPtrOr(params.Status, api.DisputeStatusOpen)
	query := searchEscrows(s.DB.NewSession(ctx), params.Search).
		Select(disputeColumns).
		Where("escrow_disputes.status = ?", status)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[disputeRow, time.Time]{
		KeyColumn:   "escrow_disputes.created_at",
		IDColumn:    "escrow_disputes.id",
		Descending:  status != api.DisputeStatusOpen,
		GetPosition: func(row disputeRow) (time.Time, uuid.UUID) { return row.RaisedAt, *row.DisputeID },
	})
	items := lo.Map(rows, func(row disputeRow, _ int) api.DisputeSummary {
		return api.DisputeSummary{ID: *row.DisputeID, Status: status, Reason: row.Reason, Escrow: row.ToAPI(), CreatedAt: row.RaisedAt}
	})
	return api.DisputeSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// ResolveDispute splits the unreleased balance of an open dispute.
func (s *Service) ResolveDispute(ctx context.Context, adminID, disputeID uuid.UUID, request api.ResolveDisputeRequest) (api.Dispute, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Dispute, error) {
		resolved, err := dispute.ResolveDispute(tx, disputeID, request)
		if err != nil {
			return api.Dispute{}, err
		}
		if err := admin.RecordDecision(tx, adminID, admin.ActionResolveDispute, resolved.EscrowID, &request.ResolutionKoboToClient); err != nil {
			return api.Dispute{}, err
		}
		return dispute.DescribeDispute(tx, s.Signer, disputeID)
	})
}
