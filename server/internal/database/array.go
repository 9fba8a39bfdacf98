package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
)

// TextArray is a text[] column or parameter. Nil is stored as an empty array.
type TextArray[Element ~string] []Element

// GormDataType tells GORM that the field is a column and not an association.
func (TextArray[Element]) GormDataType() string { return "text[]" }

// Value implements driver.Valuer.
func (a TextArray[Element]) Value() (driver.Value, error) {
	return pq.StringArray(lo.Map(a, func(element Element, _ int) string { return string(element) })).Value()
}

// Scan implements sql.Scanner.
func (a *TextArray[Element]) Scan(source any) error {
	var elements pq.StringArray
	err := elements.Scan(source)
	*a = lo.Map(elements, func(element string, _ int) Element { return Element(element) })
	return err
}

// UUIDArray is a uuid[] column or parameter. Nil is stored as an empty array.
// "id = ANY(?)" with a UUIDArray is one prepared statement for every length, unlike "id IN ?".
type UUIDArray []uuid.UUID

// GormDataType tells GORM that the field is a column and not an association.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.StringArray(uuid.UUIDs(a).Strings()).Value()
}

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	return pq.Array((*[]uuid.UUID)(a)).Scan(source)
}
