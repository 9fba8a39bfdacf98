package foundation_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/database"
	"ulofix/server/tests/testserver"
)

func TestMigrationsApplyAgainAfterReverting(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.AcquireDatabase(t).String()

	require.NoError(t, database.MigrateDown(databaseURL))

	require.NoError(t, database.MigrateUp(databaseURL))
}
