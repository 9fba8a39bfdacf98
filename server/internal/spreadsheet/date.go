package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"ulofix/server/internal/calendar"
)

// Serial numbers outside about 1970 to 2100 are more probably a year or an amount than a date.
const (
	minDateSerial = 25_000
	maxDateSerial = 73_000
)

var (
	weekdayPattern = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]*`)
	// timeOfDayPattern allows a time zone only at midnight, since at other times the date depends on the zone.
	timeOfDayPattern = regexp.MustCompile(`[ t](\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?|00:00:00(\.0+)?(z|[+-]\d\d:?\d\d))$`)
	ordinalPattern   = regexp.MustCompile(`(\d)(st|nd|rd|th)\b( of\b)?`)

	dateLayouts = []string{
		"2 1 2006", "2 1 06", "2006 1 2", "20060102",
		"2 Jan 2006", "2 Jan 06", "2 January 2006", "2 January 06", "2Jan2006", "Jan 2 2006", "January 2 2006",
	}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
)

// ParseDate reads the cell as a date. An all-numeric date has its day first, unless it starts with a full year.
func (c Cell) ParseDate() (calendar.Date, error) {
	serial, err := strconv.ParseFloat(lo.CoalesceOrEmpty(c.number, c.Text), 64)
	if err == nil && serial >= minDateSerial && serial <= maxDateSerial {
		instant, err := excelize.ExcelDateToTime(serial, c.uses1904Dates)
		return calendar.NewDate(instant.Date()), err
	}
	if date, ok := c.matchLayouts(dateLayouts); ok {
		return date, nil
	}
	if c.IsMonthFirstDate() {
		return calendar.Date{}, c.NewError("has the month first. Put the day first, like 31/01/2027.")
	}
	return calendar.Date{}, c.NewError("is not a date. Write it like 31/01/2027 or 31 Jan 2027.")
}

// IsMonthFirstDate reports whether the cell is a date only with its month first, such as 12/31/2027.
func (c Cell) IsMonthFirstDate() bool {
	_, isDayFirst := c.matchLayouts(dateLayouts)
	_, isMonthFirst := c.matchLayouts(monthFirstLayouts)
	return isMonthFirst && !isDayFirst
}

// IsReversibleDate reports whether the cell would be another date with its month first, such as 01/02/2027.
func (c Cell) IsReversibleDate() bool {
	dayFirst, isDayFirst := c.matchLayouts(dateLayouts)
	monthFirst, isMonthFirst := c.matchLayouts(monthFirstLayouts)
	return isDayFirst && isMonthFirst && dayFirst != monthFirst
}

// matchLayouts never matches a real date cell, whose Text follows the workbook's format.
func (c Cell) matchLayouts(layouts []string) (calendar.Date, bool) {
	if c.number != "" {
		return calendar.Date{}, false
	}
	text := weekdayPattern.ReplaceAllString(strings.ToLower(c.Text), "")
	text = ordinalPattern.ReplaceAllString(timeOfDayPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Replace(FoldWords(text), "sept ", "sep ", 1)
	for _, layout := range layouts {
		if instant, err := time.Parse(layout, text); err == nil {
			return calendar.NewDate(instant.Date()), true
		}
	}
	return calendar.Date{}, false
}
