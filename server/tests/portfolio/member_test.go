package portfolio_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/property"
	"ulofix/server/tests/testserver"
)

// staffedTenancy is a tenancy whose landlord has one member on its property.
type staffedTenancy struct {
	testserver.Tenancy
	server *testserver.Server
	org    api.Org
	member *testserver.User
}

func createStaffedTenancy(t *testing.T, role api.OrgRole) staffedTenancy {
	t.Helper()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	org := server.CreateOrg(t, tenancy.Landlord)
	return staffedTenancy{Tenancy: tenancy, server: server, org: org, member: server.AddMember(t, tenancy.Landlord, org.ID, role, tenancy.Property.ID)}
}

func (s staffedTenancy) getMemberPath() string {
	return fmt.Sprintf("/orgs/%s/members/%s", s.org.ID, s.member.ID)
}

// requireNoAccess checks that tenancy is absent from every detail, list and count of caller.
func requireNoAccess(t *testing.T, caller *testserver.User, tenancy testserver.Tenancy) {
	t.Helper()
	for _, path := range []string{
		fmt.Sprintf("/properties/%s", tenancy.Property.ID),
		fmt.Sprintf("/properties/%s/units", tenancy.Property.ID),
		fmt.Sprintf("/units/%s", tenancy.Unit.ID),
		fmt.Sprintf("/leases/%s", tenancy.Lease.ID),
	} {
		require.Equal(t, http.StatusNotFound, caller.Get(t, path).Status, path)
	}
	require.NotContains(t, listIDs(t, caller, "/properties"), tenancy.Property.ID)
	require.NotContains(t, testserver.DecodeBody[api.PropertyIDs](t, caller.Get(t, "/property-ids")).IDs, tenancy.Property.ID)
	require.Empty(t, listIDs(t, caller, "/leases?filter=rent_due"))
	require.Zero(t, getSummary(t, caller).UnitCount)
	require.Zero(t, getSummary(t, caller).ArrearsKobo)
}

func TestMemberSeesOnlyAssignedProperty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancyB := server.CreateTenancy(t)
	org := server.CreateOrg(t, tenancyB.Landlord)
	propertyA := server.CreateProperty(t, tenancyB.Landlord)

	member := server.AddMember(t, tenancyB.Landlord, org.ID, api.OrgRoleManager, propertyA.ID)

	require.Equal(t, []uuid.UUID{propertyA.ID}, listIDs(t, member, fmt.Sprintf("/properties?org_id=%s", org.ID)))
	requireNoAccess(t, member, tenancyB)
}

func TestUnassignedMemberGetsNoReminder(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.createLease(t, fixture.buildMonthlyRequest(t))
	org := fixture.server.CreateOrg(t, fixture.landlord)
	assigned := fixture.server.AddMember(t, fixture.landlord, org.ID, api.OrgRoleMember, fixture.property.ID)
	unassigned := fixture.server.AddMember(t, fixture.landlord, org.ID, api.OrgRoleMember)

	fixture.server.AdvanceClock(t, 32*day)

	require.Equal(t, 1, countNotifications(t, assigned, "Rent is due"))
	require.Zero(t, countNotifications(t, unassigned, "Rent is due"))
}

func TestMemberRecordsRent(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleMember)
	request := api.CreateRentPaymentRequest{ID: uuid.New(), AmountKobo: money.Naira, PaidOn: fixture.Lease.StartDate}

	actual := testserver.DecodeBody[api.RentPayment](t, postPayment(t, fixture.member, fixture.Lease.ID, request))

	require.Equal(t, fixture.member.Name, actual.RecordedBy.Name)
}

func TestOnlyManagerRoleMakesMemberAnApprover(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleMember)
	require.NotContains(t, lo.Must(property.ListApproverIDs(fixture.server.NewSession(t), fixture.Property.ID)), fixture.member.ID)

	request := api.UpdateMemberRequest{Role: api.OrgRoleManager, PropertyIDs: []uuid.UUID{fixture.Property.ID}}
	fixture.Landlord.Put(t, fixture.getMemberPath(), request).RequireSuccess(t)

	require.Contains(t, lo.Must(property.ListApproverIDs(fixture.server.NewSession(t), fixture.Property.ID)), fixture.member.ID)
}

func TestOnlyOrgOwnerAdministersTheOrg(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleManager)
	colleague := fixture.server.AddMember(t, fixture.Landlord, fixture.org.ID, api.OrgRoleManager)
	propertyRequest := testserver.BuildPropertyRequest()
	propertyRequest.ManagerOrgID = &fixture.org.ID

	for name, response := range map[string]*testserver.Response{
		"add property":  colleague.Post(t, "/properties", propertyRequest),
		"rename org":    colleague.Patch(t, fmt.Sprintf("/orgs/%s", fixture.org.ID), api.SaveOrgRequest{Name: "Island Estates"}),
		"invite member": inviteMember(t, colleague, fixture.org.ID, "ada@ulofix.test"),
		"update member": colleague.Put(t, fixture.getMemberPath(), api.UpdateMemberRequest{Role: api.OrgRoleMember, PropertyIDs: []uuid.UUID{}}),
		"remove member": colleague.Delete(t, fixture.getMemberPath()),
	} {
		require.Equal(t, "not_org_owner", response.Error.Code, name)
	}
}

func TestOrgCannotAssignPropertyThatItDoesNotManage(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleMember)
	foreignID := fixture.server.CreateProperty(t, fixture.Tenant).ID

	inviteResponse := inviteMember(t, fixture.Landlord, fixture.org.ID, "ada@ulofix.test", fixture.Property.ID, foreignID)
	updateResponse := fixture.Landlord.Put(t, fixture.getMemberPath(), api.UpdateMemberRequest{Role: api.OrgRoleMember, PropertyIDs: []uuid.UUID{foreignID}})

	require.Equal(t, "property_not_managed", inviteResponse.Error.Code)
	require.Equal(t, "property_not_managed", updateResponse.Error.Code)
}

func TestUnassigningPropertyEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleManager)

	fixture.Landlord.Put(t, fixture.getMemberPath(), api.UpdateMemberRequest{Role: api.OrgRoleManager, PropertyIDs: []uuid.UUID{}}).RequireSuccess(t)

	requireNoAccess(t, fixture.member, fixture.Tenancy)
}

func TestRemovingMemberEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleManager)

	fixture.Landlord.Delete(t, fixture.getMemberPath()).RequireSuccess(t)

	requireNoAccess(t, fixture.member, fixture.Tenancy)
}

func TestMemberLeavesOrg(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleMember)
	require.Equal(t, []api.OrgMembership{{Org: fixture.org, Role: api.OrgRoleMember, PropertyCount: 1}}, getTeam(t, fixture.member).Memberships)

	fixture.member.Delete(t, fixture.getMemberPath()).RequireSuccess(t)

	require.Empty(t, getTeam(t, fixture.member).Memberships)
}

func TestRemovedMemberCannotRejoinByAcceptingAgain(t *testing.T) {
	t.Parallel()
	fixture := createStaffedTenancy(t, api.OrgRoleMember)
	fixture.member = fixture.server.CreateUser(t, api.RoleClient)
	offer := testserver.DecodeBody[api.Invitation](t, inviteMember(t, fixture.Landlord, fixture.org.ID, fixture.member.Email, fixture.Property.ID))
	fixture.member.AcceptInvitation(t, offer.ID).RequireSuccess(t)
	fixture.Landlord.Delete(t, fixture.getMemberPath()).RequireSuccess(t)

	fixture.member.AcceptInvitation(t, offer.ID)

	requireNoAccess(t, fixture.member, fixture.Tenancy)
}
