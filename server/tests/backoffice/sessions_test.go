package backoffice_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

func signInAdmin(t *testing.T, server *testserver.Server, email, password string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/admin/login", api.SignInRequest{Email: email, Password: password})
}

func TestAdminSignInOpensSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignInAdmin(t)

	session := testserver.DecodeBody[api.AdminSession](t, signInAdmin(t, server, strings.ToUpper(devserver.AdminEmail), devserver.Password))

	require.Equal(t, session.Admin, testserver.DecodeBody[api.Admin](t, server.Anonymous.WithToken(session.Token).Get(t, "/admin/me")))
}

func TestFiveWrongPasswordsLockAdminSignInForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignInAdmin(t)
	for range 5 {
		require.Equal(t, http.StatusUnauthorized, signInAdmin(t, server, devserver.AdminEmail, "wrong password").Status)
	}

	require.Equal(t, http.StatusTooManyRequests, signInAdmin(t, server, devserver.AdminEmail, devserver.Password).Status)

	server.Clock.Advance(15 * time.Minute)
	signInAdmin(t, server, devserver.AdminEmail, devserver.Password).RequireSuccess(t)
}

func TestUserCredentialsOpenNoAdminSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusUnauthorized, signInAdmin(t, server, server.CreateUser(t, api.RoleClient).Email, devserver.Password).Status)
}

func TestUserTokenOpensNoAdminRoute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusUnauthorized, server.CreateUser(t, api.RoleClient).Get(t, "/admin/dashboard").Status)
}

func TestAdminTokenOpensNoUserRoute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusUnauthorized, server.SignInAdmin(t).Get(t, "/me").Status)
}

func TestAdminSessionEndsAfterTwelveHours(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	operator := server.SignInAdmin(t)

	server.Clock.Advance(12 * time.Hour)

	require.Equal(t, http.StatusUnauthorized, operator.Get(t, "/admin/me").Status)
}

func TestAdminSignOutRevokesSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	operator := server.SignInAdmin(t)

	operator.Post(t, "/admin/logout", nil).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, operator.Get(t, "/admin/me").Status)
}

func TestDisabledAdminSignsInOnlyAfterNewPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignInAdmin(t)
	require.NoError(t, server.Services.Admins.DisableAdmin(t.Context(), devserver.AdminEmail))
	require.Equal(t, http.StatusUnauthorized, signInAdmin(t, server, devserver.AdminEmail, devserver.Password).Status)

	require.NoError(t, server.Services.Admins.SetPassword(t.Context(), devserver.AdminEmail, "a new password"))

	signInAdmin(t, server, devserver.AdminEmail, "a new password").RequireSuccess(t)
}
