//go:build faults

package faults_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/media"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testimage"
	"ulofix/server/tests/testserver"
)

const concurrentUploadCount = 20

func TestTwentyConcurrentMaximumSizeUploadsStayUnder512MB(t *testing.T) {
	// Each image is within 1% of the most pixels that the server accepts in its format.
	imagesByFormat := map[string][]byte{"JPEG": testimage.NewFlatJPEG(8320, 6240), "PNG": buildTransparentPNG(4880, 3680)}
	for format, content := range imagesByFormat {
		t.Run(format, func(t *testing.T) {
			site := deployment.New(t)
			server := site.StartAPI(t)
			account := site.CreateUser(t, server, api.RoleClient)
			paddedContent := padToUploadLimit(content)

			responses := testserver.SendConcurrently(concurrentUploadCount, func(int) *testserver.Response {
				return uploadWhenAvailable(t, account, paddedContent)
			})

			require.Equal(t, concurrentUploadCount, testserver.CountSuccesses(responses))
			peakBytes := server.ReadPeakMemoryBytes(t)
			t.Logf("peak resident memory: %d MB", peakBytes/1e6)
			require.Less(t, peakBytes, 512_000_000)
		})
	}
}

// uploadWhenAvailable repeats an upload that waited too long for memory, as the app does.
func uploadWhenAvailable(t *testing.T, account *testserver.User, content []byte) (response *testserver.Response) {
	waitUntil(t, "the upload is answered", func() bool {
		response = account.PostFile(t, "/media", "photo", content, map[string]string{"purpose": "photo"})
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}

func buildTransparentPNG(width, height int) []byte {
	var content bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	lo.Must0(encoder.Encode(&content, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// padToUploadLimit relies on decoders ignoring the bytes after an image's end.
func padToUploadLimit(content []byte) []byte {
	padded := make([]byte, media.MaxUploadBytes)
	copy(padded, content)
	return padded
}
