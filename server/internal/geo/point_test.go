package geo

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestCalculateDistanceKmMeasuresOneDegreeOfLatitude(t *testing.T) {
	t.Parallel()
	require.InDelta(t, 111.19508, CalculateDistanceKm(Point{Lat: 6, Lng: 3}, Point{Lat: 7, Lng: 3}), 1e-5)
}

func TestCalculateDistanceKmScalesLongitudeByLatitude(t *testing.T) {
	t.Parallel()
	require.InDelta(t, 55.597, CalculateDistanceKm(Point{Lat: 60, Lng: 3}, Point{Lat: 60, Lng: 4}), 1e-3)
}

func TestCalculateApproximateDistanceKmMeasuresToRoundedLocation(t *testing.T) {
	t.Parallel()
	viewer := Point{Lat: 6.5, Lng: 3.37}

	// The exact distances are 3.90 km and 4.99 km; latitude 6.54 is 4.45 km away.
	require.Equal(t, 4, CalculateApproximateDistanceKm(viewer, Point{Lat: 6.5351, Lng: 3.37}))
	require.Equal(t, 4, CalculateApproximateDistanceKm(viewer, Point{Lat: 6.5449, Lng: 3.37}))
}

func TestNewBoundingBoxContainsEveryPointAtRadius(t *testing.T) {
	t.Parallel()
	pointGenerator := rapid.Custom(func(t *rapid.T) Point {
		return Point{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
	})
	rapid.Check(t, func(t *rapid.T) {
		center, point := pointGenerator.Draw(t, "center"), pointGenerator.Draw(t, "point")

		box := NewBoundingBox(center, CalculateDistanceKm(center, point))

		require.True(t, box.containsPoint(point), "box %+v", box)
	})
}

func TestNewBoundingBoxEndsAtRadius(t *testing.T) {
	t.Parallel()

	box := NewBoundingBox(yabaPoint, 50)

	require.InDelta(t, 50, CalculateDistanceKm(yabaPoint, Point{Lat: box.MaxLat, Lng: yabaPoint.Lng}), 0.01)
	require.InDelta(t, 50, CalculateDistanceKm(yabaPoint, Point{Lat: yabaPoint.Lat, Lng: box.MinLng}), 0.01)
}

func TestIsInNigeriaRejectsPointsElsewhere(t *testing.T) {
	t.Parallel()
	for _, point := range []Point{{}, {Lat: 51.5, Lng: -0.1}, {Lat: 3.3711, Lng: 6.5095}, {Lat: math.NaN(), Lng: 7}} {
		assert.False(t, IsInNigeria(point), "point %+v", point)
	}
}
