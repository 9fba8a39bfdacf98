package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
)

const (
	// maxListedQuotes bounds a request's detail. Sent and accepted quotes sort first, so only ended ones are cut.
	maxListedQuotes = 30
	// Complete quotes sort before incomplete ones, whose lower totals buy less.
	quoteOrder = "status IN ('sent', 'accepted') DESC, is_complete DESC, total_kobo, supplier_quotes.id"
)

type quoteRow struct {
	Quote
	professional.Summary
}

// quoteViewer decides how the quotes of one request appear to userID.
type quoteViewer struct {
	userID uuid.UUID
	// canOrder is true for a buyer whom authorizeAcceptance permits.
	canOrder bool
	pending  pendingOrder
}

var quoteKeyset = database.Keyset[quoteRow, time.Time]{
	KeyColumn:   "supplier_quotes.created_at",
	IDColumn:    "supplier_quotes.id",
	Descending:  true,
	GetPosition: func(row quoteRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListAttachableQuotes returns the quotes that GetAttachableQuote accepts for artisanID and jobID, newest first.
func (s *Service) ListAttachableQuotes(ctx context.Context, artisanID, jobID uuid.UUID, params api.ListAttachableSupplierQuotesParams) (api.SupplierQuotePage, error) {
	session := s.DB.NewSession(ctx)
	query := filterByJobRequest(queryQuotes(session), artisanID, jobID).
		Where("status = 'sent' AND valid_until >= ? AND total_kobo > delivery_kobo", session.GetToday())
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), quoteKeyset)
	return api.SupplierQuotePage{Items: quoteViewer{userID: artisanID}.describeQuotes(rows, session.Now), NextCursor: nextCursor}, err
}

func queryQuotes(session *database.Session) *gorm.DB {
	return session.Table("supplier_quotes").Select("supplier_quotes.*, " + professional.SummaryColumns).
		Joins("JOIN professional_profiles ON professional_profiles.user_id = supplier_id AND kind = 'supplier'").
		Joins("JOIN users ON users.id = supplier_id")
}

// queryLatestQuotes selects the last quote that each supplier sent on requestID.
func queryLatestQuotes(session *database.Session, requestID uuid.UUID) *gorm.DB {
	return queryQuotes(session).Where(`supplier_quotes.id IN (
		SELECT DISTINCT ON (supplier_id) id FROM supplier_quotes WHERE request_id = ? ORDER BY supplier_id, created_at DESC)`, requestID)
}

// describeOwnQuote returns quote as its supplier sees it.
func describeOwnQuote(session *database.Session, quote *Quote, pending pendingOrder) (api.SupplierQuote, error) {
	row, err := database.GetRow[quoteRow](queryQuotes(session).Where("supplier_quotes.id = ?", quote.ID), errQuoteNotFound)
	if err != nil {
		return api.SupplierQuote{}, err
	}
	return quoteViewer{userID: quote.SupplierID, pending: pending}.describeQuote(*row, session.Now), nil
}

func (v quoteViewer) listQuotes(session *database.Session, query *gorm.DB) ([]api.SupplierQuote, error) {
	var rows []quoteRow
	if err := query.Order(quoteOrder).Limit(maxListedQuotes).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list supplier quotes for user %s: %w", v.userID, err)
	}
	return v.describeQuotes(rows, session.Now), nil
}

func (v quoteViewer) describeQuotes(rows []quoteRow, now time.Time) []api.SupplierQuote {
	return lo.Map(rows, func(row quoteRow, _ int) api.SupplierQuote { return v.describeQuote(row, now) })
}

func (v quoteViewer) describeQuote(row quoteRow, now time.Time) api.SupplierQuote {
	status := row.Status
	if row.hasLapsed(calendar.GetLagosDate(now)) && !v.pending.isPayableForQuote(row.ID, now) {
		status = api.QuoteStatusExpired
	}
	return api.SupplierQuote{
		ID:             row.ID,
		RequestID:      row.RequestID,
		SupplierID:     row.SupplierID,
		Supplier:       row.ToAPI(),
		Items:          row.Items,
		IsComplete:     row.IsComplete,
		DeliveryKobo:   row.DeliveryKobo,
		DeliveryDays:   row.DeliveryDays,
		TotalKobo:      row.TotalKobo,
		ValidUntil:     row.ValidUntil,
		Status:         status,
		AllowedActions: v.listAllowedActions(&row.Quote, now),
		CreatedAt:      row.CreatedAt,
	}
}

func (v quoteViewer) listAllowedActions(quote *Quote, now time.Time) []api.QuoteAction {
	if v.userID == quote.SupplierID && quote.checkWithdrawable(v.pending, now) == nil {
		return []api.QuoteAction{api.QuoteActionWithdraw}
	}
	isOrderable := v.pending.isPayableForQuote(quote.ID, now) || quote.checkAcceptable(calendar.GetLagosDate(now)) == nil
	if v.canOrder && isOrderable && !v.pending.isPayableWithJob(now) {
		return []api.QuoteAction{api.QuoteActionAccept}
	}
	return []api.QuoteAction{}
}
