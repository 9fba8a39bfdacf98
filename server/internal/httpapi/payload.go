package httpapi

import (
	"encoding/json"
	"fmt"

	"github.com/samber/lo"

	"ulofix/server/api"
)

// DecodeValue validates parsed JSON against the schema schemaName of openapi.yaml and converts it
// to Body. It gives a socket event the rules and the messages of the matching HTTP request.
func DecodeValue[Body any](schemaName string, fields map[string]any) (Body, error) {
	var body Body
	definition, err := api.LoadDefinition()
	if err != nil {
		return body, fmt.Errorf("load schema %s: %w", schemaName, err)
	}
	encoded, err := encodeValidFields(definition.Components.Schemas[schemaName].Value, fields)
	if err != nil {
		return body, err
	}
	if json.Unmarshal(encoded, &body) != nil {
		return body, errMalformedRequest
	}
	return body, nil
}

// DescribeError returns the status and the body with which the API reports err.
func DescribeError(err error) (status int, body api.Error) {
	appError := classifyError(err)
	return appError.Status, api.Error{Code: appError.Code, Message: appError.Message, Fields: lo.EmptyableToPtr(appError.Fields)}
}
