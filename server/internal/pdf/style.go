package pdf

// Lengths are millimetres on an A4 page.
const (
	pageWidth     = 210.0
	pageMargin    = 18.0
	contentWidth  = pageWidth - 2*pageMargin
	contentTop    = 38.0
	contentBottom = 274.0
	footerTop     = 280.0
	blockGap      = 6.0
	cornerRadius  = 2.5
)

// color is 0xRRGGBB. The values are those of the app's theme.
type color int

const (
	colorPrimary       color = 0xC8440B
	colorText          color = 0x16181D
	colorSecondaryText color = 0x5F6672
	colorBorder        color = 0xE1E4EA
	colorBackground    color = 0xF6F7FA
	colorSurface       color = 0xFFFFFF
)

func (c color) splitChannels() (red, green, blue int) {
	return int(c >> 16), int(c >> 8 & 0xFF), int(c & 0xFF)
}

// Tone is a text colour on its tint.
type Tone struct {
	text, tint color
}

// The tones of figures and notices.
var (
	ToneNeutral = Tone{colorText, colorBackground}
	ToneEscrow  = Tone{0x0B6E70, 0xE3F4F4}
	ToneSuccess = Tone{0x11734A, 0xE5F6ED}
	ToneDanger  = Tone{0xB42336, 0xFDEBED}
)

type textStyle struct {
	// size is in points.
	size       float64
	lineHeight float64
	isBold     bool
	color      color
}

var (
	styleTitle   = textStyle{size: 19, lineHeight: 8.4, isBold: true, color: colorText}
	styleHeading = textStyle{size: 12.5, lineHeight: 6, isBold: true, color: colorText}
	styleStrong  = textStyle{size: 10, lineHeight: 4.8, isBold: true, color: colorText}
	styleBody    = textStyle{size: 10, lineHeight: 4.8, color: colorText}
	styleCaption = textStyle{size: 8.5, lineHeight: 4.4, color: colorSecondaryText}
)

func (s textStyle) applyTone(tone Tone) textStyle {
	s.color = tone.text
	return s
}
