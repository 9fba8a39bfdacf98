// Package pdf lays out A4 documents on the Ulofix letterhead.
package pdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"ulofix/server/internal/calendar"
)

// Document is a sequence of blocks, from the top down. A block never straddles two pages,
// except a table, which breaks between rows.
type Document struct {
	canvas          *fpdf.Fpdf
	kind, reference string
	issuedAt        time.Time
	// top is where the next block starts.
	top float64
}

// NewDocument returns a document whose every page shows kind, such as "Rent receipt", and reference.
func NewDocument(kind, reference string, issuedAt time.Time) *Document {
	canvas := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	// fpdf writes into a font's bytes while it subsets them.
	canvas.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	canvas.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	canvas.SetAutoPageBreak(false, 0)
	canvas.SetCellMargin(0)
	canvas.SetLineCapStyle("round")
	canvas.SetLineJoinStyle("round")
	canvas.SetTitle(kind+" "+reference, true)
	canvas.SetAuthor("Ulofix", true)
	canvas.SetLang("en-NG")
	canvas.SetCreationDate(issuedAt)

	document := &Document{canvas: canvas, kind: kind, reference: reference, issuedAt: issuedAt}
	document.addPage()
	return document
}

// Render numbers the pages and returns the file.
func (d *Document) Render() ([]byte, error) {
	for pageIndex := range d.canvas.PageCount() {
		d.canvas.SetPage(pageIndex + 1)
		d.drawFooter()
	}
	var content bytes.Buffer
	if err := d.canvas.Output(&content); err != nil {
		return nil, fmt.Errorf("render PDF %q %q: %w", d.kind, d.reference, err)
	}
	return content.Bytes(), nil
}

// reserveHeight starts a new page unless a block of height fits on this one.
func (d *Document) reserveHeight(height float64) (isNewPage bool) {
	if d.top+height <= contentBottom {
		return false
	}
	d.addPage()
	return true
}

func (d *Document) addPage() {
	const letterheadTop, wordmarkOffset = 16.0, 12.5
	d.canvas.AddPage()
	d.drawMark(pageMargin, letterheadTop)
	d.drawText(letterheadTop+1.4, textBox{text: "Ulofix", style: styleTitle, left: pageMargin + wordmarkOffset, width: contentWidth})
	kindBottom := d.drawText(letterheadTop, buildRightAlignedBox(d.kind, styleHeading))
	d.drawText(kindBottom, buildRightAlignedBox(d.reference, styleCaption))
	d.drawRule(contentTop - blockGap)
	d.top = contentTop
}

// drawMark draws the logo: a house with a check mark.
func (d *Document) drawMark(left, top float64) {
	d.canvas.TransformBegin()
	d.canvas.TransformTranslate(left, top)
	d.canvas.SetFillColor(colorPrimary.splitChannels())
	d.canvas.SetDrawColor(colorPrimary.splitChannels())
	d.canvas.SetLineWidth(0.9)
	d.canvas.Polygon([]fpdf.PointType{
		{X: 5.2, Y: 0.4}, {X: 10, Y: 4.4}, {X: 8.8, Y: 4.4}, {X: 8.8, Y: 9}, {X: 1.6, Y: 9}, {X: 1.6, Y: 4.4}, {X: 0.4, Y: 4.4},
	}, "FD")
	d.canvas.SetDrawColor(colorSurface.splitChannels())
	d.canvas.SetLineWidth(1.1)
	d.canvas.Line(3.4, 5.6, 4.7, 6.9)
	d.canvas.Line(4.7, 6.9, 7.1, 4.5)
	d.canvas.TransformEnd()
}

func (d *Document) drawFooter() {
	issued := d.issuedAt.In(calendar.Lagos).Format("2 January 2006 at 3:04 pm MST")
	d.drawRule(footerTop)
	d.drawText(footerTop+2,
		buildFullWidthBox("Ulofix · Repairs done. Money safe. · Issued "+issued, styleCaption),
		buildRightAlignedBox(fmt.Sprintf("Page %d of %d", d.canvas.PageNo(), d.canvas.PageCount()), styleCaption))
}

func (d *Document) drawRule(top float64) {
	d.canvas.SetDrawColor(colorBorder.splitChannels())
	d.canvas.SetLineWidth(0.2)
	d.canvas.Line(pageMargin, top, pageWidth-pageMargin, top)
}

func (d *Document) drawPanel(tone Tone, left, width, height float64) {
	d.canvas.SetFillColor(tone.tint.splitChannels())
	d.canvas.RoundedRect(left, d.top, width, height, cornerRadius, "1234", "F")
}

func buildFullWidthBox(text string, style textStyle) textBox {
	return textBox{text: text, style: style, left: pageMargin, width: contentWidth}
}

func buildRightAlignedBox(text string, style textStyle) textBox {
	return textBox{text: text, style: style, left: pageMargin, width: contentWidth, isRightAligned: true}
}
