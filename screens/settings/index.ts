import Settings from 'lucide-react-native/icons/settings';

import type { AreaModule } from '@/screens/AreaModule';
import { SyncQueueScreen } from '@/screens/sync/SyncQueueScreen';

import { DemoSection } from './DemoSection';
import { ProfileLocaleSync } from './ProfileLocaleSync';
import { SampleLabelsScreen } from './SampleLabelsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsArea: AreaModule<{
  Settings: undefined;
  SyncQueue: undefined;
  SampleLabels: undefined;
}> = {
  screens: { Settings: SettingsScreen, SyncQueue: SyncQueueScreen, SampleLabels: SampleLabelsScreen },
  menuItems: [{ group: 'account', icon: Settings, labelKey: 'settings.title', target: ['Settings'] }],
  homeSections: [{ order: 0, Component: DemoSection }],
  backgroundComponents: [ProfileLocaleSync],
};
