package pdf

import (
	"cmp"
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
	// fpdf draws a combining tone mark at a fixed height, too low for a capital. These equivalent
	// spellings use the font's accented capital and combine the dot below instead.
	capitalToneReplacer = strings.NewReplacer(
		"Ọ\u0300", "Ò\u0323", "Ọ\u0301", "Ó\u0323", "Ẹ\u0300", "È\u0323", "Ẹ\u0301", "É\u0323",
		"Ị\u0300", "Ì\u0323", "Ị\u0301", "Í\u0323", "Ụ\u0300", "Ù\u0323", "Ụ\u0301", "Ú\u0323")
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
	}, capitalToneReplacer.Replace(norm.NFC.String(text)))
	return strings.Join(strings.Fields(printable), " ")
}

// textBox is text in a column of the page.
type textBox struct {
	text           string
	style          textStyle
	left, width    float64
	isRightAligned bool
}

// splitLines selects the font of box and wraps its text. fpdf's SplitText breaks at every combining mark, as in "ọ̀".
func (d *Document) splitLines(box textBox) (lines []string) {
	d.canvas.SetFont(fontFamily, lo.Ternary(box.style.isBold, "B", ""), box.style.size)
	for text := sanitizeText(box.text); text != ""; {
		endOffset := d.findLineEnd(text, box.width)
		lines = append(lines, text[:endOffset])
		text = strings.TrimSpace(text[endOffset:])
	}
	return lines
}

// findLineEnd returns the offset of the last space within width, or else of the first rune that does not fit.
func (d *Document) findLineEnd(text string, width float64) int {
	spaceOffset := 0
	for offset, character := range text {
		if character == ' ' {
			spaceOffset = offset
		}
		if width -= d.canvas.GetStringWidth(string(character)); width < 0 && offset > 0 {
			return cmp.Or(spaceOffset, offset)
		}
	}
	return len(text)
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
