package reports_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testserver"
)

// downloadExport returns January's export as one map a row, keyed by heading.
func downloadExport(t *testing.T, reader *testserver.User, name string) []map[string]string {
	response := requestReport(t, reader, name+".csv", time.January, time.January)
	response.RequireSuccess(t)
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(response.Body), "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	return lo.Map(records[1:], func(record []string, _ int) map[string]string {
		return lo.AssociateI(record, func(cell string, index int) (string, string) { return records[0][index], cell })
	})
}

func TestPortfolioExportHasTheSameTotalsInEverySection(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	job := createSplitJob(t, server, buildLandlordJobOptions(t, server))

	rows := downloadExport(t, job.Payer, "portfolio")

	for index, section := range []string{"Total", "Month", "Property", "Category", "Artisan or supplier", "Receipt"} {
		require.Subset(t, rows[index], map[string]string{"Section": section, "Released (₦)": "14000.00", "Held (₦)": "0.00", "Refunded (₦)": "4000.00"})
	}
}

func TestExportsKeepAFormulaTitleAsText(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	options := buildLandlordJobOptions(t, server)
	options.Title = "=1+1"
	job := server.CreateCompletedJob(t, options)

	require.Equal(t, "'=1+1", lo.LastOrEmpty(downloadExport(t, job.Payer, "portfolio"))["Name"])
	require.Equal(t, "'=1+1", lo.LastOrEmpty(downloadExport(t, job.Artisan, "earnings"))["Job or order"])
}

func TestPortfolioExportOfAMemberCoversOnlyTheirProperties(t *testing.T) {
	t.Parallel()
	member, assigned, hidden := createAssignedMember(t, startServerInJanuary(t))

	cells := lo.Values(downloadExport(t, member, "portfolio")...)

	require.Contains(t, cells, assigned.Address)
	require.NotContains(t, cells, hidden.Address)
}

func TestEarningsExportListsEachPayment(t *testing.T) {
	t.Parallel()
	job := createSplitJob(t, startServerInJanuary(t), testserver.JobOptions{})

	rows := downloadExport(t, job.Artisan, "earnings")

	require.Len(t, rows, 2)
	require.Subset(t, rows[0], map[string]string{"Receipt": *job.Escrow.ReceiptNumber, "Payment": "Advance", "Earned (₦)": "3000.00"})
	require.Subset(t, rows[1], map[string]string{"Category": "Plumbing", "Payment": "Final payment", "Earned (₦)": "11000.00"})
}
