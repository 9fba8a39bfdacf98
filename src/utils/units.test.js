import { formatUnitQuantity } from './units';

test.each([
  [1, 'bag', '1 bag'],
  [2.5, 'Tonne', '2.5 tonnes'],
  [3, 'boxes', '3 boxes'],
  [5, '50kg bag', '5 × 50kg bag'],
])('formats %s of the unit %s as %s', (qty, unit, expected) => {
  expect(formatUnitQuantity(qty, unit)).toBe(expected);
});
