package reports_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// recordRent records ₦900,000 of the ₦1,200,000 rent, paid today.
func recordRent(t *testing.T, server *testserver.Server, tenancy testserver.Tenancy) api.RentPayment {
	request := api.CreateRentPaymentRequest{ID: uuid.New(), AmountKobo: 900_000 * money.Naira, PaidOn: server.NewSession(t).GetToday()}
	return testserver.DecodeBody[api.RentPayment](t, tenancy.Landlord.Post(t, fmt.Sprintf("/leases/%s/rent-payments", tenancy.Lease.ID), request))
}

func recordVoidedRent(t *testing.T, server *testserver.Server, tenancy testserver.Tenancy) api.RentPayment {
	payment := recordRent(t, server, tenancy)
	return testserver.DecodeBody[api.RentPayment](t, tenancy.Landlord.Post(t, fmt.Sprintf("/rent-payments/%s/void", payment.ID), nil))
}

func downloadRentReceipt(t *testing.T, reader *testserver.User, payment api.RentPayment) *testserver.Response {
	return reader.Get(t, fmt.Sprintf("/rent-receipts/%s.pdf", payment.ID))
}

func TestRentReceiptShowsThePaymentAndWhatIsStillOwed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	payment := recordRent(t, server, tenancy)

	text := downloadRentReceipt(t, tenancy.Tenant, payment).ReadPDFText(t)

	require.Contains(t, text, "Rent receipt "+payment.ReceiptNumber)
	require.Contains(t, text, "Amount paid ₦900,000.00")
	require.Contains(t, text, "Tenant Landlord "+tenancy.Tenant.Name+" "+tenancy.Landlord.Name)
	require.Contains(t, text, "Still owed ₦300,000.00")
}

func TestRentReceiptOfAVoidedPaymentSaysSo(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	text := downloadRentReceipt(t, tenancy.Tenant, recordVoidedRent(t, server, tenancy)).ReadPDFText(t)

	require.Contains(t, text, "Void: not proof of payment")
}

func TestRentReceiptIsHiddenFromAnotherTenant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	otherTenant, _ := server.AddTenant(t, tenancy.Landlord, server.CreateUnit(t, tenancy.Landlord, tenancy.Property.ID).ID)

	require.Equal(t, http.StatusNotFound, downloadRentReceipt(t, otherTenant, recordRent(t, server, tenancy)).Status)
}
