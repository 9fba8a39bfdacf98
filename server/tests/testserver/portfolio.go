package testserver

import (
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// YearlyRentKobo is the rent of the lease that BuildLeaseRequest describes.
const YearlyRentKobo = 1_200_000 * money.Naira

var propertyCount, unitCount atomic.Int64

// Tenancy is a tenant with an active lease on a landlord's unit.
type Tenancy struct {
	Landlord *User
	Tenant   *User
	Property api.Property
	Unit     api.Unit
	Lease    api.Lease
}

// BuildPropertyRequest describes a property in Yaba with a unique address.
func BuildPropertyRequest() api.CreatePropertyRequest {
	return api.CreatePropertyRequest{Address: fmt.Sprintf("%d Herbert Macaulay Way, Yaba", propertyCount.Add(1)), Lat: YabaLat, Lng: YabaLng}
}

// CreateProperty adds a property in Yaba that owner owns.
func (s *Server) CreateProperty(t testing.TB, owner *User) api.Property {
	t.Helper()
	return DecodeBody[api.Property](t, owner.Post(t, "/properties", BuildPropertyRequest()))
}

// CreateOffplatformProperty adds a property of "Chief Okafor" to the org of manager, which it creates if needed.
func (s *Server) CreateOffplatformProperty(t testing.TB, manager *User) api.Property {
	t.Helper()
	request := BuildPropertyRequest()
	request.OffplatformOwnerName = new("Chief Okafor")
	return DecodeBody[api.Property](t, manager.Post(t, "/properties", request))
}

// CreateUnit adds a unit with a unique label to propertyID.
func (s *Server) CreateUnit(t testing.TB, caller *User, propertyID uuid.UUID) api.Unit {
	t.Helper()
	request := api.SaveUnitRequest{Label: fmt.Sprintf("Flat %d", unitCount.Add(1))}
	return DecodeBody[api.Unit](t, caller.Post(t, fmt.Sprintf("/properties/%s/units", propertyID), request))
}

// BuildLeaseRequest describes a lease of one year from today at YearlyRentKobo.
func (s *Server) BuildLeaseRequest(t testing.TB, inviteEmail string) api.CreateLeaseRequest {
	today := s.NewSession(t).GetToday()
	return api.CreateLeaseRequest{
		InviteEmail: inviteEmail,
		RentKobo:    YearlyRentKobo,
		RentCycle:   api.RentCycleYearly,
		StartDate:   today,
		EndDate:     today.AddMonths(12).AddDays(-1),
	}
}

// AddTenant lets unitID to a new user, who accepts.
func (s *Server) AddTenant(t testing.TB, caller *User, unitID uuid.UUID) (*User, api.Lease) {
	t.Helper()
	tenant := s.CreateUser(t, api.RoleClient)
	invited := DecodeBody[api.Lease](t, caller.Post(t, fmt.Sprintf("/units/%s/leases", unitID), s.BuildLeaseRequest(t, tenant.Email)))
	tenant.AcceptInvitation(t, *invited.InvitationID).RequireSuccess(t)
	return tenant, DecodeBody[api.LeaseDetail](t, caller.Get(t, fmt.Sprintf("/leases/%s", invited.ID))).Lease
}

// CreateTenancy returns a new landlord, property, unit and tenant.
func (s *Server) CreateTenancy(t testing.TB) Tenancy {
	t.Helper()
	tenancy := Tenancy{Landlord: s.CreateUser(t, api.RoleLandlord)}
	tenancy.Property = s.CreateProperty(t, tenancy.Landlord)
	tenancy.Unit = s.CreateUnit(t, tenancy.Landlord, tenancy.Property.ID)
	tenancy.Tenant, tenancy.Lease = s.AddTenant(t, tenancy.Landlord, tenancy.Unit.ID)
	return tenancy
}

// CreateOrg creates the org of owner. It manages every property of theirs that has no hired manager.
func (s *Server) CreateOrg(t testing.TB, owner *User) api.Org {
	t.Helper()
	return DecodeBody[api.Org](t, owner.Post(t, "/orgs", api.SaveOrgRequest{Name: "Mainland Estates"}))
}

// AddMember returns a new user who has joined orgID with role on propertyIDs.
func (s *Server) AddMember(t testing.TB, orgOwner *User, orgID uuid.UUID, role api.OrgRole, propertyIDs ...uuid.UUID) *User {
	t.Helper()
	member := s.CreateUser(t, api.RoleClient)
	request := api.InviteMemberRequest{Email: member.Email, Role: role, PropertyIDs: append([]uuid.UUID{}, propertyIDs...)}
	invitation := DecodeBody[api.Invitation](t, orgOwner.Post(t, fmt.Sprintf("/orgs/%s/invitations", orgID), request))
	member.AcceptInvitation(t, invitation.ID).RequireSuccess(t)
	return member
}

// HireManager returns a new user who manages propertyIDs for owner, and that user's org.
func (s *Server) HireManager(t testing.TB, owner *User, propertyIDs ...uuid.UUID) (*User, api.Org) {
	t.Helper()
	manager := s.CreateUser(t, api.RoleClient)
	request := api.InviteManagerRequest{Email: manager.Email, PropertyIDs: propertyIDs}
	invitation := DecodeBody[api.Invitation](t, owner.Post(t, "/manager-invitations", request))
	manager.AcceptInvitation(t, invitation.ID).RequireSuccess(t)
	return manager, *DecodeBody[api.Team](t, manager.Get(t, "/team")).Org
}

// AcceptInvitation accepts invitationID.
func (c *Client) AcceptInvitation(t testing.TB, invitationID uuid.UUID) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/invitations/%s/accept", invitationID), nil)
}
