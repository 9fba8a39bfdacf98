package testserver

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
)

var getRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(lo.Must(api.LoadDefinition())))
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Error is the decoded body of a failure.
	Error api.Error

	request *http.Request
}

// IsSuccess reports whether Status is 2xx.
func (r *Response) IsSuccess() bool { return r.Status < http.StatusMultipleChoices }

// GetFieldError returns the failure's message for field, or an empty string.
func (r *Response) GetFieldError(field string) string { return lo.FromPtr(r.Error.Fields)[field] }

// RequireSuccess fails the test unless Status is 2xx.
func (r *Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.True(t, r.IsSuccess(), "%s %s returned %d: %s", r.request.Method, r.request.URL.Path, r.Status, r.Body)
}

// DecodeBody requires a successful response and returns its body.
func DecodeBody[Body any](t testing.TB, response *Response) Body {
	t.Helper()
	response.RequireSuccess(t)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls sendRequest requestCount times at once, and returns the responses by index.
func SendConcurrently(requestCount int, sendRequest func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { responses[index] = sendRequest(index) })
	}
	group.Wait()
	return responses
}

// CountSuccesses returns how many of responses are 2xx.
func CountSuccesses(responses []*Response) int {
	return lo.CountBy(responses, (*Response).IsSuccess)
}

func (r *Response) checkAgainstDefinition(t testing.TB) {
	t.Helper()
	matchedRoute, _, err := getRouter().FindRoute(r.request)
	if err != nil {
		// The dev server's control routes and unknown paths are not in the definition.
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: matchedRoute},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !json.Valid(r.Body)},
	}
	err = openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(r.Body))
	require.NoError(t, err, "%s %s", r.request.Method, r.request.URL.Path)
}
