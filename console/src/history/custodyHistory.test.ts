import { orderBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listPoolUnits } from '@/domain/pools/poolRecords';
import { deriveRecordId } from '@/domain/records/recordIds';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { CUSTODY_HISTORY_PAGE_SIZE, listRecentCustodyRecords, mergeCustodyPages } from './custodyHistory';
import { listCustodyRows } from './custodyRows';

test('pages of several sources have every record once, and split no operation', () => {
  const createRecords = (at, count) =>
    range(count).map((index) => ({ id: deriveRecordId(`${at}`, 'toolEvents', index), at }));
  const sharedRecords = createRecords(3, 120);
  const sources = [
    [...createRecords(5, 150), ...sharedRecords, ...createRecords(1, 30)],
    [...createRecords(4, 200), ...sharedRecords, ...createRecords(2, 80)],
  ].map((records) => orderBy(records, ['at', 'id'], ['desc']));
  const pageSizes = [];
  let cursor = { at: Infinity };
  const isOlder = ({ at, id }) => at < cursor.at || (at === cursor.at && id < cursor.id);
  while (cursor) {
    const page = mergeCustodyPages(
      sources.flatMap((records) => records.filter(isOlder).slice(0, CUSTODY_HISTORY_PAGE_SIZE)),
    );
    pageSizes.push(page.records.length);
    cursor = page.nextCursor;
  }

  expect(pageSizes).toEqual([150, 200, 120 + 80, 30]);
});

test("a van's history has what came in and went out, with a pool's units in one row", () => {
  const company = createTestCompany();
  const tool = addTool(company);
  sendTools(company, 'warehouse', 'spare-van', [tool, ...listPoolUnits(company, addPool(company, 4).id)]);
  sendTools(company, 'foreman', 'foreman', [tool]);
  sendTools(company, 'foreman', 'crew', [tool]);
  const listRowTexts = (type, id) =>
    listCustodyRows(
      (key) => key.split('.').at(-1),
      company,
      [id],
      listRecentCustodyRecords(company, { type, ids: [id] }),
    )
      .map(({ title, quantity }) => `${title} ${quantity}`)
      .sort();

  expect(listRowTexts('place', 'spare-van')).toEqual(['in 1', 'in 4', 'out 1']);
  expect(listRowTexts('person', 'foreman')).toEqual(['in 1', 'pending 1']);
});
