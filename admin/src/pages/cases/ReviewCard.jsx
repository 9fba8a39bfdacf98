import { useNavigate } from 'react-router';

import { formatNaira } from '../../../../src/utils/money';
import { useOpenDispute, useReleaseEscrow } from '../../api/cases';
import { DecisionButton, ReasonButton } from '../../components/Decision';
import { Card } from '../../components/Page';

export function ReviewCard({ escrow }) {
  const navigate = useNavigate();
  const releaseEscrow = useReleaseEscrow(escrow.id);
  const openDispute = useOpenDispute(escrow.id);
  const amount = formatNaira(escrow.balance_kobo);

  return (
    <Card title="Your decision">
      <p>
        {escrow.payer.name} has not confirmed for 7 days. Release the money if the evidence is
        clear. If not, open a dispute to hear both sides.
      </p>
      <div className="button-row">
        <DecisionButton
          label="Release"
          variant="primary"
          title="Release this payment?"
          message={`${amount} moves from escrow to the wallet of ${escrow.payee.name}. This cannot be undone.`}
          confirmLabel={`Release ${amount}`}
          successMessage={`${amount} released to ${escrow.payee.name}.`}
          onConfirm={() => releaseEscrow.mutateAsync()}
          onSuccess={() => navigate('/unconfirmed', { replace: true })}
        />
        <ReasonButton
          label="Open a dispute"
          title="Open a dispute?"
          message={`${amount} stays frozen until an admin splits it.`}
          reasonHint="Both sides will see this."
          confirmLabel="Open dispute"
          successMessage="Dispute opened. Both sides have been told."
          onConfirm={openDispute.mutateAsync}
        />
      </div>
    </Card>
  );
}
