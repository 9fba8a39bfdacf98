package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateMaterialRequest(ctx context.Context, request route.CreateMaterialRequestRequestObject) (route.CreateMaterialRequestResponseObject, error) {
	created, err := h.Orders.CreateRequest(ctx, getUserID(ctx), *request.Body)
	return route.CreateMaterialRequest201JSONResponse(created), err
}

func (h *Handler) ListMaterialRequests(ctx context.Context, request route.ListMaterialRequestsRequestObject) (route.ListMaterialRequestsResponseObject, error) {
	page, err := h.Orders.ListRequests(ctx, getUserID(ctx), request.Params)
	return route.ListMaterialRequests200JSONResponse(page), err
}

func (h *Handler) ListNearbyMaterialRequests(ctx context.Context, request route.ListNearbyMaterialRequestsRequestObject) (route.ListNearbyMaterialRequestsResponseObject, error) {
	page, err := h.Orders.ListNearbyRequests(ctx, getUserID(ctx), request.Params)
	return route.ListNearbyMaterialRequests200JSONResponse(page), err
}

func (h *Handler) GetMaterialRequest(ctx context.Context, request route.GetMaterialRequestRequestObject) (route.GetMaterialRequestResponseObject, error) {
	materialRequest, err := h.Orders.GetRequest(ctx, getUserID(ctx), request.ID)
	return route.GetMaterialRequest200JSONResponse(materialRequest), err
}

func (h *Handler) CancelMaterialRequest(ctx context.Context, request route.CancelMaterialRequestRequestObject) (route.CancelMaterialRequestResponseObject, error) {
	cancelled, err := h.Orders.CancelRequest(ctx, getUserID(ctx), request.ID)
	return route.CancelMaterialRequest200JSONResponse(cancelled), err
}

func (h *Handler) InviteSupplier(ctx context.Context, request route.InviteSupplierRequestObject) (route.InviteSupplierResponseObject, error) {
	return route.InviteSupplier204Response{}, h.Orders.InviteSupplier(ctx, getUserID(ctx), request.ID, request.Body.UserID)
}

func (h *Handler) ListCatalogSuggestions(ctx context.Context, request route.ListCatalogSuggestionsRequestObject) (route.ListCatalogSuggestionsResponseObject, error) {
	page, err := h.Orders.ListSuggestions(ctx, getUserID(ctx), request.ID)
	return route.ListCatalogSuggestions200JSONResponse(page), err
}
