package media

import (
	"bytes"
	"image"
	"image/color"
	_ "image/png" // Registers the PNG decoder.

	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"ulofix/server/internal/apperror"
)

const (
	// maxPixelCount admits the photos of a 50-megapixel phone camera.
	maxPixelCount = 52_000_000
	maxSidePixels = 16_384
	// maxDecodeBytes bounds one image, and also all images that are decoded at once.
	maxDecodeBytes = 160 << 20
)

var (
	errUnreadableImage = apperror.NewInvalidField("unsupported_image", "file", "We could not read that image. Use a JPEG, PNG or WebP photo.")
	errTooManyPixels   = apperror.NewTooLarge("image_too_large", "That image has too many pixels. Choose a smaller one.")
)

// imageHeader is what is known about an image before its pixels are decoded.
type imageHeader struct {
	// decodeBytes estimates the memory needed to decode and resize the image.
	decodeBytes int64
	orientation uint16
}

// readImageHeader identifies content by its bytes, and refuses what cannot be decoded within the limits.
func readImageHeader(content []byte) (imageHeader, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return imageHeader{}, errUnreadableImage
	}
	if max(config.Width, config.Height) > maxSidePixels || config.Width*config.Height > maxPixelCount {
		return imageHeader{}, errTooManyPixels
	}

	var header imageHeader
	var bytesPerPixel float64
	switch format {
	case "jpeg":
		bytesPerPixel, header.orientation = scanJPEGSegments(content)
	case "png", "webp":
		// Interlaced PNG and lossless WebP hold up to two copies of the pixels.
		bytesPerPixel = 2 * getBytesPerPixel(config.ColorModel)
	default:
		return imageHeader{}, errUnreadableImage
	}

	// Resizing scales the width first, into a 4-byte image of the source's height.
	resizeBytes := 4 * min(config.Width, config.Height) * min(max(config.Width, config.Height), fullSidePixels)
	header.decodeBytes = int64(bytesPerPixel*float64(config.Width*config.Height)) + int64(resizeBytes)
	if header.decodeBytes > maxDecodeBytes {
		return imageHeader{}, errTooManyPixels
	}
	return header, nil
}

func getBytesPerPixel(model color.Model) float64 {
	switch model {
	case color.RGBA64Model, color.NRGBA64Model, color.Gray16Model:
		return 8
	default:
		return 4
	}
}
