import { useState } from 'react';

import { Card, DetailRow, Section } from '../../components';
import { formatDate } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { listRentPeriods } from './rentPeriods';

const COLLAPSED_PERIOD_COUNT = 4;

export function RentScheduleSection({ detail }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const periods = listRentPeriods(detail);
  const canExpand = periods.length > COLLAPSED_PERIOD_COUNT;
  return (
    <Section
      title="Rent schedule"
      actionLabel={isExpanded ? 'Show less' : 'View all'}
      onAction={canExpand ? () => setIsExpanded(!isExpanded) : undefined}
    >
      <Card gap="sm">
        {(isExpanded ? periods : selectCurrentPeriods(periods)).map(period => (
          <DetailRow
            key={period.dueDate}
            label={formatDate(period.dueDate)}
            {...describePeriod(period)}
          />
        ))}
      </Card>
    </Section>
  );
}

/** The last paid period and those that follow it. */
function selectCurrentPeriods(periods) {
  const lastPaidIndex = periods.filter(period => period.unpaidKobo === 0).length - 1;
  const startIndex = Math.max(Math.min(lastPaidIndex, periods.length - COLLAPSED_PERIOD_COUNT), 0);
  return periods.slice(startIndex, startIndex + COLLAPSED_PERIOD_COUNT);
}

function describePeriod({ isDue, unpaidKobo }) {
  if (unpaidKobo === 0) {
    return { value: 'Paid', color: 'success' };
  }
  return isDue
    ? { value: `${formatNaira(unpaidKobo)} owed`, color: 'danger' }
    : { amountKobo: unpaidKobo, color: 'textSecondary' };
}
