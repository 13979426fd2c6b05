import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import {
  idSchema,
  nullableIdSchema,
  nullableTextSchema,
  nullableTimestampSchema,
  textSchema,
  timestampSchema,
} from '@/domain/schemas';
import { toolPurchases } from '@/domain/tools/collections';

import { IMPORT_RECORD_TYPES, IMPORTED_COLLECTIONS, QUESTION_KINDS } from './types';

export const imports = defineCollection({
  schema: z.object({
    recordType: z.enum(IMPORT_RECORD_TYPES),
    /** With the sheet's name, for a workbook that has several. */
    fileName: textSchema,
    /** The rows that the preview showed as new or updated. */
    rowCount: z.number(),
    userId: idSchema,
    at: timestampSchema,
    undoneByUserId: nullableIdSchema,
    undoneAt: nullableTimestampSchema,
  }),
  visibility: OFFICE,
  getName: (storedImport) => storedImport.fileName,
});

/** What imports remember of a record that they created or updated. Its ID is that record's. */
export const importOrigins = defineCollection({
  schema: z.object({
    collection: z.enum(IMPORTED_COLLECTIONS),
    /** The import that created the record, until undoing it removes the record. */
    importId: nullableIdSchema,
    at: timestampSchema,
    /** Identifies the row that the record was last imported from. */
    rowKey: nullableTextSchema,
    /** A few characters for each cell as it was last imported. A price can be guessed from them. */
    cellHashes: textSchema,
    /** Shared by the tools that one row's quantity made. */
    unitGroupKey: nullableTextSchema,
    /** The old labels that imports added. */
    aliasCount: z.number(),
  }),
  visibility: OFFICE,
  deferredRecords: 'all',
});

/** What a status, holder or place in the company's files means. */
export const importAnswers = defineCollection({
  schema: z.object({ kind: z.enum(QUESTION_KINDS), valueKey: textSchema, answer: textSchema }),
  visibility: OFFICE,
  deferredRecords: 'all',
});

/** The columns of an imported file that match no field of an item. Its ID is the item's. */
export const itemExtras = defineCollection({
  schema: toolPurchases.schema.pick({ extraFields: true }),
  visibility: OFFICE,
  deferredRecords: 'all',
});
