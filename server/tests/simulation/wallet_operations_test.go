package simulation_test

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func (e *episode) requestWithdrawal() bool {
	owner := pickAny(e, e.users)
	amountKobo := e.drawBoundaryAmount(minimumWithdrawal-e.drawAmount(0, 1), e.balances[owner.ID])
	return e.withdrawAmount(owner, max(amountKobo, 1))
}

func (e *episode) withdrawAmount(owner *participant, amountKobo money.Kobo) bool {
	account := e.bankAccounts[owner]
	request := api.CreateWithdrawalRequest{ID: uuid.New(), AmountKobo: amountKobo}
	isAllowed := amountKobo >= minimumWithdrawal && amountKobo <= e.balances[owner.ID] && !e.clock.Now().Before(account.blockedUntil)
	if e.postExpecting(isAllowed, owner.Client, "/wallet/withdrawals", request).IsSuccess() {
		e.recordWithdrawal(owner, request)
	}
	return isAllowed
}

// closeAccount requests deletion, which withdraws the whole balance whatever its size.
func (e *episode) closeAccount(owner *participant) {
	e.postExpecting(true, owner.Client, "/me/deletion-request", api.PasswordRequest{Password: devserver.Password})
	if e.balances[owner.ID] > 0 {
		latest := testserver.DecodeBody[api.WalletTransactionPage](e.t, owner.Get(e.t, "/wallet/transactions")).Items[0]
		e.recordWithdrawal(owner, api.CreateWithdrawalRequest{ID: latest.ID, AmountKobo: e.balances[owner.ID]})
	}
}

func (m *model) recordWithdrawal(owner *participant, request api.CreateWithdrawalRequest) {
	m.balances[owner.ID] -= request.AmountKobo
	m.withdrawals = append(m.withdrawals, &withdrawal{request, owner, m.bankAccounts[owner].number, api.PayoutStatusPending})
}

func (e *episode) replayWithdrawal() bool {
	if len(e.withdrawals) == 0 {
		return false
	}
	original := pickAny(e, e.withdrawals)
	caller := e.pickCaller(original.owner)
	return e.postExpecting(caller == original.owner, caller.Client, "/wallet/withdrawals", original.CreateWithdrawalRequest).IsSuccess()
}

func (e *episode) replaceBankAccount() bool {
	e.saveNewBankAccount(pickAny(e, e.users))
	return true
}

func (e *episode) saveNewBankAccount(owner *participant) {
	account := bankAccount{number: fmt.Sprintf("%010d", e.random.Int64N(10_000_000_000))}
	if _, isReplacement := e.bankAccounts[owner]; isReplacement {
		account.blockedUntil = e.clock.Now().Add(withdrawalHold)
	}
	owner.SaveBankAccount(e.t, account.number).RequireSuccess(e.t)
	e.bankAccounts[owner] = account
}
