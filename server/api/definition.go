package api

import (
	"fmt"
	"strconv"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
)

// LoadDefinition parses openapi.yaml once, and registers the formats that its schemas use.
var LoadDefinition = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
	openapi3.DefineNumberFormatValidator("quantity", openapi3.NewCallbackValidator(validateQuantity))
	return openapi3.NewLoader().LoadFromData(definitionYAML)
})

// validateUUID also refuses the nil UUID, which GORM reads as "no primary key".
func validateUUID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return fmt.Errorf("UUID %s is nil", id)
	}
	return err
}

func validateDate(text string) error {
	_, err := calendar.ParseDate(text)
	return err
}

func validateQuantity(value float64) error {
	return new(money.Quantity).UnmarshalJSON(strconv.AppendFloat(nil, value, 'g', -1, 64))
}
