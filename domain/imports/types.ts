import type { RecordTypes } from '@/domain/records/types';

export const IMPORT_RECORD_TYPES = ['tools', 'items', 'users'] as const;
export const QUESTION_KINDS = ['status', 'holder', 'place'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export type StoredImport = RecordTypes['imports'];
export type ImportOrigin = RecordTypes['importOrigins'];

export type ImportErrorCode = 'too_many_old_labels' | 'used_since_import';
