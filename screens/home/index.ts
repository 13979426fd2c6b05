import IdCard from 'lucide-react-native/icons/id-card';

import { FormDraftLifecycle } from '@/components/forms/formRecovery';
import { FIELD_ROLES } from '@/domain/roles';
import type { AreaModule } from '@/screens/AreaModule';

import { BadgeScreen } from './BadgeScreen';
import { JobCards } from './JobCards';
import { MyToolsSection } from './MyToolsSection';
import { StatusCountsSection } from './StatusCountsSection';

export const homeArea: AreaModule<{ Badge: undefined }> = {
  screens: { Badge: () => BadgeScreen },
  menuItems: [
    { group: 'people', icon: IdCard, labelKey: 'home.myBadge', target: ['Badge'], roles: FIELD_ROLES },
  ],
  homeSections: [
    { order: 20, Component: JobCards, op: 'transferTools' },
    { order: 50, Component: MyToolsSection, roles: FIELD_ROLES },
    { order: 20, Component: StatusCountsSection, roles: ['manager'] },
    { order: 45, Component: StatusCountsSection, roles: ['warehouse'] },
  ],
  backgroundComponents: [FormDraftLifecycle],
};
