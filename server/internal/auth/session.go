package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/realtime"
)

const sessionLifetime = 90 * 24 * time.Hour

// Session is one signed-in device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Grant is the result of a command that signs a user in.
type Grant struct {
	UserID uuid.UUID
	Token  string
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

// SignOut revokes one session of userID and closes its sockets.
func (s *Service) SignOut(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		realtime.PublishSessionsRevoked(tx, userID)
		return tx.Delete(&Session{ID: sessionID}).Error
	})
}

// RevokeCredentials ends every session of userID, closes their sockets,
// and deletes the pending sign-ups and the password reset of their email.
func RevokeCredentials(tx *database.Session, userID uuid.UUID, email string) error {
	realtime.PublishSessionsRevoked(tx, userID)
	err := tx.Exec(`
		WITH deleted_signups AS (DELETE FROM signups WHERE email = ?),
			deleted_resets AS (DELETE FROM password_resets WHERE email = ?)
		DELETE FROM sessions WHERE user_id = ?`, email, email, userID).Error
	if err != nil {
		return fmt.Errorf("revoke credentials of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) grantSession(tx *database.Session, userID uuid.UUID) (Grant, error) {
	token, err := s.OpenSession(tx, userID)
	return Grant{UserID: userID, Token: token}, err
}
