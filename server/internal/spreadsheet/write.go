package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"regexp"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"ulofix/server/internal/money"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaStartPattern also looks after a semicolon, where Excel starts a new cell in some locales.
var formulaStartPattern = regexp.MustCompile(`(^|;)(\s*[=+\-@])`)

// EncodeCSV returns rows as a file for Excel. An apostrophe precedes text that would run as a formula.
func EncodeCSV(rows [][]string) ([]byte, error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	for _, row := range rows {
		cells := lo.Map(row, func(text string, _ int) string { return formulaStartPattern.ReplaceAllString(cleanText(text), "$1'$2") })
		if err := writer.Write(cells); err != nil {
			return nil, err
		}
	}
	writer.Flush()
	return content.Bytes(), writer.Error()
}

// FormatAmount returns a non-negative amount as a number of Naira that a spreadsheet can sum, such as "13000.00".
func FormatAmount(amount money.Kobo) string {
	return decimal.New(int64(amount), -koboDecimalCount).StringFixed(koboDecimalCount)
}
