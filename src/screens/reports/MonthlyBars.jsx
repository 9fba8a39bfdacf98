import { VictoryAxis, VictoryBar, VictoryChart } from 'victory-native';

import { colors, typography } from '../../theme';
import { formatMonth } from './months';

const MAX_MONTH_LABEL_COUNT = 6;
const MAX_BAR_WIDTH = 28;
const PADDING = { top: 10, right: 4, bottom: 24, left: 48 };
const AMOUNT_SCALES = [
  { suffix: 'bn', kobo: 1e11 },
  { suffix: 'm', kobo: 1e8 },
  { suffix: 'k', kobo: 1e5 },
];
const NAIRA_SCALE = { suffix: '', kobo: 100 };

export function MonthlyBars({ months, color, width, height }) {
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.6 * (width - PADDING.left)) / months.length);
  // Victory draws an invalid path for a bar at the origin, so x starts at 1.
  const bars = months
    .map((month, index) => ({ x: index + 1, y: month.amountKobo }))
    .filter(bar => bar.y > 0);
  const labelFormat = months.length > 12 ? 'MMM ’YY' : 'MMM';
  return (
    <VictoryChart
      width={width}
      height={height}
      padding={PADDING}
      domain={{ x: [0.5, months.length + 0.5], y: [0, Math.max(...bars.map(bar => bar.y))] }}
    >
      <VictoryAxis
        dependentAxis
        tickCount={4}
        tickFormat={formatAxisAmount}
        style={amountAxisStyle}
      />
      <VictoryAxis
        tickValues={listLabelledIndexes(months.length).map(index => index + 1)}
        tickFormat={x => formatMonth(months[x - 1].key, labelFormat)}
        style={monthAxisStyle}
      />
      <VictoryBar
        data={bars}
        barWidth={barWidth}
        cornerRadius={{ top: barWidth / 4 }}
        style={{ data: { fill: colors[color] } }}
      />
    </VictoryChart>
  );
}

/** Labels the middle month of each group. Beyond a year, labels include the year and need more room. */
function listLabelledIndexes(monthCount) {
  const groupSize = monthCount > 12 ? 6 : Math.ceil(monthCount / MAX_MONTH_LABEL_COUNT);
  return [...Array(monthCount).keys()].filter(
    index => index % groupSize === Math.floor(groupSize / 2),
  );
}

/** `₦250k`, `₦1.5m`. Ticks are round amounts, so nothing is lost. */
function formatAxisAmount(kobo) {
  const scale = AMOUNT_SCALES.find(candidate => kobo >= candidate.kobo) ?? NAIRA_SCALE;
  return `₦${kobo / scale.kobo}${scale.suffix}`;
}

const tickLabels = {
  fill: colors.textSecondary,
  fontFamily: 'System, sans-serif',
  fontSize: typography.badge.fontSize,
  padding: 6,
};
const monthAxisStyle = { axis: { stroke: colors.borderStrong }, tickLabels };
const amountAxisStyle = {
  axis: { stroke: colors.transparent },
  grid: { stroke: colors.border },
  tickLabels,
};
