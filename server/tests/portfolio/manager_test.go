package portfolio_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func TestHiredManagerGetsOnlyChosenProperties(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	chosen := server.CreateProperty(t, tenancy.Landlord)

	manager, _ := server.HireManager(t, tenancy.Landlord, chosen.ID)

	require.Equal(t, []uuid.UUID{chosen.ID}, listIDs(t, manager, "/properties"))
	requireNoAccess(t, manager, tenancy)
}

func TestUnnamedOrgGoesByItsOwnersName(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	manager, _ := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)

	require.Equal(t, &manager.Name, getProperty(t, fixture.landlord, fixture.property.ID).ManagerOrgName)
}

func TestOnlyOwnerHiresManager(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, _ := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)

	require.Equal(t, "property_not_owned", inviteManager(t, manager, "ada@ulofix.test", fixture.property.ID).Error.Code)
}

func TestLandlordCannotAssignPropertiesToOrgThatDidNotAccept(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	org := fixture.server.CreateOrg(t, fixture.server.CreateUser(t, api.RoleManager))

	response := fixture.landlord.Put(t, fmt.Sprintf("/managers/%s", org.ID), api.UpdateManagerRequest{PropertyIDs: []uuid.UUID{fixture.property.ID}})

	require.Equal(t, "manager_not_found", response.Error.Code)
}

func TestRemovingManagerEndsAccessOfTheirStaffToo(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	manager, org := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
	member := server.AddMember(t, manager, org.ID, api.OrgRoleManager, tenancy.Property.ID)

	tenancy.Landlord.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)

	requireNoAccess(t, manager, tenancy)
	requireNoAccess(t, member, tenancy)
}

func TestReturningPropertyDoesNotRestoreOldAssignments(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	manager, org := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
	member := server.AddMember(t, manager, org.ID, api.OrgRoleManager, tenancy.Property.ID)

	for _, propertyID := range []uuid.UUID{server.CreateProperty(t, tenancy.Landlord).ID, tenancy.Property.ID} {
		tenancy.Landlord.Put(t, fmt.Sprintf("/managers/%s", org.ID), api.UpdateManagerRequest{PropertyIDs: []uuid.UUID{propertyID}}).RequireSuccess(t)
	}

	require.Equal(t, []uuid.UUID{tenancy.Property.ID}, listIDs(t, manager, "/properties"))
	requireNoAccess(t, member, tenancy)
}

func TestNewManagerReplacesTheOldOnAcceptance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	formerManager, _ := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)

	server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)

	requireNoAccess(t, formerManager, tenancy)
}

func TestHiringRevokesOfferOfSamePropertyToAnotherManager(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	competitor := fixture.server.CreateUser(t, api.RoleManager)
	offer := testserver.DecodeBody[api.Invitation](t, inviteManager(t, fixture.landlord, competitor.Email, fixture.property.ID))

	fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)

	require.Equal(t, "invitation_closed", competitor.AcceptInvitation(t, offer.ID).Error.Code)
}

func TestRemovingManagerRevokesTheirStaffInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, org := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)
	inviteMember(t, manager, org.ID, "ada@ulofix.test", fixture.property.ID).RequireSuccess(t)

	fixture.landlord.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)

	require.Empty(t, getTeam(t, manager).SentInvitations)
}

func TestStaffInvitationKeepsPropertiesThatOrgStillManages(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, org := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)
	retained := fixture.server.CreateOffplatformProperty(t, manager)
	invitee := fixture.server.CreateUser(t, api.RoleClient)
	offer := testserver.DecodeBody[api.Invitation](t, inviteMember(t, manager, org.ID, invitee.Email, fixture.property.ID, retained.ID))
	fixture.landlord.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)

	invitee.AcceptInvitation(t, offer.ID).RequireSuccess(t)

	require.Equal(t, []uuid.UUID{retained.ID}, listIDs(t, invitee, "/properties"))
}

func TestRemovedManagerCannotRevokeTenantInvitationThatTheySent(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, org := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)
	invited := testserver.DecodeBody[api.Lease](t, manager.Post(t, fmt.Sprintf("/units/%s/leases", fixture.unit.ID), fixture.buildMonthlyRequest(t)))
	fixture.landlord.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)

	require.Equal(t, http.StatusNotFound, postInvitationAction(t, manager, *invited.InvitationID, "revoke").Status)
}
