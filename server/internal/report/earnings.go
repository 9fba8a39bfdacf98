package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
)

// earningsSQL is the one definition of earnings: each advance and release that reached the wallet of @user_id.
const earningsSQL = `
	WITH earnings AS (
		SELECT transfers.id, transfers.kind, transfers.amount_kobo, transfers.created_at, escrows.receipt_number, escrows.title,
			coalesce(jobs.category, 'materials') AS category,
			to_char(transfers.created_at AT TIME ZONE 'Africa/Lagos', 'YYYY-MM') AS month
		FROM ledger_transfers AS transfers
		JOIN escrows ON escrows.id = transfers.source_id
		LEFT JOIN jobs ON escrows.ref_type = 'job' AND jobs.id = escrows.job_id
		WHERE transfers.destination_id = @user_id AND transfers.kind IN ('advance', 'release')
			AND transfers.created_at >= @start_at AND transfers.created_at < @end_at
	)`

const listEarningsGroupsSQL = earningsSQL + `
	SELECT month IS NOT NULL AS is_month, coalesce(month, category) AS key,
		sum(amount_kobo) AS earned_kobo, count(DISTINCT receipt_number) AS job_count
	FROM earnings
	GROUP BY GROUPING SETS (month, category)
	ORDER BY earned_kobo DESC, key`

type earningsGroup struct {
	api.EarningsRow
	IsMonth bool
}

// GetEarningsReport totals what userID earned as an artisan or a supplier, from one month through another.
func (s *Service) GetEarningsReport(ctx context.Context, userID uuid.UUID, from, to api.Month) (api.EarningsReport, error) {
	months, err := parsePeriod(from, to)
	if err != nil {
		return api.EarningsReport{}, err
	}
	var groups []earningsGroup
	if err := s.DB.NewSession(ctx).Raw(listEarningsGroupsSQL, months.buildParameters("user_id", userID)).Scan(&groups).Error; err != nil {
		return api.EarningsReport{}, fmt.Errorf("total the earnings of user %s: %w", userID, err)
	}

	report := api.EarningsReport{Categories: []api.EarningsRow{}}
	rowsByMonth := map[string]api.EarningsRow{}
	for _, group := range groups {
		if group.IsMonth {
			rowsByMonth[group.Key] = group.EarningsRow
			continue
		}
		report.Categories = append(report.Categories, group.EarningsRow)
		report.EarnedKobo += group.EarnedKobo
		report.JobCount += group.JobCount
	}
	report.Months = lo.Map(months, func(month calendar.Date, _ int) api.EarningsRow {
		key := month.Format(monthKeyLayout)
		return lo.ValueOr(rowsByMonth, key, api.EarningsRow{Key: key})
	})
	return report, nil
}
