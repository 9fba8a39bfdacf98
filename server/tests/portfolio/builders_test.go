package portfolio_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/internal/property"
	"ulofix/server/tests/testserver"
)

const day = 24 * time.Hour

// vacancy is a landlord's unit with no lease.
type vacancy struct {
	server   *testserver.Server
	landlord *testserver.User
	property api.Property
	unit     api.Unit
}

func createVacancy(t *testing.T) vacancy {
	t.Helper()
	server := testserver.New(t)
	landlord := server.CreateUser(t, api.RoleLandlord)
	created := server.CreateProperty(t, landlord)
	return vacancy{server: server, landlord: landlord, property: created, unit: server.CreateUnit(t, landlord, created.ID)}
}

func (v vacancy) getToday(t *testing.T) calendar.Date { return v.server.NewSession(t).GetToday() }

// buildMonthlyRequest describes a year from today at ₦100,000 a month.
func (v vacancy) buildMonthlyRequest(t *testing.T) api.CreateLeaseRequest {
	request := v.server.BuildLeaseRequest(t, "tenant@ulofix.test")
	request.RentCycle, request.RentKobo = api.RentCycleMonthly, 100_000*money.Naira
	return request
}

func (v vacancy) postLease(t *testing.T, request api.CreateLeaseRequest) *testserver.Response {
	t.Helper()
	return v.landlord.Post(t, fmt.Sprintf("/units/%s/leases", v.unit.ID), request)
}

func (v vacancy) createLease(t *testing.T, request api.CreateLeaseRequest) api.Lease {
	t.Helper()
	return testserver.DecodeBody[api.Lease](t, v.postLease(t, request))
}

func (v vacancy) inviteTenant(t *testing.T, email string) api.Lease {
	t.Helper()
	return v.createLease(t, v.server.BuildLeaseRequest(t, email))
}

func (v vacancy) createAcceptedLease(t *testing.T, request api.CreateLeaseRequest) (*testserver.User, api.Lease) {
	t.Helper()
	tenant := v.server.CreateUser(t, api.RoleClient)
	request.InviteEmail = tenant.Email
	invited := v.createLease(t, request)
	tenant.AcceptInvitation(t, *invited.InvitationID).RequireSuccess(t)
	return tenant, invited
}

func (v vacancy) endLease(t *testing.T, leaseID uuid.UUID, lastDay calendar.Date) *testserver.Response {
	t.Helper()
	return v.landlord.Post(t, fmt.Sprintf("/leases/%s/end", leaseID), api.EndLeaseRequest{EndDate: lastDay})
}

func (v vacancy) renewLease(t *testing.T, previous api.Lease) *testserver.Response {
	t.Helper()
	request := api.RenewLeaseRequest{RentKobo: 1_500_000 * money.Naira, RentCycle: api.RentCycleYearly, EndDate: previous.EndDate.AddMonths(12)}
	return v.landlord.Post(t, fmt.Sprintf("/leases/%s/renew", previous.ID), request)
}

func (v vacancy) buildPaymentRequest(t *testing.T, amountKobo money.Kobo) api.CreateRentPaymentRequest {
	return api.CreateRentPaymentRequest{ID: uuid.New(), AmountKobo: amountKobo, PaidOn: v.getToday(t)}
}

func (v vacancy) recordRent(t *testing.T, leaseID uuid.UUID, amountKobo money.Kobo) api.RentPayment {
	t.Helper()
	return testserver.DecodeBody[api.RentPayment](t, postPayment(t, v.landlord, leaseID, v.buildPaymentRequest(t, amountKobo)))
}

func postPayment(t *testing.T, caller *testserver.User, leaseID uuid.UUID, request api.CreateRentPaymentRequest) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/leases/%s/rent-payments", leaseID), request)
}

func postInvitationAction(t *testing.T, caller *testserver.User, invitationID uuid.UUID, action string) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/invitations/%s/%s", invitationID, action), nil)
}

