import { expect, test } from 'vitest';

import { consoleI18n } from '@/console/src/locales/i18n';
import { groupBySupplier, toOrderPayload } from '@/domain/materials/purchaseOrders';
import { createTestPdf } from '@/tests/support/documentPdf';
import { extractPdfText } from '@/tests/support/extractPdfText';
import { importText } from '@/tests/support/importFiles';
import { createTestCompany } from '@/tests/support/testCompany';

import { createOrderDocument } from './orderDocument';

const FILE_TEXT = `SKU,Name,Unit,Minimum,Reorder quantity,Supplier,Part number,Unit cost
W-12,Wire,ft,100,2500,Riverbend,11-2001,0.185
T-1,Tape,ea,5,20,Riverbend,,`;

test('the PDF states an order as it was issued, whatever has changed since', async () => {
  const company = createTestCompany();
  await importText(company, 'items', FILE_TEXT);
  const [group] = groupBySupplier(company, company.listRecords('reorders'));
  company.runOperation('warehouse', 'placeOrder', { ...toOrderPayload(group), note: 'Back gate' });
  await importText(company, 'items', FILE_TEXT.replace('0.185', '0.25').replace('Wire', 'Cable'));

  const order = { ...company.listRecords('purchaseOrders')[0], sequenceNumber: 1 };
  const document = createOrderDocument(consoleI18n.getFixedT('en'), order, 'Wren');
  const text = (await extractPdfText(await createTestPdf(document))).replace(/ +/g, ' ');
  for (const expectedLine of [
    'Purchase order PO-0001',
    'Supplier Riverbend',
    'Back gate',
    'Wire 11-2001 W-12 2,500 ft $0.185 $462.50',
    'Tape T-1 20 ea',
    'Total $462.50',
    'The total leaves out',
  ])
    expect(text).toContain(expectedLine);
});
