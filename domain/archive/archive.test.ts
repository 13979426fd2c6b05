import { omit, range, sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { CodeIndex, resolveCode } from '@/domain/codes';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import { DAY_MS } from '@/domain/time';
import { estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { archiveRecord, restoreRecord } from '@/tests/support/archive';
import { createCompanyView } from '@/tests/support/companyView';
import {
  addBin,
  addPlanSheet,
  addRequest,
  addTask,
  createRequestPayload,
  createTakePayload,
} from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, createTransferPayload, sendTools } from '@/tests/support/testCompany';

import { listRemovalBlockers } from './removalBlockers';
import { listRemovalPayloads, listRestorationPayloads } from './removalPayloads';
import { isUnused } from './unusedRecords';

function getRemovalErrorCode(company, collection, id, { userId = 'manager', isDeletion = false } = {}) {
  return company.tryOperation(userId, 'removeRecords', { collection, recordIds: [id], isDeletion }).error
    ?.code;
}

function checkIn(company, tool) {
  const payload = { placeId: 'main-warehouse', lines: company.listToolLines([tool.id]) };
  return company.runOperation('warehouse', 'checkInTools', payload).listRecords('transferLines');
}

test.each([
  ['tool_still_out', { holderUserId: 'crew' }],
  ['tool_being_transferred', { status: 'in_transit' }],
  ['tool_not_in_service', { status: 'missing' }],
  ['tool_not_in_service', { status: 'damaged', isDamaged: true }],
  ['tool_still_on_rent', { rentalVendor: 'Acme Rents', offRentDate: '2027-02-01' }],
  [undefined, { status: 'retired', isDamaged: true }],
])('archiving answers %s for a tool with %j', (expectedCode, fields) => {
  const company = createTestCompany();
  expect(getRemovalErrorCode(company, 'tools', addTool(company, fields).id)).toBe(expectedCode);
});

test('a registered tool can be deleted wherever it is, until it has been used', () => {
  const company = createTestCompany();
  const [tool, usedTool] = ['A', 'B'].flatMap((assetNo) => {
    const payload = { assetNo, name: 'Saw', qrCode: company.createLabelCode(), placeId: 'spare-van' };
    return company.runOperation('warehouse', 'registerTool', payload).listRecords('tools');
  });
  checkIn(company, usedTool);
  expect(getRemovalErrorCode(company, 'tools', tool.id, { isDeletion: true })).toBeUndefined();
  expect(getRemovalErrorCode(company, 'tools', usedTool.id, { isDeletion: true })).toBe('record_was_used');
  expect(company.listRecords('tools').map(({ id }) => id)).toEqual([usedTool.id]);
});

test('a phone knows the label of an archived tool, which returns without a tag that was reused', () => {
  const company = createTestCompany();
  const tool = addTool(company, { bleTagId: 'tag', nfcUid: '04A1B2C3' });
  archiveRecord(company, 'tools', tool.id);
  const view = createCompanyView(company, 'crew');
  expect(view.listRecords('tools')).toEqual([]);
  expect(resolveCode(view.getIndex(CodeIndex), { text: tool.qrCode, format: 'qr' })).toMatchObject([
    { id: tool.id },
  ]);
  addTool(company, { assetNo: 'B', bleTagId: 'tag' });
  restoreRecord(company, tool.id);
  expect(company.getRecord('tools', tool.id)).toEqual({ ...tool, bleTagId: null });
  expect(company.listRecords('toolEvents').map(({ type }) => type)).toEqual(['archive', 'restore']);
  expect([...company.listRecords('retiredLabels'), ...company.listRecords('archivedRecords')]).toEqual([]);
});

test('a late count of thousands of archived tools fits in a commit, and restores none that it did not see', () => {
  const company = createTestCompany();
  const ids = range(2000).map(() => addTool(company).id);
  for (const payload of listRemovalPayloads(
    company,
    { collection: 'tools', ids, isDeletion: false },
    company.now,
  ))
    company.runOperation('manager', 'removeRecords', payload);
  const [missingToolId, ...foundToolIds] = ids;
  const written = company.runOperation('warehouse', 'submitCount', {
    placeId: 'main-warehouse',
    method: 'scan',
    foundToolIds,
    missingToolIds: [missingToolId],
    unexpectedToolIds: [],
    unknownTagIds: [],
  });
  const writes = written.listRecords('tools').map((record) => ({ collection: 'tools', record }));
  // The tombstones of a tool's copies are about as large as the tool.
  expect(sumBy(writes, estimateWriteBytes)).toBeLessThan(MAX_COMMIT_BYTES / 4);
  expect(written.listRecords('counts')[0].results).toMatchObject({
    foundToolIds: foundToolIds.slice(0, 300),
    missingToolIds: [],
  });
});

test('an item is archived with its bins once they are empty, and undoing the last take brings both back', () => {
  const company = createTestCompany();
  const bin = addBin(company, { balance: 10 });
  expect(isUnused(company, 'items', bin.itemId, company.now)).toBe(true);
  company.runOperation('crew', 'takeStock', createTakePayload(bin, 4));
  expect(isUnused(company, 'items', bin.itemId, company.now)).toBe(false);
  expect(listRemovalBlockers(company, 'items', bin.itemId, false)).toEqual([
    { code: 'stock_remains', params: { name: 'Wire nuts', amount: '6 ea' } },
  ]);
  const [move] = company
    .runOperation('crew', 'takeStock', createTakePayload(bin, 6))
    .listRecords('stockMoves');
  archiveRecord(company, 'items', bin.itemId);
  expect(company.listRecords('bins')).toEqual([]);
  company.runOperation('crew', 'reverseStockMove', { moveId: move.id });
  expect(company.listRecords('bins')).toMatchObject([{ id: bin.id, balance: 6 }]);
});

test('a kit returns with those of its tools that are in no other kit', () => {
  const company = createTestCompany();
  const toolIds = [addTool(company).id, addTool(company).id];
  const addKit = (ids) =>
    company
      .runOperation('warehouse', 'createKit', {
        name: 'Kit',
        qrCode: company.createLabelCode(),
        toolIds: ids,
      })
      .listRecords('kits')[0];
  const kit = addKit(toolIds);
  company.runOperation('warehouse', 'deleteKit', { kitId: kit.id });
  const otherKit = addKit(toolIds.slice(1));
  restoreRecord(company, kit.id);
  expect(toolIds.map((id) => company.getRecord('tools', id).kitId)).toEqual([kit.id, otherKit.id]);
});

test('only a manager removes a place, and neither the last warehouse nor a job’s last project', () => {
  const company = createTestCompany();
  expect(getRemovalErrorCode(company, 'places', 'spare-van', { userId: 'warehouse' })).toBe(
    'permission_denied',
  );
  expect(getRemovalErrorCode(company, 'places', 'main-warehouse')).toBe('last_warehouse');
  expect(getRemovalErrorCode(company, 'projects', 'project')).toBe('last_project');
});

describe('closing a job', () => {
  const JOB_COLLECTIONS = [
    'places',
    'projects',
    'planSheets',
    'tasks',
    'comments',
    'equipmentRequests',
    'bins',
  ];

  function createJob() {
    const company = createTestCompany();
    company.addPlace({ id: 'level-2', type: 'area', name: 'Level 2', parentPlaceId: 'jobsite' });
    const task = addTask(company, { assigneeId: 'crew' });
    company.runOperation('crew', 'addComment', { taskId: task.id, body: 'Started' });
    const bin = addBin(company);
    const jobBin = addBin(company, { itemId: bin.itemId, placeId: 'level-2', balance: 0 });
    return { company, task, bin, jobBin, tool: addTool(company), request: addRequest(company) };
  }

  const listJobRecords = (company) =>
    new Set(
      JOB_COLLECTIONS.flatMap((name) =>
        company.listRecords(name).map((record) => omit(record, ['sequenceNumber'])),
      ),
    );

  test('names each thing that is still out', () => {
    const { company, tool, bin } = createJob();
    sendTools(company, 'warehouse', 'level-2', [tool]);
    addTool(company, { holderUserId: 'crew', expectedPlaceId: 'jobsite' });
    addBin(company, { itemId: bin.itemId, placeId: 'jobsite' });
    expect(listRemovalBlockers(company, 'places', 'jobsite', false).map(({ code }) => code)).toEqual([
      'place_has_tools',
      'place_has_incoming_tools',
      'place_has_stock',
    ]);
  });

  test('takes it off the phones, which still name it, and restoring it brings everything back', () => {
    const { company } = createJob();
    const records = listJobRecords(company);
    archiveRecord(company, 'places', 'jobsite');
    expect(
      new Set(company.queryRecords('notifications', 'kind', 'job_closed').map(({ userId }) => userId)),
    ).toEqual(new Set(['crew', 'foreman']));
    company.now += 90 * DAY_MS;
    const view = createCompanyView(company, 'crew');
    for (const collection of ['projects', 'planSheets', 'tasks', 'equipmentRequests'])
      expect(view.listRecords(collection)).toEqual([]);
    expect(getPlaceLabel(view, 'level-2')).toBe('Clinic › Level 2');
    expect(getHistoricalRecord(view, 'projects', 'project').name).toBe('Clinic fit-out');
    restoreRecord(company, 'jobsite');
    expect(listJobRecords(company)).toEqual(records);
  });

  test.each([
    ['crew', 'completeTask', ({ task }) => ({ taskId: task.id })],
    ['crew', 'takeStock', ({ bin }) => createTakePayload(bin, 1)],
    ['foreman', 'submitRequest', () => createRequestPayload()],
    ['foreman', 'cancelRequest', ({ request }) => ({ requestId: request.id })],
    ['foreman', 'transferTools', ({ company, tool }) => createTransferPayload(company, 'level-2', [tool])],
  ])('is undone by a late operation: %s, %s', (userId, op, createPayload) => {
    const job = createJob();
    const payload = createPayload(job);
    archiveRecord(job.company, 'places', 'jobsite');
    job.company.runOperation(userId, op, payload);
    expect(job.company.listRecords('removedRecords')).toEqual([]);
  });

  test('is undone by undoing the check-in of its last tool', () => {
    const { company, tool } = createJob();
    sendTools(company, 'foreman', 'jobsite', [tool]);
    const [line] = checkIn(company, tool);
    archiveRecord(company, 'places', 'jobsite');
    company.runOperation('warehouse', 'undoTransferLines', { lineIds: [line.id] });
    expect(company.getRecord('tools', tool.id)).toMatchObject({
      status: 'in_use',
      expectedPlaceId: 'jobsite',
    });
    expect(company.listRecords('removedRecords')).toEqual([]);
  });

  test('keeps the days of a tool that was lost there and is found afterwards', () => {
    const company = createTestCompany();
    const tool = addTool(company, { status: 'missing', expectedPlaceId: 'jobsite' });
    archiveRecord(company, 'places', 'jobsite');
    company.runOperation('warehouse', 'reportFound', {
      lines: company.listToolLines([tool.id]),
      placeId: 'tool-crib',
    });
    expect(company.queryRecords('toolPeriods', 'placeId', 'jobsite')).toHaveLength(1);
    expect(company.getRecord('places', 'jobsite')).toBeUndefined();
  });

  test('and reopening it leaves an item archived that was archived since', () => {
    const { company, bin, jobBin } = createJob();
    company.runOperation('crew', 'takeStock', createTakePayload(bin, 10));
    archiveRecord(company, 'places', 'jobsite');
    archiveRecord(company, 'items', bin.itemId);
    restoreRecord(company, 'jobsite');
    expect(new Set(company.listRecords('removedRecords').map(({ id }) => id))).toEqual(
      new Set([bin.itemId, bin.id, jobBin.id]),
    );
  });

  test('with hundreds of tasks takes several small commits, as does restoring it', () => {
    const company = createTestCompany();
    const task = addTask(company, { sheetId: addPlanSheet(company).id });
    for (const index of range(599)) company.addRecord('tasks', { ...task, id: `task-${index}` });
    function runPayloads(op, payloads) {
      for (const payload of payloads) {
        const written = company.runOperation('manager', op, payload);
        const writes = ['tasks', 'removedRecords'].flatMap((collection) =>
          written.listRecords(collection).map((record) => ({ collection, record })),
        );
        expect(sumBy(writes, estimateWriteBytes)).toBeLessThan(MAX_COMMIT_BYTES / 10);
      }
    }
    const subject = { collection: 'places', ids: ['jobsite'], isDeletion: false };
    runPayloads('removeRecords', listRemovalPayloads(company, subject, company.now));
    expect([company.getRecord('places', 'jobsite'), company.listRecords('tasks')]).toEqual([undefined, []]);
    runPayloads('restoreRecords', listRestorationPayloads(company, ['jobsite']));
    expect(company.listRecords('tasks')).toHaveLength(600);
  });
});
