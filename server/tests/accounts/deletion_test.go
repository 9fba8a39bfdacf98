package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

const deletionGracePeriod = 14 * 24 * time.Hour

func requestDeletion(t *testing.T, account *testserver.User) *testserver.Response {
	t.Helper()
	return account.Post(t, "/me/deletion-request", api.PasswordRequest{Password: devserver.Password})
}

func listBlockerCodes(t *testing.T, account *testserver.User) []string {
	t.Helper()
	status := testserver.DecodeBody[api.DeletionStatus](t, account.Get(t, "/me/deletion-request"))
	return lo.Map(status.Blockers, func(blocker api.DeletionBlocker, _ int) string { return blocker.Code })
}

func TestDeletionRequiresPassword(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	response := client.Post(t, "/me/deletion-request", api.PasswordRequest{Password: "incorrect"})

	require.NotEmpty(t, response.GetFieldError("password"))
}

func TestDeletionIsBlockedForEveryPartyToHeldEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	for _, party := range []*testserver.User{job.Client, job.Payer, job.Artisan} {
		require.Contains(t, requestDeletion(t, party).Error.Message, "₦13,000.00 is held in escrow")
	}
}

func TestDeletionIsBlockedByDispute(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})
	job.Client.RaiseDispute(t, job.Escrow.ID).RequireSuccess(t)

	require.Equal(t, []string{"escrow_disputed"}, listBlockerCodes(t, job.Client))
}

func TestDeletionIsBlockedByOpenCheckout(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateQuotedJob(t, testserver.JobOptions{})
	job.Client.AcceptQuote(t, job.Quote.ID)

	require.Equal(t, []string{"checkout_open"}, listBlockerCodes(t, job.Artisan))
}

func TestDeletionIsBlockedByPendingWithdrawal(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{}).Artisan
	artisan.SaveBankAccount(t, "0123456789").RequireSuccess(t)
	artisan.RequestWithdrawal(t, 1_000*money.Naira).RequireSuccess(t)

	require.Equal(t, []string{"withdrawal_pending"}, listBlockerCodes(t, artisan))
}

func TestDeletionIsBlockedByBalanceWithNoBankAccount(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{}).Artisan

	require.Equal(t, []string{"bank_account_required"}, listBlockerCodes(t, artisan))
}

func TestDeletionPaysOutBalanceBelowMinimumWithdrawal(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{LabourKobo: 800 * money.Naira}).Artisan
	artisan.SaveBankAccount(t, "0123456789").RequireSuccess(t)

	requestDeletion(t, artisan).RequireSuccess(t)

	require.Equal(t, 800*money.Naira, artisan.GetWallet(t).PendingWithdrawalKobo)
}

func TestDeletionCancelsOpenJobs(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateQuotedJob(t, testserver.JobOptions{})

	requestDeletion(t, job.Client).RequireSuccess(t)

	require.Equal(t, api.JobStatusCancelled, job.Client.GetJob(t, job.ID).Status)
}

func TestDeletionWithdrawsSentQuotes(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateQuotedJob(t, testserver.JobOptions{})

	requestDeletion(t, job.Artisan).RequireSuccess(t)

	require.Equal(t, api.JobStatusOpen, job.Client.GetJob(t, job.ID).Status)
}

func TestDeletionWithdrawsSupplierQuotes(t *testing.T) {
	t.Parallel()
	purchase := testserver.New(t).CreateQuotedRequest(t, testserver.RequestOptions{})

	requestDeletion(t, purchase.Supplier).RequireSuccess(t)

	require.Equal(t, http.StatusConflict, purchase.AcceptQuote(t).Status)
}

func TestPendingDeletionAllowsNoNewJob(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	requestDeletion(t, client).RequireSuccess(t)

	response := client.Post(t, "/jobs", client.BuildJobRequest(t, testserver.JobOptions{}))

	require.Equal(t, "deletion_pending", response.Error.Code)
}

func TestAccountIsKeptUntilGracePeriodEnds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	requestDeletion(t, client).RequireSuccess(t)

	server.AdvanceClock(t, deletionGracePeriod-time.Hour)

	require.Equal(t, http.StatusOK, client.Get(t, "/me").Status)
}

func TestCancelledDeletionKeepsAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	requestDeletion(t, client).RequireSuccess(t)

	client.Delete(t, "/me/deletion-request").RequireSuccess(t)
	server.AdvanceClock(t, deletionGracePeriod)

	require.Equal(t, http.StatusOK, client.Get(t, "/me").Status)
}

func TestErasureWaitsWhileClosingWithdrawalFails(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateCompletedJob(t, testserver.JobOptions{}).Artisan
	artisan.SaveBankAccount(t, "0123456789").RequireSuccess(t)
	server.Gateway.SetMode(fakegateway.ModeFail)
	requestDeletion(t, artisan).RequireSuccess(t)

	server.AdvanceClock(t, deletionGracePeriod)

	balances := artisan.GetWallet(t)
	require.Equal(t, testserver.QuoteTotalKobo, balances.BalanceKobo+balances.PendingWithdrawalKobo)
}
