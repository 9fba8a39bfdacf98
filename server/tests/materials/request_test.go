package materials_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const nearbyPath = "/material-requests/nearby"

func TestRequestIsShownOnlyToVerifiedSuppliers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	verified := server.CreateSupplier(t)
	unverified := server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier)

	request := server.CreateUser(t, api.RoleClient).RequestMaterials(t, testserver.BuildMaterialRequest(5))

	require.Equal(t, []uuid.UUID{request.ID}, listIDs(t, verified, nearbyPath))
	require.Empty(t, listIDs(t, unverified, nearbyPath))
	require.Equal(t, http.StatusNotFound, unverified.Get(t, fmt.Sprintf("/material-requests/%s", request.ID)).Status)
}

func TestRequestIsHiddenFromSupplierOutOfRange(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)

	request := server.CreateUser(t, api.RoleClient).RequestMaterials(t, buildAbujaRequest())

	require.Empty(t, listIDs(t, supplier, nearbyPath))
	require.Equal(t, http.StatusNotFound, supplier.Get(t, fmt.Sprintf("/material-requests/%s", request.ID)).Status)
}

func TestFeedListsEachInvitationOnceWhateverItsDistance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier, buyer := server.CreateSupplier(t), server.CreateUser(t, api.RoleClient)
	inRange, outOfRange := testserver.BuildMaterialRequest(5), buildAbujaRequest()
	inRange.InvitedSupplierID, outOfRange.InvitedSupplierID = &supplier.ID, &supplier.ID

	buyer.RequestMaterials(t, inRange)
	buyer.RequestMaterials(t, outOfRange)

	firstPage := testserver.DecodeBody[api.MaterialRequestSummaryPage](t, supplier.Get(t, nearbyPath+"?limit=1"))
	require.Equal(t, *outOfRange.ID, firstPage.Items[0].ID)
	require.Equal(t, []uuid.UUID{*inRange.ID}, listIDs(t, supplier, nearbyPath+"?cursor="+*firstPage.NextCursor))
}

func TestRepeatedInvitationNotifiesSupplierOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier, buyer := server.CreateSupplier(t), server.CreateUser(t, api.RoleClient)
	path := fmt.Sprintf("/material-requests/%s/invitations", buyer.RequestMaterials(t, buildAbujaRequest()).ID)

	for range 2 {
		buyer.Post(t, path, api.InviteProfessionalRequest{UserID: supplier.ID}).RequireSuccess(t)
	}

	require.Equal(t, 1, lo.Count(listNotificationTitles(t, supplier), "A buyer asked for your quote"))
}

func TestUnverifiedSupplierCannotBeInvited(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := testserver.BuildMaterialRequest(5)
	request.InvitedSupplierID = &server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier).ID

	response := server.CreateUser(t, api.RoleClient).Post(t, "/material-requests", request)

	require.Equal(t, "supplier_not_found", response.Error.Code)
}

func TestNearbySupplierIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	server.CreateUser(t, api.RoleClient).RequestMaterials(t, testserver.BuildMaterialRequest(5))

	server.RunTasks(t)
	server.RunTasks(t)

	require.Equal(t, 1, lo.Count(listNotificationTitles(t, supplier), "New request near you"))
}

func TestSuppliersOwnRequestIsNotInTheirFeed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)

	supplier.RequestMaterials(t, testserver.BuildMaterialRequest(5))

	require.Empty(t, listIDs(t, supplier, nearbyPath))
}

func TestSupplierGetsAreaAndDistanceInsteadOfAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	request := getRequest(t, purchase.Supplier, purchase.Request.ID)

	require.Contains(t, request.AreaName, "Yaba")
	require.Equal(t, new(0), request.DistanceKm)
	require.Nil(t, request.Address)
	require.Nil(t, request.Lat)
	require.Nil(t, request.Lng)
}

