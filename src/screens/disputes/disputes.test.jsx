import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, fillField, pressButton, renderScreen } from '../../testing';
import { buildEscrow } from '../../testing/buildEscrow';
import { DisputeDetailScreen } from './DisputeDetailScreen';
import { DisputeResponseScreen } from './DisputeResponseScreen';
import { RaiseDisputeScreen } from './RaiseDisputeScreen';

const CREATE_ROUTE = 'POST /escrows/escrow-1/disputes';
const STATEMENT_ROUTE = 'POST /disputes/dispute-1/statements';
const REASON = 'The sink still leaks.';

function buildDispute(overrides) {
  return {
    id: 'dispute-1',
    escrow_id: 'escrow-1',
    escrow: buildEscrow({ status: 'disputed', dispute_id: 'dispute-1' }),
    status: 'open',
    raised_by: { id: 'user-1', name: 'Ada Obi' },
    raised_by_side: 'client',
    reason: REASON,
    evidence: [],
    statements: [],
    can_respond: true,
    created_at: '2027-01-06T10:00:00Z',
    ...overrides,
  };
}

function renderRaiseDispute() {
  return renderScreen(RaiseDisputeScreen, {
    params: { escrowId: 'escrow-1' },
    responses: { 'GET /escrows/escrow-1': buildEscrow(), [CREATE_ROUTE]: buildDispute() },
  });
}

function renderDisputeDetail(overrides) {
  return renderScreen(DisputeDetailScreen, {
    params: { disputeId: 'dispute-1' },
    responses: { 'GET /disputes/dispute-1': buildDispute(overrides) },
  });
}

async function submitDispute() {
  await fillField('What went wrong?', REASON);
  await pressButton('Send dispute');
  await pressButton('Freeze payment');
}

test('raising a dispute opens it', async () => {
  const { server, getCurrentRoute } = await renderRaiseDispute();

  await submitDispute();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'DisputeDetail',
      params: { disputeId: 'dispute-1' },
    }),
  );
  expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({ reason: REASON, evidence_ids: [] });
});

test('the reason becomes a response when the other side disputed first', async () => {
  const { server, getCurrentRoute } = await renderRaiseDispute();
  server.setResponse(STATEMENT_ROUTE, buildDispute());
  server.setResponse(CREATE_ROUTE, () => {
    server.setResponse('GET /escrows/escrow-1', buildDispute().escrow);
    return buildErrorResponse(409, { code: 'already_disputed', message: 'Already in dispute.' });
  });
  await submitDispute();

  await pressButton('Send as a response');

  await waitFor(() => expect(getCurrentRoute().name).toBe('DisputeDetail'));
  expect(server.getRequests(STATEMENT_ROUTE)[0].body.text).toBe(REASON);
});

test('a dispute that an admin opened is attributed to Ulofix', async () => {
  await renderDisputeDetail({ raised_by: undefined, raised_by_side: undefined });

  expect(await screen.findByText('Ulofix')).toBeOnTheScreen();
});

async function renderResolvedDispute() {
  await renderDisputeDetail({
    status: 'resolved',
    can_respond: false,
    resolution_kobo_to_client: 400_000,
    resolution_kobo_to_professional: 900_000,
    resolution_note: 'One joint was not sealed.',
    resolved_at: '2027-01-07T10:00:00Z',
  });

  await screen.findByText('Ulofix has decided');
}

test('a resolved dispute shows the decision', async () => {
  await renderResolvedDispute();

  expect(screen.getByText('One joint was not sealed.')).toBeOnTheScreen();
  expect(screen.getByText('₦4,000.00')).toBeOnTheScreen();
  expect(screen.getByText('₦9,000.00')).toBeOnTheScreen();
});

test('a resolved dispute takes no response', async () => {
  await renderResolvedDispute();

  expect(screen.queryByRole('button', { name: 'Add a response' })).not.toBeOnTheScreen();
});

test('a retried response keeps its id', async () => {
  const { server } = await renderScreen(DisputeResponseScreen, {
    params: { disputeId: 'dispute-1' },
    responses: { [STATEMENT_ROUTE]: () => buildErrorResponse(503) },
  });
  await fillField('What should Ulofix know?', 'I replaced the trap.');

  await pressButton('Send response');
  await pressButton('Try again');

  await waitFor(() => expect(server.getRequests(STATEMENT_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests(STATEMENT_ROUTE);
  expect(secondRequest.body).toEqual({ ...firstRequest.body, id: expect.any(String) });
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});
