import { useMaterialRequest } from '../../api/materialRequests';
import { Button, getVisibleData, QueryScreen } from '../../components';
import { BuyerRequestView } from './BuyerRequestView';
import { SupplierRequestView } from './SupplierRequestView';

export function MaterialRequestDetailScreen({ navigation, route }) {
  const { requestId } = route.params;
  const query = useMaterialRequest(requestId);

  function renderFooter(request) {
    if (request.order_id) {
      return (
        <Button
          label="View order"
          onPress={() => navigation.navigate('OrderDetail', { orderId: request.order_id })}
        />
      );
    }
    return (
      request.allowed_actions.includes('send_quote') && (
        <Button
          label={request.quotes.length === 0 ? 'Write a quote' : 'Write a new quote'}
          onPress={() => navigation.navigate('SupplierQuoteEditor', { requestId })}
        />
      )
    );
  }

  return (
    <QueryScreen query={query} subtitle={getVisibleData(query)?.title} renderFooter={renderFooter}>
      {request =>
        request.viewer_side === 'client' ? (
          <BuyerRequestView request={request} />
        ) : (
          <SupplierRequestView request={request} />
        )
      }
    </QueryScreen>
  );
}
