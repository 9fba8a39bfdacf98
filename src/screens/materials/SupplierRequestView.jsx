import { useWithdrawSupplierQuote } from '../../api/materialRequests';
import {
  Button,
  DetailRow,
  Divider,
  IconLabel,
  Notice,
  Section,
  useConfirmation,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { formatDeliveryTime } from './materialCopy';
import { QuoteLinesCard } from './QuoteLinesCard';
import { RequestSummaryCard } from './RequestSummaryCard';

export function SupplierRequestView({ request }) {
  const [ownQuote] = request.quotes;
  const isOpen = request.status === 'open' || request.status === 'quoted';
  const isClosedToSupplier = isOpen && !ownQuote && !request.allowed_actions.includes('send_quote');
  return (
    <>
      {isClosedToSupplier && (
        <Notice message="This request is not taking your quote at the moment." />
      )}
      <Section title="What the buyer needs">
        <RequestSummaryCard request={request} />
        {isOpen && (
          <IconLabel icon="lock-outline" label="You get the address once the buyer pays." />
        )}
      </Section>
      {ownQuote && <OwnQuote quote={ownQuote} />}
    </>
  );
}

function OwnQuote({ quote }) {
  const confirm = useConfirmation();
  const withdrawQuote = useWithdrawSupplierQuote(quote.id);
  const withdrawal = {
    title: 'Withdraw your quote?',
    message: 'The buyer can no longer accept it. You can send a new one afterwards.',
    confirmLabel: 'Withdraw',
    isDestructive: true,
    onConfirm: withdrawQuote.mutateAsync,
  };
  return (
    <Section title="Your quote">
      {quote.status === 'sent' && !quote.is_complete && (
        <Notice
          tone="warning"
          message="The buyer is told that an item is left out, short, not in stock or in another unit."
        />
      )}
      <QuoteLinesCard quote={quote}>
        <Divider />
        <DetailRow label="Delivery time" value={formatDeliveryTime(quote.delivery_days)} />
        <DetailRow label="Valid until" value={formatDay(quote.valid_until)} />
      </QuoteLinesCard>
      {quote.allowed_actions.includes('withdraw') && (
        <Button label="Withdraw quote" variant="dangerText" onPress={() => confirm(withdrawal)} />
      )}
    </Section>
  );
}
