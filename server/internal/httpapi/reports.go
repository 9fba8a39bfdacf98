package httpapi

import (
	"bytes"
	"context"
	"fmt"

	"ulofix/server/api/route"
)

func (h *Handler) GetPortfolioReport(ctx context.Context, request route.GetPortfolioReportRequestObject) (route.GetPortfolioReportResponseObject, error) {
	report, err := h.Reports.GetPortfolioReport(ctx, getUserID(ctx), request.Params.From, request.Params.To)
	return route.GetPortfolioReport200JSONResponse(report), err
}

func (h *Handler) DownloadPortfolioReport(ctx context.Context, request route.DownloadPortfolioReportRequestObject) (route.DownloadPortfolioReportResponseObject, error) {
	content, err := h.Reports.ExportPortfolioReport(ctx, getUserID(ctx), request.Params.From, request.Params.To)
	fileName := fmt.Sprintf("spending-%s-to-%s.csv", request.Params.From, request.Params.To)
	headers := route.DownloadPortfolioReport200ResponseHeaders{ContentDisposition: formatAttachment(fileName)}
	return route.DownloadPortfolioReport200TextCsvResponse{Body: bytes.NewReader(content), Headers: headers}, err
}

func (h *Handler) GetEarningsReport(ctx context.Context, request route.GetEarningsReportRequestObject) (route.GetEarningsReportResponseObject, error) {
	report, err := h.Reports.GetEarningsReport(ctx, getUserID(ctx), request.Params.From, request.Params.To)
	return route.GetEarningsReport200JSONResponse(report), err
}

func (h *Handler) DownloadEarningsReport(ctx context.Context, request route.DownloadEarningsReportRequestObject) (route.DownloadEarningsReportResponseObject, error) {
	content, err := h.Reports.ExportEarningsReport(ctx, getUserID(ctx), request.Params.From, request.Params.To)
	fileName := fmt.Sprintf("earnings-%s-to-%s.csv", request.Params.From, request.Params.To)
	headers := route.DownloadEarningsReport200ResponseHeaders{ContentDisposition: formatAttachment(fileName)}
	return route.DownloadEarningsReport200TextCsvResponse{Body: bytes.NewReader(content), Headers: headers}, err
}

func (h *Handler) ListPropertyOwners(ctx context.Context, request route.ListPropertyOwnersRequestObject) (route.ListPropertyOwnersResponseObject, error) {
	page, err := h.Reports.ListPropertyOwners(ctx, getUserID(ctx), request.Params)
	return route.ListPropertyOwners200JSONResponse(page), err
}

func (h *Handler) DownloadOwnerStatement(ctx context.Context, request route.DownloadOwnerStatementRequestObject) (route.DownloadOwnerStatementResponseObject, error) {
	content, err := h.Reports.RenderOwnerStatement(ctx, getUserID(ctx), request.Params.PropertyID, request.Params.Month)
	headers := route.DownloadOwnerStatement200ResponseHeaders{ContentDisposition: formatAttachment("statement-" + request.Params.Month + ".pdf")}
	return route.DownloadOwnerStatement200ApplicationPdfResponse{Body: bytes.NewReader(content), Headers: headers}, err
}
