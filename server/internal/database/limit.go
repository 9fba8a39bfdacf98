package database

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// buildLiteralLimit writes a LIMIT as a number. GORM would send it as a parameter, for which
// PostgreSQL plans as if a tenth of all rows were needed.
func buildLiteralLimit(source clause.Clause, builder clause.Builder) {
	limit, _ := source.Expression.(clause.Limit)
	if limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		source.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}
