package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListNotifications(ctx context.Context, request route.ListNotificationsRequestObject) (route.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getUserID(ctx), request.Params)
	return route.ListNotifications200JSONResponse(page), err
}

func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ route.MarkAllNotificationsReadRequestObject) (route.MarkAllNotificationsReadResponseObject, error) {
	return route.MarkAllNotificationsRead204Response{}, h.Notifications.MarkAllNotificationsRead(ctx, getUserID(ctx))
}

func (h *Handler) MarkNotificationRead(ctx context.Context, request route.MarkNotificationReadRequestObject) (route.MarkNotificationReadResponseObject, error) {
	return route.MarkNotificationRead204Response{}, h.Notifications.MarkNotificationRead(ctx, getUserID(ctx), request.ID)
}
