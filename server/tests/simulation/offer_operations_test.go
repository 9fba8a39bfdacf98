package simulation_test

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

var reason = api.ReasonRequest{Reason: "Plans changed."}

func (e *episode) reportJob() bool {
	client := pickAny(e, e.clients)
	request := api.CreateJobRequest{
		ID:          uuid.New(),
		Category:    api.TradePlumbing,
		Title:       "Leaking pipe",
		Description: "Water drips from the pipe under the sink.",
		PhotoIDs:    []uuid.UUID{client.photoID},
		Urgency:     api.UrgencyNormal,
	}
	reported := &listing{id: request.ID, path: "/jobs/" + request.ID.String(), isJob: true, clients: []*participant{client}, isOpen: true}
	e.listings = append(e.listings, reported)
	if client != e.tenant {
		request.Address, request.Lat, request.Lng = new("Yaba"), new(testserver.YabaLat), new(testserver.YabaLng)
		return e.postExpecting(true, client.Client, "/jobs", request).IsSuccess()
	}
	request.PropertyID, request.UnitID = &e.tenancy.Property.ID, &e.tenancy.Unit.ID
	reported.clients = append(reported.clients, e.landlord)
	e.postExpecting(true, client.Client, "/jobs", request)
	return e.postExpecting(true, e.landlord.Client, reported.path+"/approve", nil).IsSuccess()
}

func (e *episode) pickOpenJob() *listing {
	jobs := lo.Filter(e.listings, func(candidate *listing, _ int) bool { return candidate.isJob })
	return pickTarget(e, jobs, func(candidate *listing) bool { return candidate.isOpen })
}

func (e *episode) sendQuote() bool {
	job := e.pickOpenJob()
	return job != nil && e.postQuote(&offer{listing: job, payee: pickAny(e, e.artisans)}, nil)
}

func (e *episode) sendQuoteWithSupplier() bool {
	job, artisan := e.pickOpenJob(), pickAny(e, e.artisans)
	if job == nil {
		return false
	}
	request := api.CreateMaterialRequestRequest{ID: new(uuid.New()), Items: testserver.BuildMaterialRequest(3).Items, JobID: &job.id}
	if !e.post(artisan.Client, "/material-requests", request).IsSuccess() {
		return false
	}
	attached := e.postSupplierQuote(*request.ID, pickAny(e, e.suppliers))
	if attached == nil {
		return false
	}
	quote := &offer{listing: job, payee: artisan, supplier: attached.payee, supplierKobo: attached.payeeKobo, supplierPath: attached.path}
	return e.postQuote(quote, &attached.id)
}

func (e *episode) postQuote(quote *offer, supplierQuoteID *uuid.UUID) bool {
	items := e.priceOffer(quote, "/quotes/")
	isAllowed := quote.listing.isOpen && !slices.Contains(quote.listing.clients, quote.payee)
	return e.recordOffer(quote, e.postGuarded(isAllowed, quote.payee.Client, quote.listing.path+"/quotes", api.CreateQuoteRequest{
		ID:              quote.id,
		Items:           items,
		Days:            2,
		ValidUntil:      calendar.GetLagosDate(e.clock.Now()).AddDays(e.random.IntN(4)),
		SupplierQuoteID: supplierQuoteID,
		PaySupplier:     new(supplierQuoteID != nil),
	}))
}

func (e *episode) sendChangeOrder() bool {
	target := e.pickEscrowOfType(api.RefTypeJob, isUnfinished)
	if target == nil {
		return false
	}
	change := &offer{listing: target.listing, payee: target.payee, extendedEscrow: target}
	request := api.CreateChangeOrderRequest{Items: e.priceOffer(change, "/change-orders/"), Reason: reason.Reason, PhotoID: target.payee.photoID}
	request.ID = change.id
	return e.recordOffer(change, e.postGuarded(target.isHeld(), target.payee.Client, target.buildPath("change-orders"), request))
}

func (e *episode) requestMaterials() bool {
	buyer, request := pickAny(e, e.clients), testserver.BuildMaterialRequest(3)
	e.postExpecting(true, buyer.Client, "/material-requests", request)
	requested := &listing{id: *request.ID, path: "/material-requests/" + request.ID.String(), clients: []*participant{buyer}, isOpen: true}
	e.listings = append(e.listings, requested)
	for _, supplier := range e.suppliers {
		if quote := e.postSupplierQuote(requested.id, supplier); quote != nil {
			quote.listing = requested
			e.offers = append(e.offers, quote)
		}
	}
	return true
}

