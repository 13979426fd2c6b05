import { expect, test } from 'vitest';

import { getTranslator } from '@/locales/translator';

import { formatFailure, formatNotification } from './formatMessages';

const t = getTranslator('en');

test('a lost conflict names the cause, the person and the time', () => {
  const params = {
    toolName: 'Drill',
    status: 'in_transit',
    locationName: 'Van 1',
    userName: 'Fran',
    changedAt: new Date(2020, 2, 4, 15, 5).getTime(),
  };
  expect(formatFailure(t, { code: 'changed_by_someone_else', params })).toBe(
    'Changed by someone else\nDrill: Already in transit (Van 1). By Fran · Mar 4, 2020, 3:05\u00A0PM',
  );
});

test('an error code and a notification kind of a newer release get a generic text', () => {
  expect(formatFailure(t, { code: 'future_code', params: {} })).toBe('Something went wrong. Try again.');
  expect(formatNotification(t, { kind: 'future_kind', params: {} }).title).toBe(
    t('notifications.unknownKind'),
  );
});

test("a preset reason is shown in the reader's language", () => {
  const params = {
    actorName: 'Alex',
    toolName: 'Drill',
    count: 1,
    reasonCode: 'not_received',
    note: 'Empty box',
  };
  expect(formatNotification(getTranslator('es'), { kind: 'transfer_rejected', params })).toEqual({
    title: 'Alex rechazó Drill',
    detail: 'No la recibí: Empty box',
  });
});

test.each(['{{toolName}}', '{{actorName}}', '$t(common.appName)', "$& $' $1", '<b>A & B</b>'])(
  'the name %s stays text',
  (name) => {
    function formatTitle(params) {
      return formatNotification(t, { kind: 'transfer_accepted', params: { ...params, count: 1 } }).title;
    }
    expect(formatTitle({ actorName: name, toolName: 'Drill' })).toBe(`${name} accepted Drill`);
    expect(formatTitle({ actorName: 'Alex', toolName: name })).toBe(`Alex accepted ${name}`);
  },
);
