import { expect, test } from 'vitest';

import { formatDueStatus } from '@/lib/formatLoanTerms';
import { getTranslator } from '@/locales/translator';
import { createTestCompany } from '@/tests/support/testCompany';

import { toCalendarDate } from './calendarDate';
import { toZonedDate } from './timeZones';

test.each([
  ['America/Los_Angeles', '2027-01-22', '2027-01-22T08:00Z', '2027-01-23T08:00Z'],
  ['Pacific/Guam', '2027-01-22', '2027-01-21T14:00Z', '2027-01-22T14:00Z'],
  ['Asia/Kolkata', '2027-12-31', '2027-12-30T18:30Z', '2027-12-31T18:30Z'],
  // Daylight saving time makes these days 23, 25 and 25 hours long.
  ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T11:00Z', '2027-04-04T12:00Z'],
])('in %s a tool is due on %s from %s, and overdue from %s', (timeZone, dueDate, startTime, endTime) => {
  const statuses = [startTime, endTime]
    .flatMap((time) => [Date.parse(time) - 1, Date.parse(time)])
    .map((time) => formatDueStatus(getTranslator('en'), dueDate, toZonedDate(time, timeZone)));
  expect(statuses).toEqual(['Due tomorrow', 'Due today', 'Due today', '1 day overdue']);
});

test.each([null, 'America/Unknown'])("the time zone %s gives the device's date", (timeZone) => {
  const time = Date.UTC(2027, 0, 22, 3);
  expect(toZonedDate(time, timeZone)).toBe(toCalendarDate(time));
});

test('only the first browser sets the time zone, and Settings replaces it with a valid one', () => {
  const company = createTestCompany();
  const getTimeZone = () => company.getRecord('companies', company.companyId).timeZone;
  company.runOperation('manager', 'initializeTimeZone', { timeZone: 'America/Denver' });
  company.runOperation('manager-2', 'initializeTimeZone', { timeZone: 'Europe/Madrid' });
  expect(getTimeZone()).toBe('America/Denver');
  company.runOperation('manager', 'updateCompany', { timeZone: 'America/Phoenix' });
  expect(company.tryOperation('manager', 'updateCompany', { timeZone: 'Mountain' }).error.code).toBe(
    'invalid_payload',
  );
  expect(getTimeZone()).toBe('America/Phoenix');
});
