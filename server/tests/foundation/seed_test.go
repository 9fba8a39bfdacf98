package foundation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/seed"
	"ulofix/server/tests/testserver"
)

func createSeededServer(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	seed.SeedIfEmpty(t.Context(), server.Server)
	return server
}

func TestSeedLeavesOneCaseInEachAdminQueue(t *testing.T) {
	t.Parallel()
	server := createSeededServer(t)

	dashboard := testserver.DecodeBody[api.Dashboard](t, server.SignInAdmin(t).Get(t, "/admin/dashboard"))

	require.Equal(t, []int{1, 1, 1, 1}, []int{dashboard.VerificationCount, dashboard.AdvanceCount, dashboard.DisputeCount, dashboard.UnconfirmedCount})
}

func TestSeedReturnsClockToPresent(t *testing.T) {
	t.Parallel()
	server := createSeededServer(t)

	require.WithinDuration(t, time.Now(), server.DB.Now(), time.Minute)
}
