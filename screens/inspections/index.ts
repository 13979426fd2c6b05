import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import type { AreaModule } from '@/screens/AreaModule';

import { CertificatePrefetcher } from './CertificatePrefetcher';
import { DueInspectionsGate, DueInspectionsScreen, DueInspectionsSection } from './DueInspections';
import { InspectToolsScreen } from './InspectToolsScreen';
import type { InspectionRoutes } from './routes';
import { ToolInspectionsScreen } from './ToolInspectionsScreen';

export const inspectionArea: AreaModule<InspectionRoutes> = {
  screens: {
    DueInspections: () => DueInspectionsScreen,
    InspectTools: () => InspectToolsScreen,
    ToolInspections: () => ToolInspectionsScreen,
  },
  menuItems: [
    {
      group: 'tools',
      icon: ClipboardCheck,
      labelKey: 'inspections.inspectTools',
      target: ['InspectTools'],
      op: 'recordInspections',
      isInUse: hasInspectionSchedules,
    },
    {
      group: 'tools',
      icon: CalendarClock,
      labelKey: 'inspections.due',
      target: ['DueInspections'],
      roles: ['foreman', 'warehouse', 'manager'],
      isInUse: hasInspectionSchedules,
    },
  ],
  homeSections: [{ order: 24, Component: DueInspectionsSection, Gate: DueInspectionsGate }],
  backgroundComponents: [CertificatePrefetcher],
};
