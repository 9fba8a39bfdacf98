package httpapi

import (
	"context"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/api/route"
	"ulofix/server/internal/geo"
)

func (h *Handler) GeocodeAddress(_ context.Context, request route.GeocodeAddressRequestObject) (route.GeocodeAddressResponseObject, error) {
	places := lo.Map(geo.GeocodeAddress(request.Params.Address), func(place geo.Place, _ int) api.Place { return convertPlace(place) })
	return route.GeocodeAddress200JSONResponse{Items: places}, nil
}

func (h *Handler) FindNearestPlace(_ context.Context, request route.FindNearestPlaceRequestObject) (route.FindNearestPlaceResponseObject, error) {
	place := geo.FindNearestPlace(geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return route.FindNearestPlace200JSONResponse(convertPlace(place)), nil
}

func convertPlace(place geo.Place) api.Place {
	return api.Place{Name: place.Name, State: place.State, Lat: place.Lat, Lng: place.Lng, Precision: api.PlacePrecision(place.Precision)}
}
