package simulation_test

import (
	"errors"
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/payment"
)

// maxPolledAge is how long the server polls a reference. A later payment needs its webhook.
const maxPolledAge = 90 * 24 * time.Hour

var (
	// A repeated value is drawn more often.
	gatewayModes = []fakegateway.Mode{
		fakegateway.ModeHang, fakegateway.ModeHang, fakegateway.ModeHang, fakegateway.ModeSucceed, fakegateway.ModeSucceed,
		fakegateway.ModeSucceed, fakegateway.ModeFail, fakegateway.ModeLostResponse, fakegateway.ModeUnreachable,
	}
	clockJumps = []time.Duration{
		20 * time.Second, 20 * time.Second, 2 * time.Minute, 2 * time.Minute, 5 * time.Minute, 16 * time.Minute,
		16 * time.Minute, checkoutDuration, 3 * time.Hour, withdrawalHold, confirmationPeriod,
	}
	// Zero deliveries is a lost webhook.
	deliveryCounts = []int{0, 1, 1, 1, 2, 3}
)

func (e *episode) pickStartedCharge() *charge {
	started := lo.Filter(e.charges, func(candidate *charge, _ int) bool {
		return e.server.Gateway.GetResult(candidate.reference).Status != payment.StatusUnknown
	})
	return pickTarget(e, started, func(candidate *charge) bool { return e.isPayable(candidate.checkout) })
}

// payCharge pays a reference at the gateway: on time or late, once or again, in full or not.
func (e *episode) payCharge() bool {
	target := e.pickStartedCharge()
	if target == nil || e.clock.Now().Sub(target.createdAt) >= maxPolledAge {
		return false
	}
	amountKobo := target.checkout.offer.getTotal()
	if e.drawChance(15) {
		amountKobo = e.drawBoundaryAmount(1, amountKobo)
	}
	e.logf("   %s receives %d kobo", target.reference, amountKobo)
	require.NoError(e.t, e.server.Gateway.AddPayment(target.reference, amountKobo))
	e.queueWebhooks(target.reference)
	return true
}

func (e *episode) failCharge() bool {
	target := e.pickStartedCharge()
	if target == nil {
		return false
	}
	require.NoError(e.t, e.server.Gateway.MarkFailed(target.reference))
	e.queueWebhooks(target.reference)
	return true
}

func (e *episode) endPayout() bool {
	target := pickTarget(e, e.withdrawals, func(candidate *withdrawal) bool { return candidate.status == api.PayoutStatusPending })
	return target != nil && e.endPayoutAtGateway(target, lo.Ternary(e.drawChance(40), e.server.Gateway.MarkFailed, e.server.Gateway.MarkSucceeded))
}

func (e *episode) endPayoutAtGateway(target *withdrawal, markEnded func(reference string) error) bool {
	reference := target.ID.String()
	if e.server.Gateway.GetResult(reference).Status != payment.StatusPending {
		return false
	}
	require.NoError(e.t, markEnded(reference))
	e.queueWebhooks(reference)
	return true
}

func (e *episode) queueWebhooks(reference string) {
	e.queuedWebhooks = append(e.queuedWebhooks, slices.Repeat([]string{reference}, pickAny(e, deliveryCounts))...)
}

// deliverWebhook takes any queued webhook, so they arrive late and out of order.
func (e *episode) deliverWebhook() bool {
	if len(e.queuedWebhooks) == 0 {
		return false
	}
	index := e.random.IntN(len(e.queuedWebhooks))
	reference := e.queuedWebhooks[index]
	e.queuedWebhooks = slices.Delete(e.queuedWebhooks, index, index+1)
	e.logf("   webhook for %s", reference)

	const countRetriesSQL = "SELECT count(*) FROM payment_webhooks WHERE due_at IS NOT NULL"
	retryCount := queryDatabase[int](e, countRetriesSQL)
	require.NoError(e.t, e.server.Gateway.SendWebhook(e.t.Context(), reference))
	if !e.isGatewayFaulty() {
		require.Equal(e.t, retryCount, queryDatabase[int](e, countRetriesSQL), "the webhook for %s failed with no fault injected", reference)
	}
	return true
}

func (e *episode) changeGatewayMode() bool {
	e.setGatewayMode(pickAny(e, gatewayModes))
	return true
}

func (e *episode) setGatewayMode(mode fakegateway.Mode) {
	e.logf("   gateway mode %s", mode)
	e.gatewayMode = mode
	e.server.Gateway.SetMode(mode)
}

func (e *episode) isGatewayFaulty() bool {
	return e.gatewayMode == fakegateway.ModeLostResponse || e.gatewayMode == fakegateway.ModeUnreachable
}

// advanceClock sometimes runs no task afterwards, as when the worker is down.
func (e *episode) advanceClock() bool {
	e.moveClock(pickAny(e, clockJumps))
	if e.drawChance(25) {
		return true
	}
	for _, definition := range e.server.Worker.Tasks {
		if err := definition.Run(e.t.Context()); !errors.Is(err, fakegateway.ErrUnreachable) {
			require.NoError(e.t, err, "task %s", definition.Name)
		}
	}
	return true
}

func (e *episode) moveClock(duration time.Duration) {
	e.logf("   clock +%s", duration)
	e.server.Clock.Advance(duration)
	e.admin = e.server.SignInAdmin(e.t)
	if duration >= confirmationPeriod {
		for _, user := range e.users {
			e.server.RenewSession(e.t, user.User)
		}
	}
}
