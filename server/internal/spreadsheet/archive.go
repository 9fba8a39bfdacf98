package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"

	"github.com/samber/lo"
	"golang.org/x/net/html/charset"
)

const (
	maxUnpackedBytes = 20 << 20
	maxPartCount     = 1000
	// maxElementCount fits 5,000 rows of 30 text columns.
	maxElementCount = 700_000
)

// maxElementBytes bounds what excelize builds for one row: it copies a shared string (si)
// and parses a number format (numFmt) again for every cell that refers to it.
var maxElementBytes = map[string]int64{"row": 64 << 10, "si": 16 << 10, "numFmt": 1 << 10}

// scanArchive fills merges, and returns errTooMuchContent for an XLSX file that would take too much memory to read.
// archive/zip fails on a part that is longer than its declared size, so those sizes can be trusted.
func scanArchive(content []byte, merges mergeIndex) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for index, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes || index == maxPartCount {
			return errTooMuchContent
		}
		remainingBytes -= part.UncompressedSize64
	}
	scanner := partScanner{merges: merges}
	for _, part := range archive.File {
		if err := scanner.scanPart(part); err != nil {
			return err
		}
	}
	return nil
}

type partScanner struct {
	elementCount int
	merges       mergeIndex
}

// openElement is an XML element that must close by maxOffset.
type openElement struct {
	name      string
	maxOffset int64
}

// scanPart also refuses a sheet that is cut short, of which excelize would return only the first rows.
func (s *partScanner) scanPart(part *zip.File) error {
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	decoder := xml.NewDecoder(reader)
	decoder.CharsetReader = charset.NewReaderLabel
	stack := []openElement{{maxOffset: maxUnpackedBytes}}
	for {
		parent, startOffset := lo.LastOrEmpty(stack), decoder.InputOffset()
		if s.elementCount > maxElementCount || startOffset > parent.maxOffset {
			return errTooMuchContent
		}
		token, err := decoder.Token()
		if err != nil {
			isInsideSheet := len(stack) > 1 && stack[1].name == "worksheet"
			return lo.Ternary(isInsideSheet, err, nil)
		}
		switch element := token.(type) {
		case xml.StartElement:
			name := element.Name.Local
			if name == "c" && !isCellParent(stack) {
				return errUnreadable
			}
			s.elementCount++
			s.merges.addElement(part.Name, element)
			stack = append(stack, openElement{name, min(parent.maxOffset, startOffset+lo.ValueOr(maxElementBytes, name, maxUnpackedBytes))})
		case xml.EndElement:
			stack = stack[:len(stack)-1]
		}
	}
}

// isCellParent reports whether a cell (c) may open inside stack. Elsewhere it would escape the limit of a row.
func isCellParent(stack []openElement) bool {
	parentName := lo.LastOrEmpty(stack).name
	return parentName == "row" || (parentName == "calcChain" && len(stack) == 2)
}
