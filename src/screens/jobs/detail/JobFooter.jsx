import { useNavigation } from '@react-navigation/native';

import { useConfirmJob, useMarkJobDone } from '../../../api/jobs';
import { Button, Row, useConfirmation, useToast } from '../../../components';
import { useJobDrafts } from '../../../offline/DraftsContext';
import { RateButton, ReleaseButton } from '../../payments/SettlementButtons';
import { AcceptButton, canAccept } from '../../quotes/OfferActions';
import { isSent } from '../../quotes/offerStatus';
import { ApproveButton, RejectButton } from '../DecisionButtons';
import { findOpenChangeOrder, isAllowed, isDisputed } from './jobFacts';

/** Returns the job's next step for the bottom of the screen, or null when the viewer has none. */
export function renderJobFooter(job) {
  if (isAllowed(job, 'approve')) {
    return <IssueDecision job={job} />;
  }
  if (isAllowed(job, 'confirm') || (isDisputed(job) && job.viewer_side === 'client')) {
    return <ConfirmButton job={job} />;
  }
  if (isAllowed(job, 'send_quote')) {
    return <RouteButton label="Write a quote" routeName="QuoteEditor" params={{ jobId: job.id }} />;
  }
  if (isAllowed(job, 'post_progress')) {
    return <ProgressButtons job={job} />;
  }
  if (isAllowed(job, 'rate')) {
    return <RateButton escrow={job.escrow} side={job.viewer_side} />;
  }
  return renderAcceptButton(job);
}

/** Several quotes each have their own button, and an open checkout is resumed from the escrow card. */
function renderAcceptButton(job) {
  const kind = job.accepted_quote_id ? 'change_order' : 'quote';
  const offers = [...job.quotes, ...job.change_orders].filter(isSent);
  if (offers.length !== 1 || !canAccept(offers[0]) || job.escrow?.checkout?.status === 'open') {
    return null;
  }
  return <AcceptButton kind={kind} offer={offers[0]} job={job} />;
}

function RouteButton({ routeName, params, ...buttonProps }) {
  const navigation = useNavigation();
  return <Button onPress={() => navigation.navigate(routeName, params)} {...buttonProps} />;
}

function IssueDecision({ job }) {
  return (
    <Row>
      <RejectButton kind="issue" id={job.id} isFlexible />
      <ApproveButton kind="issue" id={job.id} isFlexible />
    </Row>
  );
}

function ConfirmButton({ job }) {
  const confirmJob = useConfirmJob(job.id);
  return (
    <ReleaseButton
      label="Confirm completion"
      isDisabled={!isAllowed(job, 'confirm')}
      escrow={job.escrow}
      onConfirm={confirmJob.mutateAsync}
    />
  );
}

function ProgressButtons({ job }) {
  const canMarkDone = isAllowed(job, 'mark_done');
  return (
    <Row>
      <RouteButton
        label="Post progress"
        variant={canMarkDone ? 'secondary' : 'primary'}
        routeName="ProgressUpdate"
        params={{ jobId: job.id }}
        isFlexible
      />
      {canMarkDone && <MarkDoneButton job={job} />}
    </Row>
  );
}

function MarkDoneButton({ job }) {
  const confirm = useConfirmation();
  const toast = useToast();
  const markDone = useMarkJobDone(job.id);
  const hasQueuedUpdate = useJobDrafts().some(
    draft => draft.parentId === job.id && draft.status === 'queued',
  );

  function confirmDone() {
    // A job that is marked done takes no more progress updates.
    if (hasQueuedUpdate) {
      toast.showInfo('Wait for your progress update to send first.');
      return;
    }
    confirm({
      title: 'Is the work finished?',
      message: findOpenChangeOrder(job)
        ? 'Your extra work has not been paid for. Finishing now withdraws it, unless the client is already paying.'
        : 'The client will be asked to check it and release your payment.',
      confirmLabel: 'Yes, it is done',
      cancelLabel: 'Not yet',
      onConfirm: markDone.mutateAsync,
    });
  }

  return <Button label="Mark as done" isFlexible onPress={confirmDone} />;
}
