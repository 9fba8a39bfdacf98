package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// payoutFixture is an artisan who has withdrawn their whole ₦13,000.
type payoutFixture struct {
	*testserver.Server
	artisan    *testserver.User
	withdrawal api.WalletTransaction
}

func createPayout(t *testing.T, mode fakegateway.Mode) payoutFixture {
	t.Helper()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)
	server.Gateway.SetMode(mode)
	return payoutFixture{server, artisan, testserver.DecodeBody[api.WalletTransaction](t, artisan.RequestWithdrawal(t, totalKobo))}
}

func (f payoutFixture) requirePaidOnce(t *testing.T) {
	t.Helper()
	require.Equal(t, api.PayoutStatusPaid, listWalletTransactions(t, f.artisan)[0].Status)
	require.Equal(t, map[string]money.Kobo{accountNumber: totalKobo}, f.Gateway.GetTotals().PaidOutKoboByAccount)
	require.Zero(t, f.artisan.GetWallet(t).BalanceKobo)
	require.Equal(t, 1, countNotifications(t, f.artisan, "Withdrawal sent"))
	f.RequireLedgerAuditPasses(t)
}

func TestFailedPayoutRestoresBalance(t *testing.T) {
	t.Parallel()
	fixture := createPayout(t, fakegateway.ModeFail)

	require.Equal(t, api.PayoutStatusFailed, fixture.withdrawal.Status)
	require.Equal(t, "The bank declined the transfer.", *fixture.withdrawal.FailureReason)
	require.Equal(t, totalKobo, fixture.artisan.GetWallet(t).BalanceKobo)
	fixture.RequireLedgerAuditPasses(t)
}

func TestPayoutWithUnknownOutcomeLaterPaysOnce(t *testing.T) {
	t.Parallel()
	for _, mode := range []fakegateway.Mode{fakegateway.ModeTimeout, fakegateway.ModeLostResponse} {
		t.Run(string(mode), func(t *testing.T) {
			t.Parallel()
			fixture := createPayout(t, mode)
			require.Equal(t, api.PayoutStatusPending, fixture.withdrawal.Status)
			fixture.Gateway.SetMode(fakegateway.ModeSucceed)

			fixture.AdvanceClock(t, time.Minute)
			fixture.AdvanceClock(t, time.Hour)

			fixture.requirePaidOnce(t)
		})
	}
}

func TestPayoutStaysPendingUntilGatewayAnswers(t *testing.T) {
	t.Parallel()
	fixture := createPayout(t, fakegateway.ModeHang)

	fixture.AdvanceClock(t, 30*24*time.Hour)

	actual := fixture.artisan.GetWallet(t)
	require.Zero(t, actual.BalanceKobo)
	require.Equal(t, totalKobo, actual.PendingWithdrawalKobo)
}

func TestWebhookSettlesPendingPayout(t *testing.T) {
	t.Parallel()
	fixture := createPayout(t, fakegateway.ModeHang)
	require.NoError(t, fixture.Gateway.MarkSucceeded(fixture.withdrawal.ID.String()))

	require.NoError(t, fixture.Gateway.SendWebhook(t.Context(), fixture.withdrawal.ID.String()))

	fixture.requirePaidOnce(t)
}

func TestConcurrentSyncsOfFailedPayoutRestoreBalanceOnce(t *testing.T) {
	t.Parallel()
	fixture := createPayout(t, fakegateway.ModeHang)
	require.NoError(t, fixture.Gateway.MarkFailed(fixture.withdrawal.ID.String()))

	var syncs errgroup.Group
	for range 10 {
		syncs.Go(func() error { return fixture.Services.Wallets.SyncWithdrawal(t.Context(), fixture.withdrawal.ID) })
	}

	require.NoError(t, syncs.Wait())
	require.Equal(t, totalKobo, fixture.artisan.GetWallet(t).BalanceKobo)
}

func TestPayoutRetryIgnoresBankAccountSavedLater(t *testing.T) {
	t.Parallel()
	fixture := createPayout(t, fakegateway.ModeUnreachable)
	fixture.artisan.SaveBankAccount(t, "9999999999").RequireSuccess(t)
	fixture.Gateway.SetMode(fakegateway.ModeSucceed)

	fixture.AdvanceClock(t, time.Minute)

	fixture.requirePaidOnce(t)
}
