package accounts_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func addFavourite(t *testing.T, client, subject *testserver.User, kind api.ProfessionalKind) *testserver.Response {
	t.Helper()
	return client.Put(t, fmt.Sprintf("/favourites/%s/%s", subject.ID, kind), nil)
}

func listFavouriteIDs(t *testing.T, client *testserver.User, query string) []uuid.UUID {
	t.Helper()
	page := testserver.DecodeBody[api.ProfessionalSummaryPage](t, client.Get(t, "/favourites"+query))
	return lo.Map(page.Items, func(item api.ProfessionalSummary, _ int) uuid.UUID { return item.UserID })
}

func createClientWithFavourites(t *testing.T, server *testserver.Server) (client, artisan, supplier *testserver.User) {
	t.Helper()
	client, artisan, supplier = server.CreateUser(t, api.RoleClient), server.CreateArtisan(t), server.CreateSupplier(t)
	addFavourite(t, client, artisan, api.ProfessionalKindArtisan).RequireSuccess(t)
	addFavourite(t, client, supplier, api.ProfessionalKindSupplier).RequireSuccess(t)
	return client, artisan, supplier
}

func TestFavouritesArePagedLatestFirst(t *testing.T) {
	t.Parallel()
	client, artisan, supplier := createClientWithFavourites(t, testserver.New(t))

	firstPage := testserver.DecodeBody[api.ProfessionalSummaryPage](t, client.Get(t, "/favourites?limit=1"))

	require.Equal(t, supplier.ID, firstPage.Items[0].UserID)
	require.Equal(t, []uuid.UUID{artisan.ID}, listFavouriteIDs(t, client, "?cursor="+*firstPage.NextCursor))
}

func TestFavouritesFilterByKind(t *testing.T) {
	t.Parallel()
	client, artisan, _ := createClientWithFavourites(t, testserver.New(t))

	require.Equal(t, []uuid.UUID{artisan.ID}, listFavouriteIDs(t, client, "?kind=artisan"))
}

func TestFavouritesAreNotListedForOtherUser(t *testing.T) {
	t.Parallel()
	_, artisan, _ := createClientWithFavourites(t, testserver.New(t))

	require.Empty(t, listFavouriteIDs(t, artisan, ""))
}

func TestAddFavouriteTwiceStoresOne(t *testing.T) {
	t.Parallel()
	client, artisan, _ := createClientWithFavourites(t, testserver.New(t))

	addFavourite(t, client, artisan, api.ProfessionalKindArtisan).RequireSuccess(t)

	require.Len(t, listFavouriteIDs(t, client, "?kind=artisan"), 1)
}

func TestRemoveFavouriteKeepsTheOthers(t *testing.T) {
	t.Parallel()
	client, artisan, supplier := createClientWithFavourites(t, testserver.New(t))

	client.Delete(t, fmt.Sprintf("/favourites/%s/artisan", artisan.ID)).RequireSuccess(t)

	require.Equal(t, []uuid.UUID{supplier.ID}, listFavouriteIDs(t, client, ""))
}

func TestAddFavouriteRejectsUserWithoutThatProfile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := addFavourite(t, server.CreateUser(t, api.RoleClient), server.CreateArtisan(t), api.ProfessionalKindSupplier)

	require.Equal(t, http.StatusNotFound, response.Status)
}

func TestAddFavouriteRejectsOwnProfile(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateArtisan(t)

	require.Equal(t, "own_profile", addFavourite(t, artisan, artisan, api.ProfessionalKindArtisan).Error.Code)
}

func TestListFavouritesStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client, _, _ := createClientWithFavourites(t, server)

	expected := server.CountStatements(func() { listFavouriteIDs(t, client, "?limit=1") })
	actual := server.CountStatements(func() { listFavouriteIDs(t, client, "?limit=100") })

	require.Equal(t, expected, actual)
}
