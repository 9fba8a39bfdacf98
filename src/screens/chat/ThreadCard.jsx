import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../auth/SessionContext';
import { AppText, Avatar, Card, Column, CountBadge, IconLabel, Row } from '../../components';
import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { REMOVED_MESSAGE_TEXT, THREAD_SUBJECTS } from './chatCopy';
import { useUnsentMessages } from './useUnsentMessages';

export function ThreadCard({ thread }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasUnsentMessage = useUnsentMessages(thread.id).length > 0;
  const { name } = thread.counterpart;
  const isUnread = thread.unread_count > 0;
  const preview = hasUnsentMessage
    ? 'Your message is not sent yet'
    : formatPreview(thread.last_message, user.id);

  return (
    <Card
      aria-label={joinParts(
        name,
        thread.title,
        preview,
        isUnread && `${thread.unread_count} unread`,
      )}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Column gap="none" isFlexible style={styles.lines}>
          <Row>
            <AppText variant="bodyStrong" numberOfLines={1} isFlexible>
              {name}
            </AppText>
            <AppText
              variant="caption"
              color={isUnread ? 'primary' : undefined}
              maxFontSizeMultiplier={1.3}
            >
              {formatRelativeTime(thread.updated_at)}
            </AppText>
          </Row>
          <IconLabel
            icon={THREAD_SUBJECTS[thread.ref_type].icon}
            label={thread.title}
            numberOfLines={1}
          />
          <Row>
            <AppText
              variant={isUnread ? 'label' : 'caption'}
              color={hasUnsentMessage ? 'warning' : 'text'}
              numberOfLines={1}
              isFlexible
            >
              {preview}
            </AppText>
            <CountBadge count={thread.unread_count} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function formatPreview(message, userId) {
  if (!message) {
    return 'No messages yet. Say hello.';
  }
  const text = message.body || (message.image ? 'Photo' : REMOVED_MESSAGE_TEXT);
  return message.sender_id === userId ? `You: ${text}` : text;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  lines: { gap: 2 },
});
