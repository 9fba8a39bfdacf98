import { ChatScreen } from './ChatScreen';
import { ThreadListScreen } from './ThreadListScreen';

export const stackRoutes = [
  { name: 'Chat', component: ChatScreen, title: 'Chat', path: 'threads/:threadId' },
];

export const tabComponents = { MessagesTab: ThreadListScreen };
