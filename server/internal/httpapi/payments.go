package httpapi

import (
	"context"
	"io"

	"ulofix/server/api"
	"ulofix/server/api/route"
)

func (h *Handler) AcceptQuote(ctx context.Context, request route.AcceptQuoteRequestObject) (route.AcceptQuoteResponseObject, error) {
	escrow, err := h.Checkouts.StartPayment(ctx, getUserID(ctx), api.CheckoutPurposeQuote, request.ID)
	return route.AcceptQuote200JSONResponse(escrow), err
}

func (h *Handler) AcceptChangeOrder(ctx context.Context, request route.AcceptChangeOrderRequestObject) (route.AcceptChangeOrderResponseObject, error) {
	escrow, err := h.Checkouts.StartPayment(ctx, getUserID(ctx), api.CheckoutPurposeChangeOrder, request.ID)
	return route.AcceptChangeOrder200JSONResponse(escrow), err
}

func (h *Handler) AcceptSupplierQuote(ctx context.Context, request route.AcceptSupplierQuoteRequestObject) (route.AcceptSupplierQuoteResponseObject, error) {
	escrow, err := h.Checkouts.StartPayment(ctx, getUserID(ctx), api.CheckoutPurposeSupplierQuote, request.ID)
	return route.AcceptSupplierQuote200JSONResponse(escrow), err
}

func (h *Handler) ListEscrows(ctx context.Context, request route.ListEscrowsRequestObject) (route.ListEscrowsResponseObject, error) {
	page, err := h.Escrows.ListEscrows(ctx, getUserID(ctx), request.Params)
	return route.ListEscrows200JSONResponse(page), err
}

func (h *Handler) GetEscrow(ctx context.Context, request route.GetEscrowRequestObject) (route.GetEscrowResponseObject, error) {
	escrow, err := h.Checkouts.GetEscrow(ctx, getUserID(ctx), request.ID)
	return route.GetEscrow200JSONResponse(escrow), err
}

func (h *Handler) ReceivePaymentWebhook(ctx context.Context, request route.ReceivePaymentWebhookRequestObject) (route.ReceivePaymentWebhookResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	return route.ReceivePaymentWebhook204Response{}, h.Checkouts.ReceiveWebhook(ctx, getRequestHeader(ctx), body)
}
