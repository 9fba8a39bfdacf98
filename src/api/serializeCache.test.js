import {
  MAX_PERSISTED_CHARACTER_COUNT,
  MAX_PERSISTED_QUERY_COUNT,
  serializeCache,
} from './serializeCache';

function serializeStates(states) {
  const queries = states.map((state, index) => ({ state: { dataUpdatedAt: index, ...state } }));
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));
  return clientState.queries.map(query => query.state);
}

test('drops the oldest query past the count limit', () => {
  const states = Array.from({ length: MAX_PERSISTED_QUERY_COUNT + 1 }, (_, data) => ({ data }));

  const actual = serializeStates(states).map(state => state.data);

  expect(actual).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  expect(actual).not.toContain(0);
});

test('keeps only the first pages of a list', () => {
  const [actual] = serializeStates([{ data: { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] } }]);

  expect(actual.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});

test('skips a query that exceeds the size limit and keeps the rest', () => {
  const actual = serializeStates([
    { data: 'small' },
    { data: 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT) },
  ]);

  expect(actual.map(state => state.data)).toEqual(['small']);
});

test('keeps the data of a query whose refetch failed', () => {
  const [actual] = serializeStates([{ data: 'cached', status: 'error', error: { status: 500 } }]);

  expect(actual).toMatchObject({ data: 'cached', status: 'success', error: null });
});

test('drops the data of a record that the user may no longer see', () => {
  expect(serializeStates([{ data: 'cached', status: 'error', error: { status: 404 } }])).toEqual(
    [],
  );
});
