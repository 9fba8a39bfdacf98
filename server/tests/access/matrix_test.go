// Package access_test calls every operation and socket event as every actor. Its entries are valid
// requests on real records, so the tests of references and of bad input start from them too.
package access_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testserver"
)

// statuses holds the expected status for each actor who sends an entry's request. StatusOK stands for any 2xx.
type statuses map[actor]int

var (
	// public needs no token.
	public = statuses{}
	// ownAccount names no record: whoever is signed in changes only their own account.
	ownAccount = statuses{anonymous: http.StatusUnauthorized, admin: http.StatusUnauthorized}
	// anyUser answers every user. TestResponsesShowPrivateValuesOnlyToTheirReaders checks with what.
	anyUser     = ownAccount.with(http.StatusOK, outsiders...)
	partiesOnly = ownAccount.with(http.StatusNotFound, outsiders...)
	// rolesOnly is refused for the caller's role before any record is read.
	rolesOnly = ownAccount.with(http.StatusForbidden, outsiders...)
	adminOnly = statuses{}.with(http.StatusUnauthorized, slices.Concat([]actor{anonymous}, parties, outsiders)...)
)

func (s statuses) with(status int, actors ...actor) statuses {
	return lo.Assign(s, lo.SliceToMap(actors, func(sender actor) (actor, int) { return sender, status }))
}

// without leaves out an actor who has the same right as the entry's own caller.
func (s statuses) without(sender actor) statuses { return lo.OmitByKeys(s, []actor{sender}) }

// entry is one row of the matrix. An operation can have several.
type entry struct {
	operationID  string
	expected     statuses
	buildRequest func(f *fixture) request
}

var entries = slices.Concat(accountEntries, jobEntries, moneyEntries, portfolioEntries, materialEntries, adminEntries)

func (e entry) getOperation() operation { return getOperationsByID()[e.operationID] }

// runForEachEntry runs check as a subtest for each entry, on one shared fixture.
func (f *fixture) runForEachEntry(check func(t *testing.T, f *fixture, row entry)) {
	for _, row := range entries {
		f.t.Run(row.operationID, func(t *testing.T) { check(t, f.bindTo(t), row) })
	}
}

func TestEveryOperationHasAnEntry(t *testing.T) {
	t.Parallel()

	actual := lo.UniqMap(entries, func(row entry, _ int) string { return row.operationID })

	require.ElementsMatch(t, lo.Keys(getOperationsByID()), actual)
	t.Logf("%d operations, %d entries, %d requests", len(actual), len(entries), lo.SumBy(entries, func(row entry) int { return len(row.expected) + 1 }))
}

func TestOperationAnswersEachActorWithTheExpectedStatus(t *testing.T) {
	t.Parallel()
	newFixture(t, testserver.New(t)).runForEachEntry(func(t *testing.T, f *fixture, row entry) {
		valid, actual := row.buildRequest(f), statuses{}

		for sender := range row.expected {
			response := row.getOperation().sendRequest(t, f.users[sender], valid)
			actual[sender] = lo.Ternary(response.IsSuccess(), http.StatusOK, response.Status)
		}

		require.Equal(t, row.expected, actual)
		requireAccepted(t, row, valid)
	})
}

// requireAccepted shows that earlier refusals were for access, and not for the request's input or state.
func requireAccepted(t *testing.T, row entry, valid request) {
	t.Helper()
	if valid.sendAsGateway != nil {
		require.NoError(t, valid.sendAsGateway())
		return
	}
	row.getOperation().sendRequest(t, valid.caller, valid).RequireSuccess(t)
}
