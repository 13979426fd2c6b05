import { times } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';

import { buildCodeIndex, resolveCode } from '@/domain/codes';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { addTool, createTestCompany, getLabelUrl } from '@/tests/support/testCompany';

import { classifyScannedCode, MAX_ALIAS_COUNT } from './toolCodes';

const SPARE_LABEL = 'https://tools.example.com/t/7K2M9XQ4TD';

function tryRegistration(company, fields) {
  return company.tryOperation('warehouse', 'registerTool', {
    name: 'Saw',
    assetNo: 'NEW-1',
    qrCode: company.createLabelCode(),
    ...fields,
  });
}

function listScannedIds(company, text) {
  const records = Object.fromEntries(
    ['tools', 'bins', 'kits', 'users'].map((collection) => [collection, company.listRecords(collection)]),
  );
  return resolveCode(buildCodeIndex(records), { text, format: null }).map((match) => match.id);
}

test.each([
  [SPARE_LABEL, 'label', '7K2M9XQ4TD'],
  ['https://tools.example.com/b/7K2M9XQ4TD', 'alias', '7K2M9XQ4TD'],
  ['412345006782', 'barcode', '412345006782'],
  ['07315820', 'barcode', '07315820'],
  ['(01)00412345006782(21)S9', 'barcode', '00412345006782'],
  ['412345006783', 'alias', '412345006783'],
  ['0000412345676', 'barcode', '0000412345676'],
  ['00000123', 'alias', '00000123'],
  [']Q1https://assets.example.com/hardware/77\r\n', 'alias', 'HTTPS://ASSETS.EXAMPLE.COM/HARDWARE/77'],
])('classifies %j as %s', (text, kind, code) => {
  expect(classifyScannedCode(text)).toMatchObject({ kind, code });
});

describe('registerTool', () => {
  test('creates an available tool that each of its codes opens', () => {
    const company = createTestCompany();
    const { written } = tryRegistration(company, { name: ' Saw ', placeId: 'tool-crib', aliasCode: 'old/7' });
    const [tool] = written.listRecords('tools');
    expect(tool).toMatchObject({
      name: 'Saw',
      status: 'available',
      expectedPlaceId: 'tool-crib',
      serialNumber: null,
    });
    expect(written.listRecords('toolEvents')).toMatchObject([{ type: 'register', userId: 'warehouse' }]);
    for (const text of [getLabelUrl('tool', tool), 'new-1', 'OLD/7'])
      expect(listScannedIds(company, text)).toEqual([tool.id]);
  });

  test.each([
    [{ assetNo: ' tl-1\u200b' }, 'asset_number_taken'],
    [{ assetNo: '\u200b' }, 'invalid_payload'],
    [{ qrCode: 'TAKEN77777' }, 'code_taken'],
    [{ qrCode: '7K2M9XQ4TD' }, 'code_taken'],
    [{ assetNo: 'old-7' }, 'code_taken'],
    [{ serialNumber: 'old-7' }, 'code_taken'],
    [{ aliasCode: 'TL-1' }, 'code_taken'],
  ])('refuses %j with %s', (fields, expectedCode) => {
    const company = createTestCompany();
    addTool(company, { qrCode: 'TAKEN77777', aliasCodes: [SPARE_LABEL, 'Old-7'] });
    expect(tryRegistration(company, fields).error.code).toBe(expectedCode);
  });
});

