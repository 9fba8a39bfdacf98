/**
 * @typedef {object} LocationValue The value of a `LocationField`.
 * @property {string} address
 * @property {{ lat: number, lng: number } | null} point
 * @property {boolean} isPinned The point came from the user, not from matching the address.
 */

/** @type {LocationValue} */
export const EMPTY_LOCATION = { address: '', point: null, isPinned: false };

// About 5 km: a matched place is the centre of a neighbourhood, not of the address.
const SAME_AREA_DEGREES = 0.045;

/** Returns the field value of a saved record. */
export function toLocationValue({ address = '', lat, lng }) {
  const hasPoint = lat !== undefined;
  return { address, point: hasPoint ? { lat, lng } : null, isPinned: hasPoint };
}

/** Moves the point to the matched place, unless the user's more exact pin is in the same area. */
export function applyAddressMatch(location, { lat, lng }) {
  const { point, isPinned } = location;
  if (isPinned && Math.hypot(point.lat - lat, point.lng - lng) < SAME_AREA_DEGREES) {
    return location;
  }
  return { ...location, point: { lat, lng }, isPinned: false };
}
