package httpapi

import (
	"context"

	"ulofix/server/api/route"
)

func (h *Handler) ListBanks(context.Context, route.ListBanksRequestObject) (route.ListBanksResponseObject, error) {
	return route.ListBanks200JSONResponse{Items: h.Wallets.ListBanks()}, nil
}

func (h *Handler) SaveBankAccount(ctx context.Context, request route.SaveBankAccountRequestObject) (route.SaveBankAccountResponseObject, error) {
	account, err := h.Wallets.SaveBankAccount(ctx, getUserID(ctx), *request.Body)
	return route.SaveBankAccount200JSONResponse(account), err
}

func (h *Handler) GetWallet(ctx context.Context, _ route.GetWalletRequestObject) (route.GetWalletResponseObject, error) {
	wallet, err := h.Wallets.GetWallet(ctx, getUserID(ctx))
	return route.GetWallet200JSONResponse(wallet), err
}

func (h *Handler) ListWalletTransactions(ctx context.Context, request route.ListWalletTransactionsRequestObject) (route.ListWalletTransactionsResponseObject, error) {
	page, err := h.Wallets.ListTransactions(ctx, getUserID(ctx), request.Params)
	return route.ListWalletTransactions200JSONResponse(page), err
}

func (h *Handler) CreateWithdrawal(ctx context.Context, request route.CreateWithdrawalRequestObject) (route.CreateWithdrawalResponseObject, error) {
	withdrawal, err := h.Wallets.CreateWithdrawal(ctx, getUserID(ctx), *request.Body)
	return route.CreateWithdrawal201JSONResponse(withdrawal), err
}
