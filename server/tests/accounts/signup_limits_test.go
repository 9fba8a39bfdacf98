package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

func startLockedSignup(t *testing.T, server *testserver.Server) pendingSignup {
	t.Helper()
	signup := startSignup(t, server, newEmail)
	for range 5 {
		requireFieldError(t, verifySignup(t, server, signup.id, wrongCode), "code")
	}
	return signup
}

func TestFifthAttemptMayVerifySignup(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)
	for range 4 {
		verifySignup(t, server, signup.id, wrongCode)
	}

	verifySignup(t, server, signup.id, signup.code).RequireSuccess(t)
}

func TestFiveWrongCodesLockSignup(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startLockedSignup(t, server)

	require.Equal(t, http.StatusTooManyRequests, verifySignup(t, server, signup.id, signup.code).Status)
}

func TestSignupLockSurvivesResend(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startLockedSignup(t, server)
	server.AdvanceClock(t, 14*time.Minute)

	resendCode(t, server, signup.id).RequireSuccess(t)

	require.Equal(t, http.StatusTooManyRequests, verifySignup(t, server, signup.id, readLatestCode(server, newEmail)).Status)
}

func TestSignupLockSurvivesNewSignup(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	startLockedSignup(t, server)

	second := startSignup(t, server, newEmail)

	require.Equal(t, http.StatusTooManyRequests, verifySignup(t, server, second.id, second.code).Status)
}

func TestSignupLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startLockedSignup(t, server)

	server.Clock.Advance(15 * time.Minute)

	resendCode(t, server, signup.id).RequireSuccess(t)
	verifySignup(t, server, signup.id, readLatestCode(server, newEmail)).RequireSuccess(t)
}

func TestConcurrentCodesGetFiveComparisons(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)

	responses := testserver.SendConcurrently(20, func(int) *testserver.Response { return verifySignup(t, server, signup.id, wrongCode) })

	countByStatus := lo.CountValuesBy(responses, func(response *testserver.Response) int { return response.Status })
	require.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 15}, countByStatus)
}

func TestAddressGetsTenSignupEmailsAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signup := startSignup(t, server, newEmail)
	for range 9 {
		resendCode(t, server, signup.id).RequireSuccess(t)
	}

	response := postSignup(t, server, newEmail, devserver.Password)

	require.Equal(t, "too_many_emails", response.Error.Code)
	require.Len(t, server.Emails.ListEmails(newEmail), 10)
}

func TestSMTPFailuresDoNotCountTowardsEmailLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Emails.Close()
	for range 10 {
		postSignup(t, server, newEmail, devserver.Password)
	}

	postSignup(t, server.StartSecondInstance(t), newEmail, devserver.Password).RequireSuccess(t)
}
