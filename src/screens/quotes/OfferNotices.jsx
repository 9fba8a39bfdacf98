import { Notice } from '../../components';
import { describeApproval } from './offerStatus';

/** Where the approval of a quote or a change order stands, or why it was rejected. */
export function OfferNotices({ offer, job }) {
  const approval = describeApproval(offer, job);
  return (
    <>
      {approval && <Notice tone={approval.tone} message={approval.message} />}
      {Boolean(offer.rejection_reason) && (
        <Notice tone="neutral" title="Why it was rejected" message={offer.rejection_reason} />
      )}
    </>
  );
}
