import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderScreen } from '../../testing';
import { buildFundedJob, buildJobEvent, buildNearbyJob, buildQuote } from '../../testing/buildJob';
import { renderJobDetail } from '../../testing/renderJobDetail';
import { AdvanceRequestScreen } from './AdvanceRequestScreen';

const ADVANCE = { id: 'advance-1', amount_kobo: 300_000, created_at: '2027-01-05T11:00:00Z' };

function buildHiredJob(overrides) {
  return buildFundedJob({
    viewer_side: 'professional',
    advance_available_kobo: 300_000,
    allowed_actions: ['post_progress', 'request_advance', 'propose_change_order'],
    ...overrides,
  });
}

function renderAdvanceRequest(job) {
  return renderScreen(AdvanceRequestScreen, {
    params: { jobId: 'job-1' },
    responses: {
      'GET /jobs/job-1': job,
      'POST /jobs/job-1/advances': { ...ADVANCE, status: 'requested' },
    },
  });
}

test('shows a matched artisan the distance and the area', async () => {
  await renderJobDetail(buildNearbyJob());

  expect(await screen.findByText('2 km · Yaba, Lagos')).toBeOnTheScreen();
});

test('explains why a job with ten quotes takes no more', async () => {
  await renderJobDetail(buildNearbyJob({ status: 'quoted', quote_count: 10, allowed_actions: [] }));

  expect(await screen.findByText('No room for more quotes')).toBeOnTheScreen();
});

test('says before the first progress update that it ends advances', async () => {
  await renderJobDetail(buildHiredJob());

  expect(
    await screen.findByText('Up to ₦3,000.00, before your first progress update'),
  ).toBeOnTheScreen();
});

test('warns that marking done withdraws an unpaid change order', async () => {
  const changeOrder = buildQuote({ id: 'change-1', reason: 'Rusted pipe.', allowed_actions: [] });
  await renderJobDetail(
    buildHiredJob({
      status: 'in_progress',
      change_orders: [changeOrder],
      allowed_actions: ['post_progress', 'mark_done'],
    }),
  );

  await pressButton('Mark as done');

  expect(await screen.findByText(/Finishing now withdraws it/)).toBeOnTheScreen();
});

test('prompts for a change order after the materials are refunded', async () => {
  const timeline = [buildJobEvent('materials_refunded', { amount_kobo: 5_000_000 })];
  const { getCurrentRoute } = await renderJobDetail(buildHiredJob({ timeline }));

  await pressButton('Propose the materials');

  expect(getCurrentRoute()).toEqual({ name: 'ChangeOrderEditor', params: { jobId: 'job-1' } });
});

test('refuses an advance above the available amount', async () => {
  const { server } = await renderAdvanceRequest(buildHiredJob());

  await fillField('Amount', '3,000.01');
  await pressButton('Send request');

  expect(await screen.findByText(/You can request up to ₦3,000.00/)).toBeOnTheScreen();
  expect(server.getRequests('POST /jobs/job-1/advances')).toEqual([]);
});

test('sends an advance request in kobo', async () => {
  const { server } = await renderAdvanceRequest(buildHiredJob());

  await fillField('Amount', 'N3,000');
  await pressButton('Send request');

  await screen.findByText('Your request was sent.');
  expect(server.getRequests('POST /jobs/job-1/advances')[0].body).toEqual({ amount_kobo: 300_000 });
});

test('shows why an advance was rejected', async () => {
  const advance = { ...ADVANCE, status: 'rejected', rejection_reason: 'Visit the site first.' };

  await renderAdvanceRequest(buildHiredJob({ advances: [advance] }));

  expect(await screen.findByText('Visit the site first.')).toBeOnTheScreen();
});
