import { useDashboard } from '../../api/records';
import { Notice } from '../../components/StateViews';

export function GatewayNotice() {
  const { data: dashboard } = useDashboard();
  return (
    dashboard?.has_bank_transfer_gateway === false && (
      <Notice
        tone="info"
        message="This server's payment gateway confirms payments and sends payouts by itself, so nothing new arrives here."
      />
    )
  );
}
