package professional

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
)

const maxRadiusKm = 50

// ListNearestIDs returns up to limit verified professionals whose service area covers point,
// nearest first. A nil trade matches every trade.
func ListNearestIDs(session *database.Session, kind api.ProfessionalKind, trade *api.Trade, point geo.Point, limit int) ([]uuid.UUID, error) {
	box := geo.NewBoundingBox(point, maxRadiusKm)
	distanceKm := gorm.Expr("distance_km(lat, lng, ?, ?)", point.Lat, point.Lng)
	query := session.Model(&Profile{}).
		Where("kind = ? AND verification = 'verified'", kind).
		Where("lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?", box.MinLat, box.MaxLat, box.MinLng, box.MaxLng).
		Where("? <= radius_km", distanceKm).
		Where("user_id NOT IN (SELECT id FROM users WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL)")
	if trade != nil {
		query = query.Where("trades @> ?", database.TextArray[api.Trade]{*trade})
	}

	var userIDs []uuid.UUID
	if err := query.Order(clause.OrderBy{Expression: distanceKm}).Limit(limit).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("list nearest professionals of kind %s: %w", kind, err)
	}
	return userIDs, nil
}
