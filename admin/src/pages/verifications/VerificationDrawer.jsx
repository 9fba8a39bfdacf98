import { formatDateTime } from '../../../../src/utils/dates';
import { ROLES } from '../../../../src/utils/roles';
import { formatCount } from '../../../../src/utils/text';
import { formatTrades } from '../../../../src/utils/trades';
import { useVerificationDecision } from '../../api/verifications';
import { DecisionButton, ReasonButton } from '../../components/Decision';
import { DetailList, PhotoList, StatusPill } from '../../components/Details';
import { Modal } from '../../components/Modal';
import { VERIFICATION_STATUSES } from '../statuses';

export function VerificationDrawer({ verificationCase, onClose }) {
  const { user, profile } = verificationCase;

  return (
    <Modal variant="drawer" title={user.name} onClose={onClose}>
      <div className="modal-body">
        <DetailList
          values={{
            Status: <StatusPill {...VERIFICATION_STATUSES[profile.verification]} />,
            'Reason given': profile.rejection_reason,
            'Works as': ROLES[profile.kind].label,
            Business: profile.business_name,
            Trades: formatTrades(profile.trades),
            Area: `${profile.area_name}, within ${profile.radius_km} km`,
            Email: user.email,
            Phone: user.phone,
            Rating:
              profile.rating_count > 0 &&
              `${profile.rating_avg.toFixed(1)} from ${formatCount(profile.rating_count, 'review')}`,
            Submitted: formatDateTime(verificationCase.submitted_at),
          }}
        />
        <h3>ID documents</h3>
        <PhotoList label="ID document" photos={profile.documents} isLarge />
      </div>
      <div className="modal-footer">
        <VerificationActions verificationCase={verificationCase} onDecided={onClose} />
      </div>
    </Modal>
  );
}

function VerificationActions({ verificationCase, onDecided }) {
  const { name } = verificationCase.user;
  const { verification } = verificationCase.profile;
  const verify = useVerificationDecision(verificationCase, 'verify');
  const reject = useVerificationDecision(verificationCase, 'reject');
  const revoke = useVerificationDecision(verificationCase, 'revoke');

  if (verification === 'verified') {
    return (
      <ReasonButton
        label="Revoke"
        title={`Revoke the verification of ${name}?`}
        message="Their open quotes are withdrawn and they cannot send new ones. Work that is already paid for continues."
        reasonHint={`${name} will see this.`}
        confirmLabel="Revoke verification"
        successMessage={`${name} is no longer verified.`}
        onConfirm={revoke.mutateAsync}
        onSuccess={onDecided}
      />
    );
  }
  return (
    <>
      {verification === 'pending' && (
        <ReasonButton
          label="Reject"
          title={`Reject the ID of ${name}?`}
          message="Any open quotes of theirs are withdrawn. They can send their ID again."
          reasonHint={`${name} will see this, so say what to change.`}
          confirmLabel="Reject ID"
          successMessage={`${name} has been told why.`}
          onConfirm={reject.mutateAsync}
          onSuccess={onDecided}
        />
      )}
      <DecisionButton
        label="Verify"
        variant="primary"
        title={`Verify ${name}?`}
        message="They get the Verified badge, and can see requests and send quotes."
        confirmLabel="Verify professional"
        successMessage={`${name} is verified.`}
        onConfirm={() => verify.mutateAsync()}
        onSuccess={onDecided}
      />
    </>
  );
}
