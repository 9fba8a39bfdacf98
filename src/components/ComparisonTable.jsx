import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';

// On a 360 dp screen, two columns of this width leave the edge of a third in view.
const MIN_COLUMN_WIDTH = 150;

/**
 * Shows `items` as cards side by side. It is laid out row by row, so the same fact lines up across
 * the cards at any text length or font size.
 *
 * @param {object} props
 * @param {{ id: string }[]} props.items
 * @param {(item: any) => string} props.getItemName Tells a screen reader whose cell it is in.
 * @param {(item: any) => boolean} [props.isHighlighted]
 * @param {(item: any) => import('react').ReactNode} props.renderHeader
 * @param {ComparisonRow[]} props.rows
 * @param {(item: any) => import('react').ReactNode} props.renderFooter
 *
 * @typedef {object} ComparisonRow
 * @property {string} label
 * @property {(item: any) => import('react').ReactNode} renderValue It must hold no control.
 * @property {(item: any) => string | undefined} [getTone] Tints the cell.
 */
export function ComparisonTable({
  items,
  getItemName,
  isHighlighted,
  renderHeader,
  rows,
  renderFooter,
}) {
  const width = useColumnWidth(items.length);

  function getCellStyle(item) {
    return [
      styles.cell,
      { width },
      items.length === 1 && styles.fullWidthCell,
      isHighlighted?.(item) && styles.highlighted,
    ];
  }

  function renderEndRow(renderContent, style) {
    return (
      <View style={styles.row}>
        {items.map(item => (
          <View key={item.id} style={[getCellStyle(item), style]}>
            {renderContent(item)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
      <View>
        {renderEndRow(renderHeader, styles.header)}
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {items.map(item => (
              <ValueCell
                key={item.id}
                row={row}
                item={item}
                itemName={getItemName(item)}
                style={getCellStyle(item)}
              />
            ))}
          </View>
        ))}
        {renderEndRow(renderFooter, styles.footer)}
      </View>
    </ScrollView>
  );
}

function ValueCell({ row, item, itemName, style }) {
  const tone = row.getTone?.(item);
  return (
    <View
      accessible
      accessibilityHint={itemName}
      style={[style, tone && { backgroundColor: tones[tone].background }]}
    >
      <View style={styles.divider} />
      <AppText variant="caption" numberOfLines={2}>
        {row.label}
      </AppText>
      {row.renderValue(item)}
    </View>
  );
}

function useColumnWidth(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * spacing.lg - (columnCount - 1) * spacing.sm;
  return Math.floor(Math.max(availableWidth / columnCount, MIN_COLUMN_WIDTH * fontScale));
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    gap: 2,
    padding: spacing.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidthCell: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  highlighted: { borderColor: colors.success },
  header: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  footer: {
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
});
