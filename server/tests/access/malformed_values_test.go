package access_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

const absentID = "ffffffff-ffff-ffff-ffff-ffffffffffff"

// The values of body fields are JSON text, because Go cannot encode several of them.
var (
	deeplyNestedJSON = strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000)

	mistypedValues = []string{`null`, `true`, `""`, `0`, `[]`, `[null]`, `{"a":{}}`}

	malformedNumbers = []string{
		`-1`, `0.0001`, `1.0`, `2147483648`, `9223372036854775807`, `-9223372036854775808`, `9223372036854775808`,
		`1e400`, `1e-999999999`, `1.00000000000000000001`,
	}
	malformedStringsByFormat = map[string][]string{
		"":          {`"a\u0000b, which is long enough"`, `"a\u0000@b.ng"`, "\"\xff\\ud800\\u202e\\r\\n'%_\\\\ @id ? \U0001F6B0 <b>=1\""},
		"uuid":      {`"\u0000"`, `"00000000-0000-0000-0000-000000000000"`, `"` + absentID + `"`, `"{` + absentID + `}"`},
		"date":      {`"0000-01-01"`, `"0001-01-01"`, `"9999-12-31"`, `"2027-02-30"`, `"2027-01-01T00:00:00Z"`},
		"date-time": {`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `"2027-02-30T23:59:60Z"`},
	}
	malformedBodies = []string{``, `null`, `[]`, `"a"`, `{`, `{}`, `{} {}`, "\xff\x00", `{"\u0000":1}`, deeplyNestedJSON}

	malformedParameters = []string{"", "\x00", "\xff", "\u00a0", "-1", "9223372036854775807", "1e400", "NaN", "'%_\\ @id ?", "2099-12", absentID}
	malformedCursorKeys = []string{`null`, `"\u0000"`, `9223372036854775807`, `"0000-01-01"`, `"9999-12-31T23:59:59-23:59"`}
	malformedFormValues = []string{"", "\x00\xff", "null", "[null]", `[{"address":"\u0000","lat":1e308,"lng":-1e308}]`, deeplyNestedJSON}
)

// mutation makes one part of a valid request malformed.
type mutation struct {
	description string
	apply       func(valid request) request
}

func newMutations(part string, values []string, applyValue func(valid request, value string) request) []mutation {
	return lo.Map(values, func(value string, _ int) mutation {
		return mutation{fmt.Sprintf("%s = %.60q", part, value), func(valid request) request { return applyValue(valid, value) }}
	})
}

func (o operation) listMutations() []mutation {
	return slices.Concat(o.listPathMutations(), o.listQueryMutations(), o.listBodyMutations(), lo.FlatMap(o.listBodyFields(), listFieldMutations))
}

func (o operation) listPathMutations() []mutation {
	return lo.FlatMap(pathParameterPattern.FindAllString(o.pathTemplate, -1), func(placeholder string, index int) []mutation {
		return newMutations(placeholder, []string{"\x00", "\xff", absentID}, func(valid request, value string) request {
			valid.pathValues = slices.Clone(valid.pathValues)
			valid.pathValues[index] = value
			return valid
		})
	})
}

func (o operation) listQueryMutations() []mutation {
	return lo.FlatMap(o.Parameters, func(parameter *openapi3.ParameterRef, _ int) []mutation {
		name, values := parameter.Value.Name, malformedParameters
		if parameter.Value.In != openapi3.ParameterInQuery {
			return nil
		}
		if name == "cursor" {
			values = append(lo.Map(malformedCursorKeys, encodeCursor), "", "\x00", "AAAA")
		}
		return newMutations(name, values, func(valid request, value string) request {
			query := lo.Must(url.ParseQuery(valid.query))
			query.Set(name, value)
			return valid.withQuery("%s", query.Encode())
		})
	})
}

func encodeCursor(keyJSON string, _ int) string {
	return base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, `{"key":%s,"id":%q}`, keyJSON, absentID))
}

func (o operation) listBodyMutations() []mutation {
	switch {
	case o.RequestBody == nil:
		return nil
	case o.RequestBody.Value.Content["multipart/form-data"] != nil:
		return slices.Concat(listRawBodyMutations(), listFormMutations())
	default:
		return listRawBodyMutations()
	}
}

func listRawBodyMutations() []mutation {
	return newMutations("body", malformedBodies, func(valid request, value string) request {
		valid.file, valid.rawBody = nil, []byte(value)
		return valid
	})
}

func listFormMutations() []mutation {
	return slices.Concat(
		newMutations("form fields", malformedFormValues, func(valid request, value string) request {
			valid.formFields = map[string]string{"purpose": value, "pins": value}
			return valid
		}),
		newMutations("end of file", malformedFormValues, func(valid request, value string) request {
			valid.file = slices.Concat(valid.file[:len(valid.file)-2], []byte(value))
			return valid
		}))
}

func listFieldMutations(field bodyField, _ int) []mutation {
	mutations := newMutations(field.path, listMalformedValues(field.schema), func(valid request, value string) request {
		return valid.withRawField(field.path, value)
	})
	return append(mutations, mutation{field.path + " repeated", func(valid request) request { return repeatField(valid, field) }})
}

// repeatField repeats an array's element, or else puts a negative number under the field's key before its valid value.
func repeatField(valid request, field bodyField) request {
	validJSON, name := lo.Must(json.Marshal(valid.getField(field.path))), lo.LastOrEmpty(strings.Split(field.path, "."))
	if name == firstIndex {
		return valid.withRawField(field.path, fmt.Sprintf("%s,%[1]s", validJSON))
	}
	return valid.withRawField(field.path, fmt.Sprintf("-1,%q:%s", name, validJSON))
}

// listMalformedValues includes the largest valid value, because that reaches the service and the database.
func listMalformedValues(schema *openapi3.Schema) []string {
	values := slices.Clone(mistypedValues)
	switch {
	case schema.Type.Is(openapi3.TypeString):
		values = append(values, malformedStringsByFormat[schema.Format]...)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		values = append(values, malformedNumbers...)
	}
	if schema.Max != nil {
		values = append(values, fmt.Sprintf("%.0f", *schema.Max))
	}
	if schema.MaxLength != nil {
		values = append(values, `"`+strings.Repeat("\U0001F6B0", int(*schema.MaxLength))+`"`)
	}
	return values
}
