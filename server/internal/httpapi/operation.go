package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/samber/lo"

	"ulofix/server/api"
)

// operation is what openapi.yaml requires of the requests to one route.
type operation struct {
	// securityScheme is empty for a public route.
	securityScheme string
	parameters     openapi3.Parameters
	// bodySchema is nil unless the route takes JSON.
	bodySchema *openapi3.Schema
}

type routeKey struct {
	method string
	path   string
}

func loadOperations() (map[routeKey]operation, error) {
	definition, err := api.LoadDefinition()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, pathItem := range definition.Paths.Map() {
		for method, source := range pathItem.Operations() {
			operations[routeKey{method, toFiberPath.Replace(path)}] = newOperation(source, definition.Security)
		}
	}
	return operations, nil
}

func newOperation(source *openapi3.Operation, defaultSecurity openapi3.SecurityRequirements) operation {
	result := operation{parameters: source.Parameters}
	if security := lo.FromPtrOr(source.Security, defaultSecurity); len(security) > 0 {
		result.securityScheme = lo.Keys(security[0])[0]
	}
	if source.RequestBody != nil {
		if content, isJSON := source.RequestBody.Value.Content[fiber.MIMEApplicationJSON]; isJSON {
			result.bodySchema = content.Schema.Value
		}
	}
	return result
}
