package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

type invitationRow struct {
	Invitation
	InviterName   string
	PropertyCount int
	OrgName       string
	UnitLabel     string
	FirstAddress  string
	LeaseTerms    *api.LeaseTerms `gorm:"embedded"`
}

func selectInvitations(session *database.Session) *gorm.DB {
	return session.Table("invitations").
		Select(`invitations.id, kind, invitations.status, invitations.email, inviter_id, role, invitations.created_at,
			cardinality(property_ids) AS property_count, inviters.name AS inviter_name, named_orgs.name AS org_name,
			units.label AS unit_label, properties.address AS first_address, rent_kobo, rent_cycle, start_date, end_date`).
		Joins(`JOIN users AS inviters ON inviters.id = inviter_id
			LEFT JOIN named_orgs ON named_orgs.id = org_id
			LEFT JOIN properties ON properties.id = property_ids[1]
			LEFT JOIN leases ON leases.id = lease_id
			LEFT JOIN units ON units.id = leases.unit_id`)
}

func (row invitationRow) toAPI() api.Invitation {
	return api.Invitation{
		ID:            row.ID,
		Kind:          row.Kind,
		Status:        row.Status,
		Email:         row.Email,
		Inviter:       user.NewPerson(row.InviterID, row.InviterName),
		Subject:       row.formatSubject(),
		Role:          row.Role,
		PropertyCount: row.PropertyCount,
		LeaseTerms:    lo.Ternary(row.Kind == api.InvitationKindTenant, row.LeaseTerms, nil),
		CreatedAt:     row.CreatedAt,
	}
}

func (row invitationRow) formatSubject() string {
	switch {
	case row.Kind == api.InvitationKindTenant:
		return row.UnitLabel + ", " + row.FirstAddress
	case row.Kind == api.InvitationKindTeamMember:
		return row.OrgName
	case row.PropertyCount > 1:
		return fmt.Sprintf("%s and %d more", row.FirstAddress, row.PropertyCount-1)
	default:
		return row.FirstAddress
	}
}

func convertRows(rows []invitationRow) []api.Invitation {
	return lo.Map(rows, func(row invitationRow, _ int) api.Invitation { return row.toAPI() })
}

func findInvitations(query *gorm.DB) ([]api.Invitation, error) {
	var rows []invitationRow
	err := query.Order("invitations.created_at DESC, invitations.id DESC").Find(&rows).Error
	return convertRows(rows), err
}

// DescribeInvitation returns invitationID without authorization.
func DescribeInvitation(session *database.Session, invitationID uuid.UUID) (api.Invitation, error) {
	row, err := database.GetRow[invitationRow](selectInvitations(session).Where("invitations.id = ?", invitationID), errNotFound)
	if err != nil {
		return api.Invitation{}, err
	}
	return row.toAPI(), nil
}

// ListTeamInvitations returns the open invitations that inviterID sent to team members and managers.
func ListTeamInvitations(session *database.Session, inviterID uuid.UUID) ([]api.Invitation, error) {
	return findInvitations(selectInvitations(session).Where(isOpenTeamInvitationSQL, inviterID))
}

// FindOwnerInvitation returns the open invitation to own propertyID, or nil.
func FindOwnerInvitation(session *database.Session, propertyID uuid.UUID) (*api.Invitation, error) {
	query := selectInvitations(session).Where(concernsPropertiesSQL, api.InvitationKindOwner, database.UUIDArray{propertyID})
	row, found, err := database.FindRow[invitationRow](query)
	if !found {
		return nil, err
	}
	return new(row.toAPI()), nil
}

// ListPendingInvitations returns the invitations that await the answer of userID, newest first.
func ListPendingInvitations(session *database.Session, userID uuid.UUID, page database.PageRequest) (api.InvitationPage, error) {
	query := selectInvitations(session).Where("invitations.status = 'pending'").Where(isReceivedBySQL, userID)
	rows, nextCursor, err := database.FindPage(query, page, database.Keyset[invitationRow, time.Time]{
		KeyColumn:   "invitations.created_at",
		IDColumn:    "invitations.id",
		Descending:  true,
		GetPosition: func(row invitationRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	})
	return api.InvitationPage{Items: convertRows(rows), NextCursor: nextCursor}, err
}

// ListInvitations is ListPendingInvitations in a session of its own.
func (s *Service) ListInvitations(ctx context.Context, userID uuid.UUID, params api.ListInvitationsParams) (api.InvitationPage, error) {
	return ListPendingInvitations(s.DB.NewSession(ctx), userID, database.NewPageRequest(params.Cursor, params.Limit))
}
