import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';

import { ImportError } from '@/console/src/import/importIssues';

import { MAX_PADDED_UNPACKED_MEGABYTES, MAX_UNPACKED_MEGABYTES, MEGABYTE } from './limits';

/** Deflate expands at most about 1,000 times, so one chunk stays far below the limits. */
const PACKED_CHUNK_BYTE_COUNT = 16 * 1024;
/** The parts that hold sheets, their names, strings and formats. */
const DATA_PART_PATH = /^xl\/(?:worksheets\/|_rels\/)?[^/]+\.(?:xml|rels)$/;
const NAMESPACE_PREFIX = /(<\/?)\w+:/g;
const CELL_VALUE_TAG = /<(?:v|is)[ >]/;
const EMPTY_CELL = /<c\s[^<>]*(?:\/>|>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?(?:<v ?\/>|<v><\/v>)?<\/c>)/g;
const EMPTY_ROW = /<row\b[^<>]*(?:\/>|>\s*<\/row>)/g;

/** Returns a function that adds to a total, and refuses the workbook when that exceeds `maximum`. */
export function createSizeLimit(maximum: number): (size: number) => void {
  let totalSize = 0;
  return (size) => {
    totalSize += size;
    if (totalSize > maximum) throw new ImportError('unpackedTooLarge', { maximum: MAX_UNPACKED_MEGABYTES });
  };
}

function removeEmptyCells(xml: string): string {
  const hasOnlyEmptyRows = xml.startsWith('<row') && xml.endsWith('</row>') && !CELL_VALUE_TAG.test(xml);
  return hasOnlyEmptyRows
    ? ''
    : xml.replace(NAMESPACE_PREFIX, '$1').replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
}

/**
 * Returns the XML of a workbook's parts by path, without namespace prefixes. It drops empty cells while it inflates,
 * because a sheet that is formatted down to its last row has hundreds of megabytes of them.
 */
export function unpackWorkbook(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  const addInflatedSize = createSizeLimit(MAX_PADDED_UNPACKED_MEGABYTES * MEGABYTE);
  const addKeptSize = createSizeLimit(MAX_UNPACKED_MEGABYTES * MEGABYTE);

  function unpackPart(file: UnzipFile): void {
    const decoder = new TextDecoder();
    let keptXml = '';
    /** Starts at the last row that has begun. */
    let pendingXml = '';
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      addInflatedSize(chunk.length);
      const text = decoder.decode(chunk, { stream: !isFinal });
      const endIndex = isFinal ? text.length : text.lastIndexOf('<row');
      const wholeRows = endIndex === -1 ? '' : pendingXml + text.slice(0, endIndex);
      const filledRows = removeEmptyCells(wholeRows);
      addKeptSize(text.length - wholeRows.length + filledRows.length);
      keptXml += filledRows;
      pendingXml = endIndex === -1 ? pendingXml + text : text.slice(endIndex);
      if (isFinal) parts.set(file.name, keptXml);
    };
    file.start();
  }

  const unzip = new Unzip((file) => {
    if (DATA_PART_PATH.test(file.name)) unpackPart(file);
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += PACKED_CHUNK_BYTE_COUNT) {
    const endOffset = offset + PACKED_CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return parts;
}
