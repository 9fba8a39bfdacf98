import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing';
import { buildHome } from '../../testing/buildHome';
import { buildInvitation } from '../../testing/buildPortfolio';
import { renderApp } from '../../testing/renderApp';

function renderHomeWithTasks(taskCount) {
  const tasks = Array.from({ length: taskCount }, (_, index) => ({
    kind: 'confirm_work',
    title: `Job ${index + 1}`,
    link: `ulofix://jobs/job-${index + 1}`,
  }));
  return renderApp({ responses: { 'GET /home': buildHome({ tasks }) } });
}

test('lists the first three tasks', async () => {
  await renderHomeWithTasks(5);

  expect(await screen.findAllByText(/^Job \d$/)).toHaveLength(3);
});

test('lists every task on request', async () => {
  await renderHomeWithTasks(5);

  await pressButton(/^Show all 5/);

  expect(screen.getAllByText(/^Job \d$/)).toHaveLength(5);
});

test('removes an invitation once it is accepted', async () => {
  const { server } = await renderApp({
    responses: {
      'GET /home': buildHome({ invitations: [buildInvitation()] }),
      'POST /invitations/invitation-1/accept': buildInvitation({ status: 'accepted' }),
    },
  });
  await screen.findByText('Mainland Estates');
  server.setResponse('GET /home', buildHome());

  await pressButton('Accept');

  await waitFor(() => expect(screen.queryByText('Mainland Estates')).not.toBeOnTheScreen());
});
