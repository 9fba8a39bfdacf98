package media

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testimage"
)

func FuzzReadImageHeaderStaysWithinDecodeLimit(f *testing.F) {
	content := testimage.AddEXIF(testimage.NewNoiseJPEG(8, 8, 50), 6)
	for length := 0; length <= len(content); length += 16 {
		f.Add(content[:length])
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		header, err := readImageHeader(content)

		require.Equal(t, err == nil, header.decodeBytes > 0)
		require.LessOrEqual(t, header.decodeBytes, int64(maxDecodeBytes))
	})
}

func TestReadEXIFOrientationReadsBigEndianDirectory(t *testing.T) {
	t.Parallel()
	tiff := []byte("MM\x00*\x00\x00\x00\x08" + "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x08\x00\x00")

	require.EqualValues(t, 8, readEXIFOrientation(tiff))
}
