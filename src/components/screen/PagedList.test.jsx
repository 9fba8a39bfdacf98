import { act, screen } from '@testing-library/react-native';

import { usePagedQuery } from '../../api/queries';
import {
  buildErrorResponse,
  buildPage,
  createFakePlatform,
  pressButton,
  renderScreen,
} from '../../testing';
import { AppText } from '../AppText';
import { PagedList } from './PagedList';

const FIRST_ITEM = { id: 'first' };

function ListScreen() {
  const query = usePagedQuery({ queryKey: ['jobs'], url: '/jobs' });
  return (
    <PagedList
      query={query}
      empty={{ icon: 'toolbox', title: 'No jobs yet' }}
      renderItem={({ item }) => <AppText>{item.id}</AppText>}
    />
  );
}

function renderList(response, platform) {
  return renderScreen(ListScreen, { platform, responses: { 'GET /jobs': response } });
}

async function renderAndRefetch(refetchResponse) {
  const { server, platform } = await renderList(buildPage([FIRST_ITEM]));
  await screen.findByText('first');
  server.setResponse('GET /jobs', refetchResponse);
  await act(async () => platform.network.setOnline(false));
  await act(async () => platform.network.setOnline(true));
}

test('loads the next page with the cursor of the last', async () => {
  await renderList(({ query }) =>
    query.cursor === 'cursor-2'
      ? buildPage([{ id: 'second' }])
      : buildPage([FIRST_ITEM], 'cursor-2'),
  );

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('shows the empty state when there are no items', async () => {
  await renderList(buildPage([]));

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderList(buildErrorResponse(500));
  await screen.findByText('Could not load this');
  server.setResponse('GET /jobs', buildPage([FIRST_ITEM]));

  await pressButton('Try again');

  expect(await screen.findByText('first')).toBeOnTheScreen();
});

test('says so when offline with nothing cached', async () => {
  const platform = createFakePlatform();
  platform.network.setOnline(false);

  await renderList(buildPage([FIRST_ITEM]), platform);

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

test('keeps the rows, with a warning, when a refetch fails', async () => {
  await renderAndRefetch(buildErrorResponse(500));

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('hides the rows once the user has lost access', async () => {
  await renderAndRefetch(buildErrorResponse(404));

  await screen.findByText('Not available');
  expect(screen.queryByText('first')).toBeNull();
});
