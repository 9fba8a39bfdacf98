package importer

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/internal/spreadsheet"
	"ulofix/server/internal/user"
)

var (
	cyclesBySpelling = map[string]api.RentCycle{
		"yearly": api.RentCycleYearly, "year": api.RentCycleYearly, "annual": api.RentCycleYearly,
		"annually": api.RentCycleYearly, "annum": api.RentCycleYearly, "pa": api.RentCycleYearly,
		"monthly": api.RentCycleMonthly, "month": api.RentCycleMonthly, "pm": api.RentCycleMonthly,
	}
	// cycleFillerPattern matches what surrounds the cycle in "per annum" or "Monthly rent (NGN)".
	cycleFillerPattern = regexp.MustCompile(`\b(per|rent|in|ngn|naira|n)\b| `)
	// vacancyPattern matches "VACANT", "(unoccupied)" and "Vacant since May".
	vacancyPattern = regexp.MustCompile(`(?i)^\(?(vacant|unoccupied)( |[.)]?$)`)
)

// leaseParser reads leases by the conventions of one file.
type leaseParser struct {
	today calendar.Date
	// headingCycle is the cycle that a heading such as "Annual rent" states, or empty.
	headingCycle api.RentCycle
	// monthFirstRowNumber is the first row with a date such as 12/31/2027, or 0.
	monthFirstRowNumber int
}

func newLeaseParser(table *spreadsheet.Table, today calendar.Date) leaseParser {
	monthFirstRow, _ := lo.Find(table.Rows, func(row spreadsheet.Row) bool {
		return row.GetCell(startColumn).IsMonthFirstDate() || row.GetCell(endColumn).IsMonthFirstDate()
	})
	return leaseParser{today: today, headingCycle: findCycle(table.Headings[rentColumn]), monthFirstRowNumber: monthFirstRow.Number}
}

// readLease returns nil for a row that describes no lease, or that has a problem.
func (p leaseParser) readLease(reader *rowReader) *lease.Lease {
	if !hasLease(reader.Row) {
		return nil
	}
	if reader.GetCell(unitColumn).IsBlank() {
		reader.addProblem(unitColumn, "Name the unit that is let, such as Flat 1 or Whole house.")
	}
	parsed := &lease.Lease{
		OffplatformTenantName: readOptional(reader, tenantNameColumn, newTextParser(maxNameLength)),
		InviteEmail:           readOptional(reader, emailColumn, parseEmail),
		Terms: lease.Terms{
			RentKobo:  readRequired(reader, rentColumn, parsePrice),
			RentCycle: p.readCycle(reader),
			StartDate: readRequired(reader, startColumn, p.parseDate),
			EndDate:   readRequired(reader, endColumn, p.parseDate),
		},
		PaidKobo: readOptional(reader, paidColumn, spreadsheet.Cell.ParseAmount),
	}
	if dateError, ok := errors.AsType[*apperror.Error](parsed.ValidateDates(p.today)); ok && reader.isValid() {
		reader.addError(lo.Ternary(lo.HasKey(dateError.Fields, "start_date"), startColumn, endColumn), dateError)
	}
	return lo.Ternary(reader.isValid(), parsed, nil)
}

func (p leaseParser) readCycle(reader *rowReader) api.RentCycle {
	if p.headingCycle != "" && reader.GetCell(cycleColumn).IsBlank() {
		return p.headingCycle
	}
	return readRequired(reader, cycleColumn, p.parseCycle)
}

func (p leaseParser) parseCycle(cell spreadsheet.Cell) (api.RentCycle, error) {
	switch cycle := findCycle(cell.Text); {
	case cycle == "":
		return "", cell.NewError("is not a rent cycle. Write Yearly or Monthly.")
	case p.headingCycle != "" && cycle != p.headingCycle:
		return "", cell.NewError(fmt.Sprintf("disagrees with the rent's heading, which says %s. Head that column Rent.", p.headingCycle))
	default:
		return cycle, nil
	}
}

// parseDate stops reading 01/02/2027 as 1 February once the file has shown that it puts months first.
func (p leaseParser) parseDate(cell spreadsheet.Cell) (calendar.Date, error) {
	if p.monthFirstRowNumber != 0 && cell.IsReversibleDate() {
		return calendar.Date{}, cell.NewError(fmt.Sprintf(
			"can be read in two ways, because row %d has the month first. Put the day first in every date.", p.monthFirstRowNumber))
	}
	return cell.ParseDate()
}

// hasLease is false for a vacant unit, whose row often keeps its asking rent or its last tenant's dates.
func hasLease(row spreadsheet.Row) bool {
	cells := lo.Map(leaseColumns, func(column *spreadsheet.Column, _ int) spreadsheet.Cell { return row.GetCell(column) })
	isVacant := lo.SomeBy(cells, func(cell spreadsheet.Cell) bool { return vacancyPattern.MatchString(cell.Text) })
	return !isVacant && !lo.EveryBy(cells, spreadsheet.Cell.IsBlank)
}

func findCycle(text string) api.RentCycle {
	return cyclesBySpelling[cycleFillerPattern.ReplaceAllString(spreadsheet.FoldWords(text), "")]
}

func parseEmail(cell spreadsheet.Cell) (string, error) {
	email, err := user.NormalizeEmail("invite_email", strings.TrimPrefix(cell.Text, "mailto:"))
	if err != nil || len(email) > maxEmailLength {
		return "", cell.NewError("is not one email address. Correct it, or leave the cell empty.")
	}
	return email, nil
}

// formatLease returns a lease as it was read, on three lines, or "" for nil.
func formatLease(parsed *lease.Lease) string {
	if parsed == nil {
		return ""
	}
	const layout = "2 Jan 2006"
	tenant := joinParts(" · ", parsed.OffplatformTenantName, lo.CoalesceOrEmpty(parsed.InviteEmail, "No tenant email"))
	return fmt.Sprintf("%s\n%s to %s\n%s %s · %s paid",
		tenant, parsed.StartDate.Format(layout), parsed.EndDate.Format(layout),
		money.FormatNaira(parsed.RentKobo), parsed.RentCycle, money.FormatNaira(parsed.PaidKobo))
}
