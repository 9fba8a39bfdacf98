package team

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
)

// LockProperties locks propertyIDs before access to them changes. It waits for the commands in
// progress on their jobs and orders, so that none commits with access that has ended.
func LockProperties(tx *database.Session, propertyIDs database.UUIDArray) error {
	_, err := lockProperties(tx.Where("id = ANY(?)", propertyIDs))
	return err
}

// lockProperties locks the properties that match conditions, and returns their ids.
func lockProperties(conditions *gorm.DB) ([]uuid.UUID, error) {
	var propertyIDs []uuid.UUID
	err := conditions.Table("properties").Clauses(database.ForUpdate).Order("id").Pluck("id", &propertyIDs).Error
	return propertyIDs, err
}

// lockAllProperties locks the distinct propertyIDs, or returns mismatchError unless each matches conditions.
func lockAllProperties(conditions *gorm.DB, propertyIDs database.UUIDArray, mismatchError error) error {
	lockedIDs, err := lockProperties(conditions.Where("id = ANY(?)", propertyIDs))
	if err == nil && len(lockedIDs) < len(propertyIDs) {
		return mismatchError
	}
	return err
}

func requireAffectedRow(result *gorm.DB, noRowError error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return noRowError
	}
	return result.Error
}

// notifyTeamChange names no property, because a recipient may just have lost access to it.
func notifyTeamChange(tx *database.Session, title, body string, userIDs ...uuid.UUID) error {
	return notification.NotifyUsers(tx, notification.Content{Kind: api.NotificationKindTeam, Title: title, Body: body, Link: deeplink.Team}, userIDs...)
}
