package backoffice_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestAdvanceQueueShowsRequestWithLimitThatIncludesChangeOrders(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, advance := createRequestedAdvance(t, server, "")
	server.PayEscrow(t, job.Client.AcceptChangeOrder(t, job.Artisan.SendChangeOrder(t, job.ID, 5_000*money.Naira).ID))

	actual := listItems[api.AdvanceCase](t, server.SignInAdmin(t), "/admin/advances")[0]

	require.Equal(t, advance, actual.Advance)
	require.Equal(t, 18_000*money.Naira, actual.Escrow.AmountKobo)
	require.Equal(t, 15_000*money.Naira, actual.LabourKobo)
	require.Equal(t, 4_500*money.Naira, actual.LimitKobo)
}

func TestTwoAdminsApprovingOneAdvanceCreditItOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, advance := createRequestedAdvance(t, server, "")
	operators := []*testserver.Client{server.SignInAdmin(t), server.SignInSecondAdmin(t)}

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response {
		return postDecision(t, operators[index], "advances", advance.ID, "approve", nil)
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, 3_000*money.Naira, job.Artisan.GetWallet(t).BalanceKobo)
	require.Len(t, listAuditEntries(t, server, "approve advance"), 1)
}

func TestRejectedAdvanceShowsReasonAndPaysNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, advance := createRequestedAdvance(t, server, "")

	postDecision(t, server.SignInAdmin(t), "advances", advance.ID, "reject", reason).RequireSuccess(t)

	require.Equal(t, reason.Reason, *job.Artisan.GetJob(t, job.ID).Advances[0].RejectionReason)
	require.Zero(t, job.Artisan.GetWallet(t).BalanceKobo)
}

func TestAuditEntryNamesAdminSubjectAndAmount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, advance := createRequestedAdvance(t, server, "")

	postDecision(t, server.SignInAdmin(t), "advances", advance.ID, "approve", nil).RequireSuccess(t)

	entries := listAuditEntries(t, server, job.ID.String())
	require.Len(t, entries, 1)
	require.Equal(t, devserver.AdminEmail, entries[0].Admin.Email)
	require.Equal(t, advance.AmountKobo, *entries[0].AmountKobo)
}

func TestAuditLogIsAppendOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateArtisan(t)

	for _, statement := range []string{"UPDATE audit_entries SET action = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		require.ErrorContains(t, server.NewSession(t).Exec(statement).Error, "append-only")
	}
}
