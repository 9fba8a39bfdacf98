package production_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/media"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testimage"
	"ulofix/server/tests/testserver"
)

func TestAuthRoutesAreLimitedByIPAddress(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	site.Environment["AUTH_REQUESTS_PER_MINUTE"] = "2"
	client := site.StartAPI(t).Anonymous
	credentials := api.SignInRequest{Email: "ada@ulofix.test", Password: "wrong password"}
	client.Post(t, "/auth/login", credentials)
	client.Post(t, "/admin/login", credentials)

	require.Equal(t, "too_many_requests", client.Post(t, "/auth/login", credentials).Error.Code)
}

func TestTwentyConcurrentMaximumSizeUploadsStayUnder512MB(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	server := site.StartAPI(t)
	account := site.CreateUser(t, server, api.RoleClient)
	// Every file has the maximum byte size. Two also have the maximum pixel count, which costs seconds each.
	largestImage, smallerImage := buildMaximumSizeJPEG(8160, 6120), buildMaximumSizeJPEG(1600, 1200)

	responses := testserver.SendConcurrently(20, func(index int) *testserver.Response {
		content := lo.Ternary(index < 2, largestImage, smallerImage)
		return account.PostFile(t, "/media", "photo.jpg", content, map[string]string{"purpose": "photo"})
	})

	require.Equal(t, 20, testserver.CountSuccesses(responses))
	peakBytes := server.ReadPeakMemoryBytes(t)
	t.Logf("peak resident memory: %d MB", peakBytes/1e6)
	require.Less(t, peakBytes, 512_000_000)
}

// buildMaximumSizeJPEG pads a JPEG to the upload limit. Decoders ignore bytes after the image's end.
func buildMaximumSizeJPEG(width, height int) []byte {
	content := make([]byte, media.MaxUploadBytes)
	copy(content, testimage.NewFlatJPEG(width, height))
	return content
}
