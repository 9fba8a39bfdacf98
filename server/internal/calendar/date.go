// Package calendar provides plain dates, and the Africa/Lagos day in which an instant falls.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Lagos is West Africa Time, which has no daylight saving.
var Lagos = time.FixedZone("WAT", 60*60)

// Date is a calendar date with no time of day. Dates are comparable with ==.
type Date struct {
	midnightUTC time.Time
}

// NewDate returns the given date, normalizing out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// GetLagosDate returns the date in Africa/Lagos at instant.
func GetLagosDate(instant time.Time) Date {
	return NewDate(instant.In(Lagos).Date())
}

// ParseDate reads text in the form YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return NewDate(parsed.Date()), nil
}

// GetStartInstant returns the instant at which d begins in Africa/Lagos.
func (d Date) GetStartInstant() time.Time {
	year, month, day := d.midnightUTC.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Lagos)
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.midnightUTC.AddDate(0, 0, dayCount).Date())
}

// AddMonths returns the date monthCount months after d, clamped to that month's last day.
func (d Date) AddMonths(monthCount int) Date {
	year, month, day := d.midnightUTC.Date()
	month += time.Month(monthCount)
	lastDay := NewDate(year, month+1, 0).midnightUTC.Day()
	return NewDate(year, month, min(day, lastDay))
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.midnightUTC.After(other.midnightUTC) }

// Format formats d with a layout of package time.
func (d Date) Format(layout string) string { return d.midnightUTC.Format(layout) }

// FormatLong returns d as users see it, such as "1 November 2027".
func (d Date) FormatLong() string { return d.Format("2 January 2006") }

// String returns d in the form YYYY-MM-DD.
func (d Date) String() string { return d.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := ParseDate(string(text))
	*d = parsed
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.midnightUTC, nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*d = NewDate(instant.Date())
	return nil
}
