import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';

import { hasProjects } from '@/domain/records/featureUse';
import { ANSWER_ROLES } from '@/domain/requests/requestRules';
import type { AreaModule } from '@/screens/AreaModule';

import { OpenRequestsSection } from './OpenRequestsSection';
import { EditRequestScreen, NewRequestScreen } from './requestFormScreens';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';
import type { RequestRoutes } from './routes';

const roles = ['foreman', ...ANSWER_ROLES] as const;

export const requestArea: AreaModule<RequestRoutes> = {
  screens: {
    Requests: () => RequestsScreen,
    Request: () => RequestScreen,
    NewRequest: () => NewRequestScreen,
    EditRequest: () => EditRequestScreen,
  },
  menuItems: [
    {
      group: 'work',
      icon: ClipboardPen,
      labelKey: 'requests.title',
      target: ['Requests'],
      roles,
      isInUse: hasProjects,
    },
  ],
  homeSections: [{ order: 47, Component: OpenRequestsSection, roles }],
};
