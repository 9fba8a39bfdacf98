import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '../../components';

/** Reports an issue on, and opens the repair history of, `unit` or else the whole `property`. */
export function RepairButtons({ property, unit }) {
  const navigation = useNavigation();
  const locationLabel = unit ? `${unit.label}, ${property.address}` : property.address;
  const params = { propertyId: property.id, unitId: unit?.id, locationLabel };
  const canReport = property.allowed_actions.includes('report_issue') && !unit?.is_archived;
  return (
    <Row align="stretch">
      {canReport && (
        <Button
          label="Report issue"
          icon="camera-plus-outline"
          variant="tinted"
          isCompact
          isFlexible
          onPress={() => navigation.navigate('ReportIssue', params)}
        />
      )}
      <Button
        label="Repairs"
        icon="history"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('JobList', { ...params, side: 'client' })}
      />
    </Row>
  );
}
