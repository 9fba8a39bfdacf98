package order

import (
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

	// The two conditions mirror canConfirm and canDispute of orderAccess.
	isApproverCondition = "EXISTS (SELECT FROM find_property_access(@user_id, orders.property_id) WHERE is_approver)"
	canConfirmCondition = "CASE WHEN is_paid_by_approver THEN " + isApproverCondition + " ELSE orders.buyer_id = @user_id END"
	canDisputeCondition = "(orders.buyer_id = @user_id OR " + isApproverCondition +
		" OR EXISTS (SELECT FROM jobs WHERE jobs.id = orders.job_id AND @user_id IN (requester_id, occupant_id)))"

	// unansweredDisputesSQL selects the open disputes that @side did not raise and has not answered.
	unansweredDisputesSQL = `
		SELECT 1 AS priority, 'respond_to_dispute' AS kind, title, disputes.id AS link_id, CAST(NULL AS integer) AS count, amount_kobo
		FROM orders
		JOIN escrows ON escrows.id = orders.escrow_id
		JOIN disputes ON disputes.escrow_id = orders.escrow_id
		WHERE orders.status = 'disputed'
			AND (raised_by = orders.supplier_id) IS DISTINCT FROM (@side = 'professional')
			AND NOT EXISTS (SELECT FROM dispute_statements WHERE dispute_id = disputes.id AND side = @side)`

	supplierTasksSQL = unansweredDisputesSQL + ` AND orders.supplier_id = @user_id
		UNION ALL
		SELECT 2, 'dispatch_order', title, orders.id, NULL, amount_kobo
		FROM orders JOIN escrows ON escrows.id = orders.escrow_id
		WHERE orders.supplier_id = @user_id AND orders.status = 'paid'`

	clientTasksSQL = unansweredDisputesSQL + ` AND ` + isVisibleToClientCondition + ` AND ` + canDisputeCondition + `
		UNION ALL
		SELECT 2, 'finish_payment', title, escrows.id, NULL, escrows.amount_kobo
		FROM checkouts JOIN escrows ON escrows.id = checkouts.escrow_id
		WHERE checkouts.payer_id = @user_id AND checkouts.status = 'open' AND purpose = 'supplier_quote' AND expires_at > @now
		UNION ALL
		SELECT CASE orders.status WHEN 'delivered' THEN 3 ELSE 5 END,
			CASE orders.status WHEN 'delivered' THEN 'confirm_receipt' ELSE 'rate_work' END, title, orders.id, NULL, amount_kobo
		FROM orders JOIN escrows ON escrows.id = orders.escrow_id
		WHERE ` + isVisibleToClientCondition + ` AND ` + canConfirmCondition + `
			AND (orders.status = 'delivered' OR orders.status = 'received' AND settled_at > @rate_after
				AND NOT EXISTS (SELECT FROM reviews WHERE reviews.escrow_id = escrows.id AND reviewer_side = 'client'))
		UNION ALL
		SELECT 4, 'compare_quotes', title, id, quote_count, NULL
		FROM material_requests
		WHERE buyer_id = @user_id AND status = 'quoted'
			AND NOT EXISTS (SELECT FROM orders WHERE request_id = material_requests.id AND orders.status = 'pending_payment')`
)

type homeTaskRow struct {
	api.HomeTask
	LinkID uuid.UUID
}

var homeTaskResources = map[api.HomeTaskKind]deeplink.Resource{
	api.HomeTaskKindRespondToDispute: deeplink.Dispute,
	api.HomeTaskKindDispatchOrder:    deeplink.Order,
	api.HomeTaskKindFinishPayment:    deeplink.Checkout,
	api.HomeTaskKindConfirmReceipt:   deeplink.Order,
	api.HomeTaskKindRateWork:         deeplink.Order,
	api.HomeTaskKindCompareQuotes:    deeplink.MaterialRequest,
}

// ListHomeTasks returns up to 10 requests and orders that need userID on side, most pressing first.
func ListHomeTasks(session *database.Session, userID uuid.UUID, side api.Side) ([]api.HomeTask, error) {
	tasksSQL := lo.Ternary(side == api.SideProfessional, supplierTasksSQL, clientTasksSQL)
	var rows []homeTaskRow
	err := session.Raw(tasksSQL+" ORDER BY priority, link_id LIMIT @limit", map[string]any{
		"user_id":    userID,
		"side":       side,
		"now":        session.Now,
		"rate_after": session.Now.AddDate(0, 0, -ratingPromptDays),
		"limit":      maxHomeTasks,
	}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list order tasks of user %s on side %s: %w", userID, side, err)
	}
	return lo.Map(rows, func(row homeTaskRow, _ int) api.HomeTask {
		row.Link = deeplink.BuildLink(homeTaskResources[row.Kind], row.LinkID)
		return row.HomeTask
	}), nil
}
