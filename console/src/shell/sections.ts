import {
  Boxes,
  BriefcaseBusiness,
  ChartColumn,
  Drill,
  FileText,
  FileUp,
  Map,
  MapPin,
  Package,
  QrCode,
  Settings,
  Users,
} from 'lucide-react';

/** The navigation, in order. A section's name is its path and the key of its title. */
export const SECTION_ICONS = {
  dashboard: ChartColumn,
  tools: Drill,
  kits: BriefcaseBusiness,
  materials: Package,
  bins: Boxes,
  places: MapPin,
  projects: Map,
  people: Users,
  import: FileUp,
  labels: QrCode,
  reports: FileText,
  settings: Settings,
};

export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];
export const MANAGER_SECTION_NAMES: readonly string[] = ['projects', 'people'] satisfies SectionName[];
