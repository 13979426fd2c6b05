import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { CodeIndex, resolveCode } from '@/domain/codes';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { listSampleLabels } from '@/domain/demo/sampleLabels';
import { listReplicaCollections } from '@/domain/registry/visibility';
import { ROLES } from '@/domain/roles';
import { estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { createCompanyView } from '@/tests/support/companyView';

import { buildSampleCompany } from '.';

const COLLECTIONS_WITHOUT_SCREEN = ['userContacts', 'invites', 'addressChanges', 'deferredDecisions'];
/** The demo refuses imports. */
const IMPORT_COLLECTIONS = ['imports', 'importOrigins', 'importAnswers', 'itemExtras', 'removedRecords'];

const demo = buildSampleCompany('demo', Date.UTC(2027, 0, 15, 9), true);

test.each(ROLES)('a %s visitor has records in every collection that a screen shows', (role) => {
  const view = createCompanyView(demo, role);
  const emptyCollections = listReplicaCollections(demo.getRecord('users', role)).filter(
    (collection) =>
      ![...COLLECTIONS_WITHOUT_SCREEN, ...IMPORT_COLLECTIONS].includes(collection) &&
      view.listRecords(collection).length === 0,
  );
  expect(emptyCollections).toEqual([]);
});

test('there is a sample label of each type, and each opens its record', () => {
  const view = createCompanyView(demo, 'crew');
  const labels = listSampleLabels(view, demo.getRecord('users', 'crew'));

  expect(new Set(labels.map(({ type }) => type))).toEqual(new Set(['tool', 'bin', 'kit', 'pool', 'user']));
  for (const { type, id, code } of labels) {
    const scan = { text: formatLabelUrl('tools.example.com', type, code), format: 'qr' };
    expect(resolveCode(view.getIndex(CodeIndex), scan)).toMatchObject([{ type, id }]);
  }
});

test.each([
  ['crew', ['foreman', 'warehouse']],
  ['foreman', ['crew', 'warehouse']],
  ['warehouse', ['crew', 'foreman']],
  ['manager', []],
])('the sample badges of %s are those of people whom a visitor can become', (userId, expectedIds) => {
  const labels = listSampleLabels(createCompanyView(demo, userId), demo.getRecord('users', userId));

  expect(labels.filter(({ type }) => type === 'user').map(({ id }) => id)).toEqual(expectedIds);
});

test('the demo claims no address or company code, and leaves room in the commit of its reset', () => {
  expect([...demo.listRecords('signInAddresses'), ...demo.listRecords('joinCodes')]).toEqual([]);
  expect(sumBy(demo.listWrites(), estimateWriteBytes)).toBeLessThan(MAX_COMMIT_BYTES / 2);
});
