package testimage

import (
	"bytes"
	"encoding/binary"
	"slices"
)

const (
	blockSidePixels = 16
	// scanHeaderBytes is the marker and the header of a scan with three components.
	scanHeaderBytes = 14
)

var (
	frameMarker = []byte{0xFF, 0xC0}
	scanMarker  = []byte{0xFF, 0xDA}
	endMarker   = []byte{0xFF, 0xD9}
	// greyBlock is 16 × 16 pixels whose coefficients are all zero, in the standard Huffman codes.
	greyBlock = []byte{0x28, 0xA2, 0x8A, 0x00}
)

// NewFlatJPEG returns a grey colour JPEG. It repeats one encoded block,
// because encoding 50 megapixels is slow under the race detector.
func NewFlatJPEG(width, height int) []byte {
	header := NewNoiseJPEG(blockSidePixels, blockSidePixels, 50)
	header = header[:bytes.Index(header, scanMarker)+scanHeaderBytes]
	_, frame, _ := bytes.Cut(header, frameMarker)
	binary.BigEndian.PutUint16(frame[3:], uint16(height))
	binary.BigEndian.PutUint16(frame[5:], uint16(width))

	blockCount := countBlocks(width) * countBlocks(height)
	return slices.Concat(header, bytes.Repeat(greyBlock, blockCount), endMarker)
}

// MarkProgressive returns content with a progressive frame header. Only its header stays valid.
func MarkProgressive(content []byte) []byte {
	return bytes.Replace(content, frameMarker, []byte{0xFF, 0xC2}, 1)
}

func countBlocks(sidePixels int) int { return (sidePixels + blockSidePixels - 1) / blockSidePixels }
