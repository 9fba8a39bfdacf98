package payments_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/payment"
	"ulofix/server/tests/testserver"
)

func TestAcceptOpensThirtyMinuteCheckout(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	require.Equal(t, api.EscrowStatusPendingPayment, fixture.Escrow.Status)
	require.Equal(t, totalKobo, fixture.Escrow.Checkout.AmountKobo)
	require.Equal(t, api.ChargeStatusPending, *fixture.Escrow.Checkout.ChargeStatus)
	require.Equal(t, 30*time.Minute, fixture.Escrow.Checkout.ExpiresAt.Sub(fixture.Escrow.CreatedAt))
}

func TestFailedPaymentLeavesEscrowPending(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	fixture.failCharge(t, fixture.Reference)
	fixture.failCharge(t, fixture.Reference)

	actual := fixture.getEscrow(t)
	require.Equal(t, api.EscrowStatusPendingPayment, actual.Status)
	require.Equal(t, api.ChargeStatusFailed, *actual.Checkout.ChargeStatus)
	require.Equal(t, 1, countNotifications(t, fixture.Payer, "Payment failed"))
}

func TestRetryAfterFailureFundsSameEscrowWithNewReference(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.failCharge(t, fixture.Reference)

	paid := fixture.PayEscrow(t, fixture.retryPayment(t))

	require.Equal(t, fixture.Escrow.ID, paid.ID)
	require.Equal(t, api.EscrowStatusHeld, paid.Status)
	require.NotEqual(t, fixture.Reference, *paid.GatewayRef)
}

func TestFirstFailureRestartsCheckout(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.AdvanceClock(t, 20*time.Minute)

	fixture.failCharge(t, fixture.Reference)
	fixture.AdvanceClock(t, 25*time.Minute)

	require.Equal(t, api.CheckoutStatusOpen, fixture.getEscrow(t).Checkout.Status)
}

func TestSecondFailureDoesNotRestartCheckout(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	fixture.failCharge(t, fixture.Reference)
	fixture.AdvanceClock(t, 20*time.Minute)

	fixture.failCharge(t, *fixture.retryPayment(t).GatewayRef)
	fixture.AdvanceClock(t, 11*time.Minute)

	require.Equal(t, api.EscrowStatusExpired, fixture.getEscrow(t).Status)
}

func TestUnpaidCheckoutExpiresAndNotifiesPayer(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	fixture.AdvanceClock(t, 30*time.Minute)

	require.Equal(t, api.EscrowStatusExpired, fixture.getEscrow(t).Status)
	require.Equal(t, 1, countNotifications(t, fixture.Payer, "Time to pay ran out"))
}

func TestCheckoutShowsAsClosedBeforeExpirySweep(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)

	fixture.Clock.Advance(30 * time.Minute)

	require.Equal(t, api.CheckoutStatusClosed, fixture.getEscrow(t).Checkout.Status)
}

func TestRetryDoesNotChargeAgainWhenEarlierAttemptSucceeded(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	require.NoError(t, fixture.Gateway.MarkSucceeded(fixture.Reference))
	fixture.Gateway.SetMode(fakegateway.ModeSucceed)

	retried := fixture.retryPayment(t)

	require.Equal(t, api.EscrowStatusHeld, retried.Status)
	require.Equal(t, totalKobo, fixture.Gateway.GetTotals().ReceivedKobo)
}

func TestConcurrentAcceptancesChargeOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	server.Gateway.SetMode(fakegateway.ModeSucceed)

	testserver.SendConcurrently(20, func(int) *testserver.Response {
		return job.Payer.PostQuoteAction(t, job.Quote.ID, api.QuoteActionAccept, nil)
	})
	server.Gateway.WaitForWebhooks()

	require.Equal(t, totalKobo, server.Gateway.GetTotals().ReceivedKobo)
	require.Equal(t, totalKobo, job.Payer.GetWallet(t).OutgoingEscrowKobo)
}

func TestRetryKeepsReferenceThatPayerWasGiven(t *testing.T) {
	t.Parallel()
	chargeBuilders := map[string]func(string) payment.Charge{
		"bank transfer": func(reference string) payment.Charge {
			return payment.Charge{BankTransfer: &api.BankTransferInstructions{BankName: "Wema Bank", AccountNumber: accountNumber, Reference: reference}}
		},
		"payment page": func(reference string) payment.Charge {
			return payment.Charge{CheckoutURL: new("https://pay.ulofix.test/" + reference)}
		},
	}
	for name, buildCharge := range chargeBuilders {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			server.Gateway.SetChargeBuilder(buildCharge)
			fixture := acceptQuote(t, server, server.CreateQuotedJob(t, testserver.JobOptions{}))

			retried := fixture.retryPayment(t)

			actual := payment.Charge{CheckoutURL: retried.Checkout.CheckoutURL, BankTransfer: retried.Checkout.BankTransfer}
			require.Equal(t, buildCharge(fixture.Reference), actual)
		})
	}
}

func TestCheckoutRefusesTwentyFirstAttempt(t *testing.T) {
	t.Parallel()
	fixture := createCheckout(t)
	for range 19 {
		fixture.retryPayment(t)
	}

	response := fixture.Payer.PostQuoteAction(t, fixture.Quote.ID, api.QuoteActionAccept, nil)

	require.Equal(t, "too_many_payment_attempts", response.Error.Code)
}

func TestPaymentCanBeRetriedAfterGatewayTimeout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	server.Gateway.SetMode(fakegateway.ModeTimeout)
	timedOut := job.Payer.PostQuoteAction(t, job.Quote.ID, api.QuoteActionAccept, nil)
	require.Equal(t, http.StatusServiceUnavailable, timedOut.Status)
	server.Gateway.SetMode(fakegateway.ModeHang)

	paid := server.PayEscrow(t, job.Payer.AcceptQuote(t, job.Quote.ID))

	require.Equal(t, api.EscrowStatusHeld, paid.Status)
}

func TestPollFundsChargeWhoseResponseWasLost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	server.Gateway.SetMode(fakegateway.ModeLostResponse)
	require.Equal(t, "gateway_unavailable", job.Payer.PostQuoteAction(t, job.Quote.ID, api.QuoteActionAccept, nil).Error.Code)

	server.AdvanceClock(t, 15*time.Second)

	require.Equal(t, api.JobStatusAccepted, job.Client.GetJob(t, job.ID).Status)
}

func TestWebhookFundsChargeWhoseRequestEndedAfterGatewayCall(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	ctx, endRequest := context.WithCancel(t.Context())
	defer endRequest()
	var startedReference string
	server.Gateway.SetChargeBuilder(func(reference string) payment.Charge {
		startedReference = reference
		endRequest()
		return payment.Charge{}
	})
	_, err := server.Services.Checkouts.StartPayment(ctx, job.Payer.ID, api.CheckoutPurposeQuote, job.Quote.ID)
	require.ErrorIs(t, err, context.Canceled)

	require.NoError(t, server.Gateway.SucceedCharge(t.Context(), startedReference))

	require.Equal(t, api.JobStatusAccepted, job.Client.GetJob(t, job.ID).Status)
}
