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
	// ModeHang returns a reference and never settles.
	ModeHang Mode = "hang"
	// ModeTimeout blocks the call until its context ends.
	ModeTimeout Mode = "timeout"
)

// ErrUnknownReference reports a reference that this gateway did not issue.
var ErrUnknownReference = errors.New("reference is unknown to the fake gateway")

type record struct {
	amountKobo money.Kobo
	result     payment.Result
}

// Gateway implements payment.Gateway.
type Gateway struct {
	webhookURL    string
	webhookSecret []byte
	deliveries    sync.WaitGroup

	mutex              sync.Mutex
	mode               Mode
	recordsByReference map[string]*record
}

// New returns a Gateway in ModeSucceed that posts its webhooks to webhookURL.
func New(webhookURL string) *Gateway {
	return &Gateway{
		webhookURL:         webhookURL,
		webhookSecret:      []byte(rand.Text()),
		mode:               ModeSucceed,
		recordsByReference: map[string]*record{},
	}
}

// SetMode applies mode to later calls.
func (g *Gateway) SetMode(mode Mode) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.mode = mode
}

// WaitForWebhooks returns when no webhook is in flight.
func (g *Gateway) WaitForWebhooks() { g.deliveries.Wait() }

// GetCheckoutDuration implements payment.Gateway.
func (*Gateway) GetCheckoutDuration() time.Duration { return 30 * time.Minute }

// StartCharge implements payment.Gateway. As with a real gateway, its webhook can arrive before it returns.
func (g *Gateway) StartCharge(ctx context.Context, _ uuid.UUID, amountKobo money.Kobo) (payment.Charge, error) {
	reference := "FAKE-" + rand.Text()[:12]
	result, err := g.createRecord(ctx, reference, amountKobo)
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
	return payment.Charge{Reference: reference}, nil
}

// Payout implements payment.Gateway.
func (g *Gateway) Payout(ctx context.Context, reference string, _ api.BankAccount, amountKobo money.Kobo) (payment.Result, error) {
	return g.createRecord(ctx, reference, amountKobo)
}

// Verify implements payment.Gateway.
func (g *Gateway) Verify(_ context.Context, reference string) (payment.Result, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if stored, found := g.recordsByReference[reference]; found {
		return stored.result, nil
	}
	return payment.Result{Status: payment.StatusUnknown}, nil
}

// SucceedCharge settles reference and returns after its webhook was answered. It is repeatable.
func (g *Gateway) SucceedCharge(ctx context.Context, reference string) error {
	g.mutex.Lock()
	stored, found := g.recordsByReference[reference]
	if found {
		stored.result = buildResult(ModeSucceed, reference, stored.amountKobo)
	}
	g.mutex.Unlock()
	if !found {
		return ErrUnknownReference
	}
	return g.SendWebhook(ctx, reference)
}

func (g *Gateway) createRecord(ctx context.Context, reference string, amountKobo money.Kobo) (payment.Result, error) {
	g.mutex.Lock()
	if g.mode == ModeTimeout {
		g.mutex.Unlock()
		<-ctx.Done()
		return payment.Result{}, ctx.Err()
	}
	defer g.mutex.Unlock()
	if g.recordsByReference[reference] == nil {
		g.recordsByReference[reference] = &record{amountKobo: amountKobo, result: buildResult(g.mode, reference, amountKobo)}
	}
	return g.recordsByReference[reference].result, nil
}

func buildResult(mode Mode, reference string, amountKobo money.Kobo) payment.Result {
	switch mode {
	case ModeSucceed:
		transaction := payment.Transaction{ID: reference + "-1", AmountKobo: amountKobo}
		return payment.Result{Status: payment.StatusSucceeded, Transactions: []payment.Transaction{transaction}}
	case ModeFail:
		return payment.Result{Status: payment.StatusFailed, FailureReason: "The bank declined the transfer."}
	default:
		return payment.Result{Status: payment.StatusPending}
	}
}
