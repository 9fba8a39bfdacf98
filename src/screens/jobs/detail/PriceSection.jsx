import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../../../components';
import { formatNaira } from '../../../utils/money';
import { formatCount, joinParts } from '../../../utils/text';
import { describeOfferStatus } from '../../quotes/offerStatus';

/** The accepted quote and every change order of a funded job. Each opens its lines. */
export function PriceSection({ job }) {
  const navigation = useNavigation();
  const quote = job.quotes.find(({ id }) => id === job.accepted_quote_id);
  return (
    <Section title="Price">
      <RowGroup>
        <ListRow
          icon="file-check-outline"
          tone="success"
          title="Accepted quote"
          subtitle={joinParts(
            formatNaira(quote.total_kobo),
            formatCount(quote.items.length, 'line'),
          )}
          onPress={() => navigation.navigate('QuoteDetail', { jobId: job.id, quoteId: quote.id })}
        />
        {job.change_orders.map((changeOrder, index) => {
          const { label, tone } = describeOfferStatus(changeOrder);
          const params = { jobId: job.id, changeOrderId: changeOrder.id };
          return (
            <ListRow
              key={changeOrder.id}
              icon="playlist-plus"
              tone={tone}
              title={`Extra work ${index + 1}`}
              subtitle={joinParts(formatNaira(changeOrder.total_kobo), label)}
              onPress={() => navigation.navigate('ChangeOrderDetail', params)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
