package pdf

const (
	panelPadding = 4.0
	columnGap    = 4.0
	// headingClearance keeps a heading on the page of the block that follows it.
	headingClearance = 52.0
)

// Field is a value under its label.
type Field struct {
	Label, Value string
}

// Figure is a prominent one-line value under its label.
type Figure struct {
	Label, Value string
	Tone         Tone
}

// AddTitle adds the subject of the document.
func (d *Document) AddTitle(text string) { d.addText(text, styleTitle, blockGap) }

// AddHeading starts a section.
func (d *Document) AddHeading(text string) {
	d.top += blockGap / 3
	d.reserveHeight(headingClearance)
	d.addText(text, styleHeading, blockGap/3)
}

// AddNote adds a paragraph of small print.
func (d *Document) AddNote(text string) { d.addText(text, styleCaption, blockGap/2) }

func (d *Document) addText(text string, style textStyle, gapBelow float64) {
	box := buildFullWidthBox(text, style)
	d.reserveHeight(d.measureText(box))
	d.top = d.drawText(d.top, box) + gapBelow
}

// AddFields adds fields side by side.
func (d *Document) AddFields(fields ...Field) {
	var labels, values []textBox
	for index, field := range fields {
		left, width := calculateColumn(index, len(fields))
		labels = append(labels, textBox{text: field.Label, style: styleCaption, left: left, width: width})
		values = append(values, textBox{text: field.Value, style: styleBody, left: left, width: width})
	}
	d.reserveHeight(d.measureText(labels...) + d.measureText(values...))
	d.top = d.drawText(d.drawText(d.top, labels...), values...) + columnGap
}

// AddFigures adds figures side by side, each on a panel.
func (d *Document) AddFigures(figures ...Figure) {
	height := styleCaption.lineHeight + styleHeading.lineHeight + 2*panelPadding
	d.reserveHeight(height)
	for index, figure := range figures {
		left, width := calculateColumn(index, len(figures))
		d.drawPanel(figure.Tone, left, width, height)
		left, width = left+panelPadding, width-panelPadding
		labelBottom := d.drawText(d.top+panelPadding, textBox{text: figure.Label, style: styleCaption, left: left, width: width})
		d.drawText(labelBottom, textBox{text: figure.Value, style: styleHeading.applyTone(figure.Tone), left: left, width: width})
	}
	d.top += height + columnGap
}

func calculateColumn(index, columnCount int) (left, width float64) {
	stride := (contentWidth + columnGap) / float64(columnCount)
	return pageMargin + float64(index)*stride, stride - columnGap
}
