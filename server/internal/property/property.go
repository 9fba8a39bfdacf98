package property

import (
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

var (
	// ErrNotFound reports a property that is absent or not visible to the caller.
	ErrNotFound = apperror.NewNotFound("property_not_found", "We could not find that property.")
	// ErrUnitNotFound reports a unit that is absent or not visible to the caller.
	ErrUnitNotFound = apperror.NewNotFound("unit_not_found", "We could not find that unit.")
	// ErrArchived reports new work on an archived property.
	ErrArchived = apperror.NewConflict("property_archived", "This property is archived. Restore it first.")
	// ErrUnitArchived reports new work on an archived unit.
	ErrUnitArchived = apperror.NewConflict("unit_archived", "This unit is archived. Restore it first.")
)

// Property is a building or a plot. It has either OwnerUserID or OffplatformOwnerName.
type Property struct {
	ID                   uuid.UUID
	OwnerUserID          *uuid.UUID
	OffplatformOwnerName *string
	// ManagerOrgID is a hired manager's org, or else the owner's own org if they have one.
	ManagerOrgID *uuid.UUID
	Name         *string
	Location
	SpendingLimitKobo *money.Kobo
	ArchivedAt        *time.Time
	CreatedAt         time.Time
}

// Unit is a part of a property that is let on its own.
type Unit struct {
	ID         uuid.UUID
	PropertyID uuid.UUID
	Label      string
	ArchivedAt *time.Time
	CreatedAt  time.Time
}

// LockPropertyForShare keeps propertyID, its leases and who may access it unchanged until commit.
// It does not authorize: call FindAccess after it.
func LockPropertyForShare(tx *database.Session, propertyID uuid.UUID) (*Property, error) {
	return database.GetRow[Property](tx.Clauses(database.ForShare).Where("id = ?", propertyID), ErrNotFound)
}

// LockPropertyForUpdate is the lock of a command that changes propertyID, its units or its leases.
func LockPropertyForUpdate(tx *database.Session, propertyID uuid.UUID) (*Property, error) {
	return database.GetRow[Property](tx.Clauses(database.ForUpdate).Where("id = ?", propertyID), ErrNotFound)
}

// GetUnit returns unitID without authorization.
func GetUnit(session *database.Session, unitID uuid.UUID) (*Unit, error) {
	return database.GetRow[Unit](session.Where("id = ?", unitID), ErrUnitNotFound)
}
