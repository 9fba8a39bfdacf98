package simulation_test

import (
	"encoding/json"
	"flag"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var shouldRunMutations = flag.Bool("mutations", false, "run the simulation against each deliberate bug")

// mutation is a deliberate bug: the text original, in the file at path, becomes replacement.
type mutation struct {
	path, original, replacement string
	expectedFailure             string
}

var mutations = map[string]mutation{
	"a late payment is dropped": {
		path:            "internal/checkout/deposit.go",
		original:        `return refundPayment(tx, work.GetEscrow(), received, "the payment had already closed")`,
		replacement:     `return nil`,
		expectedFailure: "money in differs from escrows plus wallets plus payouts",
	},
	"a payout with no answer counts as failed": {
		path:            "internal/wallet/payout.go",
		original:        `return fmt.Errorf("send payout %s: %w", payout.ID, err)`,
		replacement:     `result.Status = payment.StatusFailed`,
		expectedFailure: "disagrees with the gateway",
	},
	// The ledger stays balanced, so only the model can notice this one.
	"a dispute's award goes to the wrong side": {
		path:            "internal/dispute/resolve.go",
		original:        `work.SettleByAdmin(tx, clientKobo)`,
		replacement:     `work.SettleByAdmin(tx, balanceKobo-clientKobo)`,
		expectedFailure: "balances differ from the model",
	},
}

func TestMutationFailsSimulation(t *testing.T) {
	if !*shouldRunMutations {
		t.Skip("each mutation rebuilds the server; pass -mutations to run them")
	}
	for name, bug := range mutations {
		t.Run(name, func(t *testing.T) {
			output, err := exec.CommandContext(t.Context(), "go", "test", "-overlay", writeOverlay(t, bug), "-run", "^TestSimulation$").CombinedOutput()

			require.Error(t, err)
			require.Contains(t, string(output), bug.expectedFailure)
		})
	}
}

// writeOverlay returns a file that makes the compiler read a mutated copy, so the source is never changed.
func writeOverlay(t *testing.T, bug mutation) string {
	t.Helper()
	sourcePath, err := filepath.Abs(filepath.Join("..", "..", bug.path))
	require.NoError(t, err)
	source, err := os.ReadFile(sourcePath)
	require.NoError(t, err)
	require.Equal(t, 1, strings.Count(string(source), bug.original), "occurrences of the original text in %s", bug.path)

	mutatedPath, overlayPath := filepath.Join(t.TempDir(), "mutated.go"), filepath.Join(t.TempDir(), "overlay.json")
	require.NoError(t, os.WriteFile(mutatedPath, []byte(strings.Replace(string(source), bug.original, bug.replacement, 1)), 0o600))
	overlay, err := json.Marshal(map[string]any{"Replace": map[string]string{sourcePath: mutatedPath}})
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(overlayPath, overlay, 0o600))
	return overlayPath
}
