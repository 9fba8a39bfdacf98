package access_test

import (
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/tests/testserver"
)

// actor names a caller by their relation to the fixture's property and its work.
type actor string

const (
	anonymous         actor = "anonymous"
	admin             actor = "admin"
	landlord          actor = "landlord"
	tenant            actor = "tenant"
	hiredArtisan      actor = "hired artisan"
	hiredSupplier     actor = "hired supplier"
	unrelatedUser     actor = "unrelated user"
	unverifiedArtisan actor = "unverified artisan"
	// Each competitor quotes on every job or request, and is never chosen.
	competingArtisan  actor = "competing artisan"
	competingSupplier actor = "competing supplier"
	// The former tenant rented the same unit, and the removed manager managed the same property.
	formerTenant   actor = "former tenant"
	removedManager actor = "removed manager"
	// The unassigned member is a manager in the landlord's org, on another property.
	unassignedMember actor = "unassigned member"
)

var (
	parties   = []actor{landlord, tenant, hiredArtisan, hiredSupplier}
	outsiders = []actor{unrelatedUser, unverifiedArtisan, competingArtisan, competingSupplier, formerTenant, removedManager, unassignedMember}
)

// These values are long enough not to occur by chance in an id or a timestamp.
const (
	privateAddress       = "77 Secluded Close"
	privateLat           = 6.5123457
	privateLng           = 3.3765432
	privateJobTitle      = "Burst cistern upstairs"
	privateMessage       = "The key is with the gateman"
	privateAccountNumber = "0918273645"
	artisanPriceKobo     = 987_654_321
	competitorPriceKobo  = 876_543_219
	supplierPriceKobo    = 765_432_198
)

// fixture is one let property with every actor around it. Its builders report failures to t.
type fixture struct {
	t        *testing.T
	server   *testserver.Server
	users    map[actor]*testserver.User
	photoIDs map[actor]uuid.UUID
	today    calendar.Date

	orgID, propertyID, unitID, leaseID uuid.UUID
	catalogItems                       map[actor]api.CatalogItem
	// These records are for reading. A command builds its own.
	disputedJob   jobIDs
	disputeID     uuid.UUID
	receivedOrder *testserver.Purchase
}

func newFixture(t *testing.T, server *testserver.Server) *fixture {
	f := &fixture{t: t, server: server, today: server.NewSession(t).GetToday()}
	f.createUsers()
	f.createPortfolio()
	f.createHistory()
	return f
}

// bindTo returns the same fixture for use in the subtest t.
func (f *fixture) bindTo(t *testing.T) *fixture {
	bound := *f
	bound.t = t
	return &bound
}

func (f *fixture) createUsers() {
	t, server := f.t, f.server
	f.users = map[actor]*testserver.User{
		anonymous:         {Client: server.Anonymous},
		admin:             {Client: server.SignInAdmin(t)},
		landlord:          server.CreateUser(t, api.RoleLandlord),
		unrelatedUser:     server.CreateUser(t, api.RoleClient, api.RoleLandlord, api.RoleManager, api.RoleArtisan, api.RoleSupplier),
		hiredArtisan:      server.CreateArtisan(t),
		competingArtisan:  server.CreateArtisan(t),
		unverifiedArtisan: server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan),
		hiredSupplier:     server.CreateSupplier(t),
		competingSupplier: server.CreateSupplier(t),
	}
	f.catalogItems = map[actor]api.CatalogItem{
		hiredSupplier:     f.createCatalogItem(hiredSupplier),
		competingSupplier: f.createCatalogItem(competingSupplier),
	}
	f.users[hiredArtisan].SaveBankAccount(t, privateAccountNumber).RequireSuccess(t)
	f.users[landlord].Put(t, "/favourites/"+f.users[hiredArtisan].ID.String()+"/artisan", nil).RequireSuccess(t)
}

func (f *fixture) createPortfolio() {
	t, server, owner := f.t, f.server, f.users[landlord]
	f.orgID = server.CreateOrg(t, owner).ID
	f.propertyID = f.createRecord(landlord, "/properties", object{"address": privateAddress, "lat": privateLat, "lng": privateLng})
	f.unitID = f.createUnit()
	f.users[unassignedMember] = server.AddMember(t, owner, f.orgID, api.OrgRoleManager, f.createProperty())

	manager, managerOrg := server.HireManager(t, owner, f.propertyID)
	// This leaves the manager a notification that names the address.
	owner.Put(t, "/properties/"+f.propertyID.String()+"/spending-limit", object{}).RequireSuccess(t)
	owner.Delete(t, "/managers/"+managerOrg.ID.String()).RequireSuccess(t)
	f.users[removedManager] = manager

	previousTenant, previousLease := server.AddTenant(t, owner, f.unitID)
	f.postAction(landlord, "leases", previousLease.ID, "end", object{"end_date": f.today})
	currentTenant, currentLease := server.AddTenant(t, owner, f.unitID)
	f.users[formerTenant], f.users[tenant], f.leaseID = previousTenant, currentTenant, currentLease.ID
}

// createHistory puts a record in each list, inbox, report and export of the parties.
func (f *fixture) createHistory() {
	f.photoIDs = map[actor]uuid.UUID{}
	for _, party := range parties {
		f.photoIDs[party] = f.users[party].UploadPhoto(f.t)
	}
	f.createIssue()
	f.createAttachableQuote(f.createQuotedJob().jobID)
	f.createCompletedJob()
	f.receivedOrder = f.createReceivedOrder()
	f.disputedJob = f.createStartedJob()
	f.users[tenant].SendMessage(f.t, f.disputedJob.escrowID, privateMessage)
	f.disputeID = f.postAction(landlord, "escrows", f.disputedJob.escrowID, "disputes", reasonBody)
	f.server.RunTasks(f.t)
}
