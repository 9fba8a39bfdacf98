package professional

import (
	"time"

	"ulofix/server/internal/geo"
)

// CoversPoint reports whether work that was posted at point, at createdAt, is in the service area.
// Work that is older than the latest change of the area is matched by its rounded point. Otherwise each
// change would show on which side of a chosen edge the work lies, and ten would find the building.
// The SQL function matching_distance_km is the same rule for lists.
func (p Profile) CoversPoint(point geo.Point, createdAt time.Time) bool {
	if p.AreaChangedAt != nil && createdAt.Before(*p.AreaChangedAt) {
		point = geo.RoundPoint(point)
	}
	return geo.CalculateDistanceKm(p.GetPoint(), point) <= float64(p.RadiusKm)
}

// GetBoundingBox returns a box around every point that CoversPoint can accept.
func (p Profile) GetBoundingBox() geo.BoundingBox {
	return geo.NewBoundingBox(p.GetPoint(), float64(p.RadiusKm)+geo.MaxRoundingKm)
}
