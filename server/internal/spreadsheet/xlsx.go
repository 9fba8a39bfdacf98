package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"ulofix/server/internal/apperror"
)

const (
	maxSheetCount = 50
	// excelDigitCount is Excel's precision. Digits after it are binary rounding error.
	excelDigitCount = 15
)

// workbookReader reads sheets within one budget, since many cells can refer to one long shared string.
type workbookReader struct {
	file          *excelize.File
	merges        mergeIndex
	uses1904Dates bool
	byteCount     int
}

// readWorkbook reads the one visible sheet that has the headings.
func readWorkbook(content []byte, columns []*Column) (*Table, error) {
	sheets, err := readVisibleSheets(content)
	if errors.Is(err, errTooMuchContent) {
		return nil, err
	}
	if err != nil {
		return nil, errUnreadable
	}
	matches := lo.Filter(sheets, func(candidate *sheet, _ int) bool { return findBestHeader([]*sheet{candidate}, columns).isComplete() })
	if len(matches) > 1 {
		return nil, apperror.NewInvalid("several_sheets", fmt.Sprintf(
			"The sheets %s and %s both have these columns. Put all the rows on one sheet, or hide the others.",
			quoteText(matches[0].name), quoteText(matches[1].name)))
	}
	return findBestHeader(sheets, columns).buildTable()
}

func readVisibleSheets(content []byte) ([]*sheet, error) {
	merges := newMergeIndex()
	if err := scanArchive(content, merges); err != nil {
		return nil, err
	}
	// With equal limits, excelize writes no temporary file.
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, err
	}
	defer file.Close()
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	reader := workbookReader{file: file, merges: merges, uses1904Dates: lo.FromPtr(properties.Date1904)}
	names := file.GetSheetList()
	if len(names) > maxSheetCount {
		return nil, errTooMuchContent
	}
	visibleNames, err := lo.FilterErr(names, func(name string, _ int) (bool, error) { return file.GetSheetVisible(name) })
	if err != nil {
		return nil, err
	}
	return lo.MapErr(visibleNames, func(name string, _ int) (*sheet, error) { return reader.readSheet(name) })
}

// readSheet steps two iterators together, because each gives either displayed or stored values.
func (r *workbookReader) readSheet(name string) (*sheet, error) {
	displayedRows, displayedError := r.file.Rows(name)
	storedRows, storedError := r.file.Rows(name)
	if err := errors.Join(displayedError, storedError); err != nil {
		return nil, err
	}
	result := &sheet{name: name, lastMergedRowNumbers: r.merges.buildLastRowNumbers(name)}
	for rowNumber := 1; result.err == nil && displayedRows.Next() && storedRows.Next(); rowNumber++ {
		cells, err := r.readCells(displayedRows, storedRows)
		if err != nil {
			return nil, err
		}
		result.addRecord(record{rowNumber: rowNumber, cells: cells})
	}
	return result, errors.Join(displayedRows.Close(), storedRows.Close())
}

func (r *workbookReader) readCells(displayedRows, storedRows *excelize.Rows) ([]Cell, error) {
	displayedValues, displayedError := displayedRows.Columns()
	storedValues, storedError := storedRows.Columns(excelize.Options{RawCellValue: true})
	r.byteCount += lo.SumBy(displayedValues, func(value string) int { return len(value) + 1 })
	if r.byteCount > MaxFileBytes {
		return nil, errTooMuchContent
	}
	return lo.ZipBy2(displayedValues, storedValues, r.newCell), errors.Join(displayedError, storedError)
}

func (r *workbookReader) newCell(displayed, stored string) Cell {
	cell := Cell{Text: cleanText(displayed), uses1904Dates: r.uses1904Dates}
	if value, err := strconv.ParseFloat(stored, 64); err == nil && cleanText(stored) != cell.Text {
		rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', excelDigitCount, 64), 64)
		cell.number = strconv.FormatFloat(rounded, 'f', -1, 64)
	}
	return cell
}
