package jobs_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestCreateQuoteTotalsLabourAndMaterials(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	require.Equal(t, 10_000*money.Naira, quoted.Quote.LabourKobo)
	require.Equal(t, 3_000*money.Naira, quoted.Quote.MaterialsKobo)
	require.Equal(t, 13_000*money.Naira, quoted.Quote.TotalKobo)
}

func TestCreateQuoteRoundsEachLineHalfUpBeforeSumming(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	items := []api.QuoteItemInput{
		{Desc: "Tape", Type: api.LineTypeMaterial, Qty: 1_005, UnitKobo: 100},
		{Desc: "Pipe", Type: api.LineTypeMaterial, Qty: 2_500, UnitKobo: 33_333},
	}

	quoted := server.CreateQuotedJob(t, testserver.JobOptions{Items: items})

	require.Equal(t, money.Kobo(101+83_333), quoted.Quote.TotalKobo)
}

func TestNewQuoteReachesTheClient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	socket := opened.Client.ConnectSocket(t)

	opened.Artisan.SendQuote(t, opened.ID)

	event := testserver.WaitForEvent[map[string]string](t, socket, "job:status")
	require.Equal(t, map[string]string{"job_id": opened.ID.String(), "status": "quoted"}, event)
	require.Equal(t, 1, countNotifications(t, opened.Client, "New quote"))
}

func TestCreateQuoteRejectsInvalidTerms(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	changeByCode := map[string]func(*api.CreateQuoteRequest){
		"total_too_large":         func(request *api.CreateQuoteRequest) { request.Items[1].UnitKobo = money.MaxQuoteTotal },
		"valid_until_past":        func(request *api.CreateQuoteRequest) { request.ValidUntil = request.ValidUntil.AddDays(-8) },
		"supplier_quote_required": func(request *api.CreateQuoteRequest) { request.PaySupplier = new(true) },
		"total_zero": func(request *api.CreateQuoteRequest) {
			request.Items = []api.QuoteItemInput{{Desc: "Washer", Type: api.LineTypeMaterial, Qty: 1, UnitKobo: 100}}
		},
	}

	for code, changeRequest := range changeByCode {
		request := opened.Artisan.BuildQuoteRequest(t, opened.ID)
		changeRequest(&request)

		requireFailure(t, opened.Artisan.PostJobAction(t, opened.ID, "quotes", request), http.StatusBadRequest, code)
	}
}

func TestQuoteReplayReturnsTheStoredQuoteAfterFunding(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	request := opened.Artisan.BuildQuoteRequest(t, opened.ID)
	opened.Artisan.PostJobAction(t, opened.ID, "quotes", request).RequireSuccess(t)
	server.PayEscrow(t, opened.Client.AcceptQuote(t, request.ID))

	replayed := testserver.DecodeBody[api.Quote](t, opened.Artisan.PostJobAction(t, opened.ID, "quotes", request))

	require.Equal(t, api.QuoteStatusAccepted, replayed.Status)
}

func TestCreateQuoteRejectsAnIDReusedWithAnotherPrice(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	request := quoted.Artisan.BuildQuoteRequest(t, quoted.ID, testserver.BuildLabourItem(9_000*money.Naira))
	request.ID = quoted.Quote.ID

	requireFailure(t, quoted.Artisan.PostJobAction(t, quoted.ID, "quotes", request), http.StatusConflict, "id_conflict")
}

func TestArtisanHasOneSentQuoteOnAJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	response := quoted.Artisan.PostJobAction(t, quoted.ID, "quotes", quoted.Artisan.BuildQuoteRequest(t, quoted.ID))

	requireFailure(t, response, http.StatusConflict, "quote_already_sent")
}

func TestArtisanCannotQuoteOnTheirOwnJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	reported := artisan.ReportJob(t, testserver.JobOptions{})

	response := artisan.PostJobAction(t, reported.ID, "quotes", artisan.BuildQuoteRequest(t, reported.ID))

	requireFailure(t, response, http.StatusForbidden, "not_matched")
}

func TestTwelveConcurrentQuotesFillTheLimitOfTen(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})
	artisans := lo.Times(12, func(int) *testserver.User { return server.CreateArtisan(t) })

	responses := testserver.SendConcurrently(12, func(index int) *testserver.Response {
		return artisans[index].PostJobAction(t, opened.ID, "quotes", artisans[index].BuildQuoteRequest(t, opened.ID))
	})

	codes := lo.CountValuesBy(responses, func(response *testserver.Response) string { return response.Error.Code })
	require.Equal(t, map[string]int{"": 10, "quote_limit_reached": 2}, codes)
}

func TestWithdrawingTheLastQuoteReopensTheJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	quoted.Artisan.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionWithdraw, nil).RequireSuccess(t)

	actual := quoted.Client.GetJob(t, quoted.ID)
	require.Equal(t, api.JobStatusOpen, actual.Status)
	require.Zero(t, actual.QuoteCount)
}

func TestRejectedQuoteShowsItsReasonToTheArtisan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	quoted.Client.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionReject, reasonRequest).RequireSuccess(t)

	actual := getQuote(t, quoted.Artisan, quoted.Quote)
	require.Equal(t, api.QuoteStatusDeclined, actual.Status)
	require.Equal(t, "Too expensive.", *actual.RejectionReason)
}
