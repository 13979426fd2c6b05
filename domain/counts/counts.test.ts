import { mapValues, omit, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createCountPayload, createTagId, submitCountWithPages } from '@/tests/support/tags';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { getReviewActions, listOtherHolderNames } from './review';
import { EMPTY_SWEEP, extendSweep, getSweepWarning } from './sweep';
import {
  getNewSightings,
  listExpectedTools,
  MAX_EXPECTED_TOOL_COUNT,
  MAX_UNEXPECTED_TOOL_COUNT,
  MAX_UNKNOWN_TAG_COUNT,
  tallyCount,
  toCountLists,
} from './tally';

const NO_SIGHTINGS = { toolIds: [], unknownTagIds: [] };

/** Returns a company with one tool for each entry, whose key is the tool's ID. */
function createCompanyWithTools(fieldsById) {
  const company = createTestCompany();
  mapValues(fieldsById, (fields, id) => addTool(company, { id, ...fields }));
  return company;
}

function submitCount(company, userId, placeId, lists) {
  return company.runOperation(userId, 'submitCount', createCountPayload(placeId, lists));
}

describe('the expected tools', () => {
  const company = createCompanyWithTools({
    inWarehouse: {},
    inCrib: { expectedPlaceId: 'tool-crib' },
    damaged: { expectedPlaceId: 'tool-crib', status: 'damaged' },
    retired: { expectedPlaceId: 'tool-crib', status: 'retired' },
    missing: { expectedPlaceId: 'tool-crib', status: 'missing' },
    leaving: { expectedPlaceId: 'tool-crib', status: 'in_transit' },
    inVan: { expectedPlaceId: 'crew-van' },
    withDriver: { holderUserId: 'crew' },
    leavingDriver: { holderUserId: 'crew', status: 'in_transit' },
    onSite: { expectedPlaceId: 'jobsite' },
    withForeman: { holderUserId: 'foreman' },
  });

  test.each([
    ['tool-crib', ['inCrib', 'damaged']],
    ['main-warehouse', ['inWarehouse', 'inCrib', 'damaged']],
    ['crew-van', ['inVan', 'withDriver']],
    ['jobsite', ['onSite']],
    ['spare-van', []],
  ])('of %s', (placeId, expectedIds) => {
    expect(listExpectedTools(company, placeId).map((tool) => tool.id)).toEqual(expectedIds);
  });
});

describe('the tally', () => {
  const createCribCompany = () =>
    createCompanyWithTools({
      heard: { expectedPlaceId: 'tool-crib', bleTagId: createTagId(1) },
      silent: { expectedPlaceId: 'tool-crib', bleTagId: createTagId(2) },
      untagged: { expectedPlaceId: 'tool-crib' },
      visitor: { holderUserId: 'crew', bleTagId: createTagId(3) },
    });

  test('sorts heard tags into found, missing and unexpected, once each', () => {
    const company = createCribCompany();
    const bleTagIds = [1, 3, 9, 1].map(createTagId);
    const sightings = getNewSightings(company, NO_SIGHTINGS, bleTagIds);
    expect(toCountLists(tallyCount(company, 'tool-crib', sightings))).toEqual({
      foundToolIds: ['heard'],
      pools: [],
      missingToolIds: ['silent', 'untagged'],
      unexpectedToolIds: ['visitor'],
      unknownTagIds: [createTagId(9)],
    });
    expect(getNewSightings(company, sightings, bleTagIds)).toEqual(NO_SIGHTINGS);
  });

  test('finds the tool of an unknown tag once its pairing syncs', () => {
    const company = createCribCompany();
    const sightings = getNewSightings(company, NO_SIGHTINGS, [createTagId(9)]);
    company.updateRecord('tools', 'untagged', { bleTagId: createTagId(9) });
    expect(toCountLists(tallyCount(company, 'tool-crib', sightings))).toMatchObject({
      foundToolIds: ['untagged'],
      unknownTagIds: [],
    });
  });

  test('caps unknown tags without dropping a tool', () => {
    const sightings = getNewSightings(
      createCribCompany(),
      NO_SIGHTINGS,
      [...range(100, 1100), 1].map(createTagId),
    );
    expect(sightings.unknownTagIds).toHaveLength(MAX_UNKNOWN_TAG_COUNT);
    expect(sightings.toolIds).toEqual(['heard']);
  });
});

