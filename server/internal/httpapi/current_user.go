package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) GetCurrentUser(ctx context.Context, _ route.GetCurrentUserRequestObject) (route.GetCurrentUserResponseObject, error) {
	account, err := h.Professionals.DescribeUser(ctx, getUserID(ctx))
	return route.GetCurrentUser200JSONResponse(account), err
}

func (h *Handler) UpdateCurrentUser(ctx context.Context, request route.UpdateCurrentUserRequestObject) (route.UpdateCurrentUserResponseObject, error) {
	if err := h.Professionals.UpdateUser(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, getUserID(ctx))
	return route.UpdateCurrentUser200JSONResponse(account), err
}

func (h *Handler) AddRole(ctx context.Context, request route.AddRoleRequestObject) (route.AddRoleResponseObject, error) {
	if err := h.Users.AddRole(ctx, getUserID(ctx), request.Body.Role); err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, getUserID(ctx))
	return route.AddRole200JSONResponse(account), err
}
