package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) SignInAdmin(ctx context.Context, request route.SignInAdminRequestObject) (route.SignInAdminResponseObject, error) {
	session, err := h.Admins.SignIn(ctx, getClientIP(ctx), *request.Body)
	return route.SignInAdmin200JSONResponse(session), err
}

func (h *Handler) SignOutAdmin(ctx context.Context, _ route.SignOutAdminRequestObject) (route.SignOutAdminResponseObject, error) {
	return route.SignOutAdmin204Response{}, h.Admins.SignOut(ctx, getSessionID(ctx))
}

func (h *Handler) GetCurrentAdmin(ctx context.Context, _ route.GetCurrentAdminRequestObject) (route.GetCurrentAdminResponseObject, error) {
	account, err := h.Admins.GetAdmin(ctx, getAdminID(ctx))
	return route.GetCurrentAdmin200JSONResponse(account), err
}

func (h *Handler) ListAuditEntries(ctx context.Context, request route.ListAuditEntriesRequestObject) (route.ListAuditEntriesResponseObject, error) {
	page, err := h.Admins.ListAuditEntries(ctx, request.Params)
	return route.ListAuditEntries200JSONResponse(page), err
}
