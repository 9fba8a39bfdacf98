import { Section } from '../../components';
import { isSent } from './offerStatus';
import { QuoteCard } from './QuoteCard';
import { QuoteComparison } from './QuoteComparison';

/** The quotes that a client can choose from, or an artisan's latest quote. */
export function QuoteSection({ job }) {
  const isClient = job.viewer_side === 'client';
  const quotes = isClient ? job.quotes.filter(isSent) : job.quotes.slice(0, 1);
  if (quotes.length === 0) {
    return null;
  }
  if (quotes.length === 1) {
    return (
      <Section title={isClient ? 'Quote received' : 'Your quote'}>
        <QuoteCard key={quotes[0].id} quote={quotes[0]} job={job} />
      </Section>
    );
  }
  return (
    <Section title={`Compare ${quotes.length} quotes`}>
      <QuoteComparison quotes={quotes} job={job} />
    </Section>
  );
}
