import { chunk } from 'es-toolkit';

import { nullableIdSchema } from '@/domain/schemas';
import type { Tool } from '@/domain/tools/types';

import { MAX_TRANSFER_LINE_COUNT, toToolLines } from './custodyState';
import { toLineSelection, type LineSelection } from './lineSelection';
import type { TransferLine } from './types';

/** The tools of one selection or draft. More than `MAX_TRANSFER_LINE_COUNT` become several operations. */
export const MAX_MOVED_TOOL_COUNT = 5000;

export const BATCH_FIELDS = { batchKey: nullableIdSchema.default(null) };

/** Splits `tools` into the payload fields of as few transfers or check-ins as hold them. Several share `batchKey`. */
export function splitToolLines(tools: readonly Tool[], batchKey: string) {
  const parts = chunk(tools, MAX_TRANSFER_LINE_COUNT).map((partTools) => ({ lines: toToolLines(partTools) }));
  return parts.length > 1 ? parts.map((part) => ({ ...part, batchKey })) : parts;
}

export function splitLineSelections(lines: readonly TransferLine[]): LineSelection[] {
  return chunk(lines, MAX_TRANSFER_LINE_COUNT).map(toLineSelection);
}

/** Equal for the lines that users see as one transfer. A `batchKey` joins only one sender's parts to one destination. */
export function getTransferGroupKey({ transferId, batchKey, fromUserId, toId }: TransferLine): string {
  return batchKey ? [fromUserId, toId, batchKey].join('/') : transferId;
}
