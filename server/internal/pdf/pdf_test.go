package pdf

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestSanitizeText(t *testing.T) {
	for name, testCase := range map[string]struct{ input, expected string }{
		"keeps stacked tone marks":  {"Adébáyọ̀", "Adébáyọ̀"},
		"keeps Hausa and Igbo":      {"Ɗanƙwali Ọnụọha Ṅnadị", "Ɗanƙwali Ọnụọha Ṅnadị"},
		"composes letters":          {"S\u0323ade\u0301", "Ṣadé"},
		"drops emoji":               {"Tap 👨‍🔧 fixed ✅", "Tap fixed"},
		"marks letters it lacks":    {"Mr 王", "Mr ?"},
		"joins lines":               {"Flat 2\r\n\tYaba", "Flat 2 Yaba"},
		"drops direction overrides": {"\u202e₦100", "₦100"},
	} {
		t.Run(name, func(t *testing.T) { require.Equal(t, testCase.expected, sanitizeText(testCase.input)) })
	}
}

func TestSplitLinesBreaksAWordThatIsWiderThanItsBox(t *testing.T) {
	document := NewDocument("Payment receipt", "UF-000001", time.Now())

	lines := document.splitLines(textBox{text: "No 0123456789", style: styleBody, width: 11})

	require.Equal(t, []string{"No", "01234", "56789"}, lines)
}

func TestTableRowsStayAboveTheFooter(t *testing.T) {
	document := NewDocument("Payment receipt", "UF-000001", time.Now())

	document.AddTable([]Column{{Title: "Description"}}, func(table Table) {
		for rowIndex := range 100 {
			table.AddRow(strings.Repeat("pipe ", rowIndex))
			require.LessOrEqual(t, document.top, contentBottom)
		}
	})
}
