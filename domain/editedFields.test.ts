import { expect, test } from 'vitest';

import { pickEditedFields } from './editedFields';

test('an edit holds changed and cleared fields, and omits equal ones, arrays included', () => {
  const initialValues = {
    id: 'task',
    title: 'Pull wire',
    priority: 'low',
    assigneeId: 'crew',
    types: ['OSHA 10'],
  };
  const values = { title: 'Pull cable', priority: 'low', assigneeId: null, types: ['OSHA 10'] };
  expect(pickEditedFields(values, initialValues)).toStrictEqual({ title: 'Pull cable', assigneeId: null });
});
