import Bell from 'lucide-react-native/icons/bell';

import type { AreaModule } from '@/screens/AreaModule';

import { NotificationsScreen } from './NotificationsScreen';
import type { MessageRoutes } from './routes';

export const messageArea: AreaModule<MessageRoutes> = {
  screens: { Notifications: NotificationsScreen },
  menuItems: [{ group: 'account', icon: Bell, labelKey: 'notifications.title', target: ['Notifications'] }],
};
