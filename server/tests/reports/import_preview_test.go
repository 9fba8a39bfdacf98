package reports_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/spreadsheet"
	"ulofix/server/tests/testserver"
)

func editLeaseFile(oldAndNewTexts ...string) string {
	return strings.NewReplacer(oldAndNewTexts...).Replace(leaseFile)
}

func TestPreviewStoresAndSendsNothing(t *testing.T) {
	t.Parallel()
	server, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, leaseFile)
	server.RunTasks(t)

	require.True(t, result.CanImport)
	require.Empty(t, listProperties(t, landlord))
	require.Empty(t, server.Emails.ListEmails(tenantEmail))
}

func TestPreviewNamesTheRowAndColumnOfEachProblem(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	for expectedProblem, content := range map[string]string{
		"2, Rent: “12,5” can be read in two ways":           editLeaseFile("₦1,200,000", "12,5"),
		"2, Rent: “0.50” must be from ₦1.00":                editLeaseFile("₦1,200,000", "0.50"),
		"2, Tenant email: “ada@” is not one email":          editLeaseFile("Ada@Example.com", "ada@"),
		"2, Rent cycle: “Quarterly” is not a rent cycle":    editLeaseFile("Yearly", "Quarterly"),
		"2, Rent cycle: “Yearly” disagrees with the rent's": editLeaseFile(";Rent;", ";Monthly rent;"),
		"2, Start date: “02/01/27” can be read in two ways": editLeaseFile("02/01/YYYY", "02/01/27", "31st Dec YYYY", "12/31/27"),
		"2, Expiry: The lease cannot end before it starts":  editLeaseFile("End date", "Expiry", "31st Dec", "1 Jan"),
		"2, Rent paid so far: This is more than the rent":   editLeaseFile("₦900,000", "1,200,000.01"),
		"2, Unit: Name the unit":                            editLeaseFile("Flat 1", ""),
		"2, Unit: “#REF!” is a formula error":               editLeaseFile("Flat 1", "#REF!"),
		"3, Start date: Row 2 lets this unit":               leaseFile + strings.Replace(leaseRow, "02/01", "02/06", 1),
		"3, Address: Fill in this cell":                     leaseFile + ";Flat 2",
		"2, End date: This row needs a column":              editLeaseFile("End date", "Until"),
		"2, Extra cells: This row has more cells":           "Address,Unit\n5 Hughes Avenue, Yaba,Flat 1",
		"3, Owner: This property already belongs to Bello":  "Address;Owner\n5 Yaba;Bello\n5 Yaba;Okafor",
		"4, Property: More than one property":               "Address;Property\n5 Yaba;Block A\n5 Yaba;Block B\n5 Yaba;",
	} {
		require.Contains(t, formatProblems(previewPortfolio(t, landlord, content)), expectedProblem)
	}
}

func TestPreviewTakesTheCycleFromTheRentHeading(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, editLeaseFile(";Rent;", ";Rent per month (₦);", "Yearly", ""))

	require.Contains(t, result.Rows[0].Summary, "₦1,200,000.00 monthly")
}

func TestPreviewTakesTheCycleFromAHeadingThatNamesTheCurrency(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, editLeaseFile(";Rent;", ";Rent/annum in Naira;", "Yearly", ""))

	require.Contains(t, result.Rows[0].Summary, "₦1,200,000.00 yearly")
}

func TestPreviewMakesNoLeaseForAVacantUnitWithRentOrDates(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, "Address;Unit;Tenant;Annual rent;Start;End\n"+
		"5 Yaba;Flat 1;VACANT;500000\n"+
		"5 Yaba;Flat 2;Vacant since May;500000;01/01/YYYY;31/12/YYYY")

	require.True(t, result.CanImport)
	require.Zero(t, result.LeaseCount)
}

func TestPreviewCountsInvitationsOnlyForCurrentTenantsWithAnEmail(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, leaseFile+
		"5 Yaba;Flat 2;;500000;Yearly;01/01/YYYY;31/12/YYYY\n"+
		"5 Yaba;Flat 2;former@example.com;500000;Yearly;01/01/2025;31/12/2025")

	require.Equal(t, 3, result.LeaseCount)
	require.Equal(t, 1, result.InvitationCount)
}

func TestPreviewAsksForAPinWhereOnlyARegionIsKnown(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, "Address;Unit\n7 Unity Close, Lagos;Flat 1")

	require.False(t, result.CanImport)
	require.Equal(t, api.ImportRowStatusNeedsPin, result.Rows[0].Status)
	require.Equal(t, "Lagos", result.Rows[0].SuggestedPlace.Name)
}

func TestPreviewAsksAgainForAPinOutsideNigeria(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	result := previewPortfolio(t, landlord, "Address\n7 Unity Close", api.ImportPin{Address: "7 Unity Close", Lat: 51.5})

	require.Equal(t, api.ImportRowStatusNeedsPin, result.Rows[0].Status)
}

func TestPreviewAcceptsEachTemplate(t *testing.T) {
	t.Parallel()
	supplier := testserver.New(t).CreateSupplier(t)

	for _, kind := range []string{"portfolio", "catalog"} {
		template := supplier.Get(t, "/imports/"+kind+"/template.csv").Body
		result := testserver.DecodeBody[api.ImportResult](t, postImport(t, supplier, kind+"/preview", string(template)))

		require.Equal(t, []api.ImportRowStatus{api.ImportRowStatusNew, api.ImportRowStatusNew}, listStatuses(result), kind)
	}
}

func TestPreviewRefusesAFileAboveTheSizeLimit(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	response := postImport(t, landlord, "portfolio/preview", strings.Repeat("x", spreadsheet.MaxFileBytes+1))

	require.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}
