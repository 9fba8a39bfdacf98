package professional

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// DescribeUser returns the account userID with its professional profiles, as its owner sees it.
func (s *Service) DescribeUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	session := s.DB.NewSession(ctx)
	account, err := user.GetUser(session, userID)
	if err != nil {
		return api.User{}, err
	}
	profiles, err := listProfiles(session, userID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:    account.ID,
		Email: account.Email,
		// An account exists only after its email was verified.
		EmailVerified:        true,
		Name:                 account.Name,
		Phone:                account.Phone,
		Roles:                account.Roles,
		ProfessionalProfiles: lo.Map(profiles, func(profile Profile, _ int) api.ProfessionalProfile { return profile.ToAPI(s.Signer) }),
		CreatedAt:            account.CreatedAt,
		DeletionRequestedAt:  account.DeletionRequestedAt,
	}, nil
}

func listProfiles(session *database.Session, userID uuid.UUID) ([]Profile, error) {
	var profiles []Profile
	if err := session.Where("user_id = ?", userID).Order("kind").Find(&profiles).Error; err != nil {
		return nil, fmt.Errorf("list profiles of user %s: %w", userID, err)
	}
	return profiles, nil
}
