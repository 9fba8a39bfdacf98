package job

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// sentOffersSQL selects the sent quotes and change order of the enclosing query's row of jobs.
// approval_state is View.getApprovalState, for lists.
const sentOffersSQL = `
	SELECT offers.*, owner_user_id, CASE
		WHEN owner_user_id IS NULL THEN 'not_required'
		WHEN paid_kobo + total_kobo > spending_limit_kobo AND approved_by IS DISTINCT FROM owner_user_id THEN 'awaiting_owner'
		WHEN approved_by IS NULL THEN 'awaiting_approver'
		ELSE 'approved' END AS approval_state
	FROM (
		SELECT id, 'quote' AS kind, artisan_id, total_kobo, approved_by, created_at,
			jobs.requester_id AS payer_id, 0 AS paid_kobo
		FROM quotes WHERE job_id = jobs.id AND status = 'sent' AND jobs.status = 'quoted'
		UNION ALL
		SELECT id, 'change_order', artisan_id, total_kobo, approved_by, created_at,
			(SELECT payer_id FROM escrows WHERE id = jobs.escrow_id), ` + jobTotalSQL + `
		FROM change_orders WHERE job_id = jobs.id AND status = 'sent' AND jobs.escrow_id IS NOT NULL
	) AS offers
	LEFT JOIN properties ON properties.id = jobs.property_id`

// approverOffersSQL adds is_in_inbox: whether the offer's payer is waiting for the approver @user_id.
// That is false when the payer can approve it, and for the competitors of an approved quote.
const approverOffersSQL = `
	SELECT *, NOT bool_or(approval_state = 'approved') OVER () AND payer_id <> @user_id AND artisan_id <> @user_id
		AND CASE approval_state
			WHEN 'awaiting_owner' THEN owner_user_id = @user_id
			WHEN 'awaiting_approver' THEN (
				SELECT is_approver FROM find_property_access(payer_id, jobs.property_id)
			) IS NOT TRUE
			ELSE false END AS is_in_inbox
	FROM (` + sentOffersSQL + `) AS sent`

const selectApprovalsSQL = `
	SELECT pending.id, pending.kind, pending.amount_kobo, pending.created_at,
		jobs.id AS job_id, jobs.title AS job_title, jobs.category, jobs.urgency, jobs.address,
		(SELECT label FROM units WHERE id = jobs.unit_id) AS unit_label,
		pending.from_id, (SELECT name FROM users WHERE id = pending.from_id) AS from_name
	FROM jobs
	CROSS JOIN LATERAL (
		SELECT jobs.id, 'issue' AS kind, jobs.requester_id AS from_id, NULL AS amount_kobo, jobs.created_at
		WHERE jobs.status = 'awaiting_owner_approval'
		UNION ALL
		SELECT id, kind, artisan_id, total_kobo, created_at FROM (` + approverOffersSQL + `) AS offers WHERE is_in_inbox
	) AS pending
	WHERE ` + isApproverSQL + ` AND ` + isActiveSQL

type approvalRow struct {
	api.Approval
	FromID uuid.UUID
}

var approvalKeyset = database.Keyset[approvalRow, time.Time]{
	KeyColumn:   "created_at",
	IDColumn:    "id",
	GetPosition: func(row approvalRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListApprovals returns the issues, quotes and change orders that await userID, oldest first.
func (s *Service) ListApprovals(ctx context.Context, userID uuid.UUID, params api.ListApprovalsParams) (api.ApprovalPage, error) {
	return findApprovals(s.DB.NewSession(ctx), userID, database.NewPageRequest(params.Cursor, params.Limit))
}

// ListOldestApprovals returns the first limit items of Service.ListApprovals.
func ListOldestApprovals(session *database.Session, userID uuid.UUID, limit int) ([]api.Approval, error) {
	page, err := findApprovals(session, userID, database.PageRequest{Limit: limit})
	return page.Items, err
}

func findApprovals(session *database.Session, userID uuid.UUID, page database.PageRequest) (api.ApprovalPage, error) {
	query := session.Table("(?) AS approvals", clause.NamedExpr{SQL: selectApprovalsSQL, Vars: []any{sql.Named("user_id", userID)}})
	rows, nextCursor, err := database.FindPage(query, page, approvalKeyset)
	items := lo.Map(rows, func(row approvalRow, _ int) api.Approval {
		row.FromName = user.NewPerson(row.FromID, row.FromName).Name
		return row.Approval
	})
	return api.ApprovalPage{Items: items, NextCursor: nextCursor}, err
}
