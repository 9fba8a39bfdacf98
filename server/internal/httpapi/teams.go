package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) GetTeam(ctx context.Context, _ route.GetTeamRequestObject) (route.GetTeamResponseObject, error) {
	overview, err := h.Teams.GetTeam(ctx, getUserID(ctx))
	return route.GetTeam200JSONResponse(overview), err
}

func (h *Handler) CreateOrg(ctx context.Context, request route.CreateOrgRequestObject) (route.CreateOrgResponseObject, error) {
	org, err := h.Teams.CreateOrg(ctx, getUserID(ctx), *request.Body)
	return route.CreateOrg201JSONResponse(org), err
}

func (h *Handler) UpdateOrg(ctx context.Context, request route.UpdateOrgRequestObject) (route.UpdateOrgResponseObject, error) {
	org, err := h.Teams.UpdateOrg(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.UpdateOrg200JSONResponse(org), err
}

func (h *Handler) InviteMember(ctx context.Context, request route.InviteMemberRequestObject) (route.InviteMemberResponseObject, error) {
	sent, err := h.Teams.InviteMember(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.InviteMember201JSONResponse(sent), err
}

func (h *Handler) UpdateMember(ctx context.Context, request route.UpdateMemberRequestObject) (route.UpdateMemberResponseObject, error) {
	return route.UpdateMember204Response{}, h.Teams.UpdateMember(ctx, getUserID(ctx), request.ID, request.UserID, *request.Body)
}

func (h *Handler) RemoveMember(ctx context.Context, request route.RemoveMemberRequestObject) (route.RemoveMemberResponseObject, error) {
	return route.RemoveMember204Response{}, h.Teams.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *Handler) InviteManager(ctx context.Context, request route.InviteManagerRequestObject) (route.InviteManagerResponseObject, error) {
	sent, err := h.Teams.InviteManager(ctx, getUserID(ctx), *request.Body)
	return route.InviteManager201JSONResponse(sent), err
}

func (h *Handler) UpdateManager(ctx context.Context, request route.UpdateManagerRequestObject) (route.UpdateManagerResponseObject, error) {
	return route.UpdateManager204Response{}, h.Teams.UpdateManager(ctx, getUserID(ctx), request.OrgID, *request.Body)
}

func (h *Handler) RemoveManager(ctx context.Context, request route.RemoveManagerRequestObject) (route.RemoveManagerResponseObject, error) {
	return route.RemoveManager204Response{}, h.Teams.RemoveManager(ctx, getUserID(ctx), request.OrgID)
}
