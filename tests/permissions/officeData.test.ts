import { difference, isPlainObject, mapValues, range } from 'es-toolkit';
import { beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { PHOTO_COLLECTIONS } from '@/domain/photos/photos';
import { COLLECTION_NAMES, COLLECTIONS } from '@/domain/registry/collections';
import { OPERATIONS } from '@/domain/registry/operations';
import { canReadRecord, getReadScope } from '@/domain/registry/visibility';
import { REMOVABLE_COLLECTIONS } from '@/domain/removal/types';
import { composeNotificationEmail } from '@/functions/delivery/composeMessages';
import { loadAreas } from '@/tests/simulation/loadAreas';
import { createCompanyView } from '@/tests/support/companyView';
import { importText } from '@/tests/support/importFiles';
import { createRandom } from '@/tests/support/random';
import { addTool, createTestCompany, runServerTransaction } from '@/tests/support/testCompany';

// Every operation is covered through its permission row and its simulation generator, provided that the name of
// each amount of money ends in `Cents`.

const ROWS = Object.assign({}, ...Object.values(import.meta.glob('./rows/*.ts', { eager: true })));
const SENTINEL_CENTS = 98_765_431;
/** The price as cents, as typed and as formatted. */
const SENTINEL_PATTERN = /987,?654\.?31/;
const FIELD_USER_IDS = ['crew', 'crew-2', 'foreman', 'foreman-2'];
/** Without `removedRecords`, from which a late operation restores copies of what its user could read. */
const OFFICE_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) =>
    name !== 'removedRecords' &&
    getReadScope({ role: 'warehouse' }, name) &&
    !['crew', 'foreman'].some((role) => getReadScope({ role }, name)),
);

let areas;

beforeAll(async () => {
  areas = await loadAreas();
});

