package backoffice_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const (
	olderLabel = "Save 50%_off'"
	newerLabel = "Save 50 per cent off'"
)

// addRowByPath adds one row, which shows label, to each queue.
var addRowByPath = map[string]func(t *testing.T, server *testserver.Server, label string){
	"/admin/advances":    func(t *testing.T, server *testserver.Server, label string) { createRequestedAdvance(t, server, label) },
	"/admin/disputes":    func(t *testing.T, server *testserver.Server, label string) { createDisputedJob(t, server, label) },
	"/admin/unconfirmed": func(t *testing.T, server *testserver.Server, label string) { createUnconfirmedJob(t, server, label) },
	"/admin/professionals": func(t *testing.T, server *testserver.Server, label string) {
		artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)
		artisan.Patch(t, "/me", api.UpdateUserRequest{Name: &label}).RequireSuccess(t)
	},
}

type queuePage struct {
	Items      []any
	NextCursor string `json:"next_cursor"`
}

// runOnEachQueue calls check on each queue, filled with an older and a newer row.
func runOnEachQueue(t *testing.T, check func(t *testing.T, server *testserver.Server, getPage func(query string) queuePage)) {
	for path, addRow := range addRowByPath {
		t.Run(path, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			addRow(t, server, olderLabel)
			addRow(t, server, newerLabel)
			operator := server.SignInAdmin(t)
			check(t, server, func(query string) queuePage { return testserver.DecodeBody[queuePage](t, operator.Get(t, path+query)) })
		})
	}
}

func TestQueuesArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	runOnEachQueue(t, func(t *testing.T, _ *testserver.Server, getPage func(string) queuePage) {
		firstPage := getPage("?limit=1")
		secondPage := getPage("?limit=1&cursor=" + firstPage.NextCursor)

		require.Contains(t, fmt.Sprint(firstPage.Items), olderLabel)
		require.Contains(t, fmt.Sprint(secondPage.Items), newerLabel)
		require.Empty(t, secondPage.NextCursor)
	})
}

func TestQueueSearchMatchesLiteralText(t *testing.T) {
	t.Parallel()
	runOnEachQueue(t, func(t *testing.T, _ *testserver.Server, getPage func(string) queuePage) {
		page := getPage("?search=" + url.QueryEscape("50%_OFF'"))

		require.Len(t, page.Items, 1)
		require.Contains(t, fmt.Sprint(page.Items), olderLabel)
	})
}

func TestQueueStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	runOnEachQueue(t, func(t *testing.T, server *testserver.Server, getPage func(string) queuePage) {
		expected := server.CountStatements(func() { getPage("?limit=1") })
		actual := server.CountStatements(func() { getPage("?limit=100") })

		require.Equal(t, expected, actual)
	})
}
