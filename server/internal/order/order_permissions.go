package order

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// orderAccess is the part that a user has in an order that they can see.
// The job's artisan can follow the order and chat about its delivery, and cannot move its money.
type orderAccess struct {
	// job is empty unless a job's payment funds the order.
	job         jobAccess
	isSupplier  bool
	isPayer     bool
	isConfirmer bool
}

// actionRule says who may take an action, and in which statuses.
type actionRule struct {
	isPermitted func(orderAccess) bool
	statuses    []api.OrderStatus
}

var (
	heldStatuses   = []api.OrderStatus{api.OrderStatusPaid, api.OrderStatusDispatched, api.OrderStatusDelivered}
	fundedStatuses = slices.Concat(heldStatuses, []api.OrderStatus{api.OrderStatusDisputed, api.OrderStatusReceived, api.OrderStatusCancelled})

	actionRules = map[api.OrderAction]actionRule{
		api.OrderActionDispatch:     {orderAccess.canFulfil, []api.OrderStatus{api.OrderStatusPaid}},
		api.OrderActionCancel:       {orderAccess.canFulfil, []api.OrderStatus{api.OrderStatusPaid}},
		api.OrderActionDeliver:      {orderAccess.canFulfil, []api.OrderStatus{api.OrderStatusDispatched}},
		api.OrderActionConfirm:      {orderAccess.canConfirm, []api.OrderStatus{api.OrderStatusDelivered}},
		api.OrderActionRate:         {orderAccess.canRate, []api.OrderStatus{api.OrderStatusReceived}},
		api.OrderActionRaiseDispute: {orderAccess.canDispute, heldStatuses},
		api.OrderActionChat:         {orderAccess.canChat, fundedStatuses},
		api.OrderActionViewReceipt:  {orderAccess.canViewReceipt, fundedStatuses},
	}
	orderActions = slices.Sorted(maps.Keys(actionRules))
)

// getAccess returns the part of userID, or errOrderNotFound if they cannot see the order.
// isPaidByApprover is that of the order's escrow.
func (o *Order) getAccess(session *database.Session, userID uuid.UUID, isPaidByApprover bool) (orderAccess, error) {
	isPayer := userID == o.BuyerID
	if userID == o.SupplierID && o.isFunded() {
		return orderAccess{isSupplier: true}, nil
	}
	if isPayer && o.JobID == nil {
		return orderAccess{isPayer: true, isConfirmer: true}, nil
	}
	job, err := getJobAccess(session, o.JobID, userID)
	if err != nil {
		return orderAccess{}, err
	}
	switch {
	case job.IsArtisan && o.isFunded():
		return orderAccess{job: jobAccess{IsArtisan: true}}, nil
	case job.isClient():
		return orderAccess{job: job, isPayer: isPayer, isConfirmer: lo.Ternary(isPaidByApprover, job.IsApprover, isPayer)}, nil
	}
	return orderAccess{}, errOrderNotFound
}

func (a orderAccess) getSide() api.Side {
	return lo.Ternary(a.isSupplier, api.SideProfessional, api.SideClient)
}

func (a orderAccess) canFulfil() bool { return a.isSupplier }

func (a orderAccess) canConfirm() bool { return a.isConfirmer }

func (a orderAccess) canRate() bool { return a.isSupplier || a.isConfirmer }

func (a orderAccess) canDispute() bool {
	return a.isSupplier || a.isConfirmer || a.job.IsOccupant || a.job.IsRequester || a.job.IsApprover
}

// canChat matches the view thread_members.
func (a orderAccess) canChat() bool {
	return a.isSupplier || a.isConfirmer || a.job.IsRequester || a.job.IsApprover || a.job.IsArtisan
}

func (a orderAccess) canViewReceipt() bool {
	return a.isSupplier || a.isPayer || a.job.IsOnPropertyTeam
}

func (o *Order) authorizeAction(access orderAccess, action api.OrderAction) error {
	rule := actionRules[action]
	switch {
	case !rule.isPermitted(access):
		return errActionDenied
	case slices.Contains(rule.statuses, o.Status):
		return nil
	case o.Status == api.OrderStatusDisputed:
		return errOrderDisputed
	}
	return errOrderStatus
}

// listAllowedActions returns the actions that authorizeAction permits, without a second rating by one of ratedSides.
func (o *Order) listAllowedActions(access orderAccess, ratedSides []api.Side) []api.OrderAction {
	actions := lo.Filter(orderActions, func(action api.OrderAction, _ int) bool { return o.authorizeAction(access, action) == nil })
	if slices.Contains(ratedSides, access.getSide()) {
		return lo.Without(actions, api.OrderActionRate)
	}
	return actions
}
