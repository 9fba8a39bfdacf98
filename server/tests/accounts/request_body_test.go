package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testserver"
)

// postChunked sends body with no Content-Length, and returns the response's status.
func postChunked(t *testing.T, server *testserver.Server, path, body string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+path, strings.NewReader(body))
	require.NoError(t, err)
	request.ContentLength, request.Close = -1, true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestChunkedBodyReachesHandler(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusNoContent, postChunked(t, server, "/auth/password-reset", `{"email":"ada@example.com"}`))
}

func TestChunkedBodyAboveSixteenMebibytesIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusRequestEntityTooLarge, postChunked(t, server, "/media", strings.Repeat("a", 16<<20+1)))
}
