package payments_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestNewWalletIsEmpty(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	require.Equal(t, api.Wallet{MinimumWithdrawalKobo: 1_000 * money.Naira}, client.GetWallet(t))
}

func TestWalletSeparatesAdvanceFromMoneyInEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})

	payMaximumAdvance(t, server, job)

	expected := api.Wallet{
		BalanceKobo:           3_000 * money.Naira,
		EarnedKobo:            3_000 * money.Naira,
		IncomingEscrowKobo:    10_000 * money.Naira,
		MinimumWithdrawalKobo: 1_000 * money.Naira,
	}
	require.Equal(t, expected, job.Artisan.GetWallet(t))
	require.Equal(t, 10_000*money.Naira, job.Payer.GetWallet(t).OutgoingEscrowKobo)
}

func TestWalletTransactionLinksToItsJob(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{Title: "Burst pipe"})

	actual := listWalletTransactions(t, job.Artisan)[0]

	require.Equal(t, "Burst pipe", actual.Title)
	require.Equal(t, "ulofix://jobs/"+job.ID.String(), *actual.Link)
}

func TestListWalletTransactionsRunsSameStatementsForAnyPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	for range 3 {
		artisan.RequestWithdrawal(t, 1_000*money.Naira).RequireSuccess(t)
	}

	expected := server.CountStatements(func() { artisan.Get(t, "/wallet/transactions?limit=1").RequireSuccess(t) })

	require.Equal(t, expected, server.CountStatements(func() { listWalletTransactions(t, artisan) }))
}
