package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"runtime"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
)

const (
	fullSidePixels      = 1600
	fullQuality         = 80
	thumbnailSidePixels = 320
	thumbnailQuality    = 60
	// maxThumbnailBytes keeps a page of 20 jobs with their thumbnails under 250 KB.
	maxThumbnailBytes = 10_000
	// largeDecodeBytes is above the cost of any photo that the app has resized.
	largeDecodeBytes = 32 << 20
)

// decodeMemory is shared by every conversion in the process.
var decodeMemory = semaphore.NewWeighted(maxDecodeBytes)

// transformByOrientation turns an image upright, by the value of its EXIF orientation tag.
var transformByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// convertImage returns each variant of content as an upright JPEG with no metadata.
func convertImage(ctx context.Context, content []byte) (map[api.MediaVariant][]byte, error) {
	header, err := readImageHeader(content)
	if err != nil {
		return nil, err
	}
	if err := decodeMemory.Acquire(ctx, header.decodeBytes); err != nil {
		return nil, apperror.NewUnavailable("media_busy", "We are busy saving other photos. Please try again shortly.", err)
	}
	defer releaseDecodeMemory(header.decodeBytes)

	fullImage, err := decodeFullImage(content, header.orientation)
	if err != nil {
		return nil, err
	}
	full, err := encodeJPEG(fullImage, fullQuality)
	if err != nil {
		return nil, err
	}
	thumbnail, err := encodeThumbnail(fullImage)
	return map[api.MediaVariant][]byte{api.MediaVariantFull: full, api.MediaVariantThumbnail: thumbnail}, err
}

// releaseDecodeMemory frees a large image before the next is decoded.
// The collector would otherwise let the heap grow to twice maxDecodeBytes.
func releaseDecodeMemory(decodeBytes int64) {
	if decodeBytes > largeDecodeBytes {
		runtime.GC()
	}
	decodeMemory.Release(decodeBytes)
}

// decodeFullImage rotates after resizing. imaging.AutoOrientation rotates first,
// which takes another 4 bytes for each source pixel.
func decodeFullImage(content []byte, orientation uint16) (image.Image, error) {
	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errUnreadableImage
	}
	resized := imaging.Fit(source, fullSidePixels, fullSidePixels, imaging.Box)
	if transform, found := transformByOrientation[orientation]; found {
		resized = transform(resized)
	}

	// JPEG has no alpha channel, and its encoder would make transparent pixels black.
	opaque := image.NewRGBA(resized.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), resized, image.Point{}, draw.Over)
	return opaque, nil
}

// encodeThumbnail shrinks a detailed image until it fits maxThumbnailBytes.
func encodeThumbnail(fullImage image.Image) ([]byte, error) {
	largest := imaging.Fit(fullImage, thumbnailSidePixels, thumbnailSidePixels, imaging.Box)
	for sidePixels := thumbnailSidePixels; ; sidePixels = sidePixels * 7 / 8 {
		content, err := encodeJPEG(imaging.Fit(largest, sidePixels, sidePixels, imaging.Linear), thumbnailQuality)
		if err != nil || len(content) <= maxThumbnailBytes {
			return content, err
		}
	}
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", source.Bounds().Size(), err)
	}
	return content.Bytes(), nil
}
