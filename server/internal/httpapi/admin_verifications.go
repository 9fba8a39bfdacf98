package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListVerificationCases(ctx context.Context, request route.ListVerificationCasesRequestObject) (route.ListVerificationCasesResponseObject, error) {
	page, err := h.BackOffice.ListVerificationCases(ctx, request.Params)
	return route.ListVerificationCases200JSONResponse(page), err
}

func (h *Handler) VerifyProfessional(ctx context.Context, request route.VerifyProfessionalRequestObject) (route.VerifyProfessionalResponseObject, error) {
	decided, err := h.BackOffice.VerifyProfessional(ctx, getAdminID(ctx), request.UserID, request.Kind, request.Params.SubmittedAt)
	return route.VerifyProfessional200JSONResponse(decided), err
}

func (h *Handler) RejectProfessional(ctx context.Context, request route.RejectProfessionalRequestObject) (route.RejectProfessionalResponseObject, error) {
	decided, err := h.BackOffice.RejectProfessional(ctx, getAdminID(ctx), request.UserID, request.Kind, request.Body.Reason, request.Params.SubmittedAt)
	return route.RejectProfessional200JSONResponse(decided), err
}

func (h *Handler) RevokeProfessional(ctx context.Context, request route.RevokeProfessionalRequestObject) (route.RevokeProfessionalResponseObject, error) {
	decided, err := h.BackOffice.RevokeProfessional(ctx, getAdminID(ctx), request.UserID, request.Kind, request.Body.Reason)
	return route.RevokeProfessional200JSONResponse(decided), err
}
