import {
  Archive,
  Boxes,
  BriefcaseBusiness,
  ChartColumn,
  ClipboardCheck,
  ClipboardPen,
  Drill,
  FileText,
  FileUp,
  IdCard,
  Hammer,
  MapIcon,
  MapPin,
  Package,
  QrCode,
  Settings,
  Shapes,
  ShoppingCart,
  Users,
} from 'lucide-react';

import type { DisplayConditions } from '@/hooks/data/useDisplayFilter';

/** The navigation, in order. A section's name is its path and the key of its title. */
export const SECTION_ICONS = {
  dashboard: ChartColumn,
  tools: Drill,
  categories: Shapes,
  kits: BriefcaseBusiness,
  inspections: ClipboardCheck,
  repairs: Hammer,
  materials: Package,
  bins: Boxes,
  reorders: ShoppingCart,
  places: MapPin,
  projects: MapIcon,
  requests: ClipboardPen,
  people: Users,
  cards: IdCard,
  import: FileUp,
  labels: QrCode,
  reports: FileText,
  archive: Archive,
  settings: Settings,
};

export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

/** The sections that open only for a user who may submit their main operation. */
const SECTION_CONDITIONS = new Map<string, DisplayConditions>([
  ['projects', { op: 'createProject' }],
  ['people', { op: 'invitePerson' }],
  ['cards', { op: 'addCertification' }],
] satisfies [SectionName, DisplayConditions][]);

export function getSectionConditions(sectionName: string): DisplayConditions {
  return SECTION_CONDITIONS.get(sectionName) ?? {};
}
