import { screen } from '@testing-library/react-native';

import {
  buildPage,
  buildProfessionalUser,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildHome } from '../../testing/buildHome';
import { buildJobSummary } from '../../testing/buildJob';
import { ApprovalsScreen } from './ApprovalsScreen';
import { JobListScreen } from './JobListScreen';
import { describeJobStatus } from './jobStatus';
import { NearbyScreen } from './NearbyScreen';

function renderApproval(overrides, responses) {
  const approval = {
    job_id: 'job-1',
    job_title: 'Leaking kitchen sink',
    category: 'plumbing',
    address: '14 Herbert Macaulay Way, Yaba',
    from_name: 'Chinedu Okafor',
    created_at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
  return renderScreen(ApprovalsScreen, {
    responses: { 'GET /approvals': buildPage([approval]), ...responses },
  });
}

test.each([
  ['3 quotes', { status: 'quoted', quote_count: 3 }],
  ['Quote sent', { status: 'quoted', quote_count: 3, own_quote_status: 'sent' }],
  ['Not chosen', { status: 'in_progress', own_quote_status: 'declined' }],
  ['In progress', { status: 'in_progress', own_quote_status: 'accepted' }],
  ['Cancelled', { status: 'cancelled', own_quote_status: 'declined' }],
  ['In dispute', { status: 'in_progress', is_disputed: true }],
])('labels a job as %s', (expectedLabel, overrides) => {
  expect(describeJobStatus(buildJobSummary(overrides)).label).toBe(expectedLabel);
});

test('a report from a repair history names the same location', async () => {
  const params = { propertyId: 'property-1', unitId: 'unit-1', locationLabel: 'Flat 1, Yaba' };
  const { getCurrentRoute } = await renderScreen(JobListScreen, {
    params,
    responses: { 'GET /jobs': buildPage([]) },
  });

  await pressButton('Report an issue');

  expect(getCurrentRoute()).toEqual({ name: 'ReportIssue', params });
});

test('lists finished jobs when that filter is chosen', async () => {
  const listJobs = ({ query }) =>
    buildPage([buildJobSummary({ title: `Job that is ${query.state}` })]);
  await renderScreen(JobListScreen, { responses: { 'GET /jobs': listJobs } });

  await pressControl('radio', 'Finished');

  expect(await screen.findByText('Job that is finished')).toBeOnTheScreen();
});

test("starts a report on the unit from a unit's empty history", async () => {
  const params = { propertyId: 'property-1', unitId: 'unit-1' };
  const { getCurrentRoute } = await renderScreen(JobListScreen, {
    params,
    responses: { 'GET /jobs': buildPage([]) },
  });

  await pressButton('Report an issue');

  expect(getCurrentRoute()).toEqual({ name: 'ReportIssue', params });
});

test('describes a nearby job at distance zero as under 1 km', async () => {
  await renderScreen(NearbyScreen, {
    user: buildProfessionalUser(),
    responses: {
      'GET /home': buildHome(),
      'GET /jobs/nearby': buildPage([buildJobSummary({ distance_km: 0 })]),
    },
  });

  expect(await screen.findByText('Under 1 km · Yaba, Lagos')).toBeOnTheScreen();
});

test('approves a change order from the inbox', async () => {
  await renderApproval(
    { id: 'change-1', kind: 'change_order', amount_kobo: 500_000 },
    { 'POST /change-orders/change-1/approve': {} },
  );

  await pressButton('Approve');
  await pressButton('Approve extra work');

  expect(await screen.findByText('You approved the extra work.')).toBeOnTheScreen();
});

test('rejects an issue from the inbox with a reason', async () => {
  const { server } = await renderApproval(
    { id: 'job-1', kind: 'issue' },
    { 'POST /jobs/job-1/reject': {} },
  );

  await pressButton('Reject');
  await fillField('Reason', 'Already fixed.');
  await pressButton('Reject issue');

  await screen.findByText('You rejected the issue.');
  expect(server.getRequests('POST /jobs/job-1/reject')[0].body).toEqual({
    reason: 'Already fixed.',
  });
});

test('marks the approval of an urgent issue', async () => {
  await renderApproval({ id: 'job-1', kind: 'issue', urgency: 'urgent' });

  expect(await screen.findByText('Urgent')).toBeOnTheScreen();
});
