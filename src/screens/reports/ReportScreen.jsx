import { DocumentButton, QueryContent, Screen } from '../../components';
import { MonthRangePicker } from './MonthRangePicker';

/** The frame of a report: its month range, its CSV export and the states of `query`. */
export function ReportScreen({ query, range, onChangeRange, exportUrl, exportName, children }) {
  const exportButton = (
    <DocumentButton
      label="Export"
      variant="text"
      isCompact
      action="share"
      url={exportUrl}
      query={range}
      fileName={`ulofix-${exportName}-${range.from}-to-${range.to}.csv`}
    />
  );
  return (
    <Screen headerRight={exportButton} onRefresh={query.refetch}>
      <MonthRangePicker range={range} onChange={onChangeRange} />
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
