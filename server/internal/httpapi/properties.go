package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListProperties(ctx context.Context, request route.ListPropertiesRequestObject) (route.ListPropertiesResponseObject, error) {
	page, err := h.Properties.ListProperties(ctx, getUserID(ctx), request.Params)
	return route.ListProperties200JSONResponse(page), err
}

func (h *Handler) ListPropertyIDs(ctx context.Context, request route.ListPropertyIDsRequestObject) (route.ListPropertyIDsResponseObject, error) {
	propertyIDs, err := h.Properties.ListPropertyIDs(ctx, getUserID(ctx), request.Params)
	return route.ListPropertyIDs200JSONResponse(propertyIDs), err
}

func (h *Handler) GetPortfolioSummary(ctx context.Context, _ route.GetPortfolioSummaryRequestObject) (route.GetPortfolioSummaryResponseObject, error) {
	summary, err := h.Properties.GetPortfolioSummary(ctx, getUserID(ctx))
	return route.GetPortfolioSummary200JSONResponse(summary), err
}

func (h *Handler) CreateProperty(ctx context.Context, request route.CreatePropertyRequestObject) (route.CreatePropertyResponseObject, error) {
	created, err := h.Properties.CreateProperty(ctx, getUserID(ctx), *request.Body)
	return route.CreateProperty201JSONResponse(created), err
}

func (h *Handler) GetProperty(ctx context.Context, request route.GetPropertyRequestObject) (route.GetPropertyResponseObject, error) {
	found, err := h.Properties.GetProperty(ctx, getUserID(ctx), request.ID)
	return route.GetProperty200JSONResponse(found), err
}

func (h *Handler) UpdateProperty(ctx context.Context, request route.UpdatePropertyRequestObject) (route.UpdatePropertyResponseObject, error) {
	updated, err := h.Properties.UpdateProperty(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.UpdateProperty200JSONResponse(updated), err
}

func (h *Handler) ArchiveProperty(ctx context.Context, request route.ArchivePropertyRequestObject) (route.ArchivePropertyResponseObject, error) {
	archived, err := h.Properties.ArchiveProperty(ctx, getUserID(ctx), request.ID)
	return route.ArchiveProperty200JSONResponse(archived), err
}

func (h *Handler) RestoreProperty(ctx context.Context, request route.RestorePropertyRequestObject) (route.RestorePropertyResponseObject, error) {
	restored, err := h.Properties.RestoreProperty(ctx, getUserID(ctx), request.ID)
	return route.RestoreProperty200JSONResponse(restored), err
}

func (h *Handler) SetSpendingLimit(ctx context.Context, request route.SetSpendingLimitRequestObject) (route.SetSpendingLimitResponseObject, error) {
	updated, err := h.Properties.SetSpendingLimit(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.SetSpendingLimit200JSONResponse(updated), err
}
