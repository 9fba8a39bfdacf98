// Package devdatabase finds and creates the local databases of the dev server and the tests.
package devdatabase

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// GetPostgresURL returns DATABASE_URL. The default is the local server, as the current system user.
func GetPostgresURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///ulofix_dev?sslmode=disable")
}

// GetRedisURL returns REDIS_URL. The default is the local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// Address locates one database on a PostgreSQL server.
type Address struct {
	url url.URL
}

// ParseAddress reads a postgres:// URL.
func ParseAddress(databaseURL string) (Address, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return Address{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return Address{*parsed}, nil
}

// String returns the address as a URL.
func (a Address) String() string { return a.url.String() }

// GetName returns the database's name.
func (a Address) GetName() string { return strings.TrimPrefix(a.url.Path, "/") }

// WithName returns the address of another database on the same server.
func (a Address) WithName(name string) Address {
	a.url.Path = "/" + name
	return a
}

// ConnectToServer connects to the server's maintenance database.
func (a Address) ConnectToServer(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, a.WithName("postgres").String())
	if err != nil {
		return nil, fmt.Errorf("PostgreSQL is unreachable at %s; start it or set DATABASE_URL: %w", a.url.Redacted(), err)
	}
	return connection, nil
}

// CreateIfAbsent creates the database unless it exists.
func (a Address) CreateIfAbsent(ctx context.Context) error {
	connection, err := a.ConnectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", a.GetName()).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+a.quoteName()+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	if err != nil {
		return fmt.Errorf("create database %s: %w", a.GetName(), err)
	}
	return nil
}

// DropIfPresent drops the database and ends its connections.
func (a Address) DropIfPresent(ctx context.Context) error {
	connection, err := a.ConnectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+a.quoteName()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", a.GetName(), err)
	}
	return nil
}

func (a Address) quoteName() string { return pgx.Identifier{a.GetName()}.Sanitize() }
