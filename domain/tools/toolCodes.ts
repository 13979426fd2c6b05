import { z } from 'zod';

import { extractAssetNo } from '@/domain/codes';
import { getAliasKey, listBarcodeKeys, stripLeadingZeros, type CodeIndex } from '@/domain/codes/CodeIndex';
import { hasValidCheckDigit, listGtins } from '@/domain/codes/gtin';
import { labelCodeSchema, parseLabelUrl } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';

import type { Kit, Tool } from './types';

export const MAX_ALIAS_LENGTH = 300;
export const MAX_ALIAS_COUNT = 10;

/** A zero-padded counter on an asset label, one in ten of which has a valid GTIN check digit by chance. */
const PADDED_COUNTER = /^0{3,}\d{1,6}$/;
/** At most as long as `Tool.barcode` may be. */
const PLAIN_NUMBER = /^\d[\d -]{0,63}$/;

/** Returns the form in which `Tool.aliasCodes` stores the label `text`, so that a query finds its owner. */
export function toAliasCode(text: string): string {
  return getAliasKey(normalizeCode(text));
}

export const scannedCodeSchema = z
  .string()
  .max(MAX_ALIAS_LENGTH)
  .refine((text) => normalizeCode(text) !== '');

/** What a scanned number can be. */
export const NUMBER_KINDS = ['alias', 'barcode'] as const;
export type NumberKind = (typeof NUMBER_KINDS)[number];

export interface ScannedCode {
  /** `label`: a spare tool label of ours. `barcode`: a manufacturer's code. `alias`: any other label. */
  kind: 'label' | NumberKind;
  /** The value to store. */
  code: string;
  /** Whether the code is a number, whose kind the user decides. */
  isAmbiguous: boolean;
}

/** Without `numberKind`, a number is a barcode if its check digit is valid. */
export function classifyScannedCode(text: string, numberKind?: NumberKind | null): ScannedCode {
  const code = normalizeCode(text);
  const label = parseLabelUrl(code);
  if (label?.type === 'tool' && labelCodeSchema.safeParse(label.code).success) {
    return { kind: 'label', code: label.code, isAmbiguous: false };
  }
  const gtin = PADDED_COUNTER.test(code) ? undefined : listGtins(code, null).find(hasValidCheckDigit);
  const isAmbiguous = !!gtin || PLAIN_NUMBER.test(code);
  if (isAmbiguous && (numberKind ? numberKind === 'barcode' : gtin))
    return { kind: 'barcode', code: /^\d{8,14}$/.test(code) ? code : (gtin ?? code), isAmbiguous };
  return { kind: 'alias', code: getAliasKey(code), isAmbiguous };
}

/** Returns a tool of the model that the normalised manufacturer `barcode` names. */
export function findModelTool(reader: RecordReader, codeIndex: CodeIndex, barcode: string): Tool | undefined {
  const [match] = listBarcodeKeys(barcode, null).flatMap((key) => codeIndex.findMatches('barcode', key));
  return reader.getRecord('tools', match?.id);
}

/** Lists the tools whose own label or alias is the normalised `code`. These win over every other match. */
export function listLabelledTools(reader: RecordReader, code: string): Tool[] {
  return [
    ...reader.queryRecords('tools', 'qrCode', code),
    ...reader.queryRecords('tools', 'aliasCodes', code),
  ];
}

/** Lists the kits whose own label or alias is the normalised `code`. */
export function listLabelledKits(reader: RecordReader, code: string): Kit[] {
  return [...reader.queryRecords('kits', 'qrCode', code), ...reader.queryRecords('kits', 'aliasCodes', code)];
}

/** Returns the name of the bin, kit, pool, person or tool, other than `ownToolId`, whose label has `code`. */
function findLabelOwnerName(
  reader: RecordReader,
  code: string,
  ownToolId: string | null,
): string | undefined {
  return [
    ...listLabelledTools(reader, code).flatMap((tool) => (tool.id === ownToolId ? [] : tool.name)),
    ...listLabelledKits(reader, code).map((kit) => kit.name),
    ...reader.queryRecords('pools', 'qrCode', code).map((pool) => pool.name),
    ...reader.queryRecords('users', 'badgeCode', code).map((user) => user.displayName),
    ...reader
      .queryRecords('bins', 'qrCode', code)
      .map((bin) => reader.getRecord('items', bin.itemId)?.name ?? ''),
  ][0];
}

/** Lists the asset numbers that a scan of the normalised `code` can open. */
export function listAssetNoKeys(code: string): string[] {
  const assetNo = extractAssetNo(code);
  return [assetNo, stripLeadingZeros(assetNo)];
}

/** Returns the name of the record, other than the tool `ownToolId`, that scanning `text` already opens. */
export function findCodeOwnerName(
  reader: RecordReader,
  text: string,
  ownToolId: string | null,
): string | undefined {
  const code = toAliasCode(text);
  const identifiedTools = [
    ...listAssetNoKeys(code).flatMap((key) => reader.queryRecords('tools', 'assetNoKey', key)),
    ...reader.queryRecords('tools', 'serialNumber', code),
    ...reader.queryRecords('tools', 'barcode', code),
  ];
  return (
    findLabelOwnerName(reader, code, ownToolId) ?? identifiedTools.find((tool) => tool.id !== ownToolId)?.name
  );
}

function assertNoOwner(name: string | undefined): void {
  if (name !== undefined) throw new OperationError('code_taken', { name });
}

/** Refuses a `qrCode` for a new record when it is already on a label. */
export function assertLabelCodeUnused(reader: RecordReader, qrCode: string): void {
  assertNoOwner(findLabelOwnerName(reader, qrCode, null));
}

/** Refuses an alias that would take over the scans of another record. */
export function assertAliasUnused(reader: RecordReader, text: string, ownToolId: string | null): void {
  assertNoOwner(findCodeOwnerName(reader, text, ownToolId));
}
