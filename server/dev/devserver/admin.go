package devserver

import (
	"context"
	"errors"

	"ulofix/server/internal/admin"
)

const (
	// AdminEmail is the seeded admin's login.
	AdminEmail = "admin@ulofix.test"
	// Password is the password of every test login.
	Password = "ulofix-dev-1"
)

// OpenAdminSession returns a token for the admin with email, who is created if absent.
func (s *Server) OpenAdminSession(ctx context.Context, email string) (string, error) {
	account, err := s.Services.Admins.CreateAdmin(ctx, email, "Amina Yusuf", Password)
	if errors.Is(err, admin.ErrEmailTaken) {
		account, _, err = admin.FindAdminByEmail(s.DB.NewSession(ctx), email)
	}
	if err != nil {
		return "", err
	}
	return s.Services.Admins.OpenSession(ctx, account.ID)
}
