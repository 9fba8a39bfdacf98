package database

import (
	"errors"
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

func isDeadlock(err error) bool {
	return hasErrorCode(err, pgerrcode.DeadlockDetected)
}

func hasErrorCode(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
