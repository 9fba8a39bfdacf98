//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

const (
	advanceKobo       = 3_000 * money.Naira
	withdrawalKobo    = 5_000 * money.Naira
	orderBagCount     = 5
	orderTotalKobo    = 50_000 * money.Naira
	bankAccountNumber = "0123456789"
	messageBody       = "The gate code is with the security man."
)

// userGroup is three users who deal only with each other, and a count of each journey that they finished.
type userGroup struct {
	cluster                   *cluster
	admin                     *testserver.Client
	client, artisan, supplier *testserver.User
	item                      api.CatalogItem

	completedJobCount, unconfirmedJobCount, orderCount int
}

func (g *userGroup) listUsers() []*testserver.User {
	return []*testserver.User{g.client, g.artisan, g.supplier}
}

// runJourneys returns after the journey during which ctx ends.
func (g *userGroup) runJourneys(ctx context.Context, t *testing.T) {
	for ctx.Err() == nil {
		runJourney := lo.Sample([]func(*testing.T){g.completeJob, g.completeJob, g.leaveJobUnconfirmed, g.completeOrder})
		runJourney(t)
	}
}

func (g *userGroup) completeJob(t *testing.T) {
	jobID := g.fundJob(t).RefID
	requireApplied(t, g.artisan.RequestAdvance(t, jobID, advanceKobo))
	advances := g.artisan.GetJob(t, jobID).Advances
	require.Len(t, advances, 1)
	requireApplied(t, g.admin.Post(t, fmt.Sprintf("/admin/advances/%s/approve", advances[0].ID), nil))
	g.markJobDone(t, jobID)
	requireApplied(t, g.client.PostJobAction(t, jobID, "confirm", nil))
	g.artisan.RequestWithdrawal(t, withdrawalKobo).RequireSuccess(t)
	g.completedJobCount++
}

// leaveJobUnconfirmed backdates the request for confirmation, because the production binary's clock cannot move.
func (g *userGroup) leaveJobUnconfirmed(t *testing.T) {
	const backdateSQL = "UPDATE escrows SET confirmation_requested_at = confirmation_requested_at - interval '8 days' WHERE id = ?"
	funded := g.fundJob(t)
	g.markJobDone(t, funded.RefID)
	require.NoError(t, g.cluster.session.Exec(backdateSQL, funded.ID).Error)
	g.unconfirmedJobCount++
}

func (g *userGroup) completeOrder(t *testing.T) {
	request := g.client.RequestMaterials(t, testserver.BuildMaterialRequest(orderBagCount))
	quote := testserver.DecodeBody[api.SupplierQuote](t, g.supplier.SendSupplierQuote(t, request.ID, testserver.BuildSupplierQuote(g.item, orderBagCount)))
	accepted := testserver.DecodeBody[api.Escrow](t, g.client.Post(t, fmt.Sprintf("/supplier-quotes/%s/accept", quote.ID), nil))
	g.payByBankTransfer(t, accepted)
	g.supplier.SendMessage(t, accepted.ID, messageBody)

	path := fmt.Sprintf("/orders/%s", accepted.RefID)
	requireApplied(t, g.supplier.Post(t, path+"/dispatch", nil))
	requireApplied(t, g.supplier.Post(t, path+"/deliver", api.DeliverOrderRequest{PhotoID: g.supplier.UploadPhoto(t)}))
	requireApplied(t, g.client.Post(t, path+"/confirm", nil))
	g.orderCount++
}

func (g *userGroup) fundJob(t *testing.T) api.Escrow {
	jobID := g.client.ReportJob(t, testserver.JobOptions{}).ID
	accepted := g.client.AcceptQuote(t, g.artisan.SendQuote(t, jobID).ID)
	g.payByBankTransfer(t, accepted)
	g.client.SendMessage(t, accepted.ID, messageBody)
	return accepted
}

func (g *userGroup) markJobDone(t *testing.T, jobID uuid.UUID) {
	g.artisan.PostProgress(t, jobID)
	requireApplied(t, g.artisan.PostJobAction(t, jobID, "mark-done", nil))
}

func (g *userGroup) payByBankTransfer(t *testing.T, accepted api.Escrow) {
	requireApplied(t, g.admin.Post(t, "/admin/bank-credits", api.RecordBankCreditRequest{
		BankTransactionID: accepted.ID.String(),
		Reference:         "TRF FROM ADA OBI/" + accepted.Checkout.BankTransfer.Reference,
		AmountKobo:        accepted.AmountKobo,
	}))
	waitUntil(t, "the escrow is funded", func() bool { return g.client.GetEscrow(t, accepted.ID).Status == api.EscrowStatusHeld })
}

// requireApplied allows a 409 only for a retry, whose earlier attempt may have committed.
func requireApplied(t *testing.T, response *testserver.Response) {
	t.Helper()
	if response.Status != http.StatusConflict || response.Header.Get(retriedHeader) == "" {
		response.RequireSuccess(t)
	}
}
