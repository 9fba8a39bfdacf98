package importer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/property"
	"ulofix/server/internal/spreadsheet"
	"ulofix/server/internal/user"
)

// portfolioPlanner works out, row by row, which properties, units and leases a file adds.
type portfolioPlanner struct {
	account     *user.User
	pins        pinsByAddress
	leaseParser leaseParser
	index       *portfolioIndex

	newProperties []property.Property
	newUnits      []property.Unit
	newLeases     []indexedLease
}

// portfolioRow is the values of one row. All but address may be empty.
type portfolioRow struct {
	propertyName, address, ownerName, unitLabel string
	lease                                       *lease.Lease
}

// buildPortfolioPlan locks the user first, so that a file sent twice at once is planned against the first one's result.
func buildPortfolioPlan(tx *database.Session, userID uuid.UUID, table *spreadsheet.Table, pins pinsByAddress) (*plan, error) {
	account, err := user.LockActiveUser(tx, userID)
	if err != nil {
		return nil, err
	}
	index, err := lockPortfolioIndex(tx, userID, table)
	if err != nil {
		return nil, err
	}
	planner := &portfolioPlanner{account: account, pins: pins, leaseParser: newLeaseParser(table, tx.GetToday()), index: index}
	rows := planRows(table, planner.planRow)
	if err := rejectOverpayments(tx, planner.newLeases, rows, table.Headings[paidColumn]); err != nil {
		return nil, err
	}
	result := api.ImportResult{
		Rows:          rows,
		PropertyCount: len(planner.newProperties),
		UnitCount:     len(planner.newUnits),
		LeaseCount:    len(planner.newLeases),
		InvitationCount: lo.CountBy(planner.newLeases, func(added indexedLease) bool {
			return added.InviteEmail != "" && !added.EndDate.Before(tx.GetToday())
		}),
	}
	return &plan{result: result, writeRecords: func() error { return planner.writeRecords(tx) }}, nil
}

func (p *portfolioPlanner) writeRecords(tx *database.Session) error {
	if err := property.ImportProperties(tx, p.account.ID, p.newProperties); err != nil {
		return err
	}
	if err := property.InsertUnits(tx, p.newUnits); err != nil {
		return err
	}
	return lease.ImportLeases(tx, p.account.ID, lo.Map(p.newLeases, func(added indexedLease, _ int) lease.Lease { return added.Lease }))
}

func (p *portfolioPlanner) planRow(reader *rowReader) api.ImportRow {
	row := portfolioRow{
		propertyName: readOptional(reader, propertyNameColumn, newTextParser(maxNameLength)),
		address:      readRequired(reader, addressColumn, newTextParser(maxAddressLength)),
		ownerName:    readOptional(reader, ownerColumn, newTextParser(maxNameLength)),
		unitLabel:    readOptional(reader, unitColumn, newTextParser(maxLabelLength)),
		lease:        p.leaseParser.readLease(reader),
	}
	if !reader.isValid() {
		return row.buildResult(reader, api.ImportRowStatusInvalid)
	}
	countBefore := p.countNewRecords()
	target := p.planProperty(reader, row)
	if reader.isValid() && row.unitLabel != "" {
		p.planUnit(reader, row, target.ID)
	}
	if reader.isValid() && target.placement.err != nil {
		return row.buildPinRequest(reader, target)
	}
	return row.buildResult(reader, lo.Ternary(p.countNewRecords() > countBefore, api.ImportRowStatusNew, api.ImportRowStatusUnchanged))
}

func (p *portfolioPlanner) countNewRecords() int {
	return len(p.newProperties) + len(p.newUnits) + len(p.newLeases)
}

func (p *portfolioPlanner) planUnit(reader *rowReader, row portfolioRow, propertyID uuid.UUID) {
	described := property.Unit{ID: database.NewID(), PropertyID: propertyID, Label: row.unitLabel}
	unit, isKnown := p.index.units[buildUnitKey(described)]
	if !isKnown {
		unit = described
		p.index.units[buildUnitKey(unit)] = unit
		p.newUnits = append(p.newUnits, unit)
	}
	switch {
	case unit.ArchivedAt != nil:
		reader.addError(unitColumn, property.ErrUnitArchived)
	case row.lease != nil:
		p.planLease(reader, unit, *row.lease)
	}
}

func (r portfolioRow) buildResult(reader *rowReader, status api.ImportRowStatus) api.ImportRow {
	title := joinParts(", ", r.unitLabel, lo.CoalesceOrEmpty(r.propertyName, r.address))
	summary := joinParts("\n", lo.Ternary(r.propertyName == "", "", r.address), lo.Ternary(r.ownerName == "", "", "Owner: "+r.ownerName), formatLease(r.lease))
	return reader.buildResult(status, title, summary)
}

// buildPinRequest gives every row of target the same spelling of its address, so that one pin answers them all.
func (r portfolioRow) buildPinRequest(reader *rowReader, target *indexedProperty) api.ImportRow {
	reader.addError(addressColumn, target.placement.err)
	result := r.buildResult(reader, api.ImportRowStatusInvalid)
	result.Status, result.Address, result.SuggestedPlace = api.ImportRowStatusNeedsPin, &target.Address, target.placement.suggestedPlace
	return result
}
