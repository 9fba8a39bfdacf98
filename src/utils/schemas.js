// Form field rules. Each schema takes the value that its field holds and outputs what the API takes.
import { z } from 'zod';

import { formatInteger, parseScaledInteger } from './decimal';
import { formatNaira, MAX_PRICE_KOBO, MIN_PRICE_KOBO, parseAmount } from './money';
import { parseQuantity } from './quantity';

const MAX_QUANTITY_THOUSANDTHS = 1_000_000_000;

export function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatInteger(maxLength)} characters.`);
}

export function createTextSchema(requiredMessage, maxLength) {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

/** Outputs kobo. */
export function createAmountSchema({
  minKobo = MIN_PRICE_KOBO,
  maxKobo = MAX_PRICE_KOBO,
  minMessage = `Enter at least ${formatNaira(minKobo)}.`,
  maxMessage = `Enter at most ${formatNaira(maxKobo)}.`,
} = {}) {
  const koboSchema = z.number('Enter an amount like 12,500 or 12.50.');
  return z
    .string()
    .trim()
    .min(1, 'Enter an amount.')
    .transform(parseAmount)
    .pipe(koboSchema.min(minKobo, minMessage).max(maxKobo, maxMessage));
}

export function createIntegerSchema({ min, max }) {
  const message = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}.`;
  return z
    .string()
    .transform(text => parseScaledInteger(text, 0))
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Outputs the API's `qty`. */
export const quantitySchema = z
  .string()
  .transform(parseQuantity)
  .pipe(
    z
      .number('Enter a quantity like 2 or 2.5.')
      .min(1, 'Enter a quantity above 0.')
      .max(MAX_QUANTITY_THOUSANDTHS, 'Enter at most 1,000,000.'),
  )
  .transform(thousandths => thousandths / 1000);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid email address.'));

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(72, 'Use at most 72 characters.');

export const dateSchema = z.iso.date('Choose a date.');

export const timeSchema = z.iso.time('Choose a time.');

/** For `LocationField`. Outputs `{ address, lat, lng }`. */
export function createLocationSchema({ isAddressRequired = true, isPointRequired = true } = {}) {
  return z
    .custom()
    .refine(({ address }) => !isAddressRequired || address.trim() !== '', 'Enter the address.')
    .refine(({ address }) => address.trim().length <= 300, 'Use at most 300 characters.')
    .refine(
      ({ point }) => !isPointRequired || Boolean(point),
      'Type the area, use your location or pick a point on the map.',
    )
    .transform(({ address, point }) => ({ address: address.trim(), ...point }));
}

/** For `PhotoField`. Outputs the media ids. */
export function createPhotoIdsSchema({ minCount = 1, minMessage = 'Add a photo.' } = {}) {
  const hasNoStatus = status => photos => photos.every(photo => photo.status !== status);
  return z
    .custom()
    .refine(photos => photos.length >= minCount, minMessage)
    .refine(hasNoStatus('failed'), 'Retry or remove the photo that did not upload.')
    .refine(hasNoStatus('uploading'), 'Wait for the upload to finish.')
    .transform(photos => photos.map(photo => photo.mediaId));
}
