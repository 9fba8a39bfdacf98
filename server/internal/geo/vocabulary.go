package geo

import "strings"

// canonicalTokens expands abbreviations and numerals, in addresses and in place names alike.
var canonicalTokens = map[string]string{
	"i": "1", "ii": "2", "iii": "3", "iv": "4", "ll": "2",
	"one": "1", "two": "2", "three": "3", "four": "4", "eleven": "11", "twelve": "12",
	"est": "estate", "isl": "island", "intl": "international", "phs": "phase",
	"u": "ungwan", "ung": "ungwan", "unguwan": "ungwan", "unguwar": "ungwan",
	"angwan": "ungwan", "anguwan": "ungwan",
}

// streetTypes end a street's name.
var streetTypes = newWordSet(`road rd street st str close cl avenue ave av crescent cres cresent way
	lane ln drive dr boulevard blvd expressway express expy exp highway hwy bypass bridge`)

// landmarkPrepositions precede the name of something near the address.
var landmarkPrepositions = newWordSet(`opposite opp behind beside besides near by after before
	adjacent facing off along under towards to from`)

// buildingTypes follow a name that may be borrowed from a distant place, as in "Kano House".
var buildingTypes = newWordSet(`bank hotel hotels house lodge plaza mall hall towers court suites
	church mosque school college hospital clinic pharmacy filling petrol park motor garage square
	liaison kitchen restaurant stores`)

// councilTypes follow the name of a local government area, which is wider than the town it is named after.
var councilTypes = newWordSet(`lga lg lcda local council`)

// ambiguousNames are also ordinary words, personal or company names, or districts of many towns.
// They match only inside another place that the address names. Each is a key from buildKey.
var ambiguousNames = newWordSet(`uba sare song tube lame obi isa sade sani mani boi awe awo ui
	alen taiwo adewole fate brigade terminus chevron sango ijesa ojaoba gariki parkview
	gra oldgra newgra graphase2 graphase3 cbd centralarea centralbusinesdistrict
	sabongari sgari tudunwada twada mile1 mile3 mile4
	area1 area2 area3 area7 area8 area10 area11`)

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
