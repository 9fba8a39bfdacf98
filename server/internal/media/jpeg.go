package media

import (
	"bytes"
	"encoding/binary"
	"slices"
)

// JPEG markers (ITU-T T.81, table B.1).
const (
	markerPrefix           = 0xFF
	markerBaselineFrame    = 0xC0
	markerExtendedFrame    = 0xC1
	markerProgressiveFrame = 0xC2
	markerFirstRestart     = 0xD0
	markerStartOfScan      = 0xDA
	markerEXIF             = 0xE1
)

const (
	// maxJPEGBytesPerPixel is the cost of a progressive CMYK image, the most expensive kind.
	maxJPEGBytesPerPixel = 24
	exifOrientationTag   = 0x0112
	exifEntryBytes       = 12
)

// scanJPEGSegments reads what image.DecodeConfig does not report: the decoder's memory for each
// pixel, and the EXIF orientation. It assumes the highest cost if it cannot reach the frame header.
func scanJPEGSegments(content []byte) (bytesPerPixel float64, orientation uint16) {
	bytesPerPixel = maxJPEGBytesPerPixel
	for rest := content[2:]; len(rest) >= 4 && rest[0] == markerPrefix && isHeaderMarker(rest[1]); {
		marker, end := rest[1], 2+int(binary.BigEndian.Uint16(rest[2:]))
		if end < 4 || end > len(rest) {
			break
		}
		switch payload := rest[4:end]; marker {
		case markerBaselineFrame, markerExtendedFrame, markerProgressiveFrame:
			bytesPerPixel = calculateFrameBytesPerPixel(payload, marker == markerProgressiveFrame)
		case markerEXIF:
			if tiff, isEXIF := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); isEXIF {
				orientation = readEXIFOrientation(tiff)
			}
		}
		rest = rest[end:]
	}
	return bytesPerPixel, orientation
}

// isHeaderMarker reports whether marker starts a segment that has a length and precedes the pixel data.
func isHeaderMarker(marker byte) bool {
	return marker >= markerBaselineFrame && marker < markerFirstRestart || marker > markerStartOfScan && marker < markerPrefix
}

func calculateFrameBytesPerPixel(frame []byte, isProgressive bool) float64 {
	const componentOffset, componentBytes, cmykComponentCount = 6, 3, 4

	// The second byte of each component holds its horizontal and vertical sampling factors.
	componentCount, sampleCount, pixelCount := 0, 0, 1
	for index := componentOffset + 1; index < len(frame); index += componentBytes {
		componentSampleCount := int(frame[index]>>4) * int(frame[index]&0x0F)
		componentCount++
		sampleCount += componentSampleCount
		pixelCount = max(pixelCount, componentSampleCount)
	}

	bytesPerPixel := float64(sampleCount) / float64(pixelCount)
	if isProgressive {
		bytesPerPixel *= 5 // The decoder also keeps an int32 coefficient for each sample.
	}
	if componentCount == cmykComponentCount {
		bytesPerPixel += 4 // The decoder copies the planes into an interleaved image.
	}
	return bytesPerPixel
}

// readEXIFOrientation returns the orientation in the first directory of tiff, or zero.
func readEXIFOrientation(tiff []byte) uint16 {
	if len(tiff) < 8 {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entryCount, entries := int(order.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for entry := range slices.Chunk(entries[:min(len(entries), entryCount*exifEntryBytes)], exifEntryBytes) {
		if len(entry) == exifEntryBytes && order.Uint16(entry) == exifOrientationTag {
			return order.Uint16(entry[8:])
		}
	}
	return 0
}
