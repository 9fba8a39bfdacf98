package property

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// VisibleIDsSQL is the array of the ids of the properties that @user_id may see. Comparing a column
// with ANY of it always uses that column's index. A join to the view may not: one large org raises
// the planner's row estimate for every user, until it scans the whole table.
const VisibleIDsSQL = "ARRAY(SELECT property_id FROM property_access WHERE user_id = @user_id)"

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
