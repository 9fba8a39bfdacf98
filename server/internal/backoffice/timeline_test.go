package backoffice

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
)

func TestEveryJobEventKindHasTitle(t *testing.T) {
	t.Parallel()
	definition, err := api.LoadDefinition()
	require.NoError(t, err)

	for _, kind := range definition.Components.Schemas["JobEventKind"].Value.Enum {
		require.Contains(t, titleByJobEventKind, api.JobEventKind(kind.(string)))
	}
}
