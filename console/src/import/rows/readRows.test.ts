import { describe, expect, test } from 'vitest';

import { parseText } from '@/tests/support/importFiles';

import { classifyStatus } from './statusText';

async function readFirstRow(...parameters) {
  return (await parseText(...parameters)).rows[0];
}

describe('tools', () => {
  test('every filled cell reaches a field or an other column', async () => {
    const text =
      'Name,Description,Make,Model,Notes,Cost,Purchased,Vendor,Warranty end,Status,Condition,Jobsite,Van,PO,PO,\n' +
      'Drill,Red,Arden,RH-2,"Has a case\nand bits","$1,299.00",3/14/25,Acme,46460,Available,Fair,Clinic,Van 2,17,18,x';
    expect(await readFirstRow('tools', text)).toMatchObject({
      name: 'Drill',
      make: 'Arden',
      model: 'RH-2',
      toolNotes: 'Has a case\nand bits\nRed',
      costCents: 129_900,
      purchaseDate: '2025-03-14',
      vendor: 'Acme',
      warrantyEndDate: '2027-03-14',
      placeName: 'Clinic',
      otherColumns: [
        { name: 'Condition', value: 'Fair' },
        { name: 'Van', value: 'Van 2' },
        { name: 'PO', value: '17' },
        { name: 'PO (O)', value: '18' },
        { name: 'P', value: 'x' },
      ],
    });
    expect(
      (await readFirstRow('tools', text, { ignoredColumnIndexes: [13, 14, 15] })).otherColumns,
    ).toHaveLength(2);
  });

  test('a cost, date or quantity that is none stays as text, also through an export', async () => {
    const costText = { name: 'Cost', value: 'gift' };
    expect(
      await readFirstRow('tools', 'Name,Cost,Warranty,Qty\nCord,gift,lifetime,100 ft\nSaw,,1/20/26,'),
    ).toMatchObject({
      costCents: null,
      warrantyEndDate: null,
      quantity: 1,
      otherColumns: [costText, { value: 'lifetime' }, { value: '100 ft' }],
      notes: [{ code: 'notMoney' }, { code: 'notDate' }, { code: 'singleTool' }],
    });
    expect(await readFirstRow('tools', 'Name,Cost,Qty,Cost\nCord,,40 pcs,gift')).toMatchObject({
      quantity: 40,
      otherColumns: [costText],
    });
  });

  test('a date that can start with the month or the day needs evidence or a choice', async () => {
    const text = 'Name,Purchase date,Warranty end\nDrill,3/4/25,';
    expect((await parseText('tools', text)).errors).toMatchObject([{ name: 'Drill', code: 'ambiguousDate' }]);
    expect((await readFirstRow('tools', text, { dateOrder: 'monthFirst' })).purchaseDate).toBe('2025-03-04');
    expect((await readFirstRow('tools', `${text}\nSaw,,20/4/26`)).purchaseDate).toBe('2025-04-03');
  });

  test('a file without names identifies tools, or names them by make and model', async () => {
    expect((await parseText('tools', 'Asset Tag,Make,Model\n1,Arden,RH-2\n2,,')).rows).toMatchObject([
      { name: 'Arden RH-2', isNameGenerated: true },
      { assetNo: '2', name: '' },
    ]);
  });

  test.each([
    ['damaged', 'Repair|At repair|Red-tagged|Not working|used - broken|Broken handle|No funciona|Dañada'],
    ['missing', 'Lost/Stolen|STOLEN 3/4/24|Missing since May|Extraviado'],
    ['retired', 'Sold to Acme|Dada de baja|broken, scrapped'],
    ['usable', 'Available|IN_CUSTODY|Used - good|Checked out to Ana|Ready to Deploy|En buen estado'],
    ['unknown', 'Out for cal|Not available|Missing battery|Not broken|Good, needs cord|Newark|Lost?|3'],
  ])('statuses that mean %s', (expectedMeaning, texts) => {
    for (const text of texts.split('|')) expect(classifyStatus(text), text).toBe(expectedMeaning);
  });

  test('the severest of several status columns wins', async () => {
    const { rows } = await parseText(
      'tools',
      'Name,Status,Condition,Lost?\nA,In stock,Broken,no\nB,In stock,Poor,\nC,Out for cal,,yes\nD,,Good,no\nE,,,',
    );
    expect(rows.map((row) => [row.hasStatus, row.condition, row.unknownStatus])).toEqual([
      [true, 'damaged', null],
      [true, null, 'Poor'],
      [true, 'missing', null],
      [true, null, null],
      [false, null, null],
    ]);
  });
});

