//go:build faults

package faults_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testserver"
)

const (
	// networkDelay precedes each attempt, and so bounds the load.
	networkDelay   = 100 * time.Millisecond
	maxRetryDelay  = 2 * time.Second
	requestTimeout = 15 * time.Second
	// lostResponseRate is the share of responses that are discarded, as on a poor mobile network.
	lostResponseRate = 0.02
	retriedHeader    = "X-Retried"
)

// attempt is one request to one instance. Its status is 0 if no response arrived.
type attempt struct {
	status   int
	duration time.Duration
	// body has the id of a created record, the URL of an upload, or the code of an error.
	body struct {
		ID   uuid.UUID
		URL  string
		Code string
	}
}

// balancer spreads requests over the instances. Like the app and its user, it repeats a request
// unchanged after a 5xx or no response.
type balancer struct {
	anonymous    *testserver.Client
	httpClient   *http.Client
	instanceURLs [instanceCount]atomic.Pointer[string]

	mutex    sync.Mutex
	attempts []attempt
}

func startBalancer(t *testing.T) *balancer {
	t.Helper()
	b := &balancer{httpClient: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout}}
	server := httptest.NewServer(b)
	t.Cleanup(server.Close)
	b.anonymous = testserver.NewClient(t, server.URL)
	return b
}

func (b *balancer) setInstanceURL(index int, instanceURL string) {
	b.instanceURLs[index].Store(&instanceURL)
}

func (b *balancer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	requestBody := lo.Must(io.ReadAll(request.Body))
	for delay := networkDelay; request.Context().Err() == nil; delay = min(2*delay, maxRetryDelay) {
		time.Sleep(delay)
		startedAt := time.Now()
		response, err := b.forwardRequest(request, requestBody)
		if err != nil || rand.Float64() < lostResponseRate {
			response = testserver.Response{}
		}
		b.recordAttempt(response, time.Since(startedAt))
		if isFinalStatus(response.Status) {
			maps.Copy(writer.Header(), response.Header)
			writer.WriteHeader(response.Status)
			_, _ = writer.Write(response.Body)
			return
		}
		writer.Header().Set(retriedHeader, "true")
	}
}

func isFinalStatus(status int) bool { return status != 0 && status < http.StatusInternalServerError }

func (b *balancer) forwardRequest(request *http.Request, body []byte) (testserver.Response, error) {
	instanceURL := *b.instanceURLs[rand.N(instanceCount)].Load()
	forwarded := lo.Must(http.NewRequestWithContext(request.Context(), request.Method, instanceURL+request.RequestURI, bytes.NewReader(body)))
	forwarded.Header = request.Header
	response, err := b.httpClient.Do(forwarded)
	if err != nil {
		return testserver.Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return testserver.Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

func (b *balancer) recordAttempt(response testserver.Response, duration time.Duration) {
	recorded := attempt{status: response.Status, duration: duration}
	// An empty body leaves the fields empty.
	_ = json.Unmarshal(response.Body, &recorded.body)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.attempts = append(b.attempts, recorded)
}

func (b *balancer) listAttempts() []attempt {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return slices.Clip(b.attempts)
}

// captureAttempts returns the attempts that end while action runs.
func (b *balancer) captureAttempts(action func()) []attempt {
	firstIndex := len(b.listAttempts())
	action()
	return b.listAttempts()[firstIndex:]
}

// waitForWrites waits until writeCount more records have been created.
func (b *balancer) waitForWrites(t *testing.T, writeCount int) {
	t.Helper()
	expectedCount := len(b.listCreations()) + writeCount
	waitUntil(t, "the API accepts writes", func() bool { return len(b.listCreations()) >= expectedCount })
}

func (b *balancer) listCreations() []attempt {
	return lo.Filter(b.listAttempts(), func(sent attempt, _ int) bool { return sent.status == http.StatusCreated })
}

func (b *balancer) logTotals(t *testing.T) {
	t.Logf("attempts by status (0 is no response): %v", countByStatus(b.listAttempts()))
}

func countByStatus(attempts []attempt) map[int]int {
	return lo.CountValuesBy(attempts, func(sent attempt) int { return sent.status })
}

// listSortedDurations returns the durations of the attempts that have status, shortest first.
func listSortedDurations(t *testing.T, attempts []attempt, status int) []time.Duration {
	t.Helper()
	durations := lo.FilterMap(attempts, func(sent attempt, _ int) (time.Duration, bool) { return sent.duration, sent.status == status })
	require.NotEmpty(t, durations, "no attempt has status %d", status)
	slices.Sort(durations)
	return durations
}
