import { beforeEach, describe, expect, test } from 'vitest';

import { importText, listActions, previewText } from '@/tests/support/importFiles';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

let company;
const importTools = (text, options) => importText(company, 'tools', text, options);
const listValues = (field, collection = 'tools') =>
  company.listRecords(collection).map((record) => record[field]);
const chooseForRow = (rowNumber, choice) => ({ rowChoices: new Map([[rowNumber, choice]]) });

beforeEach(() => {
  company = createTestCompany();
});

describe('quantities', () => {
  test.each([
    ['C', 'C'],
    ['', 'TL-0001'],
  ])('the row with number “%s” has one set of units, whatever its quantity becomes', async (tag, prefix) => {
    const importQuantity = (quantity) => importTools(`Tag,Name,Serial,Qty\n${tag},Cord,SN100001,${quantity}`);
    for (const quantity of [2, 2, 1, 3, 2]) await importQuantity(quantity);
    expect(listValues('assetNo')).toEqual([1, 2, 3].map((number) => `${prefix}-${number}`));
    expect(listValues('serialNumber')).toEqual(['SN100001', null, null]);
    expect(company.listRecords('pools')).toMatchObject([{ name: 'Cord', toolIds: listValues('id') }]);
  });

  test('a single tool becomes the first unit, and a suffix avoids the number of another row', async () => {
    await importTools('Tag,Name\nC,Cord');
    await importTools('Tag,Name,Qty\nC,Cord,3\nC-2,Saw,');
    await importTools('Tag,Name,Qty\nC,Extension cord,3\nC-2,Saw,');
    expect(listValues('assetNo')).toEqual(['C', 'C-3', 'C-4', 'C-2']);
  });

  test('rows that are joined into a quantity, or split again, keep their tools', async () => {
    for (const rows of ['Cord,1\nCord,1\nCord,1', 'Cord,3', 'Cord,2\nCord,1'])
      await importTools(`Name,Qty\n${rows}`);
    expect(company.listRecords('tools')).toHaveLength(3);
  });

  test('units stay separate tools in a kit or by choice, and leave a kit that cannot hold them', async () => {
    await importTools('Name,Qty\nLadder,2', { quantityMode: 'units' });
    await importTools('Name,Qty,Kit\nBattery,2,Drill kit\nBit,201,Drill kit');
    expect(listValues('name', 'pools')).toEqual(['Bit']);
    expect(listValues('kitId').filter(Boolean)).toHaveLength(2);
  });

  test('the user can choose one tool for each row, which a quantity past the limit needs', async () => {
    expect(listActions(await importTools('Name,Qty\nScrews,5000'))).toEqual(['refuse']);
    await importTools('Name,Qty\nScrews,5000', { quantityMode: 'single' });
    expect(listValues('assetNo')).toEqual(['TL-0001']);
  });
});

describe('serial numbers', () => {
  test('numbers that shift with an inserted row, or swap, follow their serial numbers', async () => {
    await importTools('Tag,Name,Serial\n1,Drill,SN100001\n2,Drill,SN100002');
    await importTools('Tag,Name,Serial\n1,Drill,SN100003\n2,Drill,SN100001\n3,Drill,SN100002');
    expect(listValues('assetNo')).toEqual(['2', '3', '1']);
    await importTools('Tag,Name,Serial\n3,Drill,sn-100001\n2,Drill,SN100002');
    expect(listValues('assetNo')).toEqual(['3', '2', '1']);
  });

  test('a different one is overwritten only when the user matches the row', async () => {
    await importTools('Tag,Name,Serial\n1,Drill,SN100001\n2,Saw,SN100002');
    const text = 'Tag,Name,Serial,Make\n1,Drill,SN900001,Arden\n2,Pump,SN900002,Arden';
    expect(listActions(await importTools(text))).toEqual(['update', 'refuse']);
    expect(listValues('serialNumber')).toEqual(['SN100001', 'SN100002']);
    await importTools(text, chooseForRow(2, { type: 'match', recordId: listValues('id')[0] }));
    await importTools(text, chooseForRow(3, { type: 'new' }));
    await importTools(text);
    expect(listValues('serialNumber')).toEqual(['SN900001', 'SN100002', 'SN900002']);
  });

  test('a repeated one is pointed out', async () => {
    const rows = await importTools('Tag,Name,Serial\n1,Drill,SN100001\n2,Saw,SN100001');
    expect(rows.map((row) => row.message)).toEqual(
      [3, 2].map((number) => `Row ${number} has the same serial number.`),
    );
  });
});

