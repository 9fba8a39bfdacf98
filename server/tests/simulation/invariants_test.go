package simulation_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/money"
)

// Money from the gateway is left out: a payment retry notices it first, even if it is then refused.
const countTransfersSQL = "SELECT count(*) FROM ledger_transfers WHERE source_id IS NOT NULL"

type accountRow struct {
	ID          uuid.UUID
	BalanceKobo money.Kobo
}

// runChecked runs one operation, then checks the invariants that hold after each.
func (e *episode) runChecked(run func(*episode) bool) (hasSucceeded bool) {
	transferCount := queryDatabase[int](e, countTransfersSQL)
	if hasSucceeded = run(e); !hasSucceeded {
		require.Equal(e.t, transferCount, queryDatabase[int](e, countTransfersSQL), "a refused call moved money")
	}
	e.checkBalances()
	return hasSucceeded
}

func (e *episode) checkBalances() {
	e.server.Gateway.WaitForWebhooks()
	e.observeCharges()
	e.observeWithdrawals()
	actual := map[uuid.UUID]money.Kobo{}
	for _, account := range queryDatabase[[]accountRow](e, "SELECT id, balance_kobo FROM ledger_accounts WHERE balance_kobo <> 0") {
		require.Positive(e.t, account.BalanceKobo, "account %s is negative", account.ID)
		actual[account.ID] = account.BalanceKobo
	}

	payoutKobo := lo.Sum(lo.Values(e.sumPayoutsByAccount()))
	require.Equal(e.t, e.receivedKobo, lo.Sum(lo.Values(actual))+payoutKobo, "money in differs from escrows plus wallets plus payouts")
	require.Equal(e.t, lo.OmitByValues(e.balances, []money.Kobo{0}), actual, "balances differ from the model")
}

// sumPayoutsByAccount counts pending and paid withdrawals, by bank account number.
func (m *model) sumPayoutsByAccount() map[string]money.Kobo {
	totals := map[string]money.Kobo{}
	for _, requested := range m.withdrawals {
		if requested.status != api.PayoutStatusFailed {
			totals[requested.accountNumber] += requested.AmountKobo
		}
	}
	return totals
}

// requireAllMoneyCanLeave ends the episode. The queued webhooks are lost, so polling alone must find
// every payment. Then every funded escrow must reach an end, and every wallet its bank account.
func (e *episode) requireAllMoneyCanLeave() {
	e.logf("settle everything")
	e.setGatewayMode(fakegateway.ModeSucceed)
	for _, requested := range e.withdrawals {
		e.endPayoutAtGateway(requested, e.server.Gateway.MarkSucceeded)
	}
	e.moveClock(maxPolledAge + time.Hour)
	e.server.RunTasks(e.t)
	e.checkBalances()

	for _, funded := range e.escrows {
		e.finishEscrow(funded)
	}
	require.Zero(e.t, queryDatabase[int](e, "SELECT count(*) FROM escrows WHERE funded_at IS NOT NULL AND settled_at IS NULL"), "a funded escrow cannot end")
	for _, owner := range e.users {
		e.closeAccount(owner)
	}
	e.server.RunTasks(e.t)

	e.checkBalances()
	e.server.RequireLedgerAuditPasses(e.t)
	totals := e.server.Gateway.GetTotals()
	require.Equal(e.t, totals.ReceivedKobo, totals.PaidOutKobo, "money that came in never left")
	require.Equal(e.t, e.sumPayoutsByAccount(), totals.PaidOutKoboByAccount, "bank accounts received other amounts than were withdrawn")
}

// finishEscrow takes target to its end by confirmation or by a dispute. No step may be refused.
func (e *episode) finishEscrow(target *escrow) {
	if target.isHeld() && e.drawChance(50) {
		for !target.isFinished() {
			e.takeNextStep(target, target.payee)
		}
		e.confirmEscrow(target, target.payer)
	}
	if target.isHeld() {
		e.disputeEscrow(target, pickAny(e, []*participant{target.payer, target.payee}))
	}
	if target.isDisputed() {
		e.awardClient(target, e.drawAmount(0, e.balances[target.id]))
	}
}
