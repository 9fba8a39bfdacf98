package property

import (
	"strings"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/geo"
)

var (
	// ErrPinRequired reports an address that names no place, or only a region.
	ErrPinRequired = apperror.NewInvalidField("pin_required", "address", "We could not place that address. Pick the spot on the map.")

	errIncompletePoint = apperror.NewInvalidField("incomplete_point", "address", "Pick the spot on the map again.")
	errOutsideNigeria  = apperror.NewInvalidField("outside_nigeria", "address", "Pick a spot in Nigeria.")
)

// Location is an address with its point. AreaName describes the point without revealing the address.
type Location struct {
	Address  string
	AreaName string
	Lat      float64
	Lng      float64
}

// ResolveLocation returns the location at lat and lng, or geocodes address when both are nil.
func ResolveLocation(address string, lat, lng *float64) (Location, error) {
	point, err := resolvePoint(address, lat, lng)
	if err != nil {
		return Location{}, err
	}
	if !geo.IsInNigeria(point) {
		return Location{}, errOutsideNigeria
	}
	return Location{Address: strings.TrimSpace(address), AreaName: geo.FormatAreaName(point), Lat: point.Lat, Lng: point.Lng}, nil
}

func resolvePoint(address string, lat, lng *float64) (geo.Point, error) {
	if lat != nil && lng != nil {
		return geo.Point{Lat: *lat, Lng: *lng}, nil
	}
	if lat != nil || lng != nil {
		return geo.Point{}, errIncompletePoint
	}
	places := geo.GeocodeAddress(address)
	if len(places) == 0 || places[0].Precision == geo.PrecisionRegion {
		return geo.Point{}, ErrPinRequired
	}
	return places[0].Point, nil
}
