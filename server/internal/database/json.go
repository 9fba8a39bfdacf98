package database

import (
	"context"
	"reflect"

	"github.com/goccy/go-json"
	"gorm.io/gorm/schema"
)

func init() { schema.RegisterSerializer("json", jsonSerializer{}) }

// jsonSerializer is GORM's "serializer:json" with a faster decoder, for the lines of a job's quotes.
type jsonSerializer struct {
	schema.JSONSerializer
}

// Scan implements schema.SerializerInterface.
func (s jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, column any) error {
	content, isBytes := column.([]byte)
	if !isBytes {
		return s.JSONSerializer.Scan(ctx, field, row, column)
	}
	destination := field.ReflectValueOf(ctx, row)
	destination.SetZero()
	return json.Unmarshal(content, destination.Addr().Interface())
}
