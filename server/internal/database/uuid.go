package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoder makes connection send a uuid.UUID parameter as its 16 bytes.
// pgx would otherwise format it as text, fail to encode that, and parse it again.
func registerUUIDEncoder(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, wrapUUID)
	return nil
}

func wrapUUID(value any) (plan pgtype.WrappedEncodePlanNextSetter, nextValue any, isWrapped bool) {
	id, isUUID := value.(uuid.UUID)
	return &uuidEncodePlan{}, pgtype.UUID{Bytes: id, Valid: true}, isUUID
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
