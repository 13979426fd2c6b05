import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { createCompanyArchive } from './companyArchive';
import { createWorkbook } from './createWorkbook';
import { unescapeCell } from './csvCells';
import { formatCsv, formatTableCsv } from './formatCsv';

function exportCell(value) {
  return Papa.parse(formatCsv([['first', value]]), { delimiter: ',', newline: '\r\n' }).data[0][1];
}

const FORMULA_TEXTS = ['=1+1', '=A1\nB', ' =A1', '+A1', '-1+A1', '@SUM(A1)', '="007"'];
const NUMERIC_TEXTS = [
  '00731',
  '412345006782',
  '12E4',
  '3/4',
  'MAR-12',
  '1.50',
  '+15555550100',
  '1,299',
  '50%',
  '10:30',
  'TRUE',
  '-1',
];

test.each(FORMULA_TEXTS)('CSV keeps a spreadsheet from running %j', (text) =>
  expect(exportCell(text)).toBe(`'${text}`),
);

test.each(NUMERIC_TEXTS)('CSV has %j as a string constant', (text) =>
  expect(exportCell(text)).toBe(`="${text}"`),
);

test.each(NUMERIC_TEXTS)('%j of a release 1.0.0 export is unescaped', (text) =>
  expect(unescapeCell(`'${text}`)).toBe(text),
);

test('CSV quotes text that another delimiter would split into a formula', () => {
  expect(formatCsv([['a;=1+1', 'b\t=1+1']])).toContain('"a;=1+1","b\t=1+1"');
});

const TYPED_COLUMNS = Object.entries({
  text: '00731',
  number: -1.5,
  money: 129_901,
  calendarDate: '2026-12-02',
  timestamp: new Date(2026, 6, 1, 22, 30).getTime(),
}).map(([type, value]) => ({ header: type, type, getValue: (isFilled) => (isFilled ? value : null) }));

test('a workbook has typed cells, with times in the local time zone', async () => {
  const [{ data }] = await readXlsxFile(await createWorkbook(TYPED_COLUMNS, [false, true]));
  expect(data).toEqual([
    ['text', 'number', 'money', 'calendarDate', 'timestamp'],
    [null, null, null, null, null],
    ['00731', -1.5, 1299.01, new Date('2026-12-02T00:00Z'), new Date('2026-07-01T22:30Z')],
  ]);
});

test('CSV has the same typed values', () => {
  expect(formatTableCsv(TYPED_COLUMNS, [true])).toContain(
    '"=""00731""",-1.5,1299.01,2026-12-02,2026-07-01 22:30:00',
  );
});

test('text in a workbook is never a formula, and an import reads it unchanged', async () => {
  const texts = [...FORMULA_TEXTS, ...NUMERIC_TEXTS, "'007", '<b>&'];
  const bytes = await createWorkbook([{ header: '=A2', getValue: (text) => text }], texts);
  const [{ data }] = await readXlsxFile(bytes, { trim: false });
  expect(data.flat().map(unescapeCell)).toEqual(['=A2', ...texts]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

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

  expect(strFromU8(files['csv/tools.csv'])).toContain(",'=cmd,");
  expect((await readXlsxFile(files['xlsx/tools.xlsx']))[0].data[1]).toEqual(
    expect.arrayContaining(['=cmd', expect.any(Date)]),
  );
  expect(JSON.parse(strFromU8(files['json/tools.json']))).toEqual(company.listRecords('tools'));
  expect(strFromU8(files['csv/transferLines.csv'])).toContain('old-transferLines');
  expect(Object.keys(files).join()).not.toMatch(/seenEvents|signInAddresses|queuedEmails/);
});
