import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPage,
  buildUser,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildProperty, buildUnit } from '../../testing/buildPortfolio';
import { PropertyDetailScreen } from './PropertyDetailScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { PortfolioScreen } from './PropertyListScreen';
import { suggestNextLabel } from './suggestNextLabel';

const MANAGER = buildUser({ roles: ['manager'] });

describe('portfolio', () => {
  function renderPortfolio() {
    const property = buildProperty({ arrears_kobo: 30_000_000, expiring_lease_count: 2 });
    return renderScreen(PortfolioScreen, {
      responses: {
        'GET /portfolio-summary': {
          property_count: 12,
          unit_count: 60,
          occupied_unit_count: 48,
          expiring_lease_count: 2,
          arrears_lease_count: 1,
          arrears_kobo: 30_000_000,
        },
        'GET /properties': ({ query }) => buildPage(query.search ? [] : [property]),
      },
    });
  }

  test.each([
    ['arrears', '₦300,000.00 owed'],
    ['expiring leases', '2 leases ending'],
  ])('flags %s on a property', async (_flagName, expectedLabel) => {
    await renderPortfolio();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens the leases in arrears from the summary', async () => {
    const { getCurrentRoute } = await renderPortfolio();

    await pressButton(/Rent owed/);

    expect(getCurrentRoute()).toEqual({ name: 'LeaseList', params: { filter: 'rent_due' } });
  });

  test('tells a search with no match apart from an empty portfolio', async () => {
    await renderPortfolio();

    await fillField('Search address, owner or tenant', 'Lekki');

    expect(await screen.findByText('No matching properties')).toBeOnTheScreen();
  });
});

describe('property form', () => {
  async function renderFilledForm(user) {
    const place = { name: 'Yaba', state: 'Lagos', lat: 6.5, lng: 3.37, precision: 'locality' };
    const rendered = await renderScreen(PropertyFormScreen, {
      user,
      responses: { 'GET /geocode': { items: [place] }, 'POST /properties': buildProperty() },
    });
    await fillField('Address', '14 Ikorodu Road, Yaba');
    await screen.findByRole('button', { name: 'Move the pin' });
    return rendered;
  }

  test('saves a home with no off-platform owner', async () => {
    const { server, getCurrentRoute } = await renderFilledForm(buildUser());

    await pressButton('Save property');

    await waitFor(() => expect(getCurrentRoute().name).toBe('PropertyDetail'));
    expect(server.getRequests('POST /properties')[0].body).toEqual({
      id: expect.any(String),
      name: '',
      address: '14 Ikorodu Road, Yaba',
      lat: 6.5,
      lng: 3.37,
    });
  });

  test("asks a manager for the owner's name", async () => {
    await renderFilledForm(MANAGER);

    await pressButton('Save property');

    expect(await screen.findByText("Enter the owner's name.")).toBeOnTheScreen();
  });
});

describe('property detail', () => {
  function renderProperty({ property = buildProperty(), user, responses } = {}) {
    return renderScreen(PropertyDetailScreen, {
      user,
      params: { propertyId: 'property-1' },
      responses: {
        'GET /properties/property-1': property,
        'GET /properties/property-1/units': buildPage([buildUnit()]),
        ...responses,
      },
    });
  }

  test('offers the next label for a new unit', async () => {
    await renderProperty({ user: MANAGER });
    await screen.findByText('Flat 1');

    await pressButton('Add a unit');

    expect(screen.getByLabelText('Unit name')).toHaveDisplayValue('Flat 2');
  });

  test('one retry loads the property and its units', async () => {
    const { server } = await renderProperty({
      user: MANAGER,
      responses: {
        'GET /properties/property-1': buildErrorResponse(503),
        'GET /properties/property-1/units': buildErrorResponse(503),
      },
    });
    await screen.findByText('Could not load this');
    server.setResponse('GET /properties/property-1', buildProperty());
    server.setResponse('GET /properties/property-1/units', buildPage([buildUnit()]));

    await pressButton('Try again');

    expect(await screen.findByText('Flat 1')).toBeOnTheScreen();
  });

  test('shows a member the spending limit without the owner controls', async () => {
    await renderProperty({
      property: buildProperty({
        viewer_role: 'member',
        spending_limit_kobo: 5_000_000,
        allowed_actions: ['manage_units'],
      }),
    });

    expect(await screen.findByText('The owner approves jobs above ₦50,000.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Spending limit|Edit|Archive|Hire/ })).toBeNull();
  });

  test('removes the spending limit when its box is cleared', async () => {
    await renderProperty({
      property: buildProperty({ spending_limit_kobo: 5_000_000 }),
      responses: { 'PUT /properties/property-1/spending-limit': ({ body }) => buildProperty(body) },
    });

    await pressButton(/Spending limit/);
    await pressControl('checkbox', /Ask me about costly jobs/);
    await pressButton('Save');

    expect(await screen.findByText('No limit')).toBeOnTheScreen();
  });

  test('explains why a property cannot be archived', async () => {
    const message = 'End every lease here before you archive it.';
    await renderProperty({
      responses: { 'POST /properties/property-1/archive': buildErrorResponse(409, { message }) },
    });

    await pressButton('Archive property');
    await pressButton('Archive');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test.each([
  ['Flat 9', 'Flat 10'],
  ['B08', 'B09'],
  ['Whole house', ''],
  [undefined, ''],
])('the label suggested after %p is %p', (lastLabel, expected) => {
  expect(suggestNextLabel(lastLabel)).toBe(expected);
});
