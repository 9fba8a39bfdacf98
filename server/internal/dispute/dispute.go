package dispute

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
)

var (
	// ErrNotFound reports a dispute that is absent or not visible to the caller.
	ErrNotFound = apperror.NewNotFound("dispute_not_found", "We could not find that dispute.")

	errAlreadyDisputed = apperror.NewConflict("already_disputed", "This payment is already in dispute.")
	errNothingHeld     = apperror.NewConflict("escrow_not_held", "You can raise a dispute only while the money is held in escrow.")
	errAlreadyResolved = apperror.NewConflict("dispute_resolved", "This dispute has already been decided.")
	errNotAParty       = apperror.NewForbidden("not_a_dispute_party", "Only the client, an approver or the professional can take part in a dispute.")
)

// Dispute freezes EscrowID until an admin splits its balance. An escrow has at most one.
type Dispute struct {
	ID       uuid.UUID
	EscrowID uuid.UUID
	Claim
	Status                       api.DisputeStatus
	ResolutionKoboToClient       *money.Kobo
	ResolutionKoboToProfessional *money.Kobo
	ResolutionNote               *string
	ResolvedAt                   *time.Time
	CreatedAt                    time.Time
}

// Claim is why a dispute was raised.
type Claim struct {
	// RaisedBy is nil for an admin.
	RaisedBy    *uuid.UUID
	Reason      string
	EvidenceIDs database.UUIDArray
}

// CreateDispute lets either side dispute escrowID while it holds funds.
func (s *Service) CreateDispute(ctx context.Context, userID, escrowID uuid.UUID, request api.CreateDisputeRequest) (api.Dispute, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Dispute, error) {
		work, err := engagement.LockEngagement(tx, escrowID)
		if err != nil {
			return api.Dispute{}, err
		}
		if err := authorizeClaimant(tx, work, userID); err != nil {
			return api.Dispute{}, err
		}
		evidenceIDs, err := attachEvidence(tx, userID, request.EvidenceIDs)
		if err != nil {
			return api.Dispute{}, err
		}
		opened, err := OpenDispute(tx, work, Claim{RaisedBy: &userID, Reason: request.Reason, EvidenceIDs: evidenceIDs})
		if err != nil {
			return api.Dispute{}, err
		}
		return describeDispute(tx, s.Signer, opened.ID, viewer{userID: userID, canRespond: true})
	})
}

// OpenDispute freezes the locked work and tells its parties. The caller has authorized claim.RaisedBy.
func OpenDispute(tx *database.Session, work escrow.Engagement, claim Claim) (*Dispute, error) {
	if err := checkDisputable(work.GetEscrow()); err != nil {
		return nil, err
	}
	if err := work.MarkDisputed(tx, claim.RaisedBy); err != nil {
		return nil, err
	}
	frozen := work.GetEscrow()
	claim.Reason = strings.TrimSpace(claim.Reason)
	opened := &Dispute{ID: database.NewID(), EscrowID: frozen.ID, Claim: claim, Status: api.DisputeStatusOpen, CreatedAt: tx.Now}
	if err := tx.Create(opened).Error; err != nil {
		return nil, fmt.Errorf("open dispute on escrow %s: %w", frozen.ID, err)
	}
	body := fmt.Sprintf("%s for “%s” is frozen until Ulofix decides. Tell us your side.", money.FormatNaira(frozen.GetBalance()), frozen.Title)
	return opened, engagement.NotifyParties(tx, work, opened.buildNotification("Dispute raised", body), claim.RaisedBy)
}

func authorizeClaimant(tx *database.Session, work escrow.Engagement, userID uuid.UUID) error {
	permissions, err := work.GetPermissions(tx, userID)
	if err != nil {
		return err
	}
	if err := checkDisputable(work.GetEscrow()); err != nil {
		return err
	}
	if !permissions.CanRaiseDispute {
		return errNotAParty
	}
	return nil
}

func checkDisputable(target *escrow.Escrow) error {
	if target.Status == api.EscrowStatusDisputed {
		return errAlreadyDisputed
	}
	if !target.IsHeld() {
		return errNothingHeld
	}
	return nil
}

// lockDispute locks the job or order, which guards its dispute, and only then reads the dispute's state.
func lockDispute(tx *database.Session, disputeID uuid.UUID) (escrow.Engagement, *Dispute, error) {
	unlocked, err := getDispute(tx, disputeID)
	if err != nil {
		return nil, nil, err
	}
	work, err := engagement.LockEngagement(tx, unlocked.EscrowID)
	if err != nil {
		return nil, nil, err
	}
	locked, err := getDispute(tx, disputeID)
	return work, locked, err
}

func getDispute(session *database.Session, disputeID uuid.UUID) (*Dispute, error) {
	return database.GetRow[Dispute](session.Where("id = ?", disputeID), ErrNotFound)
}

func attachEvidence(tx *database.Session, userID uuid.UUID, requestedIDs *[]uuid.UUID) (database.UUIDArray, error) {
	evidenceIDs := lo.FromPtr(requestedIDs)
	return lo.Uniq(evidenceIDs), media.AttachMedia(tx, userID, api.MediaPurposePhoto, "evidence_ids", evidenceIDs...)
}

func (d *Dispute) buildNotification(title, body string) notification.Content {
	return notification.Content{
		Kind:     api.NotificationKindDispute,
		Title:    title,
		Body:     body,
		Link:     deeplink.BuildLink(deeplink.Dispute, d.ID),
		SendPush: true,
	}
}
