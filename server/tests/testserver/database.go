package testserver

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/dev/devdatabase"
	"ulofix/server/internal/database"
	"ulofix/server/migrations"
)

// AcquireDatabase returns an empty, migrated database that no other test uses until t ends.
// Databases are named after DATABASE_URL's and kept between runs, because emptying one is
// many times faster than creating one. An advisory lock marks one as taken, across processes.
func AcquireDatabase(t testing.TB) devdatabase.Address {
	t.Helper()
	baseAddress, err := devdatabase.ParseAddress(devdatabase.GetPostgresURL())
	require.NoError(t, err)
	lockConnection, err := baseAddress.ConnectToServer(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, lockConnection.Close(context.Background())) })

	for index := 0; ; index++ {
		address := baseAddress.WithName(fmt.Sprintf("%s_test_%d", baseAddress.GetName(), index))
		var isAcquired bool
		err := lockConnection.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext($1))", address.GetName()).Scan(&isAcquired)
		require.NoError(t, err)
		if isAcquired {
			prepareDatabase(t, lockConnection, address)
			return address
		}
	}
}

// prepareDatabase rebuilds the database when the migrations differ from those named in its comment.
func prepareDatabase(t testing.TB, serverConnection *pgx.Conn, address devdatabase.Address) {
	t.Helper()
	migrationsHash := hashMigrations(t)
	var isCurrent bool
	err := serverConnection.QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)",
		address.GetName(), migrationsHash).Scan(&isCurrent)
	require.NoError(t, err)
	if isCurrent {
		deleteAllRows(t, address)
		return
	}

	require.NoError(t, address.DropIfPresent(t.Context()))
	require.NoError(t, address.CreateIfAbsent(t.Context()))
	require.NoError(t, database.MigrateUp(address.String()))
	_, err = serverConnection.Exec(t.Context(), fmt.Sprintf(
		"ALTER DATABASE %[1]s SET synchronous_commit = off; COMMENT ON DATABASE %[1]s IS '%[2]s'",
		pgx.Identifier{address.GetName()}.Sanitize(), migrationsHash))
	require.NoError(t, err)
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		hash.Write(lo.Must(migrations.Files.ReadFile(fileName)))
	}
	return fmt.Sprintf("%x", hash.Sum(nil))
}

// deleteAllRows empties every table in one statement, so foreign keys are checked only at its end.
func deleteAllRows(t testing.TB, address devdatabase.Address) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), address.String())
	require.NoError(t, err)
	defer connection.Close(t.Context())

	var deletions []string
	err = connection.QueryRow(t.Context(), `
		SELECT array_agg(format('deleted_%s AS (DELETE FROM %I)', tablename, tablename))
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`).Scan(&deletions)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), `
		ALTER TABLE ledger_transfers DISABLE TRIGGER USER;
		ALTER TABLE audit_entries DISABLE TRIGGER USER;
		WITH `+strings.Join(deletions, ", ")+` SELECT;
		ALTER TABLE ledger_transfers ENABLE TRIGGER USER;
		ALTER TABLE audit_entries ENABLE TRIGGER USER`)
	require.NoError(t, err)
}
