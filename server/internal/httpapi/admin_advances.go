package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListAdvanceCases(ctx context.Context, request route.ListAdvanceCasesRequestObject) (route.ListAdvanceCasesResponseObject, error) {
	page, err := h.BackOffice.ListAdvanceCases(ctx, request.Params)
	return route.ListAdvanceCases200JSONResponse(page), err
}

func (h *Handler) ApproveAdvance(ctx context.Context, request route.ApproveAdvanceRequestObject) (route.ApproveAdvanceResponseObject, error) {
	advance, err := h.BackOffice.ApproveAdvance(ctx, getAdminID(ctx), request.ID)
	return route.ApproveAdvance200JSONResponse(advance), err
}

func (h *Handler) RejectAdvance(ctx context.Context, request route.RejectAdvanceRequestObject) (route.RejectAdvanceResponseObject, error) {
	advance, err := h.BackOffice.RejectAdvance(ctx, getAdminID(ctx), request.ID, request.Body.Reason)
	return route.RejectAdvance200JSONResponse(advance), err
}
