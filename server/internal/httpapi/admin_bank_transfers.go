package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListBankCredits(ctx context.Context, request route.ListBankCreditsRequestObject) (route.ListBankCreditsResponseObject, error) {
	page, err := h.BackOffice.ListBankCredits(ctx, request.Params)
	return route.ListBankCredits200JSONResponse(page), err
}

func (h *Handler) RecordBankCredit(ctx context.Context, request route.RecordBankCreditRequestObject) (route.RecordBankCreditResponseObject, error) {
	credit, err := h.BackOffice.RecordBankCredit(ctx, getAdminID(ctx), *request.Body)
	return route.RecordBankCredit201JSONResponse(credit), err
}

func (h *Handler) MatchBankCredit(ctx context.Context, request route.MatchBankCreditRequestObject) (route.MatchBankCreditResponseObject, error) {
	credit, err := h.BackOffice.MatchBankCredit(ctx, getAdminID(ctx), request.ID, request.Body.Reference)
	return route.MatchBankCredit200JSONResponse(credit), err
}

func (h *Handler) VoidBankCredit(ctx context.Context, request route.VoidBankCreditRequestObject) (route.VoidBankCreditResponseObject, error) {
	credit, err := h.BackOffice.VoidBankCredit(ctx, getAdminID(ctx), request.ID)
	return route.VoidBankCredit200JSONResponse(credit), err
}

func (h *Handler) ListBankPayouts(ctx context.Context, request route.ListBankPayoutsRequestObject) (route.ListBankPayoutsResponseObject, error) {
	page, err := h.BackOffice.ListBankPayouts(ctx, getAdminID(ctx), request.Params)
	return route.ListBankPayouts200JSONResponse(page), err
}

func (h *Handler) ClaimPayout(ctx context.Context, request route.ClaimPayoutRequestObject) (route.ClaimPayoutResponseObject, error) {
	payout, err := h.BackOffice.ClaimPayout(ctx, getAdminID(ctx), request.ID)
	return route.ClaimPayout200JSONResponse(payout), err
}

func (h *Handler) ReleasePayoutClaim(ctx context.Context, request route.ReleasePayoutClaimRequestObject) (route.ReleasePayoutClaimResponseObject, error) {
	payout, err := h.BackOffice.ReleasePayoutClaim(ctx, getAdminID(ctx), request.ID)
	return route.ReleasePayoutClaim200JSONResponse(payout), err
}

func (h *Handler) MarkPayoutPaid(ctx context.Context, request route.MarkPayoutPaidRequestObject) (route.MarkPayoutPaidResponseObject, error) {
	payout, err := h.BackOffice.MarkPayoutPaid(ctx, getAdminID(ctx), request.ID, request.Body.BankTransactionID)
	return route.MarkPayoutPaid200JSONResponse(payout), err
}

func (h *Handler) MarkPayoutFailed(ctx context.Context, request route.MarkPayoutFailedRequestObject) (route.MarkPayoutFailedResponseObject, error) {
	payout, err := h.BackOffice.MarkPayoutFailed(ctx, getAdminID(ctx), request.ID, request.Body.Reason)
	return route.MarkPayoutFailed200JSONResponse(payout), err
}
