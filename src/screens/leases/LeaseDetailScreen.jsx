import { useState } from 'react';

import { useLease } from '../../api/leases';
import { useCurrentUser } from '../../auth/SessionContext';
import {
  Button,
  Card,
  ContactRow,
  DetailRow,
  Divider,
  getVisibleData,
  IconLabel,
  QueryScreen,
  RowGroup,
  Section,
  StatusPill,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { InviteTenantRow } from './InviteTenantRow';
import { LeaseActions } from './LeaseActions';
import { describeLeaseStatus, formatRent, formatUnitAddress, getTenantName } from './leaseCopy';
import { LeaseTermNotices, TenantInvitationNotice } from './LeaseNotices';
import { RecordRentSheet } from './RecordRentSheet';
import { RentBalanceCard } from './RentBalanceCard';
import { RentPaymentSection } from './RentPaymentSection';
import { calculateRemainingRent } from './rentPeriods';
import { RentScheduleSection } from './RentScheduleSection';
import { ReportLeaseIssueButton } from './ReportLeaseIssueButton';

export function LeaseDetailScreen({ route }) {
  const query = useLease(route.params.leaseId);
  const [isRecordingRent, setIsRecordingRent] = useState(false);

  function renderFooter(detail) {
    const actions = detail.lease.allowed_actions;
    if (actions.includes('record_payment') && calculateRemainingRent(detail) > 0) {
      return (
        <Button label="Record rent" icon="cash-plus" onPress={() => setIsRecordingRent(true)} />
      );
    }
    return actions.includes('report_issue') && <ReportLeaseIssueButton lease={detail.lease} />;
  }

  const lease = getVisibleData(query)?.lease;
  return (
    <QueryScreen
      query={query}
      title={lease?.unit_label}
      subtitle={lease?.address}
      headerRight={lease && <StatusPill {...describeLeaseStatus(lease)} />}
      renderFooter={renderFooter}
    >
      {detail => (
        <>
          <LeaseDetail detail={detail} />
          {isRecordingRent && (
            <RecordRentSheet detail={detail} onClose={() => setIsRecordingRent(false)} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function LeaseDetail({ detail }) {
  const { lease, payments, due_dates: dueDates } = detail;
  const isTenant = useCurrentUser().id === lease.tenant_user_id;
  return (
    <>
      {isTenant ? (
        <RowGroup>
          <ContactRow contact={lease.landlord_contact} subtitle="Your contact for this home" />
        </RowGroup>
      ) : (
        <TenantRows lease={lease} />
      )}
      <LeaseTermNotices lease={lease} />
      {!lease.is_cancelled && <RentBalanceCard lease={lease} isTenant={isTenant} />}
      <TenantInvitationNotice lease={lease} />
      {payments.length > 0 && (
        <RentPaymentSection
          payments={payments}
          canVoid={lease.allowed_actions.includes('record_payment')}
        />
      )}
      {dueDates.length > 1 && <RentScheduleSection detail={detail} />}
      <Section title="Terms">
        <Card gap="sm">
          <DetailRow label="Rent" value={formatRent(lease)} />
          <DetailRow label="First day" value={formatDate(lease.start_date)} />
          <DetailRow label="Last day" value={formatDate(lease.end_date)} />
          <DetailRow label="Landlord" value={lease.landlord_name} />
          <Divider />
          <IconLabel icon="map-marker-outline" label={formatUnitAddress(lease)} />
        </Card>
      </Section>
      {lease.allowed_actions.includes('edit') && <LeaseActions lease={lease} />}
    </>
  );
}

function TenantRows({ lease }) {
  const canInvite = lease.status !== 'ended' && !lease.tenant && lease.invite_email === '';
  return (
    <RowGroup>
      <ContactRow
        contact={lease.tenant ?? { name: getTenantName(lease) }}
        subtitle={lease.tenant ? lease.invite_email : 'Tenant'}
      />
      {canInvite && <InviteTenantRow lease={lease} />}
    </RowGroup>
  );
}