const isFieldUser = (user) => ['crew', 'foreman'].includes(user.role) && !user.isAdmin;
const hasSentinel = (value) => SENTINEL_PATTERN.test(JSON.stringify(value));
const listMoneyFields = (schema) =>
  JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })).match(
    /\w*(?:Cents|[Cc]ost|[Pp]rice)\w*(?=":)/g,
  ) ?? [];

function insertSentinel(value, field = '') {
  if (Array.isArray(value)) return value.map((element) => insertSentinel(element));
  if (isPlainObject(value)) return mapValues(value, (member, key) => insertSentinel(member, key));
  return field.endsWith('Cents') && typeof value === 'number' ? SENTINEL_CENTS : value;
}

function priceTools(company) {
  for (const { id } of company.listRecords('tools'))
    company.tryOperation('manager', 'updateTool', {
      toolId: id,
      changes: {},
      purchase: { costCents: SENTINEL_CENTS },
    });
}

/** Lists the records, with their edit stamps, and the emails that show the price to crew or a foreman. */
function listLeaks(company) {
  return company
    .listRecords('users')
    .filter(isFieldUser)
    .flatMap((user) => {
      const writes = company
        .listWrites()
        .filter(({ collection, record }) => canReadRecord(user, collection, record));
      const notifications = writes
        .filter((write) => write.collection === 'notifications')
        .map((write) => ({ params: {}, ...write.record }));
      const email = composeNotificationEmail(
        'example.com',
        { email: 'a@example.com', locale: 'en' },
        notifications,
      );
      return [...writes, email].filter(hasSentinel);
    });
}

/** For crew and foremen, checks that the handler reads no office record and that its result has no price. */
function submitChecked(company, userId, op, payload) {
  const isChecked = isFieldUser(company.getRecord('users', userId));
  const spies = [vi.spyOn(company, 'getRecord'), vi.spyOn(company, 'queryRecords')];
  const { error, rejectedLines } = company.tryOperation(userId, op, insertSentinel(payload));
  const readCollections = spies.flatMap((spy) => spy.mock.calls.map(([collection]) => collection));
  for (const spy of spies) spy.mockRestore();
  if (!isChecked) return;
  expect(
    readCollections.filter((name) => OFFICE_COLLECTIONS.includes(name)),
    `${op} by ${userId}`,
  ).toEqual([]);
  expect(hasSentinel([error, rejectedLines]), `the result of ${op}`).toBe(false);
}

test('each amount of money is named in cents, in a collection that only the office reads', () => {
  const moneyCollections = COLLECTION_NAMES.filter(
    (name) => listMoneyFields(COLLECTIONS[name].schema).length > 0,
  );
  const moneyFields = [...Object.values(COLLECTIONS), ...Object.values(OPERATIONS)].flatMap(({ schema }) =>
    listMoneyFields(schema),
  );
  expect(moneyCollections).toContain('toolPurchases');
  expect(difference(moneyCollections, OFFICE_COLLECTIONS)).toEqual([]);
  expect(moneyFields.filter((field) => !field.endsWith('Cents'))).toEqual([]);
});

test.each(REMOVABLE_COLLECTIONS)('a removed record of %s holds only what crew can read', (collection) => {
  expect(getReadScope({ role: 'crew' }, collection)).toBe('all');
});

test.each(Object.entries(ROWS))(
  '%s shows no price to crew or foremen',
  (op, { ownerRoles, createPayload }) => {
    for (const role of ownerRoles) {
      const company = createTestCompany();
      const payload = createPayload(company, role);
      priceTools(company);
      submitChecked(company, role, op, payload);
      expect(listLeaks(company)).toEqual([]);
    }
  },
);

test.each(PHOTO_COLLECTIONS.filter((name) => OFFICE_COLLECTIONS.includes(name)))(
  'the photo operations of crew do not read %s',
  (collection) => {
    const reference = {
      collection,
      recordId: 'record',
      photoId: 'photo',
      url: `media:/${collection}/record/photo`,
    };
    for (const op of ['attachPhoto', 'discardPhoto'])
      submitChecked(createTestCompany(), 'crew', op, reference);
  },
);

test('an import keeps a price from crew and foremen, in whichever column and however often it comes', async () => {
  const company = createTestCompany();
  for (const name of ['Drill', 'Hammer drill'])
    await importText(
      company,
      'tools',
      `Asset number,Name,Holder,Cost,Insured for\nA-1,${name},Alex Crew,"$987,654.31",987654.31`,
    );
  expect(company.listRecords('tools')).toMatchObject([{ name: 'Hammer drill' }]);
  expect(hasSentinel(company.listRecords('toolPurchases'))).toBe(true);
  // A price can be guessed from the hashes of its row's cells.
  expect(company.listRecords('importOrigins')).toMatchObject([{ cellHashes: expect.stringMatching(/./) }]);
  expect(OFFICE_COLLECTIONS).toContain('importOrigins');
  expect(listLeaks(company)).toEqual([]);
});

test('no random sequence of operations and server jobs shows a price to crew or foremen', () => {
  const random = createRandom(15);
  const company = createTestCompany();
  for (const holderUserId of [...FIELD_USER_IDS, null, null]) addTool(company, { holderUserId });
  for (const area of areas) area.seedCompany?.(company, random);
  priceTools(company);
  const generators = areas.flatMap((area) => Object.entries(area.payloadGenerators));
  for (const [op, generatePayload] of range(4).flatMap(() => generators)) {
    const user = company.getRecord('users', random.pickOne(OPERATIONS[op].roles));
    const view = createCompanyView(company, user.id);
    const payload = generatePayload({
      view,
      user,
      random,
      now: company.now,
      createPhotoId: random.createUuid,
      peerViews: [],
    });
    if (payload) submitChecked(company, user.id, op, payload);
  }
  for (const runJob of areas.flatMap((area) => Object.values(area.serverJobs ?? {})))
    runServerTransaction(company, runJob);
  expect(hasSentinel(company.listRecords('toolPurchases'))).toBe(true);
  expect(listLeaks(company)).toEqual([]);
});

test('the check finds a price in a shared record', () => {
  const company = createTestCompany();
  addTool(company, { notes: 'Paid $987,654.31' });
  expect(listLeaks(company)).toHaveLength(FIELD_USER_IDS.length);
});
