package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/auth"
	"ulofix/server/tests/testserver"
)

func openSecondSession(t *testing.T, server *testserver.Server, account *testserver.User) *testserver.Client {
	t.Helper()
	return server.Anonymous.WithToken(testserver.DecodeBody[api.Session](t, signIn(t, server, account.Email, devserver.Password)).Token)
}

func failSignIn(t *testing.T, server *testserver.Server, email string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		require.Equal(t, "invalid_credentials", signIn(t, server, email, "wrong password").Error.Code)
	}
}

func changePassword(t *testing.T, account *testserver.User, currentPassword string) *testserver.Response {
	t.Helper()
	return account.Put(t, "/me/password", api.ChangePasswordRequest{CurrentPassword: currentPassword, Password: newPassword})
}

func TestSignInAnswersAlikeForUnknownEmailAndWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	expected := signIn(t, server, newEmail, "wrong password")
	actual := signIn(t, server, account.Email, "wrong password")

	require.Equal(t, http.StatusUnauthorized, actual.Status)
	require.Equal(t, expected.Error, actual.Error)
}

func TestSignInRejectsPasswordThatMatchesOnlyItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	password := strings.Repeat("a", 72)
	signup := testserver.DecodeBody[api.Signup](t, postSignup(t, server, newEmail, password))
	verifySignup(t, server, signup.SignupID, readLatestCode(server, newEmail)).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, signIn(t, server, newEmail, password+"b").Status)
}

func TestTenWrongPasswordsThrottleSignInWithOrWithoutAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, email := range []string{newEmail, server.CreateUser(t, api.RoleClient).Email} {
		failSignIn(t, server, email, 10)
		require.Equal(t, http.StatusTooManyRequests, signIn(t, server, email, devserver.Password).Status)
	}
}

func TestSignInThrottleDoesNotAffectOtherIPAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	failSignIn(t, server, account.Email, 10)

	_, err := server.Services.Auth.SignIn(t.Context(), "192.0.2.1", api.SignInRequest{Email: account.Email, Password: devserver.Password})

	require.NoError(t, err)
}

func TestSignInThrottleDoesNotAffectOtherEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	failSignIn(t, server, newEmail, 10)

	signIn(t, server, server.CreateUser(t, api.RoleClient).Email, devserver.Password).RequireSuccess(t)
}

func TestSignInThrottleTreatsIPv6PrefixAsOneAddress(t *testing.T) {
	t.Parallel()

	require.Equal(t, auth.BuildSignInSubject(newEmail, "2001:db8::1"), auth.BuildSignInSubject(newEmail, "2001:db8::2"))
}

func TestSuccessfulSignInResetsThrottle(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	failSignIn(t, server, account.Email, 9)

	signIn(t, server, account.Email, devserver.Password).RequireSuccess(t)

	failSignIn(t, server, account.Email, 9)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	secondSession := openSecondSession(t, server, account)

	account.Post(t, "/auth/logout", nil).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, account.Get(t, "/me").Status)
	secondSession.Get(t, "/me").RequireSuccess(t)
}

func TestSessionLastsNinetyDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	server.AdvanceClock(t, 89*24*time.Hour)
	account.Get(t, "/me").RequireSuccess(t)

	server.Clock.Advance(24 * time.Hour)

	require.Equal(t, http.StatusUnauthorized, account.Get(t, "/me").Status)
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	changePassword(t, account, devserver.Password).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, signIn(t, server, account.Email, devserver.Password).Status)
	signIn(t, server, account.Email, newPassword).RequireSuccess(t)
}

func TestChangePasswordLeavesOnlyTheNewSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	secondSession := openSecondSession(t, server, account)

	session := testserver.DecodeBody[api.Session](t, changePassword(t, account, devserver.Password))

	require.Equal(t, http.StatusUnauthorized, account.Get(t, "/me").Status)
	require.Equal(t, http.StatusUnauthorized, secondSession.Get(t, "/me").Status)
	server.Anonymous.WithToken(session.Token).Get(t, "/me").RequireSuccess(t)
}

func TestChangePasswordEmailsOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	changePassword(t, account, devserver.Password).RequireSuccess(t)
	server.RunTasks(t)

	require.Equal(t, "Your Ulofix password was changed", server.Emails.ListEmails(account.Email)[0].Subject)
}

func TestChangePasswordReportsWrongPasswordOnItsField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := changePassword(t, server.CreateUser(t, api.RoleClient), "wrong password")

	requireFieldError(t, response, "current_password")
}

func TestTenWrongPasswordsThrottlePasswordConfirmation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	for range 10 {
		changePassword(t, account, "wrong password")
	}

	require.Equal(t, http.StatusTooManyRequests, changePassword(t, account, devserver.Password).Status)
}
