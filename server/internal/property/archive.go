package property

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
)

var (
	errHasOpenLeases = apperror.NewConflict("has_open_leases", "End every lease here before you archive it.")
	errHasActiveJobs = apperror.NewConflict("has_active_jobs", "Finish or cancel every repair here before you archive it.")
)

// ArchiveProperty hides propertyID from the portfolio, and keeps its history and arrears.
func (s *Service) ArchiveProperty(ctx context.Context, userID, propertyID uuid.UUID) (api.Property, error) {
	return s.runAction(ctx, userID, propertyID, api.PropertyActionArchive, func(tx *database.Session, property *Property) error {
		if err := requireUnused(tx, map[string]any{"property_id": propertyID}); err != nil {
			return err
		}
		for _, kind := range []api.InvitationKind{api.InvitationKindOwner, api.InvitationKindManager} {
			if err := invitation.RemoveProperties(tx, kind, propertyID); err != nil {
				return err
			}
		}
		return tx.Model(property).Update("archived_at", tx.Now).Error
	})
}

// RestoreProperty reverses ArchiveProperty.
func (s *Service) RestoreProperty(ctx context.Context, userID, propertyID uuid.UUID) (api.Property, error) {
	return s.runAction(ctx, userID, propertyID, api.PropertyActionRestore, func(tx *database.Session, property *Property) error {
		return tx.Model(property).Update("archived_at", nil).Error
	})
}

// requireUnused checks that no open lease and no active job has columnValues.
func requireUnused(tx *database.Session, columnValues map[string]any) error {
	var usage struct{ HasLease, HasJob bool }
	err := tx.Raw("SELECT EXISTS (?) AS has_lease, EXISTS (?) AS has_job",
		tx.Table("leases").Where(columnValues).Where("status <> 'ended' AND end_date >= ?", tx.GetToday()),
		tx.Table("jobs").Where(columnValues).Where(isActiveJobSQL),
	).Take(&usage).Error
	switch {
	case usage.HasLease:
		return errHasOpenLeases
	case usage.HasJob:
		return errHasActiveJobs
	default:
		return err
	}
}
