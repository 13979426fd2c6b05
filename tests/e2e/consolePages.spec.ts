import { flattenObject } from 'es-toolkit';

import { es as consoleStrings } from '@/console/src/locales/es';
import linkStrings from '@/console/src/locales/es/linkPage';
import { listReportNames } from '@/console/src/pages/reports/reportNames';
import { SECTION_NAMES } from '@/console/src/shell/sections';
import { formatJoinCode } from '@/domain/company/joinCodes';
import { es as appStrings } from '@/locales/es';
import { seedSampleCompany } from '@/tests/support/emulator';

import { CONSOLE_URL, openConsole, uploadFile } from './support/console';
import { expect, findButton, findText, test } from './support/fixtures';
import { listAxeViolations } from './support/screenAudits';

const FILE_TEXT = 'Código,Nombre,Lugar,Responsable\nA-1,Taladro,Camión 7,Nadie\nA-1,Sierra,,';
const DATE_WORDS = 'ene feb mar abr may jun jul ago sep oct nov dic lun mié jue vie sáb dom am pm';
const DATA_FIELD =
  /\.(?:name|displayName|title|category|make|model|vendor|rentalVendor|unit|note|email|assetNo|serialNumber|sku|supplier|partNumber|number|certificationTypes\.\d+)$/;

function listWords(text) {
  return text.toLowerCase().match(/(?<![\p{L}\d])\p{L}{2,}(?![\p{L}\d])/gu) ?? [];
}

/** Returns the words that a Spanish page may show: those of the Spanish strings and those that people typed. */
function buildVocabulary(company) {
  const strings = Object.values(flattenObject({ appStrings, consoleStrings, linkStrings }));
  const joinCode = formatJoinCode(company.listRecords('companySecrets')[0].joinCode);
  const data = Object.entries(flattenObject(company.listWrites())).flatMap(([key, value]) =>
    DATA_FIELD.test(key) ? [value] : [],
  );
  return new Set(
    listWords([...strings, ...data, joinCode, FILE_TEXT, DATE_WORDS].join(' ').replace(/\{\{.*?\}\}/g, '')),
  );
}

function readPageText(page) {
  return page.evaluate(() =>
    [document.title, document.body.innerText]
      .concat(
        [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
          element.ariaLabel,
          element.placeholder,
        ]),
      )
      .join('\n'),
  );
}

test('every console page is in Spanish and has no serious accessibility violation', async ({ openPage }) => {
  const company = await seedSampleCompany();
  const vocabulary = buildVocabulary(company);
  const page = await openConsole(openPage, { company, userId: 'manager', locale: 'es' });
  const findings = [];

  async function auditPage(name) {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(findText(page, appStrings.common.loading)).toHaveCount(0);
    const untranslatedWords = new Set(
      listWords(await readPageText(page)).filter((word) => !vocabulary.has(word)),
    );
    findings.push(
      ...[...untranslatedWords, ...(await listAxeViolations(page))].map((finding) => `${name}: ${finding}`),
    );
  }

  async function openPath(path) {
    const previousTitle = await page.title();
    await page.goto(`${CONSOLE_URL}/#/${path}`);
    await expect(page).not.toHaveTitle(previousTitle);
  }

  await auditPage('dashboard');
  for (const path of [
    ...SECTION_NAMES.slice(1),
    'people/crew?tab=cards',
    `projects/${company.listRecords('planSheets')[0].projectId}`,
    `tools/${company.listRecords('repairs')[0].toolId}`,
    `tools/pools/${company.listRecords('pools')[0].id}`,
    'people/crew?tab=history',
    `places/${company.queryRecords('places', 'type', 'van')[0].id}`,
    `materials/${company.listRecords('stockMoves').at(-1).itemId}?tab=history`,
    ...listReportNames(true).map(
      (name) => `reports/${name}?person=crew&tool=${company.listRecords('toolEvents').at(-1).toolId}`,
    ),
    'reports/theft/new?place=van-2',
    `reports/theft/${company.listRecords('theftReports')[0].id}`,
  ]) {
    await openPath(path);
    await auditPage(path);
    for (const addButton of await page.getByRole('button', { name: /^(Agregar|Invitar) / }).all()) {
      await addButton.click();
      await auditPage(`${path} dialog`);
      await findButton(page, 'Cancelar').click();
    }
  }
  await openPath('import');
  await uploadFile(page, 'herramientas.csv', FILE_TEXT);
  await findButton(page, 'Cambiar columnas').click();
  await auditPage('import preview');
  await findButton(page, 'Importar 1 fila').click();
  await expect(findText(page, 'Importación terminada')).toBeVisible();
  await auditPage('import result');
  await findButton(page, 'Cerrar sesión').click();
  await expect(findButton(page, 'Crear empresa')).toBeVisible();
  await auditPage('sign-in');
  await findButton(page, 'Crear empresa').click();
  await auditPage('new company');
  await page.goto(`${CONSOLE_URL}/t/7K2M9XQ4TD`);
  await auditPage('label link');

  expect(findings).toEqual([]);
});
