package spreadsheet

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/money"
)

var (
	ownerColumn = &Column{Name: "Owner", Aliases: []string{"Landlord name"}, IsRequired: true, CanSpanRows: true}
	valueColumn = &Column{Name: "Value"}
	testColumns = []*Column{ownerColumn, valueColumn}

	equivalentFiles = map[string]string{
		"plain":                 "Owner,Value\nAdébáyọ̀,500\n",
		"byte-order mark":       "\uFEFFOwner,Value\r\nAdébáyọ̀,500\r\n",
		"UTF-16 with tabs":      lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Owner\tValue\nAdébáyọ̀\t500")),
		"decomposed accents":    "Owner,Value\nAde\u0301ba\u0301yo\u0323\u0300,500",
		"semicolons":            "sep=;\nOwner;Value;Notes, if any\nAdébáyọ̀;500;a, b, c",
		"carriage returns":      "Owner,Value\rAdébáyọ̀,500\r",
		"title and empty rows":  "Rent roll, 2027\nOwner\n\nOwner,Value\n,\nAdébáyọ̀,500\n,,\n",
		"other headings":        "S/N,VALUE (₦), landlord_name \n1,500,Adébáyọ̀\n2,,",
		"padding":               "Owner, Value\n\u00a0Adébáyọ̀\u200b , \"500\"",
		"totals and page break": "Owner,Value\nAdébáyọ̀,500\nOwner,Value\nTOTAL,500",
	}
)

func requireUserError(t *testing.T, err error) (message string) {
	t.Helper()
	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	return appError.Message
}

func readTestTable(t *testing.T, content []byte) *Table {
	t.Helper()
	table, err := ReadTable(content, testColumns)
	require.NoError(t, err)
	return table
}

func listTexts(table *Table, column *Column) []string {
	return lo.Map(table.Rows, func(row Row, _ int) string { return row.GetCell(column).Text })
}

func TestReadTableReadsFilesAsPeopleSaveThem(t *testing.T) {
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			rows := readTestTable(t, []byte(content)).Rows

			require.Len(t, rows, 1)
			require.Equal(t, "Adébáyọ̀", rows[0].GetCell(ownerColumn).Text)
			require.Equal(t, "500", rows[0].GetCell(valueColumn).Text)
		})
	}
}

func TestReadTableSaysWhyItRefusesAFile(t *testing.T) {
	for expectedMessage, content := range map[string]string{
		"no column headed “Owner”":                     "Name,Value\nAda,500",
		"“Owner” and “Landlord name” could both be":    "Owner,Landlord name\nAda,Obi",
		"Row 1, column “Value (₦'000)”: write amounts": "Owner,Value (₦'000)\nAda,500",
		"Row 3 has a stray quotation mark":             "Owner,Notes\nAda,\nObi,\"new\nTunde,",
		"no rows under them":                           "Owner,Value\n",
		"or CSV UTF-8":                                 "Owner\nAd\xe9",
		"old format or has a password":                 "\xD0\xCF\x11\xE0",
		"up to 5,000 rows":                             "Owner\n" + strings.Repeat("Ada\n", MaxRowCount+1),
		"up to 100 columns":                            "Owner\n" + strings.Repeat("Ada,", maxColumnCount+1),
		"holds too much":                               strings.Repeat(",", maxFieldCount+1),
	} {
		_, err := ReadTable([]byte(content), testColumns)

		require.Contains(t, requireUserError(t, err), expectedMessage)
	}
}

func TestReadTableCountsOnlyDataRowsTowardsTheLimit(t *testing.T) {
	content := "Rent roll\nOwner\n" + strings.Repeat("Ada\n,\n", MaxRowCount) + "Total"

	require.Len(t, readTestTable(t, []byte(content)).Rows, MaxRowCount)
}

func TestReadTableNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	rows := readTestTable(t, []byte("Rent roll\n\nOwner\n\"Ada\nObi\"\n\nTunde")).Rows

	require.Equal(t, []int{4, 6}, lo.Map(rows, func(row Row, _ int) int { return row.Number }))
}

func TestReadTableMarksARowWithAnUnquotedComma(t *testing.T) {
	require.True(t, readTestTable(t, []byte("Owner,Value\nAda,1,200")).Rows[0].HasExtraCells)
}

func TestReadTableReadsADittoMarkAsTheCellAbove(t *testing.T) {
	table := readTestTable(t, []byte("Owner\nAda\n-do-\nDitto\nObi\n”"))

	require.Equal(t, []string{"Ada", "Ada", "Ada", "Obi", "Obi"}, listTexts(table, ownerColumn))
}

func TestReadTableListsIgnoredHeadings(t *testing.T) {
	require.Equal(t, []string{"Phone"}, readTestTable(t, []byte("Owner,,Phone\nAda,,0912")).IgnoredHeadings)
}

func TestReadTableReadsDecimalCommasBetweenSemicolons(t *testing.T) {
	cell := readTestTable(t, []byte("Owner;Value\nAda;6200,50")).Rows[0].GetCell(valueColumn)

	require.Equal(t, money.Kobo(620_050), lo.Must(cell.ParseAmount()))
}

func TestEncodeCSVKeepsFormulasAsText(t *testing.T) {
	content, err := EncodeCSV([][]string{{"=1+1", "\t@SUM(A1)", "-2", "+2", "Tap;=1+1", "Flat 2-B"}})

	require.NoError(t, err)
	require.Equal(t, "\uFEFF'=1+1,'@SUM(A1),'-2,'+2,Tap;'=1+1,Flat 2-B\r\n", string(content))
}

func FuzzReadTableReturnsRowsOrAUserError(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add([]byte(content))
	}
	f.Fuzz(requireRowsOrUserError)
}

func requireRowsOrUserError(t *testing.T, content []byte) {
	table, err := ReadTable(content, testColumns)
	if err != nil {
		requireUserError(t, err)
		return
	}
	require.NotEmpty(t, table.Rows)
	for _, row := range table.Rows {
		require.NotContains(t, row.GetCell(ownerColumn).Text, "\x00")
	}
}
