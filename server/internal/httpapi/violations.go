package httpapi

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
)

// maxReportedViolations keeps a refusal small, whatever the request held.
const maxReportedViolations = 20

// fieldNamePattern captures the last name in a field's path, without its unit, id suffix or index.
var fieldNamePattern = regexp.MustCompile(`([a-z_]+?)(?:_kobo|_km|_ids?)?(?:\.\d+)?$`)

// labelsByFieldName holds the names that users would not understand as they are.
var labelsByFieldName = map[string]string{
	"body":      "Message",
	"desc":      "Description",
	"ends_at":   "End time",
	"lat":       "Location",
	"lng":       "Location",
	"qty":       "Quantity",
	"starts_at": "Start time",
}

// describeViolations turns a schema error into field messages. rootField names a value with no path.
// The error's own message names the first field, because the app shows it where no field is on screen.
func describeViolations(err error, rootField string) error {
	if err == nil {
		return nil
	}
	invalidError := apperror.NewInvalid("invalid_input", "Some details need correcting.")
	invalidError.Fields = map[string]string{}
	for index, violation := range lo.Slice(flattenViolations(err), 0, maxReportedViolations) {
		path := lo.CoalesceOrEmpty(strings.Join(violation.JSONPointer(), "."), rootField)
		invalidError.Fields[path] = describeViolation(violation)
		if match := fieldNamePattern.FindStringSubmatch(path); index == 0 && match != nil {
			invalidError.Message = formatFieldLabel(match[1]) + ": " + invalidError.Fields[path]
		}
	}
	return invalidError
}

func formatFieldLabel(fieldName string) string {
	return lo.ValueOr(labelsByFieldName, fieldName, strings.ToUpper(fieldName[:1])+strings.ReplaceAll(fieldName[1:], "_", " "))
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
	case keyword == "properties":
		return "It has a field that we do not know."
	case keyword == "enum":
		return "Choose one of the options."
	default:
		return "This is not valid."
	}
}
