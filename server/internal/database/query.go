package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	// ForUpdate locks rows against other writers. Unlike FOR UPDATE it does not block
	// the foreign key checks of other transactions.
	ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// ForShare keeps rows unchanged until commit, without blocking other readers that lock them.
	ForShare = clause.Locking{Strength: clause.LockingStrengthShare}
)

// NewID returns a time-ordered UUID, which keeps index inserts local.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// ResolveID returns the client-generated requestID, or a new id when the request has none.
func ResolveID(requestID *uuid.UUID) uuid.UUID {
	if requestID == nil {
		return NewID()
	}
	return *requestID
}

// GetRow returns the first row of query, or notFoundError when there is none.
func GetRow[Row any](query *gorm.DB, notFoundError error) (*Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, notFoundError
	}
	if err != nil {
		return nil, err
	}
	return &row, nil
}

// FindRow returns the first row of query, and whether there is one.
func FindRow[Row any](query *gorm.DB) (row *Row, found bool, err error) {
	row, err = GetRow[Row](query, nil)
	return row, row != nil, err
}

// InsertIfAbsent inserts row unless its id exists. It waits for a concurrent insert of the same id,
// so when inserted is false the caller can read the stored row and compare it with the replay.
func InsertIfAbsent(tx *Session, row any) (inserted bool, err error) {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	return result.RowsAffected == 1, result.Error
}
