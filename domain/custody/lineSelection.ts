import { z } from 'zod';

import { toRecordKeys } from '@/domain/operations/defineOperation';
import type { RejectedLine } from '@/domain/operations/types';
import { listPoolReads, poolQuantitySchema, sumQuantities } from '@/domain/pools/poolRecords';
import { listShortfalls } from '@/domain/pools/shortfalls';
import type { PoolQuantity } from '@/domain/pools/types';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { createIdListSchema, idSchema } from '@/domain/schemas';

import { MAX_TRANSFER_LINE_COUNT } from './custodyState';
import type { TransferLine } from './types';

/** Names the lines of single tools by ID, and those of a pool by their transfer and a number. */
export const lineSelectionSchema = z
  .object({
    lineIds: createIdListSchema(MAX_TRANSFER_LINE_COUNT, 0).default([]),
    poolLines: z
      .array(poolQuantitySchema.extend({ transferId: idSchema }))
      .max(MAX_TRANSFER_LINE_COUNT)
      .default([]),
  })
  .refine(
    ({ lineIds, poolLines }) => {
      const lineCount = lineIds.length + sumQuantities(poolLines);
      return lineCount >= 1 && lineCount <= MAX_TRANSFER_LINE_COUNT;
    },
    { path: ['lineIds'] },
  );
export type LineSelection = z.output<typeof lineSelectionSchema>;

/** One row of a transfer: the line of a single tool, or the lines of one pool with the same outcome. */
export interface LineGroup {
  id: string;
  /** The first of `lines`. */
  line: TransferLine;
  lines: TransferLine[];
}

export function groupPoolLines(lines: readonly TransferLine[]): LineGroup[] {
  return groupInOrder(lines, ({ id, poolId, transferId, state, reasonCode, reason, decidedByUserId }) =>
    poolId ? [transferId, poolId, state, decidedByUserId, reasonCode, reason].join('/') : id,
  ).map(([id, group]) => ({ id, line: group[0], lines: group }));
}

export function toLineSelection(lines: readonly TransferLine[]): LineSelection {
  return {
    lineIds: lines.filter((line) => !line.poolId).map((line) => line.id),
    poolLines: groupPoolLines(lines).flatMap(({ line: { poolId, transferId }, lines: { length } }) =>
      poolId ? { transferId, poolId, quantity: length } : [],
    ),
  };
}

export function listSelectionReads({ lineIds, poolLines }: LineSelection): RecordKey[] {
  return [...toRecordKeys('transferLines', lineIds), ...listPoolReads(poolLines)];
}

/** Picks distinct lines for `requests`, as many as `listCandidates` has of each one's pool. */
export function pickPoolLines<Request extends PoolQuantity>(
  requests: readonly Request[],
  listCandidates: (request: Request) => readonly TransferLine[],
): TransferLine[] {
  const pickedLines = new Map<string, TransferLine>();
  for (const request of requests) {
    const lines = listCandidates(request).filter(
      ({ id, poolId }) => poolId === request.poolId && !pickedLines.has(id),
    );
    for (const line of lines.slice(0, request.quantity)) pickedLines.set(line.id, line);
  }
  return Array.from(pickedLines.values());
}

/** Returns the IDs of the lines that `selection` names. A pool's lines are picked among the applicable ones. */
export function selectLines(
  reader: RecordReader,
  { lineIds, poolLines }: LineSelection,
  isApplicable: (line: TransferLine) => boolean,
): { lineIds: string[]; shortfalls: RejectedLine[] } {
  const pickedLines = pickPoolLines(poolLines, ({ transferId, poolId }) =>
    reader
      .queryRecords('transferLines', 'transferId', transferId)
      .filter((line) => line.poolId === poolId && !lineIds.includes(line.id) && isApplicable(line)),
  );
  return {
    lineIds: [...lineIds, ...pickedLines.map((line) => line.id)],
    shortfalls: listShortfalls(reader, poolLines, pickedLines),
  };
}
