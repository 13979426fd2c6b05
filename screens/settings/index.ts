import Settings from 'lucide-react-native/icons/settings';

import type { AreaModule } from '@/screens/AreaModule';
import { SyncQueueScreen } from '@/screens/sync/SyncQueueScreen';

import { ProfileLocaleSync } from './ProfileLocaleSync';
import { SettingsScreen } from './SettingsScreen';

export const settingsArea: AreaModule<{ Settings: undefined; SyncQueue: undefined }> = {
  screens: { Settings: SettingsScreen, SyncQueue: SyncQueueScreen },
  menuItems: [{ group: 'account', icon: Settings, labelKey: 'settings.title', target: ['Settings'] }],
  backgroundComponents: [ProfileLocaleSync],
};
