import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, IconTile, Row } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

const ICONS_BY_KIND = {
  job: { icon: 'toolbox-outline', tone: 'primary' },
  quote: { icon: 'file-document-outline', tone: 'info' },
  approval: { icon: 'clipboard-check-outline', tone: 'warning' },
  payment: { icon: 'shield-lock-outline', tone: 'escrow' },
  progress: { icon: 'camera-outline', tone: 'success' },
  visit: { icon: 'calendar-clock-outline', tone: 'info' },
  dispute: { icon: 'scale-balance', tone: 'danger' },
  order: { icon: 'package-variant-closed', tone: 'primary' },
  lease: { icon: 'key-outline', tone: 'success' },
  team: { icon: 'account-group-outline', tone: 'info' },
  account: { icon: 'account-check-outline', tone: 'success' },
};

export function NotificationCard({ notification, onPress }) {
  const { title, body, kind } = notification;
  const isUnread = !notification.is_read;
  const time = formatRelativeTime(notification.created_at);
  return (
    <Card
      aria-label={joinParts(isUnread && 'Unread', title, body, time)}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon="bell-outline" {...ICONS_BY_KIND[kind]} />
        <Column gap="xs" isFlexible>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
          <AppText variant="caption" color={isUnread ? 'text' : undefined}>
            {body}
          </AppText>
          <AppText variant="caption">{time}</AppText>
        </Column>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
