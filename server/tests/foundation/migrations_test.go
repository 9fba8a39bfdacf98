package foundation_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ulofix/server/internal/database"
	"ulofix/server/tests/testserver"
)

const listSchemaObjectsSQL = `
	SELECT pg_describe_object(classid, objid, objsubid) FROM pg_depend
	WHERE refclassid = CAST('pg_namespace' AS regclass) AND refobjid = CAST('public' AS regnamespace)`

func TestRevertedMigrationsLeaveOnlyTheVersionTable(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.AcquireDatabase(t).String()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	t.Cleanup(func() { require.NoError(t, database.MigrateUp(databaseURL)) })

	require.NoError(t, database.MigrateDown(databaseURL))

	rows, _ := connection.Query(t.Context(), listSchemaObjectsSQL)
	objects, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	require.Equal(t, []string{"table schema_migrations"}, objects)
}