describe('the sweep warning', () => {
  const taggedTools = [{ bleTagId: createTagId(1) }];
  const createSweep = (...intervals) =>
    intervals.reduce((sweep, [start, end]) => extendSweep(sweep, start * 1000, end * 1000), EMPTY_SWEEP);

  test.each([
    ['29 seconds, saved in steps', createSweep([0, 10], [0, 20], [0, 29]), true, 'too_short'],
    ['30 seconds', createSweep([0, 10], [0, 30]), true, null],
    ['a pause of one second', createSweep([0, 10], [11, 31]), true, null],
    ['a phone call', createSweep([0, 10], [70, 120]), true, 'interrupted'],
    ['Bluetooth turned off', createSweep([0, 40]), false, 'interrupted'],
    ['a clock that was set back', createSweep([100, 110], [100, 5]), true, 'too_short'],
  ])('after %s', (_description, sweep, isListening, expected) => {
    expect(getSweepWarning(sweep, taggedTools, isListening)).toBe(expected);
  });

  test('is absent when more listening could find nothing', () => {
    expect(getSweepWarning(createSweep([0, 2]), [{ bleTagId: null }], true)).toBeNull();
  });
});

describe('submitCount', () => {
  test('records where tools were seen and changes no custody', () => {
    const company = createCompanyWithTools({
      found: { expectedPlaceId: 'crew-van' },
      missing: { holderUserId: 'crew' },
      visitor: {},
    });
    const omitSighting = (tool) => omit(tool, ['lastSeenPlaceId', 'lastSeenPlaceAt']);
    const toolsBefore = company.listRecords('tools').map(omitSighting);
    submitCount(company, 'crew', 'crew-van', {
      foundToolIds: ['found'],
      missingToolIds: ['missing'],
      unexpectedToolIds: ['visitor'],
    });
    expect(company.listRecords('tools').map(omitSighting)).toEqual(toolsBefore);
    expect(company.listRecords('tools').map((tool) => tool.lastSeenPlaceId)).toEqual([
      'crew-van',
      null,
      'crew-van',
    ]);
  });

  test('tells the warehouse and the responsible person once, and only of missing tools', () => {
    const company = createCompanyWithTools({
      first: { expectedPlaceId: 'crew-van' },
      second: { holderUserId: 'crew' },
    });
    expect(
      submitCount(company, 'foreman', 'crew-van', { foundToolIds: ['first'] }).listRecords('notifications'),
    ).toEqual([]);
    const written = submitCount(company, 'foreman', 'crew-van', { missingToolIds: ['first', 'second'] });
    const content = {
      kind: 'count_missing_tools',
      targetId: written.listRecords('counts')[0].id,
      params: { count: 2, placeName: 'Van 1' },
    };
    expect(written.listRecords('notifications')).toMatchObject(
      ['warehouse', 'warehouse-2', 'crew'].map((userId) => ({ userId, ...content })),
    );
  });

  test('does not replace a newer sighting when it syncs late', () => {
    const company = createCompanyWithTools({ tool: {} });
    submitCount(company, 'crew', 'jobsite', { unexpectedToolIds: ['tool'] });
    const latePayload = createCountPayload('main-warehouse', { foundToolIds: ['tool'] });
    expect(
      company.tryOperation('crew', 'submitCount', latePayload, { occurredAt: company.now - 60_000 }).status,
    ).toBe('applied');
    expect(company.getRecord('tools', 'tool').lastSeenPlaceId).toBe('jobsite');
  });

  test('lists a tool that has a holder and a place as with that person, not as missing', () => {
    const company = createCompanyWithTools({
      borrowed: { holderUserId: 'crew', expectedPlaceId: 'jobsite' },
    });
    for (const placeId of ['jobsite', 'crew-van']) {
      const tally = tallyCount(company, placeId, NO_SIGHTINGS);
      expect(tally).toMatchObject({ missingTools: [], heldTools: [{ id: 'borrowed' }] });
      const written = submitCount(company, 'foreman', placeId, toCountLists(tally));
      expect(written.listRecords('counts')).toMatchObject([
        { heldToolIds: ['borrowed'], results: { missingToolIds: [] } },
      ]);
      expect(written.listRecords('notifications')).toEqual([]);
    }
  });

  test('does not list as missing a tool that had left before the count', () => {
    const company = createCompanyWithTools({ moved: { expectedPlaceId: 'jobsite' } });
    const [count] = submitCount(company, 'crew', 'crew-van', { missingToolIds: ['moved'] }).listRecords(
      'counts',
    );
    expect(count.results.missingToolIds).toEqual([]);
  });

  test('tells nobody of a missing tool that a newer count has found', () => {
    const company = createCompanyWithTools({ tool: {} });
    const occurredAt = company.now++;
    submitCount(company, 'crew', 'main-warehouse', { foundToolIds: ['tool'] });
    const latePayload = createCountPayload('main-warehouse', { missingToolIds: ['tool'] });
    const { written } = company.tryOperation('foreman', 'submitCount', latePayload, { occurredAt });
    expect(written.listRecords('counts')).toHaveLength(1);
    expect(written.listRecords('notifications')).toEqual([]);
  });

  test('stores no ID that names no tool', () => {
    const company = createCompanyWithTools({ tool: {} });
    const listUnknownIds = (prefix) => range(1000).map((index) => `${prefix}-${index}`);
    const [count] = submitCount(company, 'crew', 'main-warehouse', {
      foundToolIds: [...listUnknownIds('found'), 'tool'],
      missingToolIds: listUnknownIds('missing'),
      unexpectedToolIds: listUnknownIds('unexpected'),
    }).listRecords('counts');
    expect(count.results).toMatchObject({
      foundToolIds: ['tool'],
      missingToolIds: [],
      unexpectedToolIds: [],
    });
    const page = { countId: count.id, pageIndex: 0, detections: [{ toolId: 'found-1' }] };
    const written = company.runOperation('crew', 'applyCountPage', page);
    expect([...written.listRecords('tools'), ...written.listRecords('seenEvents')]).toEqual([]);
  });

  test('writes each tool once with its detection, in a commit that names no user', async () => {
    const company = createTestCompany({ locationCaptureEnabled: true });
    for (const id of ['heard', 'typed']) addTool(company, { id, bleTagId: createTagId(id.charCodeAt(0)) });
    const server = new MemoryServer(company);
    const phone = await openMemoryPhone(server, 'crew');
    await submitCountWithPages(
      phone.client,
      createCountPayload('main-warehouse', { foundToolIds: ['heard', 'typed'] }),
      [{ toolId: 'heard', batteryMillivolts: 2900, coordinates: { lat: 40, lng: -105 } }],
    );
    await phone.waitUntilSynced();
    expect(
      server.database.commits.slice(1).map(({ writes }) => writes.map((write) => write.collection).sort()),
    ).toEqual([
      ['counts', 'operationResults'],
      ['seenEvents', 'tools', 'tools'],
    ]);
    expect(server.records.listRecords('tools')).toMatchObject([
      { lastSeenPlaceId: 'main-warehouse', lastSeenLat: 40, bleBatteryMillivolts: 2900 },
      { lastSeenPlaceId: 'main-warehouse', lastSeenLat: null, lastSeenAt: null },
    ]);
  });

  test('refuses a tool that is both found and missing', () => {
    const payload = createCountPayload('jobsite', { foundToolIds: ['tool'], missingToolIds: ['tool'] });
    expect(createCompanyWithTools({ tool: {} }).tryOperation('crew', 'submitCount', payload).error.code).toBe(
      'invalid_payload',
    );
  });

  test('a count at every limit syncs, and its pages mark all of its tools', async () => {
    const company = createTestCompany();
    const addToolIds = (toolCount) => range(toolCount).map(() => addTool(company).id);
    const payload = createCountPayload('main-warehouse', {
      foundToolIds: addToolIds(MAX_EXPECTED_TOOL_COUNT),
      unexpectedToolIds: addToolIds(MAX_UNEXPECTED_TOOL_COUNT),
      unknownTagIds: range(MAX_UNKNOWN_TAG_COUNT).map(createTagId),
    });
    expect(JSON.stringify(payload).length).toBeLessThan(MAX_PAYLOAD_LENGTH);
    const server = new MemoryServer(company);
    const phone = await openMemoryPhone(server, 'warehouse');
    await submitCountWithPages(phone.client, payload);
    await phone.waitUntilSynced();
    expect(phone.client.getStatus()).toMatchObject({ unsyncedCount: 0, failedCount: 0 });
    expect(server.records.queryRecords('tools', 'lastSeenPlaceId', 'main-warehouse')).toHaveLength(8000);
  });
});

