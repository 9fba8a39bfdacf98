package order

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
	"ulofix/server/internal/task"
	"ulofix/server/internal/user"
)

const maxOpenRequests = 50

// CreateRequest asks the suppliers in range to price input.Items. A replay of input.ID returns the stored request.
func (s *Service) CreateRequest(ctx context.Context, buyerID uuid.UUID, input api.CreateMaterialRequestRequest) (api.MaterialRequestDetail, error) {
	request, err := buildRequest(buyerID, input)
	if err != nil {
		return api.MaterialRequestDetail{}, err
	}
	err = s.DB.RunTransaction(ctx, func(tx *database.Session) error { return insertRequest(tx, request, input.InvitedSupplierID) })
	if err != nil {
		return api.MaterialRequestDetail{}, err
	}
	return s.GetRequest(ctx, buyerID, request.ID)
}

func buildRequest(buyerID uuid.UUID, input api.CreateMaterialRequestRequest) (*Request, error) {
	items := lo.Map(input.Items, func(item api.MaterialItemInput, _ int) api.MaterialItemInput {
		return api.MaterialItemInput{Name: strings.TrimSpace(item.Name), Qty: item.Qty, Unit: catalog.NormalizeUnit(item.Unit)}
	})
	request := &Request{
		ID:               database.ResolveID(input.ID),
		BuyerID:          buyerID,
		JobID:            input.JobID,
		Title:            formatTitle(items),
		Items:            items,
		IsDeliveredToJob: input.Address == nil && input.JobID != nil,
		Status:           api.MaterialRequestStatusOpen,
	}
	if request.IsDeliveredToJob {
		return request, nil
	}
	if input.Address == nil {
		return nil, errAddressRequired
	}
	location, err := property.ResolveLocation(*input.Address, input.Lat, input.Lng)
	request.Location = location
	return request, err
}

func formatTitle(items []api.MaterialItemInput) string {
	if len(items) == 1 {
		return items[0].Name
	}
	return fmt.Sprintf("%s and %d more", items[0].Name, len(items)-1)
}

func insertRequest(tx *database.Session, request *Request, invitedSupplierID *uuid.UUID) error {
	if _, err := user.LockActiveUser(tx, request.BuyerID); err != nil {
		return err
	}
	stored, isReplay, err := database.FindRow[Request](tx.Where("id = ?", request.ID))
	if err != nil {
		return err
	}
	if isReplay {
		return stored.checkReplay(request)
	}
	if err := checkOpenRequestLimit(tx, request.BuyerID); err != nil {
		return err
	}
	if err := request.linkJob(tx); err != nil {
		return err
	}
	if err := insertNewRow(tx, request); err != nil {
		return err
	}
	task.TriggerAfterCommit(tx, notifySuppliersTask)
	if invitedSupplierID == nil {
		return nil
	}
	return request.inviteSupplier(tx, *invitedSupplierID)
}

func (r *Request) checkReplay(replay *Request) error {
	hasSameDelivery := r.IsDeliveredToJob == replay.IsDeliveredToJob && (r.IsDeliveredToJob || r.Location == replay.Location)
	if r.BuyerID != replay.BuyerID || lo.FromPtr(r.JobID) != lo.FromPtr(replay.JobID) || !hasSameDelivery || !slices.Equal(r.Items, replay.Items) {
		return apperror.ErrIDConflict
	}
	return nil
}

func checkOpenRequestLimit(session *database.Session, buyerID uuid.UUID) error {
	var openCount int64
	err := session.Model(&Request{}).Where("buyer_id = ?", buyerID).Where(isOpenCondition).Count(&openCount).Error
	if openCount >= maxOpenRequests {
		return errTooManyRequests
	}
	return err
}

// insertNewRow inserts a row whose id was absent under its author's lock, so a conflict is another user's row.
func insertNewRow(tx *database.Session, row any) error {
	inserted, err := database.InsertIfAbsent(tx, row)
	if err == nil && !inserted {
		return apperror.ErrIDConflict
	}
	return err
}
