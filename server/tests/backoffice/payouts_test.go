package backoffice_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment/banktransfer"
	"ulofix/server/tests/testserver"
)

func markPayoutPaid(t *testing.T, server *testserver.Server, payoutID uuid.UUID) *testserver.Response {
	t.Helper()
	return postDecision(t, server.SignInAdmin(t), "payouts", payoutID, "mark-paid", api.MarkPayoutPaidRequest{BankTransactionID: "NIP0002"})
}

func getLatestTransaction(t *testing.T, account *testserver.User) api.WalletTransaction {
	t.Helper()
	return listItems[api.WalletTransaction](t, account.Client, "/wallet/transactions")[0]
}

func TestWithdrawalQueuesPayoutWithBankAccount(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)

	createClaimedPayout(t, server)

	payout := listItems[api.BankPayout](t, server.SignInAdmin(t), "/admin/payouts?search=okafor")[0]
	require.Equal(t, 5_000*money.Naira, payout.AmountKobo)
	require.Equal(t, "0123456789", payout.BankAccount.AccountNumber)
}

func TestPaidPayoutCompletesWithdrawal(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	artisan, payoutID := createClaimedPayout(t, server)

	markPayoutPaid(t, server, payoutID).RequireSuccess(t)

	require.Equal(t, api.PayoutStatusPaid, getLatestTransaction(t, artisan).Status)
}

func TestFailedPayoutRestoresBalanceAndShowsReason(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	artisan, payoutID := createClaimedPayout(t, server)

	postDecision(t, server.SignInAdmin(t), "payouts", payoutID, "mark-failed", reason).RequireSuccess(t)

	require.Equal(t, testserver.QuoteTotalKobo, artisan.GetWallet(t).BalanceKobo)
	require.Equal(t, reason.Reason, *getLatestTransaction(t, artisan).FailureReason)
}

func TestPaidPayoutCannotBeMarkedFailed(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)
	markPayoutPaid(t, server, payoutID).RequireSuccess(t)

	require.Equal(t, "payout_decided", postDecision(t, server.SignInAdmin(t), "payouts", payoutID, "mark-failed", reason).Error.Code)
}

func TestDecidedPayoutKeepsNoAccountNameOrFullNumber(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)

	markPayoutPaid(t, server, payoutID).RequireSuccess(t)

	account := listItems[api.BankPayout](t, server.SignInAdmin(t), "/admin/payouts?status=paid")[0].BankAccount
	require.Empty(t, account.AccountName)
	require.Equal(t, "******6789", account.AccountNumber)
}

func TestSweepAppliesPayoutDecisionThatWasStoredButNotSynced(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	artisan, payoutID := createClaimedPayout(t, server)
	claimant := testserver.DecodeBody[api.Admin](t, server.SignInAdmin(t).Get(t, "/admin/me"))
	_, err := banktransfer.MarkPayoutFailed(server.NewSession(t), claimant.ID, payoutID, reason.Reason)
	require.NoError(t, err)

	server.RunTasks(t)

	require.Equal(t, testserver.QuoteTotalKobo, artisan.GetWallet(t).BalanceKobo)
}
