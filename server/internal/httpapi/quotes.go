package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateQuote(ctx context.Context, request route.CreateQuoteRequestObject) (route.CreateQuoteResponseObject, error) {
	quote, err := h.Jobs.CreateQuote(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateQuote201JSONResponse(quote), err
}

func (h *Handler) ApproveQuote(ctx context.Context, request route.ApproveQuoteRequestObject) (route.ApproveQuoteResponseObject, error) {
	quote, err := h.Jobs.ApproveQuote(ctx, getUserID(ctx), request.ID)
	return route.ApproveQuote200JSONResponse(quote), err
}

func (h *Handler) RejectQuote(ctx context.Context, request route.RejectQuoteRequestObject) (route.RejectQuoteResponseObject, error) {
	quote, err := h.Jobs.RejectQuote(ctx, getUserID(ctx), request.ID, request.Body.Reason)
	return route.RejectQuote200JSONResponse(quote), err
}

func (h *Handler) WithdrawQuote(ctx context.Context, request route.WithdrawQuoteRequestObject) (route.WithdrawQuoteResponseObject, error) {
	quote, err := h.Jobs.WithdrawQuote(ctx, getUserID(ctx), request.ID)
	return route.WithdrawQuote200JSONResponse(quote), err
}
