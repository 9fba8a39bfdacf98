package job

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/money"
)

var (
	errTotalTooLarge = apperror.NewInvalidField("total_too_large", "items",
		"The total cannot be more than "+money.FormatNaira(money.MaxQuoteTotal)+".")
	errTotalZero = apperror.NewInvalidField("total_zero", "items", "These lines add up to nothing. Check the quantities.")
)

// buildOffer prices inputs as a sent offer. Each line is rounded to kobo before the lines are summed.
func (v *View) buildOffer(offerID uuid.UUID, inputs []api.QuoteItemInput, now time.Time) (Offer, error) {
	offer := Offer{ID: offerID, JobID: v.ID, ArtisanID: v.UserID, Status: api.QuoteStatusSent, CreatedAt: now}
	err := offer.appendItems(lo.Map(inputs, func(input api.QuoteItemInput, _ int) api.QuoteItem {
		return api.QuoteItem{
			Desc:      strings.TrimSpace(input.Desc),
			Type:      input.Type,
			Qty:       input.Qty,
			UnitKobo:  input.UnitKobo,
			TotalKobo: money.CalculateLineTotal(input.Qty, input.UnitKobo),
		}
	}))
	if err == nil && offer.TotalKobo == 0 {
		return offer, errTotalZero
	}
	return offer, err
}

func (o *Offer) appendItems(items []api.QuoteItem) error {
	for _, item := range items {
		o.Items = append(o.Items, item)
		o.TotalKobo += item.TotalKobo
		if item.Type == api.LineTypeLabour {
			o.LabourKobo += item.TotalKobo
		}
		if o.TotalKobo > money.MaxQuoteTotal {
			return errTotalTooLarge
		}
	}
	return nil
}

// listOwnItems returns the lines that did not come from an attached supplier quote.
func (o *Offer) listOwnItems() []api.QuoteItem {
	return lo.Reject(o.Items, func(item api.QuoteItem, _ int) bool { return item.FromSupplier })
}

func (o *Offer) calculateSupplierTotal() money.Kobo {
	return lo.SumBy(o.Items, func(item api.QuoteItem) money.Kobo { return lo.Ternary(item.FromSupplier, item.TotalKobo, 0) })
}

func (o *Offer) hasSameInput(other *Offer) bool {
	return o.JobID == other.JobID && o.ArtisanID == other.ArtisanID && slices.Equal(o.listOwnItems(), other.listOwnItems())
}
