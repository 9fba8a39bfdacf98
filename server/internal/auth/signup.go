package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

// signupLifetime is how long a new code can be requested for a sign-up.
const signupLifetime = 24 * time.Hour

var errSignupEnded = apperror.NewInvalidField("signup_ended", "code", "This sign-up is already complete or has expired. Sign in, or sign up again.")

var (
	signupEmailLimit = newEmailLimit("signup_email")
	// signupCodeLimit counts by email, so it survives a resend and a new sign-up.
	signupCodeLimit = ratelimit.Limit{Name: "signup_code", MaxAttempts: 5, Window: AttemptLockDuration, ExceededError: ErrTooManyAttempts}
)

// signup has its own password and code, so a second sign-up for the same email cannot replace either.
type signup struct {
	ID            uuid.UUID
	Email         string
	PasswordHash  string
	Roles         database.TextArray[api.Role]
	CodeHash      string
	CodeExpiresAt time.Time
	ExpiresAt     time.Time
}

// SignUp stores a pending sign-up and emails its code. It answers alike for an email that has an account.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Signup, error) {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return api.Signup{}, err
	}
	passwordHash, err := HashPassword(request.Password, s.BcryptCost)
	if err != nil {
		return api.Signup{}, err
	}
	codeHash, err := s.sendSignupCode(ctx, email)
	if err != nil {
		return api.Signup{}, err
	}

	session := s.DB.NewSession(ctx)
	pending := signup{
		ID:            uuid.New(),
		Email:         email,
		PasswordHash:  passwordHash,
		Roles:         lo.Uniq(request.Roles),
		CodeHash:      codeHash,
		CodeExpiresAt: session.Now.Add(codeLifetime),
		ExpiresAt:     session.Now.Add(signupLifetime),
	}
	if err := session.Create(&pending).Error; err != nil {
		return api.Signup{}, fmt.Errorf("create signup %s: %w", pending.ID, err)
	}
	return api.Signup{SignupID: pending.ID}, nil
}

// ResendSignupCode emails a new code, which replaces the previous one once it was sent.
func (s *Service) ResendSignupCode(ctx context.Context, signupID uuid.UUID) (api.Signup, error) {
	session := s.DB.NewSession(ctx)
	pending, err := getSignup(session, signupID)
	if err != nil {
		return api.Signup{}, err
	}
	codeHash, err := s.sendSignupCode(ctx, pending.Email)
	if err != nil {
		return api.Signup{}, err
	}
	err = session.Model(pending).Updates(map[string]any{"code_hash": codeHash, "code_expires_at": session.Now.Add(codeLifetime)}).Error
	return api.Signup{SignupID: signupID}, err
}

// VerifySignup creates the account and signs it in if the code is right.
func (s *Service) VerifySignup(ctx context.Context, request api.VerifySignupRequest) (Grant, error) {
	session := s.DB.NewSession(ctx)
	pending, err := getSignup(session, request.SignupID)
	if err != nil {
		return Grant{}, err
	}
	if err := signupCodeLimit.RecordAttempt(session, pending.Email); err != nil {
		return Grant{}, err
	}
	if s.hashCode(pending.Email, request.Code) != pending.CodeHash || !session.Now.Before(pending.CodeExpiresAt) {
		return Grant{}, errInvalidCode
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (Grant, error) { return s.createAccount(tx, pending) })
}

func (s *Service) createAccount(tx *database.Session, pending *signup) (Grant, error) {
	account := user.User{ID: database.NewID(), Email: pending.Email, PasswordHash: pending.PasswordHash, Roles: pending.Roles}
	err := tx.Create(&account).Error
	if database.IsConstraintViolation(err, "users_email_key") {
		return Grant{}, errSignupEnded
	}
	if err != nil {
		return Grant{}, fmt.Errorf("create user from signup %s: %w", pending.ID, err)
	}
	if err := tx.Where("email = ?", pending.Email).Delete(&signup{}).Error; err != nil {
		return Grant{}, fmt.Errorf("delete signups of user %s: %w", account.ID, err)
	}
	if err := signupCodeLimit.ResetAttempts(tx, pending.Email); err != nil {
		return Grant{}, err
	}
	return s.grantSession(tx, account.ID)
}

func (s *Service) sendSignupCode(ctx context.Context, email string) (codeHash string, err error) {
	_, hasAccount, err := user.FindUserByEmail(s.DB.NewSession(ctx), email)
	if err != nil {
		return "", err
	}
	code := generateCode()
	return s.hashCode(email, code), s.sendCodeEmail(ctx, signupEmailLimit, buildSignupEmail(email, code, hasAccount))
}

func getSignup(session *database.Session, signupID uuid.UUID) (*signup, error) {
	return database.GetRow[signup](session.Where("id = ? AND expires_at > ?", signupID, session.Now), errSignupEnded)
}
