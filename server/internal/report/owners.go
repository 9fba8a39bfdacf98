package report

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
)

// ownersSQL groups the properties that a user may see by owner. An off-platform owner has no id,
// so theirs are the properties of one org with the same name, ignoring case.
const ownersSQL = `(
	SELECT min(coalesce(users.name, offplatform_owner_name)) COLLATE natural_order AS name,
		owner_user_id IS NULL AS is_offplatform,
		array_agg(properties.id ORDER BY properties.id) AS property_ids
	FROM property_access
	JOIN properties ON properties.id = property_id
	LEFT JOIN users ON users.id = owner_user_id
	WHERE user_id = ?
	GROUP BY owner_user_id, lower(offplatform_owner_name), CASE WHEN owner_user_id IS NULL THEN manager_org_id END
) AS owners`

type owner struct {
	Name          string
	IsOffplatform bool
	PropertyIDs   database.UUIDArray `gorm:"column:property_ids"`
}

var ownersByName = database.Keyset[owner, string]{
	KeyColumn:   "name",
	IDColumn:    "property_ids[1]",
	GetPosition: func(row owner) (string, uuid.UUID) { return row.Name, row.PropertyIDs[0] },
}

// ListPropertyOwners returns the owners of the properties that userID may see, by name.
func (s *Service) ListPropertyOwners(ctx context.Context, userID uuid.UUID, params api.ListPropertyOwnersParams) (api.PropertyOwnerPage, error) {
	query := selectOwners(s.DB.NewSession(ctx), userID)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), ownersByName)
	items := lo.Map(rows, func(row owner, _ int) api.PropertyOwner {
		return api.PropertyOwner{
			PropertyID:    row.PropertyIDs[0],
			Name:          formatUserName(row.Name),
			IsOffplatform: row.IsOffplatform,
			PropertyCount: len(row.PropertyIDs),
		}
	})
	return api.PropertyOwnerPage{Items: items, NextCursor: nextCursor}, err
}

// getOwner returns the owner of propertyID, with those of their properties that userID may see.
func getOwner(session *database.Session, userID, propertyID uuid.UUID) (*owner, error) {
	return database.GetRow[owner](selectOwners(session, userID).Where("? = ANY(property_ids)", propertyID), property.ErrNotFound)
}

func selectOwners(session *database.Session, userID uuid.UUID) *gorm.DB {
	return session.Table(ownersSQL, userID).Select("*")
}
