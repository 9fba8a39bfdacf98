package order

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
)

// One decimal is about 11 km, which no longer identifies a home.
const eraseAddressesSQL = `
	UPDATE material_requests SET address = '', lat = round(CAST(lat AS numeric), 1), lng = round(CAST(lng AS numeric), 1)
	WHERE id IN (
		SELECT id FROM material_requests WHERE buyer_id = @user_id AND NOT is_delivered_to_job
		UNION ALL
		SELECT material_requests.id FROM jobs JOIN material_requests ON job_id = jobs.id
		WHERE occupant_id = @user_id AND jobs.property_id IS NULL AND is_delivered_to_job)`

// EraseUserData removes the catalogue of userID, and their addresses from requests and orders:
// those that they typed, and those copied from their jobs. A property's address belongs to the property and stays.
func EraseUserData(tx *database.Session, userID uuid.UUID) error {
	if err := tx.Exec(eraseAddressesSQL, map[string]any{"user_id": userID}).Error; err != nil {
		return fmt.Errorf("erase delivery addresses of user %s: %w", userID, err)
	}
	return catalog.EraseCatalog(tx, userID)
}
