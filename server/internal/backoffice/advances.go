package backoffice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/money"
)

const advanceColumns = escrow.SummaryColumns + `,
	advances.id AS advance_id, advances.job_id AS advance_job_id, advances.amount_kobo AS advance_amount_kobo,
	advances.status AS advance_status, advances.created_at AS advance_created_at,
	quotes.labour_kobo + (SELECT coalesce(sum(labour_kobo), 0) FROM change_orders
		WHERE change_orders.job_id = jobs.id AND change_orders.status = 'accepted') AS labour_kobo`

type advanceRow struct {
	escrow.Summary
	Advance    job.Advance `gorm:"embedded;embeddedPrefix:advance_"`
	LabourKobo money.Kobo
}

// ListAdvanceCases returns requested advances, oldest first.
func (s *Service) ListAdvanceCases(ctx context.Context, params api.ListAdvanceCasesParams) (api.AdvanceCasePage, error) {
	query := searchEscrows(s.DB.NewSession(ctx), params.Search).
		Select(advanceColumns).
		Joins(`JOIN jobs ON jobs.id = escrows.job_id AND jobs.escrow_id = escrows.id
			JOIN quotes ON quotes.id = jobs.accepted_quote_id
			JOIN advances ON advances.job_id = jobs.id AND advances.status = 'requested'`)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[advanceRow, time.Time]{
		KeyColumn:   "advances.created_at",
		IDColumn:    "advances.id",
		GetPosition: func(row advanceRow) (time.Time, uuid.UUID) { return row.Advance.CreatedAt, row.Advance.ID },
	})
	items := lo.Map(rows, func(row advanceRow, _ int) api.AdvanceCase {
		return api.AdvanceCase{
			Advance:    row.Advance.ToAPI(),
			Escrow:     row.ToAPI(),
			LabourKobo: row.LabourKobo,
			LimitKobo:  job.CalculateAdvanceLimit(row.LabourKobo),
		}
	})
	return api.AdvanceCasePage{Items: items, NextCursor: nextCursor}, err
}

// ApproveAdvance pays a requested advance into the artisan's wallet.
func (s *Service) ApproveAdvance(ctx context.Context, adminID, advanceID uuid.UUID) (api.Advance, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Advance, error) {
		advance, err := job.ApproveAdvance(tx, advanceID)
		if err != nil {
			return api.Advance{}, err
		}
		return advance, admin.RecordDecision(tx, adminID, admin.ActionApproveAdvance, advance.JobID, &advance.AmountKobo)
	})
}

// RejectAdvance rejects a requested advance. The artisan sees reason.
func (s *Service) RejectAdvance(ctx context.Context, adminID, advanceID uuid.UUID, reason string) (api.Advance, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Advance, error) {
		advance, err := job.RejectAdvance(tx, advanceID, reason)
		if err != nil {
			return api.Advance{}, err
		}
		return advance, admin.RecordDecision(tx, adminID, admin.ActionRejectAdvance, advance.JobID, &advance.AmountKobo)
	})
}
