import Settings from 'lucide-react-native/icons/settings';

import type { AreaModule } from '@/screens/AreaModule';
import { SyncQueueScreen } from '@/screens/sync/SyncQueueScreen';

import { CompanyDeletionNotice } from './CompanyDeletionNotice';
import { DemoSection } from './DemoSection';
import { OwnAddressScreen } from './OwnAddressScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileLocaleSync } from './ProfileLocaleSync';
import { SampleLabelsScreen } from './SampleLabelsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsArea: AreaModule<{
  Settings: undefined;
  OwnAddress: undefined;
  Privacy: undefined;
  SyncQueue: undefined;
  SampleLabels: undefined;
}> = {
  screens: {
    Settings: () => SettingsScreen,
    OwnAddress: () => OwnAddressScreen,
    Privacy: () => PrivacyScreen,
    SyncQueue: () => SyncQueueScreen,
    SampleLabels: () => SampleLabelsScreen,
  },
  menuItems: [{ group: 'account', icon: Settings, labelKey: 'settings.title', target: ['Settings'] }],
  homeSections: [
    { order: 0, Component: DemoSection },
    { order: 0, Component: CompanyDeletionNotice },
  ],
  backgroundComponents: [ProfileLocaleSync],
};
