import { expect, test } from 'vitest';

import { sortByText } from './text';

test('sorts numbers by value and ignores case', () => {
  expect(sortByText(['Van 10', 'van 2', 'Área'], (name) => name)).toEqual(['Área', 'van 2', 'Van 10']);
});

test('sorts names like a Spanish collator, and keeps equal names in their order', () => {
  const names = [
    'Peña',
    'Penz',
    'Peo',
    'ÑU',
    'Nuria',
    'Oscar',
    'josé',
    'Jose',
    'Ana Ruiz',
    'Ana',
    'Anabel',
    '',
    '3/4"',
    '12 ft',
  ];
  const collator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });
  expect(sortByText(names, (name) => name)).toEqual([...names].sort(collator.compare));
});
