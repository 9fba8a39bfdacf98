package reports_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func downloadReceipt(t *testing.T, reader *testserver.User, escrowID uuid.UUID) *testserver.Response {
	return reader.Get(t, fmt.Sprintf("/receipts/%s.pdf", escrowID))
}

func buildNumberedItems(itemCount int) []api.QuoteItemInput {
	return lo.Times(itemCount, func(index int) api.QuoteItemInput {
		item := testserver.BuildLabourItem(1_000 * money.Naira)
		item.Desc = fmt.Sprintf("Line %02d: chase the wall, replace the corroded pipe and make good the plaster", index+1)
		return item
	})
}

func TestReceiptShowsItsNumberPartiesPropertyAndLines(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	job := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(tenancy))

	text := downloadReceipt(t, job.Payer, job.Escrow.ID).ReadPDFText(t)

	require.Contains(t, text, "Payment receipt "+*job.Escrow.ReceiptNumber)
	require.Contains(t, text, "Paid by Artisan "+job.Payer.Name+" "+job.Artisan.Name)
	require.Contains(t, text, tenancy.Unit.Label+", "+tenancy.Property.Address)
	require.Contains(t, text, "Replace the sink trap Labour 2 ₦5,000.00 ₦10,000.00")
	require.Contains(t, text, "Still in escrow ₦13,000.00")
}

func TestReceiptShowsChangeOrdersAdvancesAndRefunds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := createSplitJob(t, server, testserver.JobOptions{})

	text := downloadReceipt(t, job.Artisan, job.Escrow.ID).ReadPDFText(t)

	require.Contains(t, text, "Extra work 1: The pipe inside the wall has rusted through. Plumbing work Labour 1 ₦5,000.00 ₦5,000.00 Total ₦18,000.00")
	require.Contains(t, text, "Advance to "+job.Artisan.Name+" ₦3,000.00")
	require.Contains(t, text, "Refunded to "+job.Payer.Name+" ₦4,000.00")
	require.Contains(t, text, "Released to "+job.Artisan.Name+" ₦11,000.00")
}

func TestReceiptKeepsYorubaLettersAndDropsEmoji(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{Title: "Tap 🚰 leaking (again) 👨‍🔧"})
	job.Payer.Patch(t, "/me", api.UpdateUserRequest{Name: new("Ọlá Ṣadé Adébáyọ̀")}).RequireSuccess(t)

	text := downloadReceipt(t, job.Payer, job.Escrow.ID).ReadPDFText(t)

	require.Contains(t, text, "Tap leaking (again) Amount paid ₦13,000.00")
	require.Contains(t, text, "Ọlá Ṣadé Adébáyọ̀")
}

func TestReceiptOfFiftyLinesBreaksPagesBetweenRows(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	items := buildNumberedItems(50)
	job := server.CreateFundedJob(t, testserver.JobOptions{Items: items})

	pages := downloadReceipt(t, job.Payer, job.Escrow.ID).ReadPDFPages(t)

	require.Greater(t, len(pages), 2)
	for _, item := range items {
		page, isOnOnePage := lo.Find(pages, func(page string) bool { return strings.Contains(page, item.Desc+" Labour 1 ₦1,000.00 ₦1,000.00") })
		require.True(t, isOnOnePage, item.Desc)
		require.Contains(t, page, "Description Type Qty Unit price Amount")
	}
}

func TestReceiptOfAnOrderShowsTheShopAndTheDeliveryFee(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	text := downloadReceipt(t, purchase.Buyer, purchase.Escrow.ID).ReadPDFText(t)

	require.Contains(t, text, purchase.Supplier.Name+" Building Supplies")
	require.Contains(t, text, "₦2,500.00 Total ₦50,000.00")
}

func TestReceiptOfAJobNamesTheReceiptOfItsSupplierOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job, supplier := createJobWithSupplierOrder(t, server, testserver.JobOptions{})
	supplierEscrow := testserver.DecodeBody[api.EscrowPage](t, supplier.Get(t, "/escrows")).Items[0]

	text := downloadReceipt(t, job.Payer, job.Escrow.ID).ReadPDFText(t)

	require.Contains(t, text, "materials from a supplier. See receipt "+*supplierEscrow.ReceiptNumber)
}

func TestRemovedManagerKeepsOnlyTheReceiptsThatTheyPaid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	landlord := server.CreateUser(t, api.RoleLandlord)
	property := server.CreateProperty(t, landlord)
	manager, org := server.HireManager(t, landlord, property.ID)
	managerJob := server.CreateFundedJob(t, buildPropertyJobOptions(manager, property))
	landlordJob := server.CreateFundedJob(t, buildPropertyJobOptions(landlord, property))

	landlord.Delete(t, "/managers/"+org.ID.String()).RequireSuccess(t)

	require.Equal(t, http.StatusOK, downloadReceipt(t, manager, managerJob.Escrow.ID).Status)
	require.Equal(t, http.StatusNotFound, downloadReceipt(t, manager, landlordJob.Escrow.ID).Status)
}

func TestTenantCannotDownloadTheLandlordsReceipt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	require.Equal(t, http.StatusForbidden, downloadReceipt(t, job.Client, job.Escrow.ID).Status)
}

func TestUnpaidEscrowHasNoReceipt(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateQuotedJob(t, testserver.JobOptions{})

	response := downloadReceipt(t, job.Payer, job.Payer.AcceptQuote(t, job.Quote.ID).ID)

	require.Equal(t, "escrow_not_funded", response.Error.Code)
}
