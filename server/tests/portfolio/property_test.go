package portfolio_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestHomeownerSavesProperty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	homeowner := server.CreateUser(t, api.RoleClient)

	actual := server.CreateProperty(t, homeowner)

	require.Equal(t, api.PropertyRoleOwner, actual.ViewerRole)
	require.Equal(t, "Yaba, Lagos", actual.AreaName)
}

func TestCreatePropertyReplaysConcurrentRetries(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, api.RoleLandlord)
	request := testserver.BuildPropertyRequest()
	request.ID = new(uuid.New())

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response { return owner.Post(t, "/properties", request) })

	require.Equal(t, 3, testserver.CountSuccesses(responses))
	require.Equal(t, []uuid.UUID{*request.ID}, listIDs(t, owner, "/properties"))
}

func TestCreatePropertyRejectsAnotherUsersID(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := api.CreatePropertyRequest{ID: &fixture.property.ID, Address: fixture.property.Address, Lat: testserver.YabaLat, Lng: testserver.YabaLng}

	response := fixture.server.CreateUser(t, api.RoleLandlord).Post(t, "/properties", request)

	require.Equal(t, "id_conflict", response.Error.Code)
}

func TestCreatePropertyRejectsPointOutsideNigeria(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.CreateUser(t, api.RoleLandlord).Post(t, "/properties", api.CreatePropertyRequest{Address: "Peckham", Lat: 51.47, Lng: -0.07})

	require.Equal(t, "outside_nigeria", response.Error.Code)
}

func TestOffplatformPropertyGivesManagerAnOrg(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := server.CreateUser(t, api.RoleManager)

	actual := server.CreateOffplatformProperty(t, manager)

	require.Equal(t, "Chief Okafor", actual.OwnerName)
	require.Equal(t, &getTeam(t, manager).Org.ID, actual.ManagerOrgID)
}

func TestUpdatePropertyKeepsFieldsThatAreNotSent(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	expected := getProperty(t, fixture.landlord, fixture.property.ID)
	expected.Name = new("Palm Court")

	response := fixture.landlord.Patch(t, fmt.Sprintf("/properties/%s", expected.ID), api.UpdatePropertyRequest{Name: new(" Palm Court ")})

	require.Equal(t, expected, testserver.DecodeBody[api.Property](t, response))
}

func TestOwnerSetsAndRemovesSpendingLimit(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	path := fmt.Sprintf("/properties/%s/spending-limit", fixture.property.ID)

	for _, expected := range []*money.Kobo{new(50_000 * money.Naira), new(money.Kobo(0)), nil} {
		response := fixture.landlord.Put(t, path, api.SpendingLimitRequest{SpendingLimitKobo: expected})

		require.Equal(t, expected, testserver.DecodeBody[api.Property](t, response).SpendingLimitKobo)
	}
}

func TestHiredManagerCannotChangeSpendingLimit(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	manager, _ := fixture.server.HireManager(t, fixture.landlord, fixture.property.ID)

	response := manager.Put(t, fmt.Sprintf("/properties/%s/spending-limit", fixture.property.ID), api.SpendingLimitRequest{})

	require.Equal(t, http.StatusForbidden, response.Status)
}

func TestArchivedPropertyIsListedApartUntilRestored(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	fixture.landlord.Post(t, fmt.Sprintf("/properties/%s/archive", fixture.property.ID), nil).RequireSuccess(t)
	require.Empty(t, listIDs(t, fixture.landlord, "/properties"))
	require.Len(t, listIDs(t, fixture.landlord, "/properties?archived=true"), 1)

	fixture.landlord.Post(t, fmt.Sprintf("/properties/%s/restore", fixture.property.ID), nil).RequireSuccess(t)
	require.Len(t, listIDs(t, fixture.landlord, "/properties"), 1)
}

func TestArchiveIsRefusedWhileLeaseIsOpen(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.inviteTenant(t, "ada@ulofix.test")

	for _, path := range []string{fmt.Sprintf("/properties/%s/archive", fixture.property.ID), fmt.Sprintf("/units/%s/archive", fixture.unit.ID)} {
		require.Equal(t, "has_open_leases", fixture.landlord.Post(t, path, nil).Error.Code)
	}
}

func TestArchivedUnitTakesNoLease(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	archived := testserver.DecodeBody[api.Unit](t, fixture.landlord.Post(t, fmt.Sprintf("/units/%s/archive", fixture.unit.ID), nil))

	response := fixture.postLease(t, fixture.buildMonthlyRequest(t))

	require.True(t, archived.IsArchived)
	require.Equal(t, "unit_archived", response.Error.Code)
}

func TestRestoredUnitCountsAgain(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.landlord.Post(t, fmt.Sprintf("/units/%s/archive", fixture.unit.ID), nil).RequireSuccess(t)

	restored := testserver.DecodeBody[api.Unit](t, fixture.landlord.Post(t, fmt.Sprintf("/units/%s/restore", fixture.unit.ID), nil))

	require.False(t, restored.IsArchived)
	require.Equal(t, 1, getSummary(t, fixture.landlord).UnitCount)
}

func TestUnitLabelIsUniqueIgnoringCaseAndSpacing(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.landlord.Patch(t, fmt.Sprintf("/units/%s", fixture.unit.ID), api.SaveUnitRequest{Label: "Shop B"}).RequireSuccess(t)

	response := fixture.landlord.Post(t, fmt.Sprintf("/properties/%s/units", fixture.property.ID), api.SaveUnitRequest{Label: " shop  b "})

	require.Equal(t, "unit_label_taken", response.Error.Code)
}
