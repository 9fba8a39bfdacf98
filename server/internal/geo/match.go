package geo

import "slices"

const (
	maxPlaceNameTokens  = 4
	maxStreetTypeOffset = 2
	// maxMatchCount bounds resolveMatches, which is quadratic.
	maxMatchCount = 6
)

// nameMatch is a name found in an address, with every place that has that name.
type nameMatch struct {
	entries []*entry
	// isAmbiguous marks one of ambiguousNames.
	isAmbiguous bool
	// isFallback marks an indirect reference or a misspelling, used only if no locality is named.
	isFallback bool
}

// matchNames returns the last place names in address, in order, except those in street names.
func (g *gazetteer) matchNames(address string) []nameMatch {
	var matches []nameMatch
	for _, tokens := range tokenizeAddress(address) {
		for start := 0; start < len(tokens); {
			match, end := g.matchLongestName(tokens, start)
			if len(match.entries) > 0 && !isInStreetName(tokens[end:]) {
				match.isFallback = match.isFallback || isIndirectReference(tokens[:start], tokens[end:])
				matches = append(matches, match)
			}
			start = end
		}
	}
	return matches[max(0, len(matches)-maxMatchCount):]
}

// matchLongestName returns the match at tokens[start], which may have no entries, and the index
// of the token after it.
func (g *gazetteer) matchLongestName(tokens []string, start int) (nameMatch, int) {
	// Keys ignore word breaks, so "off A Close" would otherwise match Offa.
	if landmarkPrepositions[tokens[start]] || tokens[start] == "of" {
		return nameMatch{}, start + 1
	}
	for end := min(start+maxPlaceNameTokens, len(tokens)); end > start; end-- {
		key := buildKey(tokens[start:end])
		if entries, found := g.entriesByKey[key]; found {
			return nameMatch{entries: entries, isAmbiguous: ambiguousNames[key]}, end
		}
	}
	key := correctSpelling(buildKey(tokens[start:start+1]), g.neighbourhoodKeys)
	return nameMatch{entries: g.entriesByKey[key], isAmbiguous: ambiguousNames[key], isFallback: true}, start + 1
}

// isInStreetName reports whether a name is part of a street's name, given the tokens after it:
// "Ikorodu Road", "Agege Motor Road". A number or "estate" ends the name: "Festac 21 Road".
func isInStreetName(following []string) bool {
	following = following[:min(len(following), maxStreetTypeOffset)]
	typeIndex := slices.IndexFunc(following, func(token string) bool { return streetTypes[token] })
	return typeIndex >= 0 && !slices.ContainsFunc(following[:typeIndex], func(token string) bool {
		return isNumber(token) || token == "estate" || landmarkPrepositions[token]
	})
}

// isIndirectReference reports whether a name is that of a landmark or a local government area.
func isIndirectReference(preceding, following []string) bool {
	if len(preceding) > 0 && landmarkPrepositions[preceding[len(preceding)-1]] {
		return true
	}
	return len(following) > 0 && (buildingTypes[following[0]] || councilTypes[following[0]])
}
