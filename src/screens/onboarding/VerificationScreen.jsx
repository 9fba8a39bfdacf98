import { useRefreshCurrentUser } from '../../api/account';
import { Card, DetailRow, PhotoStrip, Screen, Section } from '../../components';
import { formatTrades } from '../../utils/trades';
import { formatServiceArea } from './professionalCopy';
import { ResubmissionForm } from './ResubmissionForm';
import { useVerification } from './useVerification';
import { VerificationGate } from './VerificationGate';
import { VerificationStatusCard } from './VerificationStatusCard';

export function VerificationScreen({ navigation, route }) {
  const { kind } = route.params;
  const { profile, status } = useVerification(kind);
  const refreshUser = useRefreshCurrentUser();
  if (status === 'missing') {
    return <VerificationGate kind={kind} />;
  }

  const details = (
    <Section
      title="Your details"
      actionLabel="Edit"
      onAction={() => navigation.navigate('ServiceArea', { kind })}
    >
      <Card>
        {kind === 'artisan' ? (
          <DetailRow label="Trades" value={formatTrades(profile.trades)} />
        ) : (
          <DetailRow label="Business" value={profile.business_name} />
        )}
        <DetailRow label="Area" value={formatServiceArea(profile)} />
      </Card>
    </Section>
  );
  if (status === 'rejected') {
    return <ResubmissionForm profile={profile}>{details}</ResubmissionForm>;
  }
  return (
    <Screen onRefresh={refreshUser}>
      <VerificationStatusCard kind={kind} />
      {details}
      <Section title="Your ID">
        <PhotoStrip photos={profile.documents} />
      </Section>
    </Screen>
  );
}
