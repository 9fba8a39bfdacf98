package backoffice_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func releaseClaim(t *testing.T, operator *testserver.Client, payoutID uuid.UUID) *testserver.Response {
	t.Helper()
	return operator.Delete(t, fmt.Sprintf("/admin/payouts/%s/claim", payoutID))
}

func TestOnlyOneOfTwoAdminsClaimsAPayout(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createPendingPayout(t, server)
	operators := []*testserver.Client{server.SignInAdmin(t), server.SignInSecondAdmin(t)}

	responses := testserver.SendConcurrently(len(operators), func(index int) *testserver.Response {
		return claimPayout(t, operators[index], payoutID)
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
}

func TestAccountNumberIsHiddenFromAdminWithoutTheClaim(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	createClaimedPayout(t, server)

	payout := listItems[api.BankPayout](t, server.SignInSecondAdmin(t), "/admin/payouts")[0]

	require.Equal(t, "******6789", payout.BankAccount.AccountNumber)
}

func TestAdminWithoutTheClaimCannotMarkPayoutFailed(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)

	response := postDecision(t, server.SignInSecondAdmin(t), "payouts", payoutID, "mark-failed", reason)

	require.Equal(t, "payout_not_claimed", response.Error.Code)
}

func TestReleasedPayoutCanBeClaimedByAnotherAdmin(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)

	releaseClaim(t, server.SignInAdmin(t), payoutID).RequireSuccess(t)

	claimPayout(t, server.SignInSecondAdmin(t), payoutID).RequireSuccess(t)
}

func TestAnotherAdminCannotReleaseARecentClaim(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)

	server.Clock.Advance(23 * time.Hour)

	require.Equal(t, "payout_claim_too_recent", releaseClaim(t, server.SignInSecondAdmin(t), payoutID).Error.Code)
}

func TestAnotherAdminReleasesAClaimAfterADay(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, payoutID := createClaimedPayout(t, server)

	server.Clock.Advance(24 * time.Hour)

	require.Nil(t, testserver.DecodeBody[api.BankPayout](t, releaseClaim(t, server.SignInSecondAdmin(t), payoutID)).ClaimedBy)
}
