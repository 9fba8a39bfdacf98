package report

import (
	"strings"

	"github.com/samber/lo"

	"ulofix/server/api"
)

// visibleScopeSQL defines scope as every property that @user_id may see, archived ones included.
const visibleScopeSQL = `WITH scope AS (SELECT property_id FROM property_access WHERE user_id = @user_id)`

// escrowMonthsSQL is the one definition of spend. It follows a definition of scope, and has a row for each
// escrow of a job there and each month in which that escrow held or moved money.
// A supplier order that a job's payment funded has the job's id, so it is included.
const escrowMonthsSQL = `,
	months AS MATERIALIZED (
		SELECT to_char(first_day, 'YYYY-MM') AS month,
			first_day AT TIME ZONE 'Africa/Lagos' AS start_at,
			(first_day + interval '1 month') AT TIME ZONE 'Africa/Lagos' AS end_at
		FROM unnest(CAST(@first_days AS timestamp[])) AS first_day
	),
	escrow_months AS (
		SELECT escrows.id AS escrow_id, escrows.job_id, escrows.ref_type, escrows.payee_id, jobs.property_id, jobs.category,
			months.month, months.end_at = @end_at AS is_last_month, outflow.released_kobo, outflow.refunded_kobo,
			inflow.total_kobo - outflow.total_kobo AS balance_kobo
		FROM scope
		JOIN jobs USING (property_id)
		JOIN escrows ON escrows.job_id = jobs.id
		JOIN months ON escrows.funded_at < months.end_at AND coalesce(escrows.settled_at, 'infinity') >= months.start_at
		CROSS JOIN LATERAL (
			SELECT coalesce(sum(amount_kobo), 0) AS total_kobo
			FROM ledger_transfers WHERE destination_id = escrows.id AND created_at < months.end_at
		) AS inflow
		CROSS JOIN LATERAL (
			SELECT coalesce(sum(amount_kobo), 0) AS total_kobo,
				coalesce(sum(amount_kobo) FILTER (WHERE created_at >= months.start_at AND kind IN ('advance', 'release')), 0) AS released_kobo,
				coalesce(sum(amount_kobo) FILTER (WHERE created_at >= months.start_at AND kind = 'refund'), 0) AS refunded_kobo
			FROM ledger_transfers WHERE source_id = escrows.id AND created_at < months.end_at
		) AS outflow
	)`

// spendColumnsSQL fills an api.Spend from a group of escrow_months. A balance cannot be summed
// over time, so held_kobo is that of the last month.
const spendColumnsSQL = `count(DISTINCT job_id) AS job_count, sum(released_kobo) AS released_kobo, sum(refunded_kobo) AS refunded_kobo,
	coalesce(sum(balance_kobo) FILTER (WHERE is_last_month), 0) AS held_kobo`

func sumSpend[Row any](rows []Row, getSpend func(row Row) api.Spend) (total api.Spend) {
	for _, row := range rows {
		spend := getSpend(row)
		total.JobCount += spend.JobCount
		total.ReleasedKobo += spend.ReleasedKobo
		total.HeldKobo += spend.HeldKobo
		total.RefundedKobo += spend.RefundedKobo
	}
	return total
}

// formatCategory returns a trade, or "materials", as users see it.
func formatCategory(category string) string {
	words := strings.Split(category, "_")
	words[0] = lo.Capitalize(words[0])
	return strings.Join(words, lo.Ternary(api.Trade(category) == api.TradeSolarInverter, " and ", " "))
}
