package job

import (
	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
)

// funding is a job's funded escrow, with the facts that only a funded job has.
type funding struct {
	escrow.Escrow
	ArtisanName  string
	ArtisanPhone string
	// JobTotalKobo is what the job has cost so far, including a supplier paid from escrow.
	JobTotalKobo money.Kobo
	// LabourKobo includes paid change orders.
	LabourKobo money.Kobo
	// AdvancedKobo counts every advance that was not rejected.
	AdvancedKobo       money.Kobo
	AdvanceCount       int
	HasOpenAdvance     bool
	ChangeOrderCount   int
	HasOpenChangeOrder bool
	VisitCount         int
	IsThreadMember     bool
	PayerHasAccess     bool
	RatedSides         database.TextArray[api.Side]
}

const jobTotalSQL = `(
	SELECT sum(paid.amount_kobo - paid.refunded_kobo) FROM escrows AS paid
	WHERE paid.job_id = jobs.id AND paid.funded_at IS NOT NULL)`

const selectFundingSQL = `
	SELECT escrows.*, artisan.name AS artisan_name, artisan.phone AS artisan_phone,
		` + jobTotalSQL + ` AS job_total_kobo,
		quotes.labour_kobo + changes.labour_kobo AS labour_kobo,
		changes.change_order_count, changes.has_open_change_order, advance_totals.*,
		(SELECT count(*) FROM visits WHERE job_id = jobs.id) AS visit_count,
		escrows.payer_id IS NOT DISTINCT FROM jobs.occupant_id OR EXISTS (
			SELECT FROM find_property_access(escrows.payer_id, jobs.property_id)
		) AS payer_has_access,
		EXISTS (SELECT FROM thread_members WHERE thread_id = @escrow_id AND user_id = @user_id) AS is_thread_member,
		ARRAY(SELECT reviewer_side FROM reviews WHERE escrow_id = escrows.id) AS rated_sides
	FROM jobs
	JOIN escrows ON escrows.id = jobs.escrow_id
	JOIN quotes ON quotes.id = jobs.accepted_quote_id
	JOIN users AS artisan ON artisan.id = jobs.artisan_id
	CROSS JOIN LATERAL (
		SELECT count(*) AS change_order_count, bool_or(status = 'sent') IS TRUE AS has_open_change_order,
			coalesce(sum(labour_kobo) FILTER (WHERE status = 'accepted'), 0) AS labour_kobo
		FROM change_orders WHERE job_id = jobs.id
	) AS changes
	CROSS JOIN LATERAL (
		SELECT count(*) AS advance_count, bool_or(status = 'requested') IS TRUE AS has_open_advance,
			coalesce(sum(amount_kobo) FILTER (WHERE status <> 'rejected'), 0) AS advanced_kobo
		FROM advances WHERE job_id = jobs.id
	) AS advance_totals
	WHERE jobs.id = @job_id`

func (v *View) loadFunding(session *database.Session) (err error) {
	if v.EscrowID != nil {
		arguments := map[string]any{"job_id": v.ID, "escrow_id": v.EscrowID, "user_id": v.UserID}
		v.funding, err = database.GetRow[funding](session.Raw(selectFundingSQL, arguments), escrow.ErrNotFound)
	}
	return err
}

func (v *View) isDisputed() bool {
	return v.funding != nil && v.funding.Status == api.EscrowStatusDisputed
}
