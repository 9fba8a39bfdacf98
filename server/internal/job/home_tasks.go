package job

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
)

const (
	maxHomeTasks = 10
	// ratingPromptDays is how long after settlement Home asks for a rating.
	ratingPromptDays = 14
)

const (
	// sharedTasksSQL selects the tasks that either side has on own_jobs.
	sharedTasksSQL = `
		SELECT 1 AS priority, 'respond_to_dispute' AS kind, title, disputes.id AS link_id,
			CAST(NULL AS bigint) AS count, CAST(NULL AS bigint) AS amount_kobo, CAST(NULL AS date) AS date
		FROM own_jobs JOIN disputes USING (escrow_id)
		WHERE disputes.status = 'open' AND (raised_by = artisan_id) IS DISTINCT FROM (@side = 'professional')
			AND NOT EXISTS (SELECT FROM dispute_statements WHERE dispute_id = disputes.id AND side = @side)
		UNION ALL
		SELECT 4, 'respond_to_visit', title, own_jobs.id, NULL, NULL, CAST(starts_at AT TIME ZONE 'Africa/Lagos' AS date)
		FROM own_jobs JOIN visits ON visits.job_id = own_jobs.id
		WHERE visits.status = 'proposed' AND proposer_side <> @side AND ends_at > @now`

	artisanTasksSQL = `
		WITH own_jobs AS (SELECT * FROM jobs WHERE ` + isActiveArtisanJobSQL + `)` + sharedTasksSQL + `
		UNION ALL
		SELECT 5, 'start_work', own_jobs.title, own_jobs.id, NULL, amount_kobo, NULL
		FROM own_jobs JOIN escrows ON escrows.id = own_jobs.escrow_id
		WHERE own_jobs.status = 'accepted' AND escrows.status <> 'disputed'`

	// clientTasksSQL mirrors canContestWork, canHire, checkApprovalAuthority and canConfirm of View.
	// What awaits the user's approval is left to the approvals inbox.
	clientTasksSQL = `
		WITH own_jobs AS (
			SELECT * FROM (SELECT *, ` + isApproverSQL + ` AS is_approver FROM jobs WHERE ` + isActiveClientJobSQL + `) AS visible
			WHERE is_approver OR requester_id = @user_id OR occupant_id = @user_id
		)` + sharedTasksSQL + `
		UNION ALL
		SELECT 2, 'finish_payment', title, checkouts.escrow_id, NULL, amount_kobo, NULL
		FROM checkouts JOIN own_jobs ON own_jobs.id = parent_id
		WHERE payer_id = @user_id AND ` + isPayableCheckoutSQL + `
		UNION ALL
		SELECT 3, 'confirm_work', own_jobs.title, own_jobs.id, NULL, amount_kobo - released_kobo, NULL
		FROM own_jobs JOIN escrows ON escrows.id = own_jobs.escrow_id
		WHERE own_jobs.status = 'awaiting_confirmation' AND escrows.status <> 'disputed'
			AND CASE WHEN is_paid_by_approver THEN is_approver ELSE payer_id = @user_id END
		UNION ALL
		SELECT 5, CASE offers.kind WHEN 'quote' THEN 'compare_quotes' ELSE 'review_change_order' END,
			title, jobs.id, count(*), CASE count(*) WHEN 1 THEN min(total_kobo) END, NULL
		FROM own_jobs AS jobs
		CROSS JOIN LATERAL (` + approverOffersSQL + `) AS offers
		WHERE (payer_id = @user_id OR (offers.kind = 'quote' AND is_approver)) AND NOT is_in_inbox
			AND CASE approval_state WHEN 'awaiting_owner' THEN owner_user_id = @user_id
				WHEN 'awaiting_approver' THEN is_approver ELSE true END
			AND NOT EXISTS (SELECT FROM checkouts WHERE parent_id = jobs.id AND ` + isPayableCheckoutSQL + `)
		GROUP BY jobs.id, title, offers.kind
		UNION ALL
		SELECT 6, 'answer_question', title, jobs.id, count(*), NULL, NULL
		FROM own_jobs AS jobs JOIN questions ON questions.job_id = jobs.id
		WHERE answered_at IS NULL AND ` + isOpenSQL + `
		GROUP BY jobs.id, title
		UNION ALL
		SELECT 7, 'rate_work', jobs.title, jobs.id, NULL, NULL, NULL
		FROM escrows JOIN jobs ON jobs.id = escrows.job_id AND jobs.escrow_id = escrows.id
		WHERE payer_id = @user_id AND settled_at > @rate_after AND jobs.status = 'completed'
			AND (occupant_id = @user_id OR ` + hasPropertyAccessSQL + `)`
)

// homeTaskResources holds the kinds that do not link to their job.
var homeTaskResources = map[api.HomeTaskKind]deeplink.Resource{
	api.HomeTaskKindRespondToDispute: deeplink.Dispute,
	api.HomeTaskKindFinishPayment:    deeplink.Checkout,
}

type homeTaskRow struct {
	api.HomeTask
	LinkID uuid.UUID
}

// ListHomeTasks returns up to 10 things that jobs need from userID on side, most pressing first.
func ListHomeTasks(session *database.Session, userID uuid.UUID, side api.Side) ([]api.HomeTask, error) {
	tasksSQL := lo.Ternary(side == api.SideProfessional, artisanTasksSQL, clientTasksSQL)
	arguments := map[string]any{"user_id": userID, "side": side, "now": session.Now, "rate_after": session.Now.AddDate(0, 0, -ratingPromptDays)}
	var rows []homeTaskRow
	err := session.Raw(fmt.Sprintf("%s ORDER BY priority, title LIMIT %d", tasksSQL, maxHomeTasks), arguments).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list job tasks of user %s on side %s: %w", userID, side, err)
	}
	return lo.Map(rows, func(row homeTaskRow, _ int) api.HomeTask {
		row.Link = deeplink.BuildLink(cmp.Or(homeTaskResources[row.Kind], deeplink.Job), row.LinkID)
		return row.HomeTask
	}), nil
}
