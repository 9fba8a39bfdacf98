package geo

import "slices"

const (
	maxResultCount = 5
	// maxAddressBytes holds the API's limit of 300 characters at 4 bytes each.
	maxAddressBytes = 1200
)

// GeocodeAddress returns at most 5 places that address may refer to, best first.
// The result is empty if address names no known place or is longer than 1,200 bytes.
func GeocodeAddress(address string) []Place {
	if len(address) > maxAddressBytes {
		return []Place{}
	}
	matches := getGazetteer().matchNames(address)
	candidates := resolveMatches(filterSlice(matches, func(match nameMatch) bool { return !match.isFallback }))
	for _, match := range slices.Backward(matches) {
		if match.isFallback {
			candidates = applyFallback(candidates, match)
		}
	}
	return buildResults(candidates)
}

// resolveMatches returns the candidates that agree with the most matches. A tie goes to the later
// match, because an address ends with its town: "Surulere, Ogbomoso" is in Ogbomoso.
func resolveMatches(matches []nameMatch) []*entry {
	var bestCandidates []*entry
	bestCount := -1
	for index, match := range matches {
		if match.isAmbiguous {
			continue
		}
		candidates, count := refineCandidates(match.entries, slices.Concat(matches[:index], matches[index+1:]))
		if count >= bestCount {
			bestCandidates, bestCount = candidates, count
		}
	}
	return bestCandidates
}

// refineCandidates applies matches from last to first, which is from the widest place to the
// narrowest in most addresses. It also returns the number of matches that agreed.
func refineCandidates(candidates []*entry, matches []nameMatch) ([]*entry, int) {
	agreementCount := 0
	for _, match := range slices.Backward(matches) {
		refined := selectContained(match.entries, candidates)
		if len(refined) == 0 {
			refined = selectContained(candidates, match.entries)
		}
		if len(refined) > 0 {
			candidates = refined
			agreementCount++
		}
	}
	return candidates, agreementCount
}

// applyFallback lets match narrow a region, or name a neighbourhood if there is no candidate.
func applyFallback(candidates []*entry, match nameMatch) []*entry {
	if len(candidates) == 0 {
		return filterSlice(match.entries, func(place *entry) bool {
			return place.kind == kindNeighbourhood && !match.isAmbiguous
		})
	}
	refined := selectContained(match.entries, candidates)
	if candidates[0].Precision == PrecisionRegion && len(refined) > 0 {
		return refined
	}
	return candidates
}

func selectContained(innerEntries, outerEntries []*entry) []*entry {
	return filterSlice(innerEntries, func(inner *entry) bool {
		return slices.ContainsFunc(outerEntries, func(outer *entry) bool { return outer.containsEntry(inner) })
	})
}

func buildResults(candidates []*entry) []Place {
	// Nothing ranks small towns that share a name, so a caller must not take the first as correct.
	isTie := len(candidates) > 1 && candidates[0].kind == kindTown
	places := []Place{}
	for index, candidate := range candidates {
		if candidate.kind == kindState && index > 0 {
			continue // The capital of the same name precedes it.
		}
		place := candidate.Place
		if isTie {
			place.Precision = PrecisionRegion
		}
		places = append(places, place)
	}
	return places[:min(len(places), maxResultCount)]
}
