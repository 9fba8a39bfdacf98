package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
	"ulofix/server/tests/testserver"
)

func TestWebhookDeliveredThreeTimesAtOnceHoldsOnce(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	var deliveries errgroup.Group
	for range 3 {
		deliveries.Go(func() error { return fixture.Gateway.SucceedCharge(t.Context(), fixture.Reference) })
	}
	require.NoError(t, deliveries.Wait())

	require.Equal(t, totalKobo, fixture.getEscrow(t).BalanceKobo)
	require.Zero(t, fixture.Payer.GetWallet(t).BalanceKobo)
	fixture.RequireLedgerAuditPasses(t)
}

func TestWebhookBeforeGatewayCallReturnsFundsEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	server.Gateway.SetChargeBuilder(func(reference string) payment.Charge {
		assert.NoError(t, server.Gateway.SucceedCharge(t.Context(), reference))
		return payment.Charge{}
	})

	accepted := job.Payer.AcceptQuote(t, job.Quote.ID)

	require.Equal(t, api.EscrowStatusHeld, accepted.Status)
	require.Equal(t, api.ChargeStatusSucceeded, *accepted.Checkout.ChargeStatus)
}

func TestUnsignedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	require.NoError(t, fixture.Gateway.MarkSucceeded(fixture.Reference))

	response := fixture.Anonymous.Post(t, "/webhooks/payments", map[string]string{"reference": fixture.Reference})

	require.Equal(t, http.StatusUnauthorized, response.Status)
	require.Equal(t, api.EscrowStatusPendingPayment, fixture.getEscrow(t).Status)
}

func TestWebhookThatGatewayDoesNotVerifyFundsNothing(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	require.NoError(t, fixture.Gateway.SendWebhook(t.Context(), fixture.Reference))

	require.Equal(t, api.EscrowStatusPendingPayment, fixture.getEscrow(t).Status)
}

func TestWebhookWithUnknownReferenceIsNotRetried(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	reference := payment.NewReference()

	require.NoError(t, server.Gateway.SendWebhook(t.Context(), reference))

	server.RequireWebhooksProcessed(t, reference)
}

func TestStoredWebhookIsRetriedAfterVerifyFails(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	// After this poll the next is 5 minutes away, so only the webhook's retry can fund the escrow.
	fixture.AdvanceClock(t, 10*time.Minute)
	fixture.Gateway.SetMode(fakegateway.ModeUnreachable)
	require.NoError(t, fixture.Gateway.SucceedCharge(t.Context(), fixture.Reference))
	fixture.Gateway.SetMode(fakegateway.ModeHang)

	fixture.AdvanceClock(t, time.Minute)

	require.Equal(t, api.EscrowStatusHeld, fixture.getEscrow(t).Status)
}

func TestSecondPaymentOfOneReferenceIsRefundedToWallet(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.sendPayment(t, totalKobo)

	fixture.sendPayment(t, totalKobo)

	require.Equal(t, totalKobo, fixture.getEscrow(t).BalanceKobo)
	requireRefunded(t, fixture, totalKobo)
}

func TestPaymentOfSupersededAttemptIsRefundedToWallet(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.PayEscrow(t, fixture.retryPayment(t))

	fixture.sendPayment(t, totalKobo)

	requireRefunded(t, fixture, totalKobo)
}

func TestWrongAmountIsRefundedAndCheckoutStaysOpen(t *testing.T) {
	t.Parallel()
	for name, amountKobo := range map[string]money.Kobo{"under": totalKobo - 1, "over": totalKobo + 1} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createCheckout(t)

			fixture.sendPayment(t, amountKobo)

			require.Equal(t, api.CheckoutStatusOpen, fixture.getEscrow(t).Checkout.Status)
			requireRefunded(t, fixture, amountKobo)
		})
	}
}

func TestPaymentAfterExpiryIsRefundedEvenBeforeSweep(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.Clock.Advance(30 * time.Minute)

	fixture.sendPayment(t, totalKobo)

	require.Equal(t, api.JobStatusQuoted, fixture.Client.GetJob(t, fixture.ID).Status)
	requireRefunded(t, fixture, totalKobo)
}

func TestPaymentForCancelledJobIsRefundedToWallet(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.Client.PostJobAction(t, fixture.ID, "cancel", nil).RequireSuccess(t)

	fixture.sendPayment(t, totalKobo)

	requireRefunded(t, fixture, totalKobo)
}

func TestPaymentByRemovedManagerIsRefundedAndClosesCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	options, removeManager := hireManager(t, server)
	fixture := acceptQuote(t, server, server.CreateQuotedJob(t, options))
	removeManager()

	fixture.sendPayment(t, totalKobo)

	require.Equal(t, api.EscrowStatusExpired, fixture.getEscrow(t).Status)
	requireRefunded(t, fixture, totalKobo)
}

func TestPollFundsPaymentWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	require.NoError(t, fixture.Gateway.MarkSucceeded(fixture.Reference))

	fixture.AdvanceClock(t, 15*time.Second)

	require.Equal(t, api.EscrowStatusHeld, fixture.getEscrow(t).Status)
}

func TestPollRefundsPaymentMadeWeeksAfterCheckoutClosed(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.AdvanceClock(t, 20*24*time.Hour)
	require.NoError(t, fixture.Gateway.MarkSucceeded(fixture.Reference))

	fixture.AdvanceClock(t, 41*24*time.Hour)

	requireRefunded(t, fixture, totalKobo)
}

func TestPollRefundsSecondPaymentWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.sendPayment(t, totalKobo)
	require.NoError(t, fixture.Gateway.AddPayment(fixture.Reference, totalKobo))

	fixture.AdvanceClock(t, time.Hour)

	requireRefunded(t, fixture, totalKobo)
}

func requireRefunded(t *testing.T, fixture checkoutFixture, expectedKobo money.Kobo) {
	t.Helper()
	require.Equal(t, expectedKobo, fixture.Payer.GetWallet(t).BalanceKobo)
	require.Equal(t, api.WalletTransactionKindRefund, listWalletTransactions(t, fixture.Payer)[0].Kind)
	require.Equal(t, 1, countNotifications(t, fixture.Payer, "Payment refunded to your wallet"))
	fixture.RequireLedgerAuditPasses(t)
}
