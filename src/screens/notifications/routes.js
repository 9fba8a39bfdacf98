import { NotificationsScreen } from './NotificationsScreen';

export const stackRoutes = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    title: 'Notifications',
    path: 'notifications',
  },
];
