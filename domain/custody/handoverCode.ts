import { chunk, partition } from 'es-toolkit';
import { z } from 'zod';

import type { CodeIndex } from '@/domain/codes';
import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { trimCode } from '@/domain/codes/normalizeCode';
import type { PoolQuantity } from '@/domain/pools/types';
import { deriveRecordId, getIdSeed } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import { MAX_TRANSFER_LINE_COUNT } from './custodyState';
import { groupPoolLines } from './lineSelection';
import { getLineTerms, LOAN_TERM_FIELDS } from './loanTerms';
import { DESTINATION_TYPES, type TransferClaim, type TransferLine } from './types';

export const MAX_HANDOVER_TOOL_COUNT = 50;

const VERSION_1_PREFIX = 'TOOLMUSTER-HANDOVER-1';
/** Adds a job, a due date and quantities. Release 1.0.0 cannot read it, so only a transfer that has one uses it. */
const VERSION_2_PREFIX = 'TOOLMUSTER-HANDOVER-2';
const FIELD_SEPARATOR = ':';
const POOL_ENTRY = /^(\w+)\*(\d{1,3})$/;

export const transferClaimSchema = z.object({
  fromUserId: idSchema,
  clientId: idSchema,
  toType: z.enum(DESTINATION_TYPES),
  toId: idSchema,
}) satisfies z.ZodType<TransferClaim>;

const handoverSchema = z
  .object({
    claim: transferClaimSchema,
    terms: z.object(LOAN_TERM_FIELDS).optional(),
    labelCodes: z.array(labelCodeSchema),
    poolEntries: z
      .array(z.object({ labelCode: labelCodeSchema, quantity: z.int().min(1).max(MAX_TRANSFER_LINE_COUNT) }))
      .optional(),
  })
  .refine(({ labelCodes, poolEntries = [] }) => {
    const codes = [...labelCodes, ...poolEntries.map((entry) => entry.labelCode)];
    return (
      codes.length >= 1 && codes.length <= MAX_HANDOVER_TOOL_COUNT && new Set(codes).size === codes.length
    );
  });

export type Handover = z.infer<typeof handoverSchema>;

/** The ID derives from the sender's, so a code cannot attribute one person's transfer to another. */
export function getClaimedTransferId({ fromUserId, clientId }: TransferClaim): string {
  return deriveRecordId(getIdSeed(fromUserId, clientId), 'transfers');
}

/**
 * Returns the texts of the QR codes for the `lines` of one transfer. Tools and pools are named by label code, which
 * takes a fifth of the space of an ID in a QR code.
 */
export function formatHandoverCodes(reader: RecordReader, lines: readonly TransferLine[]): string[] {
  if (!lines[0]) return [];
  const { fromUserId, clientId, toType, toId } = lines[0];
  const { jobsitePlaceId, dueDate } = getLineTerms(reader, lines);
  const entries = groupPoolLines(lines).flatMap(({ line, lines: { length } }) => {
    const pool = reader.getRecord('pools', line.poolId);
    return pool ? `${pool.qrCode}*${length}` : (reader.getRecord('tools', line.toolId)?.qrCode ?? []);
  });
  const claimFields = [fromUserId, clientId, toType, toId];
  const header =
    jobsitePlaceId || dueDate || lines.some((line) => line.poolId)
      ? [VERSION_2_PREFIX, ...claimFields, jobsitePlaceId, dueDate]
      : [VERSION_1_PREFIX, ...claimFields];
  return chunk(entries, MAX_HANDOVER_TOOL_COUNT).map((entryChunk) =>
    [...header, ...entryChunk].join(FIELD_SEPARATOR),
  );
}

function readVersion2Fields([jobsitePlaceId, dueDate, ...entries]: string[]) {
  const [poolTexts, labelCodes] = partition(entries, (entry) => POOL_ENTRY.test(entry));
  return {
    terms: { jobsitePlaceId: jobsitePlaceId || null, dueDate: dueDate || null },
    labelCodes,
    poolEntries: poolTexts.map((entry) => {
      const [, labelCode, quantity] = POOL_ENTRY.exec(entry) ?? [];
      return { labelCode, quantity: Number(quantity) };
    }),
  };
}

/** Returns null for any text that is not a well-formed handover code. */
export function parseHandoverCode(text: string): Handover | null {
  const [prefix, fromUserId, clientId, toType, toId, ...fields] = trimCode(text).split(FIELD_SEPARATOR);
  if (prefix !== VERSION_1_PREFIX && prefix !== VERSION_2_PREFIX) return null;
  const content = prefix === VERSION_1_PREFIX ? { labelCodes: fields } : readVersion2Fields(fields);
  return handoverSchema.safeParse({ claim: { fromUserId, clientId, toType, toId }, ...content }).data ?? null;
}

/** Omits a pool that this phone does not know yet. */
export function listHandoverPools(reader: RecordReader, { poolEntries = [] }: Handover): PoolQuantity[] {
  return poolEntries.flatMap(({ labelCode, quantity }) =>
    reader.queryRecords('pools', 'qrCode', labelCode).map((pool) => ({ poolId: pool.id, quantity })),
  );
}

/** Omits a tool that this phone does not know yet, such as one that the sender registered offline. */
export function listHandoverToolIds(codeIndex: CodeIndex, labelCodes: readonly string[]): string[] {
  return labelCodes
    .flatMap((labelCode) => codeIndex.findMatches('label', labelCode))
    .filter((match) => match.type === 'tool')
    .map((match) => match.id);
}