describe('the review', () => {
  function createReview(counterId, placeId) {
    const company = createCompanyWithTools({
      absent: { expectedPlaceId: placeId },
      held: { holderUserId: 'crew-2' },
      lost: { status: 'missing' },
      retired: { status: 'retired' },
      damaged: { holderUserId: 'crew-2', status: 'damaged', isDamaged: true },
      moving: { holderUserId: 'crew-2' },
    });
    sendTools(company, 'crew-2', 'foreman-2', [company.getRecord('tools', 'moving')]);
    const lists = {
      missingToolIds: ['absent'],
      unexpectedToolIds: ['held', 'lost', 'retired', 'damaged', 'moving'],
    };
    const [count] = submitCount(company, counterId, placeId, lists).listRecords('counts');
    const getActions = (userId) =>
      Object.fromEntries(getReviewActions(company, company.getRecord('users', userId), count));
    return { company, count, getActions };
  }

  test.each([
    ['crew', 'crew-van', 'crew', { absent: 'report_missing', lost: 'report_found' }],
    ['crew', 'jobsite', 'crew', { lost: 'report_found' }],
    ['crew', 'crew-van', 'foreman', { held: 'move_here', lost: 'report_found' }],
    ['crew', 'crew-van', 'manager', {}],
    [
      'warehouse',
      'tool-crib',
      'warehouse',
      {
        absent: 'report_missing',
        held: 'move_here',
        lost: 'report_found',
        damaged: 'move_here',
        moving: 'move_here',
      },
    ],
  ])('of a count by %s in %s offers %s what they may do', (counterId, placeId, reviewerId, expected) => {
    expect(createReview(counterId, placeId).getActions(reviewerId)).toEqual(expected);
  });

  test('drops a difference once the tool has moved on', () => {
    const { company, count, getActions } = createReview('foreman', 'jobsite');
    company.runOperation('foreman', 'reportMissing', {
      lines: company.listToolLines(['absent']),
      photoIds: [],
      countId: count.id,
    });
    sendTools(company, 'crew-2', 'spare-van', [company.getRecord('tools', 'held')]);
    expect(getActions('foreman')).toEqual({ lost: 'report_found' });
  });

  test('cannot report missing a tool that a newer count found, or move one that it found elsewhere', () => {
    const { company, count, getActions } = createReview('foreman', 'jobsite');
    submitCount(company, 'crew', 'jobsite', { foundToolIds: ['absent'], unexpectedToolIds: ['lost'] });
    submitCount(company, 'crew', 'crew-van', { unexpectedToolIds: ['held'] });
    expect(getActions('foreman')).toEqual({ lost: 'report_found' });
    const payload = { lines: company.listToolLines(['absent']), photoIds: [], countId: count.id };
    expect(company.tryOperation('foreman', 'reportMissing', payload).error.code).toBe('count_outdated');
  });

  test('names each other person who would lose a tool', () => {
    const company = createCompanyWithTools({
      a: { holderUserId: 'crew' },
      b: { expectedPlaceId: 'crew-van' },
      c: { holderUserId: 'foreman' },
      d: {},
    });
    expect(
      listOtherHolderNames(company, company.getRecord('users', 'foreman'), company.listRecords('tools')),
    ).toEqual(['Alex Crew']);
  });
});
