package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) CreateLease(ctx context.Context, request route.CreateLeaseRequestObject) (route.CreateLeaseResponseObject, error) {
	created, err := h.Leases.CreateLease(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateLease201JSONResponse(created), err
}

func (h *Handler) ListLeases(ctx context.Context, request route.ListLeasesRequestObject) (route.ListLeasesResponseObject, error) {
	page, err := h.Leases.ListLeases(ctx, getUserID(ctx), request.Params)
	return route.ListLeases200JSONResponse(page), err
}

func (h *Handler) GetLease(ctx context.Context, request route.GetLeaseRequestObject) (route.GetLeaseResponseObject, error) {
	leaseDetail, err := h.Leases.GetLease(ctx, getUserID(ctx), request.ID)
	return route.GetLease200JSONResponse(leaseDetail), err
}

func (h *Handler) UpdateLease(ctx context.Context, request route.UpdateLeaseRequestObject) (route.UpdateLeaseResponseObject, error) {
	updated, err := h.Leases.UpdateLease(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.UpdateLease200JSONResponse(updated), err
}

func (h *Handler) RenewLease(ctx context.Context, request route.RenewLeaseRequestObject) (route.RenewLeaseResponseObject, error) {
	renewal, err := h.Leases.RenewLease(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.RenewLease201JSONResponse(renewal), err
}

func (h *Handler) EndLease(ctx context.Context, request route.EndLeaseRequestObject) (route.EndLeaseResponseObject, error) {
	ended, err := h.Leases.EndLease(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.EndLease200JSONResponse(ended), err
}

func (h *Handler) CreateRentPayment(ctx context.Context, request route.CreateRentPaymentRequestObject) (route.CreateRentPaymentResponseObject, error) {
	rentPayment, err := h.Leases.CreateRentPayment(ctx, getUserID(ctx), request.ID, *request.Body)
	return route.CreateRentPayment201JSONResponse(rentPayment), err
}

func (h *Handler) VoidRentPayment(ctx context.Context, request route.VoidRentPaymentRequestObject) (route.VoidRentPaymentResponseObject, error) {
	rentPayment, err := h.Leases.VoidRentPayment(ctx, getUserID(ctx), request.ID)
	return route.VoidRentPayment200JSONResponse(rentPayment), err
}
