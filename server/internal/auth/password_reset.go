package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

// withdrawalBlockDuration gives the owner time to notice a reset by whoever can read their email.
const withdrawalBlockDuration = 24 * time.Hour

var (
	resetEmailLimit = newEmailLimit("password_reset_email")
	resetCodeLimit  = ratelimit.Limit{
		Name:          "password_reset_code",
		MaxAttempts:   10,
		Window:        24 * time.Hour,
		ExceededError: apperror.NewRateLimited("too_many_attempts", "Too many wrong codes. Try again in 24 hours."),
	}
)

type passwordReset struct {
	Email     string `gorm:"primaryKey"`
	CodeHash  string
	ExpiresAt time.Time
}

// StartPasswordReset emails a code. It does the same work and answers alike for an email with no account.
func (s *Service) StartPasswordReset(ctx context.Context, request api.StartPasswordResetRequest) error {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return err
	}
	session := s.DB.NewSession(ctx)
	_, hasAccount, err := user.FindUserByEmail(session, email)
	if err != nil {
		return err
	}
	code := generateCode()
	if err := s.sendCodeEmail(ctx, resetEmailLimit, buildPasswordResetEmail(email, code, hasAccount)); err != nil {
		return err
	}
	reset := passwordReset{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: session.Now.Add(codeLifetime)}
	return session.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error
}

// CompletePasswordReset replaces the password, revokes every session, opens a new one,
// and blocks withdrawals for 24 hours.
func (s *Service) CompletePasswordReset(ctx context.Context, request api.CompletePasswordResetRequest) (Grant, error) {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return Grant{}, err
	}
	if err := validatePassword(request.Password); err != nil {
		return Grant{}, err
	}
	if err := resetCodeLimit.RecordAttempt(s.DB.NewSession(ctx), email); err != nil {
		return Grant{}, err
	}
	passwordHash, err := HashPassword(request.Password, s.BcryptCost)
	if err != nil {
		return Grant{}, err
	}

	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (Grant, error) {
		account, err := consumeResetCode(tx, email, s.hashCode(email, request.Code))
		if err != nil {
			return Grant{}, err
		}
		blockedUntil := gorm.Expr("greatest(withdrawals_blocked_until, ?)", tx.Now.Add(withdrawalBlockDuration))
		if err := tx.Model(account).Update("withdrawals_blocked_until", blockedUntil).Error; err != nil {
			return Grant{}, fmt.Errorf("block withdrawals of user %s: %w", account.ID, err)
		}
		return s.replacePassword(tx, account, passwordHash)
	})
}

// consumeResetCode deletes the reset that has codeHash and returns its account, locked.
func consumeResetCode(tx *database.Session, email, codeHash string) (*user.User, error) {
	result := tx.Where("email = ? AND code_hash = ? AND expires_at > ?", email, codeHash, tx.Now).Delete(&passwordReset{})
	if result.Error != nil {
		return nil, fmt.Errorf("delete password reset: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errInvalidCode
	}
	if err := resetCodeLimit.ResetAttempts(tx, email); err != nil {
		return nil, err
	}
	return database.GetRow[user.User](tx.Clauses(database.ForUpdate).Where("email = ? AND erased_at IS NULL", email), errInvalidCode)
}
