import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { addCalendarDays } from '@/domain/calendarDate';
import { createEdit } from '@/domain/editedFields';
import { addCertification } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { getListedCardStatus } from './certificationStatus';
import { CARD_DIGEST_SOURCE, listCardsToRenew, listPersonCards, listValidCards } from './personCards';

const TODAY = '2027-01-15';
const DETAILS = { type: 'OSHA 10', number: 'A-1', issuedOn: null, expiresOn: '2028-01-31' };

let company;

beforeEach(() => {
  company = createTestCompany();
});

function tryOnCard(userId, op, card, payloadFields = {}) {
  return company.tryOperation(userId, op, { certificationId: card.id, ...payloadFields });
}

function addOfficeCard(userId) {
  return company
    .runOperation('manager', 'addCertification', { ...DETAILS, userId })
    .listRecords('certifications')[0];
}

const getState = ({ id }) => company.getRecord('certifications', id)?.state;
const listStatuses = (userId) =>
  listPersonCards(company, userId).map((card) => getListedCardStatus(company, card, TODAY));

test('the owner withdraws a pending card, but not a reviewed one', () => {
  const [pendingCard, verifiedCard] = ['pending', 'verified'].map((state) =>
    addCertification(company, 'crew', { state }),
  );
  tryOnCard('crew', 'withdrawCertification', pendingCard);
  expect(tryOnCard('crew', 'withdrawCertification', verifiedCard).error.code).toBe(
    'certification_already_reviewed',
  );
  expect(listStatuses('crew')).toEqual(['valid']);
});

test('a revocation notifies the owner, makes the replaced card count, and can be taken back', () => {
  const incorrectCard = addCertification(company, 'crew', { expiresOn: null });
  const correctCard = addCertification(company, 'crew', DETAILS);
  expect(listStatuses('crew')).toEqual(['valid', 'replaced']);

  const reason = { reasonCode: 'details_mismatch' };
  const { written } = tryOnCard('manager', 'revokeCertification', incorrectCard, reason);
  expect(written.listRecords('notifications')).toMatchObject([
    { userId: 'crew', kind: 'certification_revoked', params: reason },
  ]);
  expect(listValidCards(company, 'crew', TODAY)).toEqual([correctCard]);
  expect(listStatuses('crew')).toEqual(['valid', 'revoked']);
  expect(tryOnCard('manager-2', 'revokeCertification', incorrectCard, reason).error.code).toBe(
    'certification_already_reviewed',
  );

  tryOnCard('manager-2', 'restoreCertification', incorrectCard);
  expect(listValidCards(company, 'crew', TODAY)).toMatchObject([
    { id: incorrectCard.id, rejectReasonCode: null },
  ]);
});

test('a restored rejection is pending, not verified', () => {
  const card = addCertification(company, 'crew', { state: 'pending' });
  tryOnCard('manager', 'rejectCertification', card, { reasonCode: 'wrong_card' });
  tryOnCard('manager', 'restoreCertification', card);
  expect(getState(card)).toBe('pending');
});

test('only the office changes an office card, and it changes no other', () => {
  const officeCard = addOfficeCard('crew');
  expect(officeCard).toMatchObject({ state: 'verified', photoUrl: null });
  tryOnCard(
    'manager-2',
    'updateCertification',
    officeCard,
    createEdit({ ...DETAILS, number: 'A-2' }, officeCard),
  );
  const staleEdit = createEdit({ ...DETAILS, number: 'A-3' }, officeCard);
  expect(tryOnCard('manager', 'updateCertification', officeCard, staleEdit).error.code).toBe(
    'changed_by_someone_else',
  );
  expect(company.getRecord('certifications', officeCard.id).number).toBe('A-2');

  const pendingCard = addCertification(company, 'crew', { state: 'pending', addedByUserId: 'manager' });
  expect(tryOnCard('crew', 'withdrawCertification', pendingCard).error.code).toBe('permission_denied');
  for (const op of ['updateCertification', 'deleteCertification'])
    expect(tryOnCard('manager', op, addCertification(company, 'crew'), DETAILS).error.code).toBe(
      'certification_not_office_card',
    );
});

test('a manager cannot add, verify, edit or restore their own card into a verified one', () => {
  const card = addOfficeCard('manager');
  expect(card.state).toBe('pending');
  const steps = [
    ['manager', 'verifyCertification', {}, 'pending'],
    ['manager-2', 'verifyCertification', {}, 'verified'],
    ['manager', 'updateCertification', DETAILS, 'verified'],
    ['manager', 'updateCertification', { ...DETAILS, expiresOn: null }, 'pending'],
    ['manager-2', 'verifyCertification', {}, 'verified'],
    ['manager-2', 'revokeCertification', { reasonCode: 'wrong_card' }, 'rejected'],
    ['manager', 'restoreCertification', {}, 'pending'],
  ];
  for (const [userId, op, payloadFields, expectedState] of steps) {
    expect(tryOnCard(userId, op, card, payloadFields).error).toBeNull();
    expect(getState(card)).toBe(expectedState);
  }
});

test('the only manager verifies their own card', () => {
  company.updateRecord('users', 'manager-2', { status: 'disabled' });
  const card = addCertification(company, 'manager', { state: 'pending' });
  tryOnCard('manager', 'verifyCertification', card);
  expect([getState(card), addOfficeCard('manager').state]).toEqual(['verified', 'verified']);
});

test('the digest names an expiring card on five days', () => {
  const { id } = addCertification(company, 'crew', { expiresOn: TODAY });
  const reminders = range(-60, 60).flatMap((dayOffset) =>
    CARD_DIGEST_SOURCE.listEntries(company, [id], addCalendarDays(TODAY, dayOffset)).map(
      ({ userId, section }) => [dayOffset, userId, section],
    ),
  );
  expect(reminders).toEqual([
    ...[-30, -14, -7, -1].map((dayOffset) => [dayOffset, 'crew', 'ownCardsExpiring']),
    [1, 'crew', 'ownCardsExpired'],
  ]);
});

test.each([
  [{ state: 'verified' }, 0],
  [{ state: 'pending' }, 0],
  [{ state: 'rejected' }, 1],
  [{ type: 'Aerial Lift' }, 1],
])('with a later card %j, Home and the digest have %i cards to renew', (fields, expectedCount) => {
  const { id } = addCertification(company, 'crew', { expiresOn: addCalendarDays(TODAY, 7) });
  addCertification(company, 'crew', { ...DETAILS, ...fields });
  expect(listCardsToRenew(company, 'crew', TODAY)).toHaveLength(expectedCount);
  expect(CARD_DIGEST_SOURCE.listEntries(company, [id], TODAY)).toHaveLength(expectedCount);
});
