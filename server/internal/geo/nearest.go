package geo

import (
	"cmp"
	"math"
)

// FindNearestPlace returns the neighbourhood or town nearest to point.
func FindNearestPlace(point Point) Place {
	return findNearestArea(point).Place
}

// FormatAreaName describes point without revealing an address: "Yaba, Lagos", or
// "Near Kontagora, Niger" if the nearest place is more than 10 km away.
func FormatAreaName(point Point) string {
	area := findNearestArea(point)
	name := area.Name
	if parentName := cmp.Or(area.city, area.State); parentName != name {
		name += ", " + parentName
	}
	if CalculateDistanceKm(point, area.Point) > localityRadiusKm {
		return "Near " + name
	}
	return name
}

// findNearestArea compares equirectangular distances, which need no trigonometry per area and
// agree with haversine over the distances between Nigerian towns.
func findNearestArea(point Point) *entry {
	areas := getGazetteer().areas
	lngScale := math.Cos(point.Lat * radiansPerDegree)
	nearest, minSquaredDistance := areas[0], math.Inf(1)
	for _, area := range areas {
		latDelta, lngDelta := area.Lat-point.Lat, (area.Lng-point.Lng)*lngScale
		if squaredDistance := latDelta*latDelta + lngDelta*lngDelta; squaredDistance < minSquaredDistance {
			nearest, minSquaredDistance = area, squaredDistance
		}
	}
	return nearest
}
