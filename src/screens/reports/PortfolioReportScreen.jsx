import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePortfolioReport } from '../../api/reports';
import {
  AppText,
  Card,
  DetailRow,
  EmptyState,
  Section,
  SegmentedControl,
  StatGrid,
  StatTile,
} from '../../components';
import { formatInteger } from '../../utils/decimal';
import { formatNaira } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';
import { Breakdown } from './Breakdown';
import { getDefaultRange } from './MonthRangePicker';
import { formatRange } from './months';
import { ReportScreen } from './ReportScreen';
import { TotalCard } from './TotalCard';

// The API sends at most this many properties and artisans.
const MAX_RANKED_ROW_COUNT = 100;
const DIMENSION_OPTIONS = [
  { value: 'properties', label: 'Property' },
  { value: 'categories', label: 'Category' },
  { value: 'artisans', label: 'Artisan' },
  { value: 'months', label: 'Month' },
];

export function PortfolioReportScreen() {
  const [range, setRange] = useState(getDefaultRange);
  const [dimension, setDimension] = useState('properties');
  const query = usePortfolioReport(range);
  return (
    <ReportScreen
      query={query}
      range={range}
      onChangeRange={setRange}
      exportUrl="/reports/portfolio.csv"
      exportName="spending"
    >
      {report => (
        <>
          {report.total.job_count === 0 ? (
            <NoSpend />
          ) : (
            <>
              <SpendTotals report={report} range={range} />
              <Section title="Where it went">
                <SegmentedControl
                  label="Group by"
                  options={DIMENSION_OPTIONS}
                  value={dimension}
                  onChange={setDimension}
                />
                <SpendBreakdown
                  key={dimension}
                  dimension={dimension}
                  spendRows={report[dimension]}
                />
              </Section>
            </>
          )}
          {report.job_counts.reported_count > 0 && <JobCounts counts={report.job_counts} />}
        </>
      )}
    </ReportScreen>
  );
}

function NoSpend() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-bar"
      title="No spending in these months"
      message="Paid repairs on your properties add up here. Choose other months, or report an issue."
      actionLabel="Report issue"
      onAction={() => navigation.navigate('ReportIssue')}
    />
  );
}

function SpendTotals({ report, range }) {
  const { total, months } = report;
  return (
    <>
      <TotalCard
        label="Released for repairs"
        amountKobo={total.released_kobo}
        caption={joinParts(formatRange(range), formatCount(total.job_count, 'paid job'))}
        months={months.map(toBreakdownRow)}
        color="primary"
      />
      <StatGrid>
        <StatTile
          label="Held in escrow"
          icon="shield-lock-outline"
          tone="escrow"
          amountKobo={total.held_kobo}
        />
        <StatTile
          label="Refunded"
          icon="cash-refund"
          tone="info"
          amountKobo={total.refunded_kobo}
        />
      </StatGrid>
    </>
  );
}

function SpendBreakdown({ dimension, spendRows }) {
  const navigation = useNavigation();
  const activeRows = spendRows.filter(row => row.spend.job_count > 0 || row.spend.held_kobo > 0);
  const rows = activeRows.map(row => ({
    ...toBreakdownRow(row),
    onPress:
      dimension === 'properties'
        ? () => navigation.navigate('JobList', { propertyId: row.key, locationLabel: row.label })
        : undefined,
  }));
  return (
    <>
      <Breakdown rows={dimension === 'months' ? rows.reverse() : rows} color="primary" />
      {rows.length === MAX_RANKED_ROW_COUNT && (
        <AppText variant="caption">
          These are the {MAX_RANKED_ROW_COUNT} largest. Export the report to see them all.
        </AppText>
      )}
    </>
  );
}

function JobCounts({ counts }) {
  return (
    <Section title="Jobs reported">
      <Card gap="sm">
        <DetailRow label="Still active" value={formatInteger(counts.active_count)} />
        <DetailRow label="Completed" value={formatInteger(counts.completed_count)} />
        <DetailRow label="Cancelled or rejected" value={formatInteger(counts.cancelled_count)} />
        <DetailRow label="Total" value={formatInteger(counts.reported_count)} isTotal />
      </Card>
    </Section>
  );
}

function toBreakdownRow({ key, label, spend }) {
  const caption = joinParts(
    formatCount(spend.job_count, 'job'),
    spend.held_kobo > 0 && `${formatNaira(spend.held_kobo)} held`,
    spend.refunded_kobo > 0 && `${formatNaira(spend.refunded_kobo)} refunded`,
  );
  return { key, label, caption, amountKobo: spend.released_kobo };
}
