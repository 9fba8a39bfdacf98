package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) SaveProfessionalProfile(ctx context.Context, request route.SaveProfessionalProfileRequestObject) (route.SaveProfessionalProfileResponseObject, error) {
	profile, err := h.Professionals.SaveProfile(ctx, getUserID(ctx), request.Kind, *request.Body)
	return route.SaveProfessionalProfile200JSONResponse(profile), err
}

func (h *Handler) GetProfessional(ctx context.Context, request route.GetProfessionalRequestObject) (route.GetProfessionalResponseObject, error) {
	profile, err := h.Professionals.GetProfessional(ctx, getUserID(ctx), request.UserID, request.Kind)
	return route.GetProfessional200JSONResponse(profile), err
}

func (h *Handler) ListProfessionalReviews(ctx context.Context, request route.ListProfessionalReviewsRequestObject) (route.ListProfessionalReviewsResponseObject, error) {
	page, err := h.Professionals.ListReviews(ctx, request.UserID, request.Kind, request.Params)
	return route.ListProfessionalReviews200JSONResponse(page), err
}

func (h *Handler) ListFavourites(ctx context.Context, request route.ListFavouritesRequestObject) (route.ListFavouritesResponseObject, error) {
	page, err := h.Professionals.ListFavourites(ctx, getUserID(ctx), request.Params)
	return route.ListFavourites200JSONResponse(page), err
}

func (h *Handler) AddFavourite(ctx context.Context, request route.AddFavouriteRequestObject) (route.AddFavouriteResponseObject, error) {
	return route.AddFavourite204Response{}, h.Professionals.AddFavourite(ctx, getUserID(ctx), request.UserID, request.Kind)
}

func (h *Handler) RemoveFavourite(ctx context.Context, request route.RemoveFavouriteRequestObject) (route.RemoveFavouriteResponseObject, error) {
	return route.RemoveFavourite204Response{}, h.Professionals.RemoveFavourite(ctx, getUserID(ctx), request.UserID, request.Kind)
}
