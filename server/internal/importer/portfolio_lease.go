package importer

import (
	"encoding/json"
	"fmt"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/internal/property"
)

// planLease adds parsed to unit, unless the unit already has it or another lease on those dates.
func (p *portfolioPlanner) planLease(reader *rowReader, unit property.Unit, parsed lease.Lease) {
	knownLeases := p.index.leasesByUnitID[unit.ID]
	if lo.SomeBy(knownLeases, func(known indexedLease) bool { return known.isDescribedBy(parsed) }) {
		return
	}
	if overlapping, found := lo.Find(knownLeases, func(known indexedLease) bool { return known.overlapsTerms(parsed.Terms) }); found {
		reader.addProblem(startColumn, overlapping.formatOverlap())
		return
	}
	parsed.ID, parsed.UnitID, parsed.PropertyID = database.NewID(), unit.ID, unit.PropertyID
	added := indexedLease{Lease: parsed, rowNumber: reader.Number}
	p.index.leasesByUnitID[unit.ID] = append(p.index.leasesByUnitID[unit.ID], added)
	p.newLeases = append(p.newLeases, added)
}

// isDescribedBy ignores what happens to a stored lease afterwards: payments, an early end, and the
// tenant's name giving way to their account. So importing a file again does not bring back a lease that was ended.
func (l indexedLease) isDescribedBy(parsed lease.Lease) bool {
	if l.rowNumber != 0 {
		return l.Terms == parsed.Terms && l.InviteEmail == parsed.InviteEmail && l.PaidKobo == parsed.PaidKobo &&
			l.OffplatformTenantName == parsed.OffplatformTenantName
	}
	if l.EndDate.Before(parsed.EndDate) && l.Status == api.LeaseStatusEnded {
		parsed.EndDate = l.EndDate
	}
	return l.Terms == parsed.Terms && (l.InviteEmail == parsed.InviteEmail || parsed.InviteEmail == "")
}

func (l indexedLease) overlapsTerms(terms lease.Terms) bool {
	return !l.IsCancelled && !l.StartDate.After(terms.EndDate) && !l.EndDate.Before(terms.StartDate)
}

func (l indexedLease) formatOverlap() string {
	dates := l.StartDate.FormatLong() + " to " + l.EndDate.FormatLong()
	if l.rowNumber != 0 {
		return fmt.Sprintf("Row %d lets this unit from %s. Two leases cannot share a day.", l.rowNumber, dates)
	}
	return fmt.Sprintf("This unit has a different lease in Ulofix, from %s. Edit or end that lease, or correct this row.", dates)
}

// The rent schedule is defined only in SQL.
const listOverpaymentsSQL = `
	SELECT "RowNumber" AS row_number, term_rent_kobo
	FROM json_to_recordset(CAST(? AS json))
			AS imported("RowNumber" integer, "PaidKobo" bigint, "RentKobo" bigint, "RentCycle" text, "StartDate" date, "EndDate" date),
		LATERAL (SELECT "RentKobo" * count_rent_periods("StartDate", "EndDate", "RentCycle", "EndDate") AS term_rent_kobo) AS term
	WHERE "PaidKobo" > term_rent_kobo`

type importedPayment struct {
	lease.Terms
	RowNumber int
	PaidKobo  money.Kobo
}

type overpayment struct {
	RowNumber    int
	TermRentKobo money.Kobo
}

// rejectOverpayments marks the rows of leases whose PaidKobo is above the rent for their whole term.
func rejectOverpayments(tx *database.Session, leases []indexedLease, rows []api.ImportRow, paidHeading string) error {
	payments, err := json.Marshal(lo.Map(leases, func(added indexedLease, _ int) importedPayment {
		return importedPayment{Terms: added.Terms, RowNumber: added.rowNumber, PaidKobo: added.PaidKobo}
	}))
	if err != nil {
		return err
	}
	var overpayments []overpayment
	if err := tx.Raw(listOverpaymentsSQL, string(payments)).Scan(&overpayments).Error; err != nil {
		return fmt.Errorf("check rent paid on %d imported leases: %w", len(leases), err)
	}
	overpaymentsByRowNumber := lo.KeyBy(overpayments, func(overpaid overpayment) int { return overpaid.RowNumber })
	for index, row := range rows {
		if overpaid, found := overpaymentsByRowNumber[row.RowNumber]; found {
			message := fmt.Sprintf("This is more than the rent for the whole lease, %s. Check the rent cycle and the dates.", money.FormatNaira(overpaid.TermRentKobo))
			rows[index].Status, rows[index].Problems = api.ImportRowStatusInvalid, []api.ImportProblem{{Column: paidHeading, Message: message}}
		}
	}
	return nil
}
