import {
  AppText,
  Avatar,
  Column,
  RatingSummary,
  Row,
  StatusPill,
  VerifiedBadge,
} from '../../components';
import { formatTrades } from '../../utils/trades';

/** The avatar, name, trades, verification and rating of a `ProfessionalSummary`. */
export function ProfessionalIdentity({ professional, isLarge = false }) {
  const { name, kind, trades } = professional;
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={name} size={isLarge ? 64 : 48} />
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <AppText variant={isLarge ? 'title' : 'bodyStrong'}>{name}</AppText>
          <AppText variant="caption" numberOfLines={isLarge ? undefined : 2}>
            {kind === 'artisan' ? formatTrades(trades) : 'Building materials'}
          </AppText>
        </Column>
        <Row isWrapping>
          {professional.is_verified ? (
            <VerifiedBadge />
          ) : (
            <StatusPill label="Not verified" tone="warning" />
          )}
          <RatingSummary average={professional.rating_avg} count={professional.rating_count} />
        </Row>
      </Column>
    </Row>
  );
}
