package backoffice

import (
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/money"
	"ulofix/server/internal/order"
)

var titleByJobEventKind = map[api.JobEventKind]string{
	api.JobEventKindReported:            "Issue reported",
	api.JobEventKindApproved:            "Issue approved",
	api.JobEventKindRejected:            "Issue rejected",
	api.JobEventKindCancelled:           "Job cancelled",
	api.JobEventKindQuoteApproved:       "Quote approved",
	api.JobEventKindQuoteRejected:       "Quote declined",
	api.JobEventKindFunded:              "Paid into escrow",
	api.JobEventKindProgress:            "Progress update",
	api.JobEventKindAdvancePaid:         "Advance paid",
	api.JobEventKindChangeOrderProposed: "Extra work proposed",
	api.JobEventKindChangeOrderApproved: "Extra work approved",
	api.JobEventKindChangeOrderRejected: "Extra work declined",
	api.JobEventKindChangeOrderFunded:   "Extra work paid into escrow",
	api.JobEventKindMaterialsRefunded:   "Materials refunded",
	api.JobEventKindVisitAgreed:         "Visit agreed",
	api.JobEventKindMarkedDone:          "Marked as done",
	api.JobEventKindReworkRequested:     "Rework requested",
	api.JobEventKindDisputed:            "Dispute raised",
	api.JobEventKindDisputeResolved:     "Dispute resolved",
	api.JobEventKindCompleted:           "Job completed",
}

// listCaseEvents returns the history of the job or order that funded pays for, oldest first.
func (s *Service) listCaseEvents(session *database.Session, funded api.Escrow) ([]api.CaseEvent, error) {
	if funded.RefType == api.RefTypeOrder {
		return s.listOrderEvents(session, funded)
	}
	events, err := job.ListTimeline(session, s.Signer, funded.RefID)
	return lo.Map(events, func(event api.JobEvent, _ int) api.CaseEvent { return convertJobEvent(event) }), err
}

func convertJobEvent(event api.JobEvent) api.CaseEvent {
	converted := api.CaseEvent{Title: titleByJobEventKind[event.Kind], Note: event.Note, Photo: event.Photo, At: event.At}
	if event.AmountKobo != nil {
		converted.Title += ": " + money.FormatNaira(*event.AmountKobo)
	}
	if event.Actor != nil {
		converted.ActorName = &event.Actor.Name
	}
	return converted
}

func (s *Service) listOrderEvents(session *database.Session, funded api.Escrow) ([]api.CaseEvent, error) {
	paidOrder, err := database.GetRow[order.Order](session.Where("id = ?", funded.RefID), escrow.ErrNotFound)
	if err != nil {
		return nil, err
	}
	events := []api.CaseEvent{{Title: "Paid into escrow: " + money.FormatNaira(funded.AmountKobo), ActorName: &funded.Payer.Name, At: *funded.FundedAt}}
	if paidOrder.DispatchedAt != nil {
		events = append(events, api.CaseEvent{Title: "Dispatched", ActorName: &funded.Payee.Name, At: *paidOrder.DispatchedAt})
	}
	if paidOrder.DeliveredAt != nil {
		photo := s.Signer.SignOptionalMedia(paidOrder.DeliveryPhotoID)
		events = append(events, api.CaseEvent{Title: "Marked as delivered", ActorName: &funded.Payee.Name, Photo: photo, At: *paidOrder.DeliveredAt})
	}
	return events, nil
}
