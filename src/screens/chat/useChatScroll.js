import { useEffect, useRef, useState } from 'react';

/** Keeps the user's newest unsent message in view, with its Retry button if it fails. */
export function useChatScroll(newestDraft) {
  const listRef = useRef(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const newestDraftId = newestDraft?.id;
  const hasFailed = Boolean(newestDraft?.error);

  useEffect(() => {
    if (newestDraftId) {
      scrollToEnd();
    }
  }, [newestDraftId, hasFailed]);

  function handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height / 2);
  }

  function scrollToEnd() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  /** The keyboard shrinks the list, which would otherwise hide the latest messages. */
  function handleLayout() {
    if (!isFarFromEnd) {
      scrollToEnd();
    }
  }

  return { listRef, isFarFromEnd, scrollToEnd, handleScroll, handleLayout };
}
