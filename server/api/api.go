// Package api holds the OpenAPI definition and the types generated from it.
// Services accept and return these types, so each shape and enum is declared once.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config types.config.yaml openapi.yaml
//go:generate go tool oapi-codegen -config route.config.yaml openapi.yaml

//go:embed openapi.yaml
var definitionYAML []byte
