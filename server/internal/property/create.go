package property

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
)

const insertBatchSize = 1000

// CreateProperty adds a property that userID owns, or manages for an off-platform owner.
func (s *Service) CreateProperty(ctx context.Context, userID uuid.UUID, request api.CreatePropertyRequest) (api.Property, error) {
	location, err := ResolveLocation(request.Address, &request.Lat, &request.Lng)
	if err != nil {
		return api.Property{}, err
	}
	property := Property{
		ID:                   database.ResolveID(request.ID),
		OffplatformOwnerName: trimOptional(request.OffplatformOwnerName),
		Name:                 trimOptional(request.Name),
		Location:             location,
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Property, error) {
		if err := insertProperty(tx, userID, request.ManagerOrgID, property); err != nil {
			return api.Property{}, err
		}
		stored, err := DescribeProperty(tx, userID, property.ID)
		if apperror.IsNotFound(err) || (err == nil && !property.matchesStored(stored)) {
			return api.Property{}, apperror.ErrIDConflict
		}
		return stored, err
	})
}

func insertProperty(tx *database.Session, userID uuid.UUID, requestedOrgID *uuid.UUID, property Property) error {
	if _, err := user.LockActiveUser(tx, userID); err != nil {
		return err
	}
	if requestedOrgID != nil {
		if _, err := team.LockOwnedOrg(tx, userID, *requestedOrgID); err != nil {
			return err
		}
	}
	properties := []Property{property}
	if err := assignParties(tx, userID, properties); err != nil {
		return err
	}
	_, err := database.InsertIfAbsent(tx, &properties[0])
	return err
}

func (p *Property) matchesStored(stored api.Property) bool {
	return p.Address == stored.Address && p.Lat == stored.Lat && p.Lng == stored.Lng &&
		lo.FromPtr(p.Name) == lo.FromPtr(stored.Name) &&
		lo.FromPtr(p.OffplatformOwnerName) == lo.FromPtr(stored.OffplatformOwnerName)
}

// ImportProperties inserts properties for userID, who must be locked with user.LockActiveUser.
// The caller sets ID, Location, and optionally Name and OffplatformOwnerName.
func ImportProperties(tx *database.Session, userID uuid.UUID, properties []Property) error {
	if err := assignParties(tx, userID, properties); err != nil {
		return err
	}
	if err := tx.CreateInBatches(properties, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d properties: %w", len(properties), err)
	}
	return nil
}

// assignParties makes userID the owner of each property with no off-platform owner, and puts all of
// them in that user's org. An off-platform owner needs an org, so one is created if there is none.
func assignParties(tx *database.Session, userID uuid.UUID, properties []Property) error {
	org, hasOrg, err := team.FindOwnedOrg(tx, userID)
	if err != nil {
		return err
	}
	if !hasOrg && lo.SomeBy(properties, func(property Property) bool { return property.OffplatformOwnerName != nil }) {
		if org, err = team.EnsureOrg(tx, userID); err != nil {
			return err
		}
	}
	for index := range properties {
		if properties[index].OffplatformOwnerName == nil {
			properties[index].OwnerUserID = &userID
		}
		if org != nil {
			properties[index].ManagerOrgID = &org.ID
		}
	}
	return nil
}

// trimOptional returns nil for text that is absent or blank.
func trimOptional(text *string) *string {
	return lo.EmptyableToPtr(strings.TrimSpace(lo.FromPtr(text)))
}
