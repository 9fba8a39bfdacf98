package report

import (
	"errors"
	"fmt"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
)

const (
	maxMonthCount    = 24
	monthKeyLayout   = "2006-01"
	monthLabelLayout = "January 2006"
)

var (
	errReversedRange = apperror.NewInvalidField("reversed_month_range", "to", "The last month cannot be before the first.")
	errRangeTooLong  = apperror.NewInvalidField("month_range_too_long", "to", fmt.Sprintf("Choose up to %d months.", maxMonthCount))
)

// period is the first day of each month in a range.
type period []calendar.Date

func parsePeriod(from, to api.Month) (period, error) {
	firstMonth, fromError := calendar.ParseDate(from + "-01")
	lastMonth, toError := calendar.ParseDate(to + "-01")
	switch err := errors.Join(fromError, toError); {
	case err != nil:
		return nil, err
	case lastMonth.Before(firstMonth):
		return nil, errReversedRange
	case !lastMonth.Before(firstMonth.AddMonths(maxMonthCount)):
		return nil, errRangeTooLong
	}
	var months period
	for month := firstMonth; !month.After(lastMonth); month = month.AddMonths(1) {
		months = append(months, month)
	}
	return months, nil
}

func (p period) getLastDay() calendar.Date { return p[len(p)-1].AddMonths(1).AddDays(-1) }

// buildParameters returns a statement's named parameters: the period, whose end_at is exclusive,
// and the one parameter that says whose records to read.
func (p period) buildParameters(scopeName string, scopeValue any) map[string]any {
	return map[string]any{
		scopeName:    scopeValue,
		"first_day":  p[0],
		"last_day":   p.getLastDay(),
		"first_days": database.TextArray[string](lo.Map(p, func(month calendar.Date, _ int) string { return month.String() })),
		"start_at":   p[0].GetStartInstant(),
		"end_at":     p.getLastDay().AddDays(1).GetStartInstant(),
	}
}
