package receipt

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
)

var (
	errNotFunded    = apperror.NewConflict("escrow_not_funded", "The receipt will be ready once the payment arrives.")
	errNotPermitted = apperror.NewForbidden("receipt_not_permitted", "This receipt belongs to the person who paid.")
)

// escrowReceipt is everything that the receipt of a job or an order shows.
type escrowReceipt struct {
	escrow       api.Escrow
	scope        escrow.Scope
	transfers    []transfer
	changeOrders []changeOrder
	// siblingEscrows were funded by the same payment: a job's supplier order, or that order's job.
	siblingEscrows []escrow.Escrow
}

type transfer struct {
	Kind       api.TransferKind
	AmountKobo money.Kobo
	CreatedAt  time.Time
}

type changeOrder struct {
	Reason    string
	ItemCount int
}

// RenderEscrowReceipt returns the receipt of the funded escrowID, as it stands now.
// Its payer may always have it, even after losing access to the job or order.
func (s *Service) RenderEscrowReceipt(ctx context.Context, userID, escrowID uuid.UUID) (Receipt, error) {
	session := s.DB.NewSession(ctx)
	work, err := engagement.LoadEngagement(session, escrowID)
	if err != nil {
		return Receipt{}, err
	}
	if err := authorizeReader(session, work, userID); err != nil {
		return Receipt{}, err
	}
	if work.GetEscrow().FundedAt == nil {
		return Receipt{}, errNotFunded
	}
	loaded, err := loadEscrowReceipt(session, work)
	if err != nil {
		return Receipt{}, fmt.Errorf("load receipt of escrow %s: %w", escrowID, err)
	}
	content, err := loaded.buildDocument(session.Now).Render()
	return Receipt{Number: *loaded.escrow.ReceiptNumber, Content: content}, err
}

func authorizeReader(session *database.Session, work escrow.Engagement, userID uuid.UUID) error {
	if work.GetEscrow().PayerID == userID {
		return nil
	}
	permissions, err := work.GetPermissions(session, userID)
	if err == nil && !permissions.CanViewReceipt {
		return errNotPermitted
	}
	return err
}

func loadEscrowReceipt(session *database.Session, work escrow.Engagement) (loaded escrowReceipt, err error) {
	funded := work.GetEscrow()
	if loaded.escrow, err = escrow.DescribeEscrow(session, funded.ID, uuid.Nil); err != nil {
		return loaded, err
	}
	// Change orders are read before the scope, so the scope has the lines of each one.
	if funded.RefType == api.RefTypeJob {
		err = session.Select("reason, jsonb_array_length(items) AS item_count").
			Where("job_id = ? AND status = 'accepted'", funded.RefID).Order("created_at").Find(&loaded.changeOrders).Error
		if err != nil {
			return loaded, err
		}
	}
	if loaded.scope, err = work.GetScope(session); err != nil {
		return loaded, err
	}
	err = session.Where("job_id = ? AND id <> ? AND funded_at IS NOT NULL", funded.JobID, funded.ID).Find(&loaded.siblingEscrows).Error
	if err != nil {
		return loaded, err
	}
	err = session.Table("ledger_transfers").
		Where("source_id = ? OR destination_id = ?", funded.ID, funded.ID).Order("created_at, id").Find(&loaded.transfers).Error
	return loaded, err
}
