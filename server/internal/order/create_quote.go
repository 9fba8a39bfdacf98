package order

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/user"
)

const (
	defaultValidityDays = 3
	maxValidityDays     = 90
)

// CreateQuote prices requestID from the catalogue of supplierID. A replay of input.ID returns the stored quote.
func (s *Service) CreateQuote(ctx context.Context, supplierID, requestID uuid.UUID, input api.CreateSupplierQuoteRequest) (api.SupplierQuote, error) {
	input.ID = new(database.ResolveID(input.ID))
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.SupplierQuote, error) {
		if _, err := user.LockActiveUser(tx, supplierID); err != nil {
			return api.SupplierQuote{}, err
		}
		stored, err := lockQuote(tx, *input.ID)
		if apperror.IsNotFound(err) {
			return sendQuote(tx, supplierID, requestID, input)
		}
		if err != nil {
			return api.SupplierQuote{}, err
		}
		if stored.quote.SupplierID != supplierID || stored.quote.RequestID != requestID || !stored.quote.matchesInput(input) {
			return api.SupplierQuote{}, apperror.ErrIDConflict
		}
		return describeOwnQuote(tx, stored.quote, stored.pending)
	})
}

func sendQuote(tx *database.Session, supplierID, requestID uuid.UUID, input api.CreateSupplierQuoteRequest) (api.SupplierQuote, error) {
	request, err := lockQuotableRequest(tx, supplierID, requestID)
	if err != nil {
		return api.SupplierQuote{}, err
	}
	quote, err := buildQuote(tx, supplierID, request, input)
	if err != nil {
		return api.SupplierQuote{}, err
	}
	if err := insertNewRow(tx, quote); err != nil {
		return api.SupplierQuote{}, err
	}
	if err := request.setQuoteCount(tx, request.QuoteCount+1); err != nil {
		return api.SupplierQuote{}, err
	}
	if err := request.notifyUsers(tx, buildQuoteSentMessage(request, quote), request.BuyerID); err != nil {
		return api.SupplierQuote{}, err
	}
	return describeOwnQuote(tx, quote, pendingOrder{})
}

func lockQuotableRequest(tx *database.Session, supplierID, requestID uuid.UUID) (*Request, error) {
	if _, err := professional.LockVerifiedProfile(tx, supplierID, api.ProfessionalKindSupplier); err != nil {
		return nil, err
	}
	request, err := lockRequest(tx, requestID)
	if err != nil {
		return nil, err
	}
	access, err := request.getSupplierAccess(tx, supplierID)
	if err != nil {
		return nil, err
	}
	return request, access.authorizeQuote(request)
}

func buildQuote(session *database.Session, supplierID uuid.UUID, request *Request, input api.CreateSupplierQuoteRequest) (*Quote, error) {
	today := session.GetToday()
	validUntil := lo.FromPtrOr(input.ValidUntil, today.AddDays(defaultValidityDays))
	if validUntil.Before(today) || validUntil.After(today.AddDays(maxValidityDays)) {
		return nil, errValidityRange
	}
	itemIDs := lo.Map(input.Items, func(line api.SupplierQuoteItemInput, _ int) uuid.UUID { return line.CatalogItemID })
	catalogItems, err := catalog.FindItems(session, supplierID, itemIDs)
	if err != nil {
		return nil, err
	}
	if err := validateLines(input.Items, request.Items, catalogItems); err != nil {
		return nil, err
	}
	lines := priceLines(input.Items, catalogItems)
	totalKobo := input.DeliveryKobo + lo.SumBy(lines, func(line api.SupplierQuoteItem) money.Kobo { return line.TotalKobo })
	if totalKobo > money.MaxQuoteTotal {
		return nil, errTotalTooLarge
	}
	return &Quote{
		ID:           *input.ID,
		RequestID:    request.ID,
		SupplierID:   supplierID,
		Items:        lines,
		IsComplete:   coversRequest(lines, request.Items),
		DeliveryKobo: input.DeliveryKobo,
		DeliveryDays: input.DeliveryDays,
		TotalKobo:    totalKobo,
		ValidUntil:   validUntil,
		Status:       api.QuoteStatusSent,
	}, nil
}

func (q *Quote) matchesInput(input api.CreateSupplierQuoteRequest) bool {
	hasSameLines := slices.EqualFunc(q.Items, input.Items, func(stored api.SupplierQuoteItem, line api.SupplierQuoteItemInput) bool {
		return stored.RequestItemIndex == line.RequestItemIndex && stored.CatalogItemID == line.CatalogItemID &&
			stored.Qty == line.Qty && stored.UnitKobo == line.UnitKobo
	})
	return hasSameLines && q.DeliveryKobo == input.DeliveryKobo && q.DeliveryDays == input.DeliveryDays &&
		q.ValidUntil == lo.FromPtrOr(input.ValidUntil, q.ValidUntil)
}
