package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) AskQuestion(ctx context.Context, request route.AskQuestionRequestObject) (route.AskQuestionResponseObject, error) {
	err := h.Jobs.AskQuestion(ctx, getUserID(ctx), request.ID, *request.Body)
	jobDetail, err := h.getChangedJob(ctx, request.ID, err)
	return route.AskQuestion201JSONResponse(jobDetail), err
}

func (h *Handler) AnswerQuestion(ctx context.Context, request route.AnswerQuestionRequestObject) (route.AnswerQuestionResponseObject, error) {
	jobID, err := h.Jobs.AnswerQuestion(ctx, getUserID(ctx), request.ID, *request.Body)
	jobDetail, err := h.getChangedJob(ctx, jobID, err)
	return route.AnswerQuestion200JSONResponse(jobDetail), err
}
