import { useNavigation } from '@react-navigation/native';

import { useDispute } from '../../api/disputes';
import { Button, ListRow, Notice, QueryScreen, RowGroup, Section } from '../../components';
import { formatNaira } from '../../utils/money';
import { getWorkRoute } from '../payments/escrowCopy';
import { DecisionCard } from './DecisionCard';
import { StatementCard } from './StatementCard';

export function DisputeDetailScreen({ route, navigation }) {
  const { disputeId } = route.params;
  const query = useDispute(disputeId);
  const responseButton = (
    <Button
      label="Add a response"
      icon="comment-plus-outline"
      onPress={() => navigation.navigate('DisputeResponse', { disputeId })}
    />
  );
  return (
    <QueryScreen query={query} renderFooter={dispute => dispute.can_respond && responseButton}>
      {dispute => <DisputeContent dispute={dispute} />}
    </QueryScreen>
  );
}

function DisputeContent({ dispute }) {
  const navigation = useNavigation();
  const { escrow } = dispute;
  const workRoute = getWorkRoute(escrow);
  return (
    <>
      {dispute.status === 'resolved' ? (
        <DecisionCard dispute={dispute} />
      ) : (
        <Notice
          tone="warning"
          icon="scale-balance"
          title="Ulofix is reviewing this"
          message={`${formatNaira(escrow.balance_kobo)} is frozen in escrow. We read both sides, the photos and the chat, then notify you of the decision.`}
        />
      )}
      <RowGroup>
        <ListRow
          icon={escrow.ref_type === 'job' ? 'toolbox-outline' : 'package-variant-closed'}
          title={escrow.title}
          subtitle={workRoute.label}
          onPress={() => navigation.navigate(workRoute.name, workRoute.params, { pop: true })}
        />
      </RowGroup>
      <Section title="What each side says">
        {[toOpeningStatement(dispute), ...dispute.statements].map(statement => (
          <StatementCard key={statement.id} statement={statement} refType={escrow.ref_type} />
        ))}
      </Section>
    </>
  );
}

function toOpeningStatement(dispute) {
  return {
    id: dispute.id,
    author: dispute.raised_by,
    side: dispute.raised_by_side,
    text: dispute.reason,
    evidence: dispute.evidence,
    created_at: dispute.created_at,
  };
}
