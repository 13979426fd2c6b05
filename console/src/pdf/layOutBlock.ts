import { sumBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import type { PhotoVariant } from '@/domain/photos/mediaProtocol';

import type { DocumentBlock, DocumentCell, DocumentPhoto, DocumentTable } from './documentBlocks';

export interface BlockLayoutContext {
  t: TFunction;
  /** Returns a JPEG or PNG data URL, or null when the photo cannot be had. */
  loadPhoto(url: string, variant: PhotoVariant): Promise<string | null>;
}

/** Width and height in points. An original fits half of a page's width. */
const PHOTO_BOUNDS: Record<PhotoVariant, [number, number]> = { thumbnail: [44, 44], original: [250, 190] };

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: (lineIndex) => (lineIndex === 1 ? 'black' : 'lightgray'),
  vLineWidth: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

/** pdfmake drops an unbreakable row that is taller than a page, so longer cells allow rows to break. */
const MAX_UNBREAKABLE_CELL_LENGTH = 250;

async function layOutPhoto(
  { photoUrl }: DocumentPhoto,
  variant: PhotoVariant,
  { t, loadPhoto }: BlockLayoutContext,
): Promise<Content> {
  const image = photoUrl && (await loadPhoto(photoUrl, variant));
  if (image) return { image, fit: PHOTO_BOUNDS[variant] };
  return { text: t(photoUrl ? 'console.pdf.photoUnavailable' : 'console.pdf.noPhoto'), style: 'caption' };
}

async function layOutTable(
  { columns, rows, totals }: DocumentTable,
  context: BlockLayoutContext,
): Promise<Content> {
  const layOutRow = (cells: DocumentCell[], bold: boolean) =>
    Promise.all(
      columns.map(async ({ alignment }, columnIndex): Promise<Content> => {
        const cell = cells[columnIndex] ?? '';
        if (typeof cell !== 'string') return layOutPhoto(cell, 'thumbnail', context);
        return { text: cell, alignment, bold };
      }),
    );
  const headers = columns.map(({ header }) => header);
  const totalWeight = sumBy(columns, ({ weight = 1 }) => weight);
  return {
    layout: TABLE_LAYOUT,
    style: 'table',
    table: {
      headerRows: 1,
      dontBreakRows: rows
        .flat()
        .every((cell) => typeof cell !== 'string' || cell.length <= MAX_UNBREAKABLE_CELL_LENGTH),
      widths: columns.map(({ weight = 1 }) => `${(100 * weight) / totalWeight}%`),
      body: await Promise.all([
        layOutRow(headers, true),
        ...rows.map((cells) => layOutRow(cells, false)),
        ...(totals ? [layOutRow(totals, true)] : []),
      ]),
    },
  };
}

export async function layOutBlock(block: DocumentBlock, context: BlockLayoutContext): Promise<Content> {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
      return { text: block.text, style: block.type };
    case 'fields':
      return {
        style: 'paragraph',
        stack: block.fields.map(({ label, value }) => ({
          marginBottom: 3,
          columns: [
            { text: label, width: '32%', style: 'label' },
            { text: value, width: '68%' },
          ],
        })),
      };
    case 'table':
      return layOutTable(block, context);
    case 'image':
      return { style: 'paragraph', stack: [await layOutPhoto(block, 'original', context)] };
    case 'signature':
      return {
        unbreakable: true,
        marginTop: 48,
        columnGap: 24,
        columns: block.labels.map((text) => ({
          table: { widths: ['*'], body: [[{ text, style: 'caption', border: [false, true, false, false] }]] },
        })),
      };
    case 'row': {
      const contents = await Promise.all(block.blocks.map((child) => layOutBlock(child, context)));
      return {
        unbreakable: true,
        marginBottom: 8,
        columns: contents.map((content) => ({ width: `${100 / contents.length}%`, stack: [content] })),
      };
    }
  }
}
