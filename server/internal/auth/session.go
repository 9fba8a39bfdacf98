package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
)

const sessionLifetime = 90 * 24 * time.Hour

// Session is one signed-in device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// OpenSession signs userID in and returns the token.
func (s *Service) OpenSession(tx *database.Session, userID uuid.UUID) (string, error) {
	session := Session{ID: uuid.New(), UserID: userID, ExpiresAt: tx.Now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return s.Tokens.SignToken(session.ID, session.ExpiresAt)
}

// AuthenticateToken returns the session that token refers to, or ErrInvalidSession.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (*Session, error) {
	sessionID, err := s.Tokens.ParseToken(token, s.DB.Now())
	if err != nil {
		return nil, err
	}
	return database.GetRow[Session](s.DB.NewSession(ctx).Where("id = ?", sessionID), ErrInvalidSession)
}
