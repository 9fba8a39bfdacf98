package geo

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryPlaceIsInNigeria(t *testing.T) {
	t.Parallel()
	for _, place := range getGazetteer().entries {
		assert.True(t, IsInNigeria(place.Point), "place %+v", place.Place)
	}
}

func TestEveryAreaIsFoundByNameAndState(t *testing.T) {
	t.Parallel()
	for _, area := range getGazetteer().areas {
		for _, name := range append([]string{area.Name}, area.aliases...) {
			address := name + ", " + area.State + " State"

			isFound := slices.ContainsFunc(GeocodeAddress(address), func(place Place) bool { return place.Point == area.Point })

			assert.True(t, isFound, "address %q", address)
		}
	}
}

func TestEveryNeighbourhoodIsWithinItsCity(t *testing.T) {
	t.Parallel()
	towns := loadTowns()
	for _, neighbourhood := range loadNeighbourhoods() {
		if neighbourhood.city != "" {
			city := mustFindTown(towns, neighbourhood.city, neighbourhood.State)
			assert.True(t, city.containsEntry(neighbourhood), "neighbourhood %q", neighbourhood.Name)
		}
	}
}

func TestNoAliasRepeatsKeyOfSamePlace(t *testing.T) {
	t.Parallel()
	for key, entries := range getGazetteer().entriesByKey {
		assert.Len(t, slices.Compact(slices.Clone(entries)), len(entries), "key %q", key)
	}
}

func TestEveryAmbiguousNameIsKnownKey(t *testing.T) {
	t.Parallel()
	for key := range ambiguousNames {
		assert.NotEmpty(t, getGazetteer().entriesByKey[key], "key %q", key)
	}
}
