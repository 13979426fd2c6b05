import type { RecordTypes } from '@/domain/records/types';
import { REMOVABLE_COLLECTIONS } from '@/domain/removal/types';

export const IMPORT_RECORD_TYPES = ['tools', 'items', 'users', 'certifications'] as const;
/** In the order in which an undo removes them. */
export const IMPORTED_COLLECTIONS = ['certifications', ...REMOVABLE_COLLECTIONS] as const;
export type ImportedCollection = (typeof IMPORTED_COLLECTIONS)[number];
export const QUESTION_KINDS = ['status', 'holder', 'place'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export type StoredImport = RecordTypes['imports'];
export type ImportOrigin = RecordTypes['importOrigins'];

export type ImportErrorCode = 'too_many_old_labels' | 'used_since_import';
