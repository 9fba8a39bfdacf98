package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"ulofix/server/internal/apperror"
)

// ErrInvalidSession reports a token that is missing, forged, expired or revoked.
var ErrInvalidSession = apperror.NewUnauthenticated("invalid_session", "Please sign in again.")

// TokenSigner issues the tokens of one Audience. A token only names a session row,
// so deleting the row revokes it.
type TokenSigner struct {
	Secret   []byte
	Audience string
}

// SignToken returns a token for sessionID.
func (s TokenSigner) SignToken(sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Audience:  jwt.ClaimStrings{s.Audience},
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign token for session %s: %w", sessionID, err)
	}
	return token, nil
}

// ParseToken returns the session id in token, or ErrInvalidSession.
func (s TokenSigner) ParseToken(token string, now time.Time) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(s.Audience),
		jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return uuid.Nil, ErrInvalidSession
	}
	return uuid.Parse(claims.ID)
}
