package simulation_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/internal/media"
	"ulofix/server/tests/testserver"
)

const (
	operationsPerAudit = 200
	reportedTraceLines = 40
)

var startTime = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)

// participant is a user with what their requests need.
type participant struct {
	*testserver.User
	photoID     uuid.UUID
	catalogItem api.CatalogItem
}

// episode is one seeded run against one server.
type episode struct {
	*model
	t      *testing.T
	random *rand.Rand
	server *testserver.Server
	admin  *testserver.Client

	tenancy                             testserver.Tenancy
	tenant, landlord                    *participant
	users, clients, artisans, suppliers []*participant

	gatewayMode fakegateway.Mode
	// queuedWebhooks are the references about which the gateway has yet to deliver a webhook.
	queuedWebhooks []string
	successCounts  map[string]int
	trace          []string
}

func newEpisode(t *testing.T, seed uint64) *episode {
	server := testserver.New(t)
	// With a stopped clock, the seed alone decides what has expired.
	server.Clock.Clock = clockwork.NewFakeClockAt(startTime)
	e := &episode{
		model:         newModel(server.Clock),
		t:             t,
		random:        rand.New(rand.NewPCG(seed, 0)),
		server:        server,
		admin:         server.SignInAdmin(t),
		tenancy:       server.CreateTenancy(t),
		gatewayMode:   fakegateway.ModeHang,
		successCounts: map[string]int{},
	}
	t.Cleanup(e.reportTrace)

	e.tenant, e.landlord = e.addParticipant(e.tenancy.Tenant), e.addParticipant(e.tenancy.Landlord)
	e.artisans = lo.Times(3, func(int) *participant { return e.addParticipant(server.CreateArtisan(t)) })
	e.suppliers = lo.Times(2, func(int) *participant { return e.addParticipant(server.CreateSupplier(t)) })
	for _, supplier := range e.suppliers {
		supplier.catalogItem = supplier.CreateCatalogItem(t, "Cement", 1_000_000)
	}
	// Professionals are clients too, so one wallet receives both earnings and refunds.
	e.clients = []*participant{e.tenant, e.addParticipant(server.CreateUser(t, api.RoleClient)), e.artisans[0], e.suppliers[0]}
	return e
}

func (e *episode) addParticipant(user *testserver.User) *participant {
	added := &participant{User: user, photoID: user.UploadPhoto(e.t)}
	// An upload that is attached to nothing would be removed after a day.
	require.NoError(e.t, media.AttachMedia(e.server.NewSession(e.t), user.ID, api.MediaPurposePhoto, "photo_id", added.photoID))
	e.saveNewBankAccount(added)
	e.users = append(e.users, added)
	return added
}

func (e *episode) runOperations(count int) {
	weighted := lo.FlatMap(operations, func(candidate operation, _ int) []operation {
		return slices.Repeat([]operation{candidate}, candidate.weight)
	})
	for number := 1; number <= count; number++ {
		next := pickAny(e, weighted)
		e.server.Clock.Advance(time.Second)
		e.logf("%d. %s at %s", number, next.name, e.clock.Now().Format(time.DateTime))
		if e.runChecked(next.run) {
			e.successCounts[next.name]++
		}
		if number%operationsPerAudit == 0 {
			e.server.RequireLedgerAuditPasses(e.t)
		}
	}
}

// post sends a request that may be refused. The only server error allowed is an injected gateway fault.
func (e *episode) post(caller *testserver.Client, path string, body any) *testserver.Response {
	response := caller.Post(e.t, path, body)
	e.logf("   POST %s: %d %s", path, response.Status, response.Error.Code)
	isInjected := response.Error.Code == "gateway_unavailable" && e.isGatewayFaulty()
	require.True(e.t, response.Status < http.StatusInternalServerError || isInjected, "POST %s returned %d", path, response.Status)
	return response
}

// postGuarded fails the test if the server carries out what the model forbids.
func (e *episode) postGuarded(isAllowed bool, caller *testserver.Client, path string, body any) *testserver.Response {
	response := e.post(caller, path, body)
	require.False(e.t, response.IsSuccess() && !isAllowed, "POST %s succeeded, but the model forbids it", path)
	return response
}

// postExpecting is for a request whose outcome the model predicts both ways.
func (e *episode) postExpecting(isAllowed bool, caller *testserver.Client, path string, body any) *testserver.Response {
	response := e.postGuarded(isAllowed, caller, path, body)
	if isAllowed {
		response.RequireSuccess(e.t)
	}
	return response
}

func (e *episode) logf(format string, arguments ...any) {
	e.trace = append(e.trace, fmt.Sprintf(format, arguments...))
}

func (e *episode) reportTrace() {
	if e.t.Failed() {
		e.t.Logf("last steps:\n%s", strings.Join(lo.Subset(e.trace, -reportedTraceLines, reportedTraceLines), "\n"))
	}
}
