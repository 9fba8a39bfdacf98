package pdf

import (
	"bytes"
	"crypto/rand"

	"codeberg.org/go-pdf/fpdf"
	"github.com/samber/lo"
)

const (
	photoWidth  = 36.0
	photoHeight = 30.0
	photoGap    = 2.5
	labelWidth  = 26.0
)

// Card is a titled list of fields, with photos on its right.
type Card struct {
	Title, Subtitle string
	Fields          []Field
	Photos          []Photo
}

// Photo is a JPEG, cropped to a fixed frame, above its caption.
type Photo struct {
	Caption string
	Content []byte
}

// AddCard adds card above a rule.
func (d *Document) AddCard(card Card) {
	photosLeft := pageWidth - pageMargin - float64(len(card.Photos))*(photoWidth+photoGap) + photoGap
	rows := card.buildRows(photosLeft - columnGap - pageMargin)
	height := lo.SumBy(rows, func(row []textBox) float64 { return d.measureText(row...) })
	if len(card.Photos) > 0 {
		height = max(height, photoHeight+styleCaption.lineHeight)
	}
	d.reserveHeight(height + panelPadding)

	rowTop := d.top
	for _, row := range rows {
		rowTop = d.drawText(rowTop, row...)
	}
	for index, photo := range card.Photos {
		d.drawPhoto(photo, photosLeft+float64(index)*(photoWidth+photoGap))
	}
	d.drawRule(d.top + height + panelPadding)
	d.top += height + 2*panelPadding
}

func (c Card) buildRows(width float64) [][]textBox {
	rows := [][]textBox{
		{{text: c.Title, style: styleStrong, left: pageMargin, width: width}},
		{{text: c.Subtitle, style: styleCaption, left: pageMargin, width: width}},
	}
	for _, field := range c.Fields {
		rows = append(rows, []textBox{
			{text: field.Label, style: styleCaption, left: pageMargin, width: labelWidth},
			{text: field.Value, style: styleCaption.applyTone(ToneNeutral), left: pageMargin + labelWidth, width: width - labelWidth},
		})
	}
	return rows
}

func (d *Document) drawPhoto(photo Photo, left float64) {
	imageName, options := rand.Text(), fpdf.ImageOptions{ImageType: "JPEG", AllowNegativePosition: true}
	image := d.canvas.RegisterImageOptionsReader(imageName, options, bytes.NewReader(photo.Content))
	// Render returns the error.
	if d.canvas.Err() {
		return
	}
	scale := max(photoWidth/image.Width(), photoHeight/image.Height())
	width, height := image.Width()*scale, image.Height()*scale
	d.canvas.ClipRoundedRect(left, d.top, photoWidth, photoHeight, cornerRadius, false)
	d.canvas.ImageOptions(imageName, left+(photoWidth-width)/2, d.top+(photoHeight-height)/2, width, height, false, options, 0, "")
	d.canvas.ClipEnd()
	d.drawText(d.top+photoHeight+photoGap/2, textBox{text: photo.Caption, style: styleCaption, left: left, width: photoWidth})
}
