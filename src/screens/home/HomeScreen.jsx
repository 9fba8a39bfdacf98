import { useHome } from '../../api/home';
import { useActiveRole } from '../../auth/SessionContext';
import { QueryContent, Screen } from '../../components';
import { PendingDeletionNotice } from '../account/PendingDeletionNotice';
import { EscrowExplainer } from './EscrowExplainer';
import { PortfolioSection } from './PortfolioSection';
import { ReportIssueCard } from './ReportIssueCard';
import { TaskSection } from './TaskSection';
import { VisitSection } from './VisitSection';

export function HomeScreen() {
  const { activeRole } = useActiveRole();
  const query = useHome(activeRole);
  return (
    <Screen onRefresh={query.refetch}>
      <PendingDeletionNotice />
      {query.data && <PrioritySections home={query.data} />}
      {/* Outside the query's states, because an issue can be reported offline. */}
      <ReportIssueCard />
      <QueryContent query={query}>{home => <ActivitySections home={home} />}</QueryContent>
    </Screen>
  );
}

function PrioritySections({ home }) {
  return (
    <>
      <TaskSection tasks={home.tasks} />
      {home.portfolio && <PortfolioSection summary={home.portfolio} />}
    </>
  );
}

function ActivitySections({ home }) {
  return (
    <>
      <VisitSection visits={home.upcoming_visits} />
      {home.active_jobs.length === 0 && <EscrowExplainer />}
    </>
  );
}
