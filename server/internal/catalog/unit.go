package catalog

import (
	"slices"
	"strings"
)

// unitSpellings lists the other ways in which people write each unit, apart from a plural "s".
// "mt" is absent because it means a metre to some and a metric tonne to others.
var unitSpellings = map[string][]string{
	"bag":          {},
	"box":          {"boxes", "bx"},
	"bucket":       {},
	"bundle":       {"bdl"},
	"carton":       {"ctn"},
	"drum":         {},
	"foot":         {"feet", "ft"},
	"gallon":       {"gal"},
	"kg":           {"kilo", "kilogram", "kilogramme"},
	"length":       {"lgth", "lth"},
	"litre":        {"l", "liter", "ltr"},
	"metre":        {"m", "meter", "mtr"},
	"pack":         {"packet", "pk", "pkt"},
	"piece":        {"ea", "each", "no", "nr", "pc", "pce", "unit"},
	"roll":         {},
	"set":          {},
	"sheet":        {"sht"},
	"square metre": {"m2", "m²", "sq m", "sqm", "square meter"},
	"tin":          {},
	"tonne":        {"ton"},
	"trip":         {},
	"yard":         {"yd"},
}

// NormalizeUnit returns the one spelling in which a common unit is stored, so that a request for
// "Pcs." and an item sold by the "piece" can be compared. Any other unit is only trimmed.
func NormalizeUnit(text string) string {
	typed := strings.Join(strings.Fields(strings.ToLower(strings.ReplaceAll(text, ".", " "))), " ")
	isTyped := func(spelling string) bool { return typed == spelling || typed == spelling+"s" }
	for unit, spellings := range unitSpellings {
		if isTyped(unit) || slices.ContainsFunc(spellings, isTyped) {
			return unit
		}
	}
	return strings.TrimSpace(text)
}
