import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildUser, fillField, pressButton, renderScreen } from '../../testing';
import { buildLeaseDetail } from '../../testing/buildPortfolio';
import { getToday } from '../../utils/dates';
import { LeaseDetailScreen } from './LeaseDetailScreen';

const PAYMENT_ROUTE = 'POST /leases/lease-1/rent-payments';
const VOID_ROUTE = 'POST /rent-payments/payment-1/void';

function renderLease({ detail = buildLeaseDetail(), user, responses } = {}) {
  return renderScreen(LeaseDetailScreen, {
    user,
    params: { leaseId: 'lease-1' },
    responses: { 'GET /leases/lease-1': detail, ...responses },
  });
}

function renderLeaseAsTenant() {
  return renderLease({
    user: buildUser({ id: 'tenant-1' }),
    detail: buildLeaseDetail({ allowed_actions: ['report_issue'] }),
  });
}

test('records the arrears as paid today by default', async () => {
  const { server } = await renderLease({ responses: { [PAYMENT_ROUTE]: {} } });

  await pressButton('Record rent');
  await pressButton('Save payment');

  expect(await screen.findByText('Rent recorded.')).toBeOnTheScreen();
  expect(server.getRequests(PAYMENT_ROUTE)[0].body).toMatchObject({
    amount_kobo: 30_000_000,
    paid_on: getToday(),
  });
});

test('retries a failed payment with the same id', async () => {
  const { server } = await renderLease({
    responses: { [PAYMENT_ROUTE]: buildErrorResponse(503, {}) },
  });
  await pressButton('Record rent');
  await pressButton('Save payment');
  await screen.findByRole('button', { name: 'Try again' });
  server.setResponse(PAYMENT_ROUTE, {});

  await pressButton('Try again');

  await screen.findByText('Rent recorded.');
  const [firstRequest, secondRequest] = server.getRequests(PAYMENT_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('keeps an amount that the server refuses, beside the reason', async () => {
  const message = 'Only ₦300,000.00 is left to pay on this lease.';
  await renderLease({
    responses: {
      [PAYMENT_ROUTE]: buildErrorResponse(400, { message, fields: { amount_kobo: message } }),
    },
  });

  await pressButton('Record rent');
  await fillField('Amount received', '3,000,000');
  await pressButton('Save payment');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('3,000,000');
});

test('asks before voiding a payment', async () => {
  const { server } = await renderLease();

  await pressButton('Void');

  expect(server.getRequests(VOID_ROUTE)).toHaveLength(0);
});

test('voids a payment once confirmed', async () => {
  const { server } = await renderLease({ responses: { [VOID_ROUTE]: {} } });
  await pressButton('Void');

  await pressButton('Void payment');

  await waitFor(() => expect(server.getRequests(VOID_ROUTE)).toHaveLength(1));
});

test('spreads a part payment over the oldest periods first', async () => {
  const detail = buildLeaseDetail({
    rent_kobo: 10_000_000,
    due_kobo: 20_000_000,
    paid_kobo: 12_500_000,
    arrears_kobo: 7_500_000,
  });
  await renderLease({
    detail: { ...detail, due_dates: ['2027-01-31', '2027-02-28', '2027-03-31'] },
  });

  expect(await screen.findByText(/^₦.* owed$/)).toHaveTextContent('₦75,000.00 owed');
});

test('invites a tenant who was entered without an email', async () => {
  const route = 'PATCH /leases/lease-1';
  const { server } = await renderLease({
    detail: buildLeaseDetail({ tenant: undefined, invite_email: '' }),
    responses: { [route]: {} },
  });
  await pressButton(/Invite the tenant/);
  await fillField("Tenant's email", 'amina@example.com');

  await pressButton('Send invitation');

  await screen.findByText('Invitation sent.');
  expect(server.getRequests(route)[0].body).toEqual({ invite_email: 'amina@example.com' });
});

test('cancels a lease that was entered by name and has no rent recorded', async () => {
  const route = 'POST /leases/lease-1/end';
  const { server } = await renderLease({
    detail: buildLeaseDetail({
      tenant: undefined,
      invite_email: '',
      offplatform_tenant_name: 'Mama Nkechi',
      paid_kobo: 0,
    }),
    responses: { [route]: {} },
  });
  await pressButton('Cancel lease');

  await pressButton('Cancel the lease');

  await waitFor(() =>
    expect(server.getRequests(route)).toMatchObject([{ body: { end_date: '2026-02-28' } }]),
  );
});

test('warns that revoking an invitation cancels the lease', async () => {
  await renderLease({
    detail: buildLeaseDetail({
      invitation_id: 'invitation-1',
      invitation_status: 'pending',
      allowed_actions: ['resend_invitation', 'revoke_invitation'],
    }),
  });

  await pressButton('Revoke');

  expect(screen.getByText(/This cancels the lease/)).toBeOnTheScreen();
});

test('lets the tenant report an issue on their unit in one tap', async () => {
  const { getCurrentRoute } = await renderLeaseAsTenant();

  await pressButton('Report an issue here');

  expect(getCurrentRoute()).toEqual({
    name: 'ReportIssue',
    params: {
      propertyId: 'property-1',
      unitId: 'unit-1',
      locationLabel: 'Flat 1, 14 Ikorodu Road, Yaba',
    },
  });
});

test('opens a rent receipt for the tenant', async () => {
  const { platform } = await renderLeaseAsTenant();

  await pressButton('Receipt');

  await waitFor(() =>
    expect(platform.fileTransfer.openFile).toHaveBeenCalledWith({
      path: '/cache/RENT-000001.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test("hides the landlord's actions from the tenant", async () => {
  await renderLeaseAsTenant();
  await screen.findByText('Rent owed');

  expect(screen.queryByRole('button', { name: /Record rent|Void|Renew|End lease/ })).toBeNull();
});
