import { expect, test } from 'vitest';

import { createPageChoices, pageChoicesSchema } from './pageChoices';
import { assertCompletePdf } from './pdfFile';

const PDF = {
  fileName: 'Clinic.pdf',
  pages: ['E-101', 'E-102', '3'].map((label, index) => ({
    label,
    pageNumber: index + 1,
    pageKey: `key-${index + 1}`,
  })),
};
const SHEETS = [
  { id: 'first', title: 'Renamed', pageKey: 'key-1' },
  { id: 'second', title: 'e-102', pageKey: 'other' },
].map((sheet) => ({ ...sheet, imageUrl: 'media:/image', pendingPhotos: [], earlierRevisions: [] }));

test('skips a page that was added, and offers a page with a sheet’s title as its revision', () => {
  expect(createPageChoices(PDF, SHEETS)).toMatchObject([
    { isChosen: false },
    { isChosen: true, sheetId: 'second' },
    { isChosen: true, sheetId: null, title: 'Clinic 3' },
  ]);
  expect(createPageChoices(PDF, [SHEETS[1]], SHEETS[1]).map(({ isChosen }) => isChosen)).toEqual([
    false,
    true,
    false,
  ]);
});

test('two pages cannot revise one sheet', () => {
  const choices = createPageChoices(PDF, SHEETS).map((choice) => ({ ...choice, sheetId: 'second' }));
  const { error } = pageChoicesSchema.safeParse({ revisionDate: '2027-01-05', choices });
  expect(error.issues.map(({ path }) => path.join('.'))).toEqual(['choices.1.sheetId', 'choices.2.sheetId']);
});

test('refuses a truncated file, and a large one without reading it', async () => {
  await expect(assertCompletePdf(new Blob(['%PDF-1.7 1 0 obj']))).rejects.toMatchObject({ code: 'damaged' });
  await expect(assertCompletePdf({ size: 301 * 1024 * 1024 })).rejects.toMatchObject({ code: 'tooLarge' });
});
