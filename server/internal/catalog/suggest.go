package catalog

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
)

// The index finds the 10 nearest names. Word similarity is then tested in both directions,
// because either the buyer or the supplier may have written the longer name.
const suggestItemsSQL = `
	SELECT requested.position - 1 AS name_index, suggestion.*
	FROM unnest(CAST(@names AS text[])) WITH ORDINALITY AS requested (name, position),
	LATERAL (
		SELECT * FROM (
			SELECT * FROM catalog_items WHERE supplier_id = @supplier_id AND NOT is_deleted
			ORDER BY catalog_items.name <-> requested.name LIMIT 10
		) AS nearest
		WHERE greatest(word_similarity(requested.name, nearest.name), word_similarity(nearest.name, requested.name)) >= 0.4
		ORDER BY nearest.name <-> requested.name LIMIT 3
	) AS suggestion
	ORDER BY requested.position, suggestion.name <-> requested.name, suggestion.id`

type suggestionRow struct {
	Item
	NameIndex int
}

// SuggestItems returns, for each of names, up to 3 items of supplierID with a similar name, best first.
func SuggestItems(session *database.Session, supplierID uuid.UUID, names []string) ([][]Item, error) {
	var rows []suggestionRow
	err := session.Raw(suggestItemsSQL, map[string]any{"supplier_id": supplierID, "names": database.TextArray[string](names)}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("suggest catalog items of supplier %s: %w", supplierID, err)
	}
	suggestions := make([][]Item, len(names))
	for _, row := range rows {
		suggestions[row.NameIndex] = append(suggestions[row.NameIndex], row.Item)
	}
	return suggestions, nil
}
