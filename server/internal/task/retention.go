package task

import (
	"context"
	"fmt"
	"time"

	"ulofix/server/internal/database"
)

// deleteBatchSize keeps each statement of a large backlog short.
const deleteBatchSize = 5000

const deleteOldRowsSQL = `
	DELETE FROM %[1]s WHERE id = ANY(ARRAY(
		SELECT id FROM %[1]s WHERE created_at <= ? AND %[2]s LIMIT ? FOR UPDATE SKIP LOCKED))`

// NewRetentionTask returns a task that deletes each row of tableName that is older than retention and meets the SQL condition.
func NewRetentionTask(db *database.DB, tableName, condition string, retention time.Duration) Definition {
	statement := fmt.Sprintf(deleteOldRowsSQL, tableName, condition)
	return Definition{Name: Name("delete_old_" + tableName), Interval: time.Hour, Run: func(ctx context.Context) error {
		session := db.NewSession(ctx)
		for {
			result := session.Exec(statement, session.Now.Add(-retention), deleteBatchSize)
			if result.Error != nil {
				return fmt.Errorf("delete old rows of %s: %w", tableName, result.Error)
			}
			if result.RowsAffected < deleteBatchSize {
				return nil
			}
		}
	}}
}
