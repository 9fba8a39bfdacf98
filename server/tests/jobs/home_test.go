package jobs_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/job"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func requireTaskKinds(t *testing.T, server *testserver.Server, caller *testserver.User, side api.Side, expected ...api.HomeTaskKind) {
	t.Helper()
	tasks, err := job.ListHomeTasks(server.NewSession(t), caller.ID, side)
	require.NoError(t, err)
	require.ElementsMatch(t, expected, lo.Map(tasks, func(homeTask api.HomeTask, _ int) api.HomeTaskKind { return homeTask.Kind }))
}

func TestClientsTaskFollowsTheJobToItsRating(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	requireTaskKinds(t, server, quoted.Client, api.SideClient, api.HomeTaskKindCompareQuotes)

	accepted := quoted.Client.AcceptQuote(t, quoted.Quote.ID)
	requireTaskKinds(t, server, quoted.Client, api.SideClient, api.HomeTaskKindFinishPayment)

	server.PayEscrow(t, accepted)
	requireTaskKinds(t, server, quoted.Client, api.SideClient)

	quoted.MarkDone(t)
	requireTaskKinds(t, server, quoted.Client, api.SideClient, api.HomeTaskKindConfirmWork)

	quoted.Client.PostJobAction(t, quoted.ID, "confirm", nil).RequireSuccess(t)
	requireTaskKinds(t, server, quoted.Client, api.SideClient, api.HomeTaskKindRateWork)

	rateJob(t, quoted.Client, quoted.ID)
	requireTaskKinds(t, server, quoted.Client, api.SideClient)
}

func TestUnansweredQuestionIsAClientTask(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	opened := server.CreateOpenJob(t, testserver.JobOptions{})

	askQuestion(t, opened)

	requireTaskKinds(t, server, opened.Client, api.SideClient, api.HomeTaskKindAnswerQuestion)
}

func TestProposalsAreTasksForTheOtherSide(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira)
	proposeVisit(t, server, funded.Client, funded.ID)

	requireTaskKinds(t, server, funded.Client, api.SideClient, api.HomeTaskKindReviewChangeOrder)
	requireTaskKinds(t, server, funded.Artisan, api.SideProfessional, api.HomeTaskKindRespondToVisit, api.HomeTaskKindStartWork)
}

func TestDisputeIsATaskOnlyForTheOtherSide(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})

	done.Client.RaiseDispute(t, done.Escrow.ID).RequireSuccess(t)

	requireTaskKinds(t, server, done.Client, api.SideClient)
	requireTaskKinds(t, server, done.Artisan, api.SideProfessional, api.HomeTaskKindRespondToDispute)
}

func TestQuoteBecomesATenantsTaskOnceApproved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))
	requireTaskKinds(t, server, quoted.Client, api.SideClient)
	requireTaskKinds(t, server, quoted.Payer, api.SideClient)

	quoted.Payer.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionApprove, nil).RequireSuccess(t)

	requireTaskKinds(t, server, quoted.Client, api.SideClient, api.HomeTaskKindCompareQuotes)
}

func TestUpcomingVisitsHoldOnlyAgreedVisits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	agreedID := agreeVisit(t, server, funded)
	proposeVisit(t, server, funded.Artisan, funded.ID)

	for side, caller := range map[api.Side]*testserver.User{api.SideClient: funded.Client, api.SideProfessional: funded.Artisan} {
		visits, err := job.ListUpcomingVisits(server.NewSession(t), caller.ID, side, 5)

		require.NoError(t, err)
		require.Len(t, visits, 1)
		require.Equal(t, agreedID, visits[0].ID)
	}
}