describe('tools', () => {
  test('an unchanged cell undoes a later edit only if the user says so', async () => {
    const text = 'Tag,Name,Make,Cost\nA,Drill,Arden,100';
    await importTools(text);
    const edit = {
      toolId: listValues('id')[0],
      changes: { assetNo: 'B', make: 'Birch' },
      purchase: { costCents: 5 },
    };
    company.runOperation('warehouse', 'updateTool', edit);
    const listState = () =>
      [listValues('assetNo'), listValues('make'), listValues('costCents', 'toolPurchases')].flat();
    expect(await importTools(text)).toMatchObject([{ action: 'unchanged', hasLaterEdit: true }]);
    await importTools(text.replace('100', '120'));
    expect(listState()).toEqual(['B', 'Birch', 12_000]);
    await importTools(text, { overwritesEdits: true });
    expect(listState()).toEqual(['A', 'Arden', 10_000]);
  });

  test('a file that is older than an edit does not undo it, although nothing is remembered of its cells', async () => {
    const { id: toolId } = addTool(company, { assetNo: 'A', name: 'Drill' });
    const fileModifiedAt = company.now++;
    company.runOperation('warehouse', 'updateTool', { toolId, changes: { name: 'Driver' } });
    await importTools('Tag,Name\nA,Drill', { fileModifiedAt });
    expect(listValues('name')).toEqual(['Driver']);
  });

  test('holder, place and status follow the sheet, and a transfer from an offline phone still applies', async () => {
    const importCells = async (cells) =>
      (await importTools(`Tag,Name,Holder,Place,Status\nA,Drill,${cells}`))[0].detail;
    await importCells('Alex Crew,Clinic,');
    const payload = createTransferPayload(company, 'spare-van', company.listRecords('tools'));
    expect(await importCells(',,')).toBe('Alex Crew · Clinic');
    expect(await importCells(',Clinic,Sold')).toBe('Retired');
    expect(await importCells('Van 1,,')).toBe('Van 1');
    expect(company.listRecords('retiredLabels')).toEqual([]);
    company.runOperation('foreman', 'transferTools', payload);
    expect(await importCells('Blake Crew,,Stolen')).toBe('Van 2');
    expect(listValues('status')).toEqual(['in_use']);
  });

  test('a tool that release 1.0.0 imported with a holder gains the place and the status of its row', async () => {
    const line = {
      details: { name: 'Drill', assetNo: 'A' },
      custody: { holderUserId: 'crew' },
      qrCode: company.createLabelCode(),
    };
    company.tryOperation('manager', 'importTools', { lines: [line] }, { clientId: 'released' });
    const [id] = listValues('id');
    company.updateRecord('tools', id, { custodyOperationId: 'released' });
    company.writeRecord('importOrigins', { id, isDeleted: true });
    await importTools('Tag,Name,Holder,Place,Status\nA,Drill,Alex Crew,Clinic,At repair');
    expect(company.listRecords('tools')).toMatchObject([
      { holderUserId: 'crew', expectedPlaceId: 'jobsite', status: 'damaged' },
    ]);
  });

  test('a corrected name is a near match, and a deleted row is listed as absent', async () => {
    await importTools('Name\nHamer drill\nSaw\nLevel');
    const plan = await previewText(company, 'tools', 'Name\nHammer drill\nSaw\nPump', {
      fileName: 'corrected.csv',
      ...chooseForRow(4, { type: 'skip' }),
    });
    expect(plan.rows).toMatchObject([
      { action: 'update', nearMatch: { type: 'assumed' } },
      { action: 'unchanged' },
      { action: 'skip' },
    ]);
    expect(plan.absentRows).toMatchObject([{ name: 'Level' }]);
  });

  test('a new number without a serial number is suggested as the tool of that name', async () => {
    await importTools('Tag,Name\n1,Drill');
    const { rows } = await previewText(company, 'tools', 'Tag,Name\nEQ-1,Drill');
    expect(rows).toMatchObject([{ action: 'create', nearMatch: { type: 'suggested' } }]);
    await importTools('Tag,Name\nEQ-1,Drill', { acceptsSuggestedMatches: true });
    expect(listValues('assetNo')).toEqual(['EQ-1']);
  });
});

describe('materials', () => {
  const text = 'Name,Qty,Place,Colour\nWire,30,Annex,Red\nTape,8,Annex,';

  test.each([
    [
      'its bin moved',
      () =>
        company.updateRecord('bins', listValues('id', 'bins')[0], { placeId: 'jobsite' }) &&
        text.replace('30', '31'),
    ],
    [
      'its place was renamed',
      () => company.updateRecord('places', listValues('placeId', 'bins')[0], { name: 'Depot' }) && text,
    ],
    [
      'its item was renamed',
      () => company.updateRecord('items', listValues('id', 'items')[0], { name: 'Cable' }) && text,
    ],
    ['the place was corrected', () => text.replaceAll('Annex', 'Van 1')],
    ['the name was corrected', () => text.replace('Wire', 'Copper wire')],
  ])('an opening balance is booked once after %s', async (_title, createNextText) => {
    await importText(company, 'items', text);
    await importText(company, 'items', createNextText());
    expect(listValues('qty', 'stockMoves')).toEqual([30, 8]);
    expect(listValues('extraFields', 'itemExtras')).toEqual([[{ name: 'Colour', value: 'Red' }]]);
  });

  test('the file of a second place adds its stock', async () => {
    await importText(company, 'items', text);
    await importText(company, 'items', 'Name,Qty,Place\nWire,5,Trailer\nTape,2,Trailer');
    expect(listValues('balance', 'bins')).toEqual([30, 8, 5, 2]);
  });
});
