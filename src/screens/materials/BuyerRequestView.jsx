import { useNavigation } from '@react-navigation/native';

import { useCancelMaterialRequest } from '../../api/materialRequests';
import { Button, ListRow, Notice, RowGroup, Section, useConfirmation } from '../../components';
import { formatNaira } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { EscrowCard } from '../payments/EscrowCard';
import { QUOTE_STATUS_PILLS } from './materialCopy';
import { RequestSummaryCard } from './RequestSummaryCard';
import { SupplierQuoteComparison } from './SupplierQuoteComparison';

export function BuyerRequestView({ request }) {
  const sentQuotes = request.quotes.filter(quote => quote.status === 'sent');
  const endedQuotes = request.quotes.filter(quote => quote.status !== 'sent');
  return (
    <>
      {request.escrow && <EscrowCard escrow={request.escrow} />}
      {request.status === 'open' && <WaitingNotice request={request} />}
      {request.status === 'quoted' && Boolean(request.job_id) && <JobNotice request={request} />}
      {sentQuotes.length > 0 && (
        <Section
          title={
            sentQuotes.length === 1 ? 'One quote so far' : `Compare ${sentQuotes.length} quotes`
          }
        >
          <SupplierQuoteComparison quotes={sentQuotes} requestedItems={request.items} />
        </Section>
      )}
      <Section title="Your request">
        <RequestSummaryCard request={request} />
        {(request.status === 'ordered' || request.status === 'cancelled') && (
          <RepeatRequestButton request={request} />
        )}
      </Section>
      {endedQuotes.length > 0 && <EndedQuotes quotes={endedQuotes} />}
      {request.allowed_actions.includes('cancel') && <CancelRequestButton request={request} />}
    </>
  );
}

function WaitingNotice({ request }) {
  const navigation = useNavigation();
  const inviteAction = {
    label: 'Ask a favourite',
    onPress: () => navigation.navigate('Favourites'),
  };
  return (
    <Notice
      icon="bell-ring-outline"
      title="Suppliers can see your request"
      message="We will tell you as soon as a quote arrives."
      actions={request.allowed_actions.includes('invite_supplier') ? [inviteAction] : []}
    />
  );
}

function JobNotice({ request }) {
  const navigation = useNavigation();
  const message = request.address
    ? 'These materials are for a job.'
    : 'To use one of these prices, attach it to your quote for the job.';
  const viewJob = () => navigation.navigate('JobDetail', { jobId: request.job_id });
  return (
    <Notice
      icon="toolbox-outline"
      message={message}
      actions={[{ label: 'View job', onPress: viewJob }]}
    />
  );
}

function EndedQuotes({ quotes }) {
  return (
    <Section title="Quote history">
      <RowGroup>
        {quotes.map(quote => (
          <ListRow
            key={quote.id}
            icon={quote.status === 'accepted' ? 'check' : 'storefront-outline'}
            tone={QUOTE_STATUS_PILLS[quote.status].tone}
            title={quote.supplier.name}
            subtitle={joinParts(
              QUOTE_STATUS_PILLS[quote.status].label,
              formatNaira(quote.total_kobo),
              !quote.is_complete && 'Incomplete',
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RepeatRequestButton({ request }) {
  const navigation = useNavigation();
  const { items, address, lat, lng } = request;
  const openForm = () =>
    navigation.navigate('MaterialRequestForm', { items, location: { address, lat, lng } });
  return (
    <Button label="Request these again" icon="repeat" variant="secondary" onPress={openForm} />
  );
}

function CancelRequestButton({ request }) {
  const confirm = useConfirmation();
  const cancelRequest = useCancelMaterialRequest(request.id);
  const confirmation = {
    title: 'Cancel this request?',
    message: request.escrow
      ? 'Its quotes will be declined. If your payment still goes through, it goes to your wallet.'
      : 'Suppliers will stop seeing it, and any quotes will be declined.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    isDestructive: true,
    onConfirm: cancelRequest.mutateAsync,
  };
  return (
    <Button label="Cancel request" variant="dangerText" onPress={() => confirm(confirmation)} />
  );
}
