package httpapi

import (
	"context"

	"ulofix/server/api"
	"ulofix/server/api/route"
)

func (h *Handler) CreateJobReview(ctx context.Context, request route.CreateJobReviewRequestObject) (route.CreateJobReviewResponseObject, error) {
	review, err := h.Reviews.CreateReview(ctx, getUserID(ctx), api.RefTypeJob, request.ID, *request.Body)
	return route.CreateJobReview201JSONResponse(review), err
}

func (h *Handler) CreateOrderReview(ctx context.Context, request route.CreateOrderReviewRequestObject) (route.CreateOrderReviewResponseObject, error) {
	review, err := h.Reviews.CreateReview(ctx, getUserID(ctx), api.RefTypeOrder, request.ID, *request.Body)
	return route.CreateOrderReview201JSONResponse(review), err
}
