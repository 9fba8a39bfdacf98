package testserver

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	// fpdf writes each page's object directly before its compressed content stream.
	pageStreamPattern  = regexp.MustCompile(`(?s)/Type /Page\n.*?stream\n`)
	shownTextPattern   = regexp.MustCompile(`(?s)Td \(((?:\\.|[^\\)])*)\) ?Tj`)
	pdfStringUnescaper = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// ReadPDFText is ReadPDFPages with every line of every page joined by spaces.
func (r *Response) ReadPDFText(t testing.TB) string {
	t.Helper()
	return strings.Join(r.ReadPDFPages(t), " ")
}

// ReadPDFPages requires a PDF and returns the text of each page in drawing order, joined by spaces.
func (r *Response) ReadPDFPages(t testing.TB) []string {
	t.Helper()
	r.RequireSuccess(t)
	require.Equal(t, "application/pdf", r.Header.Get("Content-Type"))
	var pages []string
	for _, bounds := range pageStreamPattern.FindAllIndex(r.Body, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(r.Body[bounds[1]:]))
		require.NoError(t, err)
		operators, err := io.ReadAll(reader)
		require.NoError(t, err)
		pages = append(pages, extractShownText(t, string(operators)))
	}
	return pages
}

func extractShownText(t testing.TB, operators string) string {
	var lines []string
	for _, match := range shownTextPattern.FindAllStringSubmatch(operators, -1) {
		line, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().String(pdfStringUnescaper.Replace(match[1]))
		require.NoError(t, err)
		lines = append(lines, line)
	}
	return strings.Join(lines, " ")
}
