import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { createCompanyArchive } from './companyArchive';
import { unescapeCell } from './csvCells';
import { formatCsv } from './formatCsv';

function exportCell(value) {
  return Papa.parse(formatCsv([['first', value]]), { delimiter: ',', newline: '\r\n' }).data[0][1];
}

test.each([
  '=1+1',
  '=A1\nB',
  ' =A1',
  '+1',
  '-1',
  '@SUM(A1)',
  '00731',
  '412345006782',
  '12E4',
  '3/4',
  'MAR-12',
  '1.50',
])('the text %j stays text in a spreadsheet', (text) => expect(exportCell(text)).toBe(`'${text}`));

test.each([-1.5, 'TL-0417', '2027-01-07', '3/4" EMT'])('the value %j is exported as it is', (value) =>
  expect(exportCell(value)).toBe(String(value)),
);

test('an import undoes the escaping of any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'\'=+-@01E/ \n",añ') });
  fc.assert(
    fc.property(textArbitrary, (text) => unescapeCell(exportCell(text)) === text),
    { seed: 1, numRuns: 1000 },
  );
});

test('the archive has history from the server and no server-only collection', async () => {
  const company = createTestCompany();
  addTool(company, { name: '=cmd' });
  const fetchCollection = async (_user, collection) => [{ id: `old-${collection}` }];
  const files = unzipSync(
    await createCompanyArchive(company, company.getRecord('users', 'manager'), fetchCollection),
  );

  expect(strFromU8(files['csv/tools.csv'])).toContain(`"'=cmd"`);
  expect(JSON.parse(strFromU8(files['json/tools.json']))).toEqual(company.listRecords('tools'));
  expect(strFromU8(files['csv/transferLines.csv'])).toContain('old-transferLines');
  expect(Object.keys(files).join()).not.toMatch(/seenEvents|signInAddresses|queuedEmails/);
});
