package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"ulofix/server/api"
)

const (
	// A URL is the same throughout one period, so that the phone's image cache works,
	// and it stays valid until the end of the next.
	urlPeriod       = 24 * time.Hour
	signatureLength = 16
)

// Signer issues image URLs. Whoever holds a URL can read the image, so sign one only
// for a caller who may see its parent record.
type Signer struct {
	Secret    []byte
	PublicURL string
	Clock     clockwork.Clock
}

// SignURL returns the URL of one variant of mediaID.
func (s *Signer) SignURL(mediaID uuid.UUID, variant api.MediaVariant) string {
	expires := s.Clock.Now().Truncate(urlPeriod).Add(2 * urlPeriod).Unix()
	unsignedPath := buildUnsignedPath(mediaID, variant, expires)
	return s.PublicURL + unsignedPath + "&signature=" + s.calculateSignature(unsignedPath)
}

// SignMedia returns both URLs of mediaID.
func (s *Signer) SignMedia(mediaID uuid.UUID) api.Media {
	return api.Media{
		ID:           mediaID,
		URL:          s.SignURL(mediaID, api.MediaVariantFull),
		ThumbnailURL: s.SignURL(mediaID, api.MediaVariantThumbnail),
	}
}

// SignOptionalMedia is SignMedia for a nullable column.
func (s *Signer) SignOptionalMedia(mediaID *uuid.UUID) *api.Media {
	if mediaID == nil {
		return nil
	}
	return new(s.SignMedia(*mediaID))
}

// SignMediaList is SignMedia for each of mediaIDs.
func (s *Signer) SignMediaList(mediaIDs []uuid.UUID) []api.Media {
	return lo.Map(mediaIDs, func(mediaID uuid.UUID, _ int) api.Media { return s.SignMedia(mediaID) })
}

// VerifySignature reports whether the parts of a URL came from SignURL and have not expired.
func (s *Signer) VerifySignature(mediaID uuid.UUID, variant api.MediaVariant, expires int64, signature string) bool {
	expected := s.calculateSignature(buildUnsignedPath(mediaID, variant, expires))
	return hmac.Equal([]byte(expected), []byte(signature)) && s.Clock.Now().Unix() < expires
}

func (s *Signer) calculateSignature(unsignedPath string) string {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(unsignedPath))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureLength])
}

func buildUnsignedPath(mediaID uuid.UUID, variant api.MediaVariant, expires int64) string {
	return "/media/" + mediaID.String() + "/" + string(variant) + "?expires=" + strconv.FormatInt(expires, 10)
}
