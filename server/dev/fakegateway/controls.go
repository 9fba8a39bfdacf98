package fakegateway

import (
	"context"
	"errors"

	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

// ErrUnknownReference reports a reference of which this gateway has no record.
var ErrUnknownReference = errors.New("reference is unknown to the fake gateway")

// Totals is the money that has moved at the gateway, whether or not the server has heard of it.
type Totals struct {
	ReceivedKobo money.Kobo
	PaidOutKobo  money.Kobo
	// PaidOutKoboByAccount is keyed by account number.
	PaidOutKoboByAccount map[string]money.Kobo
}

// SetMode applies mode to later calls.
func (g *Gateway) SetMode(mode Mode) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.mode = mode
}

// SetChargeBuilder gives later charges the checkout URL or bank instructions that buildCharge returns.
// It runs just before StartCharge returns, and may call the gateway.
func (g *Gateway) SetChargeBuilder(buildCharge func(reference string) payment.Charge) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.buildCharge = buildCharge
}

// WaitForWebhooks returns when no webhook is in flight.
func (g *Gateway) WaitForWebhooks() { g.deliveries.Wait() }

// SucceedCharge settles reference and returns after its webhook was answered. It is repeatable.
func (g *Gateway) SucceedCharge(ctx context.Context, reference string) error {
	if err := g.MarkSucceeded(reference); err != nil {
		return err
	}
	return g.SendWebhook(ctx, reference)
}

// MarkSucceeded settles a charge or a pending payout in full, and sends no webhook. It is repeatable.
func (g *Gateway) MarkSucceeded(reference string) error {
	return g.updateRecord(reference, (*record).markSucceeded)
}

// MarkFailed declines a pending charge or payout, and sends no webhook.
func (g *Gateway) MarkFailed(reference string) error {
	return g.updateRecord(reference, (*record).markFailed)
}

// AddPayment records one more transaction of amountKobo on a charge, and sends no webhook.
func (g *Gateway) AddPayment(reference string, amountKobo money.Kobo) error {
	return g.updateRecord(reference, func(stored *record) { stored.addTransaction(amountKobo) })
}

// GetResult returns the record of reference, in any mode.
func (g *Gateway) GetResult(reference string) payment.Result {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if stored, found := g.recordsByReference[reference]; found {
		return stored.result
	}
	return payment.Result{Status: payment.StatusUnknown}
}

// GetTotals sums every transaction and every successful payout.
func (g *Gateway) GetTotals() Totals {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	totals := Totals{PaidOutKoboByAccount: map[string]money.Kobo{}}
	for _, stored := range g.recordsByReference {
		for _, transaction := range stored.result.Transactions {
			totals.ReceivedKobo += transaction.AmountKobo
		}
		if stored.payoutAccount != nil && stored.result.Status == payment.StatusSucceeded {
			totals.PaidOutKobo += stored.amountKobo
			totals.PaidOutKoboByAccount[stored.payoutAccount.AccountNumber] += stored.amountKobo
		}
	}
	return totals
}

func (g *Gateway) updateRecord(reference string, update func(*record)) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	stored, found := g.recordsByReference[reference]
	if !found {
		return ErrUnknownReference
	}
	update(stored)
	return nil
}
