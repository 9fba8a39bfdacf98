package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"ulofix/server/migrations"
)

// MigrateUp applies every pending migration to the database at databaseURL.
func MigrateUp(databaseURL string) error {
	return runMigrator(databaseURL, (*migrate.Migrate).Up)
}

// MigrateDown reverts every migration, which drops all data.
func MigrateDown(databaseURL string) error {
	return runMigrator(databaseURL, (*migrate.Migrate).Down)
}

// runMigrator opens a pool of its own, because golang-migrate closes the one that it is given.
func runMigrator(databaseURL string, step func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	pool, err := sql.Open("pgx/v5", databaseURL)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err == nil {
		err = step(migrator)
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return errors.Join(fmt.Errorf("migrate database: %w", err), driver.Close())
	}
	return driver.Close()
}
