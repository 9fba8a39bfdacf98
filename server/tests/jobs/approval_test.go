package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// createTenantPaidJob returns a job awaiting confirmation, whose approved quote the tenant paid.
func createTenantPaidJob(t *testing.T, server *testserver.Server, tenancy testserver.Tenancy) *testserver.Job {
	t.Helper()
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(tenancy))
	tenancy.Landlord.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionApprove, nil).RequireSuccess(t)
	server.PayEscrow(t, tenancy.Tenant.AcceptQuote(t, quoted.Quote.ID))
	quoted.MarkDone(t)
	return quoted
}

func TestTenantsIssueIsHiddenFromArtisansUntilApproved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy, artisan := server.CreateTenancy(t), server.CreateArtisan(t)

	reported := tenancy.Tenant.ReportJob(t, testserver.BuildTenantJobOptions(tenancy))
	require.Equal(t, api.JobStatusAwaitingOwnerApproval, reported.Status)
	requireJobVisibility(t, artisan, reported.ID, false)

	tenancy.Landlord.PostJobAction(t, reported.ID, "approve", nil).RequireSuccess(t)
	requireJobVisibility(t, artisan, reported.ID, true)
}

func TestOnlyAnApproverApprovesAnIssue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	member := server.AddMember(t, managed.Manager, managed.Org.ID, api.OrgRoleMember, managed.Property.ID)
	reported := managed.Tenant.ReportJob(t, managed.buildJobOptions())

	for _, caller := range []*testserver.User{managed.Tenant, member} {
		requireFailure(t, caller.PostJobAction(t, reported.ID, "approve", nil), http.StatusForbidden, "not_approver")
	}
}

func TestRejectedIssueShowsItsReasonToTheTenant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	reported := tenancy.Tenant.ReportJob(t, testserver.BuildTenantJobOptions(tenancy))

	tenancy.Landlord.PostJobAction(t, reported.ID, "reject", reasonRequest).RequireSuccess(t)

	actual := tenancy.Tenant.GetJob(t, reported.ID)
	require.Equal(t, api.JobStatusRejected, actual.Status)
	require.Equal(t, "Too expensive.", *lo.LastOrEmpty(actual.Timeline).Note)
}

func TestOffplatformOwnersTenantNeedsApprovalOfTheIssueButNotOfTheQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := server.CreateUser(t, api.RoleManager)
	home := server.CreateOffplatformProperty(t, manager)
	unit := server.CreateUnit(t, manager, home.ID)
	tenant, _ := server.AddTenant(t, manager, unit.ID)

	reported := tenant.ReportJob(t, testserver.JobOptions{PropertyID: &home.ID, UnitID: &unit.ID})
	require.Equal(t, api.JobStatusAwaitingOwnerApproval, reported.Status)

	manager.PostJobAction(t, reported.ID, "approve", nil).RequireSuccess(t)
	quote := server.CreateArtisan(t).SendQuote(t, reported.ID)
	require.Contains(t, getQuote(t, tenant, quote).AllowedActions, api.QuoteActionAccept)
}

func TestTenantCannotPayAnUnapprovedQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	response := quoted.Client.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionAccept, nil)

	requireFailure(t, response, http.StatusForbidden, "approval_required")
	require.Empty(t, getQuote(t, quoted.Client, quoted.Quote).AllowedActions)
}

func TestTenantCanContestButNotReleaseALandlordsEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	response := done.Client.PostJobAction(t, done.ID, "confirm", nil)

	requireFailure(t, response, http.StatusForbidden, "not_confirmer")
	require.Subset(t, done.Client.GetJob(t, done.ID).AllowedActions, []api.JobAction{api.JobActionRequestRework, api.JobActionRaiseDispute})
}

func TestOnlyTheTenantConfirmsAJobThatTheyPaidFor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	done := createTenantPaidJob(t, server, tenancy)

	requireFailure(t, tenancy.Landlord.PostJobAction(t, done.ID, "confirm", nil), http.StatusForbidden, "not_confirmer")
	tenancy.Tenant.PostJobAction(t, done.ID, "confirm", nil).RequireSuccess(t)
}

func TestOwnerConfirmsAJobThatARemovedManagerPaidFor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	done := server.CreateDoneJob(t, managed.buildJobOptions())
	managed.removeManager(t)

	managed.Landlord.PostJobAction(t, done.ID, "confirm", nil).RequireSuccess(t)

	require.Equal(t, testserver.QuoteTotalKobo, done.Artisan.GetWallet(t).BalanceKobo)
}

func TestPaymentByAManagerRemovedDuringCheckoutIsRefunded(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())
	accepted := managed.Manager.AcceptQuote(t, quoted.Quote.ID)
	managed.removeManager(t)

	server.PayEscrow(t, accepted)

	require.Equal(t, testserver.QuoteTotalKobo, managed.Manager.GetWallet(t).BalanceKobo)
	require.Equal(t, api.JobStatusQuoted, managed.Landlord.GetJob(t, quoted.ID).Status)
}

func TestTimelineRecordsWhoApprovedTheIssueAndTheQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	funded := server.CreateFundedJob(t, managed.buildJobOptions())

	timeline := managed.Tenant.GetJob(t, funded.ID).Timeline

	eventByKind := lo.KeyBy(timeline, func(event api.JobEvent) api.JobEventKind { return event.Kind })
	require.Equal(t, managed.Manager.Name, eventByKind[api.JobEventKindApproved].Actor.Name)
	require.Equal(t, managed.Manager.Name, eventByKind[api.JobEventKindQuoteApproved].Actor.Name)
}

func TestInboxListsQuotesAndIssuesOldestFirstForApproversOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	member := server.AddMember(t, managed.Manager, managed.Org.ID, api.OrgRoleMember, managed.Property.ID)

	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())
	reported := managed.Tenant.ReportJob(t, managed.buildJobOptions())

	require.Equal(t, []uuid.UUID{quoted.Quote.ID, reported.ID}, listApprovalIDs(t, managed.Manager))
	require.Empty(t, listApprovalIDs(t, member))
}

func TestApprovingOneQuoteClearsTheOthersFromTheInbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))
	server.CreateArtisan(t).SendQuote(t, quoted.ID)

	quoted.Payer.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionApprove, nil).RequireSuccess(t)

	require.Empty(t, listApprovalIDs(t, quoted.Payer))
}

func TestInboxOmitsQuotesThatTheRequesterCanApprove(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)

	server.CreateQuotedJob(t, testserver.JobOptions{Client: managed.Manager, PropertyID: &managed.Property.ID})

	require.Empty(t, listApprovalIDs(t, managed.Landlord))
}
