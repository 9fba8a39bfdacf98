import { getInitials } from './text';

test.each([
  ['Chief (Dr) Okafor', 'CO'],
  ['Eze & Sons Limited', 'ES'],
  [' ọlá ṣadé ', 'ỌṢ'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
