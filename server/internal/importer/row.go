package importer

import (
	"errors"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/money"
	"ulofix/server/internal/spreadsheet"
)

// These limits are those of the matching request fields in openapi.yaml.
const (
	maxNameLength     = 120
	maxAddressLength  = 300
	maxLabelLength    = 60
	maxEmailLength    = 254
	maxItemUnitLength = 30
	maxStock          = 1_000_000
	minPrice          = money.Naira
	maxPrice          = 100_000_000 * money.Naira
)

// rowReader collects the problems of one row while its cells are read.
type rowReader struct {
	spreadsheet.Row
	headings map[*spreadsheet.Column]string
	problems []api.ImportProblem
}

type cellParser[Value any] func(cell spreadsheet.Cell) (Value, error)

// planRows returns the result of planRow for each row whose cells line up with the headings.
func planRows(table *spreadsheet.Table, planRow func(reader *rowReader) api.ImportRow) []api.ImportRow {
	return lo.Map(table.Rows, func(row spreadsheet.Row, _ int) api.ImportRow {
		reader := &rowReader{Row: row, headings: table.Headings, problems: []api.ImportProblem{}}
		if !row.HasExtraCells {
			return planRow(reader)
		}
		reader.problems = []api.ImportProblem{{
			Column:  "Extra cells",
			Message: `This row has more cells than headings. Put quotation marks around any value with a comma, like "1,200,000".`,
		}}
		return reader.buildResult(api.ImportRowStatusInvalid, "", "")
	})
}

// readOptional returns the zero Value if the cell is blank or has a problem.
func readOptional[Value any](reader *rowReader, column *spreadsheet.Column, parseCell cellParser[Value]) (value Value) {
	cell := reader.GetCell(column)
	if cell.IsBlank() {
		return value
	}
	parsed, err := parseCell(cell)
	if err != nil {
		reader.addError(column, err)
		return value
	}
	return parsed
}

// readRequired is readOptional for a cell that must not be blank.
func readRequired[Value any](reader *rowReader, column *spreadsheet.Column, parseCell cellParser[Value]) Value {
	if _, hasColumn := reader.headings[column]; !hasColumn {
		reader.addProblem(column, "This row needs a column with this heading.")
	} else if reader.GetCell(column).IsBlank() {
		reader.addProblem(column, "Fill in this cell.")
	}
	return readOptional(reader, column, parseCell)
}

func (r *rowReader) addError(column *spreadsheet.Column, err error) {
	message := "We could not read this cell."
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		message = appError.Message
	}
	r.addProblem(column, message)
}

func (r *rowReader) addProblem(column *spreadsheet.Column, message string) {
	r.problems = append(r.problems, api.ImportProblem{Column: lo.ValueOr(r.headings, column, column.Name), Message: message})
}

func (r *rowReader) isValid() bool { return len(r.problems) == 0 }

// buildResult returns the row with status, or as invalid if it has a problem.
func (r *rowReader) buildResult(status api.ImportRowStatus, title, summary string) api.ImportRow {
	return api.ImportRow{
		RowNumber: r.Number,
		Status:    lo.Ternary(r.isValid(), status, api.ImportRowStatusInvalid),
		Title:     title,
		Summary:   summary,
		Problems:  r.problems,
	}
}

func newTextParser(maxLength int) cellParser[string] {
	return func(cell spreadsheet.Cell) (string, error) { return cell.ParseText(maxLength) }
}

func parsePrice(cell spreadsheet.Cell) (money.Kobo, error) {
	priceKobo, err := cell.ParseAmount()
	if err == nil && (priceKobo < minPrice || priceKobo > maxPrice) {
		return 0, cell.NewError(fmt.Sprintf("must be from %s to %s.", money.FormatNaira(minPrice), money.FormatNaira(maxPrice)))
	}
	return priceKobo, err
}

func joinParts(separator string, parts ...string) string {
	return strings.Join(lo.Compact(parts), separator)
}
