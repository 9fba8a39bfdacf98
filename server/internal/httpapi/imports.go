package httpapi

import (
	"bytes"
	"context"
	"mime/multipart"

	"ulofix/server/api"
	"ulofix/server/api/route"
	"ulofix/server/internal/importer"
	"ulofix/server/internal/spreadsheet"
)

func (h *Handler) DownloadImportTemplate(_ context.Context, request route.DownloadImportTemplateRequestObject) (route.DownloadImportTemplateResponseObject, error) {
	content, err := h.Imports.BuildTemplate(request.ImportKind)
	headers := route.DownloadImportTemplate200ResponseHeaders{ContentDisposition: formatAttachment(string(request.ImportKind) + "-template.csv")}
	return route.DownloadImportTemplate200TextCsvResponse{Body: bytes.NewReader(content), Headers: headers}, err
}

func (h *Handler) PreviewImport(ctx context.Context, request route.PreviewImportRequestObject) (route.PreviewImportResponseObject, error) {
	upload, err := readImportUpload(request.ImportKind, request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Imports.PreviewImport(ctx, getUserID(ctx), upload)
	return route.PreviewImport200JSONResponse(result), err
}

func (h *Handler) CommitImport(ctx context.Context, request route.CommitImportRequestObject) (route.CommitImportResponseObject, error) {
	upload, err := readImportUpload(request.ImportKind, request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Imports.CommitImport(ctx, getUserID(ctx), upload)
	return route.CommitImport200JSONResponse(result), err
}

func readImportUpload(kind api.ImportKind, body *multipart.Reader) (importer.Upload, error) {
	content, fields, err := readUpload(body, spreadsheet.MaxFileBytes)
	return importer.Upload{Kind: kind, Content: content, PinsJSON: fields["pins"]}, err
}
