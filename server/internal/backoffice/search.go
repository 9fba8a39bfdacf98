package backoffice

import (
	"gorm.io/gorm"

	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
)

// escrowSearchColumns needs escrow.SummaryJoins.
const escrowSearchColumns = `escrows.title, escrows.gateway_ref, escrows.id, escrows.ref_id,
	payers.name, payers.email, payees.name, payees.email, payee_shops.business_name`

// filterBySearch keeps the rows that have search, as literal text, in one of columns.
// It uses no index, so it is for queues and not for tables of jobs or users.
func filterBySearch(query *gorm.DB, search *string, columns string) *gorm.DB {
	if search == nil {
		return query
	}
	return query.Where("concat_ws(' ', "+columns+") ILIKE ?", database.BuildContainsPattern(*search))
}

func selectEscrows(session *database.Session) *gorm.DB {
	return session.Table("escrows").Select(escrow.SummaryColumns).Joins(escrow.SummaryJoins)
}
