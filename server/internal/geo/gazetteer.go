package geo

import (
	"cmp"
	"fmt"
	"slices"
	"sync"
)

const (
	localityRadiusKm  = 10
	largeCityRadiusKm = 45
)

// largeCities are too wide for their centre to stand for an address.
var largeCities = []string{
	"Lagos", "Kano", "Ibadan", "Abuja", "Port Harcourt", "Benin City", "Kaduna",
	"Onitsha", "Aba", "Ilorin", "Jos", "Enugu", "Maiduguri",
}

// gazetteer is immutable once built. Its slices are in rank order.
type gazetteer struct {
	entries      []*entry
	entriesByKey map[string][]*entry
	// areas are the entries that can name a point: no state, and no city that has neighbourhoods.
	areas []*entry
	// neighbourhoodKeys are the targets of spelling correction.
	neighbourhoodKeys []string
}

var getGazetteer = sync.OnceValue(func() *gazetteer { return newGazetteer(loadEntries()) })

func newGazetteer(entries []*entry) *gazetteer {
	g := &gazetteer{entries: entries, entriesByKey: map[string][]*entry{}}
	hasNeighbourhoods := map[string]bool{}
	for _, place := range entries {
		g.indexEntry(place)
		hasNeighbourhoods[place.city] = true
	}
	g.areas = filterSlice(entries, func(place *entry) bool {
		return place.kind != kindState && !hasNeighbourhoods[place.Name]
	})
	return g
}

func (g *gazetteer) indexEntry(place *entry) {
	for _, name := range append([]string{place.Name}, place.aliases...) {
		key := buildNameKey(name)
		g.entriesByKey[key] = append(g.entriesByKey[key], place)
		if place.kind == kindNeighbourhood {
			g.neighbourhoodKeys = append(g.neighbourhoodKeys, key)
		}
	}
}

func loadEntries() []*entry {
	towns := loadTowns()
	states := loadStates(towns)
	neighbourhoods := loadNeighbourhoods()
	towns = slices.DeleteFunc(towns, func(town *entry) bool { return isDuplicateEntry(town, neighbourhoods) })
	entries := slices.Concat(towns, states, neighbourhoods)
	slices.SortStableFunc(entries, func(a, b *entry) int { return cmp.Compare(a.kind, b.kind) })
	return entries
}

func loadTowns() []*entry {
	var towns []*entry
	for _, row := range mustReadRecords("towns.csv") {
		town := &entry{Place: row.mustParseLocality(), kind: kindTown, radiusKm: localityRadiusKm}
		if slices.Contains(largeCities, town.Name) {
			town.kind, town.Precision, town.radiusKm = kindCity, PrecisionRegion, largeCityRadiusKm
		}
		towns = append(towns, town)
	}
	for _, row := range mustReadRecords("town_aliases.csv") {
		mustFindTown(towns, row["name"], row["state"]).aliases = row.parseAliases()
	}
	return towns
}

// loadStates returns the states, each at its capital's point, and marks the capitals in towns.
func loadStates(towns []*entry) []*entry {
	var states []*entry
	for _, row := range mustReadRecords("states.csv") {
		name := row["name"]
		capital := mustFindTown(towns, row["capital"], name)
		capital.kind = kindCity
		states = append(states, &entry{
			Place:   Place{Name: name, State: name, Point: capital.Point, Precision: PrecisionRegion},
			kind:    kindState,
			aliases: append(row.parseAliases(), name+" State"),
		})
	}
	return states
}

func loadNeighbourhoods() []*entry {
	var neighbourhoods []*entry
	for _, row := range mustReadRecords("neighbourhoods.csv") {
		neighbourhood := &entry{
			Place:    row.mustParseLocality(),
			kind:     kindNeighbourhood,
			city:     row["city"],
			radiusKm: localityRadiusKm,
			aliases:  row.parseAliases(),
		}
		if row["radius_km"] != "" {
			neighbourhood.radiusKm = row.mustParseFloat("radius_km")
		}
		neighbourhood.Precision = cmp.Or(Precision(row["precision"]), PrecisionLocality)
		neighbourhoods = append(neighbourhoods, neighbourhood)
	}
	return neighbourhoods
}

func mustFindTown(towns []*entry, name, state string) *entry {
	index := slices.IndexFunc(towns, func(town *entry) bool { return town.Name == name && town.State == state })
	if index < 0 {
		panic(fmt.Errorf("towns.csv has no row with name %q and state %q", name, state))
	}
	return towns[index]
}

func isDuplicateEntry(town *entry, neighbourhoods []*entry) bool {
	return slices.ContainsFunc(neighbourhoods, func(other *entry) bool {
		return other.State == town.State && other.containsEntry(town) &&
			buildNameKey(other.Name) == buildNameKey(town.Name)
	})
}

// filterSlice returns a new slice of the items that satisfy predicate.
func filterSlice[T any](items []T, predicate func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(items), func(item T) bool { return !predicate(item) })
}
