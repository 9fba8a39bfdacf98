package access_test

import (
	"encoding/json"
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

type (
	object = map[string]any
	array  = []any
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, pathTemplate string
}

var getOperationsByID = sync.OnceValue(func() map[string]operation {
	operations := map[string]operation{}
	for pathTemplate, pathItem := range lo.Must(api.LoadDefinition()).Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[definition.OperationID] = operation{Operation: definition, method: method, pathTemplate: pathTemplate}
		}
	}
	return operations
})

// request is a valid call of an operation, which succeeds when caller sends it.
type request struct {
	caller     *testserver.User
	pathValues []any
	query      string
	body       object
	// rawBody replaces body, for JSON that no Go value encodes to.
	rawBody []byte
	// file and formFields make the body multipart.
	file       []byte
	formFields map[string]string
	// sendAsGateway replaces caller for a request that only the gateway can sign.
	sendAsGateway func() error
}

func newRequest(caller *testserver.User, pathValues ...any) request {
	return request{caller: caller, pathValues: pathValues}
}

func (f *fixture) callAs(caller actor, pathValues ...any) request {
	return newRequest(f.users[caller], pathValues...)
}

func (r request) withBody(body object) request {
	r.body = body
	return r
}

func (r request) withQuery(format string, values ...any) request {
	r.query = fmt.Sprintf(format, values...)
	return r
}

func (o operation) sendRequest(t *testing.T, sender *testserver.User, sent request) *testserver.Response {
	t.Helper()
	path := o.pathTemplate
	for index, placeholder := range pathParameterPattern.FindAllString(path, -1) {
		path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(sent.pathValues[index])), 1)
	}
	path += "?" + sent.query

	switch {
	case sent.file != nil:
		return sender.PostFile(t, path, "upload", sent.file, sent.formFields)
	case sent.rawBody != nil:
		return sender.SendBytes(t, o.method, path, "application/json", sent.rawBody)
	case sent.body != nil:
		return sender.SendBytes(t, o.method, path, "application/json", lo.Must(json.Marshal(sent.body)))
	default:
		return sender.SendBytes(t, o.method, path, "", nil)
	}
}
