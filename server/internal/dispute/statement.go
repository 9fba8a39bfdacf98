package dispute

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
)

// maxStatementsPerSide is counted by side, so neither can use up the other's chance to respond.
const maxStatementsPerSide = 20

var errTooManyStatements = apperror.NewConflict("too_many_statements",
	fmt.Sprintf("Each side can send up to %d responses. Use the chat to add anything else: Ulofix reads it too.", maxStatementsPerSide))

type statement struct {
	ID          uuid.UUID
	DisputeID   uuid.UUID
	AuthorID    uuid.UUID
	Side        api.Side
	Text        string
	EvidenceIDs database.UUIDArray
	CreatedAt   time.Time
	// AuthorName is read from users.
	AuthorName string `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (statement) TableName() string { return "dispute_statements" }

// CreateStatement adds a party's response or evidence to an open dispute. A replay of request.ID adds nothing.
func (s *Service) CreateStatement(ctx context.Context, userID, disputeID uuid.UUID, request api.CreateDisputeStatementRequest) (api.Dispute, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Dispute, error) {
		work, locked, err := lockDispute(tx, disputeID)
		if err != nil {
			return api.Dispute{}, err
		}
		permissions, err := getPermissions(tx, work, userID)
		if err != nil {
			return api.Dispute{}, err
		}
		evidenceIDs, err := attachEvidence(tx, userID, request.EvidenceIDs)
		if err != nil {
			return api.Dispute{}, err
		}
		isNew, err := insertStatement(tx, statement{
			ID:          database.ResolveID(request.ID),
			DisputeID:   disputeID,
			AuthorID:    userID,
			Side:        permissions.Side,
			Text:        strings.TrimSpace(request.Text),
			EvidenceIDs: evidenceIDs,
			CreatedAt:   tx.Now,
		})
		if err == nil && isNew {
			err = acceptStatement(tx, work, locked, userID, permissions)
		}
		if err != nil {
			return api.Dispute{}, err
		}
		return describeDispute(tx, s.Signer, disputeID, viewer{userID: userID, canRespond: permissions.CanRespond})
	})
}

func insertStatement(tx *database.Session, created statement) (isNew bool, err error) {
	if isNew, err = database.InsertIfAbsent(tx, &created); err != nil || isNew {
		return isNew, err
	}
	stored, err := database.GetRow[statement](tx.Where("id = ?", created.ID), apperror.ErrIDConflict)
	if err != nil {
		return false, err
	}
	isReplay := stored.DisputeID == created.DisputeID && stored.AuthorID == created.AuthorID &&
		stored.Text == created.Text && slices.Equal(stored.EvidenceIDs, created.EvidenceIDs)
	if !isReplay {
		return false, apperror.ErrIDConflict
	}
	return false, nil
}

// acceptStatement applies the rules that a replay is spared, then tells the other parties.
func acceptStatement(tx *database.Session, work escrow.Engagement, locked *Dispute, authorID uuid.UUID, permissions escrow.Permissions) error {
	if locked.Status != api.DisputeStatusOpen {
		return errAlreadyResolved
	}
	if !permissions.CanRespond {
		return errNotAParty
	}
	var statementCount int64
	err := tx.Model(&statement{}).Where("dispute_id = ? AND side = ?", locked.ID, permissions.Side).Count(&statementCount).Error
	if err != nil {
		return fmt.Errorf("count statements of dispute %s: %w", locked.ID, err)
	}
	if statementCount > maxStatementsPerSide {
		return errTooManyStatements
	}
	body := fmt.Sprintf("There is a new response in the dispute about “%s”.", work.GetEscrow().Title)
	return engagement.NotifyParties(tx, work, locked.buildNotification("New dispute response", body), &authorID)
}
