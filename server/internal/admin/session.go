package admin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
)

const sessionLifetime = 12 * time.Hour

// Session is one signed-in browser.
type Session struct {
	ID        uuid.UUID
	AdminID   uuid.UUID
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Session) TableName() string { return "admin_sessions" }

// OpenSession signs adminID in and returns the token.
func (s *Service) OpenSession(ctx context.Context, adminID uuid.UUID) (string, error) {
	session := Session{ID: uuid.New(), AdminID: adminID, ExpiresAt: s.DB.Now().Add(sessionLifetime)}
	if err := s.DB.NewSession(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for admin %s: %w", adminID, err)
	}
	return s.Tokens.SignToken(session.ID, session.ExpiresAt)
}

// AuthenticateToken returns the session that token refers to, or auth.ErrInvalidSession.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (*Session, error) {
	sessionID, err := s.Tokens.ParseToken(token, s.DB.Now())
	if err != nil {
		return nil, err
	}
	return database.GetRow[Session](s.DB.NewSession(ctx).Where("id = ?", sessionID), auth.ErrInvalidSession)
}

// SignOut revokes sessionID.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.NewSession(ctx).Delete(&Session{ID: sessionID}).Error
}
