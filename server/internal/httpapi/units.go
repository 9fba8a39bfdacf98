package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListUnits(ctx context.Context, request route.ListUnitsRequestObject) (route.ListUnitsResponseObject, error) {
	page, err := h.Leases.ListUnits(ctx, getUserID(ctx), request.ID, request.Params)
	return route.ListUnits200JSONResponse(page), err
}

func (h *Handler) CreateUnit(ctx context.Context, request route.CreateUnitRequestObject) (route.CreateUnitResponseObject, error) {
	unit, err := h.Properties.CreateUnit(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateUnit201JSONResponse(unit), err
}

func (h *Handler) GetUnit(ctx context.Context, request route.GetUnitRequestObject) (route.GetUnitResponseObject, error) {
	unitDetail, err := h.Leases.GetUnit(ctx, getUserID(ctx), request.ID)
	return route.GetUnit200JSONResponse(unitDetail), err
}

func (h *Handler) UpdateUnit(ctx context.Context, request route.UpdateUnitRequestObject) (route.UpdateUnitResponseObject, error) {
	if _, err := h.Properties.RenameUnit(ctx, getUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	unitDetail, err := h.Leases.GetUnit(ctx, getUserID(ctx), request.ID)
	return route.UpdateUnit200JSONResponse(unitDetail.Unit), err
}

func (h *Handler) ArchiveUnit(ctx context.Context, request route.ArchiveUnitRequestObject) (route.ArchiveUnitResponseObject, error) {
	unit, err := h.Properties.ArchiveUnit(ctx, getUserID(ctx), request.ID)
	return route.ArchiveUnit200JSONResponse(unit), err
}

func (h *Handler) RestoreUnit(ctx context.Context, request route.RestoreUnitRequestObject) (route.RestoreUnitResponseObject, error) {
	unit, err := h.Properties.RestoreUnit(ctx, getUserID(ctx), request.ID)
	return route.RestoreUnit200JSONResponse(unit), err
}
