package order

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// orderRole is the part that a user has in an order.
type orderRole int

const (
	// roleObserver can only view: the job's artisan, or a tenant or team member who did not report the job.
	roleObserver orderRole = iota
	// roleClient is a party on the buying side who cannot release the escrow, such as a tenant.
	roleClient
	roleConfirmer
	roleSupplier
)

// actionRule allows an action to roles while the order is in one of statuses.
type actionRule struct {
	roles    []orderRole
	statuses []api.OrderStatus
}

var (
	partyRoles     = []orderRole{roleClient, roleConfirmer, roleSupplier}
	heldStatuses   = []api.OrderStatus{api.OrderStatusPaid, api.OrderStatusDispatched, api.OrderStatusDelivered}
	fundedStatuses = slices.Concat(heldStatuses, []api.OrderStatus{api.OrderStatusDisputed, api.OrderStatusReceived, api.OrderStatusCancelled})

	actionRules = map[api.OrderAction]actionRule{
		api.OrderActionDispatch:     {[]orderRole{roleSupplier}, []api.OrderStatus{api.OrderStatusPaid}},
		api.OrderActionCancel:       {[]orderRole{roleSupplier}, []api.OrderStatus{api.OrderStatusPaid}},
		api.OrderActionDeliver:      {[]orderRole{roleSupplier}, []api.OrderStatus{api.OrderStatusDispatched}},
		api.OrderActionConfirm:      {[]orderRole{roleConfirmer}, []api.OrderStatus{api.OrderStatusDelivered}},
		api.OrderActionRate:         {[]orderRole{roleConfirmer, roleSupplier}, []api.OrderStatus{api.OrderStatusReceived}},
		api.OrderActionRaiseDispute: {partyRoles, heldStatuses},
		api.OrderActionChat:         {partyRoles, fundedStatuses},
		api.OrderActionViewReceipt:  {partyRoles, fundedStatuses},
	}
)

// getRole returns the role of userID, or errOrderNotFound if they cannot see the order.
// isPaidByApprover is that of the order's escrow.
func (o *Order) getRole(session *database.Session, userID uuid.UUID, isPaidByApprover bool) (orderRole, error) {
	if userID == o.SupplierID && o.isFunded() {
		return roleSupplier, nil
	}
	if userID == o.BuyerID && o.JobID == nil {
		return roleConfirmer, nil
	}
	access, err := getJobAccess(session, o.JobID, userID)
	if err != nil {
		return roleObserver, err
	}
	switch {
	case access.IsArtisan && o.isFunded():
		return roleObserver, nil
	case !access.isClient():
		return roleObserver, errOrderNotFound
	case isPaidByApprover && access.IsApprover, !isPaidByApprover && userID == o.BuyerID:
		return roleConfirmer, nil
	case access.IsRequester, access.IsApprover:
		return roleClient, nil
	}
	return roleObserver, nil
}

func (r orderRole) getSide() api.Side {
	if r == roleSupplier {
		return api.SideProfessional
	}
	return api.SideClient
}

func (o *Order) authorizeAction(role orderRole, action api.OrderAction) error {
	rule := actionRules[action]
	if !slices.Contains(rule.roles, role) {
		return errActionDenied
	}
	if !slices.Contains(rule.statuses, o.Status) {
		return errOrderStatus
	}
	return nil
}

// listAllowedActions returns the actions that authorizeAction permits, without a second rating.
func (o *Order) listAllowedActions(session *database.Session, role orderRole) ([]api.OrderAction, error) {
	actions := lo.Filter(slices.Sorted(maps.Keys(actionRules)), func(action api.OrderAction, _ int) bool {
		return o.authorizeAction(role, action) == nil
	})
	if !slices.Contains(actions, api.OrderActionRate) {
		return actions, nil
	}
	var reviewCount int64
	err := session.Table("reviews").Where("escrow_id = ? AND reviewer_side = ?", o.EscrowID, role.getSide()).Count(&reviewCount).Error
	if reviewCount > 0 {
		actions = lo.Without(actions, api.OrderActionRate)
	}
	return actions, err
}
