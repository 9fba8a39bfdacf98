package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/user"
)

// ChangePassword replaces the password of userID, revokes every session and opens a new one.
func (s *Service) ChangePassword(ctx context.Context, userID, sessionID uuid.UUID, request api.ChangePasswordRequest) (Grant, error) {
	if err := ConfirmPassword(ctx, s.DB, userID, "current_password", request.CurrentPassword); err != nil {
		return Grant{}, err
	}
	passwordHash, err := HashPassword(request.Password, s.BcryptCost)
	if err != nil {
		return Grant{}, err
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (Grant, error) {
		account, err := user.LockUser(tx, userID)
		if err != nil {
			return Grant{}, err
		}
		// A reset during the comparison has revoked sessionID, and must not be overwritten.
		if _, err := database.GetRow[Session](tx.Where("id = ?", sessionID), ErrInvalidSession); err != nil {
			return Grant{}, err
		}
		return s.replacePassword(tx, account, passwordHash)
	})
}

// replacePassword needs account locked.
func (s *Service) replacePassword(tx *database.Session, account *user.User, passwordHash string) (Grant, error) {
	if err := tx.Model(account).Update("password_hash", passwordHash).Error; err != nil {
		return Grant{}, fmt.Errorf("update password of user %s: %w", account.ID, err)
	}
	if err := RevokeCredentials(tx, account.ID, account.Email); err != nil {
		return Grant{}, err
	}
	if err := mail.EnqueueMessages(tx, buildPasswordChangedEmail(account.Email)); err != nil {
		return Grant{}, err
	}
	return s.grantSession(tx, account.ID)
}
