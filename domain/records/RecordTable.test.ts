import fc from 'fast-check';
import { expect, test } from 'vitest';

import { RecordTable } from './RecordTable';

const codeArbitrary = fc.constantFrom('a', 'b', 'c');
const stepArbitrary = fc.record({
  id: fc.constantFrom('1', '2', '3', '4'),
  code: fc.oneof(codeArbitrary, fc.constant(null), fc.array(codeArbitrary, { maxLength: 3 })),
  isDeletion: fc.boolean(),
  queriedCode: fc.option(codeArbitrary),
});

test('an index of strings or string arrays matches a full scan after any writes', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 30 }), (steps) => {
      const table = new RecordTable();
      for (const { id, code, isDeletion, queriedCode } of steps) {
        table.setRecord(id, isDeletion ? undefined : { id, code });
        if (!queriedCode) continue;
        const expected = table.listRecords().filter((record) => [record.code].flat().includes(queriedCode));
        expect(new Set(table.queryRecords('code', queriedCode))).toEqual(new Set(expected));
        expect(table.countRecords('code', queriedCode)).toBe(expected.length);
      }
    }),
    { seed: 1 },
  );
});

test('a query result keeps its identity until one of its records changes', () => {
  const table = new RecordTable();
  table.setRecord('1', { id: '1', code: 'a' });
  const matches = table.queryRecords('code', 'a');

  table.setRecord('2', { id: '2', code: 'b' });
  expect(table.queryRecords('code', 'a')).toBe(matches);
  table.setRecord('1', { id: '1', code: 'a', name: 'Drill' });
  expect(table.queryRecords('code', 'a')).toEqual([{ id: '1', code: 'a', name: 'Drill' }]);
});
