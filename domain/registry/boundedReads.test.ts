import { range, sumBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { toRequestEnding } from '@/domain/custody/requestTool';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

/** Each runs operations that leave history behind. */
const ROUTINES = {
  'a take below the minimum'(company, bin) {
    company.runOperation('crew', 'takeStock', createTakePayload(bin, 1));
    company.runOperation('warehouse', 'discardReorder', {
      reorderId: findOpenReorder(company, bin.itemId).id,
    });
  },
  'a stock count that a take overtook'(company, bin) {
    company.runOperation('crew', 'takeStock', createTakePayload(bin, 1));
    company.runOperation('warehouse', 'countStock', {
      lines: [{ binId: bin.id, countedQty: 50, ageMs: HOUR_MS }],
    });
  },
  'a request for a tool'(company) {
    const [request] = company
      .runOperation('crew', 'requestTool', { toolId: 'drill' })
      .listRecords('toolRequests');
    company.runOperation('foreman', 'declineToolRequest', toRequestEnding(request));
  },
};

test.each(Object.entries(ROUTINES))('%s reads no more records as history grows', (_title, runRoutine) => {
  const company = createTestCompany();
  const bin = addBin(company, { balance: 50, minQty: 100 });
  addTool(company, { id: 'drill' });
  const queryRecords = vi.spyOn(company, 'queryRecords');
  const readCounts = range(20).map(() => {
    company.now += 14 * DAY_MS;
    queryRecords.mockClear();
    runRoutine(company, company.getRecord('bins', bin.id));
    return sumBy(queryRecords.mock.results, ({ value }) => value.length);
  });
  expect(readCounts.at(-1)).toBe(readCounts[1]);
});
