package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
)

const (
	advanceLimitPercent = 30
	maxAdvancesPerJob   = 20
)

var (
	errAdvanceNotFound    = apperror.NewNotFound("advance_not_found", "We could not find that advance request.")
	errAdvanceNotOpen     = apperror.NewConflict("advance_not_open", "This advance request has already been decided.")
	errAdvanceAlreadyOpen = apperror.NewConflict("advance_already_open", "You already have an advance request waiting for a decision.")
	errAdvancesEnded      = apperror.NewConflict("advances_ended", "An advance can be requested only before the first progress update.")
	errAdvanceCountLimit  = apperror.NewConflict("advance_count_limit_reached",
		fmt.Sprintf("You can make up to %d advance requests on one job.", maxAdvancesPerJob))
)

// Advance is the artisan's request for part of the labour ahead of completion.
type Advance struct {
	ID              uuid.UUID
	JobID           uuid.UUID
	AmountKobo      money.Kobo
	Status          api.AdvanceStatus
	RejectionReason *string
	CreatedAt       time.Time
}

// ToAPI returns the advance as the API shows it.
func (a Advance) ToAPI() api.Advance {
	return api.Advance{
		ID:              a.ID,
		JobID:           a.JobID,
		AmountKobo:      a.AmountKobo,
		Status:          a.Status,
		RejectionReason: a.RejectionReason,
		CreatedAt:       a.CreatedAt,
	}
}

// CalculateAdvanceLimit returns 30% of labourKobo, rounded down.
func CalculateAdvanceLimit(labourKobo money.Kobo) money.Kobo {
	return labourKobo * advanceLimitPercent / 100
}

// RequestAdvance records the hired artisan's request for amountKobo on an accepted job. The error has
// the code "advance_limit_exceeded" if the running total would exceed 30% of the labour lines.
func (s *Service) RequestAdvance(ctx context.Context, artisanID, jobID uuid.UUID, amountKobo money.Kobo) (api.Advance, error) {
	advance := Advance{ID: database.NewID(), JobID: jobID, AmountKobo: amountKobo, Status: api.AdvanceStatusRequested}
	err := s.runAction(ctx, artisanID, jobID, api.JobActionRequestAdvance, func(tx *database.Session, view *View) error {
		if err := view.funding.checkAdvanceAmount(amountKobo); err != nil {
			return err
		}
		advance.CreatedAt = tx.Now
		if err := tx.Create(&advance).Error; err != nil {
			return fmt.Errorf("request advance on job %s: %w", jobID, err)
		}
		return view.publishChange(tx, artisanID)
	})
	return advance.ToAPI(), err
}

// ApproveAdvance pays a requested advance from the escrow into the artisan's wallet.
func ApproveAdvance(tx *database.Session, advanceID uuid.UUID) (api.Advance, error) {
	locked, advance, err := decideAdvance(tx, advanceID, api.AdvanceStatusPaid, nil)
	if err != nil {
		return api.Advance{}, err
	}
	payment, err := escrow.LockEscrow(tx, *locked.EscrowID)
	if err != nil {
		return api.Advance{}, err
	}
	if err := payment.PayAdvance(tx, advance.ID, advance.AmountKobo); err != nil {
		return api.Advance{}, err
	}
	return advance.ToAPI(), locked.recordEvent(tx, Event{Kind: api.JobEventKindAdvancePaid, AmountKobo: &advance.AmountKobo}, notice{
		selectRecipients: locked.selectArtisan,
		kind:             api.NotificationKindPayment,
		title:            "Advance paid",
		body:             money.FormatNaira(advance.AmountKobo) + " is now in your wallet.",
		sendPush:         true,
	}, notice{
		selectRecipients: selectHirers,
		kind:             api.NotificationKindPayment,
		title:            "Advance paid to the artisan",
		body:             money.FormatNaira(advance.AmountKobo) + " was paid from the escrow. " + money.FormatNaira(payment.GetBalance()) + " is still held.",
	})
}

// RejectAdvance rejects a requested advance with reason.
func RejectAdvance(tx *database.Session, advanceID uuid.UUID, reason string) (api.Advance, error) {
	locked, advance, err := decideAdvance(tx, advanceID, api.AdvanceStatusRejected, trimOptionalText(&reason))
	if err != nil {
		return api.Advance{}, err
	}
	return advance.ToAPI(), locked.publishChange(tx, uuid.Nil, notice{
		selectRecipients: locked.selectArtisan,
		kind:             api.NotificationKindPayment,
		title:            "Advance not approved",
		body:             "open the job to see why.",
		sendPush:         true,
	})
}

// decideAdvance locks the job of advanceID and moves the advance from requested to status.
func decideAdvance(tx *database.Session, advanceID uuid.UUID, status api.AdvanceStatus, reason *string) (*Job, *Advance, error) {
	advance, err := database.GetRow[Advance](tx.Where("id = ?", advanceID), errAdvanceNotFound)
	if err != nil {
		return nil, nil, err
	}
	locked, err := LockJob(tx, advance.JobID)
	if err != nil {
		return nil, nil, err
	}
	advance.Status, advance.RejectionReason = status, reason
	result := tx.Where("status = 'requested'").Select("status", "rejection_reason").Updates(advance)
	if result.Error == nil && result.RowsAffected == 0 {
		return nil, nil, errAdvanceNotOpen
	}
	return locked, advance, result.Error
}

func (f *funding) calculateAvailableAdvance() money.Kobo {
	return CalculateAdvanceLimit(f.LabourKobo) - f.AdvancedKobo
}

func (f *funding) checkAdvanceAmount(amountKobo money.Kobo) error {
	availableKobo := f.calculateAvailableAdvance()
	if amountKobo <= availableKobo {
		return nil
	}
	return apperror.NewInvalidField("advance_limit_exceeded", "amount_kobo", fmt.Sprintf(
		"Advances are limited to %d%% of the labour. You can request up to %s on this job.",
		advanceLimitPercent, money.FormatNaira(availableKobo)))
}

func (v *View) checkAdvanceAvailable() error {
	switch {
	case v.funding.HasOpenAdvance:
		return errAdvanceAlreadyOpen
	case v.funding.AdvanceCount >= maxAdvancesPerJob:
		return errAdvanceCountLimit
	default:
		return v.funding.checkAdvanceAmount(1)
	}
}

func (v *View) listAdvances(session *database.Session) ([]api.Advance, error) {
	if v.funding == nil || v.funding.AdvanceCount == 0 {
		return []api.Advance{}, nil
	}
	var advances []Advance
	err := session.Where("job_id = ?", v.ID).Order("created_at").Find(&advances).Error
	return lo.Map(advances, func(advance Advance, _ int) api.Advance { return advance.ToAPI() }), err
}
