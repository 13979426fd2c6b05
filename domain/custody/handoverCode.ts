import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { CodeIndex } from '@/domain/codes';
import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { trimCode } from '@/domain/codes/normalizeCode';
import { deriveRecordId, getIdSeed } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import { DESTINATION_TYPES, type TransferClaim, type TransferLine } from './types';

export const MAX_HANDOVER_TOOL_COUNT = 50;

/** Names the format and its version. */
const CODE_PREFIX = 'TOOLMUSTER-HANDOVER-1';
const FIELD_SEPARATOR = ':';

export const transferClaimSchema = z.object({
  fromUserId: idSchema,
  clientId: idSchema,
  toType: z.enum(DESTINATION_TYPES),
  toId: idSchema,
}) satisfies z.ZodType<TransferClaim>;

const handoverSchema = z.object({
  claim: transferClaimSchema,
  labelCodes: z
    .array(labelCodeSchema)
    .min(1)
    .max(MAX_HANDOVER_TOOL_COUNT)
    .refine((codes) => new Set(codes).size === codes.length),
});

export type Handover = z.infer<typeof handoverSchema>;

/** The ID derives from the sender's, so a code cannot attribute one person's transfer to another. */
export function getClaimedTransferId({ fromUserId, clientId }: TransferClaim): string {
  return deriveRecordId(getIdSeed(fromUserId, clientId), 'transfers');
}

/**
 * Returns the texts of the QR codes for the `lines` of one transfer. Tools are named by label code, which
 * takes a fifth of the space of an ID in a QR code.
 */
export function formatHandoverCodes(reader: RecordReader, lines: readonly TransferLine[]): string[] {
  if (!lines[0]) return [];
  const { fromUserId, clientId, toType, toId } = lines[0];
  const labelCodes = lines.flatMap((line) => reader.getRecord('tools', line.toolId)?.qrCode ?? []);
  return chunk(labelCodes, MAX_HANDOVER_TOOL_COUNT).map((codeChunk) =>
    [CODE_PREFIX, fromUserId, clientId, toType, toId, ...codeChunk].join(FIELD_SEPARATOR),
  );
}

/** Returns null for any text that is not a well-formed handover code. */
export function parseHandoverCode(text: string): Handover | null {
  const [prefix, fromUserId, clientId, toType, toId, ...labelCodes] = trimCode(text).split(FIELD_SEPARATOR);
  if (prefix !== CODE_PREFIX) return null;
  return handoverSchema.safeParse({ claim: { fromUserId, clientId, toType, toId }, labelCodes }).data ?? null;
}

/** Omits a tool that this phone does not know yet, such as one that the sender registered offline. */
export function listHandoverToolIds(codeIndex: CodeIndex, labelCodes: readonly string[]): string[] {
  return labelCodes
    .flatMap((labelCode) => codeIndex.findMatches('label', labelCode))
    .filter((match) => match.type === 'tool')
    .map((match) => match.id);
}
