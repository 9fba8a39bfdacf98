package spreadsheet

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
)

var (
	// headingSuffixPattern matches a remark in brackets, or a currency, after a heading.
	headingSuffixPattern = regexp.MustCompile(`(?i)[(\[].*|[ _](in )?(ngn|naira)$`)
	// otherConventionPattern matches a heading that says its values are not whole Naira or not day-first.
	otherConventionPattern = regexp.MustCompile(`(?i)[$£€]|000|[n₦]['’]?m\)|\b(usd|gbp|eur|kobo|dollars?|pounds?|thousands?|millions?|mm?\Wdd?\Wyy)`)
)

// Column is a column that a table may have. Headings match in any case, spacing and punctuation.
type Column struct {
	Name       string
	Aliases    []string
	IsRequired bool
	// CanSpanRows applies a merged cell to each of its rows. An amount cannot: it may be their total.
	CanSpanRows bool
}

func foldHeading(heading string) string {
	return strings.ReplaceAll(FoldWords(headingSuffixPattern.ReplaceAllString(heading, "")), " ", "")
}

// header is one record of a sheet, read as headings.
type header struct {
	sheet       *sheet
	recordIndex int
	// columns has the column of each cell, or nil where there is none.
	columns      []*Column
	missingNames []string
}

func (h header) isComplete() bool { return len(h.missingNames) == 0 }

func (h header) isBetterThan(other header) bool {
	if len(h.missingNames) != len(other.missingNames) {
		return len(h.missingNames) < len(other.missingNames)
	}
	return len(lo.Compact(h.columns)) > len(lo.Compact(other.columns))
}

// findBestHeader returns the leading record of sheets that names the most of columns.
func findBestHeader(sheets []*sheet, columns []*Column) header {
	columnsByHeading := map[string]*Column{}
	for _, column := range columns {
		for _, heading := range append([]string{column.Name}, column.Aliases...) {
			columnsByHeading[foldHeading(heading)] = column
		}
	}
	best := header{sheet: &sheet{}, missingNames: listMissingNames(columns, nil)}
	for _, searched := range sheets {
		for recordIndex, leading := range lo.Slice(searched.records, 0, maxLeadingRowCount) {
			found := lo.Map(leading.cells, func(cell Cell, _ int) *Column { return columnsByHeading[foldHeading(cell.Text)] })
			candidate := header{sheet: searched, recordIndex: recordIndex, columns: found, missingNames: listMissingNames(columns, found)}
			if candidate.isBetterThan(best) {
				best = candidate
			}
		}
	}
	return best
}

func listMissingNames(columns, found []*Column) []string {
	return lo.FilterMap(columns, func(column *Column, _ int) (string, bool) {
		return quoteText(column.Name), column.IsRequired && !slices.Contains(found, column)
	})
}

// validateHeadings refuses headings that leave the meaning of a column in doubt.
func (h header) validateHeadings() error {
	if !h.isComplete() {
		return apperror.NewInvalid("missing_column", fmt.Sprintf(
			"We found no column headed %s. Add the headings from the template above your rows.", strings.Join(h.missingNames, " or ")))
	}
	headings := h.sheet.records[h.recordIndex]
	for index, column := range h.columns {
		heading := headings.cells[index].Text
		switch firstIndex := slices.Index(h.columns, column); {
		case column == nil:
		case firstIndex != index:
			return apperror.NewInvalid("duplicate_column", fmt.Sprintf("Row %d: the columns %s and %s could both be %s. Rename or delete one.",
				headings.rowNumber, quoteText(headings.cells[firstIndex].Text), quoteText(heading), quoteText(column.Name)))
		case otherConventionPattern.MatchString(heading):
			return apperror.NewInvalid("unsupported_column", fmt.Sprintf("Row %d, column %s: write amounts in full Naira and dates with the day first.",
				headings.rowNumber, quoteText(heading)))
		}
	}
	return nil
}
