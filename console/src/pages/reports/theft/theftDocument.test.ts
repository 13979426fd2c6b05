import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { consoleI18n } from '@/console/src/locales/i18n';
import { createTestPdf } from '@/tests/support/documentPdf';
import { extractPdfText } from '@/tests/support/extractPdfText';
import { createTestCompany } from '@/tests/support/testCompany';
import { addPricedTool, reportTheft } from '@/tests/support/thefts';

import { createTheftDocument } from './theftDocument';
import { toTheftRows } from './theftRows';

test('the PDF has every serial on one line, and its total counts written-off tools but no recovered one', async () => {
  const company = createTestCompany();
  const tools = range(60).map((index) =>
    addPricedTool(company, 10_001, { serialNumber: `J77AD2204${10_000_000 + index}` }),
  );
  reportTheft(company, [...tools, addPricedTool(company, null, { photoUrl: 'media:/tools/a/b' })]);
  const listLines = (index) => company.listToolLines([tools[index].id]);
  for (const index of [0, 1])
    company.runOperation('crew', 'reportFound', { lines: listLines(index), placeId: 'jobsite' });
  for (const index of [1, 2]) company.runOperation('warehouse', 'retireTool', listLines(index)[0]);

  const [row] = toTheftRows(company, company.listRecords('theftReports'), company.listRecords('toolEvents'));
  const document = createTheftDocument(consoleI18n.getFixedT('en'), company, row, 'USD');
  const text = await extractPdfText(await createTestPdf(document));
  expect(document.blocks.flatMap(({ rows = [] }) => rows.flat())).toContainEqual({
    photoUrl: 'media:/tools/a/b',
  });
  for (const { serialNumber } of tools) expect(text).toContain(serialNumber);
  expect(text).toMatch(
    /Stolen tools \(59\).*Total +\$5,800\.58.*1 tool has no purchase cost.*Recovered.* \(2\).*Total +\$200\.02/s,
  );
});

test.each([[[1]], [[0, 1]]])(
  'a stolen tool that is merged stays in its report once (stolen: %j)',
  (indexes) => {
    const company = createTestCompany();
    const tools = range(2).map((index) =>
      addPricedTool(company, 500, { custodyChangedAt: company.now - 10 + index }),
    );
    reportTheft(
      company,
      indexes.map((index) => tools[index]),
    );
    company.runOperation('warehouse', 'mergeTools', { toolId: tools[0].id, duplicateToolId: tools[1].id });
    expect(toTheftRows(company, company.listRecords('theftReports'), [])).toMatchObject([
      { stolenTools: [{ id: tools[0].id }], recoveredTools: [] },
    ]);
  },
);
