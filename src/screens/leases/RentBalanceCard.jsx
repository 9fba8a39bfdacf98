import { Amount, AppText, Card, Column, DetailRow, Divider, Icon, Row } from '../../components';
import { formatDate } from '../../utils/dates';

export function RentBalanceCard({ lease, isTenant }) {
  const hasArrears = lease.arrears_kobo > 0;
  return (
    <Card>
      {hasArrears ? (
        <Column gap="none">
          <AppText variant="caption">Rent owed</AppText>
          <Amount kobo={lease.arrears_kobo} variant="display" color="danger" />
        </Column>
      ) : (
        <Row>
          <Icon name="check-circle" size={26} tone="success" />
          <AppText variant="title" isFlexible>
            Nothing owed
          </AppText>
        </Row>
      )}
      <Divider />
      <Column gap="sm">
        <DetailRow label="Due so far" amountKobo={lease.due_kobo} />
        <DetailRow label="Paid" amountKobo={lease.paid_kobo} />
        {Boolean(lease.next_due_date) && (
          <DetailRow label="Next rent" value={formatDate(lease.next_due_date)} />
        )}
      </Column>
      {isTenant && hasArrears && (
        <AppText variant="caption">
          Pay your landlord as usual, outside Ulofix. Your receipt appears here when they record it.
        </AppText>
      )}
    </Card>
  );
}
