package backoffice_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func decideArtisan(t *testing.T, server *testserver.Server, artisan *testserver.User, decision string) *testserver.Response {
	t.Helper()
	return postDecision(t, server.SignInAdmin(t), "professionals", artisan.ID, "artisan/"+decision, reason)
}

func listPendingProfessionals(t *testing.T, server *testserver.Server) []api.VerificationCase {
	t.Helper()
	return listItems[api.VerificationCase](t, server.SignInAdmin(t), "/admin/professionals")
}

func TestVerificationQueueHasPendingProfessionalWithDocuments(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateArtisan(t)
	supplier := server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier)

	cases := listPendingProfessionals(t, server)

	require.Len(t, cases, 1)
	require.Equal(t, supplier.Email, cases[0].User.Email)
	server.Anonymous.Get(t, strings.TrimPrefix(cases[0].Profile.Documents[0].URL, server.URL)).RequireSuccess(t)
}

func TestRejectionShowsReasonToProfessional(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)

	decideArtisan(t, server, artisan, "reject").RequireSuccess(t)

	profile := testserver.DecodeBody[api.User](t, artisan.Get(t, "/me")).ProfessionalProfiles[0]
	require.Equal(t, api.VerificationRejected, profile.Verification)
	require.Equal(t, reason.Reason, *profile.RejectionReason)
}

func TestVerificationDecisionNotifiesProfessional(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	artisan := server.CreateArtisan(t)

	require.Equal(t, "ulofix://verification/artisan", listItems[api.Notification](t, artisan.Client, "/notifications")[0].Link)
}

func TestResubmissionReturnsRejectedProfessionalToQueue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)
	decideArtisan(t, server, artisan, "reject").RequireSuccess(t)

	artisan.SubmitProfile(t, api.ProfessionalKindArtisan)

	cases := listPendingProfessionals(t, server)
	require.Len(t, cases, 1)
	require.Nil(t, cases[0].Profile.RejectionReason)
}

func TestVerifiedProfessionalCannotBeRejected(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusConflict, decideArtisan(t, server, server.CreateArtisan(t), "reject").Status)
}

func TestRevocationStopsNewQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})
	request := job.Artisan.BuildQuoteRequest(t, job.ID)

	decideArtisan(t, server, job.Artisan, "revoke").RequireSuccess(t)

	require.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, job.Artisan.PostJobAction(t, job.ID, "quotes", request).Status)
}

func TestRevocationWithdrawsQuoteAndClosesItsCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	accepted := job.Client.AcceptQuote(t, job.Quote.ID)

	decideArtisan(t, server, job.Artisan, "revoke").RequireSuccess(t)

	require.Equal(t, api.JobStatusOpen, job.Client.GetJob(t, job.ID).Status)
	require.Equal(t, api.EscrowStatusExpired, job.Client.GetEscrow(t, accepted.ID).Status)
}

func TestRevocationWithdrawsQuoteSentAtTheSameTime(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})
	request, operator := job.Artisan.BuildQuoteRequest(t, job.ID), server.SignInAdmin(t)

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response {
		if index == 0 {
			return postDecision(t, operator, "professionals", job.Artisan.ID, "artisan/revoke", reason)
		}
		return job.Artisan.PostJobAction(t, job.ID, "quotes", request)
	})

	responses[0].RequireSuccess(t)
	require.Zero(t, job.Client.GetJob(t, job.ID).QuoteCount)
}

func TestRevocationWithdrawsSupplierQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	postDecision(t, server.SignInAdmin(t), "professionals", purchase.Supplier.ID, "supplier/revoke", reason).RequireSuccess(t)

	require.Equal(t, http.StatusConflict, purchase.AcceptQuote(t).Status)
}

func TestFundedWorkContinuesAfterRevocation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	decideArtisan(t, server, job.Artisan, "revoke").RequireSuccess(t)

	job.MarkDone(t)
	job.Client.PostJobAction(t, job.ID, "confirm", nil).RequireSuccess(t)

	require.Equal(t, testserver.QuoteTotalKobo, job.Artisan.GetWallet(t).BalanceKobo)
}
