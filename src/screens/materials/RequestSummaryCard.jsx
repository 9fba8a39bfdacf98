import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Divider, IconLabel, Row, StatusPill } from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { formatUnitQuantity } from '../../utils/units';
import { formatJobLocation } from '../jobs/formatJobLocation';
import { getRequestStatusPill } from './materialCopy';

/** The status, items and destination of a `MaterialRequestDetail`. */
export function RequestSummaryCard({ request }) {
  const { status, quotes, viewer_side: side } = request;
  const summary = {
    status,
    quote_count: quotes.filter(quote => quote.status === 'sent').length,
    own_quote_status: side === 'professional' ? quotes[0]?.status : undefined,
  };
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <StatusPill {...getRequestStatusPill(summary, side)} />
        <AppText variant="caption">{formatRelativeTime(request.created_at)}</AppText>
      </Row>
      <Column gap="sm">
        {request.items.map((item, index) => (
          <Row key={index} gap="md" align="flex-start">
            <AppText isFlexible>{item.name}</AppText>
            <AppText variant="bodyStrong" align="right" style={styles.quantity}>
              {formatUnitQuantity(item.qty, item.unit)}
            </AppText>
          </Row>
        ))}
      </Column>
      <Divider />
      <IconLabel icon="map-marker-outline" label={formatJobLocation(request)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: { maxWidth: '50%' },
});
