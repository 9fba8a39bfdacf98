package reports_test

import (
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func downloadJanuaryStatement(t *testing.T, reader *testserver.User, property api.Property) *testserver.Response {
	return reader.Get(t, fmt.Sprintf("/reports/owner-statement.pdf?property_id=%s&month=%s", property.ID, formatMonth(time.January)))
}

func createJanuaryTenancy(t *testing.T) (*testserver.Server, testserver.Tenancy) {
	server := startServerInJanuary(t)
	return server, server.CreateTenancy(t)
}

func readLandlordStatement(t *testing.T, tenancy testserver.Tenancy) string {
	return downloadJanuaryStatement(t, tenancy.Landlord, tenancy.Property).ReadPDFText(t)
}

func TestStatementShowsRentAndArrearsWithoutVoidedPayments(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	recordVoidedRent(t, server, tenancy)
	recordRent(t, server, tenancy)

	require.Contains(t, readLandlordStatement(t, tenancy), "Rent recorded ₦900,000.00 Rent in arrears ₦300,000.00")
}

func TestStatementIgnoresRentPaidAfterItsMonth(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	advanceToMonth(server, time.February)
	recordRent(t, server, tenancy)

	require.Contains(t, readLandlordStatement(t, tenancy), "Rent recorded ₦0.00 Rent in arrears ₦1,200,000.00")
}

func TestStatementTotalsEqualTheReport(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	createSplitJob(t, server, testserver.BuildTenantJobOptions(tenancy))
	createJobWithSupplierOrder(t, server, buildPropertyJobOptions(tenancy.Landlord, server.CreateProperty(t, tenancy.Landlord)))
	total := getPortfolioReport(t, tenancy.Landlord, time.January, time.January).Total

	require.Contains(t, readLandlordStatement(t, tenancy), fmt.Sprintf("Released for repairs %s Held in escrow %s Refunded %s",
		money.FormatNaira(total.ReleasedKobo), money.FormatNaira(total.HeldKobo), money.FormatNaira(total.RefundedKobo)))
}

func TestStatementNamesWhoApprovedARepair(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	options := testserver.BuildTenantJobOptions(tenancy)
	options.Payer, _ = server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
	createSplitJob(t, server, options)

	require.Contains(t, readLandlordStatement(t, tenancy), "Approved by "+options.Payer.Name+" (issue, quote, extra work)")
}

func TestStatementShowsPhotosBeforeAndAfterARepair(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	server.CreateCompletedJob(t, testserver.BuildTenantJobOptions(tenancy))

	response := downloadJanuaryStatement(t, tenancy.Landlord, tenancy.Property)

	require.Contains(t, response.ReadPDFText(t), "Before After")
	require.Contains(t, string(response.Body), "/Subtype /Image")
}

func TestStatementOmitsPhotosThatWereRemoved(t *testing.T) {
	t.Parallel()
	server, tenancy := createJanuaryTenancy(t)
	server.CreateCompletedJob(t, testserver.BuildTenantJobOptions(tenancy))
	require.NoError(t, os.RemoveAll(server.GetMediaDirectory()))

	require.NotContains(t, readLandlordStatement(t, tenancy), "Before")
}

func TestStatementOfAnOffplatformOwnerCoversOnlyTheirProperties(t *testing.T) {
	t.Parallel()
	server := startServerInJanuary(t)
	manager := server.CreateUser(t, api.RoleManager)
	first, second := server.CreateOffplatformProperty(t, manager), server.CreateOffplatformProperty(t, manager)
	server.CreateProperty(t, manager)

	text := downloadJanuaryStatement(t, manager, second).ReadPDFText(t)

	require.Contains(t, text, "Chief Okafor")
	require.Contains(t, text, fmt.Sprintf("Properties %s; %s Rent recorded", first.Address, second.Address))
}

func TestStatementOfAMemberCoversOnlyTheirProperties(t *testing.T) {
	t.Parallel()
	member, assigned, hidden := createAssignedMember(t, startServerInJanuary(t))

	require.NotContains(t, downloadJanuaryStatement(t, member, assigned).ReadPDFText(t), hidden.Address)
	require.Equal(t, http.StatusNotFound, downloadJanuaryStatement(t, member, hidden).Status)
}

func TestStatementOfALargePortfolioTotalsTheRowsThatItOmits(t *testing.T) {
	t.Parallel()
	landlord := startServerInJanuary(t).CreateUser(t, api.RoleLandlord)
	commitPortfolio(t, landlord, buildNumberedPortfolio(502)).RequireSuccess(t)

	text := downloadJanuaryStatement(t, landlord, listProperties(t, landlord)[0]).ReadPDFText(t)

	require.Contains(t, text, "And 2 more, included in the total.")
	require.Contains(t, text, "Total ₦602,400,000.00")
}

func TestOwnerListStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := server.CreateUser(t, api.RoleManager)
	commitPortfolio(t, manager, "Address;Owner\n1 Yaba;Mrs Bello\n2 Yaba;Chief Okafor\n3 Yaba;Dr Eze").RequireSuccess(t)

	expected := server.CountStatements(func() { manager.Get(t, "/reports/owners?limit=1").RequireSuccess(t) })
	actual := server.CountStatements(func() { manager.Get(t, "/reports/owners?limit=3").RequireSuccess(t) })

	require.Equal(t, expected, actual)
}

func TestOwnersAreGroupedByNameAndPaged(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateUser(t, api.RoleManager)
	commitPortfolio(t, manager, "Address;Owner\n1 Yaba;Mrs Bello\n2 Yaba;Chief Okafor\n3 Yaba;CHIEF OKAFOR\n4 Yaba;").RequireSuccess(t)

	firstPage := testserver.DecodeBody[api.PropertyOwnerPage](t, manager.Get(t, "/reports/owners?limit=2"))
	secondPage := testserver.DecodeBody[api.PropertyOwnerPage](t, manager.Get(t, "/reports/owners?cursor="+*firstPage.NextCursor))

	owners := slices.Concat(firstPage.Items, secondPage.Items)
	require.Equal(t, []int{2, 1, 1}, lo.Map(owners, func(owner api.PropertyOwner, _ int) int { return owner.PropertyCount }))
	require.Equal(t, manager.Name, owners[2].Name)
}
