import { describe, expect, test } from 'vitest';

import { CodeIndex, resolveCode } from '@/domain/codes';
import { listCostLines } from '@/domain/costs/jobCosts';
import { toToolLine } from '@/domain/custody/custodyState';
import { toRequestEnding } from '@/domain/custody/requestTool';
import { DAY_MS } from '@/domain/time';
import { mergeToolRecords } from '@/tests/support/archive';
import { createCompanyView } from '@/tests/support/companyView';
import { addSchedule, listDueDates, recordResult } from '@/tests/support/inspections';
import { startRepair } from '@/tests/support/repairs';
import {
  addTool,
  createTestCompany,
  createTransferPayload,
  getLabelUrl,
  sendTools,
} from '@/tests/support/testCompany';

const PERMISSION_ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('../../tests/permissions/rows/*.ts', { eager: true })),
);

/** The duplicate's custody is a day later. */
function createPair(survivorFields = {}, duplicateFields = {}) {
  const company = createTestCompany();
  const survivor = addTool(company, survivorFields);
  company.now += DAY_MS;
  const duplicate = addTool(company, duplicateFields);
  company.now += DAY_MS;
  return {
    company,
    survivor,
    duplicate,
    merge: () => mergeToolRecords(company, survivor, duplicate),
    separate: () => company.runOperation('warehouse', 'separateTools', { recordId: duplicate.id }),
    getTool: ({ id }) => company.getRecord('tools', id),
  };
}

test('the later custody, any damage, and the labels and tags of both survive', () => {
  const { company, survivor, duplicate, merge } = createPair(
    { status: 'damaged', isDamaged: true, nfcUid: '04A1B2C3' },
    { holderUserId: 'crew', aliasCodes: ['OLD-7'], nfcUid: '04FFFFFF', bleTagId: 'tag', serialNumber: 'S-1' },
  );
  expect(merge()).toMatchObject({
    assetNo: 'TL-1',
    holderUserId: 'crew',
    expectedPlaceId: null,
    status: 'damaged',
    nfcUid: '04A1B2C3',
    bleTagId: 'tag',
  });
  const codeIndex = createCompanyView(company, 'crew').getIndex(CodeIndex);
  for (const text of [getLabelUrl('tool', survivor), getLabelUrl('tool', duplicate), 'TL-2', 'OLD-7', 'S-1'])
    expect(resolveCode(codeIndex, { text, format: 'qr' })).toEqual([{ type: 'tool', id: survivor.id }]);
});

test.each([
  ['in_use', 'survivor'],
  ['missing', 'duplicate'],
])('the result is %s after a missing report of the %s', (expectedStatus, reportedName) => {
  const pair = createPair({ holderUserId: 'crew' }, { holderUserId: 'crew-2' });
  pair.company.runOperation('foreman', 'reportMissing', {
    lines: [toToolLine(pair[reportedName])],
    photoIds: ['photo'],
  });
  expect(pair.merge().status).toBe(expectedStatus);
});

test('a duplicate that was retired does not retire the survivor', () => {
  expect(createPair({}, { status: 'retired', expectedPlaceId: null }).merge().status).toBe('available');
});

test('only the person whose custody is dropped is told', () => {
  const { company, merge } = createPair({ holderUserId: 'crew' }, { holderUserId: 'crew-2' });
  merge();
  expect(company.listRecords('notifications')).toMatchObject([{ kind: 'tool_merged', userId: 'crew' }]);
});

test('neither tool may be in transit', () => {
  const { company, duplicate, merge } = createPair();
  sendTools(company, 'warehouse', 'crew', [duplicate]);
  expect(merge).toThrow('tool_being_transferred');
});

test('the earlier job is charged only until the later custody began', () => {
  const { company, merge } = createPair(
    { status: 'in_use', expectedPlaceId: 'jobsite' },
    { status: 'in_use', expectedPlaceId: 'school' },
  );
  company.addPlace({ id: 'school', type: 'jobsite', name: 'School' });
  merge();
  const lines = listCostLines(
    company,
    { toolPeriods: company.listRecords('toolPeriods'), stockMoves: [] },
    { startDate: '2027-01-01', endDate: '2027-01-20', timeZone: 'UTC', weekendToggleDates: ['2027-01-01'] },
  );
  expect(lines.map((line) => [line.jobsitePlaceId, line.quantity])).toEqual([
    ['jobsite', 1],
    ['school', 5],
  ]);
});

