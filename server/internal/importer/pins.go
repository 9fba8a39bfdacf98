package importer

import (
	"encoding/json"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/property"
	"ulofix/server/internal/spreadsheet"
)

var errInvalidPins = apperror.NewInvalidField("invalid_pins", "pins", "We could not read the map pins. Choose the file again.")

// pinsByAddress is keyed by spreadsheet.FoldWords of the address.
type pinsByAddress map[string]api.ImportPin

func parsePins(pinsJSON string) (pinsByAddress, error) {
	var pins []api.ImportPin
	if json.Unmarshal([]byte(lo.CoalesceOrEmpty(pinsJSON, "[]")), &pins) != nil || len(pins) > spreadsheet.MaxRowCount {
		return nil, errInvalidPins
	}
	return lo.KeyBy(pins, func(pin api.ImportPin) string { return spreadsheet.FoldWords(pin.Address) }), nil
}

// placement is where an address is, or else why it needs a pin.
type placement struct {
	location property.Location
	err      error
	// suggestedPlace is where to open the map. It is nil if the address names no known place.
	suggestedPlace *api.Place
}

// placeAddress uses the pin of address if it has one, and otherwise geocodes it.
func (p pinsByAddress) placeAddress(address string) (placed placement) {
	var lat, lng *float64
	if pin, isPinned := p[spreadsheet.FoldWords(address)]; isPinned {
		lat, lng = &pin.Lat, &pin.Lng
	}
	if placed.location, placed.err = property.ResolveLocation(address, lat, lng); placed.err == nil {
		return placed
	}
	if place, found := lo.First(geo.GeocodeAddress(address)); found {
		placed.suggestedPlace = &api.Place{Name: place.Name, State: place.State, Lat: place.Lat, Lng: place.Lng, Precision: api.PlacePrecision(place.Precision)}
	}
	return placed
}
