package reports_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestImportStoresTheLeaseAsWritten(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	lease := importLease(t, landlord)

	require.Equal(t, "12 Adébáyọ̀ Street, Yaba", lease.Address)
	require.Equal(t, fmt.Sprintf("%d-01-02", testYear), lease.StartDate.String())
	require.Equal(t, 300_000*money.Naira, lease.ArrearsKobo)
}

func TestImportLetsAUnitToANamedTenantButNotToVacant(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)
	content := editLeaseFile("Tenant email", "Tenant", "Ada@Example.com", "Ada Obi") + "5 Yaba;Flat 2;VACANT"

	commitPortfolio(t, landlord, content).RequireSuccess(t)

	statement := downloadJanuaryStatement(t, landlord, listProperties(t, landlord)[0]).ReadPDFText(t)
	require.Contains(t, statement, "Ada Obi RENT-")
}

func TestImportReadsAnOwnerOfSelfAsTheImporter(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	commitPortfolio(t, landlord, "Address;Owner;Unit\n5 Yaba;Self;Flat 1\n5 Yaba;Self;Flat 2").RequireSuccess(t)

	require.Equal(t, api.PropertyRoleOwner, listProperties(t, landlord)[0].ViewerRole)
}

func TestImportSentTwiceAtOnceAddsAndInvitesOnce(t *testing.T) {
	t.Parallel()
	server, landlord := createLandlord(t)

	responses := testserver.SendConcurrently(2, func(int) *testserver.Response { return commitPortfolio(t, landlord, leaseFile) })
	server.RunTasks(t)

	require.Equal(t, 2, testserver.CountSuccesses(responses))
	require.Len(t, listProperties(t, landlord), 1)
	require.Len(t, server.Emails.ListEmails(tenantEmail), 1)
}

func TestImportMatchesStoredRowsInAnyCaseAndPunctuation(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)
	importLease(t, landlord)

	result := previewPortfolio(t, landlord, editLeaseFile("Street, Yaba", "STREET YABA.", "Flat 1", "flat  1"))

	require.Equal(t, []api.ImportRowStatus{api.ImportRowStatusUnchanged}, listStatuses(result))
}

func TestImportOfPartlyNamedPropertiesAddsNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, names := range [][2]string{{"", "Block A"}, {"Block A", ""}, {"Block A", "Block B"}} {
		landlord := server.CreateUser(t, api.RoleLandlord)
		content := fmt.Sprintf("Address;Property;Unit\n5 Yaba;%s;Flat 1\n5 Yaba;%s;Flat 2", names[0], names[1])
		commitPortfolio(t, landlord, content).RequireSuccess(t)

		expected := []api.ImportRowStatus{api.ImportRowStatusUnchanged, api.ImportRowStatusUnchanged}
		require.Equal(t, expected, listStatuses(previewPortfolio(t, landlord, content)), names)
	}
}

func TestImportDoesNotRestoreALeaseThatWasEndedEarly(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)
	lease := importLease(t, landlord)
	landlord.Post(t, fmt.Sprintf("/leases/%s/end", lease.ID), api.EndLeaseRequest{EndDate: lease.StartDate.AddDays(3)}).RequireSuccess(t)

	require.Equal(t, []api.ImportRowStatus{api.ImportRowStatusUnchanged}, listStatuses(previewPortfolio(t, landlord, leaseFile)))
}

func TestImportWithOneInvalidRowStoresNothing(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	response := commitPortfolio(t, landlord, leaseFile+";Flat 2")

	require.Equal(t, "Nothing was imported. Row 3, Address: Fill in this cell.", response.Error.Message)
	require.Empty(t, listProperties(t, landlord))
}

func TestImportPlacesAPropertyAtItsPin(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)
	pin := api.ImportPin{Address: "7 Unity Close", Lat: 6.6, Lng: 3.35}

	commitPortfolio(t, landlord, "Address\n7 Unity Close", pin).RequireSuccess(t)

	property := listProperties(t, landlord)[0]
	require.Equal(t, pin, api.ImportPin{Address: property.Address, Lat: property.Lat, Lng: property.Lng})
}

func TestImportTreatsTheCallersOwnNameAsOwnership(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	commitPortfolio(t, landlord, "Address;Landlord\n5 Yaba;"+landlord.Name).RequireSuccess(t)

	require.Equal(t, api.PropertyRoleOwner, listProperties(t, landlord)[0].ViewerRole)
}

func TestImportByAMemberAddsUnitsOnlyToAssignedProperties(t *testing.T) {
	t.Parallel()
	server, landlord := createLandlord(t)
	assigned, hidden := server.CreateProperty(t, landlord), server.CreateProperty(t, landlord)
	member := server.AddMember(t, landlord, server.CreateOrg(t, landlord).ID, api.OrgRoleMember, assigned.ID)

	commitPortfolio(t, member, fmt.Sprintf("Address;Unit\n%s;Flat 1\n%s;Flat 1", assigned.Address, hidden.Address)).RequireSuccess(t)

	require.Equal(t, 1, testserver.DecodeBody[api.Property](t, landlord.Get(t, "/properties/"+assigned.ID.String())).UnitCount)
	require.Zero(t, testserver.DecodeBody[api.Property](t, landlord.Get(t, "/properties/"+hidden.ID.String())).UnitCount)
}

func TestImportRefusesAnArchivedProperty(t *testing.T) {
	t.Parallel()
	server, landlord := createLandlord(t)
	property := server.CreateProperty(t, landlord)
	landlord.Post(t, fmt.Sprintf("/properties/%s/archive", property.ID), nil).RequireSuccess(t)

	response := commitPortfolio(t, landlord, "Address;Unit\n"+property.Address+";Flat 1")

	require.Contains(t, response.Error.Message, "This property is archived.")
}

func TestImportRunsTheSameStatementsForFiveRowsAsForTwoHundred(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	countStatements := func(rowCount int) int64 {
		landlord := server.CreateUser(t, api.RoleLandlord)
		return server.CountStatements(func() { commitPortfolio(t, landlord, buildNumberedPortfolio(rowCount)).RequireSuccess(t) })
	}

	require.Equal(t, countStatements(5), countStatements(200))
}
