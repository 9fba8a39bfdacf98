package property

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var errLabelTaken = apperror.NewInvalidField("unit_label_taken", "label", "This property already has a unit with that name. It may be archived.")

// ToAPI returns the unit without its current lease, which package lease adds.
func (u *Unit) ToAPI() api.Unit {
	return api.Unit{ID: u.ID, PropertyID: u.PropertyID, Label: u.Label, IsArchived: u.ArchivedAt != nil}
}

// CreateUnit adds a unit to propertyID. Labels are unique in a property, ignoring case.
func (s *Service) CreateUnit(ctx context.Context, userID, propertyID uuid.UUID, request api.SaveUnitRequest) (api.Unit, error) {
	unit := Unit{ID: database.NewID(), PropertyID: propertyID, Label: NormalizeLabel(request.Label)}
	return unit.ToAPI(), s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		if _, err := lockAuthorizedProperty(tx, userID, propertyID, api.PropertyActionManageUnits); err != nil {
			return err
		}
		return InsertUnits(tx, []Unit{unit})
	})
}

// InsertUnits stores units without authorization. The caller locks their properties.
func InsertUnits(tx *database.Session, units []Unit) error {
	return translateLabelError(tx.CreateInBatches(units, insertBatchSize).Error)
}

// NormalizeLabel collapses white space, so that "Flat  1" and "Flat 1" are one unit.
func NormalizeLabel(label string) string {
	return strings.Join(strings.Fields(label), " ")
}

// RenameUnit changes the label of unitID.
func (s *Service) RenameUnit(ctx context.Context, userID, unitID uuid.UUID, request api.SaveUnitRequest) (api.Unit, error) {
	return s.runUnitCommand(ctx, userID, unitID, func(tx *database.Session, unit *Unit) error {
		return translateLabelError(tx.Model(unit).Update("label", NormalizeLabel(request.Label)).Error)
	})
}

// ArchiveUnit hides unitID from its property, and keeps its history and arrears.
func (s *Service) ArchiveUnit(ctx context.Context, userID, unitID uuid.UUID) (api.Unit, error) {
	return s.runUnitCommand(ctx, userID, unitID, func(tx *database.Session, unit *Unit) error {
		if err := requireUnused(tx, map[string]any{"property_id": unit.PropertyID, "unit_id": unitID}); err != nil {
			return err
		}
		return tx.Model(unit).Update("archived_at", tx.Now).Error
	})
}

// RestoreUnit reverses ArchiveUnit.
func (s *Service) RestoreUnit(ctx context.Context, userID, unitID uuid.UUID) (api.Unit, error) {
	return s.runUnitCommand(ctx, userID, unitID, func(tx *database.Session, unit *Unit) error {
		return tx.Model(unit).Update("archived_at", nil).Error
	})
}

func (s *Service) runUnitCommand(ctx context.Context, userID, unitID uuid.UUID, command func(*database.Session, *Unit) error) (api.Unit, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Unit, error) {
		unit, err := LockManagedUnit(tx, userID, unitID)
		if err != nil {
			return api.Unit{}, err
		}
		err = command(tx, unit)
		return unit.ToAPI(), err
	})
}

// LockManagedUnit locks the property of unitID, and checks that userID may manage its units.
func LockManagedUnit(tx *database.Session, userID, unitID uuid.UUID) (*Unit, error) {
	unlockedUnit, err := GetUnit(tx, unitID)
	if err != nil {
		return nil, err
	}
	_, err = lockAuthorizedProperty(tx, userID, unlockedUnit.PropertyID, api.PropertyActionManageUnits)
	if apperror.IsNotFound(err) {
		return nil, ErrUnitNotFound
	}
	if err != nil {
		return nil, err
	}
	return GetUnit(tx, unitID)
}

func translateLabelError(err error) error {
	if database.IsConstraintViolation(err, "units_label_key") {
		return errLabelTaken
	}
	return err
}
