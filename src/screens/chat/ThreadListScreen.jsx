import { useIsFocused } from '@react-navigation/native';

import { useThreads } from '../../api/threads';
import { useActiveRole } from '../../auth/SessionContext';
import { PagedList, Screen } from '../../components';
import { ThreadCard } from './ThreadCard';

const CLIENT_PROMPT = {
  message: 'A chat opens with your artisan or supplier as soon as you pay into escrow.',
  actionLabel: 'Report issue',
  routeName: 'ReportIssue',
};

const PROMPTS_BY_ROLE = {
  artisan: {
    message: 'A chat opens with the client as soon as they pay for your quote.',
    actionLabel: 'Find jobs',
    routeName: 'NearbyTab',
  },
  supplier: {
    message: 'A chat opens with the buyer as soon as they pay for an order.',
    actionLabel: 'See requests',
    routeName: 'RequestsTab',
  },
};

export function ThreadListScreen({ navigation }) {
  const { activeRole } = useActiveRole();
  const query = useThreads({ isVisible: useIsFocused() });
  const { routeName, ...prompt } = PROMPTS_BY_ROLE[activeRole] ?? CLIENT_PROMPT;

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        empty={{
          icon: 'message-text-outline',
          title: 'No chats yet',
          onAction: () => navigation.navigate(routeName),
          ...prompt,
        }}
      />
    </Screen>
  );
}
