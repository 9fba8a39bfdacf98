import { useParams } from 'react-router';

import { formatNaira } from '../../../../src/utils/money';
import { joinParts } from '../../../../src/utils/text';
import { useEscrowCase } from '../../api/cases';
import { DetailList, StatusPill } from '../../components/Details';
import { Card, Page } from '../../components/Page';
import { QueryView } from '../../components/StateViews';
import { PersonLink } from '../lookup/PersonLink';
import { ESCROW_STATUSES, REF_TYPES } from '../statuses';
import { ChatCard, DisputeCard, ScopeCard, TimelineCard } from './EvidenceCards';
import { ResolutionCard } from './ResolutionCard';
import { ReviewCard } from './ReviewCard';

const DISPUTES_PAGE = { path: '/disputes', label: 'All disputes' };
const UNCONFIRMED_PAGE = { path: '/unconfirmed', label: 'All unconfirmed' };

export function CasePage() {
  const query = useEscrowCase(useParams().escrowId);
  const escrow = query.data?.escrow;

  return (
    <Page
      title={escrow?.title ?? 'Case'}
      description={escrow && joinParts(REF_TYPES[escrow.ref_type].label, query.data.address)}
      parent={escrow && (query.data.dispute ? DISPUTES_PAGE : UNCONFIRMED_PAGE)}
      action={escrow && <StatusPill {...ESCROW_STATUSES[escrow.status]} />}
    >
      <QueryView query={query}>{escrowCase => <CaseContent escrowCase={escrowCase} />}</QueryView>
    </Page>
  );
}

function CaseContent({ escrowCase }) {
  const { escrow, dispute } = escrowCase;
  const { clientLabel, professionalLabel } = REF_TYPES[escrow.ref_type];

  return (
    <div className="case-columns">
      <div className="stack">
        {dispute && <DisputeCard dispute={dispute} />}
        <ScopeCard escrowCase={escrowCase} />
        <TimelineCard events={escrowCase.timeline} />
        <ChatCard escrowId={escrow.id} />
      </div>
      <div className="stack">
        <PaymentCard escrow={escrow} />
        {dispute && <ResolutionCard dispute={dispute} />}
        {escrowCase.is_awaiting_review && <ReviewCard escrow={escrow} />}
        <PartyCard title={clientLabel} user={escrowCase.client} />
        <PartyCard title={professionalLabel} user={escrowCase.professional} />
      </div>
    </div>
  );
}

function PaymentCard({ escrow }) {
  return (
    <Card title={`Payment ${escrow.receipt_number}`}>
      <DetailList
        values={{
          'Paid in': formatNaira(escrow.amount_kobo),
          Released: formatNaira(escrow.released_kobo),
          Refunded: escrow.refunded_kobo > 0 && formatNaira(escrow.refunded_kobo),
          'Still held': (
            <strong className="escrow-amount">{formatNaira(escrow.balance_kobo)}</strong>
          ),
        }}
      />
    </Card>
  );
}

function PartyCard({ title, user }) {
  return (
    <Card title={title}>
      <DetailList
        values={{ Name: <PersonLink person={user} />, Email: user.email, Phone: user.phone }}
      />
    </Card>
  );
}
