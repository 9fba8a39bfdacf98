package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) GetDashboard(ctx context.Context, _ route.GetDashboardRequestObject) (route.GetDashboardResponseObject, error) {
	dashboard, err := h.BackOffice.GetDashboard(ctx)
	return route.GetDashboard200JSONResponse(dashboard), err
}

func (h *Handler) LookUpRecords(ctx context.Context, request route.LookUpRecordsRequestObject) (route.LookUpRecordsResponseObject, error) {
	result, err := h.BackOffice.LookUpRecords(ctx, request.Params.Search)
	return route.LookUpRecords200JSONResponse(result), err
}

func (h *Handler) ListLedgerTransfers(ctx context.Context, request route.ListLedgerTransfersRequestObject) (route.ListLedgerTransfersResponseObject, error) {
	page, err := h.BackOffice.ListLedgerTransfers(ctx, request.Params)
	return route.ListLedgerTransfers200JSONResponse(page), err
}
