import { beforeEach, expect, test } from 'vitest';

import { addCertification } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

const CARD = { type: 'OSHA 10', expiresOn: '2028-01-31', photoId: 'photo' };

let company;

beforeEach(() => {
  company = createTestCompany();
});

test('a submitted card is pending and its submitter’s, whatever else the payload says', () => {
  const written = company.runOperation('crew', 'submitCertification', {
    ...CARD,
    userId: 'crew-2',
    state: 'verified',
  });
  expect(written.listRecords('certifications')).toMatchObject([{ userId: 'crew', state: 'pending' }]);
  expect(written.listRecords('notifications').map(({ userId }) => userId)).toEqual(['manager', 'manager-2']);
});

test('refuses a type that is not on the company’s list', () => {
  const result = company.tryOperation('crew', 'submitCertification', { ...CARD, type: 'Welding' });
  expect(result.error.code).toBe('certification_type_unknown');
});

test('a card cannot be verified before its photo arrives', () => {
  const [{ id }] = company.runOperation('crew', 'submitCertification', CARD).listRecords('certifications');
  const result = company.tryOperation('manager', 'verifyCertification', { certificationId: id });
  expect(result.error.code).toBe('certification_photo_pending');
});

test('a rejection needs a reason, tells it to the owner, and refuses a late approval', () => {
  const certificationId = addCertification(company, 'crew', { state: 'pending' }).id;
  const payload = { certificationId, reasonCode: 'other', note: ' ' };
  expect(company.tryOperation('manager', 'rejectCertification', payload).error.code).toBe('invalid_payload');

  const written = company.runOperation('manager', 'rejectCertification', {
    ...payload,
    note: 'Back side only',
  });
  expect(written.listRecords('notifications')).toMatchObject([
    { userId: 'crew', kind: 'certification_rejected', params: { note: 'Back side only' } },
  ]);
  const result = company.tryOperation('manager-2', 'verifyCertification', { certificationId });
  expect(result.error.code).toBe('certification_already_reviewed');
});
