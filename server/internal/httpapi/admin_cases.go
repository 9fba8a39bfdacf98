package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListDisputes(ctx context.Context, request route.ListDisputesRequestObject) (route.ListDisputesResponseObject, error) {
	page, err := h.BackOffice.ListDisputes(ctx, request.Params)
	return route.ListDisputes200JSONResponse(page), err
}

func (h *Handler) ResolveDispute(ctx context.Context, request route.ResolveDisputeRequestObject) (route.ResolveDisputeResponseObject, error) {
	resolved, err := h.BackOffice.ResolveDispute(ctx, getAdminID(ctx), request.ID, *request.Body)
	return route.ResolveDispute200JSONResponse(resolved), err
}

func (h *Handler) ListUnconfirmedEscrows(ctx context.Context, request route.ListUnconfirmedEscrowsRequestObject) (route.ListUnconfirmedEscrowsResponseObject, error) {
	page, err := h.BackOffice.ListUnconfirmedEscrows(ctx, request.Params)
	return route.ListUnconfirmedEscrows200JSONResponse(page), err
}

func (h *Handler) GetEscrowCase(ctx context.Context, request route.GetEscrowCaseRequestObject) (route.GetEscrowCaseResponseObject, error) {
	escrowCase, err := h.BackOffice.GetEscrowCase(ctx, request.ID)
	return route.GetEscrowCase200JSONResponse(escrowCase), err
}

func (h *Handler) ListCaseMessages(ctx context.Context, request route.ListCaseMessagesRequestObject) (route.ListCaseMessagesResponseObject, error) {
	page, err := h.BackOffice.ListCaseMessages(ctx, request.ID, request.Params)
	return route.ListCaseMessages200JSONResponse(page), err
}

func (h *Handler) ReleaseUnconfirmedEscrow(ctx context.Context, request route.ReleaseUnconfirmedEscrowRequestObject) (route.ReleaseUnconfirmedEscrowResponseObject, error) {
	released, err := h.BackOffice.ReleaseUnconfirmedEscrow(ctx, getAdminID(ctx), request.ID)
	return route.ReleaseUnconfirmedEscrow200JSONResponse(released), err
}

func (h *Handler) DisputeUnconfirmedEscrow(ctx context.Context, request route.DisputeUnconfirmedEscrowRequestObject) (route.DisputeUnconfirmedEscrowResponseObject, error) {
	opened, err := h.BackOffice.DisputeUnconfirmedEscrow(ctx, getAdminID(ctx), request.ID, request.Body.Reason)
	return route.DisputeUnconfirmedEscrow201JSONResponse(opened), err
}
