import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { calendarDateSchema, toCalendarDate, toLocalNoon } from '@/domain/calendarDate';
import { DAY_MS } from '@/domain/time';
import { formatCalendarDate } from '@/lib/formatTime';
import { getTranslator } from '@/locales/translator';
import { addCertification } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { listAlertedHolders, listCardHolders } from './cardHolders';
import { getExpiryStatus, listCertificationGaps, listCurrentCertifications } from './certificationStatus';

const TODAY = '2027-03-10';

// The 30 days after TODAY include a change of daylight saving time in Los Angeles, Santiago, London and Auckland.
describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['America/Los_Angeles', '-08:00'],
  ['America/Santiago', '-03:00'],
  ['Europe/London', '+00:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Auckland', '+13:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s', (timeZone, utcOffset) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each(['00:00:00', '23:59:59'])('expiry follows the local date at %s', (localTime) => {
    const today = toCalendarDate(Date.parse(`${TODAY}T${localTime}${utcOffset}`));
    const [yesterday, in30Days, in31Days] = ['2027-03-09', '2027-04-09', '2027-04-10'];
    expect([yesterday, TODAY, in30Days, in31Days, null].map((date) => getExpiryStatus(date, today))).toEqual([
      'expired',
      'due_soon',
      'due_soon',
      'valid',
      'valid',
    ]);
  });

  test('no date of a year shifts in the picker or on the screen', () => {
    for (let time = Date.UTC(2028, 0, 1); time < Date.UTC(2029, 0, 1); time += DAY_MS) {
      const date = new Date(time).toISOString().slice(0, 10);
      expect(toCalendarDate(toLocalNoon(date))).toBe(date);
      expect(formatCalendarDate(getTranslator('en'), date)).toContain(` ${Number(date.slice(8))}, 2028`);
    }
  });
});

test.each(['2027-02-29', '2027-13-01', '0027-01-01', '01/02/2027', '2027-01-01T00:00'])(
  'refuses the date %s',
  (date) => {
    expect(calendarDateSchema.safeParse(date).success).toBe(false);
  },
);

describe('the cards of one person', () => {
  const EXPIRED = { expiresOn: '2027-03-09' };
  const RENEWED = { expiresOn: '2030-03-09' };

  test.each([
    ['no card', [], 'absent', []],
    ['a card that expires today', [{ expiresOn: TODAY }], undefined, [0]],
    ['a card of another type', [{ type: 'Aerial Lift' }], 'absent', [0]],
    ['a pending card', [{ state: 'pending' }], 'unverified', [0]],
    ['a rejected card', [{ state: 'rejected' }], 'absent', [0]],
    ['a rejected card, submitted again', [{ state: 'rejected' }, { state: 'pending' }], 'unverified', [1]],
    ['an expired card', [EXPIRED], 'expired', [0]],
    [
      'an expired card with a pending renewal',
      [EXPIRED, { ...RENEWED, state: 'pending' }],
      'expired',
      [0, 1],
    ],
    ['an expired card with a verified renewal', [EXPIRED, RENEWED], undefined, [1]],
    ['a renewal that was verified before the old card', [RENEWED, EXPIRED], undefined, [0]],
  ])('%s', (_title, cardFields, expectedCause, currentIndexes) => {
    const company = createTestCompany();
    const cards = cardFields.map((fields) => addCertification(company, 'crew', fields));
    expect(listCertificationGaps(cards, ['OSHA 10'], TODAY)[0]?.cause).toBe(expectedCause);
    expect(listCurrentCertifications(company, 'crew')).toEqual(currentIndexes.map((index) => cards[index]));
  });
});

test('alerts list the verified cards of active people, earliest expiry first', () => {
  const company = createTestCompany();
  addCertification(company, 'crew', { expiresOn: '2027-04-09' });
  addCertification(company, 'crew-2', { expiresOn: '2027-03-09' });
  addCertification(company, 'foreman', { expiresOn: '2027-03-09', state: 'pending' });
  addCertification(company, 'foreman-2', { expiresOn: '2027-03-09' });
  company.updateRecord('users', 'foreman-2', { status: 'disabled' });
  const holders = listCardHolders(company.listRecords('users'), company.listRecords('certifications'), TODAY);
  expect(listAlertedHolders(holders)).toMatchObject([
    { id: 'crew-2', alerts: [{ status: 'expired' }] },
    { id: 'crew', alerts: [{ status: 'due_soon' }] },
  ]);
});
