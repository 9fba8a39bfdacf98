package httpapi

import (
	"context"

	"ulofix/server/api/route"
	"ulofix/server/internal/apperror"
)

func (h *Handler) GetHealth(context.Context, route.GetHealthRequestObject) (route.GetHealthResponseObject, error) {
	return route.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ route.GetReadinessRequestObject) (route.GetReadinessResponseObject, error) {
	if err := h.DB.Ping(ctx); err != nil {
		return nil, apperror.NewUnavailable("database_unavailable", "Ulofix is not available right now. Please try again.", err)
	}
	return route.GetReadiness200JSONResponse{Status: "ok"}, nil
}
