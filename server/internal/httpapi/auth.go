package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) SignUp(ctx context.Context, request route.SignUpRequestObject) (route.SignUpResponseObject, error) {
	signup, err := h.Auth.SignUp(ctx, *request.Body)
	return route.SignUp200JSONResponse(signup), err
}

func (h *Handler) ResendSignupCode(ctx context.Context, request route.ResendSignupCodeRequestObject) (route.ResendSignupCodeResponseObject, error) {
	signup, err := h.Auth.ResendSignupCode(ctx, request.Body.SignupID)
	return route.ResendSignupCode200JSONResponse(signup), err
}

func (h *Handler) VerifySignup(ctx context.Context, request route.VerifySignupRequestObject) (route.VerifySignupResponseObject, error) {
	grant, err := h.Auth.VerifySignup(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, grant.UserID)
	return route.VerifySignup200JSONResponse{Token: grant.Token, User: account}, err
}

func (h *Handler) SignIn(ctx context.Context, request route.SignInRequestObject) (route.SignInResponseObject, error) {
	grant, err := h.Auth.SignIn(ctx, getClientIP(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, grant.UserID)
	return route.SignIn200JSONResponse{Token: grant.Token, User: account}, err
}

func (h *Handler) SignOut(ctx context.Context, _ route.SignOutRequestObject) (route.SignOutResponseObject, error) {
	return route.SignOut204Response{}, h.Auth.SignOut(ctx, getUserID(ctx), getSessionID(ctx))
}

func (h *Handler) StartPasswordReset(ctx context.Context, request route.StartPasswordResetRequestObject) (route.StartPasswordResetResponseObject, error) {
	return route.StartPasswordReset204Response{}, h.Auth.StartPasswordReset(ctx, *request.Body)
}

func (h *Handler) CompletePasswordReset(ctx context.Context, request route.CompletePasswordResetRequestObject) (route.CompletePasswordResetResponseObject, error) {
	grant, err := h.Auth.CompletePasswordReset(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, grant.UserID)
	return route.CompletePasswordReset200JSONResponse{Token: grant.Token, User: account}, err
}

func (h *Handler) ChangePassword(ctx context.Context, request route.ChangePasswordRequestObject) (route.ChangePasswordResponseObject, error) {
	grant, err := h.Auth.ChangePassword(ctx, getUserID(ctx), getSessionID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	account, err := h.Professionals.DescribeUser(ctx, grant.UserID)
	return route.ChangePassword200JSONResponse{Token: grant.Token, User: account}, err
}
