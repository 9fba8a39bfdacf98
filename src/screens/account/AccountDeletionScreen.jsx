import { useState } from 'react';

import { useCancelDeletion, useDeletionStatus } from '../../api/account';
import {
  AppText,
  Button,
  ListRow,
  Notice,
  QueryScreen,
  RowGroup,
  Section,
  useToast,
} from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatDate } from '../../utils/dates';
import { DeletionSheet } from './DeletionSheet';

const CONSEQUENCES = [
  {
    icon: 'close-circle-outline',
    title: 'At once',
    subtitle: 'Your open jobs, requests and quotes are withdrawn, and you cannot start new ones.',
  },
  {
    icon: 'calendar-refresh-outline',
    title: 'For 14 days',
    subtitle: 'You can sign in and cancel the deletion.',
  },
  {
    icon: 'delete-outline',
    title: 'After 14 days',
    subtitle:
      'Your details, ID and photos are erased for good. Payment records stay, without your name.',
  },
];

export function AccountDeletionScreen() {
  const query = useDeletionStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  // The user leaves this screen to clear a blocker, and expects it gone on return.
  useRefetchOnFocus(query, { minIntervalMs: 0 });

  function renderFooter({ requested_at: requestedAt, blockers }) {
    if (requestedAt) {
      return <CancelDeletionButton />;
    }
    return (
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={blockers.length > 0}
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {status => (
        <>
          {Boolean(status.erase_at) && (
            <Notice
              tone="danger"
              title={`Your account will be deleted on ${formatDate(status.erase_at)}`}
              message="You can keep it until then."
            />
          )}
          {status.blockers.length > 0 && <BlockerList blockers={status.blockers} />}
          <Section title="What happens">
            <RowGroup>
              {CONSEQUENCES.map(consequence => (
                <ListRow key={consequence.title} tone="neutral" {...consequence} />
              ))}
            </RowGroup>
          </Section>
          {isConfirming && (
            <DeletionSheet
              balanceKobo={status.wallet_balance_kobo}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function BlockerList({ blockers }) {
  const openLink = useOpenLink();
  return (
    <Section title="Sort these out first">
      <RowGroup>
        {blockers.map(({ message, link }, index) => (
          <ListRow
            key={index}
            icon="alert-outline"
            tone="warning"
            onPress={link && (() => openLink(link))}
          >
            <AppText>{message}</AppText>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function CancelDeletionButton() {
  const toast = useToast();
  const cancelDeletion = useCancelDeletion();
  const callbacks = {
    onSuccess: () => toast.showSuccess('Your account will not be deleted.'),
    onError: toast.showError,
  };
  return (
    <Button
      label="Keep my account"
      isPending={cancelDeletion.isPending}
      onPress={() => cancelDeletion.mutate(undefined, callbacks)}
    />
  );
}
