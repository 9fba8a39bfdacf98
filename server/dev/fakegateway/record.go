package fakegateway

import (
	"fmt"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

// record is the gateway's own account of one charge or payout.
type record struct {
	reference  string
	amountKobo money.Kobo
	// payoutAccount is nil for a charge.
	payoutAccount *api.BankAccount
	result        payment.Result
}

func (r *record) applyMode(mode Mode) {
	r.result.Status = payment.StatusPending
	switch mode {
	case ModeSucceed, ModeLostResponse:
		r.markSucceeded()
	case ModeFail:
		r.markFailed()
	}
}

// markSucceeded lets a declined charge be paid after all. A failed payout is final.
func (r *record) markSucceeded() {
	switch {
	case r.payoutAccount == nil && len(r.result.Transactions) == 0:
		r.addTransaction(r.amountKobo)
	case r.result.Status == payment.StatusPending:
		r.result.Status = payment.StatusSucceeded
	}
}

func (r *record) markFailed() {
	if r.result.Status == payment.StatusPending {
		r.result = payment.Result{Status: payment.StatusFailed, FailureReason: "The bank declined the transfer."}
	}
}

func (r *record) addTransaction(amountKobo money.Kobo) {
	transaction := payment.Transaction{ID: fmt.Sprintf("%s-%d", r.reference, len(r.result.Transactions)+1), AmountKobo: amountKobo}
	r.result = payment.Result{Status: payment.StatusSucceeded, Transactions: append(r.result.Transactions, transaction)}
}
