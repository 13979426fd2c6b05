import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readTable } from './readTable';

const TABLE = [
  ['Asset number', 'Name'],
  [7, 'Drill'],
];

async function readCells(bytes, fileName = 'a.xlsx') {
  return (await readTable(bytes, fileName, 'tools', {})).rows.map((row) => row.cells);
}

/** Returns a workbook of `data` with `rowsXml` after its rows. */
async function appendRows(data, rowsXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(await writeExcelFile(data).toBuffer());
  const xml = strFromU8(parts[path]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 });
}

function repeatRows(firstNumber, count, formatCells) {
  const numbers = Array.from({ length: count }, (_value, index) => firstNumber + index);
  return numbers.map((number) => `<row r="${number}">${formatCells(number)}</row>`).join('');
}

test('Windows text with a dash between two words', async () => {
  expect(await readCells(iconv.encode('Tool #,Name\n1,Hammer–drill', 'win1252'), 'a.csv')).toEqual([
    ['1', 'Hammer–drill'],
  ]);
});

test('empty rows down to the end of the sheet count toward no limit', async () => {
  expect(
    await readCells(strToU8(`Tool #,Name,Kit\r\n7,Drill,\r\n${',,\r\n'.repeat(1_048_574)}`), 'a.csv'),
  ).toEqual([['7', 'Drill', '']]);
  const emptyRows = repeatRows(
    1_040_000,
    8577,
    (number) => `<c r="A${number}" s="0"/><c r="XFD${number}" t="str"><f>""</f><v></v></c>`,
  );
  expect(await readCells(await appendRows(TABLE, `<row r="200000" ht="15"/>${emptyRows}`))).toEqual([
    [7, 'Drill'],
  ]);
});

test('only the cells that have a padded format get its zeros', async () => {
  const sheets = [
    { sheet: 'Addresses', data: [['ZIP'], [{ value: 2134, format: '00000' }]] },
    {
      sheet: 'Tools',
      data: [
        ...TABLE,
        [{ value: 731, format: '000\\-00' }, 'Saw'],
        [{ value: 1234, format: '000' }, 'Level'],
      ],
    },
  ];
  expect(await readCells(await writeExcelFile(sheets).toBuffer())).toEqual([
    [7, 'Drill'],
    ['007-31', 'Saw'],
    ['1234', 'Level'],
  ]);
});

test('a merged cell fills its rows, but not its columns or a row that has nothing else', async () => {
  const data = [
    ['Place', 'Name'],
    [{ value: 'SAWS', columnSpan: 2 }, null],
    [{ value: 'Van 1', rowSpan: 3 }, 'Band saw'],
    [null, 'Jigsaw'],
    [null, null],
    [null, 'Level'],
  ];
  const bytes = await writeExcelFile([
    { sheet: 'Cover', data: [['2027']] },
    { sheet: 'Tools', data },
  ]).toBuffer();
  expect(await readCells(bytes)).toEqual([
    ['SAWS', null],
    ['Van 1', 'Band saw'],
    ['Van 1', 'Jigsaw'],
    [null, 'Level'],
  ]);
});

test.each([
  ['unpackedTooLarge', repeatRows(2, 4000, (number) => `<c r="A${number}" t="s"><v>0</v></c>`)],
  ['outOfRangeCell', '<row r="999999999"><c r="A2"><v>1</v></c></row>'],
])('a small workbook that expands hugely is refused with %s', async (code, rowsXml) => {
  await expect(readCells(await appendRows([['x'.repeat(30_000)]], rowsXml))).rejects.toMatchObject({
    issue: { code },
  });
});
