import { range } from 'es-toolkit';
import execa from 'execa';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createTestPdf } from '@/tests/support/documentPdf';
import { extractPdfText } from '@/tests/support/extractPdfText';

import { getPaperSize } from './documentBlocks';

const createPdf = (blocks, options?) => createTestPdf({ title: 'Holdings', blocks }, options);

test('a long table repeats its header on numbered pages and ends with its totals', async () => {
  const rows = range(90).map((index) => [`SN-${index}-Nguyễn`, '$1.00']);
  const columns = [{ header: 'Serial' }, { header: 'Value', alignment: 'right' }];
  const text = await extractPdfText(
    await createPdf([
      { type: 'table', columns, rows, totals: ['Total', '$90.00'] },
      { type: 'signature', labels: ['Signature', 'Date'] },
    ]),
  );
  const pages = text.split('\f').slice(0, -1);
  expect(pages).toHaveLength(3);
  for (const [index, page] of pages.entries())
    expect(page).toMatch(new RegExp(`Serial +Value.*Eléctrica Muñoz.*Page ${index + 1} of 3`, 's'));
  for (const [serial] of rows) expect(text).toContain(serial);
  expect(pages[2]).toMatch(/Total +\$90\.00.*Signature +Date/s);
});

test('no text is lost from a word wider than its column or a row taller than a page', async () => {
  const columns = [{ header: 'a' }, { header: 'b', weight: 6 }];
  const text = await extractPdfText(
    await createPdf([
      { type: 'table', columns, rows: [['W'.repeat(700), 'X'.repeat(120)]] },
      { type: 'fields', fields: [{ label: 'Case', value: 'Q'.repeat(120) }] },
    ]),
  );
  expect([/W/g, /X/g, /Q/g].map((pattern) => text.match(pattern).length)).toEqual([700, 120, 120]);
});

test('photos are embedded, and a missing one is stated', async () => {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const dataUrl = `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString('base64')}`;
  const rows = ['stored', 'deleted', null].map((photoUrl) => [{ photoUrl }]);
  const input = await createPdf(
    [
      { type: 'table', columns: [{ header: 'Picture' }], rows },
      { type: 'row', blocks: [{ type: 'image', photoUrl: 'stored' }] },
    ],
    { loadPhoto: async (url) => (url === 'stored' ? dataUrl : null) },
  );
  expect(await extractPdfText(input)).toMatch(/Photo unavailable\s+No photo/);
  expect(
    (await execa('pdfimages', ['-list', '-'], { input: Buffer.from(input) })).stdout.match(/jpeg/g),
  ).toHaveLength(2);
});

test.each([
  ['USD', 612],
  ['EUR', 595.28],
])('a company that uses %s gets pages %d points wide', async (currency, width) => {
  const pdf = await PDFDocument.load(await createPdf([], { paperSize: getPaperSize(currency) }));
  expect(pdf.getPage(0).getWidth()).toBe(width);
});
