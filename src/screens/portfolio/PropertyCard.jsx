import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, Icon, IconTile, Row, StatusPill } from '../../components';
import { formatNaira } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { OccupancyBar } from './OccupancyBar';
import { describePropertyParties, formatOccupancy, getPropertyTitle } from './propertyCopy';

export function PropertyCard({ property }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}>
      <Row gap="md">
        <IconTile
          icon={property.unit_count > 1 ? 'office-building-outline' : 'home-outline'}
          tone={property.is_archived ? 'neutral' : 'primary'}
        />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getPropertyTitle(property)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {describePropertyParties(property)}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
      <PropertyStatus property={property} />
    </Card>
  );
}

/** Occupancy, and a pill for each thing that needs attention. */
export function PropertyStatus({ property }) {
  const flags = listFlags(property);
  return (
    <>
      {property.unit_count > 0 && (
        <Row gap="md">
          <AppText variant="label">{formatOccupancy(property)}</AppText>
          <Column isFlexible>
            <OccupancyBar counts={property} />
          </Column>
        </Row>
      )}
      {flags.length > 0 && (
        <Row isWrapping>
          {flags.map(flag => (
            <StatusPill key={flag.tone} {...flag} />
          ))}
        </Row>
      )}
    </>
  );
}

function listFlags({
  arrears_kobo: arrearsKobo,
  expiring_lease_count: expiringCount,
  active_job_count: jobCount,
}) {
  return [
    arrearsKobo > 0 && { tone: 'danger', label: `${formatNaira(arrearsKobo)} owed` },
    expiringCount > 0 && {
      tone: 'warning',
      label: `${formatCount(expiringCount, 'lease')} ending`,
    },
    jobCount > 0 && { tone: 'info', label: formatCount(jobCount, 'open repair') },
  ].filter(Boolean);
}
