import { useCurrentUser } from '../../auth/SessionContext';
import { AppText, Avatar, Card, Column, PhotoStrip, Row } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { PAYEE_LABELS } from '../payments/escrowCopy';

/** One party's text and evidence. A statement with no `author` is an admin's. */
export function StatementCard({ statement, refType }) {
  const user = useCurrentUser();
  const { author, side, text, evidence } = statement;
  const authorName = author?.name ?? 'Ulofix';
  const sideLabel = { client: 'Client', professional: PAYEE_LABELS[refType] }[side];
  return (
    <Card>
      <Row gap="md">
        <Avatar name={authorName} size={40} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">{author?.id === user.id ? 'You' : authorName}</AppText>
          <AppText variant="caption">
            {joinParts(sideLabel, formatDateTime(statement.created_at))}
          </AppText>
        </Column>
      </Row>
      <AppText selectable>{text || 'Removed when this account was deleted.'}</AppText>
      {evidence.length > 0 && <PhotoStrip photos={evidence} size={80} />}
    </Card>
  );
}
