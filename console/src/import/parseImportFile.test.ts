import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { consoleI18n } from '@/console/src/locales/i18n';
import { parseText } from '@/tests/support/importFiles';

import { listImportFields } from './columns/columnNames';
import { suggestMapping } from './columns/mapColumns';
import { parseImportFile } from './parseImportFile';
import { formatTemplate } from './templates';

const TABLE = [
  ['SKU', 'Nombre', 'Unidad', 'Cantidad', 'Mínimo', 'Ubicación'],
  ['W-12', 'Cable, rojo', 'm', 1150.5, 2.5, 'Almacén Norte'],
  ['00731', 'Tubo EMT 3/4"', 'pza', 40, 10, 'Almacén Norte'],
];
const EXPECTED_ITEMS = [
  { sku: 'W-12', name: 'Cable, rojo', unit: 'm', quantity: 1150.5, minQty: 2.5, placeName: 'Almacén Norte' },
  { sku: '00731', name: 'Tubo EMT 3/4"', unit: 'pza', quantity: 40, minQty: 10, placeName: 'Almacén Norte' },
];
const CLEAN_TEXT = Papa.unparse(TABLE, { newline: '\n' });
const SEMICOLON_TEXT = Papa.unparse(TABLE, { delimiter: ';' }).replaceAll('.5', ',5');

async function parseWorkbook(recordType, sheets, options) {
  return parseImportFile(await writeExcelFile(sheets).toBuffer(), 'FILE.XLSX', recordType, options);
}

function listErrors({ errors }) {
  return errors.map(({ rowNumber, code }) => `${rowNumber} ${code}`);
}

describe('a file as people save it equals the clean one', () => {
  test.each(
    Object.entries({
      clean: CLEAN_TEXT,
      'semicolons and decimal commas': SEMICOLON_TEXT,
      'thousands points': SEMICOLON_TEXT.replace('1150', '1.150'),
      'thousands commas': CLEAN_TEXT.replace('1150.5', '"1,150.5"'),
      'no-break spaces': SEMICOLON_TEXT.replace('1150', '1\u00a0150').replace('Tubo ', 'Tubo\u00a0'),
      tabs: Papa.unparse(TABLE, { delimiter: '\t' }),
      'byte-order mark': `\ufeff${CLEAN_TEXT}`,
      'Windows-1252': iconv.encode(CLEAN_TEXT, 'win1252'),
      'UTF-16': iconv.encode(Papa.unparse(TABLE, { delimiter: '\t' }), 'utf16'),
      'decomposed accents': CLEAN_TEXT.normalize('NFD'),
      CRLF: CLEAN_TEXT.replaceAll('\n', '\r\n'),
      CR: CLEAN_TEXT.replaceAll('\n', '\r'),
      'mixed line ends': CLEAN_TEXT.replace('\n', '\r\n'),
      title: `Inventario, bodega, enero\nNombre;Ana\n\n${SEMICOLON_TEXT}`,
      'separator line': `sep=;\n${SEMICOLON_TEXT}`,
      'blank rows': `${SEMICOLON_TEXT.replace('00731', ';;;;;\n  \n00731')}\n\n`,
      'a repeated header, a rule and totals': `${CLEAN_TEXT}\n${TABLE[0]}\n=====\n,Total,,1190.5,,`,
      'unquoted inch mark': CLEAN_TEXT.replace('"Tubo EMT 3/4"""', 'Tubo EMT 3/4"'),
      'place in another spelling': CLEAN_TEXT.replace(/Almacén Norte$/, 'almacen  norte '),
      'reversed columns': Papa.unparse(TABLE.map((cells) => cells.toReversed())),
    }),
  )('%s', async (_name, content) => {
    expect(await parseText('items', content)).toMatchObject({ rows: EXPECTED_ITEMS, errors: [] });
  });

  test('a workbook whose data is on the second sheet, below a title', async () => {
    const sheets = [
      { sheet: 'Notes', data: [['Counted in January']] },
      { sheet: 'Stock', data: [['Inventario'], [], ...TABLE] },
    ];
    const { rows, layout } = await parseWorkbook('items', sheets);
    expect(rows).toMatchObject(EXPECTED_ITEMS);
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 5]);
    expect(layout).toMatchObject({ sheetName: 'Stock', sheetNames: ['Notes', 'Stock'] });
  });

  test('a title above rows that all have decimal commas', async () => {
    const lines = Array.from({ length: 12 }, (_value, index) => `Item ${index};1,5;2,5;m;Yard;S${index}`);
    const { rows } = await parseText('items', `Stock\nName;Qty;Min;Unit;Place;SKU\n${lines.join('\n')}`);
    expect(rows.map((row) => row.quantity)).toEqual(lines.map(() => 1.5));
  });

  test.each(['macintosh', 'cp850'])('%s offers the choice of encoding', async (encoding) => {
    const bytes = iconv.encode(CLEAN_TEXT, encoding);
    expect((await parseText('items', bytes)).layout.hasLegacyEncoding).toBe(true);
    expect((await parseText('items', bytes, { encoding })).rows).toMatchObject(EXPECTED_ITEMS);
  });
});

