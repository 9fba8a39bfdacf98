import { screen } from '@testing-library/react-native';

import {
  buildPage,
  buildProfessionalUser,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildEscrow } from '../../testing/buildEscrow';
import { HistoryScreen } from './HistoryScreen';

function renderHistory(user) {
  return renderScreen(HistoryScreen, {
    user,
    responses: {
      'GET /escrows': buildPage([buildEscrow()]),
      'GET /jobs': buildPage([]),
      'GET /orders': buildPage([]),
    },
  });
}

test('a payment opens its receipt', async () => {
  const { getCurrentRoute } = await renderHistory();

  await pressButton(/To Chinedu Okafor/);

  expect(getCurrentRoute()).toEqual({ name: 'Receipt', params: { escrowId: 'escrow-1' } });
});

test.each([
  ['Jobs', 'professional', 'GET /jobs'],
  ['Orders', 'client', 'GET /orders'],
])("%s lists an artisan's finished work on the %s side", async (label, side, route) => {
  const { server } = await renderHistory(buildProfessionalUser());

  await pressControl('radio', label);

  await screen.findByText(/No finished/);
  expect(server.getRequests(route)[0].query).toEqual({ side, state: 'finished' });
});
