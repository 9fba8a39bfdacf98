package dispute

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/media"
	"ulofix/server/internal/user"
)

// viewer is who reads a dispute. The zero value is an admin.
type viewer struct {
	userID     uuid.UUID
	canRespond bool
}

type disputeRow struct {
	Dispute
	RaisedByName string
}

// GetDispute returns disputeID to the professional and to everyone on the client's side.
func (s *Service) GetDispute(ctx context.Context, userID, disputeID uuid.UUID) (api.Dispute, error) {
	session := s.DB.NewSession(ctx)
	found, err := getDispute(session, disputeID)
	if err != nil {
		return api.Dispute{}, err
	}
	work, err := engagement.LoadEngagement(session, found.EscrowID)
	if err != nil {
		return api.Dispute{}, err
	}
	permissions, err := getPermissions(session, work, userID)
	if err != nil {
		return api.Dispute{}, err
	}
	return describeDispute(session, s.Signer, disputeID, viewer{userID: userID, canRespond: permissions.CanRespond})
}

// DescribeDispute returns disputeID as an admin sees it.
func DescribeDispute(session *database.Session, signer *media.Signer, disputeID uuid.UUID) (api.Dispute, error) {
	return describeDispute(session, signer, disputeID, viewer{})
}

// getPermissions gives an outsider the same error as for a dispute that does not exist.
func getPermissions(session *database.Session, work escrow.Engagement, userID uuid.UUID) (escrow.Permissions, error) {
	permissions, err := work.GetPermissions(session, userID)
	if apperror.IsNotFound(err) {
		return permissions, ErrNotFound
	}
	return permissions, err
}

func describeDispute(session *database.Session, signer *media.Signer, disputeID uuid.UUID, reader viewer) (api.Dispute, error) {
	row, err := database.GetRow[disputeRow](session.Raw(`
		SELECT disputes.*, users.name AS raised_by_name FROM disputes LEFT JOIN users ON users.id = raised_by
		WHERE disputes.id = ?`, disputeID), ErrNotFound)
	if err != nil {
		return api.Dispute{}, err
	}
	described := api.Dispute{
		ID:                           row.ID,
		EscrowID:                     row.EscrowID,
		Status:                       row.Status,
		Reason:                       row.Reason,
		Evidence:                     signer.SignMediaList(row.EvidenceIDs),
		CanRespond:                   reader.canRespond && row.Status == api.DisputeStatusOpen,
		ResolutionKoboToClient:       row.ResolutionKoboToClient,
		ResolutionKoboToProfessional: row.ResolutionKoboToProfessional,
		ResolutionNote:               row.ResolutionNote,
		ResolvedAt:                   row.ResolvedAt,
		CreatedAt:                    row.CreatedAt,
	}
	if described.Escrow, err = escrow.DescribeEscrow(session, row.EscrowID, reader.userID); err != nil {
		return api.Dispute{}, err
	}
	if row.RaisedBy != nil {
		described.RaisedBy = new(user.NewPerson(*row.RaisedBy, row.RaisedByName))
		described.RaisedBySide = new(lo.Ternary(*row.RaisedBy == described.Escrow.Payee.ID, api.SideProfessional, api.SideClient))
	}
	described.Statements, err = listStatements(session, signer, disputeID)
	return described, err
}

func listStatements(session *database.Session, signer *media.Signer, disputeID uuid.UUID) ([]api.DisputeStatement, error) {
	var statements []statement
	err := session.Raw(`
		SELECT dispute_statements.*, users.name AS author_name FROM dispute_statements JOIN users ON users.id = author_id
		WHERE dispute_id = ? ORDER BY dispute_statements.created_at`, disputeID).Find(&statements).Error
	if err != nil {
		return nil, fmt.Errorf("list statements of dispute %s: %w", disputeID, err)
	}
	return lo.Map(statements, func(row statement, _ int) api.DisputeStatement {
		return api.DisputeStatement{
			ID:        row.ID,
			Author:    user.NewPerson(row.AuthorID, row.AuthorName),
			Side:      row.Side,
			Text:      row.Text,
			Evidence:  signer.SignMediaList(row.EvidenceIDs),
			CreatedAt: row.CreatedAt,
		}
	}), nil
}
