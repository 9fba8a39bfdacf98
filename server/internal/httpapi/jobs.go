package httpapi

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/api/route"
)

func (h *Handler) CreateJob(ctx context.Context, request route.CreateJobRequestObject) (route.CreateJobResponseObject, error) {
	err := h.Jobs.CreateJob(ctx, getUserID(ctx), *request.Body)
	jobDetail, err := h.getChangedJob(ctx, request.Body.ID, err)
	return route.CreateJob201JSONResponse(jobDetail), err
}

func (h *Handler) ListJobs(ctx context.Context, request route.ListJobsRequestObject) (route.ListJobsResponseObject, error) {
	page, err := h.Jobs.ListJobs(ctx, getUserID(ctx), request.Params)
	return route.ListJobs200JSONResponse(page), err
}

func (h *Handler) ListNearbyJobs(ctx context.Context, request route.ListNearbyJobsRequestObject) (route.ListNearbyJobsResponseObject, error) {
	page, err := h.Jobs.ListNearbyJobs(ctx, getUserID(ctx), request.Params)
	return route.ListNearbyJobs200JSONResponse(page), err
}

func (h *Handler) ListApprovals(ctx context.Context, request route.ListApprovalsRequestObject) (route.ListApprovalsResponseObject, error) {
	page, err := h.Jobs.ListApprovals(ctx, getUserID(ctx), request.Params)
	return route.ListApprovals200JSONResponse(page), err
}

func (h *Handler) GetJob(ctx context.Context, request route.GetJobRequestObject) (route.GetJobResponseObject, error) {
	jobDetail, err := h.Details.GetJob(ctx, getUserID(ctx), request.ID)
	return route.GetJob200JSONResponse(jobDetail), err
}

func (h *Handler) ApproveJob(ctx context.Context, request route.ApproveJobRequestObject) (route.ApproveJobResponseObject, error) {
	err := h.Jobs.ApproveJob(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.ApproveJob200JSONResponse(jobDetail), err
}

func (h *Handler) RejectJob(ctx context.Context, request route.RejectJobRequestObject) (route.RejectJobResponseObject, error) {
	err := h.Jobs.RejectJob(ctx, getUserID(ctx), request.ID, request.Body.Reason)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.RejectJob200JSONResponse(jobDetail), err
}

func (h *Handler) CancelJob(ctx context.Context, request route.CancelJobRequestObject) (route.CancelJobResponseObject, error) {
	err := h.Jobs.CancelJob(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.CancelJob200JSONResponse(jobDetail), err
}

func (h *Handler) MarkJobDone(ctx context.Context, request route.MarkJobDoneRequestObject) (route.MarkJobDoneResponseObject, error) {
	err := h.Jobs.MarkJobDone(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.MarkJobDone200JSONResponse(jobDetail), err
}

func (h *Handler) RequestRework(ctx context.Context, request route.RequestReworkRequestObject) (route.RequestReworkResponseObject, error) {
	err := h.Jobs.RequestRework(ctx, getUserID(ctx), request.ID, request.Body.Note)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.RequestRework200JSONResponse(jobDetail), err
}

func (h *Handler) ConfirmJob(ctx context.Context, request route.ConfirmJobRequestObject) (route.ConfirmJobResponseObject, error) {
	err := h.Jobs.ConfirmJob(ctx, getUserID(ctx), request.ID)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.ConfirmJob200JSONResponse(jobDetail), err
}

func (h *Handler) InviteArtisan(ctx context.Context, request route.InviteArtisanRequestObject) (route.InviteArtisanResponseObject, error) {
	return route.InviteArtisan204Response{}, h.Jobs.InviteArtisan(ctx, getUserID(ctx), request.ID, request.Body.UserID)
}

func (h *Handler) CreateProgressUpdate(ctx context.Context, request route.CreateProgressUpdateRequestObject) (route.CreateProgressUpdateResponseObject, error) {
	update, err := h.Jobs.CreateProgressUpdate(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateProgressUpdate201JSONResponse(update), err
}

// getChangedJob returns the job that a command has changed, or commandError if it failed.
func (h *Handler) getChangedJob(ctx context.Context, jobID uuid.UUID, commandError error) (api.JobDetail, error) {
	if commandError != nil {
		return api.JobDetail{}, commandError
	}
	return h.Details.GetJob(ctx, getUserID(ctx), jobID)
}
