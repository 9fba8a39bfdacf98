package pdf

import "github.com/samber/lo"

const (
	cellPadding = 2.0
	// amountWidth fits ₦100,000,000.00 in bold.
	amountWidth = 34.0
)

// Column describes one column of a Table.
type Column struct {
	Title string
	// Width is in millimetres. Columns without one share what the others leave.
	Width float64
	// IsNumeric aligns cells to the right, and shrinks a long one instead of wrapping it.
	IsNumeric bool
}

// NewAmountColumn returns a column for Naira amounts.
func NewAmountColumn(title string) Column {
	return Column{Title: title, Width: amountWidth, IsNumeric: true}
}

// Table adds rows to a Document, and repeats the column titles on each page.
type Table struct {
	document *Document
	columns  []Column
}

// AddTable adds a table whose rows addRows supplies.
func (d *Document) AddTable(columns []Column, addRows func(table Table)) {
	table := Table{document: d, columns: distributeWidth(columns)}
	table.drawTitles()
	addRows(table)
	d.top += columnGap
}

// AddRow adds one cell for each column.
func (t Table) AddRow(cells ...string) { t.addBoxes(t.buildBoxes(cells, styleBody), 0) }

// AddTotal adds a bold row with label in the first column and amounts in the last ones.
func (t Table) AddTotal(label string, amounts ...string) {
	cells := make([]string, len(t.columns)-len(amounts))
	cells[0] = label
	t.addBoxes(t.buildBoxes(append(cells, amounts...), styleStrong), 0)
}

// AddGroupTitle adds a row across every column, and keeps it with the row that follows.
func (t Table) AddGroupTitle(text string) {
	box := textBox{text: text, style: styleCaption, left: pageMargin + cellPadding, width: contentWidth - 2*cellPadding}
	t.addBoxes([]textBox{box}, 4*styleBody.lineHeight)
}

func (t Table) addBoxes(boxes []textBox, clearance float64) {
	document := t.document
	if document.reserveHeight(document.measureText(boxes...) + 2*cellPadding + clearance) {
		t.drawTitles()
	}
	t.drawBoxes(boxes)
	document.drawRule(document.top)
}

func (t Table) drawTitles() {
	boxes := t.buildBoxes(lo.Map(t.columns, func(column Column, _ int) string { return column.Title }), styleCaption)
	t.document.drawPanel(ToneNeutral, pageMargin, contentWidth, t.document.measureText(boxes...)+2*cellPadding)
	t.drawBoxes(boxes)
}

func (t Table) drawBoxes(boxes []textBox) {
	t.document.top = t.document.drawText(t.document.top+cellPadding, boxes...) + cellPadding
}

func (t Table) buildBoxes(cells []string, style textStyle) []textBox {
	boxes := make([]textBox, len(t.columns))
	left := pageMargin + cellPadding
	for index, column := range t.columns {
		box := textBox{text: cells[index], style: style, left: left, width: column.Width - 2*cellPadding, isRightAligned: column.IsNumeric}
		for column.IsNumeric && len(t.document.splitLines(box)) > 1 {
			box.style.size *= 0.95
		}
		boxes[index] = box
		left += column.Width
	}
	return boxes
}

func distributeWidth(columns []Column) []Column {
	freeWidth := contentWidth - lo.SumBy(columns, func(column Column) float64 { return column.Width })
	flexibleCount := lo.CountBy(columns, func(column Column) bool { return column.Width == 0 })
	return lo.Map(columns, func(column Column, _ int) Column {
		if column.Width == 0 {
			column.Width = freeWidth / float64(flexibleCount)
		}
		return column
	})
}
