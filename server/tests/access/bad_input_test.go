package access_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const maxRefusalBytes = 4096

func TestMalformedValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	server, requestCount := testserver.New(t), 0

	newFixture(t, server).runForEachEntry(func(t *testing.T, f *fixture, row entry) {
		target, valid := row.getOperation(), row.buildRequest(f)
		for _, change := range target.listMutations() {
			response := target.sendRequest(t, valid.caller, change.apply(valid))

			requestCount++
			assert.Less(t, response.Status, http.StatusInternalServerError, change.description)
			// An accepted command has changed its record, which would refuse later values for its state.
			if response.IsSuccess() && target.method != http.MethodGet {
				valid = row.buildRequest(f)
			}
		}
	})

	server.RequireLedgerAuditPasses(t)
	t.Logf("%d malformed requests", requestCount)
}

func TestRandomTextCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.New(t))
	listTextFields := func(row entry) []bodyField {
		return lo.Filter(row.getOperation().listBodyFields(), func(field bodyField, _ int) bool { return field.schema.MaxLength != nil })
	}
	rows := lo.Filter(entries, func(row entry, _ int) bool { return len(listTextFields(row)) > 0 })

	rapid.Check(t, func(check *rapid.T) {
		row := rapid.SampledFrom(rows).Draw(check, "entry")
		field := rapid.SampledFrom(listTextFields(row)).Draw(check, "field")
		sent := row.buildRequest(f).withField(field.path, rapid.StringN(int(field.schema.MinLength), int(*field.schema.MaxLength), -1).Draw(check, "text"))

		require.Less(check, row.getOperation().sendRequest(t, sent.caller, sent).Status, http.StatusInternalServerError)
	})
}

func TestMalformedSocketPayloadCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.New(t))
	socket := f.users[tenant].ConnectSocket(t)
	fields := append(getOperationsByID()["createMessage"].listBodyFields(), bodyField{"thread_id", openapi3.NewUUIDSchema()})

	for eventName := range statusesByClientEvent {
		for _, field := range fields {
			for _, value := range listMalformedValues(field.schema) {
				payload := lo.Assign(f.buildEventPayload(), object{field.path: json.RawMessage(value)})
				failure := lo.FromPtr(socket.EmitEvent(t, eventName, payload).Error)
				assert.Less(t, failure.Status, http.StatusInternalServerError, "%s %s = %.60q", eventName, field.path, value)
			}
		}
	}
}

func TestInvisibleCharactersAloneAreRefusedAsRequiredText(t *testing.T) {
	t.Parallel()
	requireEachFieldRefuses(t, func(schema *openapi3.Schema) any {
		if schema.Pattern == "" {
			return nil
		}
		return strings.Repeat("\u00a0\u3000\u200b\u0085\t", 4)
	})
}

func TestValuePastItsLimitIsRefused(t *testing.T) {
	t.Parallel()
	requireEachFieldRefuses(t, func(schema *openapi3.Schema) any {
		switch {
		case schema.Max != nil:
			return *schema.Max + 1
		case schema.MaxLength != nil:
			return strings.Repeat("a", int(*schema.MaxLength)+1)
		case schema.MaxItems != nil:
			return slices.Repeat(array{object{}}, 20_000)
		default:
			return nil
		}
	})
}

// requireEachFieldRefuses requires a small 400 that names the field, wherever buildValue gives a value other than nil.
func requireEachFieldRefuses(t *testing.T, buildValue func(*openapi3.Schema) any) {
	t.Helper()
	f := newFixture(t, testserver.New(t))
	for _, row := range entries {
		fields := lo.Filter(row.getOperation().listBodyFields(), func(field bodyField, _ int) bool { return buildValue(field.schema) != nil })
		if len(fields) == 0 {
			continue
		}
		valid := row.buildRequest(f)
		for _, field := range fields {
			response := row.getOperation().sendRequest(t, valid.caller, valid.withField(field.path, buildValue(field.schema)))

			assert.NotEmpty(t, response.GetFieldError(field.path), "%s %s: %.200s", row.operationID, field.path, response.Body)
			assert.Less(t, len(response.Body), maxRefusalBytes, "%s %s", row.operationID, field.path)
		}
	}
}

func TestRefusalOfManyUnknownFieldsIsSmall(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)
	body := lo.SliceToMap(lo.Range(2_000), func(index int) (string, int) { return fmt.Sprintf("%0100d", index), 0 })

	response := client.Patch(t, "/me", body)

	require.Equal(t, http.StatusBadRequest, response.Status)
	require.Less(t, len(response.Body), maxRefusalBytes)
}
