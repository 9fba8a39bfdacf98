package jobs_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// latDegreesPerKm is close enough to place a job either side of a 10 km radius.
const latDegreesPerKm = 1 / 111.195

func buildDistantRequest(t *testing.T, client *testserver.User, distanceKm float64) api.CreateJobRequest {
	t.Helper()
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	request.Lat = new(testserver.YabaLat + distanceKm*latDegreesPerKm)
	return request
}

func createJob(t *testing.T, client *testserver.User, request api.CreateJobRequest) uuid.UUID {
	t.Helper()
	client.Post(t, "/jobs", request).RequireSuccess(t)
	return request.ID
}

func addFavourite(t *testing.T, client, artisan *testserver.User) {
	t.Helper()
	client.Put(t, fmt.Sprintf("/favourites/%s/artisan", artisan.ID), nil).RequireSuccess(t)
}

func requireJobVisibility(t *testing.T, artisan *testserver.User, jobID uuid.UUID, expected bool) {
	t.Helper()
	require.Equal(t, expected, slices.Contains(listJobIDs(t, artisan, "/jobs/nearby"), jobID), "in the feed")
	require.Equal(t, expected, artisan.Get(t, "/jobs/"+jobID.String()).IsSuccess(), "by its id")
}

func TestOnlyAVerifiedArtisanSeesAJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	unverified := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)

	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	requireJobVisibility(t, opened.Artisan, opened.ID, true)
	requireJobVisibility(t, unverified, opened.ID, false)
}

func TestArtisanSeesJobsUpToTheirRadius(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)

	requireJobVisibility(t, artisan, createJob(t, client, buildDistantRequest(t, client, 9.99)), true)
	requireJobVisibility(t, artisan, createJob(t, client, buildDistantRequest(t, client, 10.01)), false)
}

func TestFeedPagesNewestFirstAcrossLatitudeBands(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)
	var expected []uuid.UUID
	for _, distanceKm := range []float64{9, -9, -9, 9, -9} {
		expected = slices.Insert(expected, 0, createJob(t, client, buildDistantRequest(t, client, distanceKm)))
	}

	firstPage := testserver.DecodeBody[api.JobSummaryPage](t, artisan.Get(t, "/jobs/nearby?limit=1"))
	actual := append([]uuid.UUID{firstPage.Items[0].ID}, listJobIDs(t, artisan, "/jobs/nearby?cursor="+*firstPage.NextCursor)...)

	require.Equal(t, expected, actual)
}

func TestArtisanDoesNotSeeAJobInTheCornerOfTheBoundingBox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	request := buildDistantRequest(t, client, 9)
	request.Lng = new(testserver.YabaLng + 9*latDegreesPerKm)

	requireJobVisibility(t, server.CreateArtisan(t), createJob(t, client, request), false)
}

func TestArtisanDoesNotSeeAnotherTrade(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	request.Category = api.TradeElectrical

	requireJobVisibility(t, artisan, createJob(t, client, request), false)
	require.Empty(t, listJobs(t, artisan, "/jobs/nearby?category=electrical"))
}

func TestFeedOmitsJobsThatTheArtisanRequestedOrApproves(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	home := server.CreateProperty(t, artisan)

	artisan.ReportJob(t, testserver.JobOptions{})
	artisan.ReportJob(t, testserver.JobOptions{PropertyID: &home.ID})

	require.Empty(t, listJobs(t, artisan, "/jobs/nearby"))
}

func TestFundedJobLeavesTheFeed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	requireJobVisibility(t, server.CreateArtisan(t), funded.ID, false)
}

func TestFeedShowsTheArtisansOwnQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	server.CreateArtisan(t).SendQuote(t, quoted.ID, testserver.BuildLabourItem(9_000*money.Naira))

	summary := listJobs(t, quoted.Artisan, "/jobs/nearby")[0]

	require.Equal(t, api.QuoteStatusSent, *summary.OwnQuoteStatus)
	require.Equal(t, testserver.QuoteTotalKobo, *summary.AmountKobo)
	require.Equal(t, 2, summary.QuoteCount)
}

func TestMatchedArtisanIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	server.RunTasks(t)
	server.RunTasks(t)

	require.Equal(t, 1, countNotifications(t, opened.Artisan, "New job near you"))
}

func TestInvitedFavouriteSeesAJobOutsideTheirRadius(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)
	addFavourite(t, client, artisan)
	request := buildDistantRequest(t, client, 30)
	request.InvitedArtisanID = &artisan.ID

	jobID := createJob(t, client, request)
	server.RunTasks(t)

	requireJobVisibility(t, artisan, jobID, true)
	require.Equal(t, 1, countNotifications(t, artisan, "A client asked you for a quote"))
}

func TestInvitingANearbyFavouriteTwiceListsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	addFavourite(t, opened.Client, opened.Artisan)
	server.RunTasks(t)

	for range 2 {
		opened.Client.PostJobAction(t, opened.ID, "invitations", api.InviteProfessionalRequest{UserID: opened.Artisan.ID}).RequireSuccess(t)
	}

	require.Len(t, listJobs(t, opened.Artisan, "/jobs/nearby"), 1)
	require.Equal(t, 1, countNotifications(t, opened.Artisan, "A client asked you for a quote"))
}

func TestOnlyAFavouriteCanBeInvited(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	response := opened.Client.PostJobAction(t, opened.ID, "invitations", api.InviteProfessionalRequest{UserID: opened.Artisan.ID})

	requireFailure(t, response, http.StatusBadRequest, "not_favourite")
}

func TestInvitedFavouriteMustWorkInTheTrade(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, artisan := server.CreateUser(t, api.RoleClient), server.CreateArtisan(t)
	addFavourite(t, client, artisan)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	request.Category, request.InvitedArtisanID = api.TradeRoofing, &artisan.ID

	requireFailure(t, client.Post(t, "/jobs", request), http.StatusBadRequest, "trade_mismatch")
}
