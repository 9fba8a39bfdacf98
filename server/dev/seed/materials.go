package seed

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

type catalogItems struct {
	cement, paint, pipe, roofingSheet, sealant api.CatalogItem
	// The second supplier is cheaper and has little paint.
	cheaperCement, scarcePaint api.CatalogItem
}

type orderLine struct {
	item      api.CatalogItem
	unitCount money.Quantity
}

func (s *seeder) createCatalog() catalogItems {
	supplierID := s.users.supplier
	items := catalogItems{
		cement:        s.createCatalogItem(supplierID, "Cement, 50 kg", "bag", 10_500, 240),
		paint:         s.createCatalogItem(supplierID, "White emulsion paint, 20 litres", "bucket", 32_000, 18),
		pipe:          s.createCatalogItem(supplierID, "PVC waste pipe, 2 inch", "length", 4_800, 60),
		roofingSheet:  s.createCatalogItem(supplierID, "Aluminium roofing sheet, 0.55 mm", "metre", 9_200, 300),
		sealant:       s.createCatalogItem(supplierID, "Roof sealant, 4 litres", "tin", 8_750, 14),
		cheaperCement: s.createCatalogItem(s.users.secondSupplier, "Cement, 50 kg", "bag", 10_200, 80),
		scarcePaint:   s.createCatalogItem(s.users.secondSupplier, "Emulsion paint, 20 litres", "bucket", 29_500, 1),
	}
	lo.Must(s.Catalog.UpdateItem(s.ctx, supplierID, items.cement.ID, api.UpdateCatalogItemRequest{PhotoID: new(s.uploadPhoto(supplierID, "cement"))}))
	return items
}

func (s *seeder) createCatalogItem(supplierID uuid.UUID, name, unit string, priceNaira money.Kobo, stock int) api.CatalogItem {
	return lo.Must(s.Catalog.CreateItem(s.ctx, supplierID, api.CreateCatalogItemRequest{Name: name, Unit: unit, PriceKobo: priceNaira * money.Naira, Stock: stock}))
}

func (s *seeder) createReceivedOrder(items catalogItems) {
	buyerID, supplierID := s.users.client, s.users.supplier
	orderID := s.createPaidOrder(buyerID, []orderLine{{items.cement, 5}})
	lo.Must0(s.Orders.DispatchOrder(s.ctx, supplierID, orderID))
	lo.Must0(s.Orders.DeliverOrder(s.ctx, supplierID, orderID, s.uploadPhoto(supplierID, "cement")))
	lo.Must0(s.Orders.ConfirmOrder(s.ctx, buyerID, orderID))
	lo.Must(s.Reviews.CreateReview(s.ctx, buyerID, api.RefTypeOrder, orderID, api.CreateReviewRequest{Stars: 5, Text: new("Delivered before noon.")}))
}

// createOpenRequests leaves an order to dispatch, a request with a complete and an incomplete quote, and one with none.
func (s *seeder) createOpenRequests(items catalogItems) {
	s.createPaidOrder(s.users.manager, []orderLine{{items.pipe, 6}})

	lines := []orderLine{{items.cement, 10}, {items.paint, 3}}
	requestID := s.requestMaterials(s.users.client, nil, lines)
	s.quoteMaterials(requestID, lines)
	s.quoteMaterials(requestID, []orderLine{{items.cheaperCement, 10}, {items.scarcePaint, 3}})

	s.requestMaterials(s.users.manager, nil, []orderLine{{items.paint, 4}, {items.sealant, 1}})
}

func (s *seeder) createPaidOrder(buyerID uuid.UUID, lines []orderLine) (orderID uuid.UUID) {
	requestID := s.requestMaterials(buyerID, nil, lines)
	s.payCheckout(buyerID, api.CheckoutPurposeSupplierQuote, s.quoteMaterials(requestID, lines).ID)
	return *lo.Must(s.Orders.GetRequest(s.ctx, buyerID, requestID)).OrderID
}

// requestMaterials asks for delivery to jobID, or to clientAddress when jobID is nil.
func (s *seeder) requestMaterials(buyerID uuid.UUID, jobID *uuid.UUID, lines []orderLine) (requestID uuid.UUID) {
	return lo.Must(s.Orders.CreateRequest(s.ctx, buyerID, api.CreateMaterialRequestRequest{
		JobID:   jobID,
		Address: lo.Ternary(jobID == nil, new(clientAddress), nil),
		Items: lo.Map(lines, func(line orderLine, _ int) api.MaterialItemInput {
			return api.MaterialItemInput{Name: line.item.Name, Qty: line.unitCount * money.WholeUnit, Unit: line.item.Unit}
		}),
	})).ID
}

func (s *seeder) quoteMaterials(requestID uuid.UUID, lines []orderLine) api.SupplierQuote {
	return lo.Must(s.Orders.CreateQuote(s.ctx, lines[0].item.SupplierID, requestID, api.CreateSupplierQuoteRequest{
		DeliveryKobo: 5_000 * money.Naira,
		DeliveryDays: 1,
		ValidUntil:   new(s.getToday().AddDays(30)),
		Items: lo.Map(lines, func(line orderLine, index int) api.SupplierQuoteItemInput {
			return api.SupplierQuoteItemInput{
				RequestItemIndex: index, CatalogItemID: line.item.ID, Qty: line.unitCount * money.WholeUnit, UnitKobo: line.item.PriceKobo,
			}
		}),
	}))
}
