// Package enrolment applies an accepted or revoked invitation to the lease, org or properties that it concerns.
package enrolment

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/property"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
)

// A team member gets the manager role because it has the portfolio's tabs. It grants no permission.
var requiredRoles = map[api.InvitationKind]api.Role{
	api.InvitationKindTenant:     api.RoleClient,
	api.InvitationKindTeamMember: api.RoleManager,
	api.InvitationKindManager:    api.RoleManager,
	api.InvitationKindOwner:      api.RoleLandlord,
}

// AcceptInvitation gives userID what invitationID offers their email. A repeat changes nothing.
func AcceptInvitation(ctx context.Context, db *database.DB, userID, invitationID uuid.UUID) (api.Invitation, error) {
	return runCommand(ctx, db, invitationID, func(tx *database.Session) error {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return err
		}
		offer, err := invitation.GetReceivedInvitation(tx, userID, invitationID)
		if err != nil {
			return err
		}
		if err := team.LockProperties(tx, offer.PropertyIDs); err != nil {
			return err
		}
		if isChanged, err := invitation.ChangeStatus(tx, offer, api.InvitationStatusAccepted); err != nil || !isChanged {
			return err
		}
		if err := grantOffer(tx, userID, offer); err != nil {
			return err
		}
		if err := user.AddRole(tx, userID, requiredRoles[offer.Kind]); err != nil {
			return err
		}
		return invitation.NotifyInviter(tx, offer)
	})
}

func grantOffer(tx *database.Session, userID uuid.UUID, offer *invitation.Invitation) error {
	switch offer.Kind {
	case api.InvitationKindTenant:
		return lease.ActivateLease(tx, userID, *offer.LeaseID)
	case api.InvitationKindTeamMember:
		return team.AddMember(tx, *offer.OrgID, userID, *offer.Role, offer.PropertyIDs)
	case api.InvitationKindManager:
		return team.AppointManager(tx, userID, offer.PropertyIDs)
	default:
		return property.ClaimOwnership(tx, userID, offer.PropertyIDs[0])
	}
}

// RevokeInvitation withdraws invitationID, and cancels its lease if it has one. A repeat changes nothing.
func RevokeInvitation(ctx context.Context, db *database.DB, userID, invitationID uuid.UUID) (api.Invitation, error) {
	return runCommand(ctx, db, invitationID, func(tx *database.Session) error {
		offer, err := lockSentInvitation(tx, userID, invitationID)
		if err != nil {
			return err
		}
		// A revoked invitation may have been replaced by one to a corrected email, whose lease must stay.
		if offer.Kind == api.InvitationKindTenant && offer.Status != api.InvitationStatusRevoked {
			return lease.CancelInvitedLease(tx, userID, *offer.LeaseID)
		}
		_, err = invitation.ChangeStatus(tx, offer, api.InvitationStatusRevoked)
		return err
	})
}

// lockSentInvitation locks the properties of invitationID, and reads it again under that lock.
func lockSentInvitation(tx *database.Session, userID, invitationID uuid.UUID) (*invitation.Invitation, error) {
	unlockedOffer, err := invitation.GetSentInvitation(tx, userID, invitationID)
	if err != nil {
		return nil, err
	}
	if err := team.LockProperties(tx, unlockedOffer.PropertyIDs); err != nil {
		return nil, err
	}
	return invitation.GetSentInvitation(tx, userID, invitationID)
}

func runCommand(ctx context.Context, db *database.DB, invitationID uuid.UUID, command func(*database.Session) error) (api.Invitation, error) {
	return database.RunCommand(ctx, db, func(tx *database.Session) (api.Invitation, error) {
		if err := command(tx); err != nil {
			return api.Invitation{}, err
		}
		return invitation.DescribeInvitation(tx, invitationID)
	})
}
