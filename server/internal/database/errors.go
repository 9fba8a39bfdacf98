package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsConstraintViolation reports whether err violates the constraint or unique index constraintName.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// IsUnstorableText reports whether PostgreSQL refused a parameter for a NUL byte or invalid UTF-8.
func IsUnstorableText(err error) bool {
	return hasErrorCode(err, pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter)
}

// unavailableCodes come from a server that is ending the session or has become a standby.
var unavailableCodes = []string{
	pgerrcode.AdminShutdown,
	pgerrcode.CrashShutdown,
	pgerrcode.ReadOnlySQLTransaction,
	pgerrcode.IdleInTransactionSessionTimeout,
}

// connectionErrors are how pgx and database/sql report a connection that broke or stopped answering.
var connectionErrors = []error{
	driver.ErrBadConn,
	pgconn.ErrConnClosed,
	io.ErrUnexpectedEOF,
	sql.ErrTxDone,
	context.DeadlineExceeded,
}

// IsUnavailable reports whether PostgreSQL was unreachable, ended the connection or did not answer in time.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || hasErrorCode(err, unavailableCodes...) ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

func isDeadlock(err error) bool {
	return hasErrorCode(err, pgerrcode.DeadlockDetected)
}

func hasErrorCode(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
