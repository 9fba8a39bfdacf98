// Package geo measures distances and geocodes addresses against an embedded list of Nigerian places.
package geo

import "math"

const (
	// earthRadiusKm must equal the radius in the SQL function distance_km.
	earthRadiusKm    = 6371.0088
	radiansPerDegree = math.Pi / 180
	// boundingBoxMarginDegrees (about 0.1 m) absorbs floating-point error at the edge of a box.
	boundingBoxMarginDegrees = 1e-6
)

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat, Lng float64
}

// BoundingBox is an inclusive range of latitudes and longitudes in degrees.
type BoundingBox struct {
	MinLat, MaxLat, MinLng, MaxLng float64
}

var nigeriaBoundingBox = BoundingBox{MinLat: 3.9, MaxLat: 14.2, MinLng: 2.4, MaxLng: 15}

// CalculateDistanceKm returns the haversine distance between a and b.
func CalculateDistanceKm(a, b Point) float64 {
	latSine := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((b.Lng - a.Lng) * radiansPerDegree / 2)
	cosineProduct := math.Cos(a.Lat*radiansPerDegree) * math.Cos(b.Lat*radiansPerDegree)
	haversine := latSine*latSine + cosineProduct*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// MaxRoundingKm is the farthest that RoundPoint moves a point.
const MaxRoundingKm = 0.8

// RoundPoint rounds point to two decimals, which is all that a professional may learn of it before payment.
func RoundPoint(point Point) Point {
	return Point{Lat: math.Round(point.Lat*100) / 100, Lng: math.Round(point.Lng*100) / 100}
}

// CalculateApproximateDistanceKm returns the whole kilometres from viewer to location rounded to
// two decimals, so that distances from several viewer points cannot reveal the exact location.
func CalculateApproximateDistanceKm(viewer, location Point) int {
	return int(math.Round(CalculateDistanceKm(viewer, RoundPoint(location))))
}

// NewBoundingBox returns a box that contains every point within radiusKm of center.
// It spans all longitudes if that circle reaches a pole or the antimeridian.
func NewBoundingBox(center Point, radiusKm float64) BoundingBox {
	angularRadius := radiusKm / earthRadiusKm
	latDelta := angularRadius/radiansPerDegree + boundingBoxMarginDegrees
	box := BoundingBox{MinLat: center.Lat - latDelta, MaxLat: center.Lat + latDelta, MinLng: -180, MaxLng: 180}
	if math.Abs(center.Lat)+latDelta >= 90 {
		return box
	}
	lngSine := math.Sin(angularRadius) / math.Cos(center.Lat*radiansPerDegree)
	lngDelta := math.Asin(lngSine)/radiansPerDegree + boundingBoxMarginDegrees
	if math.Abs(center.Lng)+lngDelta < 180 {
		box.MinLng, box.MaxLng = center.Lng-lngDelta, center.Lng+lngDelta
	}
	return box
}

// IsInNigeria reports whether point is in a box around Nigeria, which includes some land beyond
// its borders.
func IsInNigeria(point Point) bool {
	return nigeriaBoundingBox.containsPoint(point)
}

func (b BoundingBox) containsPoint(point Point) bool {
	return point.Lat >= b.MinLat && point.Lat <= b.MaxLat && point.Lng >= b.MinLng && point.Lng <= b.MaxLng
}
