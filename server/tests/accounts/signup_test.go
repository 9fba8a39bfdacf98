package accounts_test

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

func TestSignupWithRightCodeCreatesSignedInAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	session := testserver.DecodeBody[api.Session](t, verifySignup(t, server, signup.id, signup.code))

	require.Equal(t, newEmail, session.User.Email)
	require.Equal(t, []api.Role{api.RoleClient}, session.User.Roles)
	require.Equal(t, session.User, getCurrentUser(t, server.Anonymous.WithToken(session.Token)))
}

func TestSignupWithWrongCodeCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	response := verifySignup(t, server, signup.id, wrongCode)

	requireFieldError(t, response, "code")
	require.Zero(t, countRows(t, server, "users"))
}

func TestSignupCodeIsInEmailSubject(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	signup := startSignup(t, server, newEmail)

	require.Len(t, signup.code, 6)
	require.Contains(t, server.Emails.ListEmails(newEmail)[0].Subject, signup.code)
}

func TestSignupCodeIsAcceptedWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	verifySignup(t, server, signup.id, " "+signup.code[:3]+" "+signup.code[3:]+"\n").RequireSuccess(t)
}

func TestSignupCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	server.Clock.Advance(10 * time.Minute)

	requireFieldError(t, verifySignup(t, server, signup.id, signup.code), "code")
}

func TestSignupCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	responses := testserver.SendConcurrently(4, func(int) *testserver.Response { return verifySignup(t, server, signup.id, signup.code) })

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, "signup_ended", verifySignup(t, server, signup.id, signup.code).Error.Code)
}

func TestResendReplacesExpiredCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)
	server.AdvanceClock(t, time.Hour)

	resendCode(t, server, signup.id).RequireSuccess(t)

	verifySignup(t, server, signup.id, readLatestCode(server, newEmail)).RequireSuccess(t)
}

func TestSignupTrimsAndLowerCasesEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, " Ada@Example.COM ")
	expected := testserver.DecodeBody[api.Session](t, verifySignup(t, server, signup.id, signup.code))

	actual := testserver.DecodeBody[api.Session](t, signIn(t, server, "ada@example.com", devserver.Password))

	require.Equal(t, expected.User.ID, actual.User.ID)
}

func TestSecondSignupDoesNotReplaceFirstPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first := startSignup(t, server, newEmail)
	postSignup(t, server, newEmail, newPassword).RequireSuccess(t)

	verifySignup(t, server, first.id, first.code).RequireSuccess(t)

	require.Equal(t, http.StatusUnauthorized, signIn(t, server, newEmail, newPassword).Status)
}

func TestSignupRejectsInvalidEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, email := range []string{"ada", "ada@example", "Ada <ada@example.com>", "ada@example.com\r\nBcc: eve@example.com"} {
		requireFieldError(t, postSignup(t, server, email, devserver.Password), "email")
	}
}

func TestSignupRejectsPasswordOutsideLengthLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, password := range []string{"1234567", strings.Repeat("a", 73), strings.Repeat("ọ", 25)} {
		requireFieldError(t, postSignup(t, server, newEmail, password), "password")
	}
}

func TestSignupForExistingAccountEmailsNoCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	existing := server.CreateUser(t, api.RoleClient)

	signup := startSignup(t, server, existing.Email)

	require.Empty(t, signup.code)
	require.Equal(t, "You already have a Ulofix account", server.Emails.ListEmails(existing.Email)[0].Subject)
}

func TestVerifyAnswersAlikeForNewAndExistingEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	newSignup := startSignup(t, server, newEmail)
	existingSignup := startSignup(t, server, server.CreateUser(t, api.RoleClient).Email)

	expected := verifySignup(t, server, newSignup.id, wrongCode)
	actual := verifySignup(t, server, existingSignup.id, wrongCode)

	require.Equal(t, expected.Error, actual.Error)
}

func TestSignupIsUnavailableWhileSMTPIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	existing := server.CreateUser(t, api.RoleClient)
	server.Emails.Close()

	for _, email := range []string{newEmail, existing.Email} {
		require.Equal(t, http.StatusServiceUnavailable, postSignup(t, server, email, devserver.Password).Status)
	}
}

func TestFailedResendKeepsPreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)
	server.Emails.Close()

	require.Equal(t, http.StatusServiceUnavailable, resendCode(t, server, signup.id).Status)

	verifySignup(t, server, signup.id, signup.code).RequireSuccess(t)
}

func TestUnverifiedSignupIsDeletedAfterOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	startSignup(t, server, newEmail)

	server.AdvanceClock(t, 24*time.Hour)

	require.Zero(t, countRows(t, server, "signups"))
}