describe('updateTool', () => {
  test('keeps both of two edits of different fields, and custody', () => {
    const company = createTestCompany();
    const tool = addTool(company, {
      category: 'Drills',
      serialNumber: 'S1',
      barcode: 'B1',
      photoUrl: 'media:/a',
    });
    company.runOperation('warehouse', 'updateTool', { toolId: tool.id, changes: { assetNo: 'x-9' } });
    company.runOperation('warehouse-2', 'updateTool', { toolId: tool.id, changes: { serialNumber: '' } });
    expect(company.getRecord('tools', tool.id)).toEqual({
      ...tool,
      editStamps: {
        assetNo: { userId: 'warehouse', at: company.now - 2 },
        serialNumber: { userId: 'warehouse-2', at: company.now - 1 },
      },
      assetNo: 'x-9',
      assetNoKey: 'X-9',
      serialNumber: null,
    });
  });

  test("allows a tool's own asset number and refuses another's", () => {
    const company = createTestCompany();
    const [{ id: toolId }] = [addTool(company), addTool(company)];
    expect(
      company.tryOperation('warehouse', 'updateTool', { toolId, changes: { assetNo: 'tl-1' } }).error,
    ).toBeNull();
    expect(
      company.tryOperation('warehouse', 'updateTool', { toolId, changes: { assetNo: 'tl-2' } }).error.code,
    ).toBe('asset_number_taken');
  });

  test("a new photo supersedes another user's pending one, and null removes it", () => {
    const company = createTestCompany();
    const { id: toolId } = addTool(company, {
      photoUrl: 'media:/a',
      pendingPhotos: [{ photoId: 'old', userId: 'manager' }],
    });
    company.runOperation('warehouse', 'updateTool', { toolId, changes: {}, photoId: 'new' });
    expect(company.getRecord('tools', toolId).pendingPhotos).toEqual([
      { photoId: 'new', userId: 'warehouse' },
    ]);
    company.runOperation('warehouse', 'updateTool', { toolId, changes: {}, photoId: null });
    expect(company.getRecord('tools', toolId)).toMatchObject({ photoUrl: null, pendingPhotos: [] });
  });
});

describe('linkToolLabel', () => {
  function tryLink(company, tool, scannedCode) {
    return (
      company.tryOperation('foreman', 'linkToolLabel', { toolId: tool.id, scannedCode }).error?.code ?? null
    );
  }

  test('the first of two links of one label wins, until it is unlinked', () => {
    const company = createTestCompany();
    const [first, second] = [addTool(company), addTool(company)];
    expect(tryLink(company, first, SPARE_LABEL)).toBeNull();
    expect(tryLink(company, first, SPARE_LABEL)).toBeNull();
    expect(tryLink(company, second, 'https://other.example.com/t/7k2m9xq4td')).toBe('code_taken');
    expect(company.getRecord('tools', first.id).aliasCodes).toEqual(['7K2M9XQ4TD']);
    expect(listScannedIds(company, SPARE_LABEL)).toEqual([first.id]);

    company.runOperation('foreman', 'unlinkToolLabel', { toolId: first.id, scannedCode: '7K2M9XQ4TD' });
    expect(tryLink(company, second, SPARE_LABEL)).toBeNull();
    expect(listScannedIds(company, SPARE_LABEL)).toEqual([second.id]);
  });

  test('refuses every code that opens something else', () => {
    const company = createTestCompany();
    const owner = addTool(company, { assetNo: '583', serialNumber: 'SN7', barcode: 'MODEL-2904' });
    const kit = company.addRecord('kits', { id: 'kit', name: 'Kit', qrCode: company.createLabelCode() });
    const tool = addTool(company);
    const labels = [
      getLabelUrl('tool', owner),
      getLabelUrl('kit', kit),
      getLabelUrl('user', company.getRecord('users', 'crew')),
    ];
    for (const text of [
      ...labels,
      '583',
      '000583',
      'https://assets.example.com/ht/583',
      'sn7',
      'model-2904',
    ]) {
      expect(tryLink(company, tool, text), text).toBe('code_taken');
    }
  });

  test('a manufacturer barcode stays shared among the units of a model', () => {
    const company = createTestCompany();
    const tools = [addTool(company, { barcode: '0412345006782' }), addTool(company)];
    expect(tryLink(company, tools[1], '412345006782')).toBeNull();
    expect(listScannedIds(company, '412345006782')).toEqual(tools.map((tool) => tool.id));
    expect(tryLink(company, tools[1], '073200001580')).toBe('tool_has_barcode');
  });

  test.each([
    ['412345006782', 'alias', { barcode: null, aliasCodes: ['412345006782'] }],
    ['2904-20', 'barcode', { barcode: '2904-20', aliasCodes: [] }],
    ['2904-20', null, { barcode: null, aliasCodes: ['2904-20'] }],
    [SPARE_LABEL, 'barcode', { barcode: null, aliasCodes: ['7K2M9XQ4TD'] }],
  ])('%s with the choice %s is stored as %j', (scannedCode, numberKind, expectedFields) => {
    const company = createTestCompany();
    const toolId = addTool(company).id;
    company.runOperation('foreman', 'linkToolLabel', { toolId, scannedCode, numberKind });
    expect(company.getRecord('tools', toolId)).toMatchObject(expectedFields);
  });

  test('a label on a kit opens it, and no tool can take it until it is unlinked', () => {
    const company = createTestCompany();
    const tool = addTool(company);
    company.addRecord('kits', { id: 'kit', name: 'Kit', qrCode: company.createLabelCode(), aliasCodes: [] });
    const tryKitOperation = (op, scannedCode) =>
      company.tryOperation('foreman', op, { kitId: 'kit', scannedCode }).error?.code ?? null;
    expect(
      [SPARE_LABEL, SPARE_LABEL, 'box-7', tool.assetNo].map((code) => tryKitOperation('linkKitLabel', code)),
    ).toEqual([null, null, null, 'code_taken']);
    expect(company.getRecord('kits', 'kit').aliasCodes).toEqual(['7K2M9XQ4TD', 'BOX-7']);
    expect(listScannedIds(company, SPARE_LABEL)).toEqual(['kit']);
    expect(tryLink(company, tool, SPARE_LABEL)).toBe('code_taken');
    const edit = { toolId: tool.id, changes: { assetNo: 'Box-7' } };
    expect(company.tryOperation('warehouse', 'updateTool', edit).error.code).toBe('code_taken');

    tryKitOperation('unlinkKitLabel', SPARE_LABEL);
    expect(tryLink(company, tool, SPARE_LABEL)).toBeNull();
  });

  test('limits the labels of one tool', () => {
    const company = createTestCompany();
    const tool = addTool(company, { aliasCodes: times(MAX_ALIAS_COUNT, (index) => `OLD-${index}`) });
    expect(tryLink(company, tool, SPARE_LABEL)).toBe('too_many_labels');
  });
});

