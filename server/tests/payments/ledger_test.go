package payments_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"pgregory.net/rapid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func buildTransfer(source, destination ledger.Account, amountKobo money.Kobo) ledger.Transfer {
	return ledger.Transfer{Kind: api.TransferKindRelease, Source: source, Destination: destination, AmountKobo: amountKobo, IdempotencyKey: uuid.NewString()}
}

func postTransfer(t *testing.T, server *testserver.Server, transfer ledger.Transfer) error {
	return server.DB.RunTransaction(t.Context(), func(tx *database.Session) error { return ledger.PostTransfer(tx, transfer) })
}

func getBalance(t *testing.T, server *testserver.Server, account ledger.Account) money.Kobo {
	return lo.Must(ledger.GetBalance(server.NewSession(t), account))
}

var amountGenerator = rapid.Map(rapid.Int64Range(1, 1000), func(amount int64) money.Kobo { return money.Kobo(amount) })

func TestLedgerAgreesWithModelForAnySequenceOfTransfers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	rapid.Check(t, func(property *rapid.T) {
		accounts := []ledger.Account{ledger.GatewayAccount, ledger.NewEscrowAccount(uuid.New()), ledger.NewWalletAccount(uuid.New())}
		expectedBalances := map[ledger.Account]money.Kobo{}

		for _, amountKobo := range rapid.SliceOfN(amountGenerator, 1, 12).Draw(property, "amounts") {
			indexes := rapid.Permutation([]int{0, 1, 2}).Draw(property, "account indexes")
			source, destination := accounts[indexes[0]], accounts[indexes[1]]
			err := postTransfer(t, server, buildTransfer(source, destination, amountKobo))
			if source != ledger.GatewayAccount && amountKobo > expectedBalances[source] {
				require.ErrorIs(property, err, ledger.ErrInsufficientFunds)
				continue
			}
			require.NoError(property, err)
			expectedBalances[source] -= amountKobo
			expectedBalances[destination] += amountKobo
		}

		for _, account := range accounts[1:] {
			require.Equal(property, expectedBalances[account], getBalance(t, server, account))
		}
	})
}

func TestConcurrentTransfersConserveMoney(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	rapid.Check(t, func(property *rapid.T) {
		source, destination := ledger.NewEscrowAccount(uuid.New()), ledger.NewWalletAccount(uuid.New())
		depositKobo := amountGenerator.Draw(property, "deposit")
		require.NoError(property, postTransfer(t, server, buildTransfer(ledger.GatewayAccount, source, depositKobo)))
		postedAmounts := rapid.SliceOfN(amountGenerator, 2, 6).Draw(property, "amounts")

		var transfers errgroup.Group
		for index, amountKobo := range postedAmounts {
			transfers.Go(func() error {
				err := postTransfer(t, server, buildTransfer(source, destination, amountKobo))
				if errors.Is(err, ledger.ErrInsufficientFunds) {
					postedAmounts[index] = 0
					return nil
				}
				return err
			})
		}

		require.NoError(property, transfers.Wait())
		require.Equal(property, lo.Sum(postedAmounts), getBalance(t, server, destination))
		require.Equal(property, depositKobo-lo.Sum(postedAmounts), getBalance(t, server, source))
	})
}

func TestRepeatedIdempotencyKeyMovesNoMoney(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	transfer := buildTransfer(ledger.GatewayAccount, ledger.NewWalletAccount(uuid.New()), totalKobo)
	require.NoError(t, postTransfer(t, server, transfer))

	require.Error(t, postTransfer(t, server, transfer))

	require.Equal(t, totalKobo, getBalance(t, server, transfer.Destination))
}

func TestLedgerTransfersAreAppendOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, statement := range []string{"UPDATE ledger_transfers SET amount_kobo = 1", "DELETE FROM ledger_transfers", "TRUNCATE ledger_transfers"} {
		require.ErrorContains(t, server.NewSession(t).Exec(statement).Error, "append-only")
	}
}
