import { compact } from 'es-toolkit';

import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CollectionName, RecordKey } from '@/domain/records/types';

import { listGtins } from './gtin';
import { LABEL_COLLECTIONS, LABEL_TYPES, labelCodeSchema, parseLabelUrl, type LabelType } from './labelCodes';
import { normalizeCode } from './normalizeCode';

export interface CodeMatch {
  type: LabelType | 'item';
  id: string;
}

/** The fields of a tool, item, bin, kit or user that a scan can match. */
export interface CodedRecord {
  id: string;
  qrCode?: string;
  badgeCode?: string;
  assetNo?: string;
  skuKey?: string;
  serialNumber?: string | null;
  barcode?: string | null;
  aliasCodes?: readonly string[];
}

type KeyKind =
  | 'label'
  | 'alias'
  | 'linkedLabel'
  | 'assetNo'
  | 'paddedAssetNo'
  | 'serialNumber'
  | 'compactNumber'
  | 'barcode'
  | 'sku'
  | 'itemBarcode';

/** Nearly every key has one match, which is stored without a map to save memory. */
type MatchTable = Map<string, CodeMatch | Map<string, CodeMatch>>;

const matchTypesByCollection = new Map<CollectionName, CodeMatch['type']>(
  LABEL_TYPES.map((type) => [LABEL_COLLECTIONS[type], type]),
)
  .set('retiredLabels', 'tool')
  .set('items', 'item');

const SEPARATORS = /[^A-Z\d\u00c0-\u1fff\u2c00-\uffff]+/g;
const LEADING_ZEROS_OF_NUMBERS = /(?<!\d)0+(?=\d)/g;

/**
 * Lists a normalised asset or serial number without separators, with and without leading zeros. Both are needed,
 * because "K407-0291" can be typed as "K4070291" or as "K407 291".
 */
export function listCompactKeys(code: string): string[] {
  const unpaddedCode = code.includes('0') ? code.replace(LEADING_ZEROS_OF_NUMBERS, '') : code;
  return (unpaddedCode === code ? [code] : [code, unpaddedCode]).map((key) => key.replace(SEPARATORS, ''));
}

export function stripLeadingZeros(code: string): string {
  return code[0] === '0' ? code.replace(/^0+(?=.)/, '') : code;
}

/** Returns the key of a normalised alias. A spare label of ours is keyed by its code, whatever its host. */
export function getAliasKey(code: string): string {
  const labelCode = parseLabelUrl(code)?.code;
  return labelCode && labelCodeSchema.safeParse(labelCode).success ? labelCode : code;
}

export function listBarcodeKeys(code: string, format: string | null): string[] {
  const gtins = listGtins(code, format);
  return gtins.length > 0 ? gtins : [code];
}

type KeyVisitor = (kind: KeyKind, key: string) => void;

function visitCompactKeys({ assetNo, serialNumber }: CodedRecord, visitKey: KeyVisitor): void {
  for (const code of compact([assetNo, serialNumber]).map(normalizeCode)) {
    for (const key of listCompactKeys(code)) if (key && key !== code) visitKey('compactNumber', key);
  }
}

function visitExactKeys(record: CodedRecord, visitKey: KeyVisitor): void {
  const labelCode = record.qrCode ?? record.badgeCode;
  if (labelCode) visitKey('label', normalizeCode(labelCode));
  if (record.assetNo) {
    const assetNo = normalizeCode(record.assetNo);
    const unpaddedAssetNo = stripLeadingZeros(assetNo);
    visitKey('assetNo', assetNo);
    if (unpaddedAssetNo !== assetNo) visitKey('paddedAssetNo', unpaddedAssetNo);
  }
  if (record.serialNumber) visitKey('serialNumber', normalizeCode(record.serialNumber));
  if (record.skuKey) visitKey('sku', record.skuKey);
  if (record.barcode) {
    const kind = record.skuKey === undefined ? 'barcode' : 'itemBarcode';
    for (const key of listBarcodeKeys(normalizeCode(record.barcode), null)) visitKey(kind, key);
  }
  for (const aliasCode of record.aliasCodes ?? []) {
    const alias = normalizeCode(aliasCode);
    const aliasKey = getAliasKey(alias);
    visitKey('alias', alias);
    if (aliasKey !== alias) visitKey('linkedLabel', aliasKey);
  }
}

/** Maps normalised codes to records. Updating one record costs the same at any company size. */
export class CodeIndex extends RecordIndex {
  private readonly tables: Record<KeyKind, MatchTable> = {
    label: new Map(),
    alias: new Map(),
    linkedLabel: new Map(),
    assetNo: new Map(),
    paddedAssetNo: new Map(),
    serialNumber: new Map(),
    compactNumber: new Map(),
    barcode: new Map(),
    sku: new Map(),
    itemBarcode: new Map(),
  };

  /** Compact keys are half of the build, and only inexactly typed input needs them. Its first lookup adds them. */
  private readonly keySources = [visitExactKeys];

  constructor(source: RecordSource) {
    super(source, Array.from(matchTypesByCollection.keys()));
  }

  applyChange({ collection, id, previous, current }: RecordChange): boolean {
    const type = matchTypesByCollection.get(collection);
    if (!type) return false;
    if (previous) this.removeRecord(previous);
    if (current) this.addRecord(type, current);
    // A retired tool and its label share their keys, which stay while either exists.
    else if (type === 'tool')
      this.indexRecord({ collection: collection === 'tools' ? 'retiredLabels' : 'tools', id });
    return true;
  }

  findMatches(kind: KeyKind, key: string): CodeMatch[] {
    this.completeBuild();
    if (kind === 'compactNumber' && !this.keySources.includes(visitCompactKeys)) this.addCompactKeys();
    const entry = this.tables[kind].get(key);
    if (entry instanceof Map) return Array.from(entry.values());
    return entry ? [entry] : [];
  }

  protected override indexRecord({ collection, id }: RecordKey): void {
    const type = matchTypesByCollection.get(collection);
    const record = this.source.getRecord(collection, id);
    if (type && record) this.addRecord(type, record);
  }

  private addCompactKeys(): void {
    this.keySources.push(visitCompactKeys);
    matchTypesByCollection.forEach((type, collection) => {
      for (const record of this.source.listRecords(collection))
        this.addRecord(type, record, [visitCompactKeys]);
    });
  }

  /** Adding a record a second time changes nothing. */
  private addRecord(type: CodeMatch['type'], record: CodedRecord, keySources = this.keySources): void {
    const match = { type, id: record.id };
    const addKey: KeyVisitor = (kind, key) => {
      const table = this.tables[kind];
      const entry = table.get(key);
      if (!entry) table.set(key, match);
      else if (entry instanceof Map) entry.set(match.id, match);
      else table.set(key, new Map([entry, match].map((value) => [value.id, value])));
    };
    for (const visitKeys of keySources) visitKeys(record, addKey);
  }

  private removeRecord(record: CodedRecord): void {
    const removeKey: KeyVisitor = (kind, key) => {
      const entry = this.tables[kind].get(key);
      if (entry instanceof Map) entry.delete(record.id);
      else if (entry?.id === record.id) this.tables[kind].delete(key);
    };
    for (const visitKeys of this.keySources) visitKeys(record, removeKey);
  }
}
