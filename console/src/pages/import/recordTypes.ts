import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { SectionName } from '@/console/src/shell/sections';
import type { LabelType } from '@/domain/codes/labelCodes';
import type { CollectionName } from '@/domain/records/types';
import type { OperationName } from '@/domain/registry/operations';

/** The operation that an import needs, where its records are listed, and the kind of label that they need next. */
export const IMPORT_TARGETS = {
  tools: { op: 'importTools', section: 'tools', labelType: 'tool', labelCollection: 'tools' },
  items: { op: 'importItems', section: 'materials', labelType: 'bin', labelCollection: 'bins' },
  users: { op: 'invitePerson', section: 'people', labelType: 'user', labelCollection: 'users' },
  certifications: {
    op: 'importCertifications',
    section: 'cards',
    labelType: null,
    labelCollection: 'certifications',
  },
} as const satisfies Record<
  ImportRecordType,
  { op: OperationName; section: SectionName; labelType: LabelType | null; labelCollection: CollectionName }
>;

export const IMPORT_TYPES = Object.keys(IMPORT_TARGETS) as ImportRecordType[];
