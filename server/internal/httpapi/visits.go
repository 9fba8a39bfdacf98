package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ProposeVisit(ctx context.Context, request route.ProposeVisitRequestObject) (route.ProposeVisitResponseObject, error) {
	err := h.Jobs.ProposeVisit(ctx, getUserID(ctx), request.ID, *request.Body)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.ProposeVisit201JSONResponse(jobDetail), err
}

func (h *Handler) AcceptVisit(ctx context.Context, request route.AcceptVisitRequestObject) (route.AcceptVisitResponseObject, error) {
	jobID, err := h.Jobs.AcceptVisit(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, jobID, err)
	return route.AcceptVisit200JSONResponse(jobDetail), err
}

func (h *Handler) CancelVisit(ctx context.Context, request route.CancelVisitRequestObject) (route.CancelVisitResponseObject, error) {
	jobID, err := h.Jobs.CancelVisit(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, jobID, err)
	return route.CancelVisit200JSONResponse(jobDetail), err
}
