import { Amount, AppText } from './AppText';
import { Card } from './Card';

/** Names the amount that is about to move, and who receives it. */
export function TransferSummary({ amountKobo, recipientName, recipientPrefix = 'to' }) {
  return (
    <Card tone="escrow" gap="xs">
      <Amount kobo={amountKobo} variant="display" color="escrow" align="center" />
      <AppText align="center">{`${recipientPrefix} ${recipientName}`}</AppText>
    </Card>
  );
}
