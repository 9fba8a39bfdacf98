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
import { formatDeliveryTime, formatLinePrice } from './materialCopy';
import { listSupplierQuoteTags, matchQuoteLines } from './quoteCoverage';

const TONES_BY_COVERAGE = {
  short: 'warning',
  otherUnit: 'warning',
  outOfStock: 'danger',
  missing: 'danger',
};

export function SupplierQuoteComparison({ quotes, requestedItems }) {
  const columns = quotes.map(quote => {
    const matches = matchQuoteLines(quote, requestedItems);
    const gaps = matches.filter(match => match.coverage !== 'full');
    const shortCount = gaps.filter(gap => gap.coverage !== 'otherUnit').length;
    return {
      id: quote.id,
      quote,
      matches,
      gaps,
      shortCount,
      tags: listSupplierQuoteTags(quote, quotes),
    };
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
      renderHeader={column => <SupplierHeader column={column} />}
      rows={rows}
      renderFooter={column => <AcceptFooter {...column} />}
    />
  );
}

function getCompletenessPill({ quote, shortCount }) {
  if (shortCount > 0) {
    return { label: 'Incomplete', tone: 'danger', icon: 'alert-outline' };
  }
  if (!quote.is_complete) {
    return { label: 'Check units', tone: 'warning', icon: 'alert-outline' };
  }
  return { label: 'Complete', tone: 'neutral', icon: 'check' };
}

function SupplierHeader({ column }) {
  const navigation = useNavigation();
  const { supplier } = column.quote;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ProfessionalProfile', { userId: supplier.user_id, kind: 'supplier' })
      }
    >
      <Column gap="xs">
        <StatusPill {...getCompletenessPill(column)} />
        <AppText variant="bodyStrong" numberOfLines={3}>
          {supplier.name}
        </AppText>
        <RatingSummary average={supplier.rating_avg} count={supplier.rating_count} />
        {column.tags.map(({ label, tone }) => (
          <StatusPill key={label} label={label} tone={tone} />
        ))}
      </Column>
    </Touchable>
  );
}

function Total({ quote, matches, shortCount }) {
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
      <AppText variant="label" color="danger">
        {shortCount > 0
          ? `Short on ${shortCount} of ${formatCount(matches.length, 'item')}`
          : 'May not be enough'}
      </AppText>
    </>
  );
}

function describeGap({ line, coverage }) {
  if (coverage === 'short') {
    return `Only ${formatUnitQuantity(line.qty, line.unit)}`;
  }
  return { missing: 'Not quoted', outOfStock: 'Out of stock', otherUnit: 'Different unit' }[
    coverage
  ];
}

function QuotedLine({ requestedItem, line, coverage }) {
  return (
    <>
      {coverage !== 'full' && (
        <AppText variant="bodyStrong" color={TONES_BY_COVERAGE[coverage]}>
          {describeGap({ line, coverage })}
        </AppText>
      )}
      {line?.in_stock && (
        <>
          <Amount kobo={line.total_kobo} />
          {line.name !== requestedItem.name && (
            <AppText variant="caption" color="text">
              {line.name}
            </AppText>
          )}
          <AppText variant="caption">{formatLinePrice(line)}</AppText>
        </>
      )}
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

/** Repeats the supplier, because a long list scrolls the header out of view. */
function AcceptFooter({ quote, gaps }) {
  const confirmPayment = usePaymentConfirmation();
  if (!quote.allowed_actions.includes('accept')) {
    return null;
  }
  const gapLines = gaps.map(
    gap => `• ${gap.requestedItem.name}: ${describeGap(gap).toLowerCase()}`,
  );
  const payment = {
    purpose: 'supplier_quote',
    sourceId: quote.id,
    amountKobo: quote.total_kobo,
    recipientName: quote.supplier.name,
    ...(!quote.is_complete && {
      title: 'This quote differs from your list',
      message: [...gapLines, 'You pay only for what it supplies.'].join('\n'),
    }),
  };
  return (
    <Column gap="xs">
      <AppText variant="caption" numberOfLines={1}>
        {quote.supplier.name}
      </AppText>
      <Button
        label="Accept"
        aria-label={`Accept quote from ${quote.supplier.name}`}
        variant={quote.is_complete ? 'primary' : 'secondary'}
        onPress={() => confirmPayment(payment)}
      />
    </Column>
  );
}
