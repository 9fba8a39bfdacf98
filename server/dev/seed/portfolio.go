package seed

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/enrolment"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/money"
)

// createPortfolio returns one flat of each property, the tenant's first, and the lease that is in arrears.
func (s *seeder) createPortfolio() (flats []api.Unit, unpaidLease api.Lease) {
	landlordID, managerID := s.users.landlord, s.users.manager
	org := lo.Must(s.Teams.CreateOrg(s.ctx, managerID, api.SaveOrgRequest{Name: "Mainland Property Partners"}))
	courtFlats := s.createProperty(landlordID, 4, api.CreatePropertyRequest{Name: new("Balogun Court"), Address: "22 Commercial Avenue, Yaba"})
	terraceFlats := s.createProperty(landlordID, 2, api.CreatePropertyRequest{Name: new("Palm Terraces"), Address: "9 Adeniran Ogunsanya Street, Surulere, Lagos"})
	houseFlats := s.createProperty(managerID, 3, api.CreatePropertyRequest{
		Name: new("Okoro House"), Address: "5 Diya Street, Gbagada", OffplatformOwnerName: new("Dr Ifeanyi Okoro"), ManagerOrgID: &org.ID,
	})
	courtID := courtFlats[0].PropertyID

	hiring := lo.Must(s.Teams.InviteManager(s.ctx, landlordID, api.InviteManagerRequest{
		Email: "manager@ulofix.test", PropertyIDs: []uuid.UUID{courtID, terraceFlats[0].PropertyID},
	}))
	s.acceptInvitation(managerID, hiring.ID)
	membership := lo.Must(s.Teams.InviteMember(s.ctx, managerID, org.ID, api.InviteMemberRequest{
		Email: "member@ulofix.test", Role: api.OrgRoleMember, PropertyIDs: []uuid.UUID{courtID},
	}))
	s.acceptInvitation(s.users.member, membership.ID)
	lo.Must(s.Properties.SetSpendingLimit(s.ctx, landlordID, courtID, api.SpendingLimitRequest{SpendingLimitKobo: new(100_000 * money.Naira)}))

	tenancy := s.createLease(courtFlats[0], "Tolu Adébáyọ̀", "tenant@ulofix.test", 0, 1_200_000*money.Naira)
	s.acceptInvitation(s.users.tenant, *tenancy.InvitationID)
	unpaidLease = s.createLease(courtFlats[1], "Kemi Lawal", "kemi@ulofix.test", 1, 600_000*money.Naira)
	s.createLease(terraceFlats[0], "Uche Nnamdi", "uche@ulofix.test", 6, 1_200_000*money.Naira)
	s.createLease(houseFlats[0], "Sade Coker", "sade@ulofix.test", 2, 1_200_000*money.Naira)
	return []api.Unit{courtFlats[0], terraceFlats[0], houseFlats[0]}, unpaidLease
}

func (s *seeder) createProperty(userID uuid.UUID, flatCount int, request api.CreatePropertyRequest) []api.Unit {
	place := geo.GeocodeAddress(request.Address)[0]
	request.Lat, request.Lng = place.Lat, place.Lng
	created := lo.Must(s.Properties.CreateProperty(s.ctx, userID, request))
	return lo.Times(flatCount, func(index int) api.Unit {
		return lo.Must(s.Properties.CreateUnit(s.ctx, userID, created.ID, api.SaveUnitRequest{Label: fmt.Sprintf("Flat %d", index+1)}))
	})
}

// createLease lets flat for a year at ₦1,200,000, from ageMonthCount months ago.
func (s *seeder) createLease(flat api.Unit, name, email string, ageMonthCount int, paidKobo money.Kobo) api.Lease {
	startDate := s.getToday().AddMonths(-ageMonthCount)
	created := lo.Must(s.Leases.CreateLease(s.ctx, s.users.manager, flat.ID, api.CreateLeaseRequest{
		OffplatformTenantName: &name,
		InviteEmail:           email,
		RentKobo:              1_200_000 * money.Naira,
		RentCycle:             api.RentCycleYearly,
		StartDate:             startDate,
		EndDate:               startDate.AddMonths(12).AddDays(-1),
	}))
	s.recordRent(created, paidKobo, startDate)
	return created
}

func (s *seeder) recordRent(lease api.Lease, amountKobo money.Kobo, paidOn calendar.Date) {
	lo.Must(s.Leases.CreateRentPayment(s.ctx, s.users.manager, lease.ID, api.CreateRentPaymentRequest{
		ID: uuid.New(), AmountKobo: amountKobo, PaidOn: paidOn, Note: new("Bank transfer"),
	}))
}

func (s *seeder) acceptInvitation(userID, invitationID uuid.UUID) {
	lo.Must(enrolment.AcceptInvitation(s.ctx, s.DB, userID, invitationID))
}
