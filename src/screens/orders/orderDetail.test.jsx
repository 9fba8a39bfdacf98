import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import { buildOrder, buildSupplierUser } from '../../testing/buildMaterials';
import { OrderDetailScreen } from './OrderDetailScreen';

function renderOrder(overrides, responses) {
  const order = buildOrder(overrides);
  return renderScreen(OrderDetailScreen, {
    user: order.viewer_side === 'professional' ? buildSupplierUser() : undefined,
    params: { orderId: order.id },
    responses: { 'GET /orders/order-1': order, ...responses },
  });
}

/** Renders the supplier's order in `status`, where `action` leads to `nextStatus`. */
async function renderSupplierOrder({ status, action, nextStatus }) {
  const route = `POST /orders/order-1/${action}`;
  const { server } = await renderOrder(
    { viewer_side: 'professional', status, allowed_actions: [action] },
    { [route]: buildOrder({ viewer_side: 'professional', status: nextStatus }) },
  );
  return { listRequestBodies: () => server.getRequests(route).map(request => request.body) };
}

test('the supplier dispatches a paid order', async () => {
  await renderSupplierOrder({ status: 'paid', action: 'dispatch', nextStatus: 'dispatched' });

  await pressButton('Mark as dispatched');
  await pressButton('Yes, dispatched');

  expect(await screen.findByText('On the way')).toBeOnTheScreen();
});

test('delivery requires a photo', async () => {
  const { listRequestBodies } = await renderSupplierOrder({
    status: 'dispatched',
    action: 'deliver',
    nextStatus: 'delivered',
  });

  await pressButton('Mark as delivered');
  await pressButton('Send to buyer');

  expect(await screen.findByText('Add a photo of the delivery.')).toBeOnTheScreen();
  expect(listRequestBodies()).toEqual([]);
});

describe('cancellation', () => {
  const CANCELLATION = { status: 'paid', action: 'cancel', nextStatus: 'cancelled' };

  test('names the refund and who receives it', async () => {
    await renderSupplierOrder(CANCELLATION);

    await pressButton('Cancel order');

    expect(screen.getByText(/₦50,000.00 goes back to Ada Obi/)).toBeOnTheScreen();
  });

  test('sends the reason', async () => {
    const { listRequestBodies } = await renderSupplierOrder(CANCELLATION);
    await pressButton('Cancel order');
    await fillField('Reason', 'Our lorry broke down.');

    await pressButton('Cancel and refund');

    await screen.findByText('Cancelled');
    expect(listRequestBodies()).toEqual([{ reason: 'Our lorry broke down.' }]);
  });
});

test('confirming receipt opens the rating of the supplier', async () => {
  const { getCurrentRoute } = await renderOrder(
    { status: 'delivered', allowed_actions: ['confirm'] },
    { 'POST /orders/order-1/confirm': buildOrder({ status: 'received' }) },
  );

  await pressButton('Confirm receipt');
  await pressButton('Release payment');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Rate',
      params: { refType: 'order', refId: 'order-1', subjectName: 'Eze Building Supplies' },
    }),
  );
});

test('disables confirmation while the order is disputed', async () => {
  await renderOrder({ status: 'disputed', allowed_actions: ['view_receipt'] });

  expect(await screen.findByRole('button', { name: 'Confirm receipt' })).toBeDisabled();
});

test.each([
  ['Open chat', { thread_id: 'escrow-1' }, { name: 'Chat', params: { threadId: 'escrow-1' } }],
  [
    'Raise dispute',
    { allowed_actions: ['raise_dispute'] },
    { name: 'RaiseDispute', params: { escrowId: 'escrow-1' } },
  ],
  ['View job', { job_id: 'job-1' }, { name: 'JobDetail', params: { jobId: 'job-1' } }],
])('"%s" opens its screen', async (buttonName, order, expectedRoute) => {
  const { getCurrentRoute } = await renderOrder(order);

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
