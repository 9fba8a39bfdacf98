package checkout

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
)

// GetEscrow returns escrowID to its payer, even one who has lost access to the job.
// Once it is funded, its payee and everyone on the client's side see it too.
func (s *Service) GetEscrow(ctx context.Context, userID, escrowID uuid.UUID) (api.Escrow, error) {
	session := s.DB.NewSession(ctx)
	described, err := escrow.DescribeEscrow(session, escrowID, userID)
	if err != nil || described.Payer.ID == userID {
		return described, err
	}
	if described.FundedAt == nil {
		return api.Escrow{}, escrow.ErrNotFound
	}
	work, err := engagement.LoadEngagement(session, escrowID)
	if err != nil {
		return api.Escrow{}, err
	}
	if _, err := work.GetPermissions(session, userID); err != nil {
		return api.Escrow{}, err
	}
	return described, nil
}
