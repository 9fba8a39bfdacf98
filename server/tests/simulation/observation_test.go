package simulation_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/payment"
)

// Ids are time-ordered, so the rows are in the same order as model.charges.
const selectChargesSQL = `
	SELECT reference, status IS NOT DISTINCT FROM 'failed' AS has_failed, count(charge_id) AS transaction_count
	FROM charges LEFT JOIN gateway_transactions ON charge_id = charges.id
	GROUP BY charges.id ORDER BY charges.id`

type chargeRow struct {
	Reference        string
	HasFailed        bool
	TransactionCount int
}

type checkoutRow struct {
	ID, SourceID, PayerID, EscrowID uuid.UUID
	SupplierEscrowID                *uuid.UUID
}

var gatewayStatusByPayoutStatus = map[api.PayoutStatus]payment.Status{
	api.PayoutStatusPaid:   payment.StatusSucceeded,
	api.PayoutStatusFailed: payment.StatusFailed,
}

func queryDatabase[Result any](e *episode, query string, arguments ...any) Result {
	var result Result
	require.NoError(e.t, e.server.NewSession(e.t).Raw(query, arguments...).Scan(&result).Error)
	return result
}

// observeCharges tells the model of new charges, and of the gateway's results that the server has noticed.
func (e *episode) observeCharges() {
	for index, row := range queryDatabase[[]chargeRow](e, selectChargesSQL) {
		if index == len(e.charges) {
			e.charges = append(e.charges, &charge{reference: row.Reference, checkout: e.observeCheckout(row.Reference), createdAt: e.clock.Now()})
		}
		observed := e.charges[index]
		for ; observed.noticedCount < row.TransactionCount; observed.noticedCount++ {
			e.applyPayment(observed.checkout, e.server.Gateway.GetResult(row.Reference).Transactions[observed.noticedCount].AmountKobo)
		}
		if row.HasFailed && !observed.hasFailed {
			e.recordFailure(observed)
		}
	}
}

func (e *episode) observeCheckout(reference string) *checkout {
	row := queryDatabase[checkoutRow](e, "SELECT * FROM checkouts WHERE id = (SELECT checkout_id FROM charges WHERE reference = ?)", reference)
	if known, found := e.checkouts[row.ID]; found {
		return known
	}
	accepted, _ := lo.Find(e.offers, func(candidate *offer) bool { return candidate.id == row.SourceID })
	payer, _ := lo.Find(e.users, func(user *participant) bool { return user.ID == row.PayerID })
	require.True(e.t, accepted.isOpen(), "checkout %s was opened for an offer that had ended", row.ID)

	opened := &checkout{offer: accepted, escrow: accepted.extendedEscrow, expiresAt: e.clock.Now().Add(checkoutDuration)}
	if opened.escrow == nil {
		opened.escrow = e.observeEscrow(row.EscrowID, accepted.listing, payer, accepted.payee)
	}
	if accepted.supplier != nil {
		opened.supplierEscrow = e.observeEscrow(*row.SupplierEscrowID, accepted.listing, payer, accepted.supplier)
	}
	e.checkouts[row.ID], accepted.listing.checkout = opened, opened
	return opened
}

func (e *episode) observeEscrow(escrowID uuid.UUID, parent *listing, payer, payee *participant) *escrow {
	row := queryDatabase[struct {
		RefType api.RefType
		RefID   uuid.UUID
	}](e, "SELECT ref_type, ref_id FROM escrows WHERE id = ?", escrowID)
	return &escrow{
		id: escrowID, refType: row.RefType, refID: row.RefID, listing: parent, payer: payer, payee: payee,
		status: api.EscrowStatusPendingPayment, isClientIdle: e.drawChance(30),
	}
}

// observeWithdrawals tells the model of the payouts that the server has seen end.
func (e *episode) observeWithdrawals() {
	for _, pending := range e.withdrawals {
		if pending.status != api.PayoutStatusPending {
			continue
		}
		pending.status = api.PayoutStatus(queryDatabase[string](e, "SELECT status FROM wallet_transactions WHERE id = ?", pending.ID))
		if expected, hasEnded := gatewayStatusByPayoutStatus[pending.status]; hasEnded {
			require.Equal(e.t, expected, e.server.Gateway.GetResult(pending.ID.String()).Status, "withdrawal %s disagrees with the gateway", pending.ID)
		}
		if pending.status == api.PayoutStatusFailed {
			e.balances[pending.owner.ID] += pending.AmountKobo
		}
	}
}
