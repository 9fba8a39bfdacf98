package httpapi

import (
	"context"

	"ulofix/server/api/route"
	"ulofix/server/internal/enrolment"
)

func (h *Handler) ListInvitations(ctx context.Context, request route.ListInvitationsRequestObject) (route.ListInvitationsResponseObject, error) {
	page, err := h.Invitations.ListInvitations(ctx, getUserID(ctx), request.Params)
	return route.ListInvitations200JSONResponse(page), err
}

func (h *Handler) AcceptInvitation(ctx context.Context, request route.AcceptInvitationRequestObject) (route.AcceptInvitationResponseObject, error) {
	accepted, err := enrolment.AcceptInvitation(ctx, h.DB, getUserID(ctx), request.ID)
	return route.AcceptInvitation200JSONResponse(accepted), err
}

func (h *Handler) DeclineInvitation(ctx context.Context, request route.DeclineInvitationRequestObject) (route.DeclineInvitationResponseObject, error) {
	declined, err := h.Invitations.DeclineInvitation(ctx, getUserID(ctx), request.ID)
	return route.DeclineInvitation200JSONResponse(declined), err
}

func (h *Handler) ResendInvitation(ctx context.Context, request route.ResendInvitationRequestObject) (route.ResendInvitationResponseObject, error) {
	sent, err := h.Invitations.ResendInvitation(ctx, getUserID(ctx), request.ID)
	return route.ResendInvitation200JSONResponse(sent), err
}

func (h *Handler) RevokeInvitation(ctx context.Context, request route.RevokeInvitationRequestObject) (route.RevokeInvitationResponseObject, error) {
	revoked, err := enrolment.RevokeInvitation(ctx, h.DB, getUserID(ctx), request.ID)
	return route.RevokeInvitation200JSONResponse(revoked), err
}

func (h *Handler) InviteOwner(ctx context.Context, request route.InviteOwnerRequestObject) (route.InviteOwnerResponseObject, error) {
	sent, err := h.Properties.InviteOwner(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.InviteOwner201JSONResponse(sent), err
}
