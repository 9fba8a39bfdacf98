package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) GetDeletionStatus(ctx context.Context, _ route.GetDeletionStatusRequestObject) (route.GetDeletionStatusResponseObject, error) {
	status, err := h.Deletions.GetStatus(ctx, getUserID(ctx))
	return route.GetDeletionStatus200JSONResponse(status), err
}

func (h *Handler) RequestDeletion(ctx context.Context, request route.RequestDeletionRequestObject) (route.RequestDeletionResponseObject, error) {
	status, err := h.Deletions.RequestDeletion(ctx, getUserID(ctx), request.Body.Password)
	return route.RequestDeletion200JSONResponse(status), err
}

func (h *Handler) CancelDeletion(ctx context.Context, _ route.CancelDeletionRequestObject) (route.CancelDeletionResponseObject, error) {
	status, err := h.Deletions.CancelDeletion(ctx, getUserID(ctx))
	return route.CancelDeletion200JSONResponse(status), err
}
