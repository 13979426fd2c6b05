import { readFileSync } from 'node:fs';

import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';

import { classifyScannedCode } from '@/domain/tools/toolCodes';
import { extractPdfText } from '@/tests/support/extractPdfText';
import { addBin } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, getLabelUrl } from '@/tests/support/testCompany';

import { createLabelPdf } from './createLabelPdf';
import { listLabelContents } from './labelContents';
import { getLabelOrigin, LABEL_LAYOUTS } from './labelLayouts';
import { createSpareLabels } from './spareLabels';

const fontFiles = {
  regular: readFileSync('node_modules/dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: readFileSync('node_modules/dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

function createToolPdf(names, layout, firstPositionIndex = 0) {
  const company = createTestCompany();
  for (const name of names) addTool(company, { name });
  const labels = listLabelContents(company, 'tool', null, 'tools.example.com');
  return createLabelPdf(labels, { layout, firstPositionIndex, companyName: 'Eléctrica Muñoz', fontFiles });
}

test('labels lie where the sheets have them', () => {
  expect([0, 29].map((index) => getLabelOrigin(LABEL_LAYOUTS.avery5160, index))).toEqual([
    { x: 13.5, y: 684 },
    { x: 409.5, y: 36 },
  ]);
  const { x, y } = getLabelOrigin(LABEL_LAYOUTS.averyL7160, 18);
  expect([x, y].map((points) => ((points / 72) * 25.4).toFixed(2))).toEqual(['7.21', '15.15']);
});

test.each([
  ['avery5160', 27, 1],
  ['avery5160', 28, 2],
  ['averyL7160', 20, 2],
  ['roll', 0, 3],
])('three labels on %s from index %i take %i pages', async (layoutName, firstPositionIndex, pageCount) => {
  const bytes = await createToolPdf(['A', 'B', 'C'], LABEL_LAYOUTS[layoutName], firstPositionIndex);
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(pageCount);
});

test('names in any script print inside their label', async () => {
  const printedNames = ['Peña ½” Nguyễn', 'Дрель Ωμέγα'];
  const names = [...printedNames, '电钻 ड्रिल 👩‍🔧', 'مثقاب מקדחה', 'W'.repeat(120), 'a\u0000\nb '.repeat(24)];
  const markup = await extractPdfText(await createToolPdf(names, LABEL_LAYOUTS.roll), '-bbox');
  const words = [...markup.matchAll(/xMax="([\d.]+)" yMax="([\d.]+)">(.*?)</g)];

  for (const text of [...printedNames, '□□', 'Eléctrica Muñoz'])
    expect(words.map((word) => word[3]).join(' ')).toContain(text);
  expect(Math.max(...words.map((word) => word[1]))).toBeLessThan(LABEL_LAYOUTS.roll.labelWidth);
  expect(Math.max(...words.map((word) => word[2]))).toBeLessThan(LABEL_LAYOUTS.roll.labelHeight);
});

test('spare labels never repeat, and the app takes each for the code that it shows', () => {
  const labels = [30, 30].flatMap((labelCount) => createSpareLabels(labelCount, 'tools.example.com'));
  expect(new Set(labels.map(({ url }) => url)).size).toBe(60);
  for (const { url, identifier } of labels)
    expect(classifyScannedCode(url)).toMatchObject({ kind: 'label', code: identifier });
});

test('a place includes its areas, and each type has its own link', () => {
  const company = createTestCompany();
  const kit = company.addRecord('kits', { id: 'kit', name: 'Kit', qrCode: company.createLabelCode() });
  const tool = addTool(company, { expectedPlaceId: 'tool-crib', kitId: kit.id });
  addTool(company, { expectedPlaceId: 'jobsite' });
  addTool(company, { status: 'retired' });
  const bin = addBin(company);
  const listUrls = (type, placeId) =>
    listLabelContents(company, type, placeId, 'tools.example.com').map(({ url }) => url);

  for (const [type, record] of Object.entries({ tool, bin, kit }))
    expect(listUrls(type, 'main-warehouse')).toEqual([getLabelUrl(type, record)]);
  expect(listUrls('kit', 'jobsite')).toEqual([]);
  expect(listUrls('user', null)).toContain(getLabelUrl('user', company.getRecord('users', 'crew')));
});
