package property

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// Access is one user's row in the property_access view.
type Access struct {
	Role       api.PropertyRole
	IsApprover bool
}

// FindAccess returns the access of userID to propertyID, and whether they have any. A tenant has none.
func FindAccess(session *database.Session, userID, propertyID uuid.UUID) (Access, bool, error) {
	access, found, err := database.FindRow[Access](selectAccess(session, propertyID).Where("user_id = ?", userID))
	return lo.FromPtr(access), found, err
}

// ListApproverIDs returns the users who may approve work on propertyID.
func ListApproverIDs(session *database.Session, propertyID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := selectAccess(session, propertyID).Where("is_approver").Pluck("user_id", &userIDs).Error
	return userIDs, err
}

// ListViewerIDs returns the users who may see propertyID, approvers included.
func ListViewerIDs(session *database.Session, propertyID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := selectAccess(session, propertyID).Pluck("user_id", &userIDs).Error
	return userIDs, err
}

func selectAccess(session *database.Session, propertyID uuid.UUID) *gorm.DB {
	return session.Table("property_access").Where("property_id = ?", propertyID)
}
