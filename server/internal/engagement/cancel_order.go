package engagement

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/job"
	"ulofix/server/internal/order"
)

// CancelOrder cancels an order of supplierID before dispatch, and tells the job whose payment funded it, if any.
func CancelOrder(ctx context.Context, db *database.DB, supplierID, orderID uuid.UUID, reason string) error {
	return db.RunTransaction(ctx, func(tx *database.Session) error {
		refunded, err := order.CancelOrder(tx, supplierID, orderID, reason)
		if err != nil || refunded.JobID == nil {
			return err
		}
		return job.RecordMaterialsRefund(tx, *refunded.JobID, refunded.RefundedKobo)
	})
}
