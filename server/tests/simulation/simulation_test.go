// Package simulation_test drives random users through every money operation over HTTP, under gateway
// faults and time jumps, and compares every balance with a model after each operation.
//
//	go test ./tests/simulation                                    one episode
//	go test ./tests/simulation -timeout 0 -operations 100000      100 episodes
//	go test ./tests/simulation -seed 42                           the episode of one seed
//	go test ./tests/simulation -run Mutation -mutations           against deliberate bugs
package simulation_test

import (
	"flag"
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// An episode has its own seed and database, so a failure replays in seconds however long the run was.
const operationsPerEpisode = 1000

var (
	firstSeed      = flag.Uint64("seed", 1, "seed of the first episode")
	operationCount = flag.Int("operations", operationsPerEpisode, "number of operations over all episodes")
)

// operation performs one random step, and reports whether it found a target and was not refused.
type operation struct {
	name   string
	weight int
	run    func(*episode) bool
}

const maxRareWeight = 2

var operations = []operation{
	{"report job", 5, (*episode).reportJob},
	{"send quote", 5, (*episode).sendQuote},
	{"send quote that pays a supplier", 3, (*episode).sendQuoteWithSupplier},
	{"request materials", 1, (*episode).requestMaterials},
	{"send change order", 3, (*episode).sendChangeOrder},
	{"accept offer", 15, (*episode).acceptOffer},
	{"withdraw or reject offer", 1, (*episode).endOffer},
	{"revoke verification", 1, (*episode).revokeVerification},
	{"cancel job or request", 1, (*episode).cancelListing},
	{"request advance", 6, (*episode).requestAdvance},
	{"decide advance", 3, (*episode).decideAdvance},
	{"advance work", 9, (*episode).advanceWork},
	{"request rework", 1, (*episode).requestRework},
	{"confirm", 4, (*episode).confirmWork},
	{"cancel order", 2, (*episode).cancelOrder},
	{"raise dispute", 1, (*episode).raiseDispute},
	{"resolve dispute", 2, (*episode).resolveDispute},
	{"review unconfirmed escrow", 2, (*episode).reviewUnconfirmedEscrow},
	{"withdraw", 5, (*episode).requestWithdrawal},
	{"replay withdrawal", 1, (*episode).replayWithdrawal},
	{"replace bank account", 1, (*episode).replaceBankAccount},
	{"pay charge", 7, (*episode).payCharge},
	{"fail charge", 1, (*episode).failCharge},
	{"end payout", 2, (*episode).endPayout},
	{"deliver webhook", 12, (*episode).deliverWebhook},
	{"change gateway mode", 4, (*episode).changeGatewayMode},
	{"advance clock", 4, (*episode).advanceClock},
}

func TestSimulation(t *testing.T) {
	var mutex sync.Mutex
	successCounts := map[string]int{}
	t.Cleanup(func() { reportCoverage(t, successCounts) })

	for index := 0; index*operationsPerEpisode < *operationCount; index++ {
		seed := *firstSeed + uint64(index)
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			run := newEpisode(t, seed)
			run.runOperations(min(operationsPerEpisode, *operationCount-index*operationsPerEpisode))
			run.requireAllMoneyCanLeave()

			mutex.Lock()
			defer mutex.Unlock()
			for name, count := range run.successCounts {
				successCounts[name] += count
			}
		})
	}
}

// reportCoverage fails a run in which an operation never succeeded, since it then proves nothing about it.
// One episode can miss a rare operation, so that is required only of ten episodes or more.
func reportCoverage(t *testing.T, successCounts map[string]int) {
	if t.Failed() {
		return
	}
	episodeCount := *operationCount / operationsPerEpisode
	for _, candidate := range operations {
		t.Logf("%6d × %s", successCounts[candidate.name], candidate.name)
		if episodeCount >= 10 || (episodeCount >= 1 && candidate.weight > maxRareWeight) {
			assert.Positive(t, successCounts[candidate.name], "%q never succeeded", candidate.name)
		}
	}
}