test('history, inspections, a repair, the purchase and rates follow, and separating restores both tools', () => {
  const { company, survivor, duplicate, merge, separate, getTool } = createPair();
  const toolId = duplicate.id;
  recordResult(company, duplicate, addSchedule(company, { toolId }), '2027-01-10');
  company.runOperation('manager', 'updateTool', {
    toolId,
    changes: { make: 'Acme' },
    purchase: { costCents: 9900 },
  });
  const entries = [{ effectiveDate: '2027-01-01', amountCents: 4000 }];
  company.runOperation('manager', 'editPrices', { collection: 'tools', recordIds: [toolId], entries });
  startRepair(company, toolId);
  const describeTool = (tool) => ({
    dueDates: listDueDates(company, tool),
    repairId: getTool(tool).repairId,
    repairCount: company.queryRecords('repairs', 'toolId', tool.id).length,
    hasRepairEvent: company
      .queryRecords('toolEvents', 'toolId', tool.id)
      .some(({ type }) => type === 'repair_start'),
    costCents: company.getRecord('toolPurchases', tool.id)?.costCents ?? null,
    entries: company.getRecord('prices', tool.id)?.entries,
  });
  const getState = () => [survivor, duplicate].map((tool) => [getTool(tool), describeTool(tool)]);
  const [initialState, duplicateDescription] = [getState(), describeTool(duplicate)];

  merge();
  expect(describeTool(survivor)).toEqual(duplicateDescription);
  separate();
  expect(getState()).toEqual(initialState);
});

test('separating keeps what has happened to the survivor since', () => {
  const { company, survivor, duplicate, merge, separate, getTool } = createPair({}, { holderUserId: 'crew' });
  sendTools(company, 'foreman', 'foreman', [merge()]);
  separate();
  expect(getTool(survivor)).toMatchObject({ holderUserId: 'foreman', aliasCodes: [] });
  expect(getTool(duplicate)).toMatchObject({
    holderUserId: 'crew',
    assetNo: 'TL-2',
    qrCode: duplicate.qrCode,
  });
});

describe('a late operation', () => {
  const TOOL_OPERATIONS = Object.entries(PERMISSION_ROWS).filter(
    ([op]) => !['removeRecords', 'undoImport'].includes(op),
  );

  test.each(TOOL_OPERATIONS)(
    '%s follows the survivors of the tools that it names',
    (op, { ownerRoles: [userId], createPayload }) => {
      const company = createTestCompany();
      const payload = createPayload(company, userId);
      const duplicates = company
        .listRecords('tools')
        .filter((tool) => JSON.stringify(payload).includes(`"${tool.id}"`))
        .filter((tool) => tool.status !== 'in_transit' && !tool.poolId && !tool.vendorReturn);
      for (const duplicate of duplicates) {
        const fields = { assetNo: `S-${duplicate.assetNo}`, custodyChangedAt: 0 };
        const status = duplicate.status === 'retired' ? 'retired' : 'available';
        mergeToolRecords(
          company,
          addTool(company, { ...fields, status, lastMove: { at: -1, from: null } }),
          duplicate,
        );
      }
      expect(company.tryOperation(userId, op, payload)).toMatchObject({ error: null, rejectedLines: [] });
      expect(duplicates.filter(({ id }) => company.getRecord('tools', id))).toEqual([]);
    },
  );

  test.each([
    [undefined, 0],
    ['changed_by_someone_else', 1.5 * DAY_MS],
  ])('that saw the dropped custody gets %s if it is %i ms old', (expectedCode, ageMs) => {
    const { company, survivor, merge } = createPair({}, { holderUserId: 'crew' });
    const payload = createTransferPayload(company, 'jobsite', [survivor]);
    merge();
    const { error } = company.tryOperation('foreman', 'transferTools', payload, {
      occurredAt: company.now - ageMs,
    });
    expect(error?.code).toBe(expectedCode);
  });

  test('counts a tool as found if one record was expected and the other was scanned', () => {
    const { company, survivor, duplicate, merge } = createPair();
    merge();
    const written = company.runOperation('warehouse', 'submitCount', {
      placeId: 'main-warehouse',
      method: 'scan',
      foundToolIds: [],
      missingToolIds: [survivor.id],
      unexpectedToolIds: [duplicate.id],
      unknownTagIds: [],
    });
    expect(written.listRecords('counts')[0].results).toMatchObject({
      foundToolIds: [survivor.id],
      missingToolIds: [],
      unexpectedToolIds: [],
    });
  });

  test('withdraws a request that has moved to the survivor', () => {
    const { company, survivor, duplicate, merge, getTool } = createPair();
    const [request] = company
      .runOperation('crew', 'requestTool', { toolId: duplicate.id })
      .listRecords('toolRequests');
    expect(merge().requesterIds).toEqual(['crew']);
    company.runOperation('crew', 'withdrawToolRequest', toRequestEnding(request));
    expect(getTool(survivor).requesterIds).toEqual([]);
  });
});
