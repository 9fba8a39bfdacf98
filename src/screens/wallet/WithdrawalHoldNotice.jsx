import { Notice } from '../../components';
import { formatDateTime } from '../../utils/dates';

/** Renders nothing unless withdrawals are blocked. */
export function WithdrawalHoldNotice({ wallet }) {
  const blockedUntil = wallet.withdrawals_blocked_until;
  if (!blockedUntil) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lock-clock"
      title="Withdrawals are paused"
      message={`Your bank account or password changed. For your safety, you can withdraw from ${formatDateTime(blockedUntil)}.`}
    />
  );
}
