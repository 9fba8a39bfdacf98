package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListThreads(ctx context.Context, request route.ListThreadsRequestObject) (route.ListThreadsResponseObject, error) {
	page, err := h.Chat.ListThreads(ctx, getUserID(ctx), request.Params)
	return route.ListThreads200JSONResponse(page), err
}

func (h *Handler) GetThread(ctx context.Context, request route.GetThreadRequestObject) (route.GetThreadResponseObject, error) {
	thread, err := h.Chat.GetThread(ctx, getUserID(ctx), request.ID)
	return route.GetThread200JSONResponse(thread), err
}

func (h *Handler) ListMessages(ctx context.Context, request route.ListMessagesRequestObject) (route.ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getUserID(ctx), request.ID, request.Params)
	return route.ListMessages200JSONResponse(page), err
}

func (h *Handler) CreateMessage(ctx context.Context, request route.CreateMessageRequestObject) (route.CreateMessageResponseObject, error) {
	message, err := h.Chat.SendMessage(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateMessage201JSONResponse(message), err
}

func (h *Handler) MarkThreadRead(ctx context.Context, request route.MarkThreadReadRequestObject) (route.MarkThreadReadResponseObject, error) {
	return route.MarkThreadRead204Response{}, h.Chat.MarkThreadRead(ctx, getUserID(ctx), request.ID, request.Body.SequenceNumber)
}

func (h *Handler) GetUnreadCounts(ctx context.Context, _ route.GetUnreadCountsRequestObject) (route.GetUnreadCountsResponseObject, error) {
	counts, err := h.Chat.GetUnreadCounts(ctx, getUserID(ctx))
	return route.GetUnreadCounts200JSONResponse(counts), err
}
