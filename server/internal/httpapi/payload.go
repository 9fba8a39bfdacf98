package httpapi

import (
	"encoding/json"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"ulofix/server/api"
)

// DecodeValue validates parsed JSON against the schema schemaName of openapi.yaml and converts it
// to Body. It gives a socket event the rules and the messages of the matching HTTP request.
func DecodeValue[Body any](schemaName string, value any) (Body, error) {
	var body Body
	definition, err := api.LoadDefinition()
	if err != nil {
		return body, fmt.Errorf("load schema %s: %w", schemaName, err)
	}
	schema := definition.Components.Schemas[schemaName].Value
	if err := describeViolations(schema.VisitJSON(value, openapi3.MultiErrors()), "body"); err != nil {
		return body, err
	}
	encoded, err := json.Marshal(value)
	if err != nil || json.Unmarshal(encoded, &body) != nil {
		return body, errMalformedRequest
	}
	return body, nil
}

// DescribeError returns the status and the body with which the API reports err.
func DescribeError(err error) (status int, body api.Error) {
	appError := classifyError(err)
	return appError.Status, api.Error{Code: appError.Code, Message: appError.Message, Fields: lo.EmptyableToPtr(appError.Fields)}
}
