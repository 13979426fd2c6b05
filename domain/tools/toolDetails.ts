import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import { createOptionalTextSchema, MAX_NAME_LENGTH, nameSchema, noteSchema } from '@/domain/schemas';

import { listLabelledKits, listLabelledTools, toAliasCode } from './toolCodes';

export const MAX_IDENTIFIER_LENGTH = 64;

/** The typed fields by which a scan can find a tool. */
export const IDENTIFIER_FIELDS = ['assetNo', 'serialNumber', 'barcode'] as const;

/** The fields that a person types, shared by the forms, the import and the server. */
export const toolDetailsSchema = z.object({
  name: nameSchema,
  assetNo: z
    .string()
    .trim()
    .min(1)
    .max(MAX_IDENTIFIER_LENGTH)
    .refine((assetNo) => normalizeCode(assetNo) !== '', { params: { messageKey: 'required' } }),
  category: createOptionalTextSchema(MAX_NAME_LENGTH).transform((category) => category ?? ''),
  make: createOptionalTextSchema(MAX_NAME_LENGTH),
  model: createOptionalTextSchema(MAX_NAME_LENGTH),
  serialNumber: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  barcode: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  notes: noteSchema,
});

export type ToolDetails = z.output<typeof toolDetailsSchema>;

/** Refuses another tool's asset number, and any identifier that another tool's label would shadow in a scan. */
export function assertIdentifiersUnused(
  reader: RecordReader,
  details: Partial<ToolDetails>,
  ownToolId: string | null,
): void {
  const { assetNo } = details;
  const [assetNoOwner] = assetNo ? reader.queryRecords('tools', 'assetNoKey', normalizeCode(assetNo)) : [];
  if (assetNo && assetNoOwner && assetNoOwner.id !== ownToolId) {
    throw new OperationError('asset_number_taken', {
      field: 'assetNo',
      assetNo,
      toolName: assetNoOwner.name,
    });
  }
  for (const field of IDENTIFIER_FIELDS) {
    const value = details[field];
    if (!value) continue;
    const code = toAliasCode(value);
    const labelOwner =
      listLabelledTools(reader, code).find((tool) => tool.id !== ownToolId) ??
      listLabelledKits(reader, code)[0];
    if (labelOwner) throw new OperationError('code_taken', { field, name: labelOwner.name });
  }
}