func TestRequestWithoutUsableAddressIsRefusedOnItsField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	buyer := server.CreateUser(t, api.RoleClient)
	addressesByCode := map[string]*string{"address_required": nil, "pin_required": new("7 Unity Close, Lagos")}

	for expectedCode, address := range addressesByCode {
		request := buildAbujaRequest()
		request.Address = address

		response := buyer.Post(t, "/material-requests", request)

		require.Equal(t, expectedCode, response.Error.Code)
		require.NotEmpty(t, response.GetFieldError("address"))
	}
}

func TestConcurrentReplaysCreateOneRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	buyer := server.CreateUser(t, api.RoleClient)
	request := buildAbujaRequest()

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response { return buyer.Post(t, "/material-requests", request) })

	require.Equal(t, 3, testserver.CountSuccesses(responses))
	require.Equal(t, []uuid.UUID{*request.ID}, listIDs(t, buyer, "/material-requests"))
}

func TestRequestIDCannotBeReusedByAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := testserver.BuildMaterialRequest(5)
	server.CreateUser(t, api.RoleClient).RequestMaterials(t, request)

	response := server.CreateUser(t, api.RoleClient).Post(t, "/material-requests", request)

	require.Equal(t, "id_conflict", response.Error.Code)
}

func TestBuyerHasAtMostFiftyOpenRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	buyer := server.CreateUser(t, api.RoleClient)
	for range 50 {
		buyer.RequestMaterials(t, testserver.BuildMaterialRequest(5))
	}

	response := buyer.Post(t, "/material-requests", testserver.BuildMaterialRequest(5))

	require.Equal(t, "too_many_material_requests", response.Error.Code)
}

func TestCancellingRequestDeclinesItsQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	cancelled := testserver.DecodeBody[api.MaterialRequestDetail](t, cancelRequest(t, purchase.Buyer, purchase.Request.ID))

	require.Equal(t, api.MaterialRequestStatusCancelled, cancelled.Status)
	require.Equal(t, api.QuoteStatusDeclined, cancelled.Quotes[0].Status)
	require.Contains(t, listNotificationTitles(t, purchase.Supplier), "Request cancelled")
}

func TestOnlyBuyerCancelsRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	require.Equal(t, http.StatusForbidden, cancelRequest(t, purchase.Supplier, purchase.Request.ID).Status)
	require.Equal(t, http.StatusNotFound, cancelRequest(t, server.CreateUser(t, api.RoleClient), purchase.Request.ID).Status)
}

func TestRequestListsSeparateActiveFromFinished(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	active := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	finished := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: active.Buyer, Supplier: active.Supplier, Item: &active.Item})
	cancelRequest(t, finished.Buyer, finished.Request.ID).RequireSuccess(t)

	for side, viewer := range map[string]*testserver.User{"client": active.Buyer, "professional": active.Supplier} {
		require.Equal(t, []uuid.UUID{active.Request.ID}, listIDs(t, viewer, "/material-requests?state=active&side="+side))
		require.Equal(t, []uuid.UUID{finished.Request.ID}, listIDs(t, viewer, "/material-requests?state=finished&side="+side))
	}
}

func TestRequestListStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	for range 2 {
		server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: first.Buyer, Supplier: first.Supplier, Item: &first.Item})
	}

	requireConstantStatementCount(t, server, first.Buyer, "/material-requests?")
	requireConstantStatementCount(t, server, first.Supplier, "/material-requests?side=professional&")
	requireConstantStatementCount(t, server, first.Supplier, nearbyPath+"?")
}

func TestUnquotedRequestClosesAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	buyer := server.CreateUser(t, api.RoleClient)
	request := buyer.RequestMaterials(t, testserver.BuildMaterialRequest(5))

	server.AdvanceClock(t, 29*24*time.Hour)
	require.Equal(t, api.MaterialRequestStatusOpen, getRequest(t, buyer, request.ID).Status)

	server.AdvanceClock(t, 2*24*time.Hour)
	require.Equal(t, api.MaterialRequestStatusCancelled, getRequest(t, buyer, request.ID).Status)
}
