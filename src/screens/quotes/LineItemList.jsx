import { StyleSheet } from 'react-native';

import { Amount, AppText, Column, DetailRow, Divider, Row } from '../../components';
import { spacing } from '../../theme';
import { formatNaira } from '../../utils/money';
import { formatQuantity } from '../../utils/quantity';
import { joinParts } from '../../utils/text';
import { LINE_TYPE_LABELS } from './lineItems';

/** The lines and totals of a quote or a change order. */
export function LineItemList({ offer }) {
  return (
    <>
      {offer.items.map((item, index) => (
        <LineItem key={index} item={item} />
      ))}
      <Divider />
      <Column gap="xs">
        <DetailRow label="Labour" amountKobo={offer.labour_kobo} />
        <DetailRow label="Materials" amountKobo={offer.materials_kobo} />
        <DetailRow label="Total" amountKobo={offer.total_kobo} isTotal />
      </Column>
    </>
  );
}

function LineItem({ item }) {
  const source = item.from_supplier ? 'From supplier' : LINE_TYPE_LABELS[item.type];
  return (
    <Column gap="none">
      <AppText>{item.desc}</AppText>
      <Row gap="none" justify="space-between" isWrapping>
        <AppText variant="caption">
          {joinParts(source, `${formatQuantity(item.qty)} × ${formatNaira(item.unit_kobo)}`)}
        </AppText>
        <Amount kobo={item.total_kobo} variant="body" align="right" style={styles.total} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, paddingLeft: spacing.sm },
});
