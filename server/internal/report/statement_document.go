package report

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/internal/pdf"
)

const (
	// maxTableRowCount bounds the rows that a table lists. Its total still covers every row.
	maxTableRowCount = 500
	maxListedNames   = 3
)

// spendLabels name the amounts that listSpendAmounts returns.
var spendLabels = []string{"Released", "Held in escrow", "Refunded"}

func listSpendAmounts(spend api.Spend) []money.Kobo {
	return []money.Kobo{spend.ReleasedKobo, spend.HeldKobo, spend.RefundedKobo}
}

func (s statement) buildDocument(issuedAt time.Time) *pdf.Document {
	document := pdf.NewDocument("Owner statement", s.firstDay.Format(monthLabelLayout), issuedAt)
	document.AddTitle(s.ownerName)
	s.addSummary(document)
	s.addRent(document)
	s.addArrears(document)
	s.addRepairs(document)
	return document
}

func (s statement) addSummary(document *pdf.Document) {
	propertyNames := lo.Map(s.properties, func(row propertySpend, _ int) string { return row.Name })
	managerNames := lo.Compact(lo.UniqMap(s.properties, func(row propertySpend, _ int) string { return row.ManagerName }))
	document.AddFields(
		pdf.Field{Label: "Period", Value: s.firstDay.FormatLong() + " to " + s.lastDay.FormatLong()},
		pdf.Field{Label: "Managed by", Value: lo.CoalesceOrEmpty(formatNames(managerNames), "The owner")})
	document.AddFields(pdf.Field{Label: lo.Ternary(len(propertyNames) == 1, "Property", "Properties"), Value: formatNames(propertyNames)})

	spend, arrearsKobo := s.sumRepairs(), s.sumArrears()
	document.AddFigures(
		pdf.Figure{Label: "Rent recorded", Value: money.FormatNaira(s.sumRent()), Tone: pdf.ToneSuccess},
		pdf.Figure{Label: "Rent in arrears", Value: money.FormatNaira(arrearsKobo), Tone: lo.Ternary(arrearsKobo > 0, pdf.ToneDanger, pdf.ToneNeutral)})
	document.AddFigures(
		pdf.Figure{Label: "Released for repairs", Value: money.FormatNaira(spend.ReleasedKobo), Tone: pdf.ToneNeutral},
		pdf.Figure{Label: "Held in escrow", Value: money.FormatNaira(spend.HeldKobo), Tone: pdf.ToneEscrow},
		pdf.Figure{Label: "Refunded", Value: money.FormatNaira(spend.RefundedKobo), Tone: pdf.ToneNeutral})
	document.AddNote("Rent is paid outside Ulofix and recorded in it. Repair figures come from Ulofix's escrow ledger, and include " +
		"extra work and suppliers paid from a job's payment. Arrears and money held are as at " + s.lastDay.FormatLong() + ".")
}

func (s statement) addRent(document *pdf.Document) {
	document.AddHeading("Rent recorded")
	if len(s.rentPayments) == 0 {
		document.AddNote("No rent was recorded for this period.")
		return
	}
	columns := []pdf.Column{{Title: "Paid on", Width: 19}, {Title: "Unit"}, {Title: "Tenant"}, {Title: "Receipt", Width: 30}, pdf.NewAmountColumn("Amount")}
	document.AddTable(columns, func(table pdf.Table) {
		addBoundedRows(table, s.rentPayments, func(row rentPayment) []string {
			location := s.formatLocation(row.PropertyID, row.UnitLabel)
			return []string{row.PaidOn.Format("2 Jan"), location, row.TenantName, lease.FormatReceiptNumber(row.ReceiptNumber), money.FormatNaira(row.AmountKobo)}
		})
		table.AddTotal("Total", money.FormatNaira(s.sumRent()))
	})
}

func (s statement) addArrears(document *pdf.Document) {
	document.AddHeading("Arrears")
	if len(s.arrears) == 0 {
		document.AddNote("No rent was owed.")
		return
	}
	document.AddTable([]pdf.Column{{Title: "Unit"}, {Title: "Tenant"}, pdf.NewAmountColumn("Owed")}, func(table pdf.Table) {
		addBoundedRows(table, s.arrears, func(row lease.Arrears) []string {
			return []string{s.formatLocation(row.PropertyID, row.UnitLabel), row.TenantName, money.FormatNaira(row.ArrearsKobo)}
		})
		table.AddTotal("Total", money.FormatNaira(s.sumArrears()))
	})
}

func (s statement) addRepairs(document *pdf.Document) {
	document.AddHeading("Repairs")
	total := s.sumRepairs()
	if total.JobCount == 0 {
		document.AddNote("No repair was paid for or in progress in this period.")
		return
	}
	amountColumns := lo.Map(spendLabels, func(label string, _ int) pdf.Column { return pdf.NewAmountColumn(label) })
	document.AddTable(append([]pdf.Column{{Title: "Property"}}, amountColumns...), func(table pdf.Table) {
		repaired := lo.Filter(s.properties, func(row propertySpend, _ int) bool { return row.JobCount > 0 })
		addBoundedRows(table, repaired, func(row propertySpend) []string { return append([]string{row.Name}, formatSpendAmounts(row.Spend)...) })
		table.AddTotal("Total", formatSpendAmounts(total)...)
	})
	if total.JobCount > maxRepairCount {
		document.AddNote(fmt.Sprintf("The %d largest of %d repairs follow. The report's export lists them all.", maxRepairCount, total.JobCount))
	}
	for _, listed := range s.repairs {
		document.AddCard(listed.buildCard(s.formatLocation(listed.PropertyID, listed.UnitLabel)))
	}
}

func addBoundedRows[Row any](table pdf.Table, rows []Row, formatCells func(row Row) []string) {
	for _, row := range lo.Slice(rows, 0, maxTableRowCount) {
		table.AddRow(formatCells(row)...)
	}
	if omittedCount := len(rows) - maxTableRowCount; omittedCount > 0 {
		table.AddGroupTitle(fmt.Sprintf("And %d more, included in the total.", omittedCount))
	}
}

func (s statement) sumRent() money.Kobo {
	return lo.SumBy(s.rentPayments, func(row rentPayment) money.Kobo { return row.AmountKobo })
}

func (s statement) sumArrears() money.Kobo {
	return lo.SumBy(s.arrears, func(row lease.Arrears) money.Kobo { return row.ArrearsKobo })
}

func (s statement) sumRepairs() api.Spend {
	return sumSpend(s.properties, func(row propertySpend) api.Spend { return row.Spend })
}

func (s statement) formatLocation(propertyID uuid.UUID, unitLabel string) string {
	located, _ := lo.Find(s.properties, func(row propertySpend) bool { return row.PropertyID == propertyID })
	return strings.Join(lo.Compact([]string{unitLabel, located.Name}), ", ")
}

func formatSpendAmounts(spend api.Spend) []string {
	return lo.Map(listSpendAmounts(spend), func(amountKobo money.Kobo, _ int) string { return money.FormatNaira(amountKobo) })
}

func formatNames(names []string) string {
	if len(names) <= maxListedNames {
		return strings.Join(names, "; ")
	}
	return fmt.Sprintf("%s; and %d more", strings.Join(names[:maxListedNames], "; "), len(names)-maxListedNames)
}
