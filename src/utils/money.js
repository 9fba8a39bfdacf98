import { formatScaledInteger, parseScaledInteger } from './decimal';

export const MIN_PRICE_KOBO = 100;
export const MAX_PRICE_KOBO = 10_000_000_000;

const CURRENCY_PREFIX = /^\s*(₦|NGN|N|#)/i;

/** Formats 1300000 as `₦13,000.00`. */
export function formatNaira(kobo) {
  return `${kobo < 0 ? '-' : ''}₦${formatScaledInteger(Math.abs(kobo), 2)}`;
}

/** Formats kobo as the text of an amount field: `12,500` or `19.99`. */
export function formatAmountInput(kobo) {
  return formatScaledInteger(kobo, 2).replace(/\.00$/, '');
}

/** @returns {number | null} kobo, or null when text is not an unambiguous naira amount. */
export function parseAmount(text) {
  return parseScaledInteger(text.replace(CURRENCY_PREFIX, ''), 2);
}

/** Multiplies and rounds half up to kobo, as the server does. The product can exceed 2^53. */
export function calculateLineTotal(quantityThousandths, unitKobo) {
  return Number((BigInt(quantityThousandths) * BigInt(unitKobo) + 500n) / 1000n);
}
