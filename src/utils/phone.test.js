import { formatPhoneNumber } from './phone';

test.each([
  ['+2348031234567', '0803 123 4567'],
  ['+447700900123', '+447700900123'],
  ['', ''],
])('formats %j as %j', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
