import { screen } from '@testing-library/react-native';

import { buildPage, pressButton, pressControl, renderScreen } from '../../testing';
import { buildMaterialRequest, buildOrder, buildSupplierUser } from '../../testing/buildMaterials';
import { MaterialListScreen } from './MaterialListScreen';
import { SupplierRequestsScreen } from './SupplierRequestsScreen';

const NEARBY_ROUTE = 'GET /material-requests/nearby';

function renderSupplierRequests(profileOverrides) {
  return renderScreen(SupplierRequestsScreen, {
    user: buildSupplierUser(profileOverrides),
    responses: {
      'GET /home': { tasks: [], upcoming_visits: [] },
      [NEARBY_ROUTE]: buildPage([buildMaterialRequest({ distance_km: 3 })]),
    },
  });
}

test('a buyer opens an order from the orders list', async () => {
  const { getCurrentRoute } = await renderScreen(MaterialListScreen, {
    responses: {
      'GET /material-requests': buildPage([]),
      'GET /orders': buildPage([buildOrder()]),
    },
  });

  await pressControl('radio', 'Orders');
  await pressButton(/Eze Building Supplies/);

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('a verified supplier sees the area and distance of a nearby request', async () => {
  await renderSupplierRequests();

  expect(await screen.findByText('3 km · Yaba, Lagos')).toBeOnTheScreen();
});

test('a rejected supplier sees the reason instead of requests', async () => {
  const { server } = await renderSupplierRequests({
    verification: 'rejected',
    rejection_reason: 'The ID is blurred.',
  });

  expect(await screen.findByText(/The ID is blurred/)).toBeOnTheScreen();
  expect(server.getRequests(NEARBY_ROUTE)).toEqual([]);
});
