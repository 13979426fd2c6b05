import {
  Boxes,
  BriefcaseBusiness,
  ChartColumn,
  Drill,
  FileText,
  FileUp,
  MapIcon,
  MapPin,
  Package,
  QrCode,
  Settings,
  Users,
} from 'lucide-react';

import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/people/types';
import { canSubmitOperation, type OperationName } from '@/domain/registry/operations';

/** The navigation, in order. A section's name is its path and the key of its title. */
export const SECTION_ICONS = {
  dashboard: ChartColumn,
  tools: Drill,
  kits: BriefcaseBusiness,
  materials: Package,
  bins: Boxes,
  places: MapPin,
  projects: MapIcon,
  people: Users,
  import: FileUp,
  labels: QrCode,
  reports: FileText,
  settings: Settings,
};

export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

/** The sections that open only for a user who may submit their main operation. */
const SECTION_OPERATIONS = new Map<string, OperationName>([
  ['projects', 'createProject'],
  ['people', 'invitePerson'],
] satisfies [SectionName, OperationName][]);

export function canOpenSection(user: User, company: Company, sectionName: string): boolean {
  const op = SECTION_OPERATIONS.get(sectionName);
  return !op || canSubmitOperation(user, company, op);
}
