package geo

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var yabaPoint = Point{Lat: 6.5095, Lng: 3.3711}

func TestFindNearestPlaceReturnsNeighbourhoodAtCentreOfLargeCity(t *testing.T) {
	t.Parallel()
	lagosCenter := GeocodeAddress("Lagos")[0].Point

	require.Equal(t, "Lagos Island", FindNearestPlace(lagosCenter).Name)
}

func TestFormatAreaNameAddsCityToNeighbourhood(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Yaba, Lagos", FormatAreaName(yabaPoint))
	require.Equal(t, "Bodija, Ibadan", FormatAreaName(Point{Lat: 7.424, Lng: 3.911}))
}

func TestFormatAreaNameAddsStateToTown(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Abeokuta, Ogun", FormatAreaName(Point{Lat: 7.15, Lng: 3.35}))
}

func TestFormatAreaNameOmitsStateOfSameName(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Sokoto", FormatAreaName(Point{Lat: 13.06, Lng: 5.24}))
}

func TestFormatAreaNameSaysNearForDistantPlace(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Near Kontagora, Niger", FormatAreaName(Point{Lat: 10.4, Lng: 5.3}))
}

func BenchmarkFormatAreaName(b *testing.B) {
	for b.Loop() {
		FormatAreaName(yabaPoint)
	}
}
