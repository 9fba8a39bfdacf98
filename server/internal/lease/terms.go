package lease

import (
	"fmt"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// maxTermYears bounds the length of a lease, and how far its start may be from today.
const maxTermYears = 30

var (
	errEndBeforeStart  = apperror.NewInvalidField("end_before_start", "end_date", "The lease cannot end before it starts.")
	errTermTooLong     = apperror.NewInvalidField("lease_too_long", "end_date", fmt.Sprintf("A lease can last up to %d years.", maxTermYears))
	errStartOutOfRange = apperror.NewInvalidField("start_out_of_range", "start_date", fmt.Sprintf("Choose a start date within %d years of today.", maxTermYears))

	// ErrOverlap reports dates that another active or invited lease on the unit has.
	ErrOverlap = apperror.NewConflict("lease_overlap", "Another lease on this unit covers some of those dates. End it or change the dates.")
)

// Terms are the rent and the dates of a lease. Both dates are inclusive.
// The SQL functions of the portfolio migration derive the rent schedule from them.
type Terms struct {
	RentKobo  money.Kobo
	RentCycle api.RentCycle
	StartDate calendar.Date
	EndDate   calendar.Date
}

// ValidateDates returns an *apperror.Error on the field start_date or end_date, or nil.
func (t Terms) ValidateDates(today calendar.Date) error {
	const maxMonths = 12 * maxTermYears
	switch {
	case t.StartDate.Before(today.AddMonths(-maxMonths)), t.StartDate.After(today.AddMonths(maxMonths)):
		return errStartOutOfRange
	case t.EndDate.Before(t.StartDate):
		return errEndBeforeStart
	case t.EndDate.After(t.StartDate.AddMonths(maxMonths)):
		return errTermTooLong
	default:
		return nil
	}
}

// formatSummary returns the terms as users see them in a notification.
func (t Terms) formatSummary() string {
	period := map[api.RentCycle]string{api.RentCycleMonthly: "a month", api.RentCycleYearly: "a year"}[t.RentCycle]
	return fmt.Sprintf("%s %s, from %s to %s", money.FormatNaira(t.RentKobo), period, t.StartDate.FormatLong(), t.EndDate.FormatLong())
}

func translateConstraintError(err error) error {
	switch {
	case database.IsConstraintViolation(err, "leases_no_overlap"):
		return ErrOverlap
	case database.IsConstraintViolation(err, "leases_pkey"):
		return apperror.ErrIDConflict
	default:
		return err
	}
}
