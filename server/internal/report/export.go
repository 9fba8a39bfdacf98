package report

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/spreadsheet"
)

const maxExportedPaymentCount = 25_000

var errExportTooLarge = apperror.NewTooLarge("export_too_large", "An export can have up to 25,000 payments. Choose fewer months.")

const listReceiptSpendSQL = visibleScopeSQL + escrowMonthsSQL + `
	SELECT spend.*, escrows.receipt_number, escrows.title, escrows.funded_at AS paid_at, jobs.category,
		properties.name_or_address AS property_name, coalesce(units.label, '') AS unit_label,
		coalesce(shops.business_name, payees.name) AS payee_name
	FROM (SELECT escrow_id, ` + spendColumnsSQL + ` FROM escrow_months GROUP BY escrow_id) AS spend
	JOIN escrows ON escrows.id = spend.escrow_id
	JOIN jobs ON jobs.id = escrows.job_id
	JOIN properties ON properties.id = jobs.property_id
	LEFT JOIN units ON units.id = jobs.unit_id
	JOIN users AS payees ON payees.id = escrows.payee_id
	LEFT JOIN professional_profiles AS shops ON escrows.ref_type = 'order' AND shops.user_id = payees.id AND shops.kind = 'supplier'
	ORDER BY escrows.receipt_number`

const listEarningsSQL = earningsSQL + `SELECT *, created_at AS paid_at FROM earnings ORDER BY created_at, id`

// Payment is what both exports say about an escrow. It is exported so that GORM fills it when embedded.
type Payment struct {
	ReceiptNumber int64
	PaidAt        time.Time
	Title         string
	Category      string
}

type receiptSpend struct {
	Payment
	api.Spend
	PropertyName, UnitLabel, PayeeName string
}

type earning struct {
	Payment
	Kind       api.TransferKind
	AmountKobo money.Kobo
}

var (
	paymentHeadings = []string{"Receipt", "Paid on", "Category"}
	spendHeadings   = []string{"Section", "Name", "Jobs", "Released (₦)", "Held (₦)", "Refunded (₦)"}
	receiptHeadings = slices.Concat(paymentHeadings, []string{"Property", "Unit", "Artisan or supplier"})
)

// ExportPortfolioReport returns the whole portfolio report as CSV, followed by the receipts behind it.
func (s *Service) ExportPortfolioReport(ctx context.Context, userID uuid.UUID, from, to api.Month) ([]byte, error) {
	months, err := parsePeriod(from, to)
	if err != nil {
		return nil, err
	}
	session := s.DB.NewSession(ctx)
	receipts, err := listExportedRows[receiptSpend](session, listReceiptSpendSQL, months.buildParameters("user_id", userID))
	if err != nil {
		return nil, err
	}
	report, err := loadPortfolioReport(session, userID, months)
	if err != nil {
		return nil, err
	}
	rangeLabel := months[0].FormatLong() + " to " + months.getLastDay().FormatLong()
	return spreadsheet.EncodeCSV(slices.Concat(
		[][]string{slices.Concat(spendHeadings, receiptHeadings)},
		formatSection("Total", api.SpendRow{Label: rangeLabel, Spend: report.Total}),
		formatSection("Month", report.Months...),
		formatSection("Property", report.Properties...),
		formatSection("Category", report.Categories...),
		formatSection("Artisan or supplier", report.Artisans...),
		lo.Map(receipts, func(receipt receiptSpend, _ int) []string { return receipt.formatRow() }),
	))
}

// ExportEarningsReport returns each advance and release of userID as CSV.
func (s *Service) ExportEarningsReport(ctx context.Context, userID uuid.UUID, from, to api.Month) ([]byte, error) {
	months, err := parsePeriod(from, to)
	if err != nil {
		return nil, err
	}
	earnings, err := listExportedRows[earning](s.DB.NewSession(ctx), listEarningsSQL, months.buildParameters("user_id", userID))
	if err != nil {
		return nil, err
	}
	rows := [][]string{slices.Concat(paymentHeadings, []string{"Job or order", "Payment", "Earned (₦)"})}
	for _, earned := range earnings {
		kind := lo.Ternary(earned.Kind == api.TransferKindAdvance, "Advance", "Final payment")
		rows = append(rows, append(earned.formatCells(), earned.Title, kind, spreadsheet.FormatAmount(earned.AmountKobo)))
	}
	return spreadsheet.EncodeCSV(rows)
}

func listExportedRows[Row any](session *database.Session, query string, parameters map[string]any) ([]Row, error) {
	var rows []Row
	if err := session.Raw(fmt.Sprintf("%s LIMIT %d", query, maxExportedPaymentCount+1), parameters).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list rows to export: %w", err)
	}
	if len(rows) > maxExportedPaymentCount {
		return nil, errExportTooLarge
	}
	return rows, nil
}

func formatSection(section string, rows ...api.SpendRow) [][]string {
	return lo.Map(rows, func(row api.SpendRow, _ int) []string {
		return slices.Concat(formatSpendCells(section, row.Label, row.Spend), make([]string, len(receiptHeadings)))
	})
}

func (r receiptSpend) formatRow() []string {
	return slices.Concat(formatSpendCells("Receipt", r.Title, r.Spend), r.formatCells(), []string{r.PropertyName, r.UnitLabel, formatUserName(r.PayeeName)})
}

func formatSpendCells(section, name string, spend api.Spend) []string {
	return []string{
		section, name, strconv.Itoa(spend.JobCount),
		spreadsheet.FormatAmount(spend.ReleasedKobo), spreadsheet.FormatAmount(spend.HeldKobo), spreadsheet.FormatAmount(spend.RefundedKobo),
	}
}

func (p Payment) formatCells() []string {
	funded := escrow.Escrow{ReceiptNumber: &p.ReceiptNumber}
	return []string{funded.FormatReceiptNumber(), calendar.GetLagosDate(p.PaidAt).String(), formatCategory(p.Category)}
}
