package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// advanceClockToExpiry moves the clock to offset from the end of the quote's last day, without running tasks.
func advanceClockToExpiry(server *testserver.Server, quote api.Quote, offset time.Duration) {
	server.Clock.Advance(quote.ValidUntil.AddDays(1).GetStartInstant().Sub(server.Clock.Now()) + offset)
}

func TestPaymentHoldsTheEscrowAndAcceptsTheJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	actual := funded.Client.GetJob(t, funded.ID)

	require.Equal(t, api.JobStatusAccepted, actual.Status)
	require.Equal(t, api.EscrowStatusHeld, actual.Escrow.Status)
	require.Equal(t, testserver.QuoteTotalKobo, actual.Escrow.BalanceKobo)
	require.Equal(t, funded.Quote.ID, *actual.AcceptedQuoteID)
}

func TestJobShowsItsUnpaidEscrowDuringCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	actual := quoted.Client.GetJob(t, quoted.ID)
	require.Equal(t, api.JobStatusQuoted, actual.Status)
	require.Equal(t, api.EscrowStatusPendingPayment, actual.Escrow.Status)
}

func TestFundingDeclinesTheOtherQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	competitor := server.CreateArtisan(t)
	competing := competitor.SendQuote(t, quoted.ID)

	server.PayEscrow(t, quoted.Client.AcceptQuote(t, quoted.Quote.ID))

	require.Equal(t, api.QuoteStatusDeclined, getQuote(t, competitor, competing).Status)
	require.Equal(t, 1, countNotifications(t, competitor, "Quote not chosen"))
}

func TestAcceptingAgainReusesTheCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	first := quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	second := quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	require.Equal(t, first.Checkout.ID, second.Checkout.ID)
}

func TestAcceptingAnotherQuoteExpiresTheFirstEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	first := quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	quoted.Client.AcceptQuote(t, server.CreateArtisan(t).SendQuote(t, quoted.ID).ID)

	require.Equal(t, api.EscrowStatusExpired, quoted.Client.GetEscrow(t, first.ID).Status)
}

func TestArtisanCannotAcceptTheirOwnQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	response := quoted.Artisan.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionAccept, nil)

	requireFailure(t, response, http.StatusForbidden, "not_permitted")
}

func TestQuoteCannotBeWithdrawnDuringCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	response := quoted.Artisan.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionWithdraw, nil)

	requireFailure(t, response, http.StatusConflict, "checkout_open")
}

func TestQuoteAcceptedInItsLastMinutesSurvivesMidnight(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	advanceClockToExpiry(server, quoted.Quote, -5*time.Minute)
	accepted := quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	server.AdvanceClock(t, 10*time.Minute)

	require.Equal(t, api.EscrowStatusHeld, server.PayEscrow(t, accepted).Status)
}

func TestExpiredQuoteIsRefusedBeforeTheSweepRuns(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	advanceClockToExpiry(server, quoted.Quote, time.Second)

	response := quoted.Client.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionAccept, nil)

	requireFailure(t, response, http.StatusConflict, "quote_expired")
}

func TestSweepExpiresAQuoteAndReopensTheJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	server.AdvanceClock(t, 8*day)

	require.Equal(t, api.JobStatusOpen, quoted.Client.GetJob(t, quoted.ID).Status)
	require.Equal(t, 1, countNotifications(t, quoted.Artisan, "Your quote expired"))
}
