package user

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var errNameRequired = apperror.NewInvalidField("name_required", "name", "Enter your name.")

// UpdateDetails changes whichever of the name and the phone request has, in the locked account and its row.
func UpdateDetails(tx *database.Session, account *User, request api.UpdateUserRequest) error {
	columns := map[string]any{}
	if request.Name != nil {
		name := strings.Join(strings.Fields(*request.Name), " ")
		if name == "" {
			return errNameRequired
		}
		columns["name"] = name
	}
	if request.Phone != nil {
		phone, err := NormalizePhone("phone", *request.Phone)
		if err != nil {
			return err
		}
		columns["phone"] = phone
	}
	if err := tx.Model(account).Where("erased_at IS NULL").Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", account.ID, err)
	}
	return nil
}

// AddRole gives role to userID, unless they have it.
func (s *Service) AddRole(ctx context.Context, userID uuid.UUID, role api.Role) error {
	return AddRole(s.DB.NewSession(ctx), userID, role)
}

// AddRole gives role to userID, unless they have it.
func AddRole(session *database.Session, userID uuid.UUID, role api.Role) error {
	err := session.Exec("UPDATE users SET roles = array_append(roles, ?) WHERE id = ? AND ? <> ALL(roles)", role, userID, role).Error
	if err != nil {
		return fmt.Errorf("add role %s to user %s: %w", role, userID, err)
	}
	return nil
}
