package backoffice_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func getCase(t *testing.T, server *testserver.Server, escrowID uuid.UUID) api.EscrowCase {
	t.Helper()
	return testserver.DecodeBody[api.EscrowCase](t, server.SignInAdmin(t).Get(t, fmt.Sprintf("/admin/escrows/%s/case", escrowID)))
}

func listEventTitles(escrowCase api.EscrowCase) []string {
	return lo.Map(escrowCase.Timeline, func(event api.CaseEvent, _ int) string { return event.Title })
}

func TestJobCaseHasQuoteTimelinePartiesAndDispute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, dispute := createDisputedJob(t, server, "")

	actual := getCase(t, server, job.Escrow.ID)

	require.Equal(t, job.Quote.Items, actual.Items)
	require.Equal(t, []string{"Issue reported", "Paid into escrow: ₦13,000.00", "Progress update", "Marked as done", "Dispute raised"}, listEventTitles(actual))
	require.Equal(t, []string{job.Client.Phone, job.Artisan.Phone}, []string{actual.Client.Phone, actual.Professional.Phone})
	require.Equal(t, dispute.Reason, actual.Dispute.Reason)
}

func TestOrderCaseHasDeliveryPhotoInTimeline(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})
	purchase.Buyer.RaiseDispute(t, purchase.Escrow.ID).RequireSuccess(t)

	actual := getCase(t, server, purchase.Escrow.ID)

	require.Equal(t, []string{"Paid into escrow: ₦50,000.00", "Dispatched", "Marked as delivered"}, listEventTitles(actual))
	require.NotNil(t, actual.Timeline[2].Photo)
}

func TestAdminReadsThreadOfDisputedEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, _ := createDisputedJob(t, server, "")
	message := api.CreateMessageRequest{ID: uuid.New(), Body: new("It still leaks.")}
	job.Client.Post(t, fmt.Sprintf("/threads/%s/messages", job.Escrow.ID), message).RequireSuccess(t)

	messages := listItems[api.Message](t, server.SignInAdmin(t), fmt.Sprintf("/admin/escrows/%s/messages", job.Escrow.ID))

	require.Equal(t, "It still leaks.", messages[0].Body)
}

func TestCaseMessageStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, _ := createDisputedJob(t, server, "")
	for range 3 {
		message := api.CreateMessageRequest{ID: uuid.New(), Body: new("It still leaks.")}
		job.Client.Post(t, fmt.Sprintf("/threads/%s/messages", job.Escrow.ID), message).RequireSuccess(t)
	}
	operator, path := server.SignInAdmin(t), fmt.Sprintf("/admin/escrows/%s/messages", job.Escrow.ID)

	expected := server.CountStatements(func() { operator.Get(t, path+"?limit=1").RequireSuccess(t) })
	actual := server.CountStatements(func() { operator.Get(t, path+"?limit=3").RequireSuccess(t) })

	require.Equal(t, expected, actual)
}

func TestAdminReadsNeitherCaseNorThreadOfOrdinaryEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})

	for _, resource := range []string{"case", "messages"} {
		response := server.SignInAdmin(t).Get(t, fmt.Sprintf("/admin/escrows/%s/%s", job.Escrow.ID, resource))
		require.Equal(t, "case_not_found", response.Error.Code)
	}
}

func TestResolveDisputeSplitsBalance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, dispute := createDisputedJob(t, server, "")
	decision := api.ResolveDisputeRequest{ResolutionKoboToClient: 4_000 * money.Naira, Note: "Part of the work is sound."}

	postDecision(t, server.SignInAdmin(t), "disputes", dispute.ID, "resolve", decision).RequireSuccess(t)

	require.Equal(t, 4_000*money.Naira, job.Client.GetWallet(t).BalanceKobo)
	require.Equal(t, 9_000*money.Naira, job.Artisan.GetWallet(t).BalanceKobo)
}

func TestResolvedDisputeMovesToResolvedList(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	_, dispute := createDisputedJob(t, server, "")
	operator := server.SignInAdmin(t)

	postDecision(t, operator, "disputes", dispute.ID, "resolve", api.ResolveDisputeRequest{Note: "The work is sound."}).RequireSuccess(t)

	require.Empty(t, listItems[api.DisputeSummary](t, operator, "/admin/disputes"))
	require.Equal(t, dispute.ID, listItems[api.DisputeSummary](t, operator, "/admin/disputes?status=resolved")[0].ID)
}

func TestRefusedDecisionWritesNoAuditEntry(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, dispute := createDisputedJob(t, server, "")
	decision := api.ResolveDisputeRequest{ResolutionKoboToClient: testserver.QuoteTotalKobo + 1, Note: "Refund."}

	response := postDecision(t, server.SignInAdmin(t), "disputes", dispute.ID, "resolve", decision)

	require.Equal(t, http.StatusBadRequest, response.Status)
	require.Empty(t, listAuditEntries(t, server, job.Escrow.ID.String()))
}

func TestEscrowIsNotReviewableBeforeSevenDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})

	server.Clock.Advance(escrow.ConfirmationPeriod - time.Hour)

	operator := server.SignInAdmin(t)
	require.Empty(t, listItems[api.UnconfirmedEscrow](t, operator, "/admin/unconfirmed"))
	require.Equal(t, "not_awaiting_review", postDecision(t, operator, "escrows", job.Escrow.ID, "release", nil).Error.Code)
}

func TestReleaseCompletesUnconfirmedJobAndTellsClient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := createUnconfirmedJob(t, server, "")

	postDecision(t, server.SignInAdmin(t), "escrows", job.Escrow.ID, "release", nil).RequireSuccess(t)

	require.Equal(t, api.JobStatusCompleted, job.Client.GetJob(t, job.ID).Status)
	require.Contains(t, listItems[api.Notification](t, job.Client.Client, "/notifications")[0].Body, "released ₦13,000.00")
}

func TestReleasePaysSupplierOfUnconfirmedOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})
	server.Clock.Advance(escrow.ConfirmationPeriod)

	postDecision(t, server.SignInAdmin(t), "escrows", purchase.Escrow.ID, "release", nil).RequireSuccess(t)

	require.Equal(t, purchase.Quote.TotalKobo, purchase.Supplier.GetWallet(t).BalanceKobo)
}

func TestReleaseAndConfirmationAtOncePayOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := createUnconfirmedJob(t, server, "")
	operator := server.SignInAdmin(t)

	testserver.SendConcurrently(2, func(index int) *testserver.Response {
		if index == 0 {
			return postDecision(t, operator, "escrows", job.Escrow.ID, "release", nil)
		}
		return job.Client.PostJobAction(t, job.ID, "confirm", nil)
	})

	require.Equal(t, testserver.QuoteTotalKobo, job.Artisan.GetWallet(t).BalanceKobo)
}

func TestAdminDisputeMovesUnconfirmedEscrowToDisputeQueue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := createUnconfirmedJob(t, server, "")
	operator := server.SignInAdmin(t)

	postDecision(t, operator, "escrows", job.Escrow.ID, "disputes", reason).RequireSuccess(t)

	require.Empty(t, listItems[api.UnconfirmedEscrow](t, operator, "/admin/unconfirmed"))
	require.Equal(t, job.Escrow.ID, listItems[api.DisputeSummary](t, operator, "/admin/disputes")[0].Escrow.ID)
}
