package access_test

import (
	"net/http"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

var (
	// A tenant sees their lease, and not its property or unit.
	teamOnly        = partiesOnly.with(http.StatusNotFound, tenant, hiredArtisan)
	leaseKeeperOnly = partiesOnly.with(http.StatusForbidden, tenant)
	orgOwnerOnly    = teamOnly.with(http.StatusForbidden, unassignedMember)
)

var portfolioEntries = []entry{
	{"listProperties", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"listProperties", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("org_id=%s&search=Secluded", f.orgID) }},
	{"listPropertyIDs", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("org_id=%s", f.orgID) }},
	{"getPortfolioSummary", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"createProperty", orgOwnerOnly, func(f *fixture) request {
		return f.callAs(landlord).withBody(object{"id": uuid.New(), "address": "3 Kano Street", "lat": 6.5, "lng": 3.4, "manager_org_id": f.orgID})
	}},
	{"getProperty", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.propertyID) }},
	{"updateProperty", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.propertyID).withBody(object{"name": "The Court"})
	}},
	{"setSpendingLimit", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.propertyID).withBody(object{"spending_limit_kobo": 100})
	}},
	{"archiveProperty", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.createProperty()) }},
	{"restoreProperty", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.postAction(landlord, "properties", f.createProperty(), "archive", nil))
	}},
	{"listUnits", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.propertyID) }},
	{"createUnit", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.propertyID).withBody(object{"label": uuid.NewString()})
	}},
	{"getUnit", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.unitID) }},
	{"updateUnit", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.unitID).withBody(object{"label": uuid.NewString()})
	}},
	{"archiveUnit", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.createUnit()) }},
	{"restoreUnit", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.postAction(landlord, "units", f.createUnit(), "archive", nil))
	}},

	{"listLeases", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"listLeases", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("filter=rent_due") }},
	{"listLeases", anyUser, func(f *fixture) request { return f.callAs(tenant).withQuery("filter=own") }},
	{"createLease", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.createUnit()).withBody(f.buildLeaseBody()) }},
	{"getLease", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.leaseID) }},
	{"updateLease", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.createLease()).withBody(object{"rent_kobo": 200_000})
	}},
	{"renewLease", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.createLease()).withBody(object{"rent_kobo": 200_000, "rent_cycle": "monthly", "end_date": f.today.AddMonths(24)})
	}},
	{"endLease", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.createLease()).withBody(object{"end_date": f.today})
	}},
	{"createRentPayment", leaseKeeperOnly, func(f *fixture) request { return f.callAs(landlord, f.leaseID).withBody(f.buildRentPaymentBody()) }},
	{"voidRentPayment", leaseKeeperOnly, func(f *fixture) request { return f.callAs(landlord, f.createRentPayment()) }},
	{"downloadRentReceipt", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.createRentPayment()) }},

	{"getTeam", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"createOrg", ownAccount, func(f *fixture) request { return newRequest(f.createUser()).withBody(object{"name": "Island Homes"}) }},
	{"updateOrg", orgOwnerOnly, func(f *fixture) request { return f.callAs(landlord, f.orgID).withBody(object{"name": "Island Homes"}) }},
	{"inviteMember", orgOwnerOnly, func(f *fixture) request {
		return f.callAs(landlord, f.orgID).withBody(f.buildMemberBody()).withField("email", generateEmail())
	}},
	{"updateMember", orgOwnerOnly, func(f *fixture) request {
		return f.callAs(landlord, f.orgID, f.createMember()).withBody(f.buildMemberBody())
	}},
	{"removeMember", orgOwnerOnly, func(f *fixture) request { return f.callAs(landlord, f.orgID, f.createMember()) }},
	{"inviteManager", ownAccount.with(http.StatusBadRequest, outsiders...), func(f *fixture) request {
		return f.callAs(landlord).withBody(object{"email": generateEmail(), "property_ids": array{f.propertyID}})
	}},
	{"updateManager", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.createHiredOrg()).withBody(object{"property_ids": array{f.createProperty()}})
	}},
	{"removeManager", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.createHiredOrg()) }},
	{"inviteOwner", teamOnly, func(f *fixture) request {
		return f.callAs(landlord, f.server.CreateOffplatformProperty(f.t, f.users[landlord]).ID).withBody(object{"email": generateEmail()})
	}},
	{"listInvitations", anyUser, (*fixture).buildInviteeRequest},
	{"acceptInvitation", teamOnly.with(http.StatusNotFound, landlord), (*fixture).buildInviteeRequest},
	{"declineInvitation", teamOnly.with(http.StatusNotFound, landlord), (*fixture).buildInviteeRequest},
	{"resendInvitation", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.inviteTenant(generateEmail())) }},
	{"revokeInvitation", teamOnly, func(f *fixture) request { return f.callAs(landlord, f.inviteTenant(generateEmail())) }},

	{"downloadImportTemplate", anyUser, func(f *fixture) request { return f.callAs(landlord, "portfolio") }},
	{"previewImport", ownAccount, (*fixture).buildPortfolioImport},
	{"commitImport", ownAccount, (*fixture).buildPortfolioImport},
}

func (f *fixture) buildLeaseBody() object {
	return object{
		"id": uuid.New(), "offplatform_tenant_name": "Mr Eze", "rent_kobo": 100_000, "rent_cycle": "monthly",
		"start_date": f.today, "end_date": f.today.AddMonths(12),
	}
}

func (f *fixture) createLease() uuid.UUID {
	return f.postAction(landlord, "units", f.createUnit(), "leases", f.buildLeaseBody())
}

func (f *fixture) buildRentPaymentBody() object {
	return object{"id": uuid.New(), "amount_kobo": 100, "paid_on": f.today}
}

func (f *fixture) createRentPayment() uuid.UUID {
	return f.postAction(landlord, "leases", f.leaseID, "rent-payments", f.buildRentPaymentBody())
}

func (f *fixture) buildMemberBody() object {
	return object{"role": "member", "property_ids": array{f.propertyID}}
}

func (f *fixture) createMember() uuid.UUID {
	return f.server.AddMember(f.t, f.users[landlord], f.orgID, api.OrgRoleMember).ID
}

func (f *fixture) createHiredOrg() uuid.UUID {
	_, org := f.server.HireManager(f.t, f.users[landlord], f.createProperty())
	return org.ID
}

// inviteTenant lets a new unit to email, and returns the invitation's id.
func (f *fixture) inviteTenant(email string) uuid.UUID {
	response := f.users[landlord].Post(f.t, "/units/"+f.createUnit().String()+"/leases", f.server.BuildLeaseRequest(f.t, email))
	return *testserver.DecodeBody[api.Lease](f.t, response).InvitationID
}

func (f *fixture) buildInviteeRequest() request {
	invitee := f.createUser()
	return newRequest(invitee, f.inviteTenant(invitee.Email))
}

func (f *fixture) buildPortfolioImport() request {
	return request{caller: f.createUser(), pathValues: array{"portfolio"}, file: []byte("Address;Unit\n12 Hughes Avenue, Yaba;Flat 1\n")}
}
