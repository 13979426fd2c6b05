import { attempt, uniqBy } from 'es-toolkit';

import { RecordStore } from '@/domain/records/RecordStore';

import {
  CodeIndex,
  getAliasKey,
  listBarcodeKeys,
  listCompactKeys,
  stripLeadingZeros,
  type CodedRecord,
  type CodeMatch,
} from './CodeIndex';
import { listGarbledLabels } from './keyboardLayouts';
import {
  correctTypedLabelCode,
  LABEL_CODE_LENGTH,
  LABEL_COLLECTIONS,
  parseLabelUrl,
  type LabelType,
} from './labelCodes';
import { normalizeCode } from './normalizeCode';

export { CodeIndex, type CodeMatch };

/** Above the 7,089 characters that the largest QR code holds. */
const MAX_SCAN_LENGTH = 8000;
/** The URL paths of other trackers that end in an asset number. Their other paths end in database IDs. */
const ASSET_TAG_URL = /^HTTPS?:\/\/[^/?#]+(?:\/[^?#]*?)?\/(?:HT|HARDWARE\/BYTAG|A)\/([^?#]+?)\/?(?:[?#]|$)/;

export interface Scan {
  text: string;
  /** The barcode type that expo-camera reports; null for typed or keyboard input. */
  format: string | null;
}

/** Returns the complete index of `records` that are in no view. */
export function buildCodeIndex(
  records: Partial<Record<(typeof LABEL_COLLECTIONS)[LabelType], readonly CodedRecord[]>>,
): CodeIndex {
  const store = new RecordStore();
  for (const collection of Object.values(LABEL_COLLECTIONS))
    store.loadRecords(collection, records[collection] ?? []);
  const codeIndex = new CodeIndex(store);
  codeIndex.completeBuild();
  return codeIndex;
}

function findByLabel(codeIndex: CodeIndex, code: string): CodeMatch[] {
  const label = parseLabelUrl(code);
  return codeIndex
    .findMatches('label', label?.code ?? code)
    .filter((match) => !label || match.type === label.type);
}

/** Returns the asset number in another tracker's label URL, or else the normalised `code` itself. */
export function extractAssetNo(code: string): string {
  const encodedTag = ASSET_TAG_URL.exec(code)?.[1];
  if (!encodedTag) return code;
  const [, tag] = attempt(() => decodeURIComponent(encodedTag));
  return normalizeCode(tag ?? encodedTag);
}

function findByUnpaddedAssetNo(codeIndex: CodeIndex, assetNo: string): CodeMatch[] {
  const key = stripLeadingZeros(assetNo);
  const matches = [...codeIndex.findMatches('assetNo', key), ...codeIndex.findMatches('paddedAssetNo', key)];
  return matches.length === 1 ? matches : [];
}

/** Finds the record that has `labelCode` on its own label or on a linked spare. */
function findByLabelCode(codeIndex: CodeIndex, labelCode: string): CodeMatch[] {
  const spareMatches =
    labelCode.length === LABEL_CODE_LENGTH ? codeIndex.findMatches('alias', labelCode) : [];
  return [...codeIndex.findMatches('label', labelCode), ...spareMatches];
}

function findByCompactNumber(codeIndex: CodeIndex, code: string): CodeMatch[] {
  const matches = listCompactKeys(code).flatMap((key) =>
    (['assetNo', 'serialNumber', 'compactNumber'] as const).flatMap((kind) =>
      codeIndex.findMatches(kind, key),
    ),
  );
  return matches.every((match) => match.id === matches[0]?.id) ? matches : [];
}

/** Returns the records that `scan` names. Several matches need the user's choice. Never throws. */
export function resolveCode(codeIndex: CodeIndex, scan: Scan): CodeMatch[] {
  const code = scan.text.length > MAX_SCAN_LENGTH ? '' : normalizeCode(scan.text);
  if (!code) return [];
  const assetNo = extractAssetNo(code);
  const lookups = [
    () => findByLabel(codeIndex, code),
    () => codeIndex.findMatches('alias', code),
    () => codeIndex.findMatches('assetNo', assetNo),
    // An inexact asset number and another tool's exact serial number are equally likely, so both are offered.
    () => [...findByUnpaddedAssetNo(codeIndex, assetNo), ...codeIndex.findMatches('serialNumber', code)],
    () => listBarcodeKeys(code, scan.format).flatMap((key) => codeIndex.findMatches('barcode', key)),
    // The inexact forms of our own labels come last, so that they never hide another tool's exact number.
    () => codeIndex.findMatches('linkedLabel', getAliasKey(code)),
    () => codeIndex.findMatches('alias', getAliasKey(code)),
    // Adding an item never changes which tool a scan opens.
    () => codeIndex.findMatches('sku', code),
    () => listBarcodeKeys(code, scan.format).flatMap((key) => codeIndex.findMatches('itemBarcode', key)),
  ];
  const keyboardLookups = [
    () => findByLabelCode(codeIndex, correctTypedLabelCode(code)),
    () => listGarbledLabels(code).flatMap((label) => findByLabelCode(codeIndex, label.code)),
    () => findByCompactNumber(codeIndex, code),
  ];
  for (const findMatches of scan.format ? lookups : [...lookups, ...keyboardLookups]) {
    const matches = findMatches();
    if (matches.length > 0) return uniqBy(matches, (match) => match.id);
  }
  return [];
}
