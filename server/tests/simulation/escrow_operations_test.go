package simulation_test

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func (e *episode) pickEscrowOfType(refType api.RefType, isReady func(*escrow) bool) *escrow {
	return pickTarget(e, lo.Filter(e.escrows, func(candidate *escrow, _ int) bool { return candidate.refType == refType }), isReady)
}

func isUnstarted(candidate *escrow) bool { return candidate.isHeld() && !candidate.hasStarted }

func isUnfinished(candidate *escrow) bool { return candidate.isHeld() && !candidate.isFinished() }

func (e *episode) requestAdvance() bool {
	target := e.pickEscrowOfType(api.RefTypeJob, isUnstarted)
	if target == nil {
		return false
	}
	caller, availableKobo := e.pickCaller(target.payee), target.labourKobo*advanceLimitPercent/100-target.advancedKobo
	request := api.CreateAdvanceRequest{AmountKobo: max(e.drawBoundaryAmount(1, availableKobo), 1)}
	isAllowed := caller == target.payee && isUnstarted(target) && target.openAdvance == nil && request.AmountKobo <= availableKobo
	response := e.postExpecting(isAllowed, caller.Client, target.buildPath("advances"), request)
	if isAllowed {
		target.openAdvance = &advance{id: testserver.DecodeBody[api.Advance](e.t, response).ID, escrow: target, amountKobo: request.AmountKobo}
		e.advances = append(e.advances, target.openAdvance)
	}
	return isAllowed
}

func (e *episode) decideAdvance() bool {
	isOpen := func(candidate *advance) bool { return candidate.escrow.openAdvance == candidate }
	target := pickTarget(e, e.advances, isOpen)
	if target == nil {
		return false
	}
	isAllowed, path := isOpen(target), fmt.Sprintf("/admin/advances/%s/", target.id)
	if e.drawChance(20) {
		e.postExpecting(isAllowed, e.admin, path+"reject", reason)
	} else if e.postExpecting(isAllowed, e.admin, path+"approve", nil).IsSuccess() {
		target.escrow.advancedKobo += target.amountKobo
		e.balances[target.escrow.id] -= target.amountKobo
		e.balances[target.escrow.payee.ID] += target.amountKobo
	}
	if isAllowed {
		target.escrow.openAdvance = nil
	}
	return isAllowed
}

func (e *episode) advanceWork() bool {
	target := pickTarget(e, e.escrows, isUnfinished)
	return target != nil && e.takeNextStep(target, e.pickCaller(target.payee))
}

// takeNextStep posts progress or dispatches, and after that marks done or delivers.
func (e *episode) takeNextStep(target *escrow, caller *participant) bool {
	var action string
	var body any
	switch {
	case target.isJob() && target.hasStarted:
		action = "mark-done"
	case target.isJob():
		action, body = "progress-updates", api.CreateProgressUpdateRequest{ID: uuid.New(), PhotoID: caller.photoID}
	case target.hasStarted:
		action, body = "deliver", api.DeliverOrderRequest{PhotoID: caller.photoID}
	default:
		action = "dispatch"
	}
	isAllowed := caller == target.payee && target.isHeld() && !target.isFinished()
	if e.postExpecting(isAllowed, caller.Client, target.buildPath(action), body).IsSuccess() {
		target.finishedAt = lo.Ternary(target.hasStarted, e.clock.Now(), time.Time{})
		target.hasStarted = true
	}
	return isAllowed
}

func (e *episode) requestRework() bool {
	target := e.pickEscrowOfType(api.RefTypeJob, (*escrow).isAwaitingActiveClient)
	if target == nil {
		return false
	}
	response := e.postExpecting(target.isFinished(), target.payer.Client, target.buildPath("request-rework"), api.ReworkRequest{Note: "It still drips."})
	target.finishedAt = time.Time{}
	return response.IsSuccess()
}

func (e *episode) confirmWork() bool {
	target := pickTarget(e, e.escrows, (*escrow).isAwaitingActiveClient)
	return target != nil && e.confirmEscrow(target, e.pickCaller(target.listing.clients...))
}

func (e *episode) confirmEscrow(target *escrow, caller *participant) bool {
	isAllowed := caller == target.payer && target.isFinished()
	if e.postExpecting(isAllowed, caller.Client, target.buildPath("confirm"), nil).IsSuccess() {
		e.settleEscrow(target, 0)
	}
	return isAllowed
}

func (e *episode) cancelOrder() bool {
	target := e.pickEscrowOfType(api.RefTypeOrder, isUnstarted)
	if target == nil {
		return false
	}
	caller := e.pickCaller(target.payee)
	isAllowed := caller == target.payee && isUnstarted(target)
	if e.postExpecting(isAllowed, caller.Client, target.buildPath("cancel"), reason).IsSuccess() {
		e.settleEscrow(target, e.balances[target.id])
	}
	return isAllowed
}

func (e *episode) raiseDispute() bool {
	target := pickTarget(e, e.escrows, func(candidate *escrow) bool { return candidate.isHeld() && !candidate.isClientIdle })
	return target != nil && e.disputeEscrow(target, e.pickCaller(target.payee, target.listing.clients[0]))
}

func (e *episode) disputeEscrow(target *escrow, caller *participant) bool {
	isAllowed := target.isHeld() && (caller == target.payee || slices.Contains(target.listing.clients, caller))
	return e.recordDispute(target, e.postExpecting(isAllowed, caller.Client, fmt.Sprintf("/escrows/%s/disputes", target.id), reason))
}

func (e *episode) recordDispute(target *escrow, response *testserver.Response) bool {
	if response.IsSuccess() {
		target.disputeID = testserver.DecodeBody[api.Dispute](e.t, response).ID
		target.endWork(api.EscrowStatusDisputed)
	}
	return response.IsSuccess()
}

func (e *episode) resolveDispute() bool {
	disputed := lo.Filter(e.escrows, func(candidate *escrow, _ int) bool { return candidate.disputeID != uuid.Nil })
	target := pickTarget(e, disputed, (*escrow).isDisputed)
	return target != nil && e.awardClient(target, e.drawBoundaryAmount(0, e.balances[target.id]))
}

func (e *episode) awardClient(target *escrow, awardKobo money.Kobo) bool {
	isAllowed := target.isDisputed() && awardKobo <= e.balances[target.id]
	decision := api.ResolveDisputeRequest{ResolutionKoboToClient: awardKobo, Note: "Decided on the evidence."}
	if e.postExpecting(isAllowed, e.admin, fmt.Sprintf("/admin/disputes/%s/resolve", target.disputeID), decision).IsSuccess() {
		e.settleEscrow(target, awardKobo)
	}
	return isAllowed
}

func (e *episode) reviewUnconfirmedEscrow() bool {
	isOverdue := func(candidate *escrow) bool {
		return candidate.isFinished() && e.clock.Now().Sub(candidate.finishedAt) >= confirmationPeriod
	}
	target := pickTarget(e, e.escrows, isOverdue)
	if target == nil {
		return false
	}
	isAllowed, path := isOverdue(target), fmt.Sprintf("/admin/escrows/%s/", target.id)
	if e.drawChance(30) {
		return e.recordDispute(target, e.postExpecting(isAllowed, e.admin, path+"disputes", reason))
	}
	if e.postExpecting(isAllowed, e.admin, path+"release", nil).IsSuccess() {
		e.settleEscrow(target, 0)
	}
	return isAllowed
}
