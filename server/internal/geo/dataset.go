package geo

import (
	"bytes"
	"embed"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"
)

// The files are part of the binary, so a malformed one is a programming error and panics.
//
//go:embed data/*.csv
var dataFiles embed.FS

// record is a CSV row, keyed by column name.
type record map[string]string

func mustReadRecords(fileName string) []record {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		panic(fmt.Errorf("read %s: %w", fileName, err))
	}
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comment = '#'
	rows, err := reader.ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse %s: %w", fileName, err))
	}
	records := make([]record, 0, len(rows))
	for _, row := range rows[1:] {
		fields := record{}
		for index, column := range rows[0] {
			fields[column] = row[index]
		}
		records = append(records, fields)
	}
	return records
}

func (r record) mustParseFloat(column string) float64 {
	value, err := strconv.ParseFloat(r[column], 64)
	if err != nil {
		panic(fmt.Errorf("parse column %s of place %q: %w", column, r["name"], err))
	}
	return value
}

func (r record) mustParseLocality() Place {
	point := Point{Lat: r.mustParseFloat("lat"), Lng: r.mustParseFloat("lng")}
	return Place{Name: r["name"], State: r["state"], Point: point, Precision: PrecisionLocality}
}

func (r record) parseAliases() []string {
	return strings.FieldsFunc(r["aliases"], func(character rune) bool { return character == '|' })
}
