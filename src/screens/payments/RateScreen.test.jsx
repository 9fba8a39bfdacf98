import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderScreen } from '../../testing';
import { RateScreen } from './RateScreen';

const REVIEW_ROUTE = 'POST /orders/order-1/reviews';

function renderRateScreen() {
  return renderScreen(RateScreen, {
    params: { refType: 'order', refId: 'order-1', subjectName: 'Yaba Cement Depot' },
    responses: { [REVIEW_ROUTE]: { id: 'review-1' } },
  });
}

test('asks for a star before sending', async () => {
  await renderRateScreen();

  await pressButton('Send rating');

  expect(await screen.findByText('Tap a star to rate.')).toBeOnTheScreen();
});

test('sends the stars and the review', async () => {
  const { server } = await renderRateScreen();

  await pressControl('radio', '4 stars');
  await fillField('Review (optional)', ' Came on time. ');
  await pressButton('Send rating');

  await screen.findByText('Thank you for your rating.');
  expect(server.getRequests(REVIEW_ROUTE)[0].body).toEqual({ stars: 4, text: 'Came on time.' });
});

test('goes back once the rating is sent', async () => {
  const { getCurrentRoute } = await renderRateScreen();

  await pressControl('radio', '4 stars');
  await pressButton('Send rating');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});
