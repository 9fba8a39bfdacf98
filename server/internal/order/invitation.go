package order

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
)

const maxInvitations = 10

// supplierInvitation shows a request to a supplier whatever their delivery radius.
type supplierInvitation struct {
	RequestID  uuid.UUID
	SupplierID uuid.UUID
}

// InviteSupplier asks a verified supplier to quote on an open request of buyerID. Asking again changes nothing.
func (s *Service) InviteSupplier(ctx context.Context, buyerID, requestID, supplierID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		request, err := lockOwnOpenRequest(tx, buyerID, requestID)
		if err != nil {
			return err
		}
		return request.inviteSupplier(tx, supplierID)
	})
}

func (r *Request) inviteSupplier(tx *database.Session, supplierID uuid.UUID) error {
	if supplierID == r.BuyerID {
		return errOwnRequest
	}
	_, isVerified, err := professional.FindVerifiedProfile(tx, supplierID, api.ProfessionalKindSupplier)
	if err != nil {
		return err
	}
	if !isVerified {
		return errSupplierNotFound
	}
	invitedIDs, err := r.listInvitedIDs(tx)
	if err != nil || slices.Contains(invitedIDs, supplierID) {
		return err
	}
	if len(invitedIDs) >= maxInvitations {
		return errTooManyInvitations
	}
	if err := tx.Create(&supplierInvitation{RequestID: r.ID, SupplierID: supplierID}).Error; err != nil {
		return fmt.Errorf("invite supplier %s to material request %s: %w", supplierID, r.ID, err)
	}
	return r.notifyUsers(tx, buildInvitationMessage(r), supplierID)
}

func (r *Request) listInvitedIDs(session *database.Session) ([]uuid.UUID, error) {
	var supplierIDs []uuid.UUID
	err := session.Model(&supplierInvitation{}).Where("request_id = ?", r.ID).Pluck("supplier_id", &supplierIDs).Error
	return supplierIDs, err
}
