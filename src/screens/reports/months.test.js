import { getRecentRange, setRangeEnd, setRangeStart } from './months';

const RANGE = { from: '2026-08', to: '2027-01' };

afterEach(() => {
  jest.useRealTimers();
});

test('ends a recent range in the current Lagos month', () => {
  jest.useFakeTimers({ now: new Date('2027-01-31T23:30:00Z') });

  expect(getRecentRange(3)).toEqual({ from: '2026-12', to: '2027-02' });
});

test.each([
  ['keeps a valid end', '2026-10', '2027-01'],
  ['moves an end that would come first', '2027-03', '2027-03'],
  ['moves an end beyond 24 months', '2024-01', '2025-12'],
])('setRangeStart %s', (_, from, expectedTo) => {
  expect(setRangeStart(RANGE, from)).toEqual({ from, to: expectedTo });
});

test.each([
  ['moves a start that would come last', '2026-05', '2026-05'],
  ['moves a start beyond 24 months', '2028-12', '2027-01'],
])('setRangeEnd %s', (_, to, expectedFrom) => {
  expect(setRangeEnd(RANGE, to)).toEqual({ from: expectedFrom, to });
});
