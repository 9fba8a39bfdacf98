package payments_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/ledgeraudit"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestAuditReportsCorruption(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ statement, expectedProblem string }{
		"wallet balance":      {"UPDATE ledger_accounts SET balance_kobo = balance_kobo + 1 WHERE kind = 'wallet'", "its transfers sum to 200000"},
		"account kind":        {"UPDATE ledger_accounts SET kind = 'wallet'", "the account has no owner"},
		"escrow total":        {"UPDATE escrows SET released_kobo = 0", "but the ledger has {1300000,300000,0,1000000}"},
		"escrow payee":        {"UPDATE escrows SET payee_id = payer_id, payer_id = payee_id", "but the ledger has {1300000,0,0,1000000}"},
		"escrow status":       {"UPDATE escrows SET status = 'released'", "status released disagrees with its funds"},
		"advance status":      {"UPDATE advances SET status = 'rejected'", "the advance paid 0 kobo, but the ledger has 300000"},
		"gateway amount":      {"UPDATE gateway_transactions SET amount_kobo = amount_kobo + 1", "amount_kobo is 1300001, but the ledger has 1300000"},
		"gateway transaction": {"DELETE FROM gateway_transactions", "has no gateway transaction"},
		"withdrawal status":   {"UPDATE wallet_transactions SET status = 'failed' WHERE kind = 'withdrawal'", "the withdrawal requires 100000 kobo, but the ledger has 0"},
		"payout queue":        {"DELETE FROM pending_payouts", "100000 kobo is pending, but 0 is queued"},
		"wallet history":      {"DELETE FROM wallet_transactions WHERE kind = 'advance'", "its history sums to -100000"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := createLedgerHistory(t)
			require.NoError(t, server.NewSession(t).Exec(testCase.statement).Error)

			problems, err := ledgeraudit.AuditLedger(t.Context(), server.DB)

			require.NoError(t, err)
			require.Contains(t, strings.Join(problems, "\n"), testCase.expectedProblem)
		})
	}
}

func TestAuditPassesWhileMoneyMoves(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)

	testserver.SendConcurrently(13, func(int) *testserver.Response {
		response := artisan.RequestWithdrawal(t, 1_000*money.Naira)
		server.RequireLedgerAuditPasses(t)
		return response
	})
}

// createLedgerHistory funds ₦13,000, pays a ₦3,000 advance and leaves a ₦1,000 withdrawal pending.
func createLedgerHistory(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	payMaximumAdvance(t, server, job)
	job.Artisan.SaveBankAccount(t, accountNumber).RequireSuccess(t)
	job.Artisan.RequestWithdrawal(t, 1_000*money.Naira).RequireSuccess(t)
	return server
}
