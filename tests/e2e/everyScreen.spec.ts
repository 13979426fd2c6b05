import { difference, flattenObject, pick, uniq } from 'es-toolkit';

import { es } from '@/locales/es';
import { seedSampleCompany } from '@/tests/support/emulator';

import { expect, findButton, findText, openRoute, signInAs, test } from './support/fixtures';
import {
  listAxeViolations,
  listScreenTexts,
  listTextLayoutViolations,
  listUndersizedElements,
} from './support/screenAudits';
import { listScreenVisits } from './support/screenCatalog';

/** The record fields that hold what people typed, which is shown untranslated. */
const USER_TEXT_FIELDS =
  'name displayName title category make model notes vendor rentalVendor supplier assetNo sku unit body note answer number reason blockReason rejectReason certificationTypes qrCode badgeCode'.split(
    ' ',
  );
const SPANISH_DATE_TEXT = 'ene feb mar abr may jun jul ago sep oct nov dic lun mar mié jue vie sáb dom';
/** An order's number is the same in every language. */
const ORDER_NUMBER_PREFIX = 'PO';
const LARGE_FONT_SCALE = 1.5;

function listWords(texts) {
  const tokens =
    texts
      .join(' ')
      .replace(/https?:\S+/g, '')
      .toLowerCase()
      .match(/[\p{L}\d]{2,}/gu) ?? [];
  return tokens.filter((token) => !/\d/.test(token));
}

function createVocabulary(company) {
  const userTexts = company
    .listWrites()
    .flatMap(({ record }) => Object.values(pick(record, USER_TEXT_FIELDS)));
  const initials = company.listRecords('users').map((user) => user.displayName.replace(/\P{Lu}/gu, ''));
  return new Set(
    listWords([
      ...initials,
      ...Object.values(flattenObject(es)),
      ...userTexts,
      SPANISH_DATE_TEXT,
      ORDER_NUMBER_PREFIX,
    ]),
  );
}

async function listScreenViolations(page, vocabulary) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  const axeViolations = await listAxeViolations(page);
  const unknownWords = uniq(listWords(await listScreenTexts(page))).filter((word) => !vocabulary.has(word));
  return [
    ...unknownWords.map((word) => `Untranslated: ${word}`),
    ...axeViolations,
    ...(await listUndersizedElements(page)),
    ...(await listTextLayoutViolations(page, LARGE_FONT_SCALE)),
  ];
}

test('acceptance 11: after switching to Spanish, every screen is in Spanish and accessible', async ({
  openPhone,
}) => {
  test.slow();
  const company = await seedSampleCompany();
  const vocabulary = createVocabulary(company);
  const visitsByUserId = listScreenVisits(company);
  const page = await openPhone({
    company,
    userId: 'manager',
    viewport: { width: 320, height: 640 },
    reducedMotion: 'reduce',
  });
  const violations = [];

  async function auditScreen(screenName) {
    violations.push(
      ...(await listScreenViolations(page, vocabulary)).map((violation) => `${screenName}: ${violation}`),
    );
  }

  const registeredNames = await page.evaluate(() => globalThis.toolmusterDev.listRouteNames());
  expect(
    difference(
      registeredNames,
      Object.values(visitsByUserId)
        .flat()
        .map(([name]) => name),
    ),
  ).toEqual([]);

  await openRoute(page, 'Settings');
  expect(await listScreenViolations(page, vocabulary)).toContain('Untranslated: settings');
  await page.getByRole('radio', { name: 'Español' }).click();

  for (const [userId, visits] of Object.entries(visitsByUserId)) {
    await signInAs(page, company, userId, 'es');
    for (const [name, params] of visits) {
      await openRoute(page, name, params);
      await auditScreen(`${userId} ${params?.screen ?? name}`);
    }
  }
  await openRoute(page, 'Settings');
  await findButton(page, 'Cerrar sesión').click();
  await auditScreen('sign-out sheet');
  await findButton(page.getByRole('dialog'), 'Cerrar sesión').click();
  await expect(findText(page, es.auth.title)).toBeVisible();
  await auditScreen('SignIn');

  expect(violations).toEqual([]);
});
