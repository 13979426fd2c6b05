import { groupBy, range as listIntegers, mapValues, sumBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { addCalendarDays } from '@/domain/calendarDate';
import { toToolLines } from '@/domain/custody/custodyState';
import { getMonthRange, listMonths } from '@/domain/dateRange';
import { getProjectUsage } from '@/domain/materials/projectUsage';
import { HOUR_MS } from '@/domain/time';
import { toZonedDate } from '@/domain/timeZones';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { createRandom } from '@/tests/support/random';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { countUnpricedRecords, listCostLines, sumJobCosts } from './jobCosts';

const TIME_ZONE = 'America/Denver';
const NOVEMBER = getMonthRange('2026-11-01');
const DECEMBER = getMonthRange('2026-12-01');

let company;

/** `text` is a day of 2026 such as `12-02`, which means noon in Denver, or a day and a time. */
const toTime = (text) => Date.parse(`2026-${text.includes('T') ? text : `${text}T12:00`}-07:00`);
const getDrill = () => company.getRecord('tools', 'drill');
const getLine = () => company.listToolLines(['drill'])[0];
const createMovePayload = (toId) => createTransferPayload(company, toId, [getDrill()]);
const createDamagePayload = () => ({ ...getLine(), reasonCode: 'unsafe', photoIds: ['photo'] });

function runAt(time, op, payload, userId = 'warehouse') {
  company.now = toTime(time);
  return company.runOperation(userId, op, payload);
}

function syncLate(time, op, payload) {
  expect(company.tryOperation('warehouse', op, payload, { occurredAt: toTime(time) }).error).toBeNull();
}

const moveDrill = (time, toId) => runAt(time, 'transferTools', createMovePayload(toId));

function addPrice(collection, id, effectiveDate, amountCents) {
  const entries = [{ effectiveDate, amountCents }];
  company.runOperation('warehouse', 'editPrices', { collection, recordIds: [id], entries });
}

function addCategoryRate(categoryName, effectiveDate, amountCents) {
  const [{ id }] = company
    .runOperation('warehouse', 'updateCategory', { categoryName })
    .listRecords('categories');
  addPrice('categories', id, effectiveDate, amountCents);
}

/** Reads only the periods that the report's query matches. */
function listLines(range = DECEMBER) {
  const months = listMonths(range.startDate, range.endDate);
  const toolPeriods = company
    .listRecords('toolPeriods')
    .filter((period) => period.months.some((month) => months.includes(month)));
  const settings = { ...company.getRecord('companies', company.companyId), ...range };
  return listCostLines(company, { toolPeriods, stockMoves: company.listRecords('stockMoves') }, settings);
}

const getJobValues = (field, range) =>
  Object.fromEntries(sumJobCosts(listLines(range)).map((job) => [job.id, job[field]]));
const getDayCounts = (range) => getJobValues('toolDayCount', range);
const getTotals = (range) => getJobValues('totalCents', range);

beforeEach(() => {
  company = createTestCompany({ now: toTime('09-01'), timeZone: TIME_ZONE });
  for (const id of ['a', 'b']) company.addPlace({ id, type: 'jobsite', name: `Job ${id}` });
  addTool(company, { id: 'drill', category: 'Drills' });
  addCategoryRate('Drills', '2026-12-20', 4000);
});

test('each weekday goes to its last jobsite, and a later rate changes no earlier day', () => {
  moveDrill('11-27', 'a');
  moveDrill('12-02', 'b');
  runAt('12-08', 'checkInTools', { placeId: 'main-warehouse', lines: [getLine()] });
  expect(getTotals()).toEqual({ a: 4000, b: 20_000 });
  addCategoryRate('Drills', '2027-01-05', 5000);
  addPrice('tools', 'drill', '2027-01-06', 6000);
  expect(getTotals()).toEqual({ a: 4000, b: 20_000 });
  addCategoryRate('Drills', '2026-11-01', 4000);
  addPrice('tools', 'drill', '2026-12-07', 1000);
  expect(getTotals()).toEqual({ a: 4000, b: 14_000 });
  company.runOperation('manager', 'updateCompany', { weekendToggleDates: ['2026-12-01'] });
  expect(getDayCounts()).toEqual({ a: 1, b: 7 });
});

test("days are those of the company's time zone", () => {
  moveDrill('11-02', 'a');
  moveDrill('11-30T23:30', 'spare-van');
  moveDrill('12-31T23:30', 'b');
  expect(getDayCounts()).toEqual({ b: 1 });
});

test('a month without any event is charged, in an area too, while the stay lasts and after it', () => {
  company.addPlace({ id: 'floor-2', type: 'area', name: 'Floor 2', parentPlaceId: 'a' });
  moveDrill('09-15', 'floor-2');
  expect(getDayCounts(NOVEMBER)).toEqual({ a: 21 });
  moveDrill('12-15', 'b');
  expect(getDayCounts(NOVEMBER)).toEqual({ a: 21 });
});

test('days on which the tool was missing or damaged are free', () => {
  moveDrill('12-01', 'a');
  runAt('12-03', 'reportMissing', { lines: [getLine()], photoIds: ['photo'] });
  runAt('12-08', 'reportFound', { lines: [getLine()], placeId: 'a' });
  runAt('12-14', 'reportDamaged', createDamagePayload());
  runAt('12-16', 'markRepaired', getLine());
  runAt('12-21', 'reportDamaged', createDamagePayload());
  // December 1, 2, 9, 10, 11, 17 and 18.
  expect(getDayCounts()).toEqual({ a: 7 });
});

test('a pending, a rejected and an undone transfer leave every day with the first job', () => {
  moveDrill('11-02', 'a');
  const [rejectedLine] = moveDrill('12-01', 'jobsite').listRecords('transferLines');
  expect(getDayCounts()).toEqual({ a: 23 });
  runAt(
    '12-03',
    'rejectTransferLines',
    { lineIds: [rejectedLine.id], reasonCode: 'other', note: 'No' },
    'foreman',
  );
  for (const toId of ['b', 'main-warehouse']) {
    const [line] = moveDrill('12-07', toId).listRecords('transferLines');
    runAt('12-10', 'undoTransferLines', { lineIds: [line.id] });
    expect(getDayCounts()).toEqual({ a: 23 });
  }
});

test('a transfer and a damage report that sync late count from when they happened', () => {
  moveDrill('12-01', 'a');
  const damagePayload = createDamagePayload();
  company.now = toTime('12-28');
  syncLate('12-09', 'transferTools', createMovePayload('b'));
  expect(getDayCounts()).toEqual({ a: 6, b: 17 });
  syncLate('12-04', 'reportDamaged', damagePayload);
  expect(getDayCounts()).toEqual({ a: 3 });
});

test('a held tool is charged to its job, and a late return overrules a change of job after it', () => {
  runAt('12-01', 'transferTools', { ...createMovePayload('warehouse'), jobsitePlaceId: 'a' });
  const returnPayload = createMovePayload('main-warehouse');
  runAt(
    '12-28',
    'changeToolJob',
    { jobsitePlaceId: 'b', lines: [{ ...getLine(), seenPlaceId: 'a' }] },
    'foreman',
  );
  expect(getDayCounts()).toEqual({ a: 19, b: 4 });
  syncLate('12-03', 'transferTools', returnPayload);
  expect(getDayCounts()).toEqual({ a: 3 });
});

test('the units of a pool are one line at its rate, which they keep when it is dissolved', () => {
  const toolIds = ['drill', addTool(company).id, addTool(company).id];
  const payload = { name: 'Drills', qrCode: company.createLabelCode(), toolIds };
  const [{ id: poolId }] = company.runOperation('warehouse', 'createPool', payload).listRecords('pools');
  addPrice('pools', poolId, '2026-01-01', 150);
  const lines = toToolLines(company.listRecords('tools').slice(0, 2));
  runAt('12-30', 'transferTools', { toType: 'jobsite', toId: 'a', lines });
  expect(listLines()).toMatchObject([{ recordId: poolId, quantity: 4, costCents: 600 }]);
  company.runOperation('warehouse', 'dissolvePool', { poolId });
  expect(getTotals()).toEqual({ a: 600 });
});

test('a retired unit keeps the rate of its dissolved pool when it is reinstated', () => {
  const payload = { name: 'Drills', qrCode: company.createLabelCode(), toolIds: ['drill'] };
  const [{ id: poolId }] = company.runOperation('warehouse', 'createPool', payload).listRecords('pools');
  const getDrillLine = () => toToolLines([company.getRecord('tools', 'drill')])[0];
  addPrice('pools', poolId, '2026-01-01', 150);
  moveDrill('12-28', 'a');
  runAt('12-29', 'retireTool', getDrillLine());
  runAt('12-30', 'dissolvePool', { poolId });
  expect(getTotals()).toEqual({ a: 300 });
  runAt('12-31', 'reinstateTool', getDrillLine());
  expect(getTotals()).toEqual({ a: 300 });
});

test("a merged category keeps its rate for earlier days, takes the target's, and gets its own back", () => {
  addCategoryRate('Power tools', '2026-01-01', 1000);
  moveDrill('12-17', 'a');
  runAt('12-18', 'updateCategory', { categoryName: 'Drills', name: 'Cordless drills' });
  runAt('12-22', 'mergeCategory', { categoryName: 'Cordless drills', targetName: 'Power tools' });
  expect(getTotals()).toEqual({ a: 3 * 4000 + 8 * 1000 });
  runAt('12-30', 'separateCategory', { categoryName: 'Drills' });
  expect(getTotals()).toEqual({ a: 5 * 4000 + 6 * 1000 });
});

test('a target without a rate takes that of the merged category, from the day of the merge', () => {
  const saw = addTool(company, { category: 'Saws' });
  runAt('12-28', 'transferTools', createTransferPayload(company, 'b', [saw]));
  moveDrill('12-28', 'a');
  runAt('12-31', 'mergeCategory', { categoryName: 'Drills', targetName: 'Saws' });
  expect(getTotals()).toEqual({ a: 16_000, b: 4000 });
  expect(countUnpricedRecords(listLines())).toBe(1);
});

test('weekends are charged between the dates of the setting', () => {
  moveDrill('11-02', 'a');
  runAt('12-31', 'updateCompany', { weekendToggleDates: ['2026-12-06', '2026-12-20'] }, 'manager');
  expect(getDayCounts(NOVEMBER)).toEqual({ a: 21 });
  // December 6, 12, 13 and 19.
  expect(getDayCounts()).toEqual({ a: 23 + 4 });
});

describe('a tool that changes its category', () => {
  const createCategoryPayload = (category, toolId = 'drill') => ({ toolId, changes: { category } });
  const setCategory = (time, ...parameters) =>
    runAt(time, 'updateTool', createCategoryPayload(...parameters));

  /** Returns the days of December by rate in cents. 23 are weekdays, 10 of them before December 15. */
  const countDaysByRate = () =>
    mapValues(
      groupBy(listLines(), (line) => line.priceCents),
      (lines) => sumBy(lines, (line) => line.quantity),
    );

  beforeEach(() => {
    addCategoryRate('Saws', '2026-01-01', 1000);
    moveDrill('11-02', 'a');
  });

  test.each([
    ['updateTool', createCategoryPayload('Saws')],
    ['importTools', { lines: [{ ...createCategoryPayload('Saws'), custody: {} }] }],
  ])('through %s keeps the rate of its earlier days', (op, payload) => {
    runAt('12-15', op, payload);
    expect(getTotals(NOVEMBER)).toEqual({ a: 21 * 4000 });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
  });

  test('twice on one day is charged for the second only', () => {
    addCategoryRate('Lifts', '2026-01-01', 9000);
    setCategory('12-15', 'Lifts');
    setCategory('12-15T15:00', 'Saws');
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
  });

  test('on the day of its registration is never charged for the first', () => {
    const { id } = addTool(company, { category: 'Drills', status: 'in_use', expectedPlaceId: 'b' });
    setCategory('11-02T15:00', 'Saws', id);
    expect(getTotals(NOVEMBER).b).toBe(21 * 1000);
  });

  test('and changes it back keeps the days between', () => {
    setCategory('12-15', 'Saws');
    setCategory('12-17', '');
    setCategory('12-18', 'Drills');
    expect(countDaysByRate()).toEqual({ 4000: 20, 1000: 2, null: 1 });
  });

  test('offline counts from the day of the edit, but not from before a change that synced first', () => {
    company.now = toTime('12-28');
    syncLate('12-15', 'updateTool', createCategoryPayload('Saws'));
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
    syncLate('12-02', 'updateTool', createCategoryPayload(''));
    expect(countDaysByRate()).toEqual({ 4000: 10, null: 13 });
  });

  test('follows a backdated price of either category, on the days that it spent there', () => {
    setCategory('12-15', 'Saws');
    addCategoryRate('Drills', '2026-11-01', 3000);
    addCategoryRate('Drills', '2026-12-14', 3500);
    addCategoryRate('Saws', '2026-12-07', 2000);
    expect(countDaysByRate()).toEqual({ 3000: 9, 3500: 1, 2000: 13 });
    addPrice('tools', 'drill', '2026-12-01', 500);
    expect(countDaysByRate()).toEqual({ 500: 23 });
  });

  test('keeps its rates when the former category is renamed and merged', () => {
    setCategory('12-15', 'Saws');
    runAt('12-16', 'updateCategory', { categoryName: 'Drills', name: 'Cordless drills' });
    runAt('12-22', 'mergeCategory', { categoryName: 'Cordless drills', targetName: 'Saws' });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
  });

  test('to the name into which its own was merged keeps the days before the merge', () => {
    runAt('12-15', 'mergeCategory', { categoryName: 'Drills', targetName: 'Saws' });
    setCategory('12-22', 'Saws');
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
  });

  test.each(['', 'Ladders'])(
    'from "%s", which has no rate, gets its first price for earlier days',
    (category) => {
      const { id } = addTool(company, { category, status: 'in_use', expectedPlaceId: 'b' });
      setCategory('12-15', 'Saws', id);
      addCategoryRate('Ladders', '2026-12-28', 300);
      expect(getTotals().b).toBe(23 * 1000);
    },
  );

  test('keeps the earlier days that its own first price covered', () => {
    const { id } = addTool(company, { category: '', status: 'in_use', expectedPlaceId: 'b' });
    addPrice('tools', id, '2026-12-10', 700);
    setCategory('12-15', 'Saws', id);
    expect(getTotals().b).toBe(23 * 700);
  });

  test('to one that gets its first price later has that price from the change', () => {
    setCategory('12-15', 'Ladders');
    addCategoryRate('Ladders', '2026-12-28', 300);
    expect(countDaysByRate()).toEqual({ 4000: 10, 300: 13 });
  });

  test("and then joins a pool has the pool's rate from that day, also after leaving it", () => {
    const payload = { name: 'Drills', qrCode: company.createLabelCode(), toolIds: [addTool(company).id] };
    const [{ id: poolId }] = company.runOperation('warehouse', 'createPool', payload).listRecords('pools');
    addPrice('pools', poolId, '2026-01-01', 150);
    addCategoryRate('Drills', '2026-01-01', 4000);
    setCategory('12-15', 'Saws');
    for (const time of ['12-17', '12-22']) runAt(time, 'updatePool', { poolId, addedToolIds: ['drill'] });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 2, 150: 11 });
    runAt('12-28', 'dissolvePool', { poolId });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 2, 150: 11 });
  });

  test('keeps its rates when it is merged into a record without a category, which loses them on undo', () => {
    const { id: toolId } = addTool(company, { category: '', custodyChangedAt: toTime('09-01') });
    setCategory('12-15', 'Saws');
    runAt('12-22', 'mergeTools', { toolId, duplicateToolId: 'drill' });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
    runAt('12-23', 'separateTools', { recordId: 'drill' });
    expect(countDaysByRate()).toEqual({ 4000: 10, 1000: 13 });
    expect(company.getRecord('prices', toolId)).toBeUndefined();
  });

  test('through a merge keeps the days of its former categories', () => {
    const duplicate = addTool(company, { category: 'Saws', custodyChangedAt: toTime('09-01') });
    setCategory('12-15', '');
    runAt('12-17', 'mergeTools', { toolId: 'drill', duplicateToolId: duplicate.id });
    expect(countDaysByRate()).toEqual({ 4000: 10, null: 2, 1000: 11 });
  });
});

