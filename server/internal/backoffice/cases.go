package backoffice

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/database"
	"ulofix/server/internal/dispute"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
)

var errCaseNotFound = apperror.NewNotFound("case_not_found", "This payment has no dispute and is not waiting for a review.")

// GetEscrowCase returns what an admin needs to decide on escrowID.
func (s *Service) GetEscrowCase(ctx context.Context, escrowID uuid.UUID) (api.EscrowCase, error) {
	session := s.DB.NewSession(ctx)
	summary, err := getCaseEscrow(session, escrowID)
	if err != nil {
		return api.EscrowCase{}, err
	}
	scope, err := loadScope(session, escrowID)
	if err != nil {
		return api.EscrowCase{}, err
	}
	result := api.EscrowCase{
		Escrow:           summary.ToAPI(),
		Description:      scope.Description,
		Address:          scope.Address,
		Photos:           s.Signer.SignMediaList(scope.PhotoIDs),
		Items:            scope.Items,
		IsAwaitingReview: summary.IsAwaitingReview(session.Now),
	}

	if result.Client, err = getUserRecord(session, summary.PayerID); err != nil {
		return api.EscrowCase{}, err
	}
	if result.Professional, err = getUserRecord(session, summary.PayeeID); err != nil {
		return api.EscrowCase{}, err
	}
	if result.Timeline, err = s.listCaseEvents(session, result.Escrow); err != nil {
		return api.EscrowCase{}, err
	}
	if summary.DisputeID == nil {
		return result, nil
	}
	described, err := dispute.DescribeDispute(session, s.Signer, *summary.DisputeID)
	result.Dispute = &described
	return result, err
}

// ListCaseMessages returns the thread of a case, newest first. No other thread is open to admins.
func (s *Service) ListCaseMessages(ctx context.Context, escrowID uuid.UUID, params api.ListCaseMessagesParams) (api.MessagePage, error) {
	session := s.DB.NewSession(ctx)
	if _, err := getCaseEscrow(session, escrowID); err != nil {
		return api.MessagePage{}, err
	}
	return chat.ListThreadMessages(session, s.Signer, escrowID, api.ListMessagesParams{Cursor: params.Cursor, Limit: params.Limit})
}

// getCaseEscrow returns escrowID only if it has a dispute or is in the review queue.
func getCaseEscrow(session *database.Session, escrowID uuid.UUID) (*escrow.Summary, error) {
	summary, err := database.GetRow[escrow.Summary](selectEscrows(session).Where("escrows.id = ?", escrowID), escrow.ErrNotFound)
	if err == nil && summary.DisputeID == nil && !summary.IsAwaitingReview(session.Now) {
		return nil, errCaseNotFound
	}
	return summary, err
}

func loadScope(session *database.Session, escrowID uuid.UUID) (escrow.Scope, error) {
	work, err := engagement.LoadEngagement(session, escrowID)
	if err != nil {
		return escrow.Scope{}, err
	}
	return work.GetScope(session)
}
