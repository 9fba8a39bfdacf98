package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListCatalogItems(ctx context.Context, request route.ListCatalogItemsRequestObject) (route.ListCatalogItemsResponseObject, error) {
	page, err := h.Catalog.ListItems(ctx, getUserID(ctx), request.Params)
	return route.ListCatalogItems200JSONResponse(page), err
}

func (h *Handler) CreateCatalogItem(ctx context.Context, request route.CreateCatalogItemRequestObject) (route.CreateCatalogItemResponseObject, error) {
	item, err := h.Catalog.CreateItem(ctx, getUserID(ctx), *request.Body)
	return route.CreateCatalogItem201JSONResponse(item), err
}

func (h *Handler) GetCatalogItem(ctx context.Context, request route.GetCatalogItemRequestObject) (route.GetCatalogItemResponseObject, error) {
	item, err := h.Catalog.GetItem(ctx, getUserID(ctx), request.ID)
	return route.GetCatalogItem200JSONResponse(item), err
}

func (h *Handler) UpdateCatalogItem(ctx context.Context, request route.UpdateCatalogItemRequestObject) (route.UpdateCatalogItemResponseObject, error) {
	item, err := h.Catalog.UpdateItem(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.UpdateCatalogItem200JSONResponse(item), err
}

func (h *Handler) DeleteCatalogItem(ctx context.Context, request route.DeleteCatalogItemRequestObject) (route.DeleteCatalogItemResponseObject, error) {
	return route.DeleteCatalogItem204Response{}, h.Catalog.DeleteItem(ctx, getUserID(ctx), request.ID)
}
