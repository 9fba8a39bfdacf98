package httpapi

import (
	"context"
	"time"

	"ulofix/server/api/route"
)

const readinessTimeout = 5 * time.Second

func (h *Handler) GetHealth(context.Context, route.GetHealthRequestObject) (route.GetHealthResponseObject, error) {
	return route.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ route.GetReadinessRequestObject) (route.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.Ping(ctx); err != nil {
		return nil, newDatabaseUnavailableError(err)
	}
	return route.GetReadiness200JSONResponse{Status: "ok"}, nil
}
