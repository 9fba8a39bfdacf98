package payments_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

func TestListBanksHasMobileBanksAndNoDuplicateCode(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	banks := testserver.DecodeBody[api.BankPage](t, client.Get(t, "/banks")).Items

	require.Subset(t, lo.Map(banks, func(bank api.Bank, _ int) string { return bank.Name }), []string{"OPay", "PalmPay", "Kuda Bank", "Moniepoint MFB"})
	require.Empty(t, lo.FindDuplicatesBy(banks, func(bank api.Bank) string { return bank.Code }))
}

func TestSaveBankAccountRemovesSeparatorsAndKeepsLeadingZeros(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, input := range []string{" 001 234 5678 ", "001-234-5678", "\u202a001\u00a0234\u20115678\u202c"} {
		client := server.CreateUser(t, api.RoleClient)

		client.SaveBankAccount(t, input).RequireSuccess(t)

		require.Equal(t, "0012345678", client.GetWallet(t).BankAccount.AccountNumber, "input %q", input)
	}
}

func TestSaveBankAccountRefusesNumberWithoutTenDigits(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	for _, input := range []string{"123456789", "08031234567", "O123456789"} {
		require.Equal(t, "invalid_account_number", client.SaveBankAccount(t, input).Error.Code, "input %q", input)
	}
}

func TestSaveBankAccountRefusesUnknownBank(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	request := api.SaveBankAccountRequest{BankCode: "030", AccountNumber: accountNumber, AccountName: "Ada Obi", Password: devserver.Password}

	require.Equal(t, "unknown_bank", client.Put(t, "/me/bank-account", request).Error.Code)
}

func TestSaveBankAccountRefusesWrongPassword(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	request := api.SaveBankAccountRequest{BankCode: "058", AccountNumber: accountNumber, AccountName: "Ada Obi", Password: "wrong-password"}

	response := client.Put(t, "/me/bank-account", request)

	require.NotEmpty(t, response.GetFieldError("password"))
	require.Nil(t, client.GetWallet(t).BankAccount)
}

func TestSaveBankAccountEmailsLastDigitsOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)

	client.SaveBankAccount(t, accountNumber).RequireSuccess(t)
	server.RunTasks(t)

	emails := server.Emails.ListEmails(client.Email)
	require.Len(t, emails, 1)
	require.Contains(t, emails[0].Text, "6789")
	require.NotContains(t, emails[0].Text, accountNumber)
}

func TestReplacingBankAccountBlocksWithdrawalsForOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createPaidArtisan(t, server, totalKobo)

	artisan.SaveBankAccount(t, "9999999999").RequireSuccess(t)

	server.Clock.Advance(23 * time.Hour)
	require.Equal(t, "withdrawals_blocked", artisan.RequestWithdrawal(t, totalKobo).Error.Code)
	server.Clock.Advance(time.Hour)
	require.Contains(t, testserver.DecodeBody[api.WalletTransaction](t, artisan.RequestWithdrawal(t, totalKobo)).Title, "9999")
}

func TestSavingSameBankAccountAgainDoesNotBlockWithdrawals(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	client.SaveBankAccount(t, accountNumber).RequireSuccess(t)

	client.SaveBankAccount(t, accountNumber).RequireSuccess(t)

	require.Nil(t, client.GetWallet(t).WithdrawalsBlockedUntil)
}
