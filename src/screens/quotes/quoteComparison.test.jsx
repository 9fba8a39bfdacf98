import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../testing';
import { buildUnpaidEscrow } from '../../testing/buildEscrow';
import { buildQuote, buildQuotedJob } from '../../testing/buildJob';
import { renderJobDetail } from '../../testing/renderJobDetail';
import { listQuoteTags } from './quoteTags';

const APPROVABLE = { approval_state: 'awaiting_approver', allowed_actions: ['accept', 'approve'] };

function listTagLabels(quotes) {
  return quotes.map(quote => listQuoteTags(quote, quotes).map(tag => tag.label));
}

test('tags the lowest price, the fastest and the top rated', () => {
  const quotes = [
    buildQuote({ total_kobo: 900_000 }),
    buildQuote({ days: 1 }),
    buildQuote({ artisan: { rating_avg: 5 } }),
  ];

  expect(listTagLabels(quotes)).toEqual([['Lowest price'], ['Fastest'], ['Top rated']]);
});

test('tags nothing when the quotes are equal', () => {
  expect(listTagLabels([buildQuote(), buildQuote()])).toEqual([[], []]);
});

test('opens the checkout of the quote whose column was accepted', async () => {
  const cheaper = buildQuote({
    id: 'quote-2',
    total_kobo: 900_000,
    artisan: { name: 'Musa Bala' },
  });
  const { getCurrentRoute } = await renderJobDetail(buildQuotedJob(buildQuote(), cheaper), {
    'POST /quotes/quote-2/accept': buildUnpaidEscrow(),
  });

  await pressButton('Accept quote from Musa Bala');
  await pressButton('Pay into escrow');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Checkout'));
});

test('tells a tenant that a quote needs approval before it is paid', async () => {
  const quote = buildQuote({ approval_state: 'awaiting_approver', allowed_actions: [] });

  await renderJobDetail(buildQuotedJob(quote));

  expect(await screen.findByText(/landlord or a manager must approve/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept and pay' })).toBeNull();
});

test("lets a landlord approve a tenant's quote without paying", async () => {
  const requester = { id: 'tenant-1', name: 'Bisi Ade' };

  await renderJobDetail({ ...buildQuotedJob(buildQuote(APPROVABLE)), requester });

  expect(await screen.findByRole('button', { name: 'Approve only' })).toBeOnTheScreen();
});

test('never mentions approval to a homeowner on their own job', async () => {
  await renderJobDetail(buildQuotedJob(buildQuote(APPROVABLE)));

  await screen.findByRole('button', { name: 'Accept and pay' });

  expect(screen.queryByText(/approv/i)).toBeNull();
});

test('shows how a quote that pays the supplier is split', async () => {
  const supplierQuote = {
    id: 'supplier-quote-1',
    supplier: { id: 'supplier-1', name: 'Eze Supplies' },
    total_kobo: 300_000,
  };

  await renderJobDetail(
    buildQuotedJob(buildQuote({ pay_supplier: true, supplier_quote: supplierQuote })),
  );

  expect(
    await screen.findByText(/₦3,000.00 goes straight to Eze Supplies.*gets ₦10,000.00/),
  ).toBeOnTheScreen();
});
