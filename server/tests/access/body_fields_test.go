package access_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

const firstIndex = "0"

// bodyField is a value in a JSON body. Its path enters each array at the first element, as in "items.0.qty".
type bodyField struct {
	path   string
	schema *openapi3.Schema
}

// listBodyFields returns every field that openapi.yaml allows in the JSON body, nested and optional ones too.
func (o operation) listBodyFields() []bodyField {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return listNestedFields("", o.RequestBody.Value.Content["application/json"].Schema.Value)
}

func listNestedFields(prefix string, schema *openapi3.Schema) []bodyField {
	children := schema.Properties
	if schema.Items != nil {
		children = openapi3.Schemas{firstIndex: schema.Items}
	}
	var fields []bodyField
	for _, name := range slices.Sorted(maps.Keys(children)) {
		fields = append(fields, bodyField{path: prefix + name, schema: children[name].Value})
		fields = append(fields, listNestedFields(prefix+name+".", children[name].Value)...)
	}
	return fields
}

// getField returns the value at path, or nil.
func (r request) getField(path string) any {
	var value any = r.body
	for name := range strings.SplitSeq(path, ".") {
		value = getChild(value, name)
	}
	return value
}

// withField returns a copy of the request with value at path.
func (r request) withField(path string, value any) request {
	return r.withBody(replaceValue(r.body, strings.Split(path, "."), value).(object))
}

// withRawField is withField for JSON text, which may be malformed.
func (r request) withRawField(path, text string) request {
	encoded := lo.Must(json.Marshal(r.withField(path, "placeholder").body))
	r.rawBody = bytes.Replace(encoded, []byte(`"placeholder"`), []byte(text), 1)
	return r
}

func getChild(parent any, name string) any {
	if elements, isArray := parent.(array); isArray {
		return lo.FirstOrEmpty(elements)
	}
	properties, _ := parent.(object)
	return properties[name]
}

func replaceValue(parent any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	child := replaceValue(getChild(parent, path[0]), path[1:], value)
	if path[0] == firstIndex {
		return array{child}
	}
	properties, _ := parent.(object)
	return lo.Assign(properties, object{path[0]: child})
}
