package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// RequestOptions overrides the defaults of CreateQuotedRequest.
type RequestOptions struct {
	Buyer    *User
	Supplier *User
	// Item is the catalogue item of Supplier to quote. The default is a new one with a stock of 20.
	Item *api.CatalogItem
	// BagCount is 5 by default.
	BagCount int
	// JobID makes it a request for delivery to that job.
	JobID *uuid.UUID
}

// Purchase is a material request with its parties and one quote.
type Purchase struct {
	Buyer    *User
	Supplier *User
	Item     api.CatalogItem
	Request  api.MaterialRequestDetail
	Quote    api.SupplierQuote
	// Escrow and OrderID are set once the quote is paid.
	Escrow  api.Escrow
	OrderID uuid.UUID
}

// CreateCatalogItem adds an item at ₦9,500 a bag.
func (u *User) CreateCatalogItem(t testing.TB, name string, stock int) api.CatalogItem {
	t.Helper()
	request := api.CreateCatalogItemRequest{Name: name, Unit: "bag", PriceKobo: 9_500 * money.Naira, Stock: stock}
	return DecodeBody[api.CatalogItem](t, u.Post(t, "/catalog-items", request))
}

// GetStock returns the current stock of itemID.
func (u *User) GetStock(t testing.TB, itemID uuid.UUID) int {
	t.Helper()
	return DecodeBody[api.CatalogItem](t, u.Get(t, fmt.Sprintf("/catalog-items/%s", itemID))).Stock
}

// BuildMaterialRequest returns a request for bagCount bags of cement in Yaba.
func BuildMaterialRequest(bagCount int) api.CreateMaterialRequestRequest {
	return api.CreateMaterialRequestRequest{
		ID:      new(uuid.New()),
		Items:   []api.MaterialItemInput{{Name: "Cement", Qty: money.Quantity(bagCount) * money.WholeUnit, Unit: "bag"}},
		Address: new("12 Herbert Macaulay Way, Yaba"),
		Lat:     new(YabaLat),
		Lng:     new(YabaLng),
	}
}

// RequestMaterials sends request.
func (u *User) RequestMaterials(t testing.TB, request api.CreateMaterialRequestRequest) api.MaterialRequestDetail {
	t.Helper()
	return DecodeBody[api.MaterialRequestDetail](t, u.Post(t, "/material-requests", request))
}

// BuildSupplierQuote returns a quote of bagCount of item for a request's first line, with ₦2,500 delivery.
func BuildSupplierQuote(item api.CatalogItem, bagCount int) api.CreateSupplierQuoteRequest {
	return api.CreateSupplierQuoteRequest{
		ID:           new(uuid.New()),
		Items:        []api.SupplierQuoteItemInput{{CatalogItemID: item.ID, Qty: money.Quantity(bagCount) * money.WholeUnit, UnitKobo: item.PriceKobo}},
		DeliveryKobo: 2_500 * money.Naira,
		DeliveryDays: 2,
	}
}

// SendSupplierQuote sends quote on requestID.
func (u *User) SendSupplierQuote(t testing.TB, requestID uuid.UUID, quote api.CreateSupplierQuoteRequest) *Response {
	t.Helper()
	return u.Post(t, fmt.Sprintf("/material-requests/%s/quotes", requestID), quote)
}

// CreateQuotedRequest returns a request with one sent quote. By default that is 5 × ₦9,500 + ₦2,500 = ₦50,000.
func (s *Server) CreateQuotedRequest(t testing.TB, options RequestOptions) *Purchase {
	t.Helper()
	purchase := &Purchase{Buyer: options.Buyer, Supplier: options.Supplier, Item: lo.FromPtr(options.Item)}
	if options.Buyer == nil {
		purchase.Buyer = s.CreateUser(t, api.RoleClient)
	}
	if options.Supplier == nil {
		purchase.Supplier = s.CreateSupplier(t)
	}
	if options.Item == nil {
		purchase.Item = purchase.Supplier.CreateCatalogItem(t, "Dangote cement 50kg", 20)
	}

	bagCount := lo.CoalesceOrEmpty(options.BagCount, 5)
	request := BuildMaterialRequest(bagCount)
	if options.JobID != nil {
		request = api.CreateMaterialRequestRequest{Items: request.Items, JobID: options.JobID}
	}
	purchase.Request = purchase.Buyer.RequestMaterials(t, request)
	response := purchase.Supplier.SendSupplierQuote(t, purchase.Request.ID, BuildSupplierQuote(purchase.Item, bagCount))
	purchase.Quote = DecodeBody[api.SupplierQuote](t, response)
	return purchase
}

// AcceptQuote opens the buyer's checkout.
func (p *Purchase) AcceptQuote(t testing.TB) *Response {
	t.Helper()
	return p.Buyer.Post(t, fmt.Sprintf("/supplier-quotes/%s/accept", p.Quote.ID), nil)
}

// DispatchOrder marks the order as on its way.
func (p *Purchase) DispatchOrder(t testing.TB) {
	t.Helper()
	p.Supplier.Post(t, fmt.Sprintf("/orders/%s/dispatch", p.OrderID), nil).RequireSuccess(t)
}

// DeliverOrder dispatches and delivers a paid order.
func (p *Purchase) DeliverOrder(t testing.TB) {
	t.Helper()
	p.DispatchOrder(t)
	p.Supplier.Post(t, fmt.Sprintf("/orders/%s/deliver", p.OrderID), api.DeliverOrderRequest{PhotoID: p.Supplier.UploadPhoto(t)}).RequireSuccess(t)
}

// CancelOrder cancels the order as its supplier.
func (p *Purchase) CancelOrder(t testing.TB) *Response {
	t.Helper()
	return p.Supplier.Post(t, fmt.Sprintf("/orders/%s/cancel", p.OrderID), api.ReasonRequest{Reason: "Our lorry broke down."})
}

// GetOrder returns orderID as the user sees it.
func (u *User) GetOrder(t testing.TB, orderID uuid.UUID) api.OrderDetail {
	t.Helper()
	return DecodeBody[api.OrderDetail](t, u.Get(t, fmt.Sprintf("/orders/%s", orderID)))
}

// CreatePaidOrder is CreateQuotedRequest with the quote accepted and paid.
func (s *Server) CreatePaidOrder(t testing.TB, options RequestOptions) *Purchase {
	t.Helper()
	purchase := s.CreateQuotedRequest(t, options)
	purchase.Escrow = s.PayEscrow(t, DecodeBody[api.Escrow](t, purchase.AcceptQuote(t)))
	purchase.OrderID = purchase.Escrow.RefID
	return purchase
}

// CreateDeliveredOrder is CreatePaidOrder with the order delivered.
func (s *Server) CreateDeliveredOrder(t testing.TB, options RequestOptions) *Purchase {
	t.Helper()
	purchase := s.CreatePaidOrder(t, options)
	purchase.DeliverOrder(t)
	return purchase
}
