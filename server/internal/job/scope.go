package job

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// selectOwnJobIDs selects the jobs that match statusSQL and in which userID is a party on side.
func selectOwnJobIDs(session *database.Session, userID uuid.UUID, side api.Side, statusSQL string) *gorm.DB {
	if side == api.SideProfessional {
		return session.Raw("SELECT id FROM jobs WHERE artisan_id = ? AND "+statusSQL, userID)
	}
	return session.Raw(`
		SELECT id FROM jobs WHERE occupant_id = ? AND `+statusSQL+`
		UNION
		SELECT jobs.id FROM property_access JOIN jobs USING (property_id)
		WHERE user_id = ? AND artisan_id IS DISTINCT FROM user_id AND `+statusSQL, userID, userID)
}
