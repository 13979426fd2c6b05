import { z } from 'zod';

import { ImportError } from '@/console/src/import/importIssues';
import { NO_TEXT, YES_TEXT } from '@/console/src/import/read/cells';
import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import type { ToolCondition } from '@/domain/imports/importedCustody';
import type { CalendarDate } from '@/domain/records/types';
import { MAX_NAME_LENGTH, nameSchema, noteSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';
import { MAX_ALIAS_COUNT, scannedCodeSchema } from '@/domain/tools/toolCodes';
import { toolDetailsSchema, type ToolDetails } from '@/domain/tools/toolDetails';

import { createNumberGenerator } from './generatedNumbers';
import { readOtherColumns } from './otherColumns';
import type { ImportRow, OtherColumn, RowFormat } from './RowFormat';
import type { RowReader } from './RowReader';
import { classifyStatus, pickSeverestMeaning } from './statusText';
import { readCents, readCount, readDate } from './typedValues';

/** Null stands for an empty cell. `name` is empty in a row that can only update the tool that it identifies. */
export interface ToolRow extends ImportRow, Omit<ToolDetails, 'notes'> {
  isAssetNoGenerated: boolean;
  /** Set when `name` is made of the make and model. */
  isNameGenerated: boolean;
  toolNotes: string | null;
  costCents: number | null;
  purchaseDate: CalendarDate | null;
  vendor: string | null;
  warrantyEndDate: CalendarDate | null;
  calibrationDueDate: CalendarDate | null;
  inspectionDueDate: CalendarDate | null;
  otherColumns: OtherColumn[];
  /** A whole number, at least 1. */
  quantity: number;
  qrCode: string | null;
  aliasCodes: string[];
  kitName: string | null;
  placeName: string | null;
  holderName: string | null;
  holderEmail: string | null;
  hasStatus: boolean;
  condition: ToolCondition | null;
  /** The text of a status that is neither a condition nor known to mean usable. */
  unknownStatus: string | null;
}

/** Homebox exports this for an item without an asset ID. */
const ABSENT_ASSET_NO = '000-000';

const rowSchema = toolDetailsSchema.omit({ notes: true }).extend({
  name: nameSchema.nullable(),
  toolNotes: noteSchema,
  vendor: nameSchema.nullable(),
  assetNo: toolDetailsSchema.shape.assetNo.nullable(),
  qrCode: labelCodeSchema.nullable(),
  kitName: nameSchema.nullable(),
  aliasCodes: z.array(scannedCodeSchema).refine((codes) => codes.length <= MAX_ALIAS_COUNT),
});

/** A yes or no answers its column's name, as under "Damaged?" or "Working". */
function classifyStatusCell({ name, value }: OtherColumn) {
  const isYes = YES_TEXT.test(foldText(value));
  if (!isYes && !NO_TEXT.test(foldText(value))) return { text: value, meaning: classifyStatus(value) };
  const nameMeaning = classifyStatus(name.replaceAll('?', ''));
  const oppositeMeaning = nameMeaning === 'usable' || nameMeaning === 'unknown' ? 'unknown' : 'usable';
  return { text: `${name}: ${value}`, meaning: isYes ? nameMeaning : oppositeMeaning } as const;
}

function readStatus(reader: RowReader): Pick<ToolRow, 'hasStatus' | 'condition' | 'unknownStatus'> {
  const statuses = reader.readCells('status').map(classifyStatusCell);
  if (YES_TEXT.test(foldText(reader.readText('isArchived')))) statuses.push({ text: '', meaning: 'retired' });
  const meaning = pickSeverestMeaning(statuses.map((status) => status.meaning));
  const text = statuses.find((status) => status.meaning === meaning)?.text ?? '';
  return {
    hasStatus: statuses.length > 0,
    condition: meaning === 'usable' || meaning === 'unknown' ? null : meaning,
    unknownStatus: meaning === 'unknown' ? text.slice(0, MAX_NAME_LENGTH) : null,
  };
}

export const toolRowFormat: RowFormat<ToolRow> = {
  readRow(reader, { aliasPrefix = '' }) {
    const assetNo = reader.readIdentifier('assetNo');
    const values = reader.parseValues(rowSchema, {
      name: reader.readText('name') || null,
      assetNo: assetNo && assetNo !== ABSENT_ASSET_NO ? assetNo : null,
      category: reader.readText('category'),
      make: reader.readText('make'),
      model: reader.readText('model'),
      toolNotes: reader.readLines('toolNotes').join('\n'),
      vendor: reader.readText('vendor') || null,
      kitName: reader.readText('kitName') || null,
      serialNumber: reader.readIdentifier('serialNumber'),
      barcode: reader.readIdentifier('barcode'),
      qrCode: reader.readIdentifier('qrCode').toUpperCase() || null,
      aliasCodes: reader
        .readLines('aliasCodes')
        .filter(Boolean)
        .map((code) => (code.includes('://') ? code : aliasPrefix.trim() + code)),
    });
    // Refuses an old label that the spreadsheet has rounded.
    reader.readIdentifier('aliasCodes');
    const modelName = values.model && `${values.make ?? ''} ${values.model}`.slice(0, MAX_NAME_LENGTH).trim();
    const name = values.name ?? modelName ?? '';
    if (!name && !values.assetNo && !values.serialNumber) throw new ImportError('missingName');
    return {
      ...values,
      rowNumber: reader.rowNumber,
      name,
      isNameGenerated: !values.name && name !== '',
      assetNo: values.assetNo ?? '',
      isAssetNoGenerated: !values.assetNo,
      costCents: readCents(reader, 'costCents'),
      purchaseDate: readDate(reader, 'purchaseDate'),
      warrantyEndDate: readDate(reader, 'warrantyEndDate'),
      calibrationDueDate: readDate(reader, 'calibrationDueDate'),
      inspectionDueDate: readDate(reader, 'inspectionDueDate'),
      quantity: readCount(reader, 'quantity'),
      placeName: reader.readPlaceName(),
      holderName: reader.readPersonName('holderName') || null,
      holderEmail: reader.readText('email').toLowerCase() || null,
      ...readStatus(reader),
      otherColumns: readOtherColumns(reader),
      notes: reader.notes,
    };
  },

  listUniqueValues: ({ assetNo, qrCode }) =>
    [assetNo, qrCode].flatMap((value) => (value ? [{ key: normalizeCode(value), value }] : [])),

  completeRows(rows) {
    const assetNoKeys = new Set(rows.map((row) => normalizeCode(row.assetNo)));
    const generateAssetNo = createNumberGenerator('TL', (assetNo) => assetNoKeys.has(assetNo));
    return rows.map((row) => (row.assetNo ? row : { ...row, assetNo: generateAssetNo() }));
  },
};
