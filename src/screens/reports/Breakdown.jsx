import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Amount,
  AppText,
  Button,
  Column,
  ListRow,
  ProportionBar,
  Row,
  RowGroup,
} from '../../components';

const INITIAL_ROW_COUNT = 12;

/** `rows` is a list of `{ key, label, amountKobo, caption, onPress? }`. Bars are relative to the largest. */
export function Breakdown({ rows, color }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  const maxKobo = Math.max(...rows.map(row => row.amountKobo));
  return (
    <RowGroup>
      {visibleRows.map(row => (
        <BreakdownRow key={row.key} row={row} color={color} maxKobo={maxKobo} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          label={`Show ${rows.length - visibleRows.length} more`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

function BreakdownRow({ row, color, maxKobo }) {
  return (
    <ListRow accessible onPress={row.onPress}>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText numberOfLines={2} style={styles.label}>
            {row.label}
          </AppText>
          <Amount kobo={row.amountKobo} />
        </Row>
        <ProportionBar value={row.amountKobo} total={maxKobo} color={color} />
        <AppText variant="caption">{row.caption}</AppText>
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
