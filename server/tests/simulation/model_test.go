package simulation_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// The business rules, stated again so that a change to the server's constants is noticed.
const (
	checkoutDuration    = 30 * time.Minute
	confirmationPeriod  = 7 * 24 * time.Hour
	withdrawalHold      = 24 * time.Hour
	minimumWithdrawal   = 1_000 * money.Naira
	advanceLimitPercent = 30
)

// model computes every balance from the business rules. From the server it takes only ids,
// and the moment at which a gateway event was noticed, which depends on polling.
type model struct {
	clock clockwork.Clock
	// balances is keyed by the id of a user or an escrow.
	balances map[uuid.UUID]money.Kobo
	// receivedKobo is the part of the gateway's receipts that the server has noticed.
	receivedKobo money.Kobo

	listings    []*listing
	offers      []*offer
	checkouts   map[uuid.UUID]*checkout
	charges     []*charge
	escrows     []*escrow
	advances    []*advance
	withdrawals []*withdrawal

	bankAccounts map[*participant]bankAccount
}

// listing is a job or a material request.
type listing struct {
	id uuid.UUID
	// path is /jobs/{id} or /material-requests/{id}.
	path  string
	isJob bool
	// clients may pay and dispute. The last of them needs nobody's approval.
	clients  []*participant
	isOpen   bool
	checkout *checkout
}

// offer is a quote, a change order or a supplier quote.
type offer struct {
	id         uuid.UUID
	path       string
	listing    *listing
	payee      *participant
	payeeKobo  money.Kobo
	labourKobo money.Kobo
	// supplier is set when the same payment funds an order.
	supplier     *participant
	supplierKobo money.Kobo
	supplierPath string
	// extendedEscrow is set for a change order.
	extendedEscrow *escrow
	hasEnded       bool
}

type checkout struct {
	offer                  *offer
	escrow, supplierEscrow *escrow
	expiresAt              time.Time
	isRestarted            bool
}

type charge struct {
	reference string
	checkout  *checkout
	createdAt time.Time
	// noticedCount is how many of its gateway transactions the server has applied.
	noticedCount int
	hasFailed    bool
}

type escrow struct {
	id           uuid.UUID
	refType      api.RefType
	refID        uuid.UUID
	listing      *listing
	payer, payee *participant
	// status is held also after an advance.
	status                   api.EscrowStatus
	labourKobo, advancedKobo money.Kobo
	openAdvance              *advance
	// hasStarted is true after the first progress update, or after dispatch.
	hasStarted bool
	// finishedAt is when the work was marked done or delivered, or zero.
	finishedAt time.Time
	disputeID  uuid.UUID
	// isClientIdle leaves finished work unconfirmed, so that it reaches an admin's review.
	isClientIdle bool
}

type advance struct {
	id         uuid.UUID
	escrow     *escrow
	amountKobo money.Kobo
}

type withdrawal struct {
	api.CreateWithdrawalRequest
	owner         *participant
	accountNumber string
	status        api.PayoutStatus
}

type bankAccount struct {
	number       string
	blockedUntil time.Time
}

func newModel(clock clockwork.Clock) *model {
	return &model{
		clock:        clock,
		balances:     map[uuid.UUID]money.Kobo{},
		checkouts:    map[uuid.UUID]*checkout{},
		bankAccounts: map[*participant]bankAccount{},
	}
}

func (m *model) isPayable(target *checkout) bool {
	return target.offer.listing.checkout == target && m.clock.Now().Before(target.expiresAt)
}

// applyPayment funds target, or else refunds its payer.
func (m *model) applyPayment(target *checkout, amountKobo money.Kobo) {
	m.receivedKobo += amountKobo
	paid := target.offer
	if !m.isPayable(target) || amountKobo != paid.getTotal() {
		m.balances[target.escrow.payer.ID] += amountKobo
		return
	}
	paid.markEnded()
	paid.listing.isOpen = false
	m.holdFunds(target.escrow, paid.payeeKobo)
	target.escrow.labourKobo += paid.labourKobo
	if target.supplierEscrow != nil {
		m.holdFunds(target.supplierEscrow, paid.supplierKobo)
	}
}

func (m *model) holdFunds(target *escrow, amountKobo money.Kobo) {
	if target.status == api.EscrowStatusPendingPayment {
		m.escrows = append(m.escrows, target)
	}
	m.balances[target.id] += amountKobo
	// Paying a change order returns finished work to the artisan.
	target.status, target.finishedAt = api.EscrowStatusHeld, time.Time{}
}

func (m *model) recordFailure(failed *charge) {
	failed.hasFailed = true
	if target := failed.checkout; m.isPayable(target) && !target.isRestarted {
		target.isRestarted, target.expiresAt = true, m.clock.Now().Add(checkoutDuration)
	}
}

func (m *model) settleEscrow(target *escrow, refundKobo money.Kobo) {
	m.balances[target.payer.ID] += refundKobo
	m.balances[target.payee.ID] += m.balances[target.id] - refundKobo
	m.balances[target.id] = 0
	target.endWork(api.EscrowStatusReleased)
}

// endWork rejects the open advance and closes the checkout of a change order.
func (e *escrow) endWork(status api.EscrowStatus) {
	e.status, e.openAdvance, e.finishedAt = status, nil, time.Time{}
	if e.isJob() {
		e.listing.checkout = nil
	}
}

func (e *escrow) isJob() bool      { return e.refType == api.RefTypeJob }
func (e *escrow) isHeld() bool     { return e.status == api.EscrowStatusHeld }
func (e *escrow) isDisputed() bool { return e.status == api.EscrowStatusDisputed }
func (e *escrow) isFinished() bool { return !e.finishedAt.IsZero() }

func (e *escrow) isAwaitingActiveClient() bool { return e.isFinished() && !e.isClientIdle }

func (e *escrow) buildPath(action string) string {
	return fmt.Sprintf("/%ss/%s/%s", e.refType, e.refID, action)
}

func (o *offer) getTotal() money.Kobo { return o.payeeKobo + o.supplierKobo }

func (o *offer) isOpen() bool {
	if o.extendedEscrow != nil {
		return !o.hasEnded && o.extendedEscrow.isHeld()
	}
	return !o.hasEnded && o.listing.isOpen
}

// markEnded also closes the offer's checkout.
func (o *offer) markEnded() {
	o.hasEnded = true
	if o.hasCheckout() {
		o.listing.checkout = nil
	}
}

func (o *offer) hasCheckout() bool { return o.listing.checkout != nil && o.listing.checkout.offer == o }

func (o *offer) listPayers() []*participant {
	if o.extendedEscrow != nil {
		return []*participant{o.extendedEscrow.payer}
	}
	return o.listing.clients
}