describe('doubtful input names its row and cause', () => {
  test('a number that can have decimals or thousands needs evidence or a choice', async () => {
    const text = 'Name;Quantity\nWire;1.250';
    const readQuantity = async (...parameters) => (await parseText('items', ...parameters)).rows[0].quantity;
    expect((await parseText('items', text)).errors).toMatchObject([
      {
        rowNumber: 2,
        message: 'Quantity: “1.250” can have decimals or thousands. Choose the number format.',
      },
    ]);
    expect(await readQuantity(text, { decimalSeparator: 'point' })).toBe(1.25);
    expect(await readQuantity(`${text}\nTape;2,5`)).toBe(1250);
    expect(listErrors(await parseText('items', `${text}\nTape;2,5\nPipe;2.5`))).toEqual([
      '2 ambiguousNumber',
    ]);
  });

  test.each([
    [
      'items',
      'Name,Qty\nWire,about 5\nTape,-1\nPipe,0.0001\nNut,#REF!',
      ['2 notNumber', '3 invalidQuantity', '4 invalidQuantity', '5 formulaError'],
    ],
    ['items', 'Name,Unit,Qty\nCable, red,m,\nTape,ea,1', ['2 tooManyCells']],
    ['items', 'Name,Qty,Qty\nWire,1,2', ['null repeatedColumn']],
    [
      'tools',
      'Name,Asset no.,Place,Kit\nDrill,a-1\n\nSaw,A-1 \n,,Yard,Box',
      ['4 duplicateRow', '5 missingName'],
    ],
    ['tools', `Name,Barcode\nDrill,4.12345E+11\n${'x'.repeat(121)},`, ['2 roundedNumber', '3 tooLong']],
    ['tools', 'Name,Place\nDrill,Yard\n"Saw,Yard\nLevel,Yard', ['3 unbalancedQuote']],
    ['tools', 'Gadget,Kind\nDrill,Tool\nSaw,Tool', ['null noNameColumn']],
    ['tools', 'Tag,Gadget\nA-1,Drill', ['null noNameColumn']],
    ['tools', 'Name,Place\n', ['null noRows']],
    ['tools', '', ['null noRows']],
    ['users', 'Name,Email,Phone\nAna,ana@,\nBo,,555', ['2 invalidEmail', '3 invalidPhone']],
  ])('%s: %j', async (recordType, text, expectedErrors) => {
    expect(listErrors(await parseText(recordType, text))).toEqual(expectedErrors);
  });

  test('workbook cells whose stored value is not what the sheet shows', async () => {
    const file = await parseWorkbook('tools', [
      ['Name', 'Asset number'],
      ['Drill', { value: new Date(Date.UTC(2027, 2, 4)), format: 'm-d' }],
      ['Saw', { value: 731, format: '00000' }],
      ['Level', '00732'],
    ]);
    expect(listErrors(file)).toEqual(['2 dateCell']);
    expect(file.rows).toMatchObject([{ assetNo: '00731' }, { assetNo: '00732' }]);
  });

  test('files past a limit or in another format', async () => {
    const parts = unzipSync(await writeExcelFile(TABLE).toBuffer());
    const replaceSheet = (content) =>
      zipSync({ ...parts, 'xl/worksheets/sheet1.xml': content }, { level: 1 });
    const outOfRangeCell =
      '<worksheet><sheetData><row r="9"><c r="XFD9"><v>1</v></c></row></sheetData></worksheet>';
    for (const [bytes, fileName, code] of [
      [new Uint8Array(20 * 2 ** 20 + 1), 'a.csv', 'fileTooLarge'],
      [replaceSheet(new Uint8Array(100 * 2 ** 20)), 'a.xlsx', 'unpackedTooLarge'],
      [replaceSheet(strToU8(outOfRangeCell)), 'a.xlsx', 'outOfRangeCell'],
      [strToU8(`Name\n${'Drill\n'.repeat(50_001)}`), 'a.csv', 'tooManyRows'],
      [strToU8(CLEAN_TEXT), 'a.xlsx', 'unreadableFile'],
      [strToU8(CLEAN_TEXT), 'a.xls', 'unsupportedFile'],
    ])
      expect(listErrors(await parseImportFile(bytes, fileName, 'tools'))).toEqual([`null ${code}`]);
  });
});

