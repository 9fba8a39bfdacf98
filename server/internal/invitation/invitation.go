package invitation

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var (
	errNotFound = apperror.NewNotFound("invitation_not_found", "We could not find that invitation.")
	errClosed   = apperror.NewConflict("invitation_closed", "This invitation has already been answered or withdrawn.")
)

// Invitation offers the account with Email a lease, a place in an org, or properties to manage or own.
type Invitation struct {
	ID        uuid.UUID
	Kind      api.InvitationKind
	Status    api.InvitationStatus
	Email     string
	InviterID uuid.UUID
	// PropertyIDs has exactly one element for a tenant or an owner.
	PropertyIDs database.UUIDArray
	// LeaseID is set for a tenant; OrgID and Role are set for a team member.
	LeaseID   *uuid.UUID
	OrgID     *uuid.UUID
	Role      *api.OrgRole
	CreatedAt time.Time
}

var transitions = map[api.InvitationStatus][]api.InvitationStatus{
	api.InvitationStatusPending:  {api.InvitationStatusAccepted, api.InvitationStatusDeclined, api.InvitationStatusRevoked},
	api.InvitationStatusDeclined: {api.InvitationStatusPending, api.InvitationStatusRevoked},
}

// ChangeStatus locks and reloads invitation, then moves it to status.
// isChanged is false when it already had that status, as it does on a retry.
func ChangeStatus(tx *database.Session, invitation *Invitation, status api.InvitationStatus) (isChanged bool, err error) {
	if err := tx.Clauses(database.ForUpdate).Take(invitation).Error; err != nil {
		return false, err
	}
	if invitation.Status == status {
		return false, nil
	}
	if !slices.Contains(transitions[invitation.Status], status) {
		return false, errClosed
	}
	return true, tx.Model(invitation).Update("status", status).Error
}

const isReceivedBySQL = "invitations.email = (SELECT email FROM users WHERE id = ?)"

// GetReceivedInvitation returns invitationID if it is addressed to the email of userID.
func GetReceivedInvitation(session *database.Session, userID, invitationID uuid.UUID) (*Invitation, error) {
	return database.GetRow[Invitation](session.Where("id = ?", invitationID).Where(isReceivedBySQL, userID), errNotFound)
}

// GetSentInvitation returns invitationID if userID may resend and revoke it.
func GetSentInvitation(session *database.Session, userID, invitationID uuid.UUID) (*Invitation, error) {
	return database.GetRow[Invitation](selectSent(session, userID, invitationID), errNotFound)
}

// selectSent gives a tenant's invitation to whoever has access to the property now, and any other to its inviter.
func selectSent(session *database.Session, userID, invitationID uuid.UUID) *gorm.DB {
	return session.Where("id = ?", invitationID).Where(`CASE kind
		WHEN 'tenant' THEN EXISTS (SELECT FROM find_property_access(?, property_ids[1]))
		ELSE inviter_id = ? END`, userID, userID)
}