func inviteMember(t *testing.T, caller *testserver.User, orgID uuid.UUID, email string, propertyIDs ...uuid.UUID) *testserver.Response {
	t.Helper()
	request := api.InviteMemberRequest{Email: email, Role: api.OrgRoleMember, PropertyIDs: append([]uuid.UUID{}, propertyIDs...)}
	return caller.Post(t, fmt.Sprintf("/orgs/%s/invitations", orgID), request)
}

func inviteManager(t *testing.T, caller *testserver.User, email string, propertyIDs ...uuid.UUID) *testserver.Response {
	t.Helper()
	return caller.Post(t, "/manager-invitations", api.InviteManagerRequest{Email: email, PropertyIDs: propertyIDs})
}

func inviteOwner(t *testing.T, caller *testserver.User, propertyID uuid.UUID, email string) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/properties/%s/owner-invitations", propertyID), api.InviteOwnerRequest{Email: email})
}

func getProperty(t *testing.T, caller *testserver.User, propertyID uuid.UUID) api.Property {
	t.Helper()
	return testserver.DecodeBody[api.Property](t, caller.Get(t, fmt.Sprintf("/properties/%s", propertyID)))
}

func getLeaseDetail(t *testing.T, caller *testserver.User, leaseID uuid.UUID) api.LeaseDetail {
	t.Helper()
	return testserver.DecodeBody[api.LeaseDetail](t, caller.Get(t, fmt.Sprintf("/leases/%s", leaseID)))
}

func getSummary(t *testing.T, caller *testserver.User) api.PortfolioSummary {
	t.Helper()
	return testserver.DecodeBody[api.PortfolioSummary](t, caller.Get(t, "/portfolio-summary"))
}

func getTeam(t *testing.T, caller *testserver.User) api.Team {
	t.Helper()
	return testserver.DecodeBody[api.Team](t, caller.Get(t, "/team"))
}

// listIDs returns the ids on the first page of the list at path.
func listIDs(t *testing.T, caller *testserver.User, path string) []uuid.UUID {
	t.Helper()
	type item struct{ ID uuid.UUID }
	page := testserver.DecodeBody[struct{ Items []item }](t, caller.Get(t, path))
	return lo.Map(page.Items, func(listed item, _ int) uuid.UUID { return listed.ID })
}

func countNotifications(t *testing.T, caller *testserver.User, title string) int {
	t.Helper()
	page := testserver.DecodeBody[api.NotificationPage](t, caller.Get(t, "/notifications?limit=100"))
	return lo.CountBy(page.Items, func(item api.Notification) bool { return item.Title == title })
}

// importPortfolio gives owner propertyCount properties, each with one unit that is let on terms.
func importPortfolio(t *testing.T, server *testserver.Server, owner *testserver.User, propertyCount int, terms lease.Terms) []lease.Lease {
	t.Helper()
	properties, units, leases := make([]property.Property, propertyCount), make([]property.Unit, propertyCount), make([]lease.Lease, propertyCount)
	for index := range propertyCount {
		location := property.Location{Address: fmt.Sprintf("%d Bode Thomas Street", index+1), AreaName: "Yaba, Lagos", Lat: testserver.YabaLat, Lng: testserver.YabaLng}
		properties[index] = property.Property{ID: database.NewID(), Location: location}
		units[index] = property.Unit{ID: database.NewID(), PropertyID: properties[index].ID, Label: "Flat 1"}
		leases[index] = lease.Lease{
			ID: database.NewID(), UnitID: units[index].ID, PropertyID: properties[index].ID,
			InviteEmail: fmt.Sprintf("tenant%d@ulofix.test", index), Terms: terms, PaidKobo: terms.RentKobo,
		}
	}
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return errors.Join(property.ImportProperties(tx, owner.ID, properties), property.InsertUnits(tx, units), lease.ImportLeases(tx, owner.ID, leases))
	}))
	return leases
}

// buildOldTerms describes a monthly lease that began 11 months ago and ends in 20 days.
func buildOldTerms(today calendar.Date) lease.Terms {
	return lease.Terms{RentKobo: 100_000 * money.Naira, RentCycle: api.RentCycleMonthly, StartDate: today.AddMonths(-11), EndDate: today.AddDays(20)}
}
