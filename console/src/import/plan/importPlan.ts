import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { formatImportIssue, ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import type { ImportedCollection } from '@/domain/imports/types';
import { OperationError } from '@/domain/operations/errors';
import type { Locale } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';
import { formatFailure } from '@/lib/formatMessages';

import type { KitResolver } from './KitResolver';
import type { LocationResolver } from './LocationResolver';
import type { PlannedOperation } from './packLines';
import type { Answer, Questionnaire } from './Questionnaire';

export const ROW_ACTIONS = ['create', 'update', 'unchanged', 'skip', 'refuse'] as const;
export type RowAction = (typeof ROW_ACTIONS)[number] | 'absent';

/** What a row with a quantity becomes: a pool of that many tools, which is the default, separate tools, or one tool. */
export const QUANTITY_MODES = ['pool', 'units', 'single'] as const;

/** What the user has decided for a row, in place of the automatic match. */
export type RowChoice = { type: 'skip' | 'new' } | { type: 'match'; recordId: string };

/** What the user can decide in the preview. An absent choice has its safe default. */
export interface PlanChoices {
  /** By `ImportQuestion.key`. */
  answers?: ReadonlyMap<string, Answer>;
  /** By row number. */
  rowChoices?: ReadonlyMap<number, RowChoice>;
  /** Whether the rows that are assumed to be existing records are new ones. */
  rejectsAssumedMatches?: boolean;
  /** Whether the rows that resemble existing records, but are taken as new, are those records. */
  acceptsSuggestedMatches?: boolean;
  /** Whether a cell that has not changed replaces a later edit. */
  overwritesEdits?: boolean;
  quantityMode?: (typeof QUANTITY_MODES)[number];
  sendsInvites?: boolean;
}

export interface PlanOptions extends PlanChoices {
  locale: Locale;
  /** A UUID that stays the same when the plan is made again. */
  importId: string;
  fileName: string;
  fileModifiedAt?: Timestamp;
}

export interface PlanContext extends PlanOptions {
  t: TFunction;
  source: RecordSource;
  /** The records that were removed, in their own collections. */
  removedSource: RecordSource;
  mapping: ColumnMapping;
  questionnaire: Questionnaire;
  locations: LocationResolver;
  kits: KitResolver;
}

/** An existing record that a row may or may not be. */
export interface NearMatch {
  recordId: string;
  /** `assumed`: it is that record by default. `suggested`: it is not. `conflict`: their serial numbers differ. */
  type: 'assumed' | 'suggested' | 'conflict';
}

/** One row of the preview. */
export interface PlannedRow {
  id: string;
  /** Null for a record whose row is absent from the file. */
  rowNumber: number | null;
  action: RowAction;
  identifier: string;
  name: string;
  /** The holder, place or role. */
  detail: string;
  /** Why the row is refused, or what the import assumed. */
  message: string;
  nearMatch?: NearMatch;
  /** Set when its cells cannot be read, so that no choice can import it. */
  isUnreadable?: boolean;
  /** Set when `overwritesEdits` decides one of its cells. */
  hasLaterEdit?: boolean;
}

export type RecordCounts = Partial<Record<ImportedCollection, number>>;

export interface RecordPlan {
  rows: PlannedRow[];
  /** The records from earlier versions of the file that no row names. They stay as they are. */
  absentRows: PlannedRow[];
  /** Complete only once the plan has no `setupOperations`, whose records they name. */
  operations: PlannedOperation[];
  newRecordCounts: RecordCounts;
  /** The rows with a quantity above 1, and the sum of their quantities. */
  quantities?: { rowCount: number; unitCount: number };
}

/** An issue, or text in the user's language. */
export type RowNote = ImportIssue | string;
export type RowDecision = Omit<PlannedRow, 'id' | 'rowNumber' | 'name' | 'message'> & { notes: RowNote[] };

export function isChangedRow({ action }: PlannedRow): boolean {
  return action === 'create' || action === 'update';
}

export function isNearMatchAccepted(choices: PlanChoices, type: NearMatch['type']): boolean {
  return type === 'assumed' ? !choices.rejectsAssumedMatches : !!choices.acceptsSuggestedMatches;
}

export function getChosenRecordId({ rowChoices }: PlanChoices, rowNumber: number): string | undefined {
  const choice = rowChoices?.get(rowNumber);
  return choice?.type === 'match' ? choice.recordId : undefined;
}

export function hasRowChoice(
  { rowChoices }: PlanChoices,
  { rowNumber }: { rowNumber: number },
  type: RowChoice['type'],
): boolean {
  return rowChoices?.get(rowNumber)?.type === type;
}

export function createRejectedRow(rowNumber: number, message: string, name: string): PlannedRow {
  return { id: String(rowNumber), rowNumber, action: 'refuse', identifier: '', name, detail: '', message };
}

export function createAbsentRow(
  fields: Pick<PlannedRow, 'id' | 'identifier' | 'name' | 'detail'>,
): PlannedRow {
  return { ...fields, rowNumber: null, action: 'absent', message: '' };
}

/** Returns the preview of the row that `decideRow` plans, or of the error that it throws, unless the row is skipped. */
export function previewRow(
  context: PlanContext,
  rowNumber: number,
  name: string,
  decideRow: () => RowDecision,
): PlannedRow {
  const { t } = context;
  if (hasRowChoice(context, { rowNumber }, 'skip'))
    return { ...createRejectedRow(rowNumber, '', name), action: 'skip' };
  try {
    const { notes, ...decision } = decideRow();
    const texts = notes.map((note) => (typeof note === 'string' ? note : formatImportIssue(t, note)));
    return { id: String(rowNumber), rowNumber, name, message: uniq(texts).join(' '), ...decision };
  } catch (error) {
    if (error instanceof ImportError)
      return createRejectedRow(rowNumber, formatImportIssue(t, error.issue), name);
    if (error instanceof OperationError)
      return createRejectedRow(rowNumber, formatFailure(t, error.failure), name);
    throw error;
  }
}
