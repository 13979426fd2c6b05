import pdfMake from 'pdfmake';
import type { StyleDictionary } from 'pdfmake/interfaces';

import type { PaperSize, PrintableDocument } from './documentBlocks';
import { layOutBlock, type BlockLayoutContext } from './layOutBlock';

const PAGE_MARGIN = 44;

const DOCUMENT_STYLES: StyleDictionary = {
  title: { fontSize: 20, bold: true, marginTop: 4, marginBottom: 14 },
  heading: { fontSize: 13, bold: true, marginTop: 10, marginBottom: 6 },
  paragraph: { marginBottom: 8 },
  table: { fontSize: 9, marginBottom: 12 },
  label: { color: 'dimgray' },
  caption: { fontSize: 8, color: 'dimgray' },
};

export interface DocumentPdfOptions extends BlockLayoutContext {
  companyName: string;
  dateText: string;
  paperSize: PaperSize;
  /** Absolute URLs, or names in pdfmake's virtual file system. */
  fontSources: Record<'normal' | 'bold', string>;
}

export async function createDocumentPdf(
  { title, blocks }: PrintableDocument,
  { companyName, dateText, paperSize, fontSources, ...context }: DocumentPdfOptions,
): Promise<Uint8Array> {
  const contents = await Promise.all(blocks.map((block) => layOutBlock(block, context)));
  pdfMake.setFonts({ body: fontSources });
  return pdfMake
    .createPdf({
      info: { title, author: companyName },
      pageSize: paperSize,
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 12],
      defaultStyle: { font: 'body', fontSize: 10 },
      styles: DOCUMENT_STYLES,
      content: [
        {
          columns: [
            { text: companyName, bold: true, width: '75%' },
            { text: dateText, style: 'label', alignment: 'right' },
          ],
        },
        { text: title, style: 'title' },
        ...contents,
      ],
      footer: (pageNumber, pageCount) => ({
        style: 'caption',
        margin: [PAGE_MARGIN, 14],
        columns: [
          { text: `${companyName} · ${title}`, width: '80%' },
          { text: context.t('console.pdf.pageNumber', { pageNumber, pageCount }), alignment: 'right' },
        ],
      }),
    })
    .getBuffer();
}
