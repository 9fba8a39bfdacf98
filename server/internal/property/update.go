package property

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/user"
)

// runAction locks propertyID, authorizes action, runs command and describes the result.
func (s *Service) runAction(ctx context.Context, userID, propertyID uuid.UUID, action api.PropertyAction, command func(*database.Session, *Property) error) (api.Property, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Property, error) {
		property, err := lockAuthorizedProperty(tx, userID, propertyID, action)
		if err != nil {
			return api.Property{}, err
		}
		if err := command(tx, property); err != nil {
			return api.Property{}, err
		}
		return DescribeProperty(tx, userID, propertyID)
	})
}

// UpdateProperty changes the fields that request has. Jobs already raised keep their address.
func (s *Service) UpdateProperty(ctx context.Context, userID, propertyID uuid.UUID, request api.UpdatePropertyRequest) (api.Property, error) {
	return s.runAction(ctx, userID, propertyID, api.PropertyActionEdit, func(tx *database.Session, property *Property) error {
		lat, lng := request.Lat, request.Lng
		if lat == nil && lng == nil {
			lat, lng = &property.Lat, &property.Lng
		}
		location, err := ResolveLocation(lo.FromPtrOr(request.Address, property.Address), lat, lng)
		if err != nil {
			return err
		}
		changes := map[string]any{"address": location.Address, "area_name": location.AreaName, "lat": location.Lat, "lng": location.Lng}
		if request.Name != nil {
			changes["name"] = trimOptional(request.Name)
		}
		if ownerName := trimOptional(request.OffplatformOwnerName); ownerName != nil {
			if property.OwnerUserID != nil {
				return errHasOwner
			}
			changes["offplatform_owner_name"] = ownerName
		}
		return tx.Model(property).Updates(changes).Error
	})
}

// SetSpendingLimit sets or removes the job total above which only the owner approves.
func (s *Service) SetSpendingLimit(ctx context.Context, userID, propertyID uuid.UUID, request api.SpendingLimitRequest) (api.Property, error) {
	return s.runAction(ctx, userID, propertyID, api.PropertyActionSetSpendingLimit, func(tx *database.Session, property *Property) error {
		if err := tx.Model(property).Update("spending_limit_kobo", request.SpendingLimitKobo).Error; err != nil {
			return err
		}
		approverIDs, err := ListApproverIDs(tx, propertyID)
		if err != nil {
			return err
		}
		body := property.Address + " no longer has a limit."
		if request.SpendingLimitKobo != nil {
			body = "A job above " + money.FormatNaira(*request.SpendingLimitKobo) + " at " + property.Address + " needs the owner's approval."
		}
		return notification.NotifyUsers(tx, notification.Content{
			Kind:       api.NotificationKindTeam,
			Title:      "A spending limit has changed",
			Body:       body,
			Link:       deeplink.BuildLink(deeplink.Property, propertyID),
			PropertyID: &propertyID,
		}, lo.Without(approverIDs, userID)...)
	})
}

// InviteOwner invites the off-platform owner of propertyID to take ownership, in place of any earlier invitee.
func (s *Service) InviteOwner(ctx context.Context, userID, propertyID uuid.UUID, request api.InviteOwnerRequest) (api.Invitation, error) {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return api.Invitation{}, err
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Invitation, error) {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return api.Invitation{}, err
		}
		if _, err := lockAuthorizedProperty(tx, userID, propertyID, api.PropertyActionInviteOwner); err != nil {
			return api.Invitation{}, err
		}
		return invitation.SendInvitation(tx, invitation.Invitation{
			Kind: api.InvitationKindOwner, Email: email, InviterID: userID, PropertyIDs: database.UUIDArray{propertyID},
		})
	})
}

// ClaimOwnership makes userID the owner of the locked, off-platform propertyID. Its org stays on as hired manager.
func ClaimOwnership(tx *database.Session, userID, propertyID uuid.UUID) error {
	result := tx.Exec("UPDATE properties SET owner_user_id = ?, offplatform_owner_name = NULL WHERE id = ? AND owner_user_id IS NULL", userID, propertyID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errHasOwner
	}
	return result.Error
}
