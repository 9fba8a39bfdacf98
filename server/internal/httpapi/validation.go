package httpapi

import (
	"bytes"
	"encoding/json"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// maxJSONBodyBytes fits the largest valid body, a list of 5,000 property ids.
const maxJSONBodyBytes = 256 << 10

// nilUUIDText is a well-formed id that no record has.
var nilUUIDText = uuid.Nil.String()

// removeBlankParameters makes a query parameter with no value count as absent.
func removeBlankParameters(c fiber.Ctx) error {
	for name, value := range c.Queries() {
		if value == "" {
			uri := c.Request().URI()
			uri.QueryArgs().Del(name)
			uri.SetQueryString(uri.QueryArgs().String())
		}
	}
	return c.Next()
}

func validateRequest(c fiber.Ctx, target operation) error {
	for _, parameter := range target.parameters {
		if err := validateParameter(c, parameter.Value); err != nil {
			return err
		}
	}
	if target.bodySchema == nil {
		return nil
	}
	return validateBody(c, target.bodySchema)
}

// validateParameter checks ranges and enums. The generated code has checked presence and types.
func validateParameter(c fiber.Ctx, parameter *openapi3.Parameter) error {
	text := c.Params(parameter.Name)
	if parameter.In == openapi3.ParameterInQuery {
		if !c.Request().URI().QueryArgs().Has(parameter.Name) {
			return nil
		}
		text = c.Query(parameter.Name)
	}

	if parameter.In == openapi3.ParameterInPath && text == nilUUIDText {
		return errRouteNotFound
	}

	schema := parameter.Schema.Value
	var value any = text
	if !schema.Type.Is(openapi3.TypeString) && json.Unmarshal([]byte(text), &value) != nil {
		return errMalformedRequest
	}
	return describeViolations(schema.VisitJSON(value, openapi3.MultiErrors()), parameter.Name)
}

func validateBody(c fiber.Ctx, schema *openapi3.Schema) error {
	body := c.Request().Body()
	if len(body) > maxJSONBodyBytes {
		return errRequestTooLarge
	}
	var fields map[string]any
	decoder := json.NewDecoder(bytes.NewReader(body))
	// Amounts and quantities must not pass through a float.
	decoder.UseNumber()
	if decoder.Decode(&fields) != nil || decoder.More() {
		return errMalformedRequest
	}
	validated, err := encodeValidFields(schema, fields)
	if err != nil {
		return err
	}
	// The handler must get exactly what was validated: no earlier value of a repeated key, and no other decoder.
	c.Request().SetBodyRaw(validated)
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	c.Request().Header.Del(fiber.HeaderContentEncoding)
	return nil
}

// encodeValidFields validates fields against schema and returns them as JSON. A null field counts as absent.
func encodeValidFields(schema *openapi3.Schema, fields map[string]any) ([]byte, error) {
	fields = lo.OmitBy(fields, func(_ string, value any) bool { return value == nil })
	for name, property := range schema.Properties {
		// One element past the limit is enough for the refusal, and validating the rest would delay it.
		if elements, isArray := fields[name].([]any); isArray && property.Value.MaxItems != nil {
			fields[name] = lo.Slice(elements, 0, int(*property.Value.MaxItems)+1)
		}
	}
	if err := describeViolations(schema.VisitJSON(fields, openapi3.MultiErrors()), "request"); err != nil {
		return nil, err
	}
	return json.Marshal(fields)
}
