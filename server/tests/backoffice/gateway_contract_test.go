package backoffice_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
	"ulofix/server/tests/testserver"
)

const contractKobo = 13_000 * money.Naira

// gatewayFixture is a gateway with the means to do what its payers and its bank do.
type gatewayFixture struct {
	payment.Gateway
	payCharge      func(reference string)
	completePayout func(reference string)
	failPayout     func(reference string)
}

// fixtureBuilders has an entry for each implementation of payment.Gateway.
var fixtureBuilders = map[string]func(*testing.T) gatewayFixture{
	"fake":          buildFakeFixture,
	"bank transfer": buildBankTransferFixture,
}

func buildFakeFixture(t *testing.T) gatewayFixture {
	gateway := testserver.New(t).Gateway
	return gatewayFixture{
		Gateway:        gateway,
		payCharge:      func(reference string) { require.NoError(t, gateway.AddPayment(reference, contractKobo)) },
		completePayout: func(reference string) { require.NoError(t, gateway.MarkSucceeded(reference)) },
		failPayout:     func(reference string) { require.NoError(t, gateway.MarkFailed(reference)) },
	}
}

func buildBankTransferFixture(t *testing.T) gatewayFixture {
	server := newBankTransferServer(t)
	return gatewayFixture{
		Gateway:   server.Services.Checkouts.Gateway,
		payCharge: func(reference string) { recordCredit(t, server, reference, contractKobo) },
		completePayout: func(reference string) {
			claimPayout(t, server.SignInAdmin(t), uuid.MustParse(reference)).RequireSuccess(t)
			markPayoutPaid(t, server, uuid.MustParse(reference)).RequireSuccess(t)
		},
		failPayout: func(reference string) {
			claimPayout(t, server.SignInAdmin(t), uuid.MustParse(reference)).RequireSuccess(t)
			postDecision(t, server.SignInAdmin(t), "payouts", uuid.MustParse(reference), "mark-failed", reason).RequireSuccess(t)
		},
	}
}

func (f gatewayFixture) startCharge(t *testing.T) (reference string) {
	t.Helper()
	reference = payment.NewReference()
	_, err := f.StartCharge(t.Context(), reference, uuid.New(), contractKobo)
	require.NoError(t, err)
	return reference
}

func (f gatewayFixture) sendPayout(t *testing.T, reference string) payment.Result {
	t.Helper()
	account := api.BankAccount{BankCode: "058", BankName: "GTBank", AccountNumber: "0123456789", AccountName: "Chinedu Okafor"}
	result, err := f.Payout(t.Context(), reference, account, contractKobo)
	require.NoError(t, err)
	return result
}

func (f gatewayFixture) verifyReference(t *testing.T, reference string) payment.Result {
	t.Helper()
	result, err := f.Verify(t.Context(), reference)
	require.NoError(t, err)
	return result
}

var contractChecks = map[string]func(*testing.T, gatewayFixture){
	"an unused reference is unknown": func(t *testing.T, fixture gatewayFixture) {
		require.Equal(t, payment.StatusUnknown, fixture.verifyReference(t, payment.NewReference()).Status)
		require.Equal(t, payment.StatusUnknown, fixture.verifyReference(t, uuid.NewString()).Status)
	},
	"an unpaid charge is pending": func(t *testing.T, fixture gatewayFixture) {
		require.Equal(t, payment.Result{Status: payment.StatusPending}, fixture.verifyReference(t, fixture.startCharge(t)))
	},
	"a repeated reference returns the same charge": func(t *testing.T, fixture gatewayFixture) {
		reference, escrowID := payment.NewReference(), uuid.New()

		expected := lo.Must(fixture.StartCharge(t.Context(), reference, escrowID, contractKobo))
		actual := lo.Must(fixture.StartCharge(t.Context(), reference, escrowID, contractKobo))

		require.Equal(t, expected, actual)
	},
	"a paid charge reports the same transaction each time": func(t *testing.T, fixture gatewayFixture) {
		reference := fixture.startCharge(t)

		fixture.payCharge(reference)

		result := fixture.verifyReference(t, reference)
		require.Equal(t, payment.StatusSucceeded, result.Status)
		require.Equal(t, contractKobo, result.Transactions[0].AmountKobo)
		require.Equal(t, result, fixture.verifyReference(t, reference))
	},
	"two payments of one charge have different ids": func(t *testing.T, fixture gatewayFixture) {
		reference := fixture.startCharge(t)

		fixture.payCharge(reference)
		fixture.payCharge(reference)

		transactions := fixture.verifyReference(t, reference).Transactions
		require.Len(t, transactions, 2)
		require.NotEqual(t, transactions[0].ID, transactions[1].ID)
	},
	"a repeated payout reports the outcome of the first": func(t *testing.T, fixture gatewayFixture) {
		reference := uuid.NewString()
		require.Equal(t, payment.StatusPending, fixture.sendPayout(t, reference).Status)

		fixture.completePayout(reference)

		require.Equal(t, payment.StatusSucceeded, fixture.sendPayout(t, reference).Status)
	},
	"a failed payout has a reason": func(t *testing.T, fixture gatewayFixture) {
		reference := uuid.NewString()
		fixture.sendPayout(t, reference)

		fixture.failPayout(reference)

		result := fixture.verifyReference(t, reference)
		require.Equal(t, payment.StatusFailed, result.Status)
		require.NotEmpty(t, result.FailureReason)
	},
	"an unsigned webhook is invalid": func(t *testing.T, fixture gatewayFixture) {
		_, err := fixture.ParseWebhook(http.Header{}, fmt.Appendf(nil, `{"reference":%q}`, fixture.startCharge(t)))

		require.ErrorIs(t, err, payment.ErrInvalidWebhook)
	},
}

func TestGatewayContract(t *testing.T) {
	t.Parallel()
	for gatewayName, buildFixture := range fixtureBuilders {
		for checkName, check := range contractChecks {
			t.Run(gatewayName+"/"+checkName, func(t *testing.T) {
				t.Parallel()
				check(t, buildFixture(t))
			})
		}
	}
}
