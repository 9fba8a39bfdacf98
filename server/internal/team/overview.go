package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/user"
)

// GetTeam returns the org of userID with its members, the orgs that they joined, and the managers that they hired.
func (s *Service) GetTeam(ctx context.Context, userID uuid.UUID) (team api.Team, err error) {
	session := s.DB.NewSession(ctx)
	if team.Org, _, err = database.FindRow[api.Org](session.Table("named_orgs").Where("owner_user_id = ?", userID)); err != nil {
		return team, err
	}
	if team.Members, err = listMembers(session, userID); err != nil {
		return team, err
	}
	if team.Memberships, err = listMemberships(session, userID); err != nil {
		return team, err
	}
	if team.Managers, err = listHiredManagers(session, userID); err != nil {
		return team, err
	}
	team.SentInvitations, err = invitation.ListTeamInvitations(session, userID)
	return team, err
}

// relationRow is one person's relation to one org. Each query below fills the columns that it needs.
type relationRow struct {
	Org           api.Org `gorm:"embedded"`
	UserID        uuid.UUID
	UserName      string
	Phone         string
	Email         string
	Role          api.OrgRole
	PropertyIDs   database.UUIDArray
	PropertyCount int
}

func findRelations[Item any](session *database.Session, query string, userID uuid.UUID, convertRow func(relationRow) Item) ([]Item, error) {
	var rows []relationRow
	err := session.Raw(query, userID).Find(&rows).Error
	return lo.Map(rows, func(row relationRow, _ int) Item { return convertRow(row) }), err
}

const listMembersSQL = `
	SELECT users.id AS user_id, users.name AS user_name, phone, email, role,
		ARRAY(SELECT property_id FROM property_assignments WHERE org_id = orgs.id AND user_id = users.id) AS property_ids
	FROM orgs
	JOIN org_members ON org_id = orgs.id
	JOIN users ON users.id = user_id
	WHERE owner_user_id = ?
	ORDER BY users.name, users.id`

func listMembers(session *database.Session, ownerID uuid.UUID) ([]api.OrgMember, error) {
	return findRelations(session, listMembersSQL, ownerID, func(row relationRow) api.OrgMember {
		return api.OrgMember{User: user.NewContact(row.UserID, row.UserName, row.Phone), Email: row.Email, Role: row.Role, PropertyIDs: row.PropertyIDs}
	})
}

const listMembershipsSQL = `
	SELECT named_orgs.*, role,
		(SELECT count(*) FROM property_assignments WHERE org_id = named_orgs.id AND user_id = org_members.user_id) AS property_count
	FROM org_members
	JOIN named_orgs ON named_orgs.id = org_id
	WHERE user_id = ?
	ORDER BY name, id`

func listMemberships(session *database.Session, memberID uuid.UUID) ([]api.OrgMembership, error) {
	return findRelations(session, listMembershipsSQL, memberID, func(row relationRow) api.OrgMembership {
		return api.OrgMembership{Org: row.Org, Role: row.Role, PropertyCount: row.PropertyCount}
	})
}

const listHiredManagersSQL = `
	SELECT named_orgs.*, users.name AS user_name, phone, property_ids
	FROM (
		SELECT owner_user_id AS landlord_id, manager_org_id, array_agg(id) AS property_ids
		FROM properties WHERE owner_user_id = ? GROUP BY owner_user_id, manager_org_id
	) AS managed
	JOIN named_orgs ON named_orgs.id = manager_org_id AND owner_user_id <> landlord_id
	JOIN users ON users.id = owner_user_id
	ORDER BY named_orgs.name, named_orgs.id`

func listHiredManagers(session *database.Session, landlordID uuid.UUID) ([]api.HiredManager, error) {
	return findRelations(session, listHiredManagersSQL, landlordID, func(row relationRow) api.HiredManager {
		return api.HiredManager{Org: row.Org, Contact: user.NewContact(row.Org.OwnerUserID, row.UserName, row.Phone), PropertyIDs: row.PropertyIDs}
	})
}
