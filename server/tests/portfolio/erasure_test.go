package portfolio_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/property"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
	"ulofix/server/tests/testserver"
)

func erasePortfolioData(t *testing.T, server *testserver.Server, target *testserver.User) {
	t.Helper()
	account := &user.User{ID: target.ID, Email: target.Email}
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return errors.Join(lease.EraseUser(tx, account), property.EraseUser(tx, account), team.EraseUser(tx, account), invitation.EraseUser(tx, account))
	}))
}

func TestErasingOwnerMakesManagedPropertyOffplatform(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	manager, _ := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)

	erasePortfolioData(t, server, tenancy.Landlord)

	actual := getProperty(t, manager, tenancy.Property.ID)
	require.Nil(t, actual.OwnerUserID)
	require.Equal(t, "Former Ulofix user", actual.OwnerName)
	require.Equal(t, 1, actual.OccupiedUnitCount)
}

func TestErasingOwnerEndsLeasesOnUnmanagedProperty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	erasePortfolioData(t, server, tenancy.Landlord)

	require.Equal(t, api.LeaseStatusEnded, getLeaseDetail(t, tenancy.Tenant, tenancy.Lease.ID).Lease.Status)
}

func TestErasingHomeownerArchivesHomeWithoutItsAddress(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	erasePortfolioData(t, fixture.server, fixture.landlord)

	actual := getProperty(t, fixture.landlord, fixture.property.ID)
	require.True(t, actual.IsArchived)
	require.Equal(t, "Yaba, Lagos", actual.Address)
}

func TestErasingManagerReturnsPropertyToItsOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	manager, org := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
	member := server.AddMember(t, manager, org.ID, api.OrgRoleManager, tenancy.Property.ID)

	erasePortfolioData(t, server, manager)

	require.Empty(t, getTeam(t, tenancy.Landlord).Managers)
	require.Equal(t, 1, getSummary(t, tenancy.Landlord).OccupiedUnitCount)
	requireNoAccess(t, member, tenancy)
}

func TestErasingTenantRemovesTheirEmailAndKeepsArrears(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	erasePortfolioData(t, server, tenancy.Tenant)

	var invitedEmails []string
	require.NoError(t, server.NewSession(t).Table("invitations").Pluck("email", &invitedEmails).Error)
	require.Equal(t, []string{""}, invitedEmails)
	actual := getLeaseDetail(t, tenancy.Landlord, tenancy.Lease.ID).Lease
	require.Empty(t, actual.InviteEmail)
	require.Equal(t, testserver.YearlyRentKobo, actual.ArrearsKobo)
}
