import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLoadEarlierMessages } from '../../api/messages';
import { useCurrentUser } from '../../auth/SessionContext';
import {
  Button,
  Column,
  EmptyState,
  ErrorNotice,
  IconButton,
  Notice,
  QueryFallback,
} from '../../components';
import { spacing } from '../../theme';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';
import { useChatScroll } from './useChatScroll';
import { useUnsentMessages } from './useUnsentMessages';

const NO_MESSAGES = [];
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

/** The saved messages, oldest first, followed by the unsent ones. */
export function MessageList({ threadId, query, counterpartId }) {
  const user = useCurrentUser();
  const messages = query.data ?? NO_MESSAGES;
  const unsentDrafts = useUnsentMessages(threadId);
  const history = useHistory(threadId, messages[0]);
  const { listRef, isFarFromEnd, scrollToEnd, handleScroll, handleLayout } = useChatScroll(
    unsentDrafts.at(-1),
  );
  const items = useMemo(() => {
    // A message can arrive through the room before its acknowledgement does.
    const isSaved = draft => messages.some(message => message.id === draft.id);
    return [...messages, ...unsentDrafts.filter(draft => !isSaved(draft))];
  }, [messages, unsentDrafts]);

  if (items.length === 0) {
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
    return (
      <MessageRow
        message={item}
        previousMessage={messages[index - 1]}
        isOwn={item.sender_id === user.id}
        isFromCounterpart={item.sender_id === counterpartId}
      />
    );
  }

  return (
    <Column gap="none" isFlexible onLayout={handleLayout} style={styles.frame}>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        ListHeaderComponent={
          history.hasEarlier ? <HistoryStatus history={history} /> : <SafetyNotice />
        }
        onScroll={handleScroll}
        onStartReached={history.loadEarlier}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && (
        <IconButton
          icon="chevron-double-down"
          label="Go to the latest message"
          onPress={scrollToEnd}
          style={styles.latestButton}
        />
      )}
    </Column>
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
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  // Padding inside the list would push a short, bottom-aligned chat under the header.
  frame: { paddingBottom: spacing.sm },
  latestButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  emptyContent: { flexGrow: 1 },
});
