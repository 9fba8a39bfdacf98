package property

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var (
	errNotPermitted = apperror.NewForbidden("property_action_not_permitted", "Your role on this property does not allow that.")
	errNotArchived  = apperror.NewConflict("property_not_archived", "This property is not archived.")
	errHasOwner     = apperror.NewConflict("property_has_owner", "This property's owner is already on Ulofix.")
)

var (
	memberActions   = []api.PropertyAction{api.PropertyActionManageUnits, api.PropertyActionReportIssue}
	approverActions = slices.Concat(memberActions, []api.PropertyAction{api.PropertyActionEdit})
	archiveActions  = []api.PropertyAction{api.PropertyActionArchive, api.PropertyActionRestore}
	ownerActions    = slices.Concat(approverActions, archiveActions,
		[]api.PropertyAction{api.PropertyActionSetSpendingLimit, api.PropertyActionHireManager})
	// An org's owner acts for a property's owner who is off-platform.
	offplatformOrgOwnerActions = slices.Concat(approverActions, archiveActions, []api.PropertyAction{api.PropertyActionInviteOwner})
)

func (p *Property) listPermittedActions(role api.PropertyRole) []api.PropertyAction {
	switch {
	case role == api.PropertyRoleOwner:
		return ownerActions
	case role == api.PropertyRoleOrgOwner && p.OwnerUserID == nil:
		return offplatformOrgOwnerActions
	case role == api.PropertyRoleMember:
		return memberActions
	default:
		return approverActions
	}
}

func (p *Property) authorizeAction(role api.PropertyRole, action api.PropertyAction) error {
	switch isRestore := action == api.PropertyActionRestore; {
	case !slices.Contains(p.listPermittedActions(role), action):
		return errNotPermitted
	case isRestore && p.ArchivedAt == nil:
		return errNotArchived
	case !isRestore && p.ArchivedAt != nil:
		return ErrArchived
	default:
		return nil
	}
}

func (p *Property) listAllowedActions(role api.PropertyRole) []api.PropertyAction {
	return lo.Filter(p.listPermittedActions(role), func(action api.PropertyAction, _ int) bool {
		return p.authorizeAction(role, action) == nil
	})
}

// lockAuthorizedProperty locks propertyID for update, and checks that userID may take action on it.
func lockAuthorizedProperty(tx *database.Session, userID, propertyID uuid.UUID, action api.PropertyAction) (*Property, error) {
	property, err := LockPropertyForUpdate(tx, propertyID)
	if err != nil {
		return nil, err
	}
	access, found, err := FindAccess(tx, userID, propertyID)
	if err != nil {
		return nil, err
	}
	if !found {
		return nil, ErrNotFound
	}
	return property, property.authorizeAction(access.Role, action)
}
