package job

import (
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

// findReplay returns the row that an earlier request stored under the client-generated id.
// It returns apperror.ErrIDConflict if isSameRequest is false for that row.
func findReplay[Row any](tx *database.Session, id uuid.UUID, isSameRequest func(stored *Row) bool) (*Row, bool, error) {
	stored, found, err := database.FindRow[Row](tx.Where("id = ?", id))
	if found && !isSameRequest(stored) {
		return nil, false, apperror.ErrIDConflict
	}
	return stored, found, err
}

// insertRow stores a row whose id findReplay did not find. A lock serializes true replays,
// so an id that has appeared since then belongs to a different request.
func insertRow(tx *database.Session, row any) error {
	inserted, err := database.InsertIfAbsent(tx, row)
	if err == nil && !inserted {
		return apperror.ErrIDConflict
	}
	return err
}

// checkRowLimit returns limitError if query already matches maxRowCount rows.
func checkRowLimit(query *gorm.DB, maxRowCount int64, limitError error) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount >= maxRowCount {
		return limitError
	}
	return nil
}

// lockViewOfRow locks the job that owns the row rowID, then reads that row into destination.
// It returns notFoundError if the row is absent or userID cannot see its job.
func lockViewOfRow(tx *database.Session, userID, rowID uuid.UUID, destination any, notFoundError error) (*View, error) {
	parent, err := database.GetRow[struct{ JobID uuid.UUID }](tx.Model(destination).Where("id = ?", rowID), notFoundError)
	if err != nil {
		return nil, err
	}
	view, err := lockView(tx, userID, parent.JobID)
	if errors.Is(err, ErrNotFound) {
		return nil, notFoundError
	}
	if err != nil {
		return nil, err
	}
	return view, tx.Where("id = ?", rowID).Take(destination).Error
}

func isSameID(optionalID *uuid.UUID, id uuid.UUID) bool {
	return optionalID != nil && *optionalID == id
}

// trimOptionalText returns nil for text that is absent or blank.
func trimOptionalText(text *string) *string {
	return lo.EmptyableToPtr(strings.TrimSpace(lo.FromPtr(text)))
}
