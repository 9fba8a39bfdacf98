package geo

// Precision says whether a place's point can stand for an address in it.
type Precision string

const (
	// PrecisionLocality is a neighbourhood or a town, whose point is close enough for matching.
	PrecisionLocality Precision = "locality"
	// PrecisionRegion is a state, a large city or an ambiguous town. The user must pick a point.
	PrecisionRegion Precision = "region"
)

// Place is a named point. State has no "State" suffix; the Federal Capital Territory is "FCT".
type Place struct {
	Name, State string
	Point
	Precision Precision
}

// placeKind ranks places that share a name, the most probable first.
type placeKind int

const (
	kindCity placeKind = iota // a state capital or a large city
	kindState
	kindNeighbourhood
	kindTown
)

// entry is a place in the gazetteer.
type entry struct {
	Place
	kind placeKind
	// city is set only for a neighbourhood.
	city string
	// radiusKm is the distance within which another place is addressed as a part of this one.
	radiusKm float64
	aliases  []string
}

// containsEntry reports whether "inner, e" is a plausible address.
func (e *entry) containsEntry(inner *entry) bool {
	if inner.kind == kindState {
		return false
	}
	if e.kind == kindState {
		return inner.State == e.State
	}
	return inner.radiusKm <= e.radiusKm && CalculateDistanceKm(e.Point, inner.Point) <= e.radiusKm
}
