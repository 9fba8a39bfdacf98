package foundation_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func getHome(t *testing.T, account *testserver.User, role api.Role) api.Home {
	t.Helper()
	return testserver.DecodeBody[api.Home](t, account.Get(t, "/home?role="+string(role)))
}

func listTaskKinds(home api.Home) []api.HomeTaskKind {
	return lo.Map(home.Tasks, func(task api.HomeTask, _ int) api.HomeTaskKind { return task.Kind })
}

func TestHomeHasNoTasksForNewUserInAnyRole(t *testing.T) {
	t.Parallel()
	roles := []api.Role{api.RoleClient, api.RoleLandlord, api.RoleManager, api.RoleArtisan, api.RoleSupplier}
	account := testserver.New(t).CreateUser(t, roles...)

	for _, role := range roles {
		require.Empty(t, getHome(t, account, role).Tasks)
	}
}

func TestHomeAsksClientToCompareJobAndSupplierQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateQuotedJob(t, testserver.JobOptions{}).Client
	server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: client})

	actual := listTaskKinds(getHome(t, client, api.RoleClient))

	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindCompareQuotes, api.HomeTaskKindCompareQuotes}, actual)
}

func TestHomeAsksArtisanToStartFundedJob(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{}).Artisan

	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindStartWork}, listTaskKinds(getHome(t, artisan, api.RoleArtisan)))
}

func TestHomeShowsLandlordTenantsIssueForApproval(t *testing.T) {
	t.Parallel()
	tenancy := testserver.New(t).CreateTenancy(t)
	issue := tenancy.Tenant.ReportJob(t, testserver.BuildTenantJobOptions(tenancy))

	approvals := getHome(t, tenancy.Landlord, api.RoleLandlord).Approvals

	require.Len(t, approvals, 1)
	require.Equal(t, issue.ID, approvals[0].JobID)
}

func TestHomeShowsTenantTheirLease(t *testing.T) {
	t.Parallel()
	tenancy := testserver.New(t).CreateTenancy(t)

	tenancies := getHome(t, tenancy.Tenant, api.RoleClient).Tenancies

	require.Len(t, tenancies, 1)
	require.Equal(t, tenancy.Lease.ID, tenancies[0].ID)
}
