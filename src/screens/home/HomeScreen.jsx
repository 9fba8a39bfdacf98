import { useNavigation } from '@react-navigation/native';

import { useHome } from '../../api/home';
import { useActiveRole } from '../../auth/SessionContext';
import { IconButton, QueryContent, Screen, Section } from '../../components';
import { PendingDeletionNotice } from '../account/PendingDeletionNotice';
import { ApprovalCard } from '../jobs/ApprovalCard';
import { JobCard } from '../jobs/JobCard';
import { TenancyCard } from '../leases/TenancyCard';
import { QueuedDraftsNotice } from '../reporting/QueuedDraftsNotice';
import { InvitationCard } from '../team/InvitationCard';
import { EscrowExplainer } from './EscrowExplainer';
import { PortfolioSection } from './PortfolioSection';
import { ReportIssueCard } from './ReportIssueCard';
import { TaskSection } from './TaskSection';
import { VisitSection } from './VisitSection';

export function HomeScreen({ navigation }) {
  const { activeRole } = useActiveRole();
  const query = useHome(activeRole);
  // A busy Home pushes the report card out of sight, so the header has the action too.
  const reportButton = (
    <IconButton icon="plus" label="New report" onPress={() => navigation.navigate('ReportIssue')} />
  );
  return (
    <Screen headerRight={reportButton} onRefresh={query.refetch}>
      <PendingDeletionNotice />
      <QueuedDraftsNotice />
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
      <CardSection title="Invitations" routeName="Invitations">
        {home.invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </CardSection>
      <CardSection title="Waiting for your approval" routeName="Approvals">
        {home.approvals.map(approval => (
          <ApprovalCard key={approval.id} approval={approval} />
        ))}
      </CardSection>
      <TaskSection tasks={home.tasks} />
      {home.portfolio && <PortfolioSection summary={home.portfolio} />}
      <CardSection title="Your home">
        {home.tenancies.map(lease => (
          <TenancyCard key={lease.id} lease={lease} />
        ))}
      </CardSection>
    </>
  );
}

function ActivitySections({ home }) {
  return (
    <>
      <VisitSection visits={home.upcoming_visits} />
      <CardSection title="Active jobs" routeName="JobsTab">
        {home.active_jobs.map(job => (
          <JobCard key={job.id} job={job} />
        ))}
      </CardSection>
      {home.active_jobs.length === 0 && <EscrowExplainer />}
    </>
  );
}

/** Renders nothing when `children` is an empty list. `routeName` is the full list. */
function CardSection({ title, routeName, children }) {
  const navigation = useNavigation();
  if (children.length === 0) {
    return null;
  }
  return (
    <Section title={title} onAction={routeName && (() => navigation.navigate(routeName))}>
      {children}
    </Section>
  );
}
