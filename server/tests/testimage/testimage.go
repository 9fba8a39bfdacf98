// Package testimage generates the image files that upload tests send.
package testimage

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"math/rand/v2"
	"slices"

	"github.com/samber/lo"
)

// GPSMarker is text in the GPS directory that AddEXIF writes.
const GPSMarker = "6.5095N 3.3711E"

// NewNoiseJPEG returns a JPEG that compresses badly. Its left half is dark and its right half is light.
func NewNoiseJPEG(width, height, quality int) []byte {
	source := image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420)
	random := rand.NewChaCha8([32]byte{})
	for _, plane := range [][]byte{source.Y, source.Cb, source.Cr} {
		lo.Must(random.Read(plane))
	}
	for index := range source.Y {
		source.Y[index] /= 2
		if index%width >= width/2 {
			source.Y[index] += 128
		}
	}
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, source, &jpeg.Options{Quality: quality}))
	return content.Bytes()
}

type tiffEntry struct {
	Tag, Type    uint16
	Count, Value uint32
}

// AddEXIF returns the JPEG content with an orientation tag and a GPS directory.
func AddEXIF(content []byte, orientation uint32) []byte {
	const (
		orientationTag, gpsDirectoryTag, gpsAreaTag      = 0x0112, 0x8825, 0x001C
		shortType, longType, undefinedType               = 3, 4, 7
		directoryOffset, gpsDirectoryOffset, valueOffset = 8, 38, 56
	)
	segment := []byte("Exif\x00\x00II*\x00")
	for _, field := range []any{
		uint32(directoryOffset),
		uint16(2), tiffEntry{orientationTag, shortType, 1, orientation}, tiffEntry{gpsDirectoryTag, longType, 1, gpsDirectoryOffset}, uint32(0),
		uint16(1), tiffEntry{gpsAreaTag, undefinedType, uint32(len(GPSMarker)), valueOffset}, uint32(0),
		[]byte(GPSMarker),
	} {
		segment = lo.Must(binary.Append(segment, binary.LittleEndian, field))
	}
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(segment)+2))
	return slices.Concat(content[:2], segmentHeader, segment, content[2:])
}
