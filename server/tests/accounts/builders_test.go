package accounts_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

const (
	newEmail    = "ada@example.com"
	newPassword = "a new password"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type pendingSignup struct {
	id   uuid.UUID
	code string
}

func postSignup(t *testing.T, server *testserver.Server, email, password string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/signup", api.SignUpRequest{Email: email, Password: password, Roles: []api.Role{api.RoleClient}})
}

func startSignup(t *testing.T, server *testserver.Server, email string) pendingSignup {
	t.Helper()
	signup := testserver.DecodeBody[api.Signup](t, postSignup(t, server, email, devserver.Password))
	return pendingSignup{id: signup.SignupID, code: readLatestCode(server, email)}
}

func readLatestCode(server *testserver.Server, email string) string {
	return codePattern.FindString(server.Emails.ListEmails(email)[0].Text)
}

func verifySignup(t *testing.T, server *testserver.Server, signupID uuid.UUID, code string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/verify", api.VerifySignupRequest{SignupID: signupID, Code: code})
}

func resendCode(t *testing.T, server *testserver.Server, signupID uuid.UUID) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/resend", api.ResendCodeRequest{SignupID: signupID})
}

func signIn(t *testing.T, server *testserver.Server, email, password string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Post(t, "/auth/login", api.SignInRequest{Email: email, Password: password})
}

func getCurrentUser(t *testing.T, client *testserver.Client) api.User {
	t.Helper()
	return testserver.DecodeBody[api.User](t, client.Get(t, "/me"))
}

func countRows(t *testing.T, server *testserver.Server, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.NewSession(t).Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func requireFieldError(t *testing.T, response *testserver.Response, field string) {
	t.Helper()
	require.Equal(t, http.StatusBadRequest, response.Status, "%s", response.Body)
	require.NotEmpty(t, response.GetFieldError(field), "%s", response.Body)
}
