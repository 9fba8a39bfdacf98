// Whole digits are either ungrouped or in groups of exactly three, so `12,5` does not match.
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;

/**
 * Parses decimal text into an integer scaled by 10^decimalPlaces, without floating-point arithmetic.
 * @returns {number | null} null when text is ambiguous, too precise or not a safe integer.
 */
export function parseScaledInteger(text, decimalPlaces) {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, wholeDigits, fractionDigits = ''] = match;
  if (fractionDigits.length > decimalPlaces) {
    return null;
  }
  const value = Number(wholeDigits.replace(/\D/g, '') + fractionDigits.padEnd(decimalPlaces, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Formats an integer with thousands separators. `Intl` output differs between Android and iOS. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a non-negative integer scaled by 10^decimalPlaces, with every decimal place. */
export function formatScaledInteger(value, decimalPlaces) {
  const digits = String(value).padStart(decimalPlaces + 1, '0');
  return `${formatInteger(digits.slice(0, -decimalPlaces))}.${digits.slice(-decimalPlaces)}`;
}
