package admin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// ErrEmailTaken reports a second admin with the same email.
var ErrEmailTaken = errors.New("an admin with this email exists")

// Admin is a back-office account. It is separate from every user account.
type Admin struct {
	ID           uuid.UUID
	Email        string
	Name         string
	PasswordHash string
	CreatedAt    time.Time
}

// ToAPI returns the admin without the password hash.
func (a Admin) ToAPI() api.Admin { return api.Admin{ID: a.ID, Email: a.Email, Name: a.Name} }

// CreateAdmin adds an admin. Only the command line calls it.
func (s *Service) CreateAdmin(ctx context.Context, email, name, password string) (*Admin, error) {
	normalizedEmail, err := user.NormalizeEmail("email", email)
	if err != nil {
		return nil, err
	}
	passwordHash, err := auth.HashPassword(password, s.BcryptCost)
	if err != nil {
		return nil, err
	}
	account := &Admin{ID: database.NewID(), Email: normalizedEmail, Name: name, PasswordHash: passwordHash}
	err = s.DB.NewSession(ctx).Create(account).Error
	if database.IsConstraintViolation(err, "admins_email_key") {
		return nil, ErrEmailTaken
	}
	if err != nil {
		return nil, fmt.Errorf("create admin: %w", err)
	}
	return account, nil
}

// GetAdmin returns the account of the signed-in adminID.
func (s *Service) GetAdmin(ctx context.Context, adminID uuid.UUID) (api.Admin, error) {
	account, err := database.GetRow[Admin](s.DB.NewSession(ctx).Where("id = ?", adminID), auth.ErrInvalidSession)
	if err != nil {
		return api.Admin{}, err
	}
	return account.ToAPI(), nil
}

// FindAdminByEmail returns the admin with the normalized email, if there is one.
func FindAdminByEmail(session *database.Session, email string) (*Admin, bool, error) {
	return database.FindRow[Admin](session.Where("email = ?", email))
}
