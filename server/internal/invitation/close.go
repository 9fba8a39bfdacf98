package invitation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// concernsPropertiesSQL takes a kind other than tenant and an array of property ids.
const concernsPropertiesSQL = "is_open AND lease_id IS NULL AND kind = ? AND property_ids && ?"

// DeclineInvitation declines invitationID. A lease stays as it is, so a tenant cannot decline a debt away.
func (s *Service) DeclineInvitation(ctx context.Context, userID, invitationID uuid.UUID) (api.Invitation, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Invitation, error) {
		invitation, err := GetReceivedInvitation(tx, userID, invitationID)
		if err != nil {
			return api.Invitation{}, err
		}
		if err := markDeclined(tx, invitation); err != nil {
			return api.Invitation{}, err
		}
		return DescribeInvitation(tx, invitationID)
	})
}

func markDeclined(tx *database.Session, invitation *Invitation) error {
	isChanged, err := ChangeStatus(tx, invitation, api.InvitationStatusDeclined)
	if err != nil || !isChanged {
		return err
	}
	return NotifyInviter(tx, invitation)
}

// RevokeLeaseInvitations revokes the open invitations to leaseIDs, and changes no lease.
func RevokeLeaseInvitations(tx *database.Session, leaseIDs ...uuid.UUID) error {
	return revokeOpen(tx.Where("lease_id = ANY(?)", database.UUIDArray(leaseIDs)))
}

// RemoveProperties takes propertyIDs out of the open invitations of kind, and revokes any left with none.
func RemoveProperties(tx *database.Session, kind api.InvitationKind, propertyIDs ...uuid.UUID) error {
	var invitations []Invitation
	err := tx.Clauses(database.ForUpdate).Where(concernsPropertiesSQL, kind, database.UUIDArray(propertyIDs)).
		Order("id").Find(&invitations).Error
	if err != nil {
		return err
	}
	for _, invitation := range invitations {
		remainingIDs := lo.Without(invitation.PropertyIDs, propertyIDs...)
		changes := map[string]any{"property_ids": remainingIDs}
		if len(remainingIDs) == 0 {
			changes = map[string]any{"status": api.InvitationStatusRevoked}
		}
		if err := tx.Model(&invitation).Updates(changes).Error; err != nil {
			return err
		}
	}
	return nil
}

// revokeSuperseded keeps a retried or corrected invitation from leaving two open.
func revokeSuperseded(tx *database.Session, replacement Invitation) error {
	switch replacement.Kind {
	case api.InvitationKindTenant:
		return RevokeLeaseInvitations(tx, *replacement.LeaseID)
	case api.InvitationKindOwner:
		return RemoveProperties(tx, replacement.Kind, replacement.PropertyIDs...)
	}
	sameParties := tx.Where("inviter_id = ? AND kind = ? AND email = ?", replacement.InviterID, replacement.Kind, replacement.Email)
	if replacement.Kind == api.InvitationKindManager {
		// An earlier offer of other properties still stands.
		sameParties = sameParties.Where("? @> property_ids", replacement.PropertyIDs)
	}
	return revokeOpen(sameParties)
}

func revokeOpen(query *gorm.DB) error {
	return query.Model(&Invitation{}).Where("is_open").Update("status", api.InvitationStatusRevoked).Error
}

// EraseUser revokes the invitations to and from account, and removes its email from every invitation.
// An invitation that it sent to a tenant belongs to the property, and stays.
func EraseUser(tx *database.Session, account *user.User) error {
	if err := revokeOpen(tx.Where("email = ? OR (inviter_id = ? AND kind <> 'tenant')", account.Email, account.ID)); err != nil {
		return err
	}
	return tx.Model(&Invitation{}).Where("email = ?", account.Email).Update("email", "").Error
}
