package task

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/internal/database"
)

// SweepRows runs command in a transaction of its own for each value of idColumn in dueQuery.
// Another process may be sweeping too, so command must lock its row and check that it is still due.
func SweepRows(ctx context.Context, db *database.DB, dueQuery *gorm.DB, idColumn string, command func(tx *database.Session, id uuid.UUID) error) error {
	var ids []uuid.UUID
	if err := dueQuery.Pluck(idColumn, &ids).Error; err != nil {
		return fmt.Errorf("list due values of %s: %w", idColumn, err)
	}
	var rowErrors []error
	for _, id := range ids {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := db.RunTransaction(ctx, func(tx *database.Session) error { return command(tx, id) }); err != nil {
			rowErrors = append(rowErrors, fmt.Errorf("sweep %s %s: %w", idColumn, id, err))
		}
	}
	return errors.Join(rowErrors...)
}
