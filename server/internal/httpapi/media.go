package httpapi

import (
	"bytes"
	"context"

	"ulofix/server/api"
	"ulofix/server/api/route"
	"ulofix/server/internal/media"
)

// imageCacheControl lets the phone, and no shared cache, keep an image for a day.
const imageCacheControl = "private, max-age=86400, immutable"

func (h *Handler) UploadMedia(ctx context.Context, request route.UploadMediaRequestObject) (route.UploadMediaResponseObject, error) {
	content, fields, err := readUpload(request.Body, media.MaxUploadBytes)
	if err != nil {
		return nil, err
	}
	uploaded, err := h.Media.UploadMedia(ctx, getUserID(ctx), api.MediaPurpose(fields["purpose"]), content)
	return route.UploadMedia201JSONResponse(uploaded), err
}

func (h *Handler) DownloadMedia(_ context.Context, request route.DownloadMediaRequestObject) (route.DownloadMediaResponseObject, error) {
	content, err := h.Media.ReadSignedImage(request.ID, request.Variant, request.Params)
	return route.DownloadMedia200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       route.DownloadMedia200ResponseHeaders{CacheControl: imageCacheControl},
	}, err
}
