package receipt

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/internal/pdf"
)

// RenderRentReceipt returns the receipt of paymentID to a user who may see its lease.
func (s *Service) RenderRentReceipt(ctx context.Context, userID, paymentID uuid.UUID) (Receipt, error) {
	session := s.DB.NewSession(ctx)
	payment, tenancy, err := lease.DescribeRentPayment(session, userID, paymentID)
	if err != nil {
		return Receipt{}, err
	}
	content, err := buildRentDocument(payment, tenancy, session.Now).Render()
	return Receipt{Number: payment.ReceiptNumber, Content: content}, err
}

func buildRentDocument(payment api.RentPayment, tenancy api.Lease, issuedAt time.Time) *pdf.Document {
	status := pdf.Figure{Label: "Status", Value: "Received", Tone: pdf.ToneSuccess}
	if payment.IsVoided {
		status = pdf.Figure{Label: "Status", Value: "Void: not proof of payment", Tone: pdf.ToneDanger}
	}
	tenantName := lo.CoalesceOrEmpty(lo.FromPtr(tenancy.Tenant).Name, lo.FromPtr(tenancy.OffplatformTenantName), tenancy.InviteEmail, "The tenant of "+tenancy.UnitLabel)

	document := pdf.NewDocument("Rent receipt", payment.ReceiptNumber, issuedAt)
	document.AddTitle("Rent for " + tenancy.UnitLabel)
	document.AddFigures(pdf.Figure{Label: "Amount paid", Value: money.FormatNaira(payment.AmountKobo), Tone: pdf.ToneNeutral}, status)
	document.AddFields(pdf.Field{Label: "Tenant", Value: tenantName}, pdf.Field{Label: "Landlord", Value: tenancy.LandlordName})
	document.AddFields(pdf.Field{Label: "Paid on", Value: payment.PaidOn.FormatLong()}, pdf.Field{Label: "Recorded by", Value: payment.RecordedBy.Name})
	document.AddFields(pdf.Field{Label: "Property", Value: tenancy.UnitLabel + ", " + tenancy.Address})
	if payment.Note != "" {
		document.AddFields(pdf.Field{Label: "Note", Value: payment.Note})
	}

	document.AddHeading("The lease on the day of issue")
	term := tenancy.StartDate.FormatLong() + " to " + tenancy.EndDate.FormatLong()
	document.AddTable([]pdf.Column{{Title: term}, pdf.NewAmountColumn("Amount")}, func(table pdf.Table) {
		table.AddRow(lo.Capitalize(string(tenancy.RentCycle))+" rent", money.FormatNaira(tenancy.RentKobo))
		table.AddRow("Due so far", money.FormatNaira(tenancy.DueKobo))
		table.AddRow("Paid so far", money.FormatNaira(tenancy.PaidKobo))
		table.AddTotal("Still owed", money.FormatNaira(tenancy.ArrearsKobo))
	})
	document.AddNote("This rent was paid outside Ulofix and recorded by the landlord or their team. Ulofix did not receive or hold it.")
	return document
}