describe('columns', () => {
  const expectedTool = { name: 'Drill', assetNo: 'A-1', serialNumber: 'S1', placeName: 'Yard › Cage' };

  test.each(
    Object.entries({
      'Snipe-IT':
        'ID,Asset Name,Asset Tag,Model,Serial,Location,Checkout Location\n7,,A-1,Drill,S1,Office,Yard > Cage',
      Shelf:
        'id,sequentialId,title,description,location,"cf: Serial number,type:text"\nx1,A-1,Drill,Red,Yard > Cage,S1',
      Homebox: 'HB.location,HB.asset_id,HB.name,HB.model_number,HB.serial_number\nYard /Cage,A-1,Drill,M2,S1',
      Sortly:
        'Entry Type,Entry Name,SID,Primary Folder,Subfolder-level1,Serial Number\nFolder,Cage,F-1,Yard,,\nItem,Drill,A-1,Yard,Cage,S1',
      'Asset Panda': 'Asset ID,Description,Serial #,Location,Employee\nA-1,Drill,S1,Yard > Cage,',
      Spanish: 'No. de activo,Herramienta,Núm. de serie,Bodega,Área\nA-1,Drill,S1,Yard,Cage',
      'field names': 'assetNo,name,serial_number,placeName\nA-1,Drill,S1,Yard › Cage',
    }),
  )('of %s', async (_name, text) => {
    expect(await parseText('tools', text)).toMatchObject({ rows: [expectedTool], errors: [] });
  });

  test('a corrected mapping replaces the suggested one', async () => {
    const { rows } = await parseText('tools', 'Gadget,Plate\nDrill,A-1', {
      mapping: { name: [0], assetNo: [1] },
    });
    expect(rows).toMatchObject([{ name: 'Drill', assetNo: 'A-1' }]);
  });

  test('people get no role from a job title', async () => {
    const { rows } = await parseText(
      'users',
      'Nombre,Apellido,Correo,Celular,Puesto,Idioma\nAna,Peña, ANA@example.com,(202) 555-0143,Capataz,Español\nBo,Li,,,Project manager,',
    );
    expect(rows).toMatchObject([
      {
        displayName: 'Ana Peña',
        email: 'ana@example.com',
        phone: '+12025550143',
        role: 'foreman',
        locale: 'es',
      },
      { displayName: 'Bo Li', email: null, role: 'crew', notes: [{ code: 'unknownRole' }] },
    ]);
  });

  test.each(['en', 'es'])('our own column names in %s map to their fields', async (locale) => {
    const t = consoleI18n.getFixedT(locale);
    for (const recordType of ['tools', 'items', 'users']) {
      for (const field of listImportFields(recordType))
        expect(suggestMapping([t(`console.fields.${field}`)], recordType)).toEqual({ [field]: [0] });
      const { layout } = await parseText(recordType, formatTemplate(t, recordType));
      expect(Object.keys(layout.mapping)).toHaveLength(layout.columnNames.length);
    }
  });
});
