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
	decided, err := h.BackOffice.VerifyProfessional(ctx, getAdminID(ctx), request.UserID, request.Kind)
	return route.VerifyProfessional200JSONResponse(decided), err
}
