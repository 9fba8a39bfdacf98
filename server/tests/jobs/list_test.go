package jobs_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func listAllPages(t *testing.T, caller *testserver.User, path string) []uuid.UUID {
	t.Helper()
	var jobIDs []uuid.UUID
	for query := "?limit=2"; ; {
		page := testserver.DecodeBody[api.JobSummaryPage](t, caller.Get(t, path+query))
		for _, summary := range page.Items {
			jobIDs = append(jobIDs, summary.ID)
		}
		if page.NextCursor == nil {
			return jobIDs
		}
		query = "?limit=2&cursor=" + *page.NextCursor
	}
}

// createMixedJobs returns five quoted jobs of client, newest first, some on a property and some not.
func createMixedJobs(t *testing.T, server *testserver.Server, client, artisan *testserver.User) []uuid.UUID {
	t.Helper()
	home := server.CreateProperty(t, client)
	var jobIDs []uuid.UUID
	for _, propertyID := range []*uuid.UUID{nil, &home.ID, &home.ID, nil, &home.ID} {
		quoted := server.CreateQuotedJob(t, testserver.JobOptions{Client: client, Artisan: artisan, PropertyID: propertyID})
		jobIDs = slices.Insert(jobIDs, 0, quoted.ID)
	}
	return jobIDs
}

func TestJobListsPageNewestFirstWithoutGaps(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)

	expected := createMixedJobs(t, server, client, artisan)

	require.Equal(t, expected, listAllPages(t, client, "/jobs"))
	require.Equal(t, expected, listAllPages(t, artisan, "/jobs"))
	require.Equal(t, expected, listAllPages(t, artisan, "/jobs/nearby"))
}

func TestListStatementCountsAreIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	options := testserver.BuildTenantJobOptions(server.CreateTenancy(t))
	options.Artisan = server.CreateArtisan(t)
	for range 3 {
		server.CreateQuotedJob(t, options)
	}

	for path, caller := range map[string]*testserver.User{"/jobs": options.Payer, "/approvals": options.Payer, "/jobs/nearby": options.Artisan} {
		expected := server.CountStatements(func() { caller.Get(t, path+"?limit=1").RequireSuccess(t) })
		actual := server.CountStatements(func() { caller.Get(t, path+"?limit=3").RequireSuccess(t) })

		require.Equal(t, expected, actual, path)
	}
}

func TestDetailStatementCountIsIndependentOfQuoteCount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	expected := server.CountStatements(func() { quoted.Client.GetJob(t, quoted.ID) })

	server.CreateArtisan(t).SendQuote(t, quoted.ID)

	require.Equal(t, expected, server.CountStatements(func() { quoted.Client.GetJob(t, quoted.ID) }))
}

func TestListsRejectAMalformedCursor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)

	for _, path := range []string{"/jobs", "/jobs/nearby", "/approvals"} {
		requireFailure(t, artisan.Get(t, path+"?cursor=nonsense"), http.StatusBadRequest, "invalid_cursor")
	}
}

func TestListJobsSeparatesActiveFromFinishedOnBothSides(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	completed := server.CreateCompletedJob(t, testserver.JobOptions{})
	funded := server.CreateFundedJob(t, testserver.JobOptions{Client: completed.Client, Artisan: completed.Artisan})

	for _, caller := range []*testserver.User{completed.Client, completed.Artisan} {
		require.Equal(t, []uuid.UUID{funded.ID}, listJobIDs(t, caller, "/jobs?state=active"))
		require.Equal(t, []uuid.UUID{completed.ID}, listJobIDs(t, caller, "/jobs?state=finished"))
	}
}

func TestListJobsSeparatesTheSidesOfOneUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	reported := quoted.Artisan.ReportJob(t, testserver.JobOptions{})

	require.Equal(t, []uuid.UUID{reported.ID}, listJobIDs(t, quoted.Artisan, "/jobs?side=client"))
	require.Equal(t, []uuid.UUID{quoted.ID}, listJobIDs(t, quoted.Artisan, "/jobs?side=professional"))
}

func TestListJobsShowsARevisedQuoteOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	quoted.Artisan.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionWithdraw, nil).RequireSuccess(t)
	quoted.Artisan.SendQuote(t, quoted.ID, testserver.BuildLabourItem(11_000*money.Naira))

	summaries := listJobs(t, quoted.Artisan, "/jobs")

	require.Len(t, summaries, 1)
	require.Equal(t, 11_000*money.Naira, *summaries[0].AmountKobo)
}

func TestListJobsFiltersByUnit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	tenancy.Landlord.ReportJob(t, testserver.JobOptions{PropertyID: &tenancy.Property.ID})
	tenancy.Tenant.ReportJob(t, testserver.BuildTenantJobOptions(tenancy))

	summaries := listJobs(t, tenancy.Landlord, "/jobs?unit_id="+tenancy.Unit.ID.String())

	require.Len(t, summaries, 1)
	require.Equal(t, tenancy.Unit.Label, *summaries[0].UnitLabel)
}

func TestListJobsFlagsADispute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	funded.Client.RaiseDispute(t, funded.Escrow.ID).RequireSuccess(t)

	require.True(t, listJobs(t, funded.Artisan, "/jobs")[0].IsDisputed)
}
