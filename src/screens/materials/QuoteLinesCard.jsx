import { StyleSheet } from 'react-native';

import {
  Amount,
  AppText,
  Card,
  Column,
  DetailRow,
  Divider,
  Row,
  StatusPill,
} from '../../components';
import { formatLinePrice } from './materialCopy';

/** The lines, delivery fee and total of a `SupplierQuote` or an `OrderDetail`, then `children`. */
export function QuoteLinesCard({ quote, children }) {
  return (
    <Card>
      {quote.items.map(line => (
        <Column key={line.request_item_index} gap="none">
          <AppText variant="bodyStrong" color={line.in_stock ? 'text' : 'textSecondary'}>
            {line.name}
          </AppText>
          <Row justify="space-between" isWrapping>
            <AppText variant="caption">{formatLinePrice(line)}</AppText>
            {line.in_stock ? (
              <Amount kobo={line.total_kobo} align="right" style={styles.total} />
            ) : (
              <StatusPill label="Out of stock" tone="danger" />
            )}
          </Row>
        </Column>
      ))}
      <Divider />
      <DetailRow label="Delivery" amountKobo={quote.delivery_kobo} />
      <DetailRow label="Total" amountKobo={quote.total_kobo} isTotal />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
});
