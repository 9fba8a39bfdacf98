import { useNavigation } from '@react-navigation/native';

import {
  Amount,
  AppText,
  Button,
  Column,
  ComparisonTable,
  RatingSummary,
  StatusPill,
  Touchable,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';
import { formatUnitQuantity } from '../../utils/units';
import { usePaymentConfirmation } from '../payments/usePaymentConfirmation';
import { formatDeliveryTime } from './materialCopy';
import { isLowestPrice, matchQuoteLines } from './quoteCoverage';

const TONES_BY_COVERAGE = { short: 'warning', outOfStock: 'danger', missing: 'danger' };

export function SupplierQuoteComparison({ quotes, requestedItems }) {
  const columns = quotes.map(quote => {
    const matches = matchQuoteLines(quote, requestedItems);
    const gaps = matches.filter(match => match.coverage !== 'full');
    return { id: quote.id, quote, matches, gaps, isLowest: isLowestPrice(quote, quotes) };
  });
  const itemRows = requestedItems.map((item, index) => ({
    label: joinParts(formatUnitQuantity(item.qty, item.unit), item.name),
    getTone: ({ matches }) => TONES_BY_COVERAGE[matches[index].coverage],
    renderValue: ({ matches }) => <QuotedLine {...matches[index]} />,
  }));
  const rows = [
    { label: 'Total with delivery', renderValue: column => <Total {...column} /> },
    ...itemRows,
    { label: 'Delivery', renderValue: column => <Delivery {...column} /> },
    {
      label: 'Valid until',
      renderValue: ({ quote }) => (
        <AppText variant="bodyStrong">{formatDay(quote.valid_until)}</AppText>
      ),
    },
  ];
  return (
    <ComparisonTable
      items={columns}
      getItemName={({ quote }) => quote.supplier.name}
      isHighlighted={column => column.isLowest}
      renderHeader={column => <SupplierHeader {...column} />}
      rows={rows}
      renderFooter={column => <AcceptButton {...column} />}
    />
  );
}

function SupplierHeader({ quote, isLowest }) {
  const navigation = useNavigation();
  const { supplier } = quote;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ProfessionalProfile', { userId: supplier.user_id, kind: 'supplier' })
      }
    >
      <Column gap="xs">
        {quote.is_complete ? (
          <StatusPill
            label={isLowest ? 'Lowest price' : 'Complete'}
            tone={isLowest ? 'success' : 'info'}
          />
        ) : (
          <StatusPill label="Incomplete" tone="danger" icon="alert-outline" />
        )}
        <AppText variant="bodyStrong" numberOfLines={3}>
          {supplier.name}
        </AppText>
        <RatingSummary average={supplier.rating_avg} count={supplier.rating_count} />
      </Column>
    </Touchable>
  );
}

function Total({ quote, matches, gaps }) {
  if (quote.is_complete) {
    return <Amount kobo={quote.total_kobo} />;
  }
  if (!quote.items.some(line => line.in_stock)) {
    return (
      <AppText variant="bodyStrong" color="danger">
        Nothing in stock
      </AppText>
    );
  }
  return (
    <>
      <Amount kobo={quote.total_kobo} variant="body" color="textSecondary" />
      <AppText
        variant="label"
        color="danger"
      >{`Short on ${gaps.length} of ${formatCount(matches.length, 'item')}`}</AppText>
    </>
  );
}

function QuotedLine({ line, coverage }) {
  if (coverage === 'missing' || coverage === 'outOfStock') {
    return (
      <AppText variant="bodyStrong" color="danger">
        {coverage === 'missing' ? 'Not quoted' : 'Out of stock'}
      </AppText>
    );
  }
  const quantity = formatUnitQuantity(line.qty, line.unit);
  return (
    <>
      {coverage === 'short' && (
        <AppText variant="bodyStrong" color="warning">{`Only ${quantity}`}</AppText>
      )}
      <Amount kobo={line.total_kobo} />
      <AppText variant="caption" color="text">
        {line.name}
      </AppText>
      <AppText variant="caption">{`${quantity} at ${formatNaira(line.unit_kobo)}`}</AppText>
    </>
  );
}

function Delivery({ quote }) {
  return (
    <>
      <AppText variant="bodyStrong">
        {quote.delivery_kobo === 0 ? 'Free' : formatNaira(quote.delivery_kobo)}
      </AppText>
      <AppText variant="caption" color="text">
        {formatDeliveryTime(quote.delivery_days)}
      </AppText>
    </>
  );
}

function AcceptButton({ quote, gaps }) {
  const confirmPayment = usePaymentConfirmation();
  if (!quote.allowed_actions.includes('accept')) {
    return null;
  }
  const gapNames = gaps.map(gap => gap.requestedItem.name).join(', ');
  const payment = {
    purpose: 'supplier_quote',
    sourceId: quote.id,
    amountKobo: quote.total_kobo,
    recipientName: quote.supplier.name,
    ...(!quote.is_complete && {
      title: 'Order part of your list?',
      message: `This quote does not fully cover: ${gapNames}. You pay only for what it supplies.`,
    }),
  };
  return (
    <Button
      label="Accept"
      aria-label={`Accept quote from ${quote.supplier.name}`}
      variant={quote.is_complete ? 'primary' : 'secondary'}
      onPress={() => confirmPayment(payment)}
    />
  );
}
