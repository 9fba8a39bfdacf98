package property_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/property"
)

func TestResolveLocationGeocodesAddressWithoutPoint(t *testing.T) {
	t.Parallel()
	actual, err := property.ResolveLocation(" 14 Ikorodu Road, Yaba ", nil, nil)

	require.NoError(t, err)
	require.Equal(t, "14 Ikorodu Road, Yaba", actual.Address)
	require.Equal(t, "Yaba, Lagos", actual.AreaName)
}

func TestResolveLocationAsksForPinWithoutLocality(t *testing.T) {
	t.Parallel()
	for _, address := range []string{"7 Unity Close, Lagos", "behind the blue gate"} {
		_, err := property.ResolveLocation(address, nil, nil)

		require.ErrorIs(t, err, property.ErrPinRequired, address)
	}
}

func TestResolveLocationRejectsLatitudeWithoutLongitude(t *testing.T) {
	t.Parallel()
	_, err := property.ResolveLocation("14 Ikorodu Road, Yaba", new(6.5), nil)

	require.ErrorContains(t, err, "incomplete_point")
}
