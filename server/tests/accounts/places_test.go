package accounts_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func geocodeAddress(t *testing.T, address string) []api.Place {
	t.Helper()
	account := testserver.New(t).CreateUser(t, api.RoleClient)
	return testserver.DecodeBody[api.PlacePage](t, account.Get(t, "/geocode?address="+url.QueryEscape(address))).Items
}

func TestGeocodeReturnsBestPlaceFirst(t *testing.T) {
	t.Parallel()

	places := geocodeAddress(t, "14 Ikorodu Road, Yaba")

	require.Equal(t, "Yaba", places[0].Name)
	require.Equal(t, api.PlacePrecisionLocality, places[0].Precision)
}

func TestGeocodeReturnsEmptyListForUnknownAddress(t *testing.T) {
	t.Parallel()

	require.Empty(t, geocodeAddress(t, "behind the big tree"))
}

func TestReverseGeocodeReturnsNearestPlace(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.CreateUser(t, api.RoleClient).Get(t, "/geocode/reverse?lat=9.9&lng=8.88")

	require.Equal(t, "Plateau", testserver.DecodeBody[api.Place](t, response).State)
}
