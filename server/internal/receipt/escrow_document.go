package receipt

import (
	"fmt"
	"time"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
	"ulofix/server/internal/pdf"
)

var (
	figuresByStatus = map[api.EscrowStatus]pdf.Figure{
		api.EscrowStatusHeld:              {Label: "Status", Value: "Held in escrow", Tone: pdf.ToneEscrow},
		api.EscrowStatusPartiallyReleased: {Label: "Status", Value: "Advance paid, balance held", Tone: pdf.ToneEscrow},
		api.EscrowStatusDisputed:          {Label: "Status", Value: "Held during a dispute", Tone: pdf.ToneDanger},
		api.EscrowStatusReleased:          {Label: "Status", Value: "Released", Tone: pdf.ToneSuccess},
		api.EscrowStatusRefunded:          {Label: "Status", Value: "Refunded", Tone: pdf.ToneNeutral},
	}
	payeeRoles     = map[api.RefType]string{api.RefTypeJob: "Artisan", api.RefTypeOrder: "Supplier"}
	escrowPurposes = map[api.RefType]string{api.RefTypeJob: "the artisan's work", api.RefTypeOrder: "materials from a supplier"}
	lineTypeLabels = map[api.LineType]string{api.LineTypeLabour: "Labour", api.LineTypeMaterial: "Materials"}

	itemColumns = []pdf.Column{
		{Title: "Description"},
		{Title: "Type", Width: 20},
		{Title: "Qty", Width: 18, IsNumeric: true},
		pdf.NewAmountColumn("Unit price"),
		pdf.NewAmountColumn("Amount"),
	}
	transferColumns = []pdf.Column{{Title: "Date", Width: 38}, {Title: "Movement"}, pdf.NewAmountColumn("Amount")}
)

func (r escrowReceipt) buildDocument(issuedAt time.Time) *pdf.Document {
	document := pdf.NewDocument("Payment receipt", *r.escrow.ReceiptNumber, issuedAt)
	document.AddTitle(r.escrow.Title)
	document.AddFigures(pdf.Figure{Label: "Amount paid", Value: money.FormatNaira(r.escrow.AmountKobo), Tone: pdf.ToneNeutral}, r.getStatusFigure())
	document.AddFields(
		pdf.Field{Label: "Paid by", Value: r.escrow.Payer.Name},
		pdf.Field{Label: payeeRoles[r.escrow.RefType], Value: r.escrow.Payee.Name})
	document.AddFields(
		pdf.Field{Label: "Paid on", Value: calendar.GetLagosDate(*r.escrow.FundedAt).FormatLong()},
		pdf.Field{Label: "Payment reference", Value: lo.FromPtr(r.escrow.GatewayRef)})
	document.AddFields(pdf.Field{Label: lo.Ternary(r.escrow.RefType == api.RefTypeJob, "Property", "Delivery address"), Value: r.scope.Address})

	document.AddHeading("What this pays for")
	document.AddTable(itemColumns, r.addItems)
	for _, sibling := range r.siblingEscrows {
		document.AddNote(fmt.Sprintf("The same payment also covered %s. See receipt %s.", escrowPurposes[sibling.RefType], sibling.FormatReceiptNumber()))
	}

	document.AddHeading("Where the money is")
	document.AddTable(transferColumns, r.addTransfers)
	document.AddNote("Ulofix holds each payment in escrow until the work or delivery is confirmed, and charges no fee. Refunds go to the payer's wallet.")
	return document
}

func (r escrowReceipt) getStatusFigure() pdf.Figure {
	if r.escrow.ReleasedKobo > 0 && r.escrow.RefundedKobo > 0 {
		return pdf.Figure{Label: "Status", Value: "Partly refunded", Tone: pdf.ToneNeutral}
	}
	return figuresByStatus[r.escrow.Status]
}

// addItems relies on the scope listing the quote's lines, then those of each change order by age.
func (r escrowReceipt) addItems(table pdf.Table) {
	items := r.scope.Items
	if len(r.changeOrders) > 0 {
		table.AddGroupTitle("Original quote")
	}
	offset := len(items) - lo.SumBy(r.changeOrders, func(change changeOrder) int { return change.ItemCount })
	addItemRows(table, items[:offset])
	for index, change := range r.changeOrders {
		table.AddGroupTitle(fmt.Sprintf("Extra work %d: %s", index+1, change.Reason))
		addItemRows(table, items[offset:offset+change.ItemCount])
		offset += change.ItemCount
	}
	table.AddTotal("Total", money.FormatNaira(r.escrow.AmountKobo))
}

func addItemRows(table pdf.Table, items []api.QuoteItem) {
	for _, item := range items {
		table.AddRow(item.Desc, lineTypeLabels[item.Type], item.Qty.String(), money.FormatNaira(item.UnitKobo), money.FormatNaira(item.TotalKobo))
	}
}

func (r escrowReceipt) addTransfers(table pdf.Table) {
	descriptions := map[api.TransferKind]string{
		api.TransferKindDeposit: "Paid into escrow by " + r.escrow.Payer.Name,
		api.TransferKindAdvance: "Advance to " + r.escrow.Payee.Name,
		api.TransferKindRelease: "Released to " + r.escrow.Payee.Name,
		api.TransferKindRefund:  "Refunded to " + r.escrow.Payer.Name,
	}
	for _, movement := range r.transfers {
		table.AddRow(calendar.GetLagosDate(movement.CreatedAt).FormatLong(), descriptions[movement.Kind], money.FormatNaira(movement.AmountKobo))
	}
	table.AddTotal("Still in escrow", money.FormatNaira(r.escrow.BalanceKobo))
}
