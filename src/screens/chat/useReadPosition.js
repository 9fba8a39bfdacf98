import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { getContiguousSequenceNumber } from '../../api/messages';
import { useMarkThreadRead } from '../../api/threads';
import { useCurrentUser } from '../../auth/SessionContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Tells the server how far the user has read, while the chat is in front of them. */
export function useReadPosition(threadId, messages = []) {
  const user = useCurrentUser();
  const { mutate: markRead } = useMarkThreadRead(threadId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const sequenceNumber = getReadSequenceNumber(messages, user.id);

  useEffect(() => {
    if (sequenceNumber && isFocused && isForeground && isOnline) {
      markRead(sequenceNumber);
    }
  }, [sequenceNumber, isFocused, isForeground, isOnline, markRead]);
}

/** The user's own messages are never unread, so sending one costs no second request. */
function getReadSequenceNumber(messages, userId) {
  const lastReceived =
    messages.filter(message => message.sender_id !== userId).pop() ?? messages[0];
  return (
    lastReceived && Math.min(lastReceived.sequence_number, getContiguousSequenceNumber(messages))
  );
}