describe('kits', () => {
  function createKit(company, tools) {
    const payload = { name: 'Kit', qrCode: company.createLabelCode(), toolIds: tools.map((tool) => tool.id) };
    return company.runOperation('warehouse', 'createKit', payload).listRecords('kits')[0].id;
  }

  function listKitIds(company) {
    return company.listRecords('tools').map((tool) => tool.kitId);
  }

  test('adds, moves and removes tools, and frees them when the kit is deleted', () => {
    const company = createTestCompany();
    const tools = times(3, () => addTool(company));
    const kitId = createKit(company, tools.slice(0, 2));
    const otherKitId = createKit(company, tools.slice(1));
    expect(listKitIds(company)).toEqual([kitId, otherKitId, otherKitId]);

    company.runOperation('warehouse', 'updateKit', {
      kitId,
      name: 'Pull kit',
      addedToolIds: [tools[2].id],
      removedToolIds: [tools[0].id, tools[1].id],
    });
    expect(listKitIds(company)).toEqual([null, otherKitId, kitId]);
    expect(company.getRecord('kits', kitId).name).toBe('Pull kit');

    company.runOperation('warehouse', 'deleteKit', { kitId });
    expect(listKitIds(company)).toEqual([null, otherKitId, null]);
    // An edit that syncs late brings the kit back.
    company.runOperation('warehouse', 'updateKit', { kitId, addedToolIds: [tools[0].id] });
    expect(listKitIds(company)).toEqual([kitId, otherKitId, kitId]);
  });

  test('refuses a retired tool and the tool past the limit, and keeps the rest', () => {
    const company = createTestCompany();
    const kitId = createKit(
      company,
      times(MAX_KIT_TOOL_COUNT - 1, () => addTool(company)),
    );
    const addedToolIds = [
      addTool(company, { status: 'retired' }).id,
      addTool(company).id,
      addTool(company).id,
    ];
    const { status, rejectedLines } = company.tryOperation('warehouse', 'updateKit', { kitId, addedToolIds });
    expect(status).toBe('applied');
    expect(rejectedLines.map((line) => line.error.code)).toEqual(['tool_retired', 'kit_full']);
    expect(company.countRecords('tools', 'kitId', kitId)).toBe(MAX_KIT_TOOL_COUNT);
  });
});
