import { calculateLineTotal, formatAmountInput, formatNaira, parseAmount } from './money';
import { formatQuantity, parseQuantity } from './quantity';

test.each([
  ['12,500', 1_250_000],
  ['₦12,500', 1_250_000],
  ['N12500', 1_250_000],
  ['NGN 12,500.00', 1_250_000],
  [' #12 500 ', 1_250_000],
  ['19.99', 1_999],
  ['.5', 50],
  ['100,000,000', 10_000_000_000],
])('parseAmount reads %j as %d kobo', (text, expectedKobo) => {
  expect(parseAmount(text)).toBe(expectedKobo);
});

test.each(['12,5', '12.500', '1.200,50', '0,500', '-5', '1e3', '.', '₦', '', '9'.repeat(20)])(
  'parseAmount refuses %j',
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);

test.each([
  [0, '₦0.00'],
  [5, '₦0.05'],
  [1_300_000, '₦13,000.00'],
  [-100_050, '-₦1,000.50'],
  [10_000_000_000, '₦100,000,000.00'],
])('formatNaira shows %d kobo as %s', (kobo, expected) => {
  expect(formatNaira(kobo)).toBe(expected);
});

test('formatAmountInput omits zero kobo only', () => {
  expect([1_250_000, 1_990].map(formatAmountInput)).toEqual(['12,500', '19.90']);
});

test.each([
  ['1.005', '1.00', 101],
  ['2.5', '333.33', 83_333],
  ['1.004', '1.00', 100],
  ['999.501', '99,999,999.99', 9_995_009_999_000],
])('the line total of %s × ₦%s is %d kobo', (quantity, price, expectedKobo) => {
  expect(calculateLineTotal(parseQuantity(quantity), parseAmount(price))).toBe(expectedKobo);
});

test.each(['1,5', '1.0005', 'two'])('parseQuantity refuses %j', text => {
  expect(parseQuantity(text)).toBeNull();
});

test('formatQuantity drops trailing decimal zeros only', () => {
  expect([2, 2.5, 1.005, 100, 1000].map(formatQuantity)).toEqual([
    '2',
    '2.5',
    '1.005',
    '100',
    '1,000',
  ]);
});
