package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/internal/apperror"
)

const defaultPageLimit = 20

// ErrInvalidCursor reports a cursor that FindPage did not produce.
var ErrInvalidCursor = apperror.NewInvalid("invalid_cursor", "This list is out of date. Pull down to refresh it.")

// PageRequest selects one page of a list. An empty Cursor selects the first.
type PageRequest struct {
	Cursor string
	Limit  int
}

// NewPageRequest applies the defaults to the optional cursor and limit query parameters.
func NewPageRequest(cursor *string, limit *int) PageRequest {
	return PageRequest{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtrOr(limit, defaultPageLimit)}
}

// Keyset orders a list by KeyColumn, and by IDColumn among equal keys.
type Keyset[Row, Key any] struct {
	KeyColumn  string
	IDColumn   string
	Descending bool
	// GetPosition returns the values of both columns in row.
	GetPosition func(row Row) (Key, uuid.UUID)
}

// Position is the decoded form of a cursor: the last row of the previous page.
type Position[Key any] struct {
	Key Key       `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// LimitToPage restricts query to the rows of page, plus one that shows whether another page follows.
// Apply it to each branch of a UNION, into which PostgreSQL pushes neither ORDER BY nor LIMIT.
func LimitToPage[Row, Key any](query *gorm.DB, page PageRequest, keyset Keyset[Row, Key]) *gorm.DB {
	comparison, direction := ">", " ASC"
	if keyset.Descending {
		comparison, direction = "<", " DESC"
	}
	query = query.Order(keyset.KeyColumn + direction + ", " + keyset.IDColumn + direction).Limit(page.Limit + 1)
	if page.Cursor == "" {
		return query
	}
	position, err := DecodeCursor[Key](page.Cursor)
	if err != nil {
		query.Error = err
		return query
	}
	condition := fmt.Sprintf("(%s, %s) %s (?, ?)", keyset.KeyColumn, keyset.IDColumn, comparison)
	return query.Where(condition, position.Key, position.ID)
}

// FindPage returns one page of query, and the cursor of the next page or nil after the last.
func FindPage[Row, Key any](query *gorm.DB, page PageRequest, keyset Keyset[Row, Key]) ([]Row, *string, error) {
	rows := make([]Row, 0, page.Limit+1)
	if err := LimitToPage(query, page, keyset).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("find page ordered by %s: %w", keyset.KeyColumn, err)
	}
	if len(rows) <= page.Limit {
		return rows, nil, nil
	}
	nextCursor, err := EncodeCursor(keyset.GetPosition(rows[page.Limit-1]))
	return rows[:page.Limit], &nextCursor, err
}

// EncodeCursor returns the cursor of the page that follows the row at key and id.
func EncodeCursor[Key any](key Key, id uuid.UUID) (string, error) {
	encoded, err := json.Marshal(Position[Key]{Key: key, ID: id})
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor reverses EncodeCursor. It returns ErrInvalidCursor for any other text.
func DecodeCursor[Key any](cursor string) (Position[Key], error) {
	var position Position[Key]
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(decoded, &position) != nil {
		return position, ErrInvalidCursor
	}
	return position, nil
}
