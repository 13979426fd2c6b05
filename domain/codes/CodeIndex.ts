import { listGtins } from './gtin';
import { parseLabelUrl, type LabelType } from './labelCodes';
import { normalizeCode } from './normalizeCode';

export interface CodeMatch {
  type: LabelType;
  id: string;
}

/** The fields of a tool, bin, kit or user that a scan can match. */
export interface CodedRecord {
  id: string;
  qrCode?: string;
  badgeCode?: string;
  assetNo?: string;
  serialNumber?: string | null;
  barcode?: string | null;
  aliasCodes?: readonly string[];
}

export type KeyKind = 'label' | 'alias' | 'assetNo' | 'unpaddedAssetNo' | 'serialNumber' | 'barcode';

export function stripLeadingZeros(code: string): string {
  return code.replace(/^0+(?=.)/, '');
}

/** Returns the key of a normalised alias. A spare label of ours is keyed by its code, whatever its host. */
export function getAliasKey(code: string): string {
  return parseLabelUrl(code)?.code ?? code;
}

export function listBarcodeKeys(code: string, format: string | null): string[] {
  const gtins = listGtins(code, format);
  return gtins.length > 0 ? gtins : [code];
}

function listIndexKeys(record: CodedRecord): string[] {
  const keys: `${KeyKind}:${string}`[] = [];
  const labelCode = record.qrCode ?? record.badgeCode;
  if (labelCode) keys.push(`label:${normalizeCode(labelCode)}`);
  if (record.assetNo) {
    const assetNo = normalizeCode(record.assetNo);
    keys.push(`assetNo:${assetNo}`, `unpaddedAssetNo:${stripLeadingZeros(assetNo)}`);
  }
  if (record.serialNumber) keys.push(`serialNumber:${normalizeCode(record.serialNumber)}`);
  if (record.barcode) {
    for (const key of listBarcodeKeys(normalizeCode(record.barcode), null)) keys.push(`barcode:${key}`);
  }
  for (const alias of record.aliasCodes ?? []) keys.push(`alias:${getAliasKey(normalizeCode(alias))}`);
  return keys;
}

/** Maps normalised codes to records. Updating one record costs the same at any company size. */
export class CodeIndex {
  private readonly matchesByKey = new Map<string, CodeMatch | Map<string, CodeMatch>>();

  addRecord(type: LabelType, record: CodedRecord): void {
    const match = { type, id: record.id };
    for (const key of listIndexKeys(record)) {
      const entry = this.matchesByKey.get(key);
      // Nearly every key has one match, which is stored without a map to save memory.
      if (!entry) this.matchesByKey.set(key, match);
      else if (entry instanceof Map) entry.set(match.id, match);
      else this.matchesByKey.set(key, new Map([entry, match].map((value) => [value.id, value])));
    }
  }

  removeRecord(record: CodedRecord): void {
    for (const key of listIndexKeys(record)) {
      const entry = this.matchesByKey.get(key);
      if (entry instanceof Map) entry.delete(record.id);
      else if (entry?.id === record.id) this.matchesByKey.delete(key);
    }
  }

  findMatches(kind: KeyKind, code: string): CodeMatch[] {
    const entry = this.matchesByKey.get(`${kind}:${code}`);
    if (entry instanceof Map) return Array.from(entry.values());
    return entry ? [entry] : [];
  }
}
