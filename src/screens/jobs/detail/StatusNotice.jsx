import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRequestRework } from '../../../api/jobs';
import { Notice, ReasonSheet } from '../../../components';
import { describeNextStep } from './describeNextStep';
import { isAllowed } from './jobFacts';

/** Says in the viewer's words what the job is waiting for. */
export function StatusNotice({ job }) {
  const navigation = useNavigation();
  const [isReworkSheetOpen, setIsReworkSheetOpen] = useState(false);
  const nextStep = describeNextStep(job);
  if (!nextStep) {
    return null;
  }

  const { link, ...noticeProps } = nextStep;
  const actions = [
    link && { label: link.label, onPress: () => navigation.navigate(link.routeName, link.params) },
    isAllowed(job, 'request_rework') && {
      label: 'Request rework',
      onPress: () => setIsReworkSheetOpen(true),
    },
  ].filter(Boolean);
  return (
    <>
      <Notice {...noticeProps} actions={actions} />
      {isReworkSheetOpen && (
        <ReworkSheet jobId={job.id} onClose={() => setIsReworkSheetOpen(false)} />
      )}
    </>
  );
}

function ReworkSheet({ jobId, onClose }) {
  const requestRework = useRequestRework(jobId);
  return (
    <ReasonSheet
      title="Request rework"
      message="The job goes back to the artisan. The money stays in escrow."
      label="What needs fixing?"
      submitLabel="Send back to artisan"
      onSubmit={note => requestRework.mutateAsync({ note })}
      onClose={onClose}
    />
  );
}
