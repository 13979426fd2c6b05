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
  Hammer,
  HardHat,
  IdCard,
  MapPin,
  Package,
  QrCode,
  Settings,
  Shapes,
  ShoppingCart,
  Users,
} from 'lucide-react';

import type { DisplayConditions } from '@/hooks/data/useDisplayFilter';

/** A section's name is its path and the key of its title. */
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
  jobs: HardHat,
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

/** The navigation, in order. The later sections of a group show only while one of its pages is open. */
export const SECTION_GROUPS: SectionName[][] = [
  ['dashboard'],
  ['tools', 'inspections', 'repairs', 'kits', 'categories'],
  ['materials', 'bins', 'reorders'],
  ['jobs', 'requests'],
  ['places'],
  ['people', 'cards'],
  ['reports'],
  ['labels'],
  ['import'],
  ['settings', 'archive'],
];

export const SECTION_NAMES = SECTION_GROUPS.flat();

/** The sections that open only for a user who may submit their main operation. */
const SECTION_CONDITIONS = new Map<string, DisplayConditions>([
  ['people', { op: 'invitePerson' }],
  ['cards', { op: 'addCertification' }],
] satisfies [SectionName, DisplayConditions][]);

export function getSectionConditions(sectionName: string): DisplayConditions {
  return SECTION_CONDITIONS.get(sectionName) ?? {};
}
