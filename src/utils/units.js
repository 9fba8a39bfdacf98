import { formatQuantity } from './quantity';

const PLURALS_BY_UNIT = new Map([
  ['bag', 'bags'],
  ['piece', 'pieces'],
  ['length', 'lengths'],
  ['tonne', 'tonnes'],
  ['metre', 'metres'],
  ['litre', 'litres'],
  ['sheet', 'sheets'],
  ['roll', 'rolls'],
  ['carton', 'cartons'],
  ['bucket', 'buckets'],
  ['bundle', 'bundles'],
  ['pack', 'packs'],
  ['set', 'sets'],
  ['trip', 'trips'],
  ['kg', 'kg'],
  ['box', 'boxes'],
  ['tin', 'tins'],
  ['drum', 'drums'],
  ['gallon', 'gallons'],
  ['square metre', 'square metres'],
  ['yard', 'yards'],
  ['foot', 'feet'],
]);

export const COMMON_UNITS = [...PLURALS_BY_UNIT.keys()];

/** `1 bag`, `2.5 tonnes`. Any other unit is shown as the user typed it. */
export function formatUnitQuantity(qty, unit) {
  const pluralUnit = PLURALS_BY_UNIT.get(unit.toLowerCase()) ?? unit;
  // Without the sign, 5 of `50kg bag` would read as one number.
  const separator = /^\d/.test(unit) ? ' × ' : ' ';
  return `${formatQuantity(qty)}${separator}${qty === 1 ? unit : pluralUnit}`;
}

/** Ignores case and a plural `s`, as the server does when it decides that a quote is complete. */
export function isSameUnit(unit, otherUnit) {
  const normalizeUnit = text => text.toLowerCase().replace(/s$/, '');
  return normalizeUnit(unit) === normalizeUnit(otherUnit);
}
