package property

import (
	"database/sql"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

const erasedOwnerName = "Former Ulofix user"

// LockOrphanedProperties locks and returns the properties that have no owner or hired manager but userID.
func LockOrphanedProperties(tx *database.Session, userID uuid.UUID) (database.UUIDArray, error) {
	var propertyIDs []uuid.UUID
	err := tx.Table("properties").Clauses(database.ForUpdate).
		Where(`id IN (SELECT property_id FROM property_access WHERE user_id = @user_id AND role IN ('owner', 'org_owner'))
			AND coalesce(owner_user_id, @user_id) = @user_id
			AND NOT EXISTS (SELECT FROM orgs WHERE id = manager_org_id AND owner_user_id <> @user_id)`, sql.Named("user_id", userID)).
		Order("id").Pluck("id", &propertyIDs).Error
	return propertyIDs, err
}

// A property that was never let is probably the user's home, so its address is personal data.
// The address of a let one stays, because its tenants' leases and receipts show it.
const eraseHomeAddressesSQL = `
	UPDATE properties SET address = area_name, lat = round(CAST(lat AS numeric), 2), lng = round(CAST(lng AS numeric), 2)
	WHERE id = ANY(?) AND NOT EXISTS (SELECT FROM leases WHERE property_id = properties.id AND tenant_user_id IS NOT NULL)`

// EraseUser archives the orphaned properties of account. Those that it owns under a hired manager
// become off-platform, with no spending limit since nobody is left to approve above it.
func EraseUser(tx *database.Session, account *user.User) error {
	orphanedIDs, err := LockOrphanedProperties(tx, account.ID)
	if err != nil {
		return err
	}
	if err := tx.Exec("UPDATE properties SET name = NULL, archived_at = ? WHERE id = ANY(?)", tx.Now, orphanedIDs).Error; err != nil {
		return err
	}
	if err := tx.Exec(eraseHomeAddressesSQL, orphanedIDs).Error; err != nil {
		return err
	}
	return tx.Exec(`UPDATE properties SET owner_user_id = NULL, offplatform_owner_name = ?, spending_limit_kobo = NULL
		WHERE owner_user_id = ? AND id <> ALL(?)`, erasedOwnerName, account.ID, orphanedIDs).Error
}
