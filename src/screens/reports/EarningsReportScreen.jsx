import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useEarningsReport } from '../../api/reports';
import { EmptyState, Section } from '../../components';
import { formatCount, joinParts } from '../../utils/text';
import { TRADES } from '../../utils/trades';
import { Breakdown } from './Breakdown';
import { getDefaultRange } from './MonthRangePicker';
import { formatMonth, formatRange } from './months';
import { ReportScreen } from './ReportScreen';
import { TotalCard } from './TotalCard';

const MATERIALS_KEY = 'materials';

export function EarningsReportScreen() {
  const [range, setRange] = useState(getDefaultRange);
  const query = useEarningsReport(range);
  return (
    <ReportScreen
      query={query}
      range={range}
      onChangeRange={setRange}
      exportUrl="/reports/earnings.csv"
      exportName="earnings"
    >
      {report =>
        report.job_count === 0 ? <NoEarnings /> : <Earnings report={report} range={range} />
      }
    </ReportScreen>
  );
}

function NoEarnings() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-bar"
      tone="success"
      title="No earnings in these months"
      message="Money counts here once it is released to you. Your wallet shows what is still in escrow."
      actionLabel="Open wallet"
      onAction={() => navigation.navigate('Wallet')}
    />
  );
}

function Earnings({ report, range }) {
  const categoryKeys = report.categories.map(row => row.key);
  const months = report.months.map(row => toBreakdownRow(row, formatMonth(row.key), categoryKeys));
  const categories = report.categories.map(row =>
    toBreakdownRow(row, row.key === MATERIALS_KEY ? 'Materials' : TRADES[row.key].label, [row.key]),
  );
  return (
    <>
      <TotalCard
        label="You earned"
        amountKobo={report.earned_kobo}
        caption={joinParts(formatRange(range), formatWorkCount(report.job_count, categoryKeys))}
        months={months}
        color="success"
      />
      <Section title="By month">
        <Breakdown rows={months.filter(month => month.amountKobo > 0).reverse()} color="success" />
      </Section>
      {categories.length > 1 && (
        <Section title="By category">
          <Breakdown rows={categories} color="success" />
        </Section>
      )}
    </>
  );
}

function toBreakdownRow(row, label, categoryKeys) {
  return {
    key: row.key,
    label,
    amountKobo: row.earned_kobo,
    caption: formatWorkCount(row.job_count, categoryKeys),
  };
}

/** Counts jobs, orders or both, according to the categories that the count spans. */
function formatWorkCount(count, categoryKeys) {
  if (!categoryKeys.includes(MATERIALS_KEY)) {
    return formatCount(count, 'job');
  }
  return categoryKeys.length === 1
    ? formatCount(count, 'order')
    : formatCount(count, 'job or order', 'jobs and orders');
}
