import { useJob } from '../../api/jobs';
import { EmptyState, QueryScreen } from '../../components';
import { ChangeOrderCard } from './ChangeOrderCard';
import { AcceptButton, canAccept } from './OfferActions';
import { QuoteCard } from './QuoteCard';

export function QuoteDetailScreen({ route }) {
  const { jobId, quoteId } = route.params;
  return (
    <OfferScreen
      jobId={jobId}
      kind="quote"
      findOffer={job => job.quotes.find(quote => quote.id === quoteId)}
      renderOffer={(quote, job) => <QuoteCard quote={quote} job={job} />}
    />
  );
}

export function ChangeOrderDetailScreen({ route }) {
  const { jobId, changeOrderId } = route.params;
  return (
    <OfferScreen
      jobId={jobId}
      kind="change_order"
      findOffer={job => job.change_orders.find(changeOrder => changeOrder.id === changeOrderId)}
      renderOffer={(changeOrder, job) => <ChangeOrderCard changeOrder={changeOrder} job={job} />}
    />
  );
}

function OfferScreen({ jobId, kind, findOffer, renderOffer }) {
  const query = useJob(jobId);
  const offer = query.data && findOffer(query.data);
  return (
    <QueryScreen
      query={query}
      subtitle={query.data?.title}
      renderFooter={job =>
        offer && canAccept(offer) && <AcceptButton kind={kind} offer={offer} job={job} />
      }
    >
      {job =>
        offer ? (
          renderOffer(offer, job)
        ) : (
          <EmptyState
            icon="file-remove-outline"
            title="No longer available"
            message="Go back to see the job as it is now."
          />
        )
      }
    </QueryScreen>
  );
}
