package pdf

import (
	_ "embed"
	"strings"
	"sync"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const fontFamily = "LiberationSans"

var (
	//go:embed fonts/LiberationSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/LiberationSans-Bold.ttf
	boldFont []byte

	getParsedFont = sync.OnceValue(func() *sfnt.Font { return lo.Must(sfnt.Parse(regularFont)) })
)

// sanitizeText returns text as one line of runes that the font has, because fpdf panics on some others.
// A missing letter becomes "?", and a missing symbol, such as an emoji, is dropped.
func sanitizeText(text string) string {
	var buffer sfnt.Buffer
	printable := strings.Map(func(character rune) rune {
		glyphIndex, _ := getParsedFont().GlyphIndex(&buffer, character)
		switch {
		case unicode.IsSpace(character), glyphIndex != 0 && unicode.IsGraphic(character):
			return character
		case unicode.IsLetter(character), unicode.IsNumber(character):
			return '?'
		default:
			return -1
		}
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(printable), " ")
}

// textBox is text in a column of the page.
type textBox struct {
	text           string
	style          textStyle
	left, width    float64
	isRightAligned bool
}

func (d *Document) splitLines(box textBox) []string {
	d.canvas.SetFont(fontFamily, lo.Ternary(box.style.isBold, "B", ""), box.style.size)
	return d.canvas.SplitText(sanitizeText(box.text), box.width)
}

// measureText returns the height of the tallest of boxes.
func (d *Document) measureText(boxes ...textBox) float64 {
	return lo.Max(lo.Map(boxes, func(box textBox, _ int) float64 {
		return float64(len(d.splitLines(box))) * box.style.lineHeight
	}))
}

// drawText draws boxes side by side from top, and returns where the tallest ends.
func (d *Document) drawText(top float64, boxes ...textBox) (bottom float64) {
	bottom = top
	for _, box := range boxes {
		d.canvas.SetTextColor(box.style.color.splitChannels())
		d.canvas.SetXY(box.left, top)
		for _, line := range d.splitLines(box) {
			d.canvas.CellFormat(box.width, box.style.lineHeight, line, "", 2, lo.Ternary(box.isRightAligned, "R", "L"), false, 0, "")
		}
		bottom = max(bottom, d.canvas.GetY())
	}
	return bottom
}
