package jobs_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func requireNoPrivateFields(t *testing.T, artisan *testserver.User, jobID uuid.UUID) {
	t.Helper()
	privateFields := []string{"address", "lat", "lng", "property_id", "unit_id", "unit_label", "requester", "phone", "escrow", "thread_id", "actor"}
	for _, path := range []string{"/jobs/" + jobID.String(), "/jobs/nearby", "/jobs"} {
		response := artisan.Get(t, path)
		response.RequireSuccess(t)
		for _, field := range privateFields {
			key := `"` + field + `":`
			require.NotContains(t, strings.ReplaceAll(string(response.Body), key+"null", ""), key, path)
		}
	}
}

func TestArtisanGetsNoPrivateFieldsDuringCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	quoted.Payer.AcceptQuote(t, quoted.Quote.ID)

	requireNoPrivateFields(t, quoted.Artisan, quoted.ID)
}

func TestDeclinedArtisanGetsNoPrivateFieldsOrWinningPrice(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))
	competitor := server.CreateArtisan(t)
	competitor.SendQuote(t, quoted.ID, testserver.BuildLabourItem(20_000*money.Naira))

	server.PayEscrow(t, quoted.Payer.AcceptQuote(t, quoted.Quote.ID))

	requireNoPrivateFields(t, competitor, quoted.ID)
	require.Equal(t, 20_000*money.Naira, *listJobs(t, competitor, "/jobs")[0].AmountKobo)
}

func TestHiredArtisanGetsTheAddressAndPhone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	actual := funded.Artisan.GetJob(t, funded.ID)

	require.Equal(t, "14 Herbert Macaulay Way, Yaba", *actual.Address)
	require.Equal(t, funded.Client.Phone, *actual.Requester.Phone)
	require.Equal(t, funded.Escrow.ID, *actual.ThreadID)
}

func TestHiredArtisanNeverSeesACompetitorsQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	competing := server.CreateArtisan(t).SendQuote(t, quoted.ID, testserver.BuildLabourItem(7_654_321))
	quoted.Client.PostQuoteAction(t, competing.ID, api.QuoteActionReject, reasonRequest).RequireSuccess(t)
	server.PayEscrow(t, quoted.Client.AcceptQuote(t, quoted.Quote.ID))

	body := string(quoted.Artisan.Get(t, "/jobs/"+quoted.ID.String()).Body)

	require.Contains(t, body, quoted.Quote.ID.String())
	require.NotContains(t, body, ":7654321")
}

func TestCompetitorsQuoteIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	response := server.CreateArtisan(t).PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionWithdraw, nil)

	requireFailure(t, response, http.StatusNotFound, "quote_not_found")
}

func TestUnrelatedUserCannotSeeAJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	response := server.CreateUser(t, api.RoleClient).Get(t, "/jobs/"+opened.ID.String())

	requireFailure(t, response, http.StatusNotFound, "job_not_found")
}

func TestTenantSeesOnlyJobsRaisedDuringTheirLease(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	landlord := server.CreateUser(t, api.RoleLandlord)
	home := server.CreateProperty(t, landlord)
	unit := server.CreateUnit(t, landlord, home.ID)
	options := testserver.JobOptions{PropertyID: &home.ID, UnitID: &unit.ID}
	earlier := landlord.ReportJob(t, options)
	server.Clock.Advance(day)
	tenant, _ := server.AddTenant(t, landlord, unit.ID)

	current := landlord.ReportJob(t, options)

	require.Equal(t, []uuid.UUID{current.ID}, listJobIDs(t, tenant, "/jobs"))
	require.Equal(t, http.StatusNotFound, tenant.Get(t, "/jobs/"+earlier.ID.String()).Status)
}

func TestMemberSeesOnlyJobsOfAssignedProperties(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	landlord := server.CreateUser(t, api.RoleLandlord)
	assigned, other := server.CreateProperty(t, landlord), server.CreateProperty(t, landlord)
	member := server.AddMember(t, landlord, server.CreateOrg(t, landlord).ID, api.OrgRoleMember, assigned.ID)

	visible := landlord.ReportJob(t, testserver.JobOptions{PropertyID: &assigned.ID})
	landlord.ReportJob(t, testserver.JobOptions{PropertyID: &other.ID})

	require.Equal(t, []uuid.UUID{visible.ID}, listJobIDs(t, member, "/jobs"))
	require.Empty(t, listJobs(t, member, "/jobs?property_id="+other.ID.String()))
}

func TestRemovedManagerLosesTheJobThatTheyPaidFor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	done := server.CreateDoneJob(t, managed.buildJobOptions())

	managed.removeManager(t)

	require.Empty(t, listJobs(t, managed.Manager, "/jobs"))
	requireFailure(t, managed.Manager.PostJobAction(t, done.ID, "confirm", nil), http.StatusNotFound, "job_not_found")
}

func TestPropertyFilterDoesNotLocateAJobForAnArtisan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(tenancy))

	require.Empty(t, listJobs(t, quoted.Artisan, "/jobs?side=professional&property_id="+tenancy.Property.ID.String()))
}
