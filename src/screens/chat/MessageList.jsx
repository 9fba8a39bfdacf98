import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLoadEarlierMessages } from '../../api/messages';
import { useCurrentUser } from '../../auth/SessionContext';
import { Button, Column, EmptyState, ErrorNotice, Notice, QueryFallback } from '../../components';
import { spacing } from '../../theme';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';
import { useUnsentMessages } from './useUnsentMessages';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

/** The saved messages, oldest first, followed by the unsent ones. */
export function MessageList({ threadId, query, counterpartId }) {
  const user = useCurrentUser();
  const listRef = useRef(null);
  const messages = query.data ?? [];
  // A message can arrive through the room before its acknowledgement does.
  const unsentDrafts = useUnsentMessages(threadId).filter(
    draft => !messages.some(message => message.id === draft.id),
  );
  const history = useHistory(threadId, messages[0]);

  const newestDraftId = unsentDrafts.at(-1)?.id;
  useEffect(() => {
    if (newestDraftId) {
      listRef.current.scrollToEnd();
    }
  }, [newestDraftId]);

  if (messages.length + unsentDrafts.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
        {query.data ? <EmptyChat /> : <QueryFallback query={query} />}
      </ScrollView>
    );
  }

  function renderItem({ item, index }) {
    if (index >= messages.length) {
      return <UnsentMessageRow draft={item} />;
    }
    const isOwn = item.sender_id === user.id;
    return (
      <MessageRow
        message={item}
        previousMessage={messages[index - 1]}
        isOwn={isOwn}
        isFromCounterpart={item.sender_id === counterpartId}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={[...messages, ...unsentDrafts]}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={
        history.hasEarlier ? <HistoryStatus history={history} /> : <SafetyNotice />
      }
      onStartReached={history.loadEarlier}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function useHistory(threadId, oldestMessage) {
  const { mutate, isPending, error } = useLoadEarlierMessages(threadId);
  const hasEarlier = oldestMessage?.sequence_number > 1;

  function loadEarlier() {
    if (hasEarlier && !isPending) {
      mutate(oldestMessage);
    }
  }

  return { hasEarlier, loadEarlier, isPending, error };
}

function HistoryStatus({ history }) {
  return (
    <Column gap="xs">
      <ErrorNotice error={history.error} />
      <Button
        label="Load earlier messages"
        variant="text"
        isPending={history.isPending}
        onPress={history.loadEarlier}
      />
    </Column>
  );
}

function SafetyNotice() {
  return (
    <Notice
      tone="escrow"
      message="Keep payments and agreements in Ulofix. In a dispute, our team can read this chat."
    />
  );
}

function EmptyChat() {
  return (
    <>
      <SafetyNotice />
      <EmptyState
        icon="message-text-outline"
        title="Say hello"
        message="Agree a time, give directions or share a photo."
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  emptyContent: { flexGrow: 1 },
});
