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
import { formatInteger } from '../../utils/decimal';
import { formatCount } from '../../utils/text';
import { AcceptButton, canAccept } from './OfferActions';
import { describeApproval } from './offerStatus';
import { listQuoteTags } from './quoteTags';

const ROWS = [
  {
    label: 'Total',
    renderValue: quote => <Amount kobo={quote.total_kobo} color="primaryText" />,
    getTone: () => 'primary',
  },
  { label: 'Labour', renderValue: quote => <Amount kobo={quote.labour_kobo} variant="body" /> },
  { label: 'Materials', renderValue: quote => <MaterialsValue quote={quote} /> },
  { label: 'Takes', renderValue: quote => <AppText>{formatCount(quote.days, 'day')}</AppText> },
  {
    label: 'Rating',
    renderValue: ({ artisan }) => (
      <RatingSummary average={artisan.rating_avg} count={artisan.rating_count} />
    ),
  },
  {
    label: 'Jobs done',
    renderValue: ({ artisan }) => <AppText>{formatInteger(artisan.completed_count)}</AppText>,
  },
];

/** Shows `quotes` side by side, cheapest first. */
export function QuoteComparison({ quotes, job }) {
  const navigation = useNavigation();
  const openQuote = quote =>
    navigation.navigate('QuoteDetail', { jobId: job.id, quoteId: quote.id });

  function renderHeader(quote) {
    const tags = [describeApproval(quote, job), ...listQuoteTags(quote, quotes)].filter(Boolean);
    return (
      <Touchable onPress={() => openQuote(quote)}>
        <Column gap="xs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {quote.artisan.name}
          </AppText>
          {tags.map(({ label, tone }) => (
            <StatusPill key={label} label={label} tone={tone} />
          ))}
        </Column>
      </Touchable>
    );
  }

  function renderFooter(quote) {
    return (
      <Column gap="sm">
        <Button
          label="View items"
          aria-label={`View items from ${quote.artisan.name}`}
          variant="secondary"
          isCompact
          onPress={() => openQuote(quote)}
        />
        {canAccept(quote) && (
          <AcceptButton
            kind="quote"
            offer={quote}
            job={job}
            label="Accept"
            aria-label={`Accept quote from ${quote.artisan.name}`}
            isCompact
          />
        )}
      </Column>
    );
  }

  return (
    <ComparisonTable
      items={[...quotes].sort((first, second) => first.total_kobo - second.total_kobo)}
      getItemName={quote => quote.artisan.name}
      isHighlighted={quote => quote.approval_state === 'approved'}
      renderHeader={renderHeader}
      rows={ROWS}
      renderFooter={renderFooter}
    />
  );
}

function MaterialsValue({ quote }) {
  return (
    <>
      <Amount kobo={quote.materials_kobo} variant="body" />
      {quote.pay_supplier && (
        <AppText variant="caption" color="escrow">
          Supplier paid from escrow
        </AppText>
      )}
    </>
  );
}
