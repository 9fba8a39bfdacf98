package httpapi

import (
	"bytes"
	"context"
	"mime"

	"ulofix/server/api/route"
)

func (h *Handler) DownloadReceipt(ctx context.Context, request route.DownloadReceiptRequestObject) (route.DownloadReceiptResponseObject, error) {
	rendered, err := h.Receipts.RenderEscrowReceipt(ctx, getUserID(ctx), request.ID)
	headers := route.DownloadReceipt200ResponseHeaders{ContentDisposition: formatAttachment("receipt-" + rendered.Number + ".pdf")}
	return route.DownloadReceipt200ApplicationPdfResponse{Body: bytes.NewReader(rendered.Content), Headers: headers}, err
}

func (h *Handler) DownloadRentReceipt(ctx context.Context, request route.DownloadRentReceiptRequestObject) (route.DownloadRentReceiptResponseObject, error) {
	rendered, err := h.Receipts.RenderRentReceipt(ctx, getUserID(ctx), request.ID)
	headers := route.DownloadRentReceipt200ResponseHeaders{ContentDisposition: formatAttachment("receipt-" + rendered.Number + ".pdf")}
	return route.DownloadRentReceipt200ApplicationPdfResponse{Body: bytes.NewReader(rendered.Content), Headers: headers}, err
}

// formatAttachment returns the Content-Disposition of a download.
func formatAttachment(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": "ulofix-" + fileName})
}
