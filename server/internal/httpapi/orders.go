package httpapi

import (
	"context"

	"ulofix/server/api/route"
	"ulofix/server/internal/engagement"
)

func (h *Handler) ListOrders(ctx context.Context, request route.ListOrdersRequestObject) (route.ListOrdersResponseObject, error) {
	page, err := h.Orders.ListOrders(ctx, getUserID(ctx), request.Params)
	return route.ListOrders200JSONResponse(page), err
}

func (h *Handler) GetOrder(ctx context.Context, request route.GetOrderRequestObject) (route.GetOrderResponseObject, error) {
	order, err := h.Details.GetOrder(ctx, getUserID(ctx), request.ID)
	return route.GetOrder200JSONResponse(order), err
}

func (h *Handler) DispatchOrder(ctx context.Context, request route.DispatchOrderRequestObject) (route.DispatchOrderResponseObject, error) {
	if err := h.Orders.DispatchOrder(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	order, err := h.Details.GetOrder(ctx, getUserID(ctx), request.ID)
	return route.DispatchOrder200JSONResponse(order), err
}

func (h *Handler) DeliverOrder(ctx context.Context, request route.DeliverOrderRequestObject) (route.DeliverOrderResponseObject, error) {
	if err := h.Orders.DeliverOrder(ctx, getUserID(ctx), request.ID, request.Body.PhotoID); err != nil {
		return nil, err
	}
	order, err := h.Details.GetOrder(ctx, getUserID(ctx), request.ID)
	return route.DeliverOrder200JSONResponse(order), err
}

func (h *Handler) ConfirmOrder(ctx context.Context, request route.ConfirmOrderRequestObject) (route.ConfirmOrderResponseObject, error) {
	if err := h.Orders.ConfirmOrder(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	order, err := h.Details.GetOrder(ctx, getUserID(ctx), request.ID)
	return route.ConfirmOrder200JSONResponse(order), err
}

func (h *Handler) CancelOrder(ctx context.Context, request route.CancelOrderRequestObject) (route.CancelOrderResponseObject, error) {
	if err := engagement.CancelOrder(ctx, h.DB, getUserID(ctx), request.ID, request.Body.Reason); err != nil {
		return nil, err
	}
	order, err := h.Details.GetOrder(ctx, getUserID(ctx), request.ID)
	return route.CancelOrder200JSONResponse(order), err
}
