package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/user"
)

var (
	errManagerNotFound = apperror.NewNotFound("manager_not_found", "That manager does not handle any of your properties.")
	errNotOwned        = apperror.NewInvalidField("property_not_owned", "property_ids", "Choose only properties that you own.")
)

// InviteManager offers request.Email the management of properties that userID owns.
// Their present managers keep them until the offer is accepted.
func (s *Service) InviteManager(ctx context.Context, userID uuid.UUID, request api.InviteManagerRequest) (api.Invitation, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Invitation, error) {
		offer, err := prepareInvitation(tx, userID, api.InvitationKindManager, request.Email, request.PropertyIDs)
		if err != nil {
			return api.Invitation{}, err
		}
		if err := lockAllProperties(tx.Where("owner_user_id = ?", userID), offer.PropertyIDs, errNotOwned); err != nil {
			return api.Invitation{}, err
		}
		return invitation.SendInvitation(tx, offer)
	})
}

// AppointManager moves the locked propertyIDs to the org of managerID, who must be locked too.
// Offers of those properties to other managers no longer hold.
func AppointManager(tx *database.Session, managerID uuid.UUID, propertyIDs database.UUIDArray) error {
	org, err := EnsureOrg(tx, managerID)
	if err != nil {
		return err
	}
	addedIDs, err := lockProperties(tx.Where("id = ANY(?) AND manager_org_id IS DISTINCT FROM ?", propertyIDs, org.ID))
	if err != nil {
		return err
	}
	return moveProperties(tx, addedIDs, org.ID)
}

// UpdateManager makes request.PropertyIDs the only properties of userID that the hired orgID manages.
func (s *Service) UpdateManager(ctx context.Context, userID, orgID uuid.UUID, request api.UpdateManagerRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		org, currentIDs, err := lockHiredManager(tx, userID, orgID)
		if err != nil {
			return err
		}
		requestedIDs := lo.Uniq(request.PropertyIDs)
		if err := lockAllProperties(tx.Where("owner_user_id = ?", userID), requestedIDs, errNotOwned); err != nil {
			return err
		}
		removedIDs, addedIDs := lo.Difference(currentIDs, requestedIDs)
		if err := releaseProperties(tx, removedIDs); err != nil || len(addedIDs) == 0 {
			return err
		}
		if err := moveProperties(tx, addedIDs, orgID); err != nil {
			return err
		}
		return notifyTeamChange(tx, "You have more to manage", "A landlord added properties to your portfolio.", org.OwnerUserID)
	})
}

// RemoveManager takes every property of userID from the hired orgID.
func (s *Service) RemoveManager(ctx context.Context, userID, orgID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		_, propertyIDs, err := lockHiredManager(tx, userID, orgID)
		if err != nil {
			return err
		}
		return releaseProperties(tx, propertyIDs)
	})
}

// lockHiredManager locks ownerID and their properties that orgID, which is not their own, manages.
func lockHiredManager(tx *database.Session, ownerID, orgID uuid.UUID) (*Org, []uuid.UUID, error) {
	if _, err := user.LockUser(tx, ownerID); err != nil {
		return nil, nil, err
	}
	org, err := database.GetRow[Org](tx.Where("id = ? AND owner_user_id <> ?", orgID, ownerID), errManagerNotFound)
	if err != nil {
		return nil, nil, err
	}
	propertyIDs, err := lockProperties(tx.Where("owner_user_id = ? AND manager_org_id = ?", ownerID, orgID))
	if err == nil && len(propertyIDs) == 0 {
		return nil, nil, errManagerNotFound
	}
	return org, propertyIDs, err
}

func moveProperties(tx *database.Session, propertyIDs database.UUIDArray, orgID uuid.UUID) error {
	if err := releaseProperties(tx, propertyIDs); err != nil {
		return err
	}
	if err := invitation.RemoveProperties(tx, api.InvitationKindManager, propertyIDs...); err != nil {
		return err
	}
	return tx.Exec("UPDATE properties SET manager_org_id = ? WHERE id = ANY(?)", orgID, propertyIDs).Error
}

// releaseProperties returns the locked propertyIDs to their owner, and ends everyone else's access.
func releaseProperties(tx *database.Session, propertyIDs database.UUIDArray) error {
	var formerUserIDs []uuid.UUID
	err := tx.Table("property_access").Where("property_id = ANY(?) AND role <> 'owner'", propertyIDs).
		Distinct().Pluck("user_id", &formerUserIDs).Error
	if err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM property_assignments WHERE property_id = ANY(?)", propertyIDs).Error; err != nil {
		return err
	}
	if err := invitation.RemoveProperties(tx, api.InvitationKindTeamMember, propertyIDs...); err != nil {
		return err
	}
	err = tx.Exec(`UPDATE properties SET manager_org_id = (SELECT id FROM orgs WHERE owner_user_id = properties.owner_user_id)
		WHERE id = ANY(?)`, propertyIDs).Error
	if err != nil {
		return err
	}
	return notifyTeamChange(tx, "Your portfolio has changed", "A landlord has ended your access to one or more properties.", formerUserIDs...)
}
