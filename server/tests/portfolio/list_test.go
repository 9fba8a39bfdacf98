package portfolio_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestPropertySearchMatchesLiteralText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, api.RoleLandlord)
	propertyIDs := lo.Map([]string{"The 50%_OFF' shops", "The 50 and 5 off' shops"}, func(name string, _ int) uuid.UUID {
		request := testserver.BuildPropertyRequest()
		request.Name = &name
		return testserver.DecodeBody[api.Property](t, owner.Post(t, "/properties", request)).ID
	})

	actual := listIDs(t, owner, "/properties?search="+url.QueryEscape("50%_off'"))

	require.Equal(t, propertyIDs[:1], actual)
}

func TestPropertySearchIgnoresToneMarksQuoteStyleAndWordOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, api.RoleLandlord)
	server.CreateProperty(t, owner)
	request := testserver.BuildPropertyRequest()
	request.Name = new("Adébáyọ̀'s Court")
	expected := testserver.DecodeBody[api.Property](t, owner.Post(t, "/properties", request))

	for _, search := range []string{"adebayo", "ADÉBÁYỌ̀", "Adebayo’s", "court  adebayo"} {
		require.Equal(t, []uuid.UUID{expected.ID}, listIDs(t, owner, "/properties?search="+url.QueryEscape(search)), search)
	}
}

func TestPropertySearchStaysWithinCallersPortfolio(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	require.Empty(t, listIDs(t, fixture.server.CreateUser(t, api.RoleLandlord), "/properties?search=yaba"))
}

func TestSearchFindsPropertyAndUnitByTenantName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	server.CreateProperty(t, tenancy.Landlord)
	server.CreateUnit(t, tenancy.Landlord, tenancy.Property.ID)
	query := "?search=" + url.QueryEscape(tenancy.Tenant.Name)

	require.Equal(t, []uuid.UUID{tenancy.Property.ID}, listIDs(t, tenancy.Landlord, "/properties"+query))
	require.Equal(t, []uuid.UUID{tenancy.Unit.ID}, listIDs(t, tenancy.Landlord, fmt.Sprintf("/properties/%s/units%s", tenancy.Property.ID, query)))
}

func TestUnitsPageInNaturalOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, api.RoleLandlord)
	path := fmt.Sprintf("/properties/%s/units", server.CreateProperty(t, owner).ID)
	for _, label := range []string{"Flat 10", "flat 2", "Flat 1"} {
		owner.Post(t, path, api.SaveUnitRequest{Label: label}).RequireSuccess(t)
	}

	firstPage := testserver.DecodeBody[api.UnitPage](t, owner.Get(t, path+"?limit=2"))
	secondPage := testserver.DecodeBody[api.UnitPage](t, owner.Get(t, path+"?limit=2&cursor="+*firstPage.NextCursor))

	actual := lo.Map(append(firstPage.Items, secondPage.Items...), func(unit api.Unit, _ int) string { return unit.Label })
	require.Equal(t, []string{"Flat 1", "flat 2", "Flat 10"}, actual)
}

func TestLeaseListsPageWithoutGapsOrRepeats(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	leases := importPortfolio(t, fixture.server, fixture.landlord, 3, buildOldTerms(fixture.getToday(t)))

	for _, path := range []string{"/leases?limit=2", "/leases?limit=2&filter=rent_due", "/leases?limit=2&filter=expiring"} {
		firstPage := testserver.DecodeBody[api.LeasePage](t, fixture.landlord.Get(t, path))

		require.Equal(t, []uuid.UUID{leases[2].ID}, listIDs(t, fixture.landlord, path+"&cursor="+*firstPage.NextCursor), path)
	}
}

func TestSummaryTotalsOccupancyExpiryAndArrears(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	importPortfolio(t, fixture.server, fixture.landlord, 2, buildOldTerms(fixture.getToday(t)))

	expected := api.PortfolioSummary{
		PropertyCount: 3, UnitCount: 3, OccupiedUnitCount: 2, ExpiringLeaseCount: 2, ArrearsLeaseCount: 2, ArrearsKobo: 2_200_000 * money.Naira,
	}
	require.Equal(t, expected, getSummary(t, fixture.landlord))
}

func TestPortfolioRunsSameStatementsFor5And500Properties(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	countStatementsByPath := func(propertyCount int) map[string]int64 {
		owner := server.CreateUser(t, api.RoleLandlord)
		terms := buildOldTerms(server.NewSession(t).GetToday())
		counts := map[string]int64{"import": server.CountStatements(func() { importPortfolio(t, server, owner, propertyCount, terms) })}
		for _, path := range []string{"/properties?limit=100", "/property-ids", "/portfolio-summary", "/leases?limit=100", "/team"} {
			counts[path] = server.CountStatements(func() { owner.Get(t, path).RequireSuccess(t) })
		}
		return counts
	}

	require.Equal(t, countStatementsByPath(5), countStatementsByPath(500))
}

func TestUnitAndInvitationListsRunSameStatementsForAnyPageSize(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	for range 3 {
		fixture.unit = fixture.server.CreateUnit(t, fixture.landlord, fixture.property.ID)
		fixture.inviteTenant(t, fixture.landlord.Email)
	}
	countStatements := func(path string) int64 {
		return fixture.server.CountStatements(func() { fixture.landlord.Get(t, path).RequireSuccess(t) })
	}

	for _, path := range []string{fmt.Sprintf("/properties/%s/units", fixture.property.ID), "/invitations"} {
		require.Equal(t, countStatements(path+"?limit=1"), countStatements(path+"?limit=100"), path)
	}
}

func TestHomeListsRentAndExpiryTasksForBothSides(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.EndDate = request.StartDate.AddDays(20)
	tenant, accepted := fixture.createAcceptedLease(t, request)
	title, link := fixture.unit.Label+", "+fixture.property.Address, "ulofix://leases/"+accepted.ID.String()
	expected := []api.HomeTask{
		{Kind: api.HomeTaskKindRentDue, Title: title, Link: link, AmountKobo: &request.RentKobo},
		{Kind: api.HomeTaskKindLeaseExpiring, Title: title, Link: link, Date: &request.EndDate},
	}

	require.Equal(t, expected, lo.Must(lease.ListTenantTasks(fixture.server.NewSession(t), tenant.ID, 3)))
	require.Equal(t, expected, lo.Must(lease.ListPortfolioTasks(fixture.server.NewSession(t), fixture.landlord.ID, 3)))
	require.Empty(t, lo.Must(lease.ListTenantTasks(fixture.server.NewSession(t), fixture.landlord.ID, 3)))
}

func TestHomeShowsRenewedTenancyOnce(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))
	fixture.renewLease(t, current).RequireSuccess(t)

	actual := lo.Must(lease.ListTenancies(fixture.server.NewSession(t), tenant.ID, 3))

	require.Len(t, actual, 1)
	require.Equal(t, current.ID, actual[0].ID)
}
