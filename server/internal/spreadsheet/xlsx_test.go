package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ulofix/server/internal/money"
)

const (
	sheetPartName = "xl/worksheets/sheet1.xml"
	sheetStartXML = `<worksheet><sheetData><row r="1"><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>`
	dataRowXML    = `<row r="2"><c r="A2" t="inlineStr"><is><t>Ada</t></is></c><c r="B2" s="1"><v>1.2E7</v></c></row>`
	sheetEndXML   = `</sheetData></worksheet>`
)

var getBaseWorkbook = sync.OnceValue(func() []byte { return encodeWorkbook(buildWorkbook(1, "#,##0")) })

// buildWorkbook returns a workbook with one row, whose Value is value in numberFormat.
func buildWorkbook(value any, numberFormat string) *excelize.File {
	file := excelize.NewFile()
	addSheet(file, "Sheet1", value)
	lo.Must0(file.SetCellStyle("Sheet1", "B2", "B2", lo.Must(file.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat}))))
	return file
}

func addSheet(file *excelize.File, name string, value any) {
	lo.Must(file.NewSheet(name))
	lo.Must0(file.SetSheetRow(name, "A1", &[]any{"Owner", "Value"}))
	lo.Must0(file.SetSheetRow(name, "A2", &[]any{"Ada", value}))
}

// buildMergedWorkbook returns a workbook whose second sheet has Value in column B, Owner in column C and one merged range.
func buildMergedWorkbook(firstCellName, lastCellName string) []byte {
	const name = "Rent roll"
	file := excelize.NewFile()
	lo.Must(file.NewSheet(name))
	lo.Must0(file.SetSheetCol(name, "A1", &[]any{"S/N", 1, 2, 3}))
	lo.Must0(file.SetSheetCol(name, "B1", &[]any{"Value", 500, 600, 700}))
	lo.Must0(file.SetSheetCol(name, "C1", &[]any{"Owner", "Ada", "Obi"}))
	lo.Must0(file.MergeCell(name, firstCellName, lastCellName))
	return encodeWorkbook(file)
}

func encodeWorkbook(file *excelize.File) []byte { return lo.Must(file.WriteToBuffer()).Bytes() }

func buildWorkbookWithSheetXML(sheetXML string) []byte {
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	for _, part := range lo.Must(zip.NewReader(bytes.NewReader(getBaseWorkbook()), int64(len(getBaseWorkbook())))).File {
		if part.Name != sheetPartName {
			lo.Must0(writer.Copy(part))
		}
	}
	lo.Must(io.WriteString(lo.Must(writer.Create(sheetPartName)), sheetXML))
	lo.Must0(writer.Close())
	return content.Bytes()
}

func readValueCell(t *testing.T, file *excelize.File) Cell {
	return readTestTable(t, encodeWorkbook(file)).Rows[0].GetCell(valueColumn)
}

func TestDateCellIsReadWhateverItsFormat(t *testing.T) {
	for _, numberFormat := range []string{"mm/dd/yyyy", "dd/mm/yy", "mmm-yy", "General"} {
		cell := readValueCell(t, buildWorkbook(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC), numberFormat))

		require.Equal(t, "2027-02-01", lo.Must(cell.ParseDate()).String(), numberFormat)
	}
}

func TestDateCellFollowsTheWorkbooksEpoch(t *testing.T) {
	file := buildWorkbook(44957, "dd/mm/yyyy")
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	require.Equal(t, "2027-02-01", lo.Must(readValueCell(t, file).ParseDate()).String())
}

func TestNumberCellIsReadAsStoredRatherThanAsDisplayed(t *testing.T) {
	for _, numberFormat := range []string{"General", "#,##0", `"₦"#,##0.00`, "[$₦-46A]#,##0.00", "0.0E+00"} {
		cell := readValueCell(t, buildWorkbook(1234567.89, numberFormat))

		require.Equal(t, money.Kobo(123_456_789), lo.Must(cell.ParseAmount()), numberFormat)
	}
}

func TestNumberCellInAnotherUnitIsNotAnAmount(t *testing.T) {
	for _, numberFormat := range []string{`"$"#,##0`, "0%", "dd/mm/yyyy"} {
		_, err := readValueCell(t, buildWorkbook(46000, numberFormat)).ParseAmount()

		require.ErrorContains(t, err, "is not an amount in Naira", numberFormat)
	}
}

func TestZeroDisplayedAsADashIsNotBlank(t *testing.T) {
	require.False(t, readValueCell(t, buildWorkbook(0, `#,##0;(#,##0);"-"`)).IsBlank())
}

func TestMergedCellAppliesToEachOfItsRows(t *testing.T) {
	table := readTestTable(t, buildMergedWorkbook("C2", "C3"))

	require.Equal(t, []string{"Ada", "Ada", ""}, listTexts(table, ownerColumn))
}

func TestMergedCellCountsOnceInAColumnThatCannotSpanRows(t *testing.T) {
	table := readTestTable(t, buildMergedWorkbook("B2", "B3"))

	require.Equal(t, []string{"500", "", "700"}, listTexts(table, valueColumn))
}

func TestWorkbookWithRowsOnTwoSheetsIsRefused(t *testing.T) {
	file := buildWorkbook(1, "General")
	addSheet(file, "Abuja", 2)

	_, err := ReadTable(encodeWorkbook(file), testColumns)

	require.ErrorContains(t, err, "“Sheet1” and “Abuja” both have these columns")
}

func TestHiddenSheetIsIgnored(t *testing.T) {
	file := buildWorkbook(1, "General")
	addSheet(file, "Last year", 2)
	require.NoError(t, file.SetSheetVisible("Last year", false))

	require.Equal(t, "1", readValueCell(t, file).Text)
}

func TestTruncatedSheetIsRefused(t *testing.T) {
	_, err := ReadTable(buildWorkbookWithSheetXML(sheetStartXML+dataRowXML), testColumns)

	require.ErrorIs(t, err, errUnreadable)
}

func TestWorkbookPastALimitIsRefused(t *testing.T) {
	for name, content := range map[string][]byte{
		"unpacked size": buildWorkbookWithSheetXML(strings.Repeat(" ", maxUnpackedBytes)),
		"row size":      buildWorkbookWithSheetXML(sheetStartXML + "<row>" + strings.Repeat(`<c t="s"><v>0</v></c>`, 4000) + "</row>" + sheetEndXML),
		"string size":   encodeWorkbook(buildWorkbook(strings.Repeat("x", 20_000), "General")),
	} {
		_, err := ReadTable(content, testColumns)

		require.ErrorIs(t, err, errTooMuchContent, name)
	}
}

func FuzzReadTableOfASheetReturnsRowsOrAUserError(f *testing.F) {
	f.Add(dataRowXML)
	f.Fuzz(func(t *testing.T, rowsXML string) {
		requireRowsOrUserError(t, buildWorkbookWithSheetXML(sheetStartXML+rowsXML+sheetEndXML))
	})
}
