package payments_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/wallet"
	"ulofix/server/tests/testserver"
)

func TestWithdrawalPaysSavedBankAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	server.Gateway.SetMode(fakegateway.ModeSucceed)

	withdrawal := testserver.DecodeBody[api.WalletTransaction](t, artisan.RequestWithdrawal(t, 1_000*money.Naira))

	require.Equal(t, api.PayoutStatusPaid, withdrawal.Status)
	require.Equal(t, 12_000*money.Naira, artisan.GetWallet(t).BalanceKobo)
	require.Equal(t, 1_000*money.Naira, server.Gateway.GetTotals().PaidOutKoboByAccount[accountNumber])
}

func TestFiftyConcurrentWithdrawalsPayExactlyTheBalance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	server.Gateway.SetMode(fakegateway.ModeSucceed)

	responses := testserver.SendConcurrently(50, func(int) *testserver.Response { return artisan.RequestWithdrawal(t, 1_000*money.Naira) })

	require.Equal(t, 13, testserver.CountSuccesses(responses))
	require.Equal(t, totalKobo, server.Gateway.GetTotals().PaidOutKobo)
	require.Zero(t, artisan.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}

func TestConcurrentReplaysOfWithdrawalPayOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	server.Gateway.SetMode(fakegateway.ModeSucceed)
	request := api.CreateWithdrawalRequest{ID: uuid.New(), AmountKobo: 10_000 * money.Naira}

	responses := testserver.SendConcurrently(5, func(int) *testserver.Response { return artisan.Post(t, "/wallet/withdrawals", request) })

	require.Equal(t, 5, testserver.CountSuccesses(responses))
	require.Equal(t, request.AmountKobo, server.Gateway.GetTotals().PaidOutKobo)
	require.Equal(t, 3_000*money.Naira, artisan.GetWallet(t).BalanceKobo)
}

func TestWithdrawalRefusesReusedID(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	credit := listWalletTransactions(t, artisan)[0]
	withdrawal := testserver.DecodeBody[api.WalletTransaction](t, artisan.RequestWithdrawal(t, 1_000*money.Naira))
	cases := map[string]struct {
		caller  *testserver.User
		request api.CreateWithdrawalRequest
	}{
		"another amount": {artisan, api.CreateWithdrawalRequest{ID: withdrawal.ID, AmountKobo: 2_000 * money.Naira}},
		"another user":   {server.CreateUser(t, api.RoleClient), api.CreateWithdrawalRequest{ID: withdrawal.ID, AmountKobo: withdrawal.AmountKobo}},
		"id of a credit": {artisan, api.CreateWithdrawalRequest{ID: credit.ID, AmountKobo: credit.AmountKobo}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, "id_conflict", testCase.caller.Post(t, "/wallet/withdrawals", testCase.request).Error.Code)
		})
	}
}

func TestWithdrawalBelowMinimumNamesMinimum(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{LabourKobo: 800 * money.Naira}).Artisan

	response := artisan.RequestWithdrawal(t, 800*money.Naira)

	require.Equal(t, "The minimum withdrawal is ₦1,000.00.", response.GetFieldError("amount_kobo"))
}

func TestWithdrawalAboveBalanceIsRefused(t *testing.T) {
	t.Parallel()
	artisan := createPaidArtisan(t, testserver.New(t), totalKobo)

	require.Equal(t, "insufficient_balance", artisan.RequestWithdrawal(t, totalKobo+1).Error.Code)
}

func TestWithdrawalNeedsBankAccount(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{}).Artisan

	require.Equal(t, "bank_account_required", artisan.RequestWithdrawal(t, totalKobo).Error.Code)
}

func TestPendingDeletionExemptsOnlyWholeBalanceFromMinimum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, 800*money.Naira)
	require.NoError(t, server.NewSession(t).Exec("UPDATE users SET deletion_requested_at = ? WHERE id = ?", server.DB.Now(), artisan.ID).Error)

	require.Equal(t, "withdrawal_below_minimum", artisan.RequestWithdrawal(t, 799*money.Naira).Error.Code)
	artisan.RequestWithdrawal(t, 800*money.Naira).RequireSuccess(t)
}

func TestWithdrawClosingBalancePaysBalanceBelowMinimum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, 800*money.Naira)
	server.Gateway.SetMode(fakegateway.ModeSucceed)

	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return wallet.WithdrawClosingBalance(tx, artisan.ID)
	}))
	server.RunTasks(t)

	require.Equal(t, 800*money.Naira, server.Gateway.GetTotals().PaidOutKobo)
	server.RequireLedgerAuditPasses(t)
}
