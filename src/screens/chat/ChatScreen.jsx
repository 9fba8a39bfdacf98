import { useNavigation } from '@react-navigation/native';

import { isAccessError } from '../../api/ApiError';
import { useThread } from '../../api/threads';
import { CallButton, IconButton, QueryFallback, Screen } from '../../components';
import { useLiveMessages } from '../../realtime/useLiveMessages';
import { THREAD_SUBJECTS } from './chatCopy';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { UnsentMessageRow } from './UnsentMessageRow';
import { useReadPosition } from './useReadPosition';
import { useUnsentMessages } from './useUnsentMessages';

export function ChatScreen({ route }) {
  const { threadId } = route.params;
  // A link to another chat reuses this route, and nothing typed here may follow it.
  return <Chat key={threadId} threadId={threadId} />;
}

function Chat({ threadId }) {
  const { data: thread } = useThread(threadId);
  const messagesQuery = useLiveMessages(threadId);
  const unsentDrafts = useUnsentMessages(threadId);
  useReadPosition(threadId, messagesQuery.data);

  if (isAccessError(messagesQuery.error)) {
    return (
      <Screen>
        <QueryFallback query={messagesQuery} />
        {unsentDrafts.map(draft => (
          <UnsentMessageRow key={draft.id} draft={draft} />
        ))}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      title={thread?.counterpart.name}
      subtitle={thread?.title}
      headerRight={thread && <ThreadActions thread={thread} />}
      footer={<MessageComposer threadId={threadId} />}
    >
      <MessageList
        threadId={threadId}
        query={messagesQuery}
        counterpartId={thread?.counterpart.id}
      />
    </Screen>
  );
}

function ThreadActions({ thread }) {
  const navigation = useNavigation();
  const { icon, actionLabel, routeName, idParam } = THREAD_SUBJECTS[thread.ref_type];
  return (
    <>
      <CallButton contact={thread.counterpart} />
      <IconButton
        icon={icon}
        label={actionLabel}
        onPress={() => navigation.navigate(routeName, { [idParam]: thread.ref_id }, { pop: true })}
      />
    </>
  );
}
