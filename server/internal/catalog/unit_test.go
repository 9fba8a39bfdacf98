package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/catalog"
)

func TestNormalizeUnitGivesCommonUnitsOneSpelling(t *testing.T) {
	t.Parallel()
	expectedUnits := map[string]string{
		"Pcs.": "piece", "Nos": "piece", "BAGS": "bag", "boxes": "box", "tons": "tonne",
		"Kgs": "kg", "ltrs": "litre", "meters": "metre", "sq.m": "square metre", "feet": "foot",
	}

	for text, expected := range expectedUnits {
		require.Equal(t, expected, catalog.NormalizeUnit(text), text)
	}
}

func TestNormalizeUnitIgnoresSurroundingWhitespace(t *testing.T) {
	t.Parallel()

	require.Equal(t, "piece", catalog.NormalizeUnit(" Pcs. "))
}

func TestNormalizeUnitKeepsUnknownOrAmbiguousUnit(t *testing.T) {
	t.Parallel()

	for _, expected := range []string{"50kg bag", "MT", "2.5 L tin"} {
		require.Equal(t, expected, catalog.NormalizeUnit(expected))
	}
}
