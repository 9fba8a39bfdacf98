package team

import (
	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// EraseUser ends the memberships of account and archives its org. Properties that the org was hired
// for return to their owners.
func EraseUser(tx *database.Session, account *user.User) error {
	if err := tx.Exec("DELETE FROM org_members WHERE user_id = ?", account.ID).Error; err != nil {
		return err
	}
	org, found, err := FindOwnedOrg(tx, account.ID)
	if !found {
		return err
	}
	if err := resignFromLandlords(tx, org); err != nil {
		return err
	}
	var memberIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM org_members WHERE org_id = ? RETURNING user_id", org.ID).Pluck("user_id", &memberIDs).Error; err != nil {
		return err
	}
	if err := tx.Model(org).Updates(map[string]any{"name": "", "archived_at": tx.Now}).Error; err != nil {
		return err
	}
	return notifyTeamChange(tx, "Your team has closed", "Its properties are no longer in your portfolio.", memberIDs...)
}

func resignFromLandlords(tx *database.Session, org *Org) error {
	propertyIDs, err := lockProperties(tx.Where("manager_org_id = ? AND owner_user_id <> ?", org.ID, org.OwnerUserID))
	if err != nil {
		return err
	}
	var landlordIDs []uuid.UUID
	if err := tx.Table("properties").Where("id = ANY(?)", database.UUIDArray(propertyIDs)).Pluck("owner_user_id", &landlordIDs).Error; err != nil {
		return err
	}
	if err := releaseProperties(tx, propertyIDs); err != nil {
		return err
	}
	return notifyTeamChange(tx, "Your manager has left Ulofix", "You now handle those properties yourself. You can hire another manager.", landlordIDs...)
}
