import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';

import type { AreaModule } from '@/screens/AreaModule';

import { Banners } from './Banners';
import { ConversationScreen } from './ConversationScreen';
import { ConversationsScreen } from './ConversationsScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { PersonScreen } from './PersonScreen';
import type { MessageRoutes } from './routes';

export const messageArea: AreaModule<MessageRoutes> = {
  screens: {
    Notifications: () => NotificationsScreen,
    Conversations: () => ConversationsScreen,
    Conversation: () => ConversationScreen,
    Person: () => PersonScreen,
  },
  menuItems: [
    { group: 'people', icon: MessageSquare, labelKey: 'messages.title', target: ['Conversations'] },
    { group: 'account', icon: Bell, labelKey: 'notifications.title', target: ['Notifications'] },
  ],
  backgroundComponents: [Banners],
};
