package team

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

var (
	errOrgNotFound = apperror.NewNotFound("org_not_found", "We could not find that team.")
	errNotOrgOwner = apperror.NewForbidden("not_org_owner", "Only the team's owner can do that.")
	errOrgExists   = apperror.NewConflict("org_exists", "You already have a team. You can rename it instead.")
)

// Org is a team that manages properties. A user owns at most one.
type Org struct {
	ID uuid.UUID
	// Name is empty until the owner chooses one. The named_orgs view has the name that users see.
	Name        string
	OwnerUserID uuid.UUID
	ArchivedAt  *time.Time
	CreatedAt   time.Time
}

// FindOwnedOrg returns the org of ownerID, if they have one.
func FindOwnedOrg(session *database.Session, ownerID uuid.UUID) (*Org, bool, error) {
	return database.FindRow[Org](session.Where("owner_user_id = ?", ownerID))
}

// EnsureOrg returns the org of ownerID, who must be locked. It creates an unnamed one if they have
// none, which takes over their unmanaged properties so that staff can be assigned to them.
func EnsureOrg(tx *database.Session, ownerID uuid.UUID) (*Org, error) {
	org, found, err := FindOwnedOrg(tx, ownerID)
	if found || err != nil {
		return org, err
	}
	org = &Org{ID: database.NewID(), OwnerUserID: ownerID}
	if err := tx.Create(org).Error; err != nil {
		return nil, err
	}
	return org, tx.Exec("UPDATE properties SET manager_org_id = ? WHERE owner_user_id = ? AND manager_org_id IS NULL", org.ID, ownerID).Error
}

// LockOwnedOrg locks orgID, which serializes changes to its members. It returns a 403 if userID is
// only a member, and a 404 for anyone else but the owner. An org is locked after users and before properties.
func LockOwnedOrg(tx *database.Session, userID, orgID uuid.UUID) (*Org, error) {
	org, err := lockVisibleOrg(tx, userID, orgID)
	if err != nil {
		return nil, err
	}
	if org.OwnerUserID != userID {
		return nil, errNotOrgOwner
	}
	return org, nil
}

func lockVisibleOrg(tx *database.Session, userID, orgID uuid.UUID) (*Org, error) {
	query := tx.Clauses(database.ForUpdate).Where("id = ?", orgID).
		Where("owner_user_id = ? OR EXISTS (SELECT FROM org_members WHERE org_id = orgs.id AND user_id = ?)", userID, userID)
	return database.GetRow[Org](query, errOrgNotFound)
}

// CreateOrg creates the org of userID, or names the unnamed one that they were given.
func (s *Service) CreateOrg(ctx context.Context, userID uuid.UUID, request api.SaveOrgRequest) (api.Org, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Org, error) {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return api.Org{}, err
		}
		org, err := EnsureOrg(tx, userID)
		if err != nil {
			return api.Org{}, err
		}
		if org.Name != "" && org.Name != strings.TrimSpace(request.Name) {
			return api.Org{}, errOrgExists
		}
		return renameOrg(tx, org, request.Name)
	})
}

// UpdateOrg renames orgID for its owner.
func (s *Service) UpdateOrg(ctx context.Context, userID, orgID uuid.UUID, request api.SaveOrgRequest) (api.Org, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Org, error) {
		org, err := LockOwnedOrg(tx, userID, orgID)
		if err != nil {
			return api.Org{}, err
		}
		return renameOrg(tx, org, request.Name)
	})
}

func renameOrg(tx *database.Session, org *Org, name string) (api.Org, error) {
	renamed := api.Org{ID: org.ID, Name: strings.TrimSpace(name), OwnerUserID: org.OwnerUserID}
	return renamed, tx.Model(org).Update("name", renamed.Name).Error
}
