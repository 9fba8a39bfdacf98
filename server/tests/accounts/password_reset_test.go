package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/user"
	"ulofix/server/tests/testserver"
)

func postPasswordReset(t *testing.T, server *testserver.Server, email string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/password-reset", api.StartPasswordResetRequest{Email: email})
}

func createUserWithResetCode(t *testing.T, server *testserver.Server) (account *testserver.User, code string) {
	t.Helper()
	account = server.CreateUser(t, api.RoleClient)
	postPasswordReset(t, server, account.Email).RequireSuccess(t)
	return account, readLatestCode(server, account.Email)
}

func completePasswordReset(t *testing.T, server *testserver.Server, email, code string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/password-reset/complete", api.CompletePasswordResetRequest{Email: email, Code: code, Password: newPassword})
}

func TestPasswordResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, code := createUserWithResetCode(t, server)

	completePasswordReset(t, server, account.Email, code).RequireSuccess(t)

	signIn(t, server, account.Email, newPassword).RequireSuccess(t)
}

func TestPasswordResetRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, code := createUserWithResetCode(t, server)

	completePasswordReset(t, server, account.Email, code).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, account.Get(t, "/me").Status)
}

func TestPasswordResetBlocksWithdrawalsForOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, code := createUserWithResetCode(t, server)

	completePasswordReset(t, server, account.Email, code).RequireSuccess(t)

	stored, err := user.GetUser(server.NewSession(t), account.ID)
	require.NoError(t, err)
	require.WithinDuration(t, server.DB.Now().Add(24*time.Hour), *stored.WithdrawalsBlockedUntil, time.Minute)
}

func TestPasswordResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, code := createUserWithResetCode(t, server)

	responses := testserver.SendConcurrently(4, func(int) *testserver.Response { return completePasswordReset(t, server, account.Email, code) })

	require.Equal(t, 1, testserver.CountSuccesses(responses))
}

func TestPasswordResetCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, code := createUserWithResetCode(t, server)

	server.Clock.Advance(10 * time.Minute)

	requireFieldError(t, completePasswordReset(t, server, account.Email, code), "code")
}

func TestPasswordResetCodeDoesNotResetOtherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	_, code := createUserWithResetCode(t, server)

	requireFieldError(t, completePasswordReset(t, server, server.CreateUser(t, api.RoleClient).Email, code), "code")
}

func TestPasswordResetAllowsTenWrongCodesADay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, _ := createUserWithResetCode(t, server)
	for range 10 {
		requireFieldError(t, completePasswordReset(t, server, account.Email, wrongCode), "code")
	}
	server.AdvanceClock(t, 23*time.Hour)
	postPasswordReset(t, server, account.Email).RequireSuccess(t)

	response := completePasswordReset(t, server, account.Email, readLatestCode(server, account.Email))

	require.Equal(t, http.StatusTooManyRequests, response.Status)
}

func TestPasswordResetLockDoesNotBlockSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account, _ := createUserWithResetCode(t, server)
	for range 11 {
		completePasswordReset(t, server, account.Email, wrongCode)
	}

	signIn(t, server, account.Email, devserver.Password).RequireSuccess(t)
}

func TestPasswordResetSucceedsWithoutCodeForUnknownEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	postPasswordReset(t, server, newEmail).RequireSuccess(t)

	require.Empty(t, readLatestCode(server, newEmail))
}

func TestPasswordResetIsUnavailableWhileSMTPIsDownWithOrWithoutAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Emails.Close()

	for _, email := range []string{newEmail, server.CreateUser(t, api.RoleClient).Email} {
		require.Equal(t, http.StatusServiceUnavailable, postPasswordReset(t, server, email).Status)
	}
}
