import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ESCROW_RESOURCES, useEscrow } from '../../api/escrows';
import { invalidateResources } from '../../api/queries';
import { QueryScreen } from '../../components';
import { BankTransferCard } from './BankTransferCard';
import { CheckoutActions } from './CheckoutActions';
import { CHECKOUT_STAGES, getCheckoutStage, getPollInterval } from './checkoutStages';
import { CheckoutSummary } from './CheckoutSummary';
import { EscrowCard } from './EscrowCard';
import { ResultHeader } from './ResultHeader';

export function CheckoutScreen({ route }) {
  const { escrowId } = route.params;
  const queryClient = useQueryClient();
  const query = useEscrow(escrowId, { refetchInterval: getPollInterval });
  const hasEnded = Boolean(query.data) && query.data.checkout?.status !== 'open';

  // The gateway ends a checkout, so no mutation refreshes the screens that show it.
  useEffect(() => {
    if (hasEnded) {
      invalidateResources(queryClient, ESCROW_RESOURCES, ['escrows', 'detail', escrowId]);
    }
  }, [hasEnded, escrowId, queryClient]);

  return (
    <QueryScreen query={query} renderFooter={escrow => <CheckoutActions escrow={escrow} />}>
      {escrow => <CheckoutContent escrow={escrow} />}
    </QueryScreen>
  );
}

function CheckoutContent({ escrow }) {
  const { checkout } = escrow;
  const stage = getCheckoutStage(escrow);
  return (
    <>
      {stage === 'bankTransfer' ? (
        <BankTransferCard checkout={checkout} />
      ) : (
        <ResultHeader {...CHECKOUT_STAGES[stage]} />
      )}
      {stage === 'paid' && <EscrowCard escrow={escrow} />}
      {checkout && <CheckoutSummary escrow={escrow} />}
    </>
  );
}
