import { expect, test } from 'vitest';

import { createCompanyView } from '@/tests/support/companyView';
import { createTestCompany } from '@/tests/support/testCompany';

import { SortedItemIndex } from './SortedItemIndex';

function writeItems(view, names) {
  const writes = names.map((name, index) => ({ collection: 'items', record: { id: `item-${index}`, name } }));
  view.rebaseItems(writes, []);
}

test('ignores case and accents, orders numbers by value, keeps equal names and follows an edit', () => {
  const view = createCompanyView(createTestCompany(), 'crew');
  const listNames = () =>
    view
      .getIndex(SortedItemIndex)
      .listItems()
      .map((item) => item.name);

  writeItems(view, ['Wire 12', 'wire 8', 'Box', 'Ángulo', 'Box']);
  expect(listNames()).toEqual(['Ángulo', 'Box', 'Box', 'wire 8', 'Wire 12']);
  writeItems(view, ['Anchor']);
  expect(listNames()).toEqual(['Anchor', 'Ángulo', 'Box', 'Box', 'wire 8']);
});
