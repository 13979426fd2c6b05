import { expect, test } from 'vitest';

import { createCompanyView } from '@/tests/support/companyView';
import { runCompanyJob } from '@/tests/support/custody';
import { addCertification } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';
import { addLiftCard } from '@/tests/support/warnings';

import { deriveStoredQualifications, listMissingQualifications } from './qualifications';

const TODAY = '2027-01-15';

function migrateCards(company) {
  return runCompanyJob(company, company.now, (transaction) => {
    for (const card of company.listRecords('certifications'))
      deriveStoredQualifications.migrateRecord(transaction, card);
  });
}

test('the warehouse reads the type and expiry of a card once it is verified, and nothing else', () => {
  const company = createTestCompany();
  company.runOperation('crew', 'submitCertification', {
    type: 'Aerial Lift',
    expiresOn: null,
    photoId: 'photo',
  });
  const card = addCertification(company, 'crew', { state: 'pending', expiresOn: '2028-01-31' });
  expect(company.listRecords('qualifications')).toEqual([]);

  company.runOperation('manager', 'verifyCertification', { certificationId: card.id });
  const view = createCompanyView(company, 'warehouse');
  expect(view.listRecords('certifications')).toEqual([]);
  expect(view.listRecords('qualifications')).toHaveLength(1);
  expect(company.listRecords('qualifications')).toEqual([
    { id: 'crew', userId: 'crew', heldTypes: [{ type: 'OSHA 10', expiresOn: '2028-01-31' }] },
  ]);
  expect(createCompanyView(company, 'crew-2').listRecords('qualifications')).toEqual([]);
});

test('the migration keeps the latest verified expiry of each type, and a second pass writes nothing', () => {
  const company = createTestCompany();
  for (const fields of [
    { expiresOn: '2026-01-01' },
    { expiresOn: null },
    { type: 'Aerial Lift', expiresOn: '2028-01-01' },
    { type: 'Aerial Lift', expiresOn: '2026-01-01' },
    { type: 'Aerial Lift', expiresOn: '2030-01-01', state: 'pending' },
  ])
    addCertification(company, 'crew', fields);
  addCertification(company, 'crew-2', { state: 'rejected' });
  expect(listMissingQualifications(company, 'crew', ['Aerial Lift'], TODAY)).toEqual([]);

  expect(migrateCards(company).listRecords('qualifications')).toMatchObject([
    {
      userId: 'crew',
      heldTypes: [
        { type: 'Aerial Lift', expiresOn: '2028-01-01' },
        { type: 'OSHA 10', expiresOn: null },
      ],
    },
  ]);
  expect(migrateCards(company).listRecords('qualifications')).toEqual([]);
});

test.each([
  [{ expiresOn: TODAY }, []],
  [{ expiresOn: null }, []],
  [{ type: 'AERIAL LIFT' }, []],
  [{ expiresOn: '2027-01-14' }, [{ type: 'Aerial Lift', expiredOn: '2027-01-14' }]],
  [{ state: 'pending' }, [{ type: 'Aerial Lift', expiredOn: null }]],
  [{ type: 'OSHA 10' }, [{ type: 'Aerial Lift', expiredOn: null }]],
])('with the card %o, a person lacks %o', (fields, expectedQualifications) => {
  const company = createTestCompany();
  addLiftCard(company, 'crew', fields);
  expect(listMissingQualifications(company, 'crew', ['Aerial Lift'], TODAY)).toEqual(expectedQualifications);
});
