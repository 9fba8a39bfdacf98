package escrow

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

var partyColumnBySide = map[api.Side]string{api.SideClient: "payer_id", api.SideProfessional: "payee_id"}

var newestFundedFirst = database.Keyset[Summary, time.Time]{
	KeyColumn:   "escrows.funded_at",
	IDColumn:    "escrows.id",
	Descending:  true,
	GetPosition: func(row Summary) (time.Time, uuid.UUID) { return *row.FundedAt, row.ID },
}

// ListEscrows returns the funded escrows that userID paid or is paid from.
func (s *Service) ListEscrows(ctx context.Context, userID uuid.UUID, params api.ListEscrowsParams) (api.EscrowPage, error) {
	session, page := s.DB.NewSession(ctx), database.NewPageRequest(params.Cursor, params.Limit)
	selectSide := func(side api.Side) *gorm.DB {
		funded := session.Table("escrows").Where(partyColumnBySide[side]+" = ? AND funded_at IS NOT NULL", userID)
		return database.LimitToPage(funded, page, newestFundedFirst)
	}

	var query *gorm.DB
	if params.Side != nil {
		query = session.Table("(?) AS escrows", selectSide(*params.Side))
	} else {
		// Each side reads one page from its index. "payer_id = ? OR payee_id = ?" would sort the whole history.
		query = session.Table("((?) UNION ALL (?)) AS escrows", selectSide(api.SideClient), selectSide(api.SideProfessional))
	}
	rows, nextCursor, err := database.FindPage(query.Select(SummaryColumns).Joins(SummaryJoins), page, newestFundedFirst)
	items := lo.Map(rows, func(row Summary, _ int) api.Escrow { return row.ToAPI() })
	return api.EscrowPage{Items: items, NextCursor: nextCursor}, err
}
