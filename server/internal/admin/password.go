package admin

import (
	"context"
	"fmt"

	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// disabledPasswordHash is not a bcrypt hash, so no password matches it.
const disabledPasswordHash = ""

// SetPassword replaces the password of the admin with email and ends their sessions.
func (s *Service) SetPassword(ctx context.Context, email, password string) error {
	passwordHash, err := auth.HashPassword(password, s.BcryptCost)
	if err != nil {
		return err
	}
	return s.replacePasswordHash(ctx, email, passwordHash)
}

// DisableAdmin ends the access of the admin with email until SetPassword. The audit log keeps their name.
func (s *Service) DisableAdmin(ctx context.Context, email string) error {
	return s.replacePasswordHash(ctx, email, disabledPasswordHash)
}

func (s *Service) replacePasswordHash(ctx context.Context, email, passwordHash string) error {
	normalizedEmail, err := user.NormalizeEmail("email", email)
	if err != nil {
		return err
	}
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		account, err := database.GetRow[Admin](tx.Where("email = ?", normalizedEmail), fmt.Errorf("no admin has email %q", normalizedEmail))
		if err != nil {
			return err
		}
		if err := tx.Model(account).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("update password of admin %s: %w", account.ID, err)
		}
		return tx.Where("admin_id = ?", account.ID).Delete(&Session{}).Error
	})
}
