import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import {
  buildLease,
  buildLeaseDetail,
  buildProperty,
  buildUnit,
} from '../../testing/buildPortfolio';
import { AddLeaseScreen } from './AddLeaseScreen';
import { EditLeaseScreen } from './EditLeaseScreen';
import { RenewLeaseScreen } from './RenewLeaseScreen';

const CREATE_ROUTE = 'POST /units/unit-1/leases';

async function renderAddLease(leases = []) {
  const rendered = await renderScreen(AddLeaseScreen, {
    params: { unitId: 'unit-1' },
    responses: {
      'GET /units/unit-1': { unit: buildUnit(), property: buildProperty(), leases },
      [CREATE_ROUTE]: buildLease(),
    },
  });
  await fillField('Rent', '1,200,000');
  return rendered;
}

function renderStoredLeaseForm(component, submitRoute) {
  return renderScreen(component, {
    params: { leaseId: 'lease-1' },
    responses: { 'GET /leases/lease-1': buildLeaseDetail(), [submitRoute]: buildLease() },
  });
}

async function pickDate(label, date) {
  await pressButton(label);
  await act(async () => fireEvent(screen.getByLabelText('Choose a date'), 'confirm', date));
}

async function submitForm(server, buttonName, route) {
  await pressButton(buttonName);
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}

test.each([0, 23])(
  'shows and saves 1 November when it is picked at hour %i in America/Chicago',
  async hour => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Chicago');
    const { server } = await renderAddLease();
    await fillField("Tenant's email", 'amina@example.com');

    await pickDate('First day', new Date(2027, 10, 1, hour));

    expect(screen.getByText('1 Nov 2027')).toBeOnTheScreen();
    expect(await submitForm(server, 'Save lease', CREATE_ROUTE)).toMatchObject({
      start_date: '2027-11-01',
      end_date: '2028-10-31',
    });
  },
);

test('keeps a chosen last day when the first day changes', async () => {
  await renderAddLease();

  await pickDate('Last day', new Date(2040, 5, 30));
  await pickDate('First day', new Date(2027, 10, 1));

  expect(screen.getByText('30 Jun 2040')).toBeOnTheScreen();
});

test('starts the next tenant on the day after the current lease', async () => {
  await renderAddLease([buildLease()]);

  expect(screen.getByText('1 Mar 2027')).toBeOnTheScreen();
});

test('saves a tenant who has a name and no email', async () => {
  const { server } = await renderAddLease();
  await fillField("Tenant's name", 'Mama Nkechi');

  const body = await submitForm(server, 'Save lease', CREATE_ROUTE);

  expect(body.offplatform_tenant_name).toBe('Mama Nkechi');
  expect(body).not.toHaveProperty('invite_email');
});

test('requires a name or an email', async () => {
  await renderAddLease();

  await pressButton('Save lease');

  expect(await screen.findByText("Enter the tenant's name or email.")).toBeOnTheScreen();
});

test('corrects only the terms of a lease that its tenant has accepted', async () => {
  const route = 'PATCH /leases/lease-1';
  const { server } = await renderStoredLeaseForm(EditLeaseScreen, route);
  await fillField('Rent', '120,000');

  expect(await submitForm(server, 'Save changes', route)).toEqual({
    rent_kobo: 12_000_000,
    rent_cycle: 'yearly',
    start_date: '2026-03-01',
    end_date: '2027-02-28',
  });
});

test('renews for a year at the same rent by default', async () => {
  const route = 'POST /leases/lease-1/renew';
  const { server } = await renderStoredLeaseForm(RenewLeaseScreen, route);

  expect(await submitForm(server, 'Renew lease', route)).toEqual({
    rent_kobo: 120_000_000,
    rent_cycle: 'yearly',
    end_date: '2028-02-29',
  });
});
