import { useApprovals } from '../../api/approvals';
import { PagedList, Screen } from '../../components';
import { ApprovalCard } from './ApprovalCard';

export function ApprovalsScreen({ navigation }) {
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={useApprovals()}
        renderItem={({ item }) => <ApprovalCard approval={item} />}
        empty={{
          icon: 'check-all',
          tone: 'success',
          title: 'Nothing to approve',
          message: "Tenants' issues, and quotes that need your approval, appear here.",
          actionLabel: 'View jobs',
          onAction: () => navigation.navigate('JobList'),
        }}
      />
    </Screen>
  );
}
