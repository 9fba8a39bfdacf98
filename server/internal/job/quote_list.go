package job

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/user"
)

// maxListedQuotes keeps every sent or accepted quote, and the latest of the others.
const maxListedQuotes = 30

type quoteRow struct {
	Quote
	professional.Summary
	SupplierName string
}

func selectQuoteRows(session *database.Session) *gorm.DB {
	return session.Table("quotes").
		Select(`quotes.*, ` + professional.SummaryColumns + `,
			(SELECT supplier.business_name FROM professional_profiles AS supplier
				WHERE supplier.user_id = quotes.supplier_id AND supplier.kind = 'supplier') AS supplier_name`).
		Joins("JOIN users ON users.id = quotes.artisan_id").
		Joins("LEFT JOIN professional_profiles ON professional_profiles.user_id = users.id AND professional_profiles.kind = 'artisan'")
}

func (v *View) getQuote(session *database.Session, quoteID uuid.UUID) (api.Quote, error) {
	row, err := database.GetRow[quoteRow](selectQuoteRows(session).Where("quotes.id = ?", quoteID), quoteKind.notFoundError)
	if err != nil {
		return api.Quote{}, err
	}
	return v.describeQuote(row, session.GetToday()), nil
}

// listQuotes returns the sent or accepted quotes, then the rest, each newest first.
// An artisan gets only their own.
func (v *View) listQuotes(session *database.Session) ([]api.Quote, error) {
	query := selectQuoteRows(session).Where("quotes.job_id = ?", v.ID)
	if !v.isClientSide() {
		if len(v.OwnQuoteStatuses) == 0 {
			return []api.Quote{}, nil
		}
		query = query.Where("quotes.artisan_id = ?", v.UserID)
	}
	var rows []*quoteRow
	err := query.Order("quotes.status IN ('sent', 'accepted') DESC, quotes.created_at DESC").Limit(maxListedQuotes).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list quotes of job %s: %w", v.ID, err)
	}
	today := session.GetToday()
	return lo.Map(rows, func(row *quoteRow, _ int) api.Quote { return v.describeQuote(row, today) }), nil
}

func (v *View) describeQuote(row *quoteRow, today calendar.Date) api.Quote {
	// An erased artisan has no profile to supply these.
	row.ProfessionalID, row.ProfessionalKind = row.ArtisanID, api.ProfessionalKindArtisan
	quote := api.Quote{
		ID:              row.ID,
		JobID:           row.JobID,
		ArtisanID:       row.ArtisanID,
		Artisan:         row.ToAPI(),
		Items:           row.Items,
		LabourKobo:      row.LabourKobo,
		MaterialsKobo:   row.TotalKobo - row.LabourKobo,
		TotalKobo:       row.TotalKobo,
		Days:            row.Days,
		ValidUntil:      row.ValidUntil,
		Status:          v.getOfferStatus(&row.Quote, today),
		ApprovalState:   v.getVisibleApprovalState(&row.Offer),
		RejectionReason: row.RejectionReason,
		PaySupplier:     row.PaySupplier,
		AllowedActions:  v.listOfferActions(&row.Quote, today),
		CreatedAt:       row.CreatedAt,
	}
	if row.SupplierQuoteID != nil {
		quote.SupplierQuote = &api.AttachedSupplierQuote{
			ID:        *row.SupplierQuoteID,
			Supplier:  user.NewPerson(*row.SupplierID, row.SupplierName),
			TotalKobo: row.calculateSupplierTotal(),
		}
	}
	return quote
}
