package admin

import (
	"context"

	"ulofix/server/api"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

var signInLimit = ratelimit.Limit{
	Name:          "admin_sign_in",
	MaxAttempts:   5,
	Window:        auth.AttemptLockDuration,
	ExceededError: auth.ErrTooManyAttempts,
}

// SignIn opens an admin session. Five wrong passwords lock the email at clientIP.
func (s *Service) SignIn(ctx context.Context, clientIP string, request api.SignInRequest) (api.AdminSession, error) {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return api.AdminSession{}, err
	}
	session, attemptSubject := s.DB.NewSession(ctx), auth.BuildSignInSubject(email, clientIP)
	if err := signInLimit.RecordAttempt(session, attemptSubject); err != nil {
		return api.AdminSession{}, err
	}

	account, found, err := FindAdminByEmail(session, email)
	if err != nil {
		return api.AdminSession{}, err
	}
	if !found {
		auth.SimulatePasswordMatch(s.BcryptCost)
	}
	if !found || !auth.MatchPassword(account.PasswordHash, request.Password) {
		return api.AdminSession{}, auth.ErrInvalidCredentials
	}

	if err := signInLimit.ResetAttempts(session, attemptSubject); err != nil {
		return api.AdminSession{}, err
	}
	token, err := s.OpenSession(ctx, account.ID)
	return api.AdminSession{Token: token, Admin: account.ToAPI()}, err
}
