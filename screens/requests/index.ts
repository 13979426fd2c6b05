import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';

import { ANSWER_ROLES } from '@/domain/requests/requestRules';
import type { AreaModule } from '@/screens/AreaModule';

import { NewRequestScreen } from './NewRequestScreen';
import { OpenRequestsSection } from './OpenRequestsSection';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';
import type { RequestRoutes } from './routes';

const roles = ['foreman', ...ANSWER_ROLES] as const;

export const requestArea: AreaModule<RequestRoutes> = {
  screens: { Requests: RequestsScreen, Request: RequestScreen, NewRequest: NewRequestScreen },
  menuItems: [{ group: 'work', icon: ClipboardPen, labelKey: 'requests.title', target: ['Requests'], roles }],
  homeSections: [{ order: 47, Component: OpenRequestsSection, roles }],
};
