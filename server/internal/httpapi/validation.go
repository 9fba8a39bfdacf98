package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
)

// maxJSONBodyBytes fits the largest valid body, a list of 5,000 property ids.
const maxJSONBodyBytes = 256 << 10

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
	var value any
	if json.Unmarshal(body, &value) != nil {
		return errMalformedRequest
	}
	// Fiber chooses its decoder by content type, and the handler must get what was validated.
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	return describeViolations(schema.VisitJSON(value, openapi3.MultiErrors()), "body")
}

// describeViolations turns a schema error into field messages. rootField names a value with no path.
func describeViolations(err error, rootField string) error {
	if err == nil {
		return nil
	}
	invalidError := apperror.NewInvalid("invalid_input", "Some details need correcting. Check them and try again.")
	invalidError.Fields = map[string]string{}
	violations := flattenViolations(err)
	for _, violation := range violations {
		field := lo.CoalesceOrEmpty(strings.Join(violation.JSONPointer(), "."), rootField)
		invalidError.Fields[field] = describeViolation(violation)
	}
	if len(violations) == 1 {
		invalidError.Message = describeViolation(violations[0])
	}
	return invalidError
}

func flattenViolations(err error) []*openapi3.SchemaError {
	if nestedErrors, ok := errors.AsType[openapi3.MultiError](err); ok {
		return lo.FlatMap(nestedErrors, func(nested error, _ int) []*openapi3.SchemaError { return flattenViolations(nested) })
	}
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return []*openapi3.SchemaError{violation}
	}
	return nil
}

func describeViolation(violation *openapi3.SchemaError) string {
	schema := violation.Schema
	if message, ok := schema.Extensions["x-error-message"].(string); ok {
		return message
	}
	switch keyword := violation.SchemaField; {
	case keyword == "required", keyword == "pattern", keyword == "minLength" && schema.MinLength == 1:
		return "This is required."
	case keyword == "minLength":
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case keyword == "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case keyword == "minimum":
		return fmt.Sprintf("Enter %.0f or more.", *schema.Min)
	case keyword == "maximum":
		return fmt.Sprintf("Enter %.0f or less.", *schema.Max)
	case keyword == "minItems":
		return fmt.Sprintf("Add at least %d.", schema.MinItems)
	case keyword == "maxItems":
		return fmt.Sprintf("Add at most %d.", *schema.MaxItems)
	case keyword == "enum":
		return "Choose one of the options."
	default:
		return "This is not valid."
	}
}
