import { flattenObject } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';

import { OPERATIONS } from '@/domain/registry/operations';

import { en } from './en';
import { es } from './es';
import { createI18n } from './translator';

const englishTexts = flattenObject(en);
const spanishTexts = flattenObject(es);

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();
}

afterEach(() => vi.unstubAllGlobals());

test('both languages have the same keys and placeholders', () => {
  expect(Object.keys(spanishTexts).sort()).toEqual(Object.keys(englishTexts).sort());
  for (const [key, text] of Object.entries(englishTexts))
    expect(listPlaceholders(spanishTexts[key]), key).toEqual(listPlaceholders(text));
});

test('no two areas define the same key', () => {
  const areas = Object.values(
    import.meta.glob(['./en/*.ts', '!./en/index.ts'], { eager: true, import: 'default' }),
  );
  const keys = areas.flatMap((area) => Object.keys(flattenObject(area)));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every operation has a name for the sync queue', () => {
  expect(Object.keys(en.operations).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each([true, false])(
  'Spanish plurals are right when Intl.PluralRules is available: %s',
  (hasPluralRules) => {
    if (!hasPluralRules)
      vi.stubGlobal('Intl', {
        NumberFormat: Intl.NumberFormat,
        getCanonicalLocales: Intl.getCanonicalLocales,
      });
    const t = createI18n().getFixedT('es');
    expect([0, 1, 2, 1_000_000].map((count) => t('sync.unsyncedCount', { count }))).toEqual([
      '0 cambios sin sincronizar',
      '1 cambio sin sincronizar',
      '2 cambios sin sincronizar',
      '1000000 cambios sin sincronizar',
    ]);
  },
);

test('Spanish numbers use US separators', () => {
  expect(createI18n().getFixedT('es')('sync.loadedCount', { loadedCount: 1500, totalCount: 50_000 })).toBe(
    '1,500 de 50,000 registros',
  );
});
