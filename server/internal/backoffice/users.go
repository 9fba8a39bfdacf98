package backoffice

import (
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const (
	userRecordColumns = `users.id, users.name, users.email, users.phone, users.roles, users.deletion_requested_at, users.created_at,
		coalesce((SELECT balance_kobo FROM ledger_accounts WHERE ledger_accounts.id = users.id), 0) AS wallet_balance_kobo`
	// userSearchText is the expression of the index users_search_index.
	userSearchText = "remove_accents(users.name || ' ' || users.email || ' ' || users.phone)"
)

// UserRow is what userRecordColumns selects. GORM fills an embedded struct only if it is exported.
type UserRow struct {
	ID                  uuid.UUID
	Name                string
	Email               string
	Phone               string
	Roles               database.TextArray[api.Role]
	WalletBalanceKobo   money.Kobo
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

func (r UserRow) toUserRecord() api.UserRecord {
	return api.UserRecord{
		ID:                  r.ID,
		Name:                user.NewPerson(r.ID, r.Name).Name,
		Email:               r.Email,
		Phone:               r.Phone,
		Roles:               r.Roles,
		WalletBalanceKobo:   r.WalletBalanceKobo,
		DeletionRequestedAt: r.DeletionRequestedAt,
		CreatedAt:           r.CreatedAt,
	}
}

func getUserRecord(session *database.Session, userID uuid.UUID) (api.UserRecord, error) {
	row, err := database.GetRow[UserRow](session.Table("users").Select(userRecordColumns).Where("id = ?", userID), user.ErrNotFound)
	if err != nil {
		return api.UserRecord{}, err
	}
	return row.toUserRecord(), nil
}

// buildUserPattern returns the pattern for userSearchText. A phone number matches in any notation.
func buildUserPattern(search string) string {
	if phone, err := user.NormalizePhone("search", search); err == nil {
		return database.BuildContainsPattern(phone)
	}
	return database.BuildContainsPattern(search)
}
