package accounts_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testimage"
	"ulofix/server/tests/testserver"
)

// losslessWebP is one transparent pixel.
const losslessWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

func postPhoto(t *testing.T, server *testserver.Server, content []byte) *testserver.Response {
	t.Helper()
	return server.CreateUser(t, api.RoleClient).PostFile(t, "/media", "photo.jpg", content, map[string]string{"purpose": "photo"})
}

func downloadImage(t *testing.T, server *testserver.Server, imageURL string) *testserver.Response {
	t.Helper()
	return server.Anonymous.Get(t, strings.TrimPrefix(imageURL, server.URL))
}

func uploadAndDownload(t *testing.T, server *testserver.Server, content []byte) []byte {
	t.Helper()
	return downloadImage(t, server, testserver.DecodeBody[api.Media](t, postPhoto(t, server, content)).URL).Body
}

func decodeJPEG(t *testing.T, content []byte) *image.YCbCr {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded.(*image.YCbCr)
}

func encodeTransparentPNG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}

// findDarkSide returns the edge of decoded that the dark half of testimage.NewNoiseJPEG is on.
func findDarkSide(decoded *image.YCbCr) string {
	size := decoded.Bounds().Size()
	lumaBySide := map[string]int{}
	for y := range size.Y {
		for x := range size.X {
			luma := int(decoded.YCbCrAt(x, y).Y)
			lumaBySide[lo.Ternary(x < size.X/2, "left", "right")] += luma
			lumaBySide[lo.Ternary(y < size.Y/2, "top", "bottom")] += luma
		}
	}
	return lo.MinBy(lo.Keys(lumaBySide), func(a, b string) bool { return lumaBySide[a] < lumaBySide[b] })
}

func TestTwelveMegabytePortraitIsStoredUprightWithoutGPS(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	content := testimage.AddEXIF(testimage.NewNoiseJPEG(3200, 2400, 100), 6)
	require.Greater(t, len(content), 12<<20)

	stored := uploadAndDownload(t, server, content)

	decoded := decodeJPEG(t, stored)
	require.Equal(t, image.Pt(1200, 1600), decoded.Bounds().Size())
	require.Equal(t, "top", findDarkSide(decoded))
	require.False(t, bytes.Contains(stored, []byte(testimage.GPSMarker)))
}

func TestEveryEXIFOrientationIsApplied(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedSides := []string{"left", "right", "right", "left", "top", "top", "bottom", "bottom"}

	for index, expected := range expectedSides {
		content := testimage.AddEXIF(testimage.NewNoiseJPEG(64, 32, 90), uint32(index+1))
		require.Equal(t, expected, findDarkSide(decodeJPEG(t, uploadAndDownload(t, server, content))), "orientation %d", index+1)
	}
}

func TestTransparentPNGIsStoredOnWhite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	stored := uploadAndDownload(t, server, encodeTransparentPNG(t))

	require.EqualValues(t, 255, decodeJPEG(t, stored).YCbCrAt(0, 0).Y)
}

func TestWebPIsRecognizedByContent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	stored := uploadAndDownload(t, server, lo.Must(base64.StdEncoding.DecodeString(losslessWebP)))

	require.Equal(t, image.Pt(1, 1), decodeJPEG(t, stored).Bounds().Size())
}

func TestThumbnailOfDetailedPhotoIsAtMostTenKilobytes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	uploaded := testserver.DecodeBody[api.Media](t, postPhoto(t, server, testimage.NewNoiseJPEG(320, 320, 100)))

	thumbnail := downloadImage(t, server, uploaded.ThumbnailURL).Body
	require.LessOrEqual(t, len(thumbnail), 10_000)
	require.GreaterOrEqual(t, decodeJPEG(t, thumbnail).Bounds().Dx(), 160)
}

func TestUploadRejectsUnreadableImage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	contentByName := map[string][]byte{
		"SVG":            []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"GIF":            gifContent.Bytes(),
		"truncated JPEG": testimage.NewNoiseJPEG(64, 64, 90)[:1000],
	}

	for name, content := range contentByName {
		require.Equal(t, "unsupported_image", postPhoto(t, server, content).Error.Code, name)
	}
}

func TestUploadRejectsImageThatIsTooCostlyToDecode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	contentByName := map[string][]byte{
		"64 megapixels":             testimage.NewFlatJPEG(8000, 8000),
		"24 megapixels progressive": testimage.MarkProgressive(testimage.NewFlatJPEG(6000, 4000)),
		"20,000 pixels wide":        testimage.NewFlatJPEG(20000, 8),
	}

	for name, content := range contentByName {
		require.Equal(t, "image_too_large", postPhoto(t, server, content).Error.Code, name)
	}
}
