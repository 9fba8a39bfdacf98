import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, IconLabel, IconTile, Row, StatusPill } from '../../components';
import { formatRelativeTime } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { formatJobLocation } from '../jobs/formatJobLocation';
import { getRequestStatusPill } from './materialCopy';

/** A `MaterialRequestSummary` in a list of the buyer (`client`) or of a supplier (`professional`). */
export function MaterialRequestCard({ request, side }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('MaterialRequestDetail', { requestId: request.id })}>
      <Row gap="md">
        <IconTile icon="clipboard-text-outline" size={48} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {request.title}
          </AppText>
          <IconLabel icon="map-marker-outline" label={formatJobLocation(request)} />
        </Column>
      </Row>
      <Row justify="space-between" isWrapping>
        <StatusPill {...getRequestStatusPill(request, side)} />
        <AppText variant="caption">
          {joinParts(
            formatCount(request.item_count, 'item'),
            formatRelativeTime(request.created_at),
          )}
        </AppText>
      </Row>
    </Card>
  );
}
