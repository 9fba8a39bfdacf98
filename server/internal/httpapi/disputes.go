package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateDispute(ctx context.Context, request route.CreateDisputeRequestObject) (route.CreateDisputeResponseObject, error) {
	dispute, err := h.Disputes.CreateDispute(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateDispute201JSONResponse(dispute), err
}

func (h *Handler) GetDispute(ctx context.Context, request route.GetDisputeRequestObject) (route.GetDisputeResponseObject, error) {
	dispute, err := h.Disputes.GetDispute(ctx, getUserID(ctx), request.ID)
	return route.GetDispute200JSONResponse(dispute), err
}

func (h *Handler) CreateDisputeStatement(ctx context.Context, request route.CreateDisputeStatementRequestObject) (route.CreateDisputeStatementResponseObject, error) {
	dispute, err := h.Disputes.CreateStatement(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateDisputeStatement201JSONResponse(dispute), err
}
