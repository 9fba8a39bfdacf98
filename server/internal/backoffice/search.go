package backoffice

import (
	"gorm.io/gorm"

	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/payment/banktransfer"
)

// escrowSearchColumns needs escrow.SummaryJoins.
const escrowSearchColumns = `escrows.title, escrows.gateway_ref, escrows.id, escrows.ref_id, escrow_disputes.reason,
	payers.name, payers.email, payees.name, payees.email, payee_shops.business_name`

// filterBySearch keeps the rows that have search, as literal text, in one of columns,
// or whose identifierColumn equals search without its punctuation.
// It uses no index, so it is for queues and not for tables of jobs or users.
func filterBySearch(query *gorm.DB, search *string, identifierColumn, columns string) *gorm.DB {
	if search == nil {
		return query
	}
	return query.Where("remove_accents(concat_ws(' ', "+columns+")) ILIKE remove_accents(?) OR "+identifierColumn+" = ?",
		database.BuildContainsPattern(*search), banktransfer.NormalizeIdentifier(*search))
}

func searchEscrows(session *database.Session, search *string) *gorm.DB {
	return filterBySearch(selectEscrows(session), search, "escrows.gateway_ref", escrowSearchColumns)
}

func selectEscrows(session *database.Session) *gorm.DB {
	return session.Table("escrows").Select(escrow.SummaryColumns).Joins(escrow.SummaryJoins)
}
