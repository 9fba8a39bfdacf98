// Package spreadsheet reads CSV and XLSX files as people save them, and writes CSV for Excel.
package spreadsheet

import (
	"bytes"
	"slices"

	"ulofix/server/internal/apperror"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes = 5 << 20
	// MaxRowCount is the limit on the non-empty rows below the headings.
	MaxRowCount = 5000
	// maxLeadingRowCount is how many non-empty rows are searched for the headings.
	maxLeadingRowCount = 20
	maxColumnCount     = 100
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an XLS file, and an XLSX file that has a password.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")

	errUnreadable     = apperror.NewInvalid("unreadable_file", "We could not read that file. Save it as Excel Workbook (.xlsx) or CSV UTF-8, then try again.")
	errCompoundFile   = apperror.NewInvalid("unreadable_file", "That Excel file is in the old format or has a password. Save it as .xlsx with no password.")
	errTooManyRows    = apperror.NewTooLarge("too_many_rows", "A file can have up to 5,000 rows. Split it and import each part.")
	errTooManyColumns = apperror.NewTooLarge("too_many_columns", "A file can have up to 100 columns. Delete those that you do not need.")
	errTooMuchContent = apperror.NewTooLarge("spreadsheet_too_large", "That file holds too much. Copy only your rows into a new file.")
)

// ReadTable returns the rows of content below the first row that has a heading for each required column.
// The format is told from content, because phones report unreliable names and types.
// Every error is an *apperror.Error.
func ReadTable(content []byte, columns []*Column) (*Table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, columns)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, errCompoundFile
	default:
		return readCSV(content, columns)
	}
}

// record is a non-empty row of a sheet, without its trailing blank cells.
type record struct {
	// rowNumber is the number that a spreadsheet program shows beside the row.
	rowNumber int
	cells     []Cell
	// fieldCount is the number of fields in a CSV row, blank ones included.
	fieldCount int
}

// sheet collects records until they cannot all be part of a table within MaxRowCount.
type sheet struct {
	name    string
	records []record
	// lastMergedRowNumbers is keyed by the first cell of each merged range.
	lastMergedRowNumbers map[cellPosition]int
	// err is reported only if this sheet is the one with the headings.
	err error
}

func (s *sheet) addRecord(added record) {
	for len(added.cells) > 0 && added.cells[len(added.cells)-1].IsBlank() {
		added.cells = added.cells[:len(added.cells)-1]
	}
	switch {
	case len(added.cells) == 0:
	case len(added.cells) > maxColumnCount:
		s.err = errTooManyColumns
	// The margin is for titles, totals and repeated headings, which do not count.
	case len(s.records) == 2*MaxRowCount:
		s.err = errTooManyRows
	default:
		added.cells = slices.Clone(added.cells)
		s.records = append(s.records, added)
	}
}