// postSupplierQuote returns nil if the quote is refused.
func (e *episode) postSupplierQuote(requestID uuid.UUID, supplier *participant) *offer {
	bagCount := 1 + e.random.IntN(3)
	request := testserver.BuildSupplierQuote(supplier.catalogItem, bagCount)
	request.DeliveryKobo = e.drawAmount(0, 5_000*money.Naira)
	if !e.post(supplier.Client, "/material-requests/"+requestID.String()+"/quotes", request).IsSuccess() {
		return nil
	}
	totalKobo := money.Kobo(bagCount)*supplier.catalogItem.PriceKobo + request.DeliveryKobo
	return &offer{id: *request.ID, path: "/supplier-quotes/" + request.ID.String(), payee: supplier, payeeKobo: totalKobo}
}

// priceOffer gives target an id and random amounts, and returns its lines.
func (e *episode) priceOffer(target *offer, pathPrefix string) []api.QuoteItemInput {
	materialsKobo := e.drawAmount(money.Naira, 20_000*money.Naira)
	target.id, target.labourKobo = uuid.New(), e.drawAmount(money.Naira, 50_000*money.Naira)
	target.path, target.payeeKobo = pathPrefix+target.id.String(), target.labourKobo+materialsKobo
	return []api.QuoteItemInput{
		testserver.BuildLabourItem(target.labourKobo),
		{Desc: "Pipes", Type: api.LineTypeMaterial, Qty: money.WholeUnit, UnitKobo: materialsKobo},
	}
}

func (e *episode) recordOffer(sent *offer, response *testserver.Response) bool {
	if response.IsSuccess() {
		e.offers = append(e.offers, sent)
	}
	return response.IsSuccess()
}

// acceptOffer leaves the new checkout to observeCharges, because a gateway fault hides it from the response.
func (e *episode) acceptOffer() bool {
	target := pickTarget(e, e.offers, (*offer).isOpen)
	if target == nil {
		return false
	}
	caller := e.pickCaller(target.listPayers()...)
	isAllowed := target.isOpen() && slices.Contains(target.listPayers(), caller)
	return e.postGuarded(isAllowed, caller.Client, target.path+"/accept", nil).IsSuccess()
}

func (e *episode) endOffer() bool {
	target := pickTarget(e, e.offers, (*offer).isOpen)
	if target == nil {
		return false
	}
	isBeingPaid := target.hasCheckout() && e.isPayable(target.listing.checkout)

	var response *testserver.Response
	switch {
	case target.supplier != nil && e.drawChance(50):
		response = e.postGuarded(!isBeingPaid, target.supplier.Client, target.supplierPath+"/withdraw", nil)
	case target.listing.isJob && e.drawChance(50):
		response = e.post(lo.LastOrEmpty(target.listing.clients).Client, target.path+"/reject", reason)
	default:
		response = e.postGuarded(!isBeingPaid, target.payee.Client, target.path+"/withdraw", nil)
	}
	if response.IsSuccess() {
		target.markEnded()
	}
	return response.IsSuccess()
}

// revokeVerification ends a professional's unpaid quotes, then verifies them again so the episode keeps them.
func (e *episode) revokeVerification() bool {
	target, kind := pickAny(e, e.artisans), api.ProfessionalKindArtisan
	if e.drawChance(50) {
		target, kind = pickAny(e, e.suppliers), api.ProfessionalKindSupplier
	}
	e.postExpecting(true, e.admin, fmt.Sprintf("/admin/professionals/%s/%s/revoke", target.ID, kind), reason)
	for _, sent := range e.offers {
		if sent.extendedEscrow == nil && (sent.payee == target || sent.supplier == target) {
			sent.markEnded()
		}
	}
	const verifySQL = "UPDATE professional_profiles SET verification = 'verified' WHERE user_id = ?"
	require.NoError(e.t, e.server.NewSession(e.t).Exec(verifySQL, target.ID).Error)
	return true
}

func (e *episode) cancelListing() bool {
	target := pickTarget(e, e.listings, func(candidate *listing) bool { return candidate.isOpen })
	if target == nil || !e.postExpecting(target.isOpen, lo.LastOrEmpty(target.clients).Client, target.path+"/cancel", nil).IsSuccess() {
		return false
	}
	target.isOpen, target.checkout = false, nil
	return true
}
