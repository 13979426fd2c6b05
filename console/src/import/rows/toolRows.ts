import { z } from 'zod';

import type { ImportIssue } from '@/console/src/import/importIssues';
import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { TOOL_CONDITIONS, type ToolCondition } from '@/domain/imports/importedCustody';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';
import { MAX_ALIAS_COUNT, scannedCodeSchema } from '@/domain/tools/toolCodes';
import { toolDetailsSchema, type ToolDetails } from '@/domain/tools/toolDetails';

import { createNumberGenerator } from './generatedNumbers';
import type { ImportRow, RowFormat } from './RowFormat';
import type { RowReader } from './RowReader';

export interface ToolRow extends ImportRow, ToolDetails {
  isAssetNoGenerated: boolean;
  qrCode: string | null;
  aliasCodes: string[];
  kitName: string | null;
  placeName: string | null;
  holderName: string | null;
  holderEmail: string | null;
  condition: ToolCondition | null;
}

const CONDITION_PATTERNS: Record<ToolCondition, RegExp> = {
  damaged:
    /^(?:damaged|broken|(?:needs?|in|under|out for) repair|out of (?:order|service)|danad|descompuest|rot[ao]\b|en reparacion)/,
  missing: /^(?:missing|lost|stolen|perdid|extraviad|robad|faltante)/,
  retired: /^(?:retired|archived|disposed|sold|scrapped|retirad|(?:dad[ao] )?(?:de )?baja|vendid)/,
};
const USABLE_STATUS =
  /^(?:$|available|active|ready|deployed|assigned|checked|in[ _](?:use|transit|stock|service|custody|storage)|ok\b|new|good|fair|excellent|used|working|disponible|activ|asignad|en (?:uso|transito|camino)|nuev|buen|usad)/;
/** Homebox exports this for an item without an asset ID. */
const ABSENT_ASSET_NO = '000-000';

const rowSchema = toolDetailsSchema.extend({
  assetNo: toolDetailsSchema.shape.assetNo.nullable(),
  qrCode: labelCodeSchema.nullable(),
  kitName: nameSchema.nullable(),
  aliasCodes: z.array(scannedCodeSchema).refine((codes) => codes.length <= MAX_ALIAS_COUNT),
});

function readCondition(reader: RowReader, notes: ImportIssue[]): ToolCondition | null {
  if (/^(?:true|yes|si|1)$/.test(foldText(reader.readText('isArchived')))) return 'retired';
  const value = reader.readText('status').normalize('NFKC');
  const condition = TOOL_CONDITIONS.find((candidate) => CONDITION_PATTERNS[candidate].test(foldText(value)));
  if (!condition && !USABLE_STATUS.test(foldText(value)))
    notes.push({ code: 'unknownStatus', params: { value } });
  return condition ?? null;
}

export const toolRowFormat: RowFormat<ToolRow> = {
  readRow(reader, { aliasPrefix = '' }) {
    const assetNo = reader.readIdentifier('assetNo');
    const values = reader.parseValues(rowSchema, {
      name: reader.readText('name'),
      assetNo: assetNo && assetNo !== ABSENT_ASSET_NO ? assetNo : null,
      category: reader.readText('category'),
      kitName: reader.readText('kitName') || null,
      serialNumber: reader.readIdentifier('serialNumber'),
      barcode: reader.readIdentifier('barcode'),
      qrCode: reader.readIdentifier('qrCode').toUpperCase() || null,
      aliasCodes: reader.readIdentifier('aliasCodes')
        ? reader
            .readLines('aliasCodes')
            .map((code) => (code.includes('://') ? code : aliasPrefix.trim() + code))
        : [],
    });
    const quantity = reader.readText('quantity');
    const notes: ImportIssue[] = /^(?:1(?:[.,]0{1,2})?)?$/.test(quantity)
      ? []
      : [{ code: 'singleTool', params: { quantity } }];
    return {
      ...values,
      rowNumber: reader.rowNumber,
      assetNo: values.assetNo ?? '',
      isAssetNoGenerated: !values.assetNo,
      placeName: reader.readPlaceName(),
      holderName: reader.readPersonName('holderName') || null,
      holderEmail: reader.readText('email').toLowerCase() || null,
      condition: readCondition(reader, notes),
      notes,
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
