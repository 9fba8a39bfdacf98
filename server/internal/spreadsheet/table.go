package spreadsheet

import (
	"regexp"
	"slices"

	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
)

var (
	totalLabelPattern = regexp.MustCompile(`(?i)^(grand |sub[ -]?)?totals?:?$`)

	errNoRows = apperror.NewInvalid("no_rows", "That file has headings but no rows under them.")
)

// Table is the rows of a file below its headings.
type Table struct {
	Rows []Row
	// Headings has the file's own spelling of each column that it has.
	Headings map[*Column]string
	// IgnoredHeadings match no column.
	IgnoredHeadings []string
}

// Row is one row of a Table.
type Row struct {
	// Number is the number that a spreadsheet program shows beside the row.
	Number int
	// HasExtraCells marks a CSV row that is longer than the headings, as when a comma was not quoted.
	HasExtraCells bool

	columns []*Column
	cells   []Cell
}

// GetCell returns the cell in column, which is blank if the file has no such column.
func (r Row) GetCell(column *Column) Cell {
	index := slices.Index(r.columns, column)
	if index < 0 || index >= len(r.cells) {
		return Cell{}
	}
	return r.cells[index]
}

func (r *Row) setCell(columnIndex int, cell Cell) {
	for len(r.cells) <= columnIndex {
		r.cells = append(r.cells, Cell{})
	}
	r.cells[columnIndex] = cell
}

// hasData is false for a row that is blank in every known column, and for a row of totals.
func (r Row) hasData() bool {
	if lo.EveryBy(lo.Compact(r.columns), func(column *Column) bool { return r.GetCell(column).IsBlank() }) {
		return false
	}
	filled := lo.Reject(r.cells, func(cell Cell, _ int) bool { return cell.IsBlank() })
	return !totalLabelPattern.MatchString(filled[0].Text) || !lo.EveryBy(filled[1:], Cell.isAmount)
}

func (c Cell) isAmount() bool {
	_, err := c.ParseAmount()
	return err == nil
}

func (h header) buildTable() (*Table, error) {
	if err := h.validateHeadings(); err != nil {
		return nil, err
	}
	if h.sheet.err != nil {
		return nil, h.sheet.err
	}
	table := &Table{Rows: h.listRows(), Headings: map[*Column]string{}, IgnoredHeadings: []string{}}
	switch {
	case len(table.Rows) == 0:
		return nil, errNoRows
	case len(table.Rows) > MaxRowCount:
		return nil, errTooManyRows
	}
	for index, cell := range h.sheet.records[h.recordIndex].cells {
		if column := h.columns[index]; column != nil {
			table.Headings[column] = shortenText(cell.Text)
			h.fillRepeatedCells(table.Rows, index)
		} else if !cell.IsBlank() {
			table.IgnoredHeadings = append(table.IgnoredHeadings, shortenText(cell.Text))
		}
	}
	return table, nil
}

// fillRepeatedCells copies the cell above into each ditto mark, and into the later rows of a merged cell.
func (h header) fillRepeatedCells(rows []Row, columnIndex int) {
	column := h.columns[columnIndex]
	var cellAbove Cell
	lastMergedRowNumber := 0
	for index := range rows {
		row := &rows[index]
		if row.GetCell(column).isDitto() || (column.CanSpanRows && row.Number <= lastMergedRowNumber) {
			row.setCell(columnIndex, cellAbove)
		}
		cellAbove = row.GetCell(column)
		lastMergedRowNumber = max(lastMergedRowNumber, h.sheet.lastMergedRowNumbers[cellPosition{columnIndex + 1, row.Number}])
	}
}

func (h header) listRows() []Row {
	headings := h.sheet.records[h.recordIndex]
	return lo.FilterMap(h.sheet.records[h.recordIndex+1:], func(source record, _ int) (Row, bool) {
		row := Row{
			Number:        source.rowNumber,
			HasExtraCells: headings.fieldCount > 0 && len(source.cells) > headings.fieldCount,
			columns:       h.columns,
			cells:         source.cells,
		}
		return row, row.hasData() && !slices.Equal(source.cells, headings.cells)
	})
}
