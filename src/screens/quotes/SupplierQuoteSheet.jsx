import { useNavigation } from '@react-navigation/native';

import { useAttachableSupplierQuotes } from '../../api/materialRequests';
import {
  Amount,
  AppText,
  BottomSheet,
  Button,
  ListRow,
  QueryContent,
  ShowMoreButton,
} from '../../components';
import { formatQuantity } from '../../utils/quantity';

/** Lists the supplier quotes that answer the artisan's material requests for `jobId`. */
export function SupplierQuoteSheet({ jobId, onSelect, onClose }) {
  const navigation = useNavigation();
  const query = useAttachableSupplierQuotes(jobId);

  function openMaterialRequest() {
    onClose();
    navigation.navigate('MaterialRequestForm', { jobId });
  }

  return (
    <BottomSheet
      title="Supplier quotes for this job"
      footer={
        <Button label="Ask suppliers for prices" variant="tinted" onPress={openMaterialRequest} />
      }
      onClose={onClose}
    >
      <QueryContent query={query}>
        {quotes =>
          quotes.length === 0 ? (
            <AppText color="textSecondary">
              None yet. Ask suppliers, then come back when they reply. Your lines are saved on this
              phone.
            </AppText>
          ) : (
            quotes.map(quote => (
              <SupplierQuoteRow key={quote.id} quote={quote} onPress={() => onSelect(quote)} />
            ))
          )
        }
      </QueryContent>
      <ShowMoreButton query={query} />
    </BottomSheet>
  );
}

function SupplierQuoteRow({ quote, onPress }) {
  const itemsText = quote.items
    .filter(item => item.in_stock)
    .map(item => `${formatQuantity(item.qty)} × ${item.name}`)
    .join(', ');
  return (
    <ListRow icon="storefront-outline" tone="escrow" title={quote.supplier.name} onPress={onPress}>
      <AppText variant="caption" numberOfLines={2}>
        {itemsText}
      </AppText>
      {!quote.is_complete && (
        <AppText variant="label" color="danger">
          Some items are missing or out of stock
        </AppText>
      )}
      <Amount kobo={quote.total_kobo} />
    </ListRow>
  );
}
