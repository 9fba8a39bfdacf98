package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ulofix/server/internal/apperror"
)

// maxFieldCount bounds the memory of encoding/csv, which keeps 40 bytes for each field of a row.
const maxFieldCount = MaxRowCount * maxColumnCount

var (
	delimiters        = []rune{',', ';', '\t', '|'}
	lineBreakReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")
	// Excel separates with semicolons where the decimal mark is a comma.
	semicolonDecimalPattern = regexp.MustCompile(`^\d+,\d\d$`)
)

// readCSV splits content at each possible delimiter, and keeps the reading in which the headings are found.
func readCSV(content []byte, columns []*Column) (*Table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	text := lineBreakReplacer.Replace(string(decoded))
	if err != nil || strings.ContainsRune(text, '\uFFFD') {
		return nil, errUnreadable
	}
	var readings []*sheet
	for _, delimiter := range delimiters {
		if strings.Count(text, string(delimiter)) > maxFieldCount {
			return nil, errTooMuchContent
		}
		readings = append(readings, splitRecords(text, delimiter))
	}
	return findBestHeader(readings, columns).buildTable()
}

func splitRecords(text string, delimiter rune) *sheet {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	result := &sheet{}
	// A line break inside quotes starts a new line of the file, but no new row.
	for quotedBreakCount := 0; result.err == nil; {
		fields, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			result.err = newQuoteError(parseError.StartLine - quotedBreakCount)
		}
		if err != nil {
			break
		}
		lineNumber, _ := reader.FieldPos(0)
		cells := lo.Map(fields, func(field string, _ int) Cell { return newCSVCell(field, delimiter) })
		result.addRecord(record{rowNumber: lineNumber - quotedBreakCount, cells: cells, fieldCount: len(fields)})
		quotedBreakCount += lo.SumBy(fields, func(field string) int { return strings.Count(field, "\n") })
	}
	return result
}

func newCSVCell(field string, delimiter rune) Cell {
	cell := Cell{Text: cleanText(field)}
	if delimiter == ';' && semicolonDecimalPattern.MatchString(cell.Text) {
		cell.number = strings.Replace(cell.Text, ",", ".", 1)
	}
	return cell
}

// An unmatched quote is refused, because reading past it would merge the rows below into one cell.
func newQuoteError(rowNumber int) error {
	return apperror.NewInvalid("unmatched_quote", fmt.Sprintf(`Row %d has a stray quotation mark ("). Remove it, or save the file as .xlsx.`, rowNumber))
}
