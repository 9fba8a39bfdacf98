package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) RequestAdvance(ctx context.Context, request route.RequestAdvanceRequestObject) (route.RequestAdvanceResponseObject, error) {
	advance, err := h.Jobs.RequestAdvance(ctx, getUserID(ctx), request.ID, request.Body.AmountKobo)
	return route.RequestAdvance201JSONResponse(advance), err
}
