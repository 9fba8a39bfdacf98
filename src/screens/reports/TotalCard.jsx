import { lazy, Suspense, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Amount, AppText, Card, Column } from '../../components';
import { colors } from '../../theme';
import { formatNaira } from '../../utils/money';
import { formatMonth } from './months';

const CHART_HEIGHT = 164;

// Victory is large, so it is evaluated when the first chart appears and not at start-up.
const MonthlyBars = lazy(async () => ({ default: (await import('./MonthlyBars')).MonthlyBars }));

/** A total above its chart. `months` is a list of `{ key, amountKobo }`. */
export function TotalCard({ label, amountKobo, caption, months, color }) {
  const [chartWidth, setChartWidth] = useState(0);
  const monthLabels = months.map(
    month => `${formatMonth(month.key)}, ${formatNaira(month.amountKobo)}`,
  );
  return (
    <Card gap="sm">
      <Column accessible gap="none">
        <AppText variant="label">{label}</AppText>
        <Amount kobo={amountKobo} variant="display" />
        <AppText variant="caption">{caption}</AppText>
      </Column>
      {amountKobo > 0 && months.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={`Bar chart. ${monthLabels.join('. ')}`}
          onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {chartWidth > 0 && (
            <Suspense fallback={<ActivityIndicator aria-hidden color={colors[color]} />}>
              <MonthlyBars months={months} color={color} width={chartWidth} height={CHART_HEIGHT} />
            </Suspense>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Victory's container would otherwise capture the touches that scroll the screen.
  chart: { height: CHART_HEIGHT, justifyContent: 'center', pointerEvents: 'box-only' },
});
