package access_test

import (
	"net/http"

	"github.com/google/uuid"
)

var (
	suppliersOnly    = rolesOnly.without(competingSupplier)
	requestBuyerOnly = partiesOnly.with(http.StatusForbidden, hiredSupplier, competingSupplier)
	matchedSuppliers = partiesOnly.with(http.StatusOK, competingSupplier)
)

var materialEntries = []entry{
	{"listCatalogItems", anyUser, func(f *fixture) request {
		return f.callAs(tenant).withQuery("supplier_id=%s", f.users[hiredSupplier].ID)
	}},
	{"getCatalogItem", anyUser, func(f *fixture) request { return f.callAs(tenant, f.catalogItems[hiredSupplier].ID) }},
	{"getCatalogItem", partiesOnly, func(f *fixture) request {
		unverified := f.server.CreateUnverifiedProfessional(f.t, "supplier")
		return newRequest(unverified, unverified.CreateCatalogItem(f.t, "Cement", 1).ID)
	}},
	{"createCatalogItem", suppliersOnly, func(f *fixture) request {
		return f.callAs(hiredSupplier).withBody(object{
			"id": uuid.New(), "name": uuid.NewString(), "unit": "bag", "price_kobo": 100, "stock": 1, "photo_id": f.photoIDs[hiredSupplier],
		})
	}},
	{"updateCatalogItem", partiesOnly, func(f *fixture) request {
		return f.callAs(hiredSupplier, f.createCatalogItem(hiredSupplier).ID).withBody(object{"photo_id": f.photoIDs[hiredSupplier]})
	}},
	{"deleteCatalogItem", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.createCatalogItem(hiredSupplier).ID) }},
	{"previewImport", suppliersOnly, (*fixture).buildCatalogImport},
	{"commitImport", suppliersOnly, (*fixture).buildCatalogImport},

	{"createMaterialRequest", partiesOnly, func(f *fixture) request {
		return f.callAs(landlord).withBody(object{
			"id": uuid.New(), "items": buildMaterialLines(), "job_id": f.disputedJob.jobID, "invited_supplier_id": f.users[hiredSupplier].ID,
		})
	}},
	{"listMaterialRequests", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"listMaterialRequests", anyUser, func(f *fixture) request { return f.callAs(hiredSupplier).withQuery("side=professional") }},
	{"listNearbyMaterialRequests", anyUser, func(f *fixture) request { return f.callAs(hiredSupplier) }},
	{"getMaterialRequest", matchedSuppliers, func(f *fixture) request { return f.callAs(hiredSupplier, f.createQuotedRequest().Request.ID) }},
	{"getMaterialRequest", matchedSuppliers, func(f *fixture) request { return newRequest(f.receivedOrder.Buyer, f.receivedOrder.Request.ID) }},
	{"listCatalogSuggestions", matchedSuppliers, func(f *fixture) request { return f.callAs(hiredSupplier, f.receivedOrder.Request.ID) }},
	{"cancelMaterialRequest", requestBuyerOnly, func(f *fixture) request {
		purchase := f.createQuotedRequest()
		return newRequest(purchase.Buyer, purchase.Request.ID)
	}},
	{"inviteSupplier", requestBuyerOnly, func(f *fixture) request {
		purchase := f.createOpenRequest()
		return newRequest(purchase.Buyer, purchase.Request.ID).withBody(object{"user_id": purchase.Supplier.ID})
	}},
	{"createSupplierQuote", suppliersOnly, func(f *fixture) request {
		return f.callAs(hiredSupplier, f.createOpenRequest().Request.ID).withBody(f.buildSupplierQuoteBody(hiredSupplier, supplierPriceKobo))
	}},
	{"listAttachableSupplierQuotes", anyUser, func(f *fixture) request {
		jobID := f.createOpenJob()
		f.createAttachableQuote(jobID)
		return f.callAs(hiredArtisan, jobID)
	}},
	{"withdrawSupplierQuote", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.createQuotedRequest().Quote.ID) }},
	{"acceptSupplierQuote", partiesOnly.with(http.StatusForbidden, hiredSupplier), func(f *fixture) request {
		purchase := f.createQuotedRequest()
		return newRequest(purchase.Buyer, purchase.Quote.ID)
	}},

	{"listOrders", anyUser, func(f *fixture) request { return newRequest(f.receivedOrder.Buyer) }},
	{"listOrders", anyUser, func(f *fixture) request { return f.callAs(hiredSupplier).withQuery("side=professional") }},
	{"getOrder", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.receivedOrder.OrderID) }},
	{"dispatchOrder", partiesOnly, func(f *fixture) request { return f.callAs(hiredSupplier, f.createPaidOrder().OrderID) }},
	{"cancelOrder", partiesOnly, func(f *fixture) request {
		return f.callAs(hiredSupplier, f.createPaidOrder().OrderID).withBody(reasonBody)
	}},
	{"deliverOrder", partiesOnly, func(f *fixture) request {
		orderID := f.postAction(hiredSupplier, "orders", f.createPaidOrder().OrderID, "dispatch", nil)
		return f.callAs(hiredSupplier, orderID).withBody(object{"photo_id": f.photoIDs[hiredSupplier]})
	}},
	{"confirmOrder", partiesOnly.with(http.StatusForbidden, hiredSupplier), func(f *fixture) request {
		purchase := f.createDeliveredOrder()
		return newRequest(purchase.Buyer, purchase.OrderID)
	}},
	{"confirmOrder", partiesOnly.with(http.StatusForbidden, hiredSupplier, hiredArtisan, tenant), func(f *fixture) request { return f.callAs(landlord, f.createDeliveredJobOrder()) }},
	{"createOrderReview", partiesOnly, func(f *fixture) request {
		purchase := f.createReceivedOrder()
		return newRequest(purchase.Buyer, purchase.OrderID).withBody(reviewBody)
	}},
}

func (f *fixture) buildCatalogImport() request {
	return request{caller: f.users[hiredSupplier], pathValues: array{"catalog"}, file: []byte("Name,Unit,Price,Stock\nSand,tonne,9000,4\n")}
}

// createDeliveredJobOrder returns an order that the landlord's payment for a job funded.
func (f *fixture) createDeliveredJobOrder() uuid.UUID {
	jobID := f.createOpenJob()
	body := f.buildQuoteBody(artisanPriceKobo)
	body["supplier_quote_id"], body["pay_supplier"] = f.createAttachableQuote(jobID), true
	f.server.PayEscrow(f.t, f.users[landlord].AcceptQuote(f.t, f.postAction(hiredArtisan, "jobs", jobID, "quotes", body)))
	orderID := f.postAction(hiredSupplier, "orders", f.users[landlord].GetJob(f.t, jobID).SupplierOrder.ID, "dispatch", nil)
	return f.postAction(hiredSupplier, "orders", orderID, "deliver", object{"photo_id": f.photoIDs[hiredSupplier]})
}
