package auth

import (
	"context"
	"net/netip"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

// ipv6SubscriberBits is the prefix that one subscriber controls entirely.
const ipv6SubscriberBits = 64

// ErrInvalidCredentials reports an unknown email and a wrong password alike.
var ErrInvalidCredentials = apperror.NewUnauthenticated("invalid_credentials", "That email or password is not correct.")

var signInLimit = ratelimit.Limit{Name: "sign_in", MaxAttempts: 10, Window: AttemptLockDuration, ExceededError: ErrTooManyAttempts}

// SignIn opens a session. It is throttled by email and clientIP together, so nobody can lock another user out.
func (s *Service) SignIn(ctx context.Context, clientIP string, request api.SignInRequest) (Grant, error) {
	email, err := user.NormalizeEmail("email", request.Email)
	if err != nil {
		return Grant{}, err
	}
	session, attemptSubject := s.DB.NewSession(ctx), BuildSignInSubject(email, clientIP)
	if err := signInLimit.RecordAttempt(session, attemptSubject); err != nil {
		return Grant{}, err
	}
	account, err := s.authenticatePassword(session, email, request.Password)
	if err != nil {
		return Grant{}, err
	}

	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (Grant, error) {
		locked, err := user.LockUser(tx, account.ID)
		if err != nil {
			return Grant{}, err
		}
		// A password change or an erasure during the comparison has revoked every session.
		if locked.PasswordHash != account.PasswordHash || locked.ErasedAt != nil {
			return Grant{}, ErrInvalidCredentials
		}
		if err := signInLimit.ResetAttempts(tx, attemptSubject); err != nil {
			return Grant{}, err
		}
		return s.grantSession(tx, account.ID)
	})
}

// BuildSignInSubject returns the rate limit subject of email at clientIP.
func BuildSignInSubject(email, clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return email + " " + clientIP
}

func (s *Service) authenticatePassword(session *database.Session, email, password string) (*user.User, error) {
	account, found, err := user.FindUserByEmail(session, email)
	if err != nil {
		return nil, err
	}
	if !found {
		SimulatePasswordMatch(s.BcryptCost)
	}
	if !found || !MatchPassword(account.PasswordHash, password) {
		return nil, ErrInvalidCredentials
	}
	return account, nil
}
