import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  BottomSheet,
  Card,
  Column,
  DetailRow,
  Divider,
  IconButton,
  Row,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { addToDate, formatDateTime, formatDay, getToday, toPlainDate } from '../../utils/dates';

export function OrderDeliveryCard({ order }) {
  const dates = listDeliveryDates(order);
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="caption">{order.area_name}</AppText>
          <AppText variant="bodyStrong" selectable>
            {order.address ?? 'Address removed'}
          </AppText>
        </Column>
        {Boolean(order.address) && <MapButton point={{ lat: order.lat, lng: order.lng }} />}
      </Row>
      {dates.length > 0 && <Divider />}
      {dates.map(date => (
        <DetailRow key={date.label} {...date} />
      ))}
    </Card>
  );
}

function listDeliveryDates({ status, escrow, delivery_days, dispatched_at, delivered_at }) {
  const isAwaitingDelivery = status === 'paid' || status === 'dispatched';
  return [
    isAwaitingDelivery && describeDueDate(escrow.funded_at, delivery_days),
    dispatched_at && { label: 'Dispatched', value: formatDateTime(dispatched_at) },
    delivered_at && { label: 'Delivered', value: formatDateTime(delivered_at) },
  ].filter(Boolean);
}

function describeDueDate(paidAt, dayCount) {
  const dueDate = addToDate(toPlainDate(paidAt), { days: dayCount });
  return dueDate < getToday()
    ? { label: 'Was due', value: formatDay(dueDate), color: 'danger' }
    : { label: 'Due', value: formatDay(dueDate) };
}

/** The map loads only on request, to save mobile data. */
function MapButton({ point }) {
  const { MapPicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="map-marker-outline" label="Show on map" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          title="Delivery location"
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <MapPicker point={point} center={point} style={styles.map} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
