package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// maxRankedRowCount keeps a large portfolio's report small on mobile data. The export has every row.
const maxRankedRowCount = 100

// listSpendGroupsSQL is one statement, so that every breakdown adds up to the same total.
const listSpendGroupsSQL = visibleScopeSQL + escrowMonthsSQL + `
	SELECT job_count, released_kobo, held_kobo, refunded_kobo, month_end_kobo,
		CASE WHEN month IS NOT NULL THEN 'month' WHEN category IS NOT NULL THEN 'category'
			WHEN property_id IS NOT NULL THEN 'property' ELSE 'payee' END AS dimension,
		coalesce(month, category, CAST(coalesce(property_id, payee_id) AS text)) AS key,
		coalesce(properties.name, properties.address, shops.business_name, payees.name, '') AS name
	FROM (
		SELECT month, property_id, category, payee_id, bool_and(ref_type = 'order') AS is_supplier,
			sum(balance_kobo) AS month_end_kobo, ` + spendColumnsSQL + `
		FROM escrow_months
		GROUP BY GROUPING SETS (month, property_id, category, payee_id)
	) AS groups
	LEFT JOIN properties ON properties.id = property_id
	LEFT JOIN users AS payees ON payees.id = payee_id
	LEFT JOIN professional_profiles AS shops ON is_supplier AND shops.user_id = payee_id AND shops.kind = 'supplier'
	ORDER BY released_kobo + held_kobo DESC, key`

const countJobsSQL = visibleScopeSQL + `
	SELECT count(*) AS reported_count,
		count(*) FILTER (WHERE status NOT IN ('completed', 'rated', 'cancelled', 'rejected')) AS active_count,
		count(*) FILTER (WHERE status IN ('completed', 'rated')) AS completed_count,
		count(*) FILTER (WHERE status IN ('cancelled', 'rejected')) AS cancelled_count
	FROM scope JOIN jobs USING (property_id)
	WHERE jobs.created_at >= @start_at AND jobs.created_at < @end_at`

type spendGroup struct {
	Dimension string
	Key       string
	Name      string
	api.Spend
	// MonthEndKobo replaces HeldKobo in the group of one month.
	MonthEndKobo api.Kobo
}

// GetPortfolioReport totals the ledger over the properties that userID may see, from one month through another.
func (s *Service) GetPortfolioReport(ctx context.Context, userID uuid.UUID, from, to api.Month) (api.PortfolioReport, error) {
	months, err := parsePeriod(from, to)
	if err != nil {
		return api.PortfolioReport{}, err
	}
	report, err := loadPortfolioReport(s.DB.NewSession(ctx), userID, months)
	report.Properties = lo.Slice(report.Properties, 0, maxRankedRowCount)
	report.Artisans = lo.Slice(report.Artisans, 0, maxRankedRowCount)
	return report, err
}

func loadPortfolioReport(session *database.Session, userID uuid.UUID, months period) (api.PortfolioReport, error) {
	parameters := months.buildParameters("user_id", userID)
	var groups []spendGroup
	if err := session.Raw(listSpendGroupsSQL, parameters).Scan(&groups).Error; err != nil {
		return api.PortfolioReport{}, fmt.Errorf("total the spend of user %s: %w", userID, err)
	}
	groupsByDimension := lo.GroupBy(groups, func(group spendGroup) string { return group.Dimension })
	report := api.PortfolioReport{
		// A job has one category, so this counts each job once.
		Total:      sumSpend(groupsByDimension["category"], func(group spendGroup) api.Spend { return group.Spend }),
		Months:     buildMonthRows(months, groupsByDimension["month"]),
		Properties: buildSpendRows(groupsByDimension["property"], func(group spendGroup) string { return group.Name }),
		Categories: buildSpendRows(groupsByDimension["category"], func(group spendGroup) string { return formatCategory(group.Key) }),
		Artisans:   buildSpendRows(groupsByDimension["payee"], func(group spendGroup) string { return formatUserName(group.Name) }),
	}
	err := session.Raw(countJobsSQL, parameters).Scan(&report.JobCounts).Error
	return report, err
}

func buildSpendRows(groups []spendGroup, getLabel func(group spendGroup) string) []api.SpendRow {
	return lo.Map(groups, func(group spendGroup, _ int) api.SpendRow {
		return api.SpendRow{Key: group.Key, Label: getLabel(group), Spend: group.Spend}
	})
}

// buildMonthRows returns a row for each of months, including those with no group.
func buildMonthRows(months period, groups []spendGroup) []api.SpendRow {
	groupsByKey := lo.KeyBy(groups, func(group spendGroup) string { return group.Key })
	return lo.Map(months, func(month calendar.Date, _ int) api.SpendRow {
		key := month.Format(monthKeyLayout)
		group := groupsByKey[key]
		group.HeldKobo = group.MonthEndKobo
		return api.SpendRow{Key: key, Label: month.Format(monthLabelLayout), Spend: group.Spend}
	})
}

// formatUserName returns the name that others see, also for a user who has been erased.
func formatUserName(name string) string { return user.NewPerson(uuid.Nil, name).Name }
