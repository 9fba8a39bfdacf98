package devserver

import (
	"context"
	"errors"

	"github.com/samber/lo"

	"ulofix/server/internal/admin"
)

const (
	// AdminEmail is the seeded admin's login.
	AdminEmail = "admin@ulofix.test"
	// SecondAdminEmail is the login of the admin who matches the first one's bank credits.
	SecondAdminEmail = "second-" + AdminEmail
	// Password is the password of every test login.
	Password = "ulofix-dev-1"
)

// OpenAdminSession returns a token for the admin with email, who is created if absent.
func (s *Server) OpenAdminSession(ctx context.Context, email string) (string, error) {
	account, err := s.Services.Admins.CreateAdmin(ctx, email, lo.Ternary(email == AdminEmail, "Amina Yusuf", "Segun Ojo"), Password)
	if errors.Is(err, admin.ErrEmailTaken) {
		account, _, err = admin.FindAdminByEmail(s.DB.NewSession(ctx), email)
	}
	if err != nil {
		return "", err
	}
	return s.Services.Admins.OpenSession(ctx, account.ID)
}
