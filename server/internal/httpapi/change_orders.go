package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateChangeOrder(ctx context.Context, request route.CreateChangeOrderRequestObject) (route.CreateChangeOrderResponseObject, error) {
	changeOrder, err := h.Jobs.CreateChangeOrder(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateChangeOrder201JSONResponse(changeOrder), err
}

func (h *Handler) ApproveChangeOrder(ctx context.Context, request route.ApproveChangeOrderRequestObject) (route.ApproveChangeOrderResponseObject, error) {
	changeOrder, err := h.Jobs.ApproveChangeOrder(ctx, getUserID(ctx), request.ID)
	return route.ApproveChangeOrder200JSONResponse(changeOrder), err
}

func (h *Handler) RejectChangeOrder(ctx context.Context, request route.RejectChangeOrderRequestObject) (route.RejectChangeOrderResponseObject, error) {
	changeOrder, err := h.Jobs.RejectChangeOrder(ctx, getUserID(ctx), request.ID, request.Body.Reason)
	return route.RejectChangeOrder200JSONResponse(changeOrder), err
}

func (h *Handler) WithdrawChangeOrder(ctx context.Context, request route.WithdrawChangeOrderRequestObject) (route.WithdrawChangeOrderResponseObject, error) {
	changeOrder, err := h.Jobs.WithdrawChangeOrder(ctx, getUserID(ctx), request.ID)
	return route.WithdrawChangeOrder200JSONResponse(changeOrder), err
}
