import { useJob } from '../../api/jobs';
import { QueryScreen, Section } from '../../components';
import { ChatButton } from '../chat/ChatButton';
import { OrderCard } from '../orders/OrderCard';
import { EscrowCard } from '../payments/EscrowCard';
import { ReviewSection } from '../professionals/ReviewSection';
import { ChangeOrderCard } from '../quotes/ChangeOrderCard';
import { QuoteSection } from '../quotes/QuoteSection';
import { QueuedDraftsNotice } from '../reporting/QueuedDraftsNotice';
import { CancelJobButton } from './detail/CancelJobButton';
import { ContactSection } from './detail/ContactSection';
import { IssueSection } from './detail/IssueSection';
import { findOpenChangeOrder, isAllowed } from './detail/jobFacts';
import { renderJobFooter } from './detail/JobFooter';
import { JobHeader } from './detail/JobHeader';
import { PriceSection } from './detail/PriceSection';
import { QuestionSection } from './detail/QuestionSection';
import { StatusNotice } from './detail/StatusNotice';
import { TimelineSection } from './detail/TimelineSection';
import { VisitSection } from './detail/VisitSection';
import { WorkActions } from './detail/WorkActions';

export function JobDetailScreen({ route }) {
  const query = useJob(route.params.jobId);
  const chatButton = query.data && isAllowed(query.data, 'chat') && (
    <ChatButton threadId={query.data.thread_id} />
  );
  return (
    <QueryScreen query={query} headerRight={chatButton} renderFooter={renderJobFooter}>
      {job => (
        <>
          <JobHeader job={job} />
          <QueuedDraftsNotice jobId={job.id} />
          <StatusNotice job={job} />
          {job.escrow && (
            <EscrowCard escrow={job.escrow} canViewReceipt={isAllowed(job, 'view_receipt')} />
          )}
          {job.accepted_quote_id ? <FundedSections job={job} /> : <UnfundedSections job={job} />}
        </>
      )}
    </QueryScreen>
  );
}

function UnfundedSections({ job }) {
  // A question that waits for the viewer comes before the issue that they wrote themselves.
  const hasOpenQuestion = isAllowed(job, 'answer_question');
  // An approver rejects a tenant's issue instead, which gives the tenant a reason.
  const canCancel = isAllowed(job, 'cancel') && !isAllowed(job, 'reject');
  return (
    <>
      {hasOpenQuestion && <QuestionSection job={job} />}
      <QuoteSection job={job} />
      <IssueSection job={job} />
      {!hasOpenQuestion && <QuestionSection job={job} />}
      <ContactSection job={job} />
      <TimelineSection job={job} />
      {canCancel && <CancelJobButton jobId={job.id} />}
    </>
  );
}

function FundedSections({ job }) {
  const changeOrder = findOpenChangeOrder(job);
  // Progress photos are what the client checks before confirming.
  const isTimelineFirst = job.status === 'awaiting_confirmation';
  return (
    <>
      {changeOrder && (
        <Section title="Extra work proposed">
          <ChangeOrderCard key={changeOrder.id} changeOrder={changeOrder} job={job} />
        </Section>
      )}
      {job.supplier_order && (
        <Section title="Materials order">
          <OrderCard order={job.supplier_order} />
        </Section>
      )}
      <VisitSection job={job} />
      {isTimelineFirst && <TimelineSection job={job} />}
      <ContactSection job={job} />
      <WorkActions job={job} />
      <ReviewSection reviews={job.reviews} />
      {!isTimelineFirst && <TimelineSection job={job} />}
      <PriceSection job={job} />
      <IssueSection job={job} />
      <QuestionSection job={job} />
    </>
  );
}
