import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '@/console/src/import/importIssues';

import type { Cell, Sheet } from './cells';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_UNPACKED_MEGABYTES, MEGABYTE } from './limits';

/** A filled cell after column IZ (`MAX_COLUMN_COUNT`) or from row 100,000 (`MAX_LINE_COUNT`). */
const OUT_OF_RANGE_CELL = /<(?:\w+:)?c [^>]*?\br="((?:[A-Z]{3}|[J-Z][A-Z])\d+|[A-Z]+\d{6,})"[^>/]*>/;
const ZERO_PADDED_FORMAT = /formatCode="0(?:\\?-?0)+"/g;

/** Unpacks the workbook's XML. Each entry's size is checked before it is inflated. */
function unpackXmlParts(bytes: Uint8Array): string[] {
  let unpackedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * MEGABYTE)
        throw new ImportError('unpackedTooLarge', { maximum: MAX_UNPACKED_MEGABYTES });
      return /(?:worksheets\/[^/]+|styles)\.xml$/.test(name);
    },
  });
  return Object.values(parts).map((part) => strFromU8(part));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const xmlParts = unpackXmlParts(bytes);
    // The reader allocates the whole rectangle up to the last filled cell, however small the file is.
    const [address] = xmlParts.flatMap((xml) => OUT_OF_RANGE_CELL.exec(xml)?.[1] ?? []);
    if (address)
      throw new ImportError('outOfRangeCell', { address, rows: MAX_ROW_COUNT, columns: MAX_COLUMN_COUNT });
    const paddedFormats = xmlParts.flatMap((xml) => xml.match(ZERO_PADDED_FORMAT) ?? []);
    const paddedDigitCount = Math.max(0, ...paddedFormats.map((format) => format.replace(/\D/g, '').length));
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as Cell[][], paddedDigitCount }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unreadableFile');
  }
}
