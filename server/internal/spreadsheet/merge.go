package spreadsheet

import (
	"encoding/xml"
	"path"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

// cellPosition counts from 1, as a spreadsheet program does.
type cellPosition struct {
	columnNumber, rowNumber int
}

// mergeIndex collects the merged ranges of a workbook while its parts are scanned.
// excelize's GetMergeCells is unsuitable: it allocates a sheet's empty cells too, which no limit here bounds.
type mergeIndex struct {
	relationshipIDsBySheetName map[string]string
	fileNamesByRelationshipID  map[string]string
	// rangesByFileName holds references such as "B2:B7".
	rangesByFileName map[string][]string
}

func newMergeIndex() mergeIndex {
	return mergeIndex{map[string]string{}, map[string]string{}, map[string][]string{}}
}

func (m mergeIndex) addElement(partName string, element xml.StartElement) {
	switch element.Name.Local {
	case "sheet":
		m.relationshipIDsBySheetName[getAttribute(element, "name")] = getAttribute(element, "id")
	case "Relationship":
		if strings.HasSuffix(getAttribute(element, "Type"), "/worksheet") {
			m.fileNamesByRelationshipID[getAttribute(element, "Id")] = path.Base(getAttribute(element, "Target"))
		}
	case "mergeCell":
		fileName := path.Base(partName)
		m.rangesByFileName[fileName] = append(m.rangesByFileName[fileName], getAttribute(element, "ref"))
	}
}

// buildLastRowNumbers returns the last row of each merged range of sheetName, keyed by the range's first cell.
func (m mergeIndex) buildLastRowNumbers(sheetName string) map[cellPosition]int {
	fileName := m.fileNamesByRelationshipID[m.relationshipIDsBySheetName[sheetName]]
	lastRowNumbers := map[cellPosition]int{}
	for _, reference := range m.rangesByFileName[fileName] {
		firstCellName, lastCellName, _ := strings.Cut(reference, ":")
		columnNumber, firstRowNumber, firstError := excelize.CellNameToCoordinates(firstCellName)
		_, lastRowNumber, lastError := excelize.CellNameToCoordinates(lastCellName)
		if firstError == nil && lastError == nil {
			lastRowNumbers[cellPosition{columnNumber, firstRowNumber}] = lastRowNumber
		}
	}
	return lastRowNumbers
}

func getAttribute(element xml.StartElement, name string) string {
	attribute, _ := lo.Find(element.Attr, func(candidate xml.Attr) bool { return candidate.Name.Local == name })
	return attribute.Value
}
