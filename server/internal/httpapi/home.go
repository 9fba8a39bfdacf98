package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) GetHome(ctx context.Context, request route.GetHomeRequestObject) (route.GetHomeResponseObject, error) {
	home, err := h.Details.GetHome(ctx, getUserID(ctx), request.Params.Role)
	return route.GetHome200JSONResponse(home), err
}
