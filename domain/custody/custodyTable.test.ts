import { pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { TOOL_STATUSES } from '@/domain/tools/types';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { listCustodyActions } from './custodyActions';
import { toToolLine } from './custodyState';

/** `crew` holds every held tool, is responsible for `crew-van` and sends every transfer unless one says otherwise. */
const USER_IDS = ['crew', 'crew-2', 'foreman', 'warehouse', 'manager'];
const FIELD = ['crew', 'crew-2', 'foreman', 'warehouse'];
const SENDERS = ['crew', 'foreman', 'warehouse'];
const SUPERVISORS = ['foreman', 'warehouse'];
const WAREHOUSE = ['warehouse'];

const heldBy = (holderUserId, status = 'in_use') => ({ status, holderUserId, expectedPlaceId: null });
const locatedAt = (expectedPlaceId, status) => ({ status, holderUserId: null, expectedPlaceId });
const IN_TRANSIT = { status: 'in_transit' };

/** Every status, with each kind of custody that changes who may act. */
const STATES = {
  available: { fields: {} },
  held: { fields: heldBy('crew') },
  heldOnJob: { fields: { ...heldBy('crew'), expectedPlaceId: 'jobsite' } },
  inVan: { fields: locatedAt('crew-van', 'in_use') },
  autoAccepted: { fields: heldBy('crew'), toId: 'spare-van' },
  toPerson: { fields: heldBy('crew'), toId: 'crew-2' },
  toVan: { fields: {}, fromUserId: 'warehouse-2', toId: 'crew-van' },
  returning: { fields: heldBy('crew'), toId: 'main-warehouse' },
  returningDamaged: { fields: { ...heldBy('crew', 'damaged'), isDamaged: true }, toId: 'main-warehouse' },
  damaged: { fields: { ...heldBy('crew', 'damaged'), isDamaged: true } },
  missing: { fields: { status: 'missing' } },
  retired: { fields: { status: 'retired' } },
};
const HELD_STATES = ['held', 'heldOnJob', 'toPerson', 'returning', 'returningDamaged', 'damaged'];
const UNHELD_STATES = ['available', 'autoAccepted', 'toVan'];

const transferTo =
  (toType, toId) =>
  ({ line, userId }) => ['transferTools', { toType, toId: toId ?? userId, lines: [line] }];
const listTransferRules = (changes) => [
  [['available', 'autoAccepted'], SUPERVISORS, changes],
  [['held', 'heldOnJob', 'inVan'], SENDERS, changes],
];

/** Per action: its operation, then rules of states, users and the changes of custody. All else is refused. */
const TABLE = {
  'transfer to a person': [transferTo('person', 'foreman-2'), ...listTransferRules(IN_TRANSIT)],
  'transfer to a jobsite with a responsible foreman': [
    transferTo('jobsite', 'jobsite'),
    [
      ['available', 'autoAccepted', 'held', 'heldOnJob', 'inVan'],
      ['foreman'],
      locatedAt('jobsite', 'in_use'),
    ],
    ...listTransferRules(IN_TRANSIT),
  ],
  'transfer to a van with nobody responsible': [
    transferTo('van', 'spare-van'),
    [['available'], SUPERVISORS, locatedAt('spare-van', 'in_use')],
    [['held', 'heldOnJob', 'inVan'], SENDERS, locatedAt('spare-van', 'in_use')],
  ],
  'transfer to oneself': [
    transferTo('person', null),
    ...SUPERVISORS.map((userId) => [
      ['available', 'autoAccepted', 'held', 'heldOnJob', 'inVan'],
      [userId],
      heldBy(userId),
    ]),
  ],
  return: [
    transferTo('warehouse', 'main-warehouse'),
    [['held', 'heldOnJob', 'inVan', 'damaged'], ['crew', 'foreman'], IN_TRANSIT],
    [['autoAccepted'], ['foreman'], IN_TRANSIT],
    [['held', 'heldOnJob', 'inVan', 'autoAccepted'], WAREHOUSE, locatedAt('main-warehouse', 'available')],
    [['damaged'], WAREHOUSE, locatedAt('main-warehouse', 'damaged')],
  ],
  accept: [
    ({ lineIds }) => ['acceptTransferLines', { lineIds }],
    [['toPerson'], ['crew-2'], heldBy('crew-2')],
    [['toVan'], SENDERS, locatedAt('crew-van', 'in_use')],
    [['returning'], WAREHOUSE, locatedAt('main-warehouse', 'available')],
    [['returningDamaged'], WAREHOUSE, locatedAt('main-warehouse', 'damaged')],
  ],
  reject: [
    ({ lineIds }) => ['rejectTransferLines', { lineIds, reasonCode: 'not_received' }],
    [['toPerson'], ['crew-2'], { status: 'in_use' }],
    [['toVan'], SENDERS, { status: 'available' }],
    [['returning'], WAREHOUSE, { status: 'in_use' }],
    [['returningDamaged'], WAREHOUSE, { status: 'damaged' }],
  ],
  cancel: [
    ({ lineIds }) => ['cancelTransferLines', { lineIds }],
    [['toPerson', 'returning'], SENDERS, { status: 'in_use' }],
    [['toVan'], SUPERVISORS, { status: 'available' }],
    [['returningDamaged'], SENDERS, { status: 'damaged' }],
  ],
  undo: [({ lineIds }) => ['undoTransferLines', { lineIds }], [['autoAccepted'], ['crew'], heldBy('crew')]],
  request: [
    ({ line }) => ['requestTool', { toolId: line.toolId }],
    [['available', 'autoAccepted'], ['crew', 'crew-2'], {}],
    [['held', 'heldOnJob', 'inVan'], ['crew-2'], {}],
  ],
  checkIn: [
    ({ line }) => ['checkInTools', { placeId: 'tool-crib', lines: [line] }],
    [['damaged', 'returningDamaged'], WAREHOUSE, locatedAt('tool-crib', 'damaged')],
    [[...HELD_STATES, ...UNHELD_STATES, 'inVan'], WAREHOUSE, locatedAt('tool-crib', 'available')],
  ],
  'report damaged': [
    ({ line }) => ['reportDamaged', { ...line, reasonCode: 'unsafe', photoIds: ['photo'] }],
    [[...HELD_STATES, ...UNHELD_STATES, 'inVan'], FIELD, { status: 'damaged', isDamaged: true }],
  ],
  'report missing': [
    ({ line }) => ['reportMissing', { lines: [line], photoIds: ['photo'] }],
    [[...HELD_STATES, 'inVan'], SENDERS, { status: 'missing', holderUserId: null }],
    [['toVan'], SUPERVISORS, { status: 'missing' }],
    [['available', 'autoAccepted'], FIELD, { status: 'missing' }],
  ],
  'report found': [
    ({ line }) => ['reportFound', { lines: [line], placeId: 'jobsite' }],
    [['missing'], FIELD, locatedAt('jobsite', 'available')],
  ],
  'mark repaired': [
    ({ line }) => ['markRepaired', line],
    [['damaged'], WAREHOUSE, { status: 'in_use', isDamaged: false }],
    [['returningDamaged'], WAREHOUSE, { isDamaged: false }],
  ],
  retire: [
    ({ line }) => ['retireTool', line],
    [
      ['available', 'held', 'heldOnJob', 'inVan', 'autoAccepted', 'damaged', 'missing'],
      WAREHOUSE,
      locatedAt(null, 'retired'),
    ],
  ],
  reinstate: [
    ({ line }) => ['reinstateTool', { ...line, placeId: 'tool-crib' }],
    [['retired'], WAREHOUSE, locatedAt('tool-crib', 'available')],
  ],
};

function arrangeState(stateName) {
  const { fields, fromUserId = 'crew', toId } = STATES[stateName];
  const company = createTestCompany();
  const tool = addTool(company, fields);
  const lineIds = toId ? [sendTools(company, fromUserId, toId, [tool])[0].id] : ['no-line'];
  return { company, lineIds, tool: company.getRecord('tools', tool.id) };
}

function findExpectedChanges(action, stateName, userId) {
  const [, ...rules] = TABLE[action];
  return rules.find(
    ([stateNames, userIds]) => stateNames.includes(stateName) && userIds.includes(userId),
  )?.[2];
}

const CASES = Object.keys(STATES).flatMap((stateName) => USER_IDS.map((userId) => [stateName, userId]));

test('the states cover every status', () => {
  expect(new Set(Object.keys(STATES).map((name) => arrangeState(name).tool.status))).toEqual(
    new Set(TOOL_STATUSES),
  );
});

describe.each(Object.keys(TABLE))('%s', (action) => {
  test.each(CASES)('state %s, user %s', (stateName, userId) => {
    const { company, tool, lineIds } = arrangeState(stateName);
    const expectedChanges = findExpectedChanges(action, stateName, userId);

    const result = company.tryOperation(
      userId,
      ...TABLE[action][0]({ line: toToolLine(tool), lineIds, userId }),
    );

    const changedTool = company.getRecord('tools', tool.id);
    expect(result.status).toBe(expectedChanges ? 'applied' : 'rejected');
    expect(result.error?.code).not.toBe('invalid_payload');
    expect(changedTool).toMatchObject({
      ...pick(tool, ['status', 'holderUserId', 'expectedPlaceId', 'isDamaged']),
      ...expectedChanges,
    });
    expect(company.queryRecords('transferLines', 'state', 'pending').map(({ id }) => id)).toEqual(
      changedTool.status === 'in_transit' ? [changedTool.pendingLineId] : [],
    );
  });
});

test.each(CASES)('the Tool card offers what the table allows in state %s to user %s', (stateName, userId) => {
  const { company, tool } = arrangeState(stateName);
  const isAllowed = (action) =>
    findExpectedChanges(action === 'transfer' ? 'transfer to a person' : action, stateName, userId);
  // The warehouse checks in instead of returning, and a receiver rejects instead of cancelling.
  const receiverId = { toVan: 'crew', returning: 'warehouse', returningDamaged: 'warehouse' }[stateName];
  const redundantActions = [userId === 'warehouse' && 'return', userId === receiverId && 'cancel'];
  expect(listCustodyActions(company, company.getRecord('users', userId), tool)).toEqual(
    ['undo', 'cancel', 'checkIn', 'return', 'request', 'transfer', 'reject', 'accept'].filter(
      (action) => isAllowed(action) && !redundantActions.includes(action),
    ),
  );
});
