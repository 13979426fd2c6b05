import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CirclePlus from 'lucide-react-native/icons/circle-plus';

import { hasKits } from '@/domain/records/featureUse';
import { hasRole } from '@/domain/roles';
import { APP_CATALOG_ROLES } from '@/hooks/useCanEditCatalog';
import type { AreaModule } from '@/screens/AreaModule';

import { EditKitScreen } from './EditKitScreen';
import { EditToolScreen } from './EditToolScreen';
import { EmptyCatalogSection } from './EmptyCatalog';
import { KitScreen } from './KitScreen';
import { LinkLabelScreen } from './LinkLabelScreen';
import { RegisterToolScreen } from './RegisterToolScreen';
import { ReportToolScreen } from './ReportToolScreen';
import type { ToolRoutes } from './routes';
import { ToolGroupsScreen } from './ToolGroupsScreen';
import { ToolListScreen } from './ToolListScreen';
import { ToolScreen } from './ToolScreen';

export const toolArea: AreaModule<ToolRoutes> = {
  screens: {
    Tool: () => ToolScreen,
    ToolList: () => ToolListScreen,
    ToolGroups: () => ToolGroupsScreen,
    RegisterTool: () => RegisterToolScreen,
    EditTool: () => EditToolScreen,
    LinkLabel: () => LinkLabelScreen,
    ReportTool: () => ReportToolScreen,
    Kit: () => KitScreen,
    EditKit: () => EditKitScreen,
  },
  menuItems: [
    {
      group: 'tools',
      icon: CirclePlus,
      labelKey: 'operations.registerTool',
      target: ['RegisterTool'],
      op: 'registerTool',
      roles: APP_CATALOG_ROLES,
    },
    {
      group: 'tools',
      icon: BriefcaseBusiness,
      labelKey: 'tools.groups.kits.title',
      target: ['ToolGroups', { groupBy: 'kits' }],
      // The first kit is created on that screen.
      isInUse: (source, user) => hasKits(source) || hasRole(user, ...APP_CATALOG_ROLES),
    },
  ],
  homeSections: [{ order: 15, Component: EmptyCatalogSection, op: 'registerTool' }],
};
