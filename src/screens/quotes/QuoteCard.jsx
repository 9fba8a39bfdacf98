import { useNavigation } from '@react-navigation/native';

import {
  Amount,
  Card,
  Column,
  Divider,
  IconLabel,
  ListRow,
  Notice,
  Row,
  StatusPill,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ProfessionalIdentity } from '../professionals/ProfessionalIdentity';
import { LineItemList } from './LineItemList';
import { OfferDecisions } from './OfferActions';
import { OfferNotices } from './OfferNotices';
import { describeOfferStatus, isSent } from './offerStatus';

/** A whole quote. The screen around it holds the button that accepts it. */
export function QuoteCard({ quote, job }) {
  const navigation = useNavigation();
  const openProfile = () =>
    navigation.navigate('ProfessionalProfile', { userId: quote.artisan_id, kind: 'artisan' });
  return (
    <Card>
      <QuoteTerms quote={quote} />
      <OfferNotices offer={quote} job={job} />
      {job.viewer_side === 'client' && (
        <ListRow onPress={openProfile}>
          <ProfessionalIdentity professional={quote.artisan} />
        </ListRow>
      )}
      <Divider />
      <LineItemList offer={quote} />
      {quote.supplier_quote && <SupplierNotice quote={quote} />}
      <OfferDecisions kind="quote" offer={quote} job={job} />
    </Card>
  );
}

function QuoteTerms({ quote }) {
  return (
    <Column gap="xs">
      <Row isWrapping justify="space-between">
        <Amount kobo={quote.total_kobo} variant="title" />
        {!isSent(quote) && <StatusPill {...describeOfferStatus(quote)} />}
      </Row>
      <Row isWrapping gap="md">
        <IconLabel icon="clock-outline" label={`Takes ${formatCount(quote.days, 'day')}`} />
        {isSent(quote) && (
          <IconLabel
            icon="calendar-blank-outline"
            label={`Valid until ${formatDate(quote.valid_until)}`}
          />
        )}
      </Row>
    </Column>
  );
}

function SupplierNotice({ quote }) {
  const { supplier, total_kobo: totalKobo } = quote.supplier_quote;
  if (!quote.pay_supplier) {
    return (
      <Notice
        icon="storefront-outline"
        message={`${formatNaira(totalKobo)} of materials is priced from a quote by ${supplier.name}. The artisan buys them.`}
      />
    );
  }
  return (
    <Notice
      tone="escrow"
      title="Supplier paid from escrow"
      message={`${formatNaira(totalKobo)} goes straight to ${supplier.name} once the delivery is confirmed. The artisan gets ${formatNaira(quote.total_kobo - totalKobo)}.`}
    />
  );
}
