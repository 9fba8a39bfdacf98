package reports_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func listSpend(rows []api.SpendRow) []api.Spend {
	return lo.Map(rows, func(row api.SpendRow, _ int) api.Spend { return row.Spend })
}

// createJobReleasedAtMonthEnd returns a job funded in January and released at 23:30 UTC on 31 January.
func createJobReleasedAtMonthEnd(t *testing.T, server *testserver.Server) *testserver.Job {
	job := server.CreateDoneJob(t, buildLandlordJobOptions(t, server))
	advanceToInstant(server, time.Date(testYear, time.January, 31, 23, 30, 0, 0, time.UTC))
	job.Payer.PostJobAction(t, job.ID, "confirm", nil).RequireSuccess(t)
	return job
}

// createAssignedMember returns a member with one of their landlord's two properties, each with a funded job.
func createAssignedMember(t *testing.T, server *testserver.Server) (member *testserver.User, assigned, hidden api.Property) {
	landlord := server.CreateUser(t, api.RoleLandlord)
	assigned, hidden = server.CreateProperty(t, landlord), server.CreateProperty(t, landlord)
	server.CreateFundedJob(t, buildPropertyJobOptions(landlord, assigned))
	server.CreateFundedJob(t, buildPropertyJobOptions(landlord, hidden))
	return server.AddMember(t, landlord, server.CreateOrg(t, landlord).ID, api.OrgRoleMember, assigned.ID), assigned, hidden
}

func TestReportEqualsTheReceiptInEveryBreakdown(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	job := createSplitJob(t, server, buildLandlordJobOptions(t, server))
	receipt := job.Payer.GetEscrow(t, job.Escrow.ID)

	report := getPortfolioReport(t, job.Payer, time.January, time.January)

	expected := api.Spend{ReleasedKobo: receipt.ReleasedKobo, RefundedKobo: receipt.RefundedKobo, JobCount: 1}
	require.Equal(t, expected, report.Total)
	for _, rows := range [][]api.SpendRow{report.Months, report.Properties, report.Categories, report.Artisans} {
		require.Equal(t, []api.Spend{expected}, listSpend(rows))
	}
}

func TestReportExcludesAJobReleasedBeforeItsRange(t *testing.T) {
	t.Parallel()
	job := createJobReleasedAtMonthEnd(t, startServerInJanuary(t))

	report := getPortfolioReport(t, job.Payer, time.March, time.April)

	require.Zero(t, report.Total)
}

func TestReportCountsAReleaseInItsLagosMonth(t *testing.T) {
	t.Parallel()
	job := createJobReleasedAtMonthEnd(t, startServerInJanuary(t))

	report := getPortfolioReport(t, job.Payer, time.January, time.March)

	expected := []api.Spend{{HeldKobo: testserver.QuoteTotalKobo, JobCount: 1}, {ReleasedKobo: testserver.QuoteTotalKobo, JobCount: 1}, {}}
	require.Equal(t, expected, listSpend(report.Months))
}

func TestReportOfAPastMonthIgnoresLaterReleases(t *testing.T) {
	t.Parallel()
	job := createJobReleasedAtMonthEnd(t, startServerInJanuary(t))

	report := getPortfolioReport(t, job.Payer, time.January, time.January)

	require.Equal(t, api.Spend{HeldKobo: testserver.QuoteTotalKobo, JobCount: 1}, report.Total)
}

func TestReportCountsMoneyHeldForSeveralMonthsOnce(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	job := server.CreateFundedJob(t, buildLandlordJobOptions(t, server))
	payAdvance(t, server, job, 3_000*money.Naira)
	advanceToMonth(server, time.March)

	report := getPortfolioReport(t, job.Payer, time.January, time.March)

	require.Equal(t, api.Spend{ReleasedKobo: 3_000 * money.Naira, HeldKobo: 10_000 * money.Naira, JobCount: 1}, report.Total)
}

func TestReportIncludesTheSupplierOrderThatAJobFunded(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	job, supplier := createJobWithSupplierOrder(t, server, buildLandlordJobOptions(t, server))

	report := getPortfolioReport(t, job.Payer, time.January, time.January)

	require.Equal(t, api.Spend{HeldKobo: 63_000 * money.Naira, JobCount: 1}, report.Total)
	require.Equal(t, supplier.Name+" Building Supplies", report.Artisans[0].Label)
}

func TestReportCountsJobsByStatus(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	options := buildLandlordJobOptions(t, server)
	server.CreateCompletedJob(t, options)
	options.Client.ReportJob(t, options)
	options.Client.PostJobAction(t, options.Client.ReportJob(t, options).ID, "cancel", nil).RequireSuccess(t)

	report := getPortfolioReport(t, options.Client, time.January, time.January)

	require.Equal(t, api.JobCounts{ReportedCount: 3, ActiveCount: 1, CompletedCount: 1, CancelledCount: 1}, report.JobCounts)
}

func TestReportOfAMemberCoversOnlyTheirProperties(t *testing.T) {
	t.Parallel()
	member, assigned, _ := createAssignedMember(t, startServerInJanuary(t))

	report := getPortfolioReport(t, member, time.January, time.January)

	expected := api.Spend{HeldKobo: testserver.QuoteTotalKobo, JobCount: 1}
	require.Equal(t, []api.SpendRow{{Key: assigned.ID.String(), Label: assigned.Address, Spend: expected}}, report.Properties)
	require.Equal(t, expected, report.Total)
	require.Equal(t, 1, report.JobCounts.ReportedCount)
}

func TestReportAcceptsUpToTwentyFourMonthsInOrder(t *testing.T) {
	t.Parallel()
	landlord := testserver.New(t).CreateUser(t, api.RoleLandlord)

	for lastMonth, expectedCode := range map[string]string{"2027-12": "", "2028-01": "month_range_too_long", "2025-12": "reversed_month_range"} {
		require.Equal(t, expectedCode, landlord.Get(t, "/reports/portfolio?from=2026-01&to="+lastMonth).Error.Code, lastMonth)
	}
}

func TestReportRunsTheSameStatementsForFivePropertiesAsForFiveHundred(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	countStatements := func(propertyCount, jobCount int) int64 {
		landlord := server.CreateUser(t, api.RoleLandlord)
		commitPortfolio(t, landlord, buildNumberedPortfolio(propertyCount)).RequireSuccess(t)
		for _, property := range listProperties(t, landlord)[:jobCount] {
			server.CreateFundedJob(t, buildPropertyJobOptions(landlord, property))
		}
		return server.CountStatements(func() { getPortfolioReport(t, landlord, time.January, time.December) })
	}

	require.Equal(t, countStatements(5, 1), countStatements(500, 3))
}