test('net materials are charged at the unit cost of their date', () => {
  const bin = addBin(company, { balance: 5000 });
  addPrice('items', bin.itemId, '2026-12-05', 18.5);
  runAt('11-30T23:00', 'takeStock', createTakePayload(bin, 100));
  const [mistake] = runAt('12-01', 'takeStock', createTakePayload(bin, 2500)).listRecords('stockMoves');
  runAt('12-02', 'takeStock', createTakePayload(bin, 250));
  runAt('12-03', 'returnStock', { binId: bin.id, qty: 40, projectId: 'project' });
  addPrice('items', bin.itemId, '2026-12-10', 20.55);
  runAt('12-11', 'reverseStockMove', { moveId: mistake.id });
  expect(getTotals()).toEqual({ jobsite: 3885 });
  runAt('12-12', 'takeStock', createTakePayload(bin, 3));
  expect(listLines()).toMatchObject([
    { quantity: 210, costCents: 3885 },
    { quantity: 3, costCents: 62 },
  ]);
});

test('leftovers are credited at the cost of their take', () => {
  const bin = addBin(company, { balance: 5000 });
  addPrice('items', bin.itemId, '2026-12-01', 10);
  addPrice('items', bin.itemId, '2026-12-05', 20);
  runAt('12-02', 'takeStock', createTakePayload(bin, 100));
  const { lastTakeId } = getProjectUsage(company.listRecords('stockMoves'), 'project');
  runAt('12-09', 'returnStock', { binId: bin.id, qty: 60, projectId: 'project', lastTakeId });
  expect(listLines()).toMatchObject([{ quantity: 40, costCents: 400 }]);
});

