import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWorkbook } from '@/console/src/export/createWorkbook';
import { formatTableCsv } from '@/console/src/export/formatCsv';
import { consoleI18n } from '@/console/src/locales/i18n';
import { createToolColumns } from '@/console/src/pages/tools/toolColumns';
import { getCategoryName } from '@/domain/tools/categories';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import { importText } from '@/tests/support/importFiles';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

const FIRST_FILE = `Tag,Name,Category,Make,Model,Serial,Place,Holder,Status,Qty,Cost,Vendor,Colour
007,Drill,Drills,Arden,D-1,SN100001,Clinic,Alex Crew,,,"$1,299.00",Northside,Red
A-2,Drill,Drills,Arden,D-1,SN100002,Van 1,,Broken,,80,,
,Cord,,,,,Tool crib,,,2,12.5,,Orange
A-4,Pump,,,,,Van 2,Blake Crew,Stolen,,,,
A-5,Level,,,,,,,Sold,,,,`;
const TOOL_COUNT = 8;

const textArbitrary = fc
  .array(fc.constantFrom('Peña', '3/4"', '=1+1', '0042', "'tis", "'05", 'a,b;c', '12E4', '-5', '电钻'), {
    minLength: 1,
    maxLength: 3,
  })
  .map((words) => words.join(' '));
const dateArbitrary = fc
  .integer({ min: 0, max: 9000 })
  .map((day) => new Date(Date.UTC(2001, 0, day)).toISOString().slice(0, 10));
const VALUE_ARBITRARIES = {
  name: textArbitrary,
  category: textArbitrary,
  make: textArbitrary,
  model: textArbitrary,
  toolNotes: fc.array(textArbitrary, { minLength: 1, maxLength: 2 }).map((lines) => lines.join('\n')),
  vendor: textArbitrary,
  Colour: textArbitrary,
  costCents: fc.integer({ min: 0, max: 99_999_999 }),
  purchaseDate: dateArbitrary,
  warrantyEndDate: dateArbitrary,
};
const editArbitrary = fc.oneof(
  ...Object.entries(VALUE_ARBITRARIES).map(([field, value]) =>
    fc.record({ toolIndex: fc.nat(TOOL_COUNT - 1), field: fc.constant(field), value }),
  ),
);

function listToolStates(company) {
  return company.listRecords('tools').map((tool) => {
    const purchase = company.getRecord('toolPurchases', tool.id) ?? BLANK_PURCHASE;
    return {
      ...omit({ ...purchase, ...tool }, ['editStamps', 'extraFields', 'notes']),
      category: getCategoryName(company, tool.category),
      toolNotes: tool.notes,
      ...Object.fromEntries(purchase.extraFields.map(({ name, value }) => [name, value])),
    };
  });
}

test('importing an export applies exactly the edits of its descriptive cells', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('en', 'es'),
      fc.constantFrom(['Tools.csv', formatTableCsv], ['Tools.xlsx', createWorkbook]),
      fc.array(editArbitrary, { maxLength: 12 }),
      async (locale, [fileName, writeFile], edits) => {
        const company = createTestCompany();
        await importText(company, 'tools', FIRST_FILE);
        sendTools(company, 'warehouse', 'crew-2', [addTool(company)]);
        addTool(company, { holderUserId: 'crew', dueDate: '2027-02-05' });
        const t = consoleI18n.getFixedT(locale);
        const columns = createToolColumns(t, company);
        const headers = columns.map(({ header }) => header);
        const rows = company
          .listRecords('tools')
          .map((tool) => columns.map((column) => column.getValue(tool)));
        const expectedStates = listToolStates(company);
        for (const { toolIndex, field, value } of edits) {
          rows[toolIndex][headers.indexOf(t(`console.fields.${field}`, field))] = value;
          expectedStates[toolIndex][field] = value;
        }
        const cellColumns = columns.map((column, index) => ({ ...column, getValue: (row) => row[index] }));
        await importText(company, 'tools', await writeFile(cellColumns, rows), { fileName });
        expect(listToolStates(company)).toEqual(expectedStates);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
