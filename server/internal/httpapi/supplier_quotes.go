package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateSupplierQuote(ctx context.Context, request route.CreateSupplierQuoteRequestObject) (route.CreateSupplierQuoteResponseObject, error) {
	quote, err := h.Orders.CreateQuote(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateSupplierQuote201JSONResponse(quote), err
}

func (h *Handler) ListAttachableSupplierQuotes(ctx context.Context, request route.ListAttachableSupplierQuotesRequestObject) (route.ListAttachableSupplierQuotesResponseObject, error) {
	page, err := h.Orders.ListAttachableQuotes(ctx, getUserID(ctx), request.ID, request.Params)
	return route.ListAttachableSupplierQuotes200JSONResponse(page), err
}

func (h *Handler) WithdrawSupplierQuote(ctx context.Context, request route.WithdrawSupplierQuoteRequestObject) (route.WithdrawSupplierQuoteResponseObject, error) {
	quote, err := h.Orders.WithdrawQuote(ctx, getUserID(ctx), request.ID)
	return route.WithdrawSupplierQuote200JSONResponse(quote), err
}