test('a removed tool is still charged for its days', () => {
  moveDrill('12-01', 'a');
  runAt('12-02', 'retireTool', getLine());
  company.addRecord('removedRecords', { id: 'drill', collection: 'tools', fields: getDrill() });
  company.writeRecord('tools', { id: 'drill', isDeleted: true });
  expect(getTotals()).toEqual({ a: 8000 });
});

test.each(listIntegers(10))('random history %i costs the same as watching the tool hour by hour', (seed) => {
  const random = createRandom(seed);
  const statesByDate = {};
  const pickPlaceId = () => random.pickOne(['a', 'b', 'spare-van', 'main-warehouse']);
  const operations = [
    ...Array(4).fill(() => ['transferTools', createMovePayload(pickPlaceId())]),
    ...Array(3).fill(() => ['markRepaired', getLine()]),
    ...Array(3).fill(() => ['reportFound', { lines: [getLine()], placeId: pickPlaceId() }]),
    () => ['reportDamaged', createDamagePayload()],
    () => ['reportMissing', { lines: [getLine()], photoIds: ['photo'] }],
  ];
  for (let time = toTime('11-20T00:30'); time < toTime('12-31') + 100 * HOUR_MS; time += HOUR_MS) {
    const states = (statesByDate[toZonedDate(time, TIME_ZONE)] ??= [getDrill()]);
    company.now = time;
    if (random.getBoolean(0.06)) company.tryOperation('warehouse', ...random.pickOne(operations)());
    states.push(getDrill());
  }
  const expectedCounts = {};
  for (const date of listIntegers(31).map((offset) => addCalendarDays(DECEMBER.startDate, offset))) {
    const states = statesByDate[date];
    const jobId = states.findLast((tool) => ['a', 'b'].includes(tool.expectedPlaceId))?.expectedPlaceId;
    const isFree =
      [0, 6].includes(new Date(date).getUTCDay()) ||
      states.some((tool) => tool.isDamaged || tool.status === 'missing');
    if (jobId && !isFree) expectedCounts[jobId] = (expectedCounts[jobId] ?? 0) + 1;
  }
  expect(getDayCounts()).toEqual(expectedCounts);
});
