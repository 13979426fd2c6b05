import { expect, test } from 'vitest';

import { sortItems } from './sortItems';

test('ignores case and accents, orders numbers by value, and keeps equal names', () => {
  const items = ['Wire 12', 'wire 8', 'Box', 'Ángulo', 'Box'].map((name, id) => ({ id, name }));
  expect(sortItems(items).map((item) => item.name)).toEqual(['Ángulo', 'Box', 'Box', 'wire 8', 'Wire 12']);
});