describe('headings and totals', () => {
  test.each([
    [
      'Tool #,Name,Cost\n,Drills,\n1,Drill,5\nSaws,,\n2,Total station,9\n,Total for Van 2,14\n2,Total tools,',
      ['2 heading', '4 heading', '6 total', '7 total'],
    ],
    [
      'Name,Cost\nDRILLS,\nDrill,5\nLadder,\nGFCI,\nTotal station,9\nVan 2 Total,$14 USD',
      ['2 heading', '7 total'],
    ],
    ['Tool #,Name,Cost\n1,Drill,5\n,Saw,5\n,Ladder,', []],
    ['Name\nDRILLS\nSaw', []],
  ])('%j', async (text, expectedRows) => {
    const { layout, rows } = await parseText('tools', text);
    expect(layout.skippedRows.map(({ rowNumber, kind }) => `${rowNumber} ${kind}`)).toEqual(expectedRows);
    expect(rows).toHaveLength(text.split('\n').length - 1 - expectedRows.length);
  });

  test('the user can include one', async () => {
    const { rows } = await parseText('tools', 'Tool #,Name\n1,Drill\n,Ladder\n2,Saw\n,Pumps', {
      includedRowNumbers: [3],
    });
    expect(rows).toMatchObject([
      { name: 'Drill' },
      { name: 'Ladder', isAssetNoGenerated: true },
      { name: 'Saw' },
    ]);
  });
});

describe('items', () => {
  test.each([
    ['500 ft,', 500, 'ft'],
    ["500',", 500, 'ft'],
    ['500 feet,FT', 500, 'FT'],
    ['3 cajas,', 3, 'cajas'],
    ['4 drums,drums', 4, 'drums'],
    ['2 1/2,', 2.5, null],
    ['2-1/2 gal.,', 2.5, 'gal'],
    ['1¾,', 1.75, null],
  ])('the quantity and unit %s', async (cells, quantity, unit) => {
    expect(await readFirstRow('items', `Name,Qty,Unit\nWire,${cells}`)).toMatchObject({ quantity, unit });
  });

  test.each([
    ['3 boxes,ea', 'mixedUnits'],
    ['5k,', 'notNumber'],
    ['2 boxes of 50,', 'notNumber'],
    ['12/2,', 'notNumber'],
  ])('%s is refused', async (cells, code) => {
    expect((await parseText('items', `Name,Qty,Unit\nWire,${cells}`)).errors).toMatchObject([
      { name: 'Wire', code },
    ]);
  });

  test.each([
    'Item,SKU,Place,Quantity,Unit,Label code',
    'Artículo,SKU,Lugar,Cantidad,Unidad,Código de etiqueta',
  ])('two bins in one place are added up: %s', async (header) => {
    expect(
      await parseText('items', `${header}\nWire,W-1,Yard,10.1,ft,AAA\nWire,W-1,Yard,0.2,ft,BBB`),
    ).toMatchObject({
      rows: [{ quantity: 10.3, otherColumns: [], notes: [{ code: 'binAdded' }] }],
      errors: [],
    });
  });
});

test('a bad address beside a good one is left out', async () => {
  expect(
    (await parseText('users', 'Name,Email,Phone\nAna,ana@example.com,x214\nBo,no email,202-555-0143')).rows,
  ).toMatchObject([
    { email: 'ana@example.com', phone: null, notes: [{ code: 'phoneLeftOut', params: { value: 'x214' } }] },
    { email: null, phone: '+12025550143', notes: [{ code: 'emailLeftOut' }] },
  ]);
});
