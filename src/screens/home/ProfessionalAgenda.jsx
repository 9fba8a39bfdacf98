import { useHome } from '../../api/home';
import { TaskSection } from './TaskSection';
import { VisitSection } from './VisitSection';

/** What needs an artisan or a supplier now, for the top of their feed. It may render nothing. */
export function ProfessionalAgenda({ kind }) {
  const { data: home } = useHome(kind);
  if (!home) {
    return null;
  }
  return (
    <>
      <TaskSection tasks={home.tasks} />
      <VisitSection visits={home.upcoming_visits} />
    </>
  );
}
