import { readFileSync } from 'node:fs';

import pdfMake from 'pdfmake';

import { consoleI18n } from '@/console/src/locales/i18n';
import { createDocumentPdf } from '@/console/src/pdf/createDocumentPdf';

const fontSources = { normal: 'DejaVuSansCondensed.ttf', bold: 'DejaVuSansCondensed-Bold.ttf' };
for (const name of Object.values(fontSources))
  pdfMake.addVirtualFileSystem({
    [name]: readFileSync(`node_modules/dejavu-fonts-ttf/ttf/${name}`, 'base64'),
  });

export function createTestPdf(document, options = {}) {
  return createDocumentPdf(document, {
    t: consoleI18n.getFixedT('en'),
    companyName: 'Eléctrica Muñoz',
    dateText: 'Jan 8, 2027',
    paperSize: 'LETTER',
    loadPhoto: async () => null,
    fontSources,
    ...options,
  });
}
