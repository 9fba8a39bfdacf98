package testserver

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// The default location of professionals, jobs and properties.
const (
	YabaLat = 6.5095
	YabaLng = 3.3711
)

var (
	userCount       atomic.Int64
	getPasswordHash = sync.OnceValue(func() string { return lo.Must(auth.HashPassword(devserver.Password, bcrypt.MinCost)) })
)

// User is a signed-in account whose password is devserver.Password.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
	Name  string
	Phone string
}

// CreateUser stores an account that has finished profile setup, and signs it in.
func (s *Server) CreateUser(t testing.TB, roles ...api.Role) *User {
	t.Helper()
	number := userCount.Add(1)
	account := user.User{
		ID:           database.NewID(),
		Email:        fmt.Sprintf("user%05d@ulofix.test", number),
		PasswordHash: getPasswordHash(),
		Name:         fmt.Sprintf("Test User %05d", number),
		Phone:        fmt.Sprintf("+234912%07d", number),
		Roles:        roles,
	}
	require.NoError(t, s.NewSession(t).Create(&account).Error)
	created := &User{ID: account.ID, Email: account.Email, Name: account.Name, Phone: account.Phone}
	s.RenewSession(t, created)
	return created
}

// RenewSession gives account a new token, for use after the clock has passed the old one's expiry.
func (s *Server) RenewSession(t testing.TB, account *User) {
	t.Helper()
	token, err := s.Services.Auth.OpenSession(s.NewSession(t), account.ID)
	require.NoError(t, err)
	account.Client = s.Anonymous.WithToken(token)
}

// SignInAdmin returns a client with a new session of the seeded admin.
func (s *Server) SignInAdmin(t testing.TB) *Client {
	t.Helper()
	return s.signInAdminByEmail(t, devserver.AdminEmail)
}

// SignInSecondAdmin is SignInAdmin for a different admin.
func (s *Server) SignInSecondAdmin(t testing.TB) *Client {
	t.Helper()
	return s.signInAdminByEmail(t, "second-"+devserver.AdminEmail)
}

func (s *Server) signInAdminByEmail(t testing.TB, email string) *Client {
	t.Helper()
	token, err := s.OpenAdminSession(t.Context(), email)
	require.NoError(t, err)
	return s.Anonymous.WithToken(token)
}

// CreateUnverifiedProfessional returns a plumber or a supplier in Yaba with a 10 km radius.
func (s *Server) CreateUnverifiedProfessional(t testing.TB, kind api.ProfessionalKind) *User {
	t.Helper()
	account := s.CreateUser(t, api.Role(kind))
	account.SubmitProfile(t, kind)
	return account
}

// SubmitProfile requests verification as a plumber or a supplier in Yaba with a 10 km radius.
func (u *User) SubmitProfile(t testing.TB, kind api.ProfessionalKind) {
	t.Helper()
	request := api.SaveProfessionalProfileRequest{
		Lat:         YabaLat,
		Lng:         YabaLng,
		RadiusKm:    10,
		DocumentIDs: &[]uuid.UUID{u.UploadImage(t, api.MediaPurposeIDDocument).ID},
	}
	if kind == api.ProfessionalKindArtisan {
		request.Trades = &[]api.Trade{api.TradePlumbing}
	} else {
		request.BusinessName = new(u.Name + " Building Supplies")
	}
	u.Put(t, fmt.Sprintf("/me/professional-profiles/%s", kind), request).RequireSuccess(t)
}

// CreateArtisan returns a verified plumber in Yaba.
func (s *Server) CreateArtisan(t testing.TB) *User {
	t.Helper()
	return s.createVerifiedProfessional(t, api.ProfessionalKindArtisan)
}

// CreateSupplier returns a verified supplier in Yaba.
func (s *Server) CreateSupplier(t testing.TB) *User {
	t.Helper()
	return s.createVerifiedProfessional(t, api.ProfessionalKindSupplier)
}

func (s *Server) createVerifiedProfessional(t testing.TB, kind api.ProfessionalKind) *User {
	t.Helper()
	account := s.CreateUnverifiedProfessional(t, kind)
	s.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/professionals/%s/%s/verify", account.ID, kind), nil).RequireSuccess(t)
	return account
}

// UploadImage uploads a small image.
func (c *Client) UploadImage(t testing.TB, purpose api.MediaPurpose) api.Media {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return DecodeBody[api.Media](t, c.PostFile(t, "/media", "image.png", content.Bytes(), map[string]string{"purpose": string(purpose)}))
}

// UploadPhoto uploads a small photo and returns its id.
func (c *Client) UploadPhoto(t testing.TB) uuid.UUID {
	t.Helper()
	return c.UploadImage(t, api.MediaPurposePhoto).ID
}
