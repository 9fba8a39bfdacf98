import { formatScaledInteger, parseScaledInteger } from './decimal';

/** @returns {number | null} thousandths, or null when text is not an unambiguous quantity. */
export function parseQuantity(text) {
  return parseScaledInteger(text, 3);
}

/** Converts the API's `qty`, which has at most 3 decimals, to integer thousandths. */
function toThousandths(qty) {
  return Math.round(qty * 1000);
}

/** Formats the API's `qty` without trailing zeros: `2`, `2.5`, `1,200`. */
export function formatQuantity(qty) {
  return formatScaledInteger(toThousandths(qty), 3).replace(/\.?0{1,3}$/, '');
}
