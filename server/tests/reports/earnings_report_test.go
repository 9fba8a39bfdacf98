package reports_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// getEarningsReport returns the report for January and February.
func getEarningsReport(t *testing.T, reader *testserver.User) api.EarningsReport {
	return testserver.DecodeBody[api.EarningsReport](t, requestReport(t, reader, "earnings", time.January, time.February))
}

func TestEarningsCountAnAdvanceAndItsReleaseAsOneJob(t *testing.T) {
	t.Parallel()
	job := createSplitJob(t, startServerInJanuary(t), testserver.JobOptions{})

	report := getEarningsReport(t, job.Artisan)

	require.Equal(t, 14_000*money.Naira, report.EarnedKobo)
	require.Equal(t, 1, report.JobCount)
}

func TestEarningsExcludeRefunds(t *testing.T) {
	t.Parallel()
	job := createSplitJob(t, startServerInJanuary(t), testserver.JobOptions{})

	require.Zero(t, getEarningsReport(t, job.Payer).EarnedKobo)
}

func TestEarningsCountAReleaseInItsLagosMonth(t *testing.T) {
	t.Parallel()
	job := createJobReleasedAtMonthEnd(t, startServerInJanuary(t))

	expected := []api.EarningsRow{
		{Key: formatMonth(time.January)},
		{Key: formatMonth(time.February), EarnedKobo: testserver.QuoteTotalKobo, JobCount: 1},
	}
	require.Equal(t, expected, getEarningsReport(t, job.Artisan).Months)
}

func TestEarningsOfASupplierAreMaterials(t *testing.T) {
	t.Parallel()
	purchase := startServerInJanuary(t).CreateDeliveredOrder(t, testserver.RequestOptions{})
	purchase.Buyer.Post(t, "/orders/"+purchase.OrderID.String()+"/confirm", nil).RequireSuccess(t)

	expected := []api.EarningsRow{{Key: "materials", EarnedKobo: 50_000 * money.Naira, JobCount: 1}}
	require.Equal(t, expected, getEarningsReport(t, purchase.Supplier).Categories)
}
