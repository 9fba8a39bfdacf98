package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/user"
)

// maxMemberships bounds both the members of one org and the orgs of one user.
const maxMemberships = 100

var (
	errMemberNotFound  = apperror.NewNotFound("member_not_found", "That person is not on this team.")
	errOwnEmail        = apperror.NewInvalidField("own_email", "email", "That is your own email address.")
	errAlreadyMember   = apperror.NewInvalidField("already_member", "email", "This person is already on your team.")
	errNotManaged      = apperror.NewInvalidField("property_not_managed", "property_ids", "Choose only properties that your team manages.")
	errMembershipLimit = apperror.NewConflict("membership_limit_reached",
		fmt.Sprintf("A team can have up to %[1]d members, and you can join up to %[1]d teams.", maxMemberships))
)

// InviteMember invites request.Email to orgID, which userID must own.
func (s *Service) InviteMember(ctx context.Context, userID, orgID uuid.UUID, request api.InviteMemberRequest) (api.Invitation, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Invitation, error) {
		offer, err := prepareInvitation(tx, userID, api.InvitationKindTeamMember, request.Email, request.PropertyIDs)
		if err != nil {
			return api.Invitation{}, err
		}
		if _, err := LockOwnedOrg(tx, userID, orgID); err != nil {
			return api.Invitation{}, err
		}
		if err := requireNonMember(tx, orgID, offer.Email); err != nil {
			return api.Invitation{}, err
		}
		if err := lockAllProperties(tx.Where("manager_org_id = ?", orgID), offer.PropertyIDs, errNotManaged); err != nil {
			return api.Invitation{}, err
		}
		offer.OrgID, offer.Role = &orgID, &request.Role
		return invitation.SendInvitation(tx, offer)
	})
}

// prepareInvitation locks inviterID and checks the invitee's address.
func prepareInvitation(tx *database.Session, inviterID uuid.UUID, kind api.InvitationKind, emailInput string, propertyIDs []uuid.UUID) (invitation.Invitation, error) {
	email, err := user.NormalizeEmail("email", emailInput)
	if err != nil {
		return invitation.Invitation{}, err
	}
	inviter, err := user.LockActiveUser(tx, inviterID)
	if err != nil {
		return invitation.Invitation{}, err
	}
	if email == inviter.Email {
		return invitation.Invitation{}, errOwnEmail
	}
	return invitation.Invitation{Kind: kind, Email: email, InviterID: inviterID, PropertyIDs: lo.Uniq(propertyIDs)}, nil
}

func requireNonMember(session *database.Session, orgID uuid.UUID, email string) error {
	var matchCount int64
	err := session.Table("org_members").Joins("JOIN users ON users.id = user_id").
		Where("org_id = ? AND email = ?", orgID, email).Count(&matchCount).Error
	if matchCount > 0 {
		return errAlreadyMember
	}
	return err
}

const insertMemberSQL = `
	INSERT INTO org_members (org_id, user_id, role, created_at)
	SELECT @org_id, @user_id, @role, @now
	WHERE (SELECT count(*) FROM org_members WHERE org_id = @org_id) < @limit
		AND (SELECT count(*) FROM org_members WHERE user_id = @user_id) < @limit
	ON CONFLICT (org_id, user_id) DO UPDATE SET role = excluded.role`

// AddMember adds userID to orgID with role on propertyIDs, which must be locked.
func AddMember(tx *database.Session, orgID, userID uuid.UUID, role api.OrgRole, propertyIDs []uuid.UUID) error {
	result := tx.Exec(insertMemberSQL, map[string]any{"org_id": orgID, "user_id": userID, "role": role, "now": tx.Now, "limit": maxMemberships})
	if err := requireAffectedRow(result, errMembershipLimit); err != nil {
		return err
	}
	return replaceAssignments(tx, orgID, userID, propertyIDs)
}

// UpdateMember replaces the role and the properties of memberID in orgID, which userID must own.
func (s *Service) UpdateMember(ctx context.Context, userID, orgID, memberID uuid.UUID, request api.UpdateMemberRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		if _, err := LockOwnedOrg(tx, userID, orgID); err != nil {
			return err
		}
		if err := lockAssignedProperties(tx, orgID, memberID); err != nil {
			return err
		}
		propertyIDs := lo.Uniq(request.PropertyIDs)
		if err := lockAllProperties(tx.Where("manager_org_id = ?", orgID), propertyIDs, errNotManaged); err != nil {
			return err
		}
		result := tx.Exec("UPDATE org_members SET role = ? WHERE org_id = ? AND user_id = ?", request.Role, orgID, memberID)
		if err := requireAffectedRow(result, errMemberNotFound); err != nil {
			return err
		}
		if err := replaceAssignments(tx, orgID, memberID, propertyIDs); err != nil {
			return err
		}
		return notifyTeamChange(tx, "Your team access has changed", "Your role or your properties were updated.", memberID)
	})
}

// RemoveMember removes memberID from orgID. The caller is the org's owner, or the member leaving.
func (s *Service) RemoveMember(ctx context.Context, userID, orgID, memberID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		org, err := lockVisibleOrg(tx, userID, orgID)
		if err != nil {
			return err
		}
		if userID != org.OwnerUserID && userID != memberID {
			return errNotOrgOwner
		}
		if err := lockAssignedProperties(tx, orgID, memberID); err != nil {
			return err
		}
		result := tx.Exec("DELETE FROM org_members WHERE org_id = ? AND user_id = ?", orgID, memberID)
		if err := requireAffectedRow(result, errMemberNotFound); err != nil {
			return err
		}
		if userID == memberID {
			return notifyTeamChange(tx, "A member has left your team", "Check that their properties are still covered.", org.OwnerUserID)
		}
		return notifyTeamChange(tx, "You were removed from a team", "Its properties are no longer in your portfolio.", memberID)
	})
}

func lockAssignedProperties(tx *database.Session, orgID, memberID uuid.UUID) error {
	_, err := lockProperties(tx.Where("id IN (SELECT property_id FROM property_assignments WHERE org_id = ? AND user_id = ?)", orgID, memberID))
	return err
}

func replaceAssignments(tx *database.Session, orgID, memberID uuid.UUID, propertyIDs database.UUIDArray) error {
	if err := tx.Exec("DELETE FROM property_assignments WHERE org_id = ? AND user_id = ?", orgID, memberID).Error; err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO property_assignments (org_id, user_id, property_id)
		SELECT manager_org_id, ?, id FROM properties WHERE manager_org_id = ? AND id = ANY(?)`, memberID, orgID, propertyIDs).Error
}
