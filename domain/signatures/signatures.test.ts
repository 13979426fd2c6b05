import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { markUsersWithoutSignIn } from '@/domain/people/migrations';
import { signInUser } from '@/domain/people/signIns';
import { canReadRecord } from '@/domain/registry/visibility';
import { describeNotifications } from '@/tests/support/custody';
import { addPool, countUnitsByState } from '@/tests/support/pools';
import { createSigningPayload, TEST_SIGNATURE_POINTS } from '@/tests/support/signatures';
import { addTool, createTestCompany, runServerTransaction, sendTools } from '@/tests/support/testCompany';

import { previewDecisions, toSignedDecisions } from './signedDecisions';
import { decodeStrokes, encodedStrokesSchema, encodeStrokes } from './strokes';

function createScenario(toId = 'crew', companyFields = {}) {
  const company = createTestCompany(companyFields);
  const tools = range(3).map(() => addTool(company));
  const lines = sendTools(company, 'warehouse', toId, tools);
  const listCustody = () =>
    company.listRecords('tools').map((tool) => `${tool.status} ${tool.holderUserId ?? tool.expectedPlaceId}`);
  const signLines = (witnessId, ...parameters) =>
    company.tryOperation(witnessId, 'signTransferLines', createSigningPayload(...parameters));
  return { company, lines, listCustody, signLines };
}

describe('signTransferLines', () => {
  test('records who signed and on whose phone, and notifies the signer and the sender', () => {
    const { company, lines, listCustody, signLines } = createScenario();
    const { written } = signLines('foreman', 'crew', lines.slice(0, 2), lines.slice(2));
    const [signature] = written.listRecords('signatures');
    const attribution = { userId: 'crew', witnessUserId: 'foreman' };
    expect(listCustody()).toEqual(['in_use crew', 'in_use crew', 'available main-warehouse']);
    expect(signature).toMatchObject({ ...attribution, points: TEST_SIGNATURE_POINTS });
    expect(written.listRecords('toolEvents')).toMatchObject(
      ['accept', 'accept', 'reject'].map((type) => ({ ...attribution, type, signatureId: signature.id })),
    );
    expect(describeNotifications(written)).toEqual([
      'crew accepted_in_person 2',
      'crew rejected_in_person 1',
      'warehouse transfer_accepted 2',
      'warehouse transfer_rejected 1',
    ]);
    const excludedUsers = company
      .listRecords('users')
      .filter((user) => !canReadRecord(user, 'signatures', signature));
    expect(excludedUsers.map((user) => user.id)).toEqual(['crew-2']);
  });

  test('"Arrived damaged" is a damage report by the signer', () => {
    const { company, lines, signLines } = createScenario();
    const { written } = signLines('warehouse', 'crew', [], [lines[0]], 'arrived_damaged');
    expect(company.getRecord('tools', lines[0].toolId)).toMatchObject({
      status: 'damaged',
      damageReporterIds: ['crew'],
    });
    expect(describeNotifications(written)).toEqual([
      'crew rejected_in_person 1',
      'warehouse tool_damaged 1',
      'warehouse-2 tool_damaged 1',
    ]);
  });

  test('a line that the receiver decided first on their own phone loses alone', () => {
    const { company, lines, listCustody, signLines } = createScenario();
    company.runOperation('crew', 'rejectTransferLines', { lineIds: [lines[0].id], reasonCode: 'not_needed' });
    expect(signLines('foreman', 'crew', [lines[0]], [lines[1]])).toMatchObject({
      status: 'applied',
      rejectedLines: [{ id: lines[0].id, error: { code: 'changed_by_someone_else' } }],
    });
    expect(listCustody()).toEqual([
      'available main-warehouse',
      'available main-warehouse',
      'in_transit main-warehouse',
    ]);
  });

  test('whichever decision comes second is refused and stores no signature', () => {
    const { company, lines, signLines } = createScenario();
    signLines('foreman', 'crew', lines);
    const ownDecision = company.tryOperation('crew', 'acceptTransferLines', { lineIds: [lines[0].id] });
    expect(ownDecision.error.code).toBe('changed_by_someone_else');
    expect(signLines('warehouse', 'crew', [lines[0]], [lines[1]]).error.code).toBe('changed_by_someone_else');
    expect(company.listRecords('signatures')).toHaveLength(1);
  });

  test('the person responsible for a van signs for it', () => {
    const { lines, listCustody, signLines } = createScenario('crew-van');
    signLines('warehouse', 'crew', lines);
    expect(listCustody()).toEqual(lines.map(() => 'in_use crew-van'));
  });

  test.each([
    ['crew-2', 'not_receiver'],
    ['manager', 'receiver_unavailable'],
    ['foreman', 'permission_denied'],
  ])('a signature by %s is refused with %s', (signerId, code) => {
    const { lines, signLines } = createScenario();
    expect(signLines('foreman', signerId, lines).error.code).toBe(code);
  });

  test('a signer accepts 5 of 6 units by number', () => {
    const company = createTestCompany();
    const pool = addPool(company, 6);
    const lines = sendTools(company, 'warehouse', 'crew', company.listRecords('tools'));
    const decisions = toSignedDecisions(
      previewDecisions(lines, { [lines[0].id]: { reasonCode: 'arrived_damaged', note: null } }),
    );
    expect(decisions.acceptance).toMatchObject({ lineIds: [], poolLines: [{ quantity: 5 }] });
    company.runOperation('foreman', 'signTransferLines', {
      userId: 'crew',
      points: TEST_SIGNATURE_POINTS,
      ...decisions,
    });
    expect(countUnitsByState(company, pool.id)).toEqual({ 'crew in_use': 5, 'main-warehouse damaged': 1 });
  });

  test('the demo keeps no drawing', () => {
    const { lines, signLines } = createScenario('crew', { isDemo: true });
    expect(signLines('foreman', 'crew', lines).written.listRecords('signatures')).toMatchObject([
      { points: [] },
    ]);
  });
});

