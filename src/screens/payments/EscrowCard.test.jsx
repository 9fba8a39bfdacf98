import { screen } from '@testing-library/react-native';

import { buildUser, pressButton, renderScreen } from '../../testing';
import { buildEscrow, buildUnpaidEscrow } from '../../testing/buildEscrow';
import { EscrowCard } from './EscrowCard';

const SPLIT = {
  status: 'released',
  released_kobo: 900_000,
  refunded_kobo: 400_000,
  balance_kobo: 0,
  settled_at: '2027-01-07T10:00:00Z',
};

function renderEscrowCard({ userId = 'user-1', ...props }) {
  return renderScreen(() => <EscrowCard {...props} />, { user: buildUser({ id: userId }) });
}

test.each([
  ['user-1', '₦13,000.00 is held until you confirm', {}],
  ['artisan-1', '₦13,000.00 is held for you', {}],
  ['tenant-1', '₦13,000.00 is held until the work is confirmed', {}],
  ['user-1', '₦10,000.00 is frozen', { status: 'disputed', balance_kobo: 1_000_000 }],
  ['user-1', '₦4,000.00 was refunded to your wallet', SPLIT],
  ['artisan-1', '₦9,000.00 was paid to your wallet', SPLIT],
  ['artisan-1', '₦4,000.00 was refunded to Ada Obi', SPLIT],
])('tells %s that %s', async (userId, expectedText, overrides) => {
  await renderEscrowCard({ userId, escrow: buildEscrow(overrides) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Finish payment', 'Checkout', { escrowId: 'escrow-1' }, { escrow: buildUnpaidEscrow() }],
  ['Receipt', 'Receipt', { escrowId: 'escrow-1' }, { escrow: buildEscrow(), canViewReceipt: true }],
  [
    'View dispute',
    'DisputeDetail',
    { disputeId: 'dispute-1' },
    { escrow: buildEscrow({ status: 'disputed', dispute_id: 'dispute-1' }) },
  ],
])('%s opens %s', async (label, name, params, props) => {
  const { getCurrentRoute } = await renderEscrowCard(props);

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});
