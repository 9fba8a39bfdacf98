package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/professional"
)

const maxReworkRequestsPerJob = 20

var errReworkLimit = apperror.NewConflict("rework_limit_reached",
	fmt.Sprintf("This job has been sent back %d times. Raise a dispute instead.", maxReworkRequestsPerJob))

// MarkJobDone asks the client's side to confirm the work that has been paid for.
// It withdraws the open change order unless that is being paid.
func (s *Service) MarkJobDone(ctx context.Context, userID, jobID uuid.UUID) error {
	return s.runAction(ctx, userID, jobID, api.JobActionMarkDone, func(tx *database.Session, view *View) error {
		if view.funding.HasOpenChangeOrder && view.CheckoutSourceID == nil {
			if err := view.closeOpenChangeOrder(tx, api.QuoteStatusWithdrawn); err != nil {
				return err
			}
		}
		if err := view.changeStatus(tx, api.JobStatusAwaitingConfirmation); err != nil {
			return err
		}
		if err := view.funding.RequestConfirmation(tx); err != nil {
			return err
		}
		return view.recordEvent(tx, Event{Kind: api.JobEventKindMarkedDone, ActorID: &userID}, notice{
			selectRecipients: selectClients,
			kind:             api.NotificationKindProgress,
			title:            "Work is ready to check",
			body:             "the artisan has marked it as done.",
			sendPush:         true,
		})
	})
}

// RequestRework returns a job that was marked done to the artisan, with note.
func (s *Service) RequestRework(ctx context.Context, userID, jobID uuid.UUID, note string) error {
	return s.runAction(ctx, userID, jobID, api.JobActionRequestRework, func(tx *database.Session, view *View) error {
		if err := view.checkEventLimit(tx, api.JobEventKindReworkRequested, maxReworkRequestsPerJob, errReworkLimit); err != nil {
			return err
		}
		if err := view.resumeWork(tx, &view.funding.Escrow); err != nil {
			return err
		}
		return view.recordEvent(tx, Event{Kind: api.JobEventKindReworkRequested, ActorID: &userID, Note: trimOptionalText(&note)}, notice{
			selectRecipients: view.selectBothSides,
			kind:             api.NotificationKindProgress,
			title:            "Rework requested",
			body:             "open the job to see what needs fixing.",
			sendPush:         true,
		})
	})
}

// ConfirmJob completes the job and releases the escrow's balance to the artisan. The payer may,
// or any current approver if the payer paid as one.
func (s *Service) ConfirmJob(ctx context.Context, userID, jobID uuid.UUID) error {
	return s.runAction(ctx, userID, jobID, api.JobActionConfirm, func(tx *database.Session, view *View) error {
		releasedKobo := view.funding.GetBalance()
		if err := view.settleEscrow(tx, &view.funding.Escrow, 0); err != nil {
			return err
		}
		return view.recordEvent(tx, Event{Kind: api.JobEventKindCompleted, ActorID: &userID, AmountKobo: &releasedKobo}, notice{
			selectRecipients: view.selectArtisan,
			kind:             api.NotificationKindPayment,
			title:            "You have been paid",
			body:             money.FormatNaira(releasedKobo) + " is now in your wallet.",
			sendPush:         true,
		}, notice{
			selectRecipients: selectClients,
			kind:             api.NotificationKindJob,
			title:            "Job completed",
			body:             "the work was confirmed and the artisan has been paid.",
		})
	})
}

func (j *Job) resumeWork(tx *database.Session, payment *escrow.Escrow) error {
	if err := j.changeStatus(tx, api.JobStatusInProgress); err != nil {
		return err
	}
	return payment.CancelConfirmationRequest(tx)
}

// settleEscrow refunds refundKobo and releases the rest. A full refund cancels the job;
// anything less completes it.
func (j *Job) settleEscrow(tx *database.Session, payment *escrow.Escrow, refundKobo money.Kobo) error {
	if err := j.closeOpenRequests(tx, "The job ended before this request was decided."); err != nil {
		return err
	}
	if err := j.cancelRemainingVisits(tx); err != nil {
		return err
	}
	if err := payment.SettleFunds(tx, refundKobo); err != nil {
		return err
	}
	if payment.Status == api.EscrowStatusRefunded {
		return j.changeStatus(tx, api.JobStatusCancelled)
	}
	if err := j.changeStatus(tx, api.JobStatusCompleted); err != nil {
		return err
	}
	return professional.RecordCompletion(tx, payment.PayeeID, api.ProfessionalKindArtisan)
}

// closeOpenRequests ends whatever could still move money in or out of the escrow:
// the open change order with its checkout, and the open advance request.
func (j *Job) closeOpenRequests(tx *database.Session, advanceRejectionReason string) error {
	if err := j.closeOpenChangeOrder(tx, api.QuoteStatusExpired); err != nil {
		return err
	}
	return tx.Exec("UPDATE advances SET status = 'rejected', rejection_reason = ? WHERE job_id = ? AND status = 'requested'",
		advanceRejectionReason, j.ID).Error
}
