import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '../../api/notifications';
import { useUnreadCounts } from '../../api/unreadCounts';
import { IconButton, PagedList, Screen, useToast } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import { NotificationCard } from './NotificationCard';

const EMPTY_STATE = {
  icon: 'bell-check-outline',
  title: 'Nothing new',
  message: 'We will tell you here about quotes, payments and anything else that needs you.',
};

export function NotificationsScreen() {
  const query = useNotifications();
  const { data: unreadCounts } = useUnreadCounts();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const openLink = useOpenLink();
  const toast = useToast();

  // The screen opens even if the request fails, as it does offline.
  function openNotification(notification) {
    if (!notification.is_read) {
      markRead.mutate(notification.id);
    }
    openLink(notification.link);
  }

  // An icon keeps its width at large font sizes, where this label would truncate the title.
  const markAllButton = unreadCounts?.notification_count > 0 && (
    <IconButton
      icon="check-all"
      label="Mark all read"
      isDisabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: toast.showError })}
    />
  );
  return (
    <Screen isScrollable={false} headerRight={markAllButton}>
      <PagedList
        query={query}
        empty={EMPTY_STATE}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}
