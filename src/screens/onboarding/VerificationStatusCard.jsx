import { AppText, Card, Column, IconTile, Row, Stepper } from '../../components';
import { useVerification } from './useVerification';

const STEPS = ['ID sent', 'In review', 'Verified'];

export function VerificationStatusCard({ kind }) {
  const { status, isVerified, icon, tone, title, message } = useVerification(kind);
  return (
    <Card gap="lg">
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={48} />
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
      </Row>
      {status !== 'rejected' && (
        <Stepper steps={STEPS} currentIndex={isVerified ? STEPS.length : 1} />
      )}
    </Card>
  );
}
