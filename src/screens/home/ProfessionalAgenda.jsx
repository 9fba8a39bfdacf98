import { useHome } from '../../api/home';
import { PendingDeletionNotice } from '../account/PendingDeletionNotice';
import { QueuedDraftsNotice } from '../reporting/QueuedDraftsNotice';
import { TaskSection } from './TaskSection';
import { VisitSection } from './VisitSection';

/** What needs an artisan or a supplier now, for the top of their feed. It may render nothing. */
export function ProfessionalAgenda({ kind }) {
  const { data: home } = useHome(kind);
  return (
    <>
      <PendingDeletionNotice />
      <QueuedDraftsNotice />
      {home && <TaskSection tasks={home.tasks} />}
      {home && <VisitSection visits={home.upcoming_visits} />}
    </>
  );
}
