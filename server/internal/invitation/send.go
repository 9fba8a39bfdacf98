package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

const (
	limitWindow             = 24 * time.Hour
	maxImportedPerWindow    = 10_000
	maxOpenTeamInvitations  = 100
	insertBatchSize         = 1000
	isOpenTeamInvitationSQL = "is_open AND kind IN ('team_member', 'manager') AND inviter_id = ?"
)

var (
	errSenderLimit = apperror.NewRateLimited("invitation_limit_exceeded", "You have sent too many invitations today. Try again tomorrow.")
	errTooManyOpen = apperror.NewConflict("too_many_open_invitations",
		fmt.Sprintf("You have %d invitations waiting. Revoke one before you send another.", maxOpenTeamInvitations))

	senderLimit = ratelimit.Limit{Name: "invitation_sender", MaxAttempts: 300, Window: limitWindow, ExceededError: errSenderLimit}
	// recipientLimit counts by sender and recipient together, so that nobody can block another's invitations.
	recipientLimit = ratelimit.Limit{
		Name: "invitation_recipient", MaxAttempts: 30, Window: limitWindow,
		ExceededError: apperror.NewRateLimited("recipient_limit_exceeded", "You have sent this person too many invitations today. Try again tomorrow."),
	}
	resendLimit = ratelimit.Limit{
		Name: "invitation_resend", MaxAttempts: 3, Window: limitWindow,
		ExceededError: apperror.NewRateLimited("resend_limit_exceeded", "You have resent this invitation 3 times today. Try again tomorrow."),
	}
)

// SendInvitation stores invitation as pending and delivers it, in place of any that it supersedes.
// The caller authorizes it, normalizes Email and locks the inviter with user.LockActiveUser.
func SendInvitation(tx *database.Session, invitation Invitation) (api.Invitation, error) {
	if err := recordSendAttempt(tx, invitation.InviterID, invitation.Email); err != nil {
		return api.Invitation{}, err
	}
	if err := revokeSuperseded(tx, invitation); err != nil {
		return api.Invitation{}, err
	}
	sent, err := createInvitations(tx, []Invitation{invitation})
	if err != nil {
		return api.Invitation{}, err
	}
	var openCount int64
	if err := tx.Model(&Invitation{}).Where(isOpenTeamInvitationSQL, invitation.InviterID).Count(&openCount).Error; err != nil {
		return api.Invitation{}, err
	}
	if openCount > maxOpenTeamInvitations {
		return api.Invitation{}, errTooManyOpen
	}
	return sent[0], nil
}

// SendImportedInvitations stores and delivers the tenants' invitations of one import by inviterID.
func SendImportedInvitations(tx *database.Session, inviterID uuid.UUID, invitations []Invitation) error {
	if len(invitations) == 0 {
		return nil
	}
	var recentCount int64
	err := tx.Model(&Invitation{}).
		Where("inviter_id = ? AND kind = 'tenant' AND created_at > ?", inviterID, tx.Now.Add(-limitWindow)).
		Count(&recentCount).Error
	if err != nil {
		return err
	}
	if int(recentCount)+len(invitations) > maxImportedPerWindow {
		return errSenderLimit
	}
	for _, batch := range lo.Chunk(invitations, insertBatchSize) {
		if _, err := createInvitations(tx, batch); err != nil {
			return err
		}
	}
	return nil
}

// ResendInvitation delivers invitationID again in the name of userID. A declined one becomes pending.
func (s *Service) ResendInvitation(ctx context.Context, userID, invitationID uuid.UUID) (api.Invitation, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Invitation, error) {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return api.Invitation{}, err
		}
		invitation, err := GetSentInvitation(tx, userID, invitationID)
		if err != nil {
			return api.Invitation{}, err
		}
		if err := reopenInvitation(tx, userID, invitation); err != nil {
			return api.Invitation{}, err
		}
		sent, err := deliverInvitations(tx, database.UUIDArray{invitationID})
		return lo.FirstOrEmpty(sent), err
	})
}

func reopenInvitation(tx *database.Session, senderID uuid.UUID, invitation *Invitation) error {
	if _, err := ChangeStatus(tx, invitation, api.InvitationStatusPending); err != nil {
		return err
	}
	if err := resendLimit.RecordAttempt(tx, invitation.ID.String()); err != nil {
		return err
	}
	if err := recordSendAttempt(tx, senderID, invitation.Email); err != nil {
		return err
	}
	return tx.Model(invitation).Update("inviter_id", senderID).Error
}

func recordSendAttempt(tx *database.Session, senderID uuid.UUID, email string) error {
	if err := senderLimit.RecordAttempt(tx, senderID.String()); err != nil {
		return err
	}
	return recipientLimit.RecordAttempt(tx, senderID.String()+":"+email)
}

func createInvitations(tx *database.Session, invitations []Invitation) ([]api.Invitation, error) {
	invitationIDs := make(database.UUIDArray, len(invitations))
	for index := range invitations {
		invitationIDs[index] = database.NewID()
		invitations[index].ID = invitationIDs[index]
		invitations[index].Status = api.InvitationStatusPending
	}
	if err := tx.Create(&invitations).Error; err != nil {
		return nil, fmt.Errorf("insert %d invitations: %w", len(invitations), err)
	}
	return deliverInvitations(tx, invitationIDs)
}
