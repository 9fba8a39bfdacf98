import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, StatusPill } from '../../components';
import { spacing } from '../../theme';
import { formatDay, formatTime, toPlainDate } from '../../utils/dates';
import { REMOVED_MESSAGE_TEXT } from './chatCopy';
import { MessageBubble } from './MessageBubble';

/** A saved message. Its props keep their identity, so a new message re-renders no other row. */
export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  isOwn,
  isFromCounterpart,
}) {
  const startsDay = !previousMessage || toPlainDate(previousMessage.at) !== toPlainDate(message.at);
  const startsGroup = startsDay || previousMessage.sender_id !== message.sender_id;
  // The header names the counterpart. A landlord or a manager in the same chat is named here.
  const showsSender = startsGroup && !isOwn && !isFromCounterpart;

  return (
    <View style={startsGroup && styles.groupStart}>
      {startsDay && (
        <Row justify="center" style={styles.day}>
          <StatusPill label={formatDay(message.at)} />
        </Row>
      )}
      <MessageBubble
        variant={isOwn ? 'own' : 'received'}
        senderName={showsSender ? message.sender_name : undefined}
        text={message.body || (message.image ? '' : REMOVED_MESSAGE_TEXT)}
        image={message.image}
        caption={isOwn ? `${formatTime(message.at)} · Sent` : formatTime(message.at)}
        icon={isOwn ? 'check' : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
