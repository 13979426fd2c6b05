import type { TFunction } from 'i18next';

import { formatImportIssue, ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import type { RootPlaceType } from '@/domain/imports/importPlaces';
import { OperationError } from '@/domain/operations/errors';
import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import type { Locale } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';
import { formatFailure } from '@/lib/formatMessages';

import type { PlaceResolver } from './PlaceResolver';

/** A line of a few characters writes several records, so this also keeps a commit under its size limit. */
const MAX_CHUNK_LENGTH = MAX_PAYLOAD_LENGTH * 0.4;

export const ROW_ACTIONS = ['create', 'update', 'unchanged', 'refuse'] as const;
export type RowAction = (typeof ROW_ACTIONS)[number];

export interface PlanOptions {
  locale: Locale;
  /** The user's types for new places, by the name of the root. */
  placeTypes?: ReadonlyMap<string, RootPlaceType>;
  /** Whether a row without an asset number is a new tool although an unmatched tool elsewhere has its name. */
  ignoresNameMatches?: boolean;
  sendsInvites?: boolean;
}

export interface PlanContext extends PlanOptions {
  t: TFunction;
  source: RecordSource;
  places: PlaceResolver;
}

/** One row of the preview. */
export interface PlannedRow {
  id: string;
  rowNumber: number;
  action: RowAction;
  identifier: string;
  name: string;
  /** The holder, place or role. */
  detail: string;
  /** Why the row is refused, or what the import assumed. */
  message: string;
}

export interface PlannedOperation {
  op: OperationName;
  payload: OperationPayload<OperationName>;
  /** For each line of the payload, the file's rows that it stores. */
  rowNumbersByLine: number[][];
}

export interface RecordPlan {
  rows: PlannedRow[];
  /** Complete only once the plan has no new places or kits, whose IDs they name. */
  operations: PlannedOperation[];
  newKitNames?: string[];
  /** The number of rows that `ignoresNameMatches` decides. */
  nameMatchCount?: number;
}

export interface PlannedLine<Line> {
  line: Line;
  rowNumbers: number[];
}

export type RowDecision = Pick<PlannedRow, 'action' | 'identifier' | 'detail'> & { notes: ImportIssue[] };

export function createRefusedRow(rowNumber: number, message: string, name = ''): PlannedRow {
  return { id: String(rowNumber), rowNumber, action: 'refuse', identifier: '', name, detail: '', message };
}

/** Returns the preview of the row that `decideRow` plans, or of the error that it throws. */
export function previewRow(
  t: TFunction,
  rowNumber: number,
  name: string,
  decideRow: () => RowDecision,
): PlannedRow {
  try {
    const { notes, ...decision } = decideRow();
    const message = notes.map((note) => formatImportIssue(t, note)).join(' ');
    return { id: String(rowNumber), rowNumber, name, message, ...decision };
  } catch (error) {
    if (error instanceof ImportError)
      return createRefusedRow(rowNumber, formatImportIssue(t, error.issue), name);
    if (error instanceof OperationError)
      return createRefusedRow(rowNumber, formatFailure(t, error.failure), name);
    throw error;
  }
}

type ImportOperationName = 'importPlaces' | 'importTools' | 'importItems';

/** Packs lines into as few operations as the limits on line count and payload length allow. */
export function packLines<Name extends ImportOperationName>(
  op: Name,
  plannedLines: readonly PlannedLine<OperationPayload<Name>['lines'][number]>[],
  maxLineCount: number,
): PlannedOperation[] {
  const chunks: PlannedLine<unknown>[][] = [];
  let chunk: PlannedLine<unknown>[] = [];
  let chunkLength = Infinity;
  for (const plannedLine of plannedLines) {
    const lineLength = JSON.stringify(plannedLine.line).length;
    if (chunk.length === maxLineCount || chunkLength + lineLength > MAX_CHUNK_LENGTH) {
      chunks.push((chunk = []));
      chunkLength = 0;
    }
    chunk.push(plannedLine);
    chunkLength += lineLength;
  }
  return chunks.map((lines) => ({
    op,
    payload: { lines: lines.map(({ line }) => line) } as OperationPayload<ImportOperationName>,
    rowNumbersByLine: lines.map(({ rowNumbers }) => rowNumbers),
  }));
}
