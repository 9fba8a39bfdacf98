package task

import (
	"context"
	"errors"
	"fmt"
	"time"

	"ulofix/server/internal/database"
)

// RetryDelay is how long a claimed row waits if its processing fails or its process dies.
const RetryDelay = time.Minute

// maxFailuresPerSweep ends a sweep early while a remote service is down.
const maxFailuresPerSweep = 5

// Moving due_at forward claims a row without holding a transaction open during a network call.
const claimRowSQL = `
	UPDATE %[1]s SET due_at = ?
	WHERE id = (SELECT id FROM %[1]s WHERE due_at <= ? ORDER BY due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
	RETURNING *`

// ProcessDueRows calls process, outside any transaction, for each row of tableName whose due_at has passed.
// On success, process deletes the row or sets its due_at. Otherwise the row is due again after RetryDelay.
func ProcessDueRows[Row any](ctx context.Context, db *database.DB, tableName string, process func(context.Context, *Row) error) error {
	return ProcessClaimedRows(ctx, db, fmt.Sprintf(claimRowSQL, tableName), process)
}

// ProcessClaimedRows is ProcessDueRows with a claimSQL of the caller's, whose parameters are the new due time and the current time.
func ProcessClaimedRows[Row any](ctx context.Context, db *database.DB, claimSQL string, process func(context.Context, *Row) error) error {
	var rowErrors []error
	for len(rowErrors) < maxFailuresPerSweep {
		session := db.NewSession(ctx)
		row, found, err := database.FindRow[Row](session.Raw(claimSQL, session.Now.Add(RetryDelay), session.Now))
		if err != nil {
			return errors.Join(append(rowErrors, fmt.Errorf("claim due row: %w", err))...)
		}
		if !found {
			break
		}
		if err := process(ctx, row); err != nil {
			rowErrors = append(rowErrors, err)
		}
	}
	return errors.Join(rowErrors...)
}
