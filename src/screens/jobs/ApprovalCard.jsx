import { useNavigation } from '@react-navigation/native';

import { Amount, AppText, Card, ListRow, Row, StatusPill } from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { TRADES } from '../../utils/trades';
import { ApproveButton, RejectButton } from './DecisionButtons';
import { formatJobLocation } from './formatJobLocation';
import { UrgentPill } from './JobPills';

const KIND_PILLS = {
  issue: { label: "Tenant's issue", tone: 'warning' },
  quote: { label: 'Quote', tone: 'primary' },
  change_order: { label: 'Extra work', tone: 'info' },
};

export function ApprovalCard({ approval }) {
  const navigation = useNavigation();
  const { id, kind, amount_kobo: amountKobo, from_name: senderName } = approval;
  const { icon, tone } = TRADES[approval.category];
  return (
    <Card gap="xs">
      <Row justify="space-between">
        <Row isWrapping isFlexible gap="xs">
          <StatusPill {...KIND_PILLS[kind]} />
          {approval.urgency === 'urgent' && <UrgentPill />}
        </Row>
        <AppText variant="caption">{formatRelativeTime(approval.created_at)}</AppText>
      </Row>
      <ListRow
        icon={icon}
        tone={tone}
        title={approval.job_title}
        onPress={() => navigation.navigate('JobDetail', { jobId: approval.job_id })}
      >
        <AppText variant="caption" numberOfLines={1}>
          {formatJobLocation(approval)}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          From {senderName}
        </AppText>
        {amountKobo !== undefined && <Amount kobo={amountKobo} variant="heading" />}
      </ListRow>
      {/* The key closes an open sheet when a list recycles this card for another approval. */}
      <Row key={id}>
        <RejectButton kind={kind} id={id} isCompact isFlexible />
        <ApproveButton
          kind={kind}
          id={id}
          amountKobo={amountKobo}
          artisanName={senderName}
          variant="tinted"
          isCompact
          isFlexible
        />
      </Row>
    </Card>
  );
}
