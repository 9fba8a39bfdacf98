import { useNavigation } from '@react-navigation/native';

import { ContactRow, ListRow, RowGroup } from '../../components';

/** The other side of the order and, for the buying side, the job or request that it came from. */
export function OrderParties({ order }) {
  const { navigate } = useNavigation();
  if (order.viewer_side === 'professional') {
    return (
      <RowGroup>
        <ContactRow contact={order.buyer} subtitle="Buyer" />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ContactRow
        contact={order.supplier}
        subtitle="Supplier"
        onPress={() =>
          navigate('ProfessionalProfile', { userId: order.supplier.id, kind: 'supplier' })
        }
      />
      {order.job_id ? (
        <ListRow
          icon="toolbox-outline"
          title="View job"
          subtitle="The payment for the job covers this order"
          onPress={() => navigate('JobDetail', { jobId: order.job_id })}
        />
      ) : (
        <ListRow
          icon="clipboard-text-outline"
          title="View request"
          onPress={() => navigate('MaterialRequestDetail', { requestId: order.request_id })}
        />
      )}
    </RowGroup>
  );
}
