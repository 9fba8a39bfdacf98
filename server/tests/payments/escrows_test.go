package payments_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func listEscrows(t *testing.T, caller *testserver.User, query string) (escrowIDs []uuid.UUID, nextCursor *string) {
	t.Helper()
	page := testserver.DecodeBody[api.EscrowPage](t, caller.Get(t, "/escrows?"+query))
	return lo.Map(page.Items, func(item api.Escrow, _ int) uuid.UUID { return item.ID }), page.NextCursor
}

func TestOnlyPayerSeesCheckout(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})

	require.NotNil(t, job.Payer.GetEscrow(t, job.Escrow.ID).Checkout)
	require.Nil(t, job.Artisan.GetEscrow(t, job.Escrow.ID).Checkout)
}

func TestArtisanCannotSeeUnpaidEscrow(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	require.Equal(t, http.StatusNotFound, fixture.Artisan.Get(t, fmt.Sprintf("/escrows/%s", fixture.Escrow.ID)).Status)
}

func TestUnrelatedUserCannotSeeEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})

	response := server.CreateUser(t, api.RoleClient).Get(t, fmt.Sprintf("/escrows/%s", job.Escrow.ID))

	require.Equal(t, http.StatusNotFound, response.Status)
}

func TestRemovedManagerKeepsEscrowThatTheyPaid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	options, removeManager := hireManager(t, server)
	job := server.CreateFundedJob(t, options)

	removeManager()

	require.Equal(t, job.Escrow.ReceiptNumber, job.Payer.GetEscrow(t, job.Escrow.ID).ReceiptNumber)
}

func TestListEscrows(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	earned := server.CreateFundedJob(t, testserver.JobOptions{})
	caller := earned.Artisan
	paid := server.CreateFundedJob(t, testserver.JobOptions{Client: caller})
	acceptQuote(t, server, server.CreateQuotedJob(t, testserver.JobOptions{Client: caller, Artisan: paid.Artisan}))

	t.Run("pages through funded escrows of both sides, newest first", func(t *testing.T) {
		firstIDs, cursor := listEscrows(t, caller, "limit=1")
		secondIDs, lastCursor := listEscrows(t, caller, "limit=1&cursor="+*cursor)

		require.Equal(t, []uuid.UUID{paid.Escrow.ID, earned.Escrow.ID}, append(firstIDs, secondIDs...))
		require.Nil(t, lastCursor)
	})
	t.Run("filters by side", func(t *testing.T) {
		actual, _ := listEscrows(t, caller, "side=professional")

		require.Equal(t, []uuid.UUID{earned.Escrow.ID}, actual)
	})
	t.Run("refuses a malformed cursor", func(t *testing.T) {
		require.Equal(t, "invalid_cursor", caller.Get(t, "/escrows?cursor=malformed").Error.Code)
	})
	t.Run("runs the same statements for any page size", func(t *testing.T) {
		expected := server.CountStatements(func() { listEscrows(t, caller, "limit=1") })

		require.Equal(t, expected, server.CountStatements(func() { listEscrows(t, caller, "limit=100") }))
	})
}
