package access_test

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

var (
	reasonBody = object{"reason": "This is not what we agreed."}
	reviewBody = object{"stars": 5, "text": "Neat work."}
)

// jobIDs identifies a tenant's job, the hired artisan's quote on it and, once the landlord has paid, its escrow.
type jobIDs struct{ jobID, quoteID, escrowID uuid.UUID }

// createRecord posts body to path, and returns the id in the response.
func (f *fixture) createRecord(caller actor, path string, body any) uuid.UUID {
	return testserver.DecodeBody[struct{ ID uuid.UUID }](f.t, f.users[caller].Post(f.t, path, body)).ID
}

// postAction is createRecord for /{resource}/{id}/{action}.
func (f *fixture) postAction(caller actor, resource string, id uuid.UUID, action string, body any) uuid.UUID {
	return f.createRecord(caller, fmt.Sprintf("/%s/%s/%s", resource, id, action), body)
}

func generateEmail() string { return uuid.NewString() + "@ulofix.test" }

func (f *fixture) createUser() *testserver.User { return f.server.CreateUser(f.t, api.RoleClient) }

func (f *fixture) createProperty() uuid.UUID {
	return f.server.CreateProperty(f.t, f.users[landlord]).ID
}

func (f *fixture) createUnit() uuid.UUID {
	return f.server.CreateUnit(f.t, f.users[landlord], f.propertyID).ID
}

func (f *fixture) buildJobBody(requester actor) object {
	return object{
		"id": uuid.New(), "category": "plumbing", "urgency": "normal", "property_id": f.propertyID, "unit_id": f.unitID,
		"title": privateJobTitle, "description": "Water runs down the wall all day.", "photo_ids": array{f.photoIDs[requester]},
	}
}

func buildLabourLines(unitKobo int) array {
	return array{object{"desc": "Plumbing work", "type": "labour", "qty": 1, "unit_kobo": unitKobo}}
}

func (f *fixture) buildQuoteBody(unitKobo int) object {
	return object{"id": uuid.New(), "items": buildLabourLines(unitKobo), "days": 2, "valid_until": f.today.AddDays(2)}
}

func (f *fixture) createIssue() uuid.UUID {
	return f.createRecord(tenant, "/jobs", f.buildJobBody(tenant))
}

func (f *fixture) createOpenJob() uuid.UUID {
	return f.postAction(landlord, "jobs", f.createIssue(), "approve", nil)
}

func (f *fixture) createQuotedJob() jobIDs {
	jobID := f.createOpenJob()
	f.postAction(competingArtisan, "jobs", jobID, "quotes", f.buildQuoteBody(competitorPriceKobo))
	return jobIDs{jobID: jobID, quoteID: f.postAction(hiredArtisan, "jobs", jobID, "quotes", f.buildQuoteBody(artisanPriceKobo))}
}

func (f *fixture) createFundedJob() jobIDs {
	job := f.createQuotedJob()
	job.escrowID = f.server.PayEscrow(f.t, f.users[landlord].AcceptQuote(f.t, job.quoteID)).ID
	return job
}

func (f *fixture) buildProgressBody() object {
	return object{"id": uuid.New(), "photo_id": f.photoIDs[hiredArtisan]}
}

func (f *fixture) createStartedJob() jobIDs {
	job := f.createFundedJob()
	f.postAction(hiredArtisan, "jobs", job.jobID, "progress-updates", f.buildProgressBody())
	return job
}

func (f *fixture) createDoneJob() jobIDs {
	job := f.createStartedJob()
	f.postAction(hiredArtisan, "jobs", job.jobID, "mark-done", nil)
	return job
}

func (f *fixture) createCompletedJob() uuid.UUID {
	return f.postAction(landlord, "jobs", f.createDoneJob().jobID, "confirm", nil)
}

func (f *fixture) createDispute() uuid.UUID {
	return f.postAction(landlord, "escrows", f.createFundedJob().escrowID, "disputes", reasonBody)
}

func (f *fixture) createCatalogItem(supplier actor) api.CatalogItem {
	return f.users[supplier].CreateCatalogItem(f.t, "Cement "+uuid.NewString(), 100_000)
}

func (f *fixture) buildSupplierQuoteBody(supplier actor, unitKobo int) object {
	line := object{"request_item_index": 0, "catalog_item_id": f.catalogItems[supplier].ID, "qty": 1, "unit_kobo": unitKobo}
	return object{"id": uuid.New(), "items": array{line}, "delivery_kobo": 0, "delivery_days": 2}
}

func buildMaterialLines() array { return array{object{"name": "Cement", "qty": 1, "unit": "bag"}} }

// createAttachableQuote returns a supplier's quote on the hired artisan's request for delivery to jobID.
func (f *fixture) createAttachableQuote(jobID uuid.UUID) uuid.UUID {
	requestID := f.createRecord(hiredArtisan, "/material-requests", object{"items": buildMaterialLines(), "job_id": jobID})
	return f.postAction(hiredSupplier, "material-requests", requestID, "quotes", f.buildSupplierQuoteBody(hiredSupplier, supplierPriceKobo))
}

// createOpenRequest has a new buyer each time, because a buyer's open requests and checkouts are limited.
func (f *fixture) createOpenRequest() *testserver.Purchase {
	purchase := &testserver.Purchase{Buyer: f.createUser(), Supplier: f.users[hiredSupplier]}
	body := testserver.BuildMaterialRequest(1)
	body.Address, body.Lat, body.Lng = new(privateAddress), new(privateLat), new(privateLng)
	purchase.Request = purchase.Buyer.RequestMaterials(f.t, body)
	return purchase
}

func (f *fixture) createQuotedRequest() *testserver.Purchase {
	purchase := f.createOpenRequest()
	requestID := purchase.Request.ID
	f.postAction(competingSupplier, "material-requests", requestID, "quotes", f.buildSupplierQuoteBody(competingSupplier, competitorPriceKobo))
	purchase.Quote.ID = f.postAction(hiredSupplier, "material-requests", requestID, "quotes", f.buildSupplierQuoteBody(hiredSupplier, supplierPriceKobo))
	return purchase
}

func (f *fixture) createPaidOrder() *testserver.Purchase {
	purchase := f.createQuotedRequest()
	purchase.Escrow = f.server.PayEscrow(f.t, testserver.DecodeBody[api.Escrow](f.t, purchase.AcceptQuote(f.t)))
	purchase.OrderID = purchase.Escrow.RefID
	return purchase
}

func (f *fixture) createDeliveredOrder() *testserver.Purchase {
	purchase := f.createPaidOrder()
	purchase.DispatchOrder(f.t)
	f.postAction(hiredSupplier, "orders", purchase.OrderID, "deliver", object{"photo_id": f.photoIDs[hiredSupplier]})
	return purchase
}

func (f *fixture) createReceivedOrder() *testserver.Purchase {
	purchase := f.createDeliveredOrder()
	purchase.Buyer.Post(f.t, fmt.Sprintf("/orders/%s/confirm", purchase.OrderID), nil).RequireSuccess(f.t)
	return purchase
}
