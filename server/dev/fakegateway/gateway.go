// Package fakegateway is an in-memory payment gateway that succeeds, fails or hangs on demand.
package fakegateway

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

// Mode decides what happens to new charges and payouts.
type Mode string

const (
	// ModeSucceed settles at once and sends the signed webhook.
	ModeSucceed Mode = "succeed"
	// ModeFail declines at once and sends the signed webhook.
	ModeFail Mode = "fail"
	// ModeHang accepts the call and never settles.
	ModeHang Mode = "hang"
	// ModeTimeout blocks the call until its context ends.
	ModeTimeout Mode = "timeout"
	// ModeLostResponse settles at once, then returns ErrUnreachable and sends no webhook.
	ModeLostResponse Mode = "lost_response"
	// ModeUnreachable returns ErrUnreachable from every call, Verify included.
	ModeUnreachable Mode = "unreachable"
)

// ErrUnreachable stands for a network failure, after which the caller does not know the outcome.
var ErrUnreachable = errors.New("fake gateway is unreachable")

// Gateway implements payment.Gateway.
type Gateway struct {
	webhookURL    string
	webhookSecret []byte
	deliveries    sync.WaitGroup

	mutex              sync.Mutex
	mode               Mode
	buildCharge        func(reference string) payment.Charge
	recordsByReference map[string]*record
}

// New returns a Gateway in ModeSucceed that posts its webhooks to webhookURL.
func New(webhookURL string) *Gateway {
	return &Gateway{
		webhookURL:         webhookURL,
		webhookSecret:      []byte(rand.Text()),
		mode:               ModeSucceed,
		buildCharge:        func(string) payment.Charge { return payment.Charge{} },
		recordsByReference: map[string]*record{},
	}
}

// GetCheckoutDuration implements payment.Gateway.
func (*Gateway) GetCheckoutDuration() time.Duration { return 30 * time.Minute }

// StartCharge implements payment.Gateway. As with a real gateway, its webhook can arrive before it returns.
func (g *Gateway) StartCharge(ctx context.Context, reference string, _ uuid.UUID, amountKobo money.Kobo) (payment.Charge, error) {
	result, err := g.storeRecord(ctx, &record{reference: reference, amountKobo: amountKobo})
	if err != nil {
		return payment.Charge{}, err
	}
	if result.Status != payment.StatusPending {
		g.deliveries.Go(func() {
			if err := g.SendWebhook(context.WithoutCancel(ctx), reference); err != nil {
				slog.Warn("fake gateway webhook failed", "reference", reference, "error", err)
			}
		})
	}
	g.mutex.Lock()
	buildCharge := g.buildCharge
	g.mutex.Unlock()
	return buildCharge(reference), nil
}

// Payout implements payment.Gateway.
func (g *Gateway) Payout(ctx context.Context, reference string, account api.BankAccount, amountKobo money.Kobo) (payment.Result, error) {
	return g.storeRecord(ctx, &record{reference: reference, amountKobo: amountKobo, payoutAccount: &account})
}

// Verify implements payment.Gateway.
func (g *Gateway) Verify(_ context.Context, reference string) (payment.Result, error) {
	if g.getMode() == ModeUnreachable {
		return payment.Result{}, ErrUnreachable
	}
	return g.GetResult(reference), nil
}

// storeRecord settles created as the mode says, unless its reference is already stored.
func (g *Gateway) storeRecord(ctx context.Context, created *record) (payment.Result, error) {
	mode := g.getMode()
	switch mode {
	case ModeTimeout:
		<-ctx.Done()
		return payment.Result{}, ctx.Err()
	case ModeUnreachable:
		return payment.Result{}, ErrUnreachable
	}

	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.recordsByReference[created.reference] == nil {
		created.applyMode(mode)
		g.recordsByReference[created.reference] = created
	}
	if mode == ModeLostResponse {
		return payment.Result{}, ErrUnreachable
	}
	return g.recordsByReference[created.reference].result, nil
}

func (g *Gateway) getMode() Mode {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.mode
}
