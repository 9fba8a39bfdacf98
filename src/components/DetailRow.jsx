import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Amount, AppText } from './AppText';

/** A label with a `value` or an `amountKobo`. A value that does not fit moves to its own line. */
export function DetailRow({ label, value, amountKobo, isTotal = false, color }) {
  const valueProps = { variant: isTotal ? 'heading' : 'bodyStrong', color };
  return (
    <View style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {label}
      </AppText>
      {amountKobo === undefined ? (
        <AppText style={styles.text} {...valueProps}>
          {value}
        </AppText>
      ) : (
        <Amount kobo={amountKobo} style={styles.amount} {...valueProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
