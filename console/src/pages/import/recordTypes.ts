import { compact } from 'es-toolkit';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { SectionName } from '@/console/src/shell/sections';
import type { LabelType } from '@/domain/codes/labelCodes';
import type { CollectionName } from '@/domain/records/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

/** Where imported records are listed, and the kind of label that they need next. */
export const IMPORT_TARGETS = {
  tools: { section: 'tools', labelType: 'tool', labelCollection: 'tools' },
  items: { section: 'materials', labelType: 'bin', labelCollection: 'bins' },
  users: { section: 'people', labelType: 'user', labelCollection: 'users' },
} as const satisfies Record<
  ImportRecordType,
  { section: SectionName; labelType: LabelType; labelCollection: CollectionName }
>;

/** Returns the record types that the signed-in user may import. */
export function useImportTypes(): ImportRecordType[] {
  return compact<ImportRecordType | false>([
    useCanSubmit('importTools') && 'tools',
    useCanSubmit('importItems') && 'items',
    useCanSubmit('invitePerson') && 'users',
  ]);
}
