package materials_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/order"
	"ulofix/server/tests/testserver"
)

func listTasks(t *testing.T, server *testserver.Server, viewer *testserver.User, side api.Side) []api.HomeTask {
	t.Helper()
	tasks, err := order.ListHomeTasks(server.NewSession(t), viewer.ID, side)
	require.NoError(t, err)
	return tasks
}

func listTaskKinds(t *testing.T, server *testserver.Server, viewer *testserver.User, side api.Side) []api.HomeTaskKind {
	t.Helper()
	return lo.Map(listTasks(t, server, viewer, side), func(task api.HomeTask, _ int) api.HomeTaskKind { return task.Kind })
}

func TestQuotedRequestAsksBuyerToCompareQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	expected := api.HomeTask{Kind: api.HomeTaskKindCompareQuotes, Title: "Cement", Count: new(1), Link: fmt.Sprintf("ulofix://material-requests/%s", purchase.Request.ID)}
	require.Equal(t, []api.HomeTask{expected}, listTasks(t, server, purchase.Buyer, api.SideClient))
}

func TestOpenCheckoutAsksBuyerToFinishPayment(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	pending := openCheckout(t, purchase)

	expected := api.HomeTask{Kind: api.HomeTaskKindFinishPayment, Title: "Cement", AmountKobo: new(defaultTotalKobo), Link: fmt.Sprintf("ulofix://checkouts/%s", pending.ID)}
	require.Equal(t, []api.HomeTask{expected}, listTasks(t, server, purchase.Buyer, api.SideClient))
}

func TestPaidOrderAsksOnlySupplierToAct(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindDispatchOrder}, listTaskKinds(t, server, purchase.Supplier, api.SideProfessional))
	require.Empty(t, listTasks(t, server, purchase.Buyer, api.SideClient))
}

func TestDeliveredJobOrderAsksOnlyItsConfirmer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	funded := createJobOrder(t, server, testserver.BuildTenantJobOptions(tenancy))

	funded.DeliverOrder(t)

	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindConfirmReceipt}, listTaskKinds(t, server, tenancy.Landlord, api.SideClient))
	require.Empty(t, listTasks(t, server, tenancy.Tenant, api.SideClient))
	require.Empty(t, listTasks(t, server, funded.artisan, api.SideClient))
}

func TestReceivedOrderAsksForRatingForFourteenDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := createReceivedOrder(t, server)
	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindRateWork}, listTaskKinds(t, server, purchase.Buyer, api.SideClient))

	server.Clock.Advance(14 * 24 * time.Hour)

	require.Empty(t, listTasks(t, server, purchase.Buyer, api.SideClient))
}

func TestDisputeAsksOnlyTheOtherSideToRespond(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	raiseDispute(t, purchase.Buyer, purchase.Escrow.ID).RequireSuccess(t)

	require.Equal(t, []api.HomeTaskKind{api.HomeTaskKindRespondToDispute}, listTaskKinds(t, server, purchase.Supplier, api.SideProfessional))
	require.Empty(t, listTasks(t, server, purchase.Buyer, api.SideClient))
}