describe('strokes', () => {
  test.each([
    ['no points', []],
    ['a dot', [-1, 500]],
    ['text', [-1, 0, '300']],
    ['a fraction', [-1, 0, 300.5]],
    ['a point outside the grid', [-1, 0, 64_000]],
    ['too many points', [-1, ...range(400)]],
  ])('a signature with %s is invalid', (_description, points) => {
    expect(encodedStrokesSchema.safeParse(points).success).toBe(false);
  });

  test('any drawing, also beyond the edges, encodes to a valid signature with all of its strokes', () => {
    const coordinate = fc.double({ min: -50, max: 450, noNaN: true });
    const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.array(stroke, { maxLength: 20, size: 'max' }), (strokes) => {
        const points = encodeStrokes([...decodeStrokes(TEST_SIGNATURE_POINTS), ...strokes]);
        expect(decodeStrokes(encodedStrokesSchema.parse(points))).toHaveLength(strokes.length + 1);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('hasSignedIn', () => {
  function inviteWorker(company, email) {
    const person = {
      displayName: 'Tomás',
      role: 'crew',
      locale: 'es',
      email,
      badgeCode: company.createLabelCode(),
    };
    return company.runOperation('manager', 'invitePerson', person).listRecords('users')[0];
  }

  test('is false until the first sign-in', () => {
    const company = createTestCompany();
    expect(inviteWorker(company).hasSignedIn).toBe(false);
    expect(inviteWorker(company, 'tomas@example.com').hasSignedIn).toBe(false);
    const user = runServerTransaction(company, (transaction) => signInUser(transaction, 'tomas@example.com'));
    expect(user.hasSignedIn).toBe(true);
  });

  test('the migration derives it from the contact', () => {
    const company = createTestCompany();
    company.addEmailAddress('crew', 'crew@example.com');
    const { id } = company.updateRecord('users', inviteWorker(company).id, { hasSignedIn: true });
    for (const contact of company.listRecords('userContacts'))
      runServerTransaction(company, (transaction) =>
        markUsersWithoutSignIn.migrateRecord(transaction, contact),
      );
    expect(company.listRecords('users').filter((user) => !user.hasSignedIn)).toMatchObject([{ id }]);
  });
});
