import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { addPlanSheet, addTask, createTaskPayload } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { getSheetImage } from './projects';
import { sortTasks } from './taskRules';

let company;

beforeEach(() => {
  company = createTestCompany();
});

function getErrorCode(userId, op, payload) {
  return company.tryOperation(userId, op, payload).error?.code;
}

test('the first to start an unassigned task gets it', () => {
  const taskId = addTask(company).id;
  expect(getErrorCode('crew', 'completeTask', { taskId })).toBe('not_assignee');
  company.runOperation('crew', 'startTask', { taskId });
  expect(getErrorCode('crew-2', 'startTask', { taskId })).toBe('not_assignee');
  expect(company.getRecord('tasks', taskId)).toMatchObject({ status: 'in_progress', assigneeId: 'crew' });
});

test('blocking needs a reason, tells the foreman, and resuming clears it', () => {
  const taskId = addTask(company, { assigneeId: 'crew' }).id;
  expect(getErrorCode('crew', 'blockTask', { taskId })).toBe('invalid_payload');
  expect(getErrorCode('crew', 'blockTask', { taskId, reasonCode: 'other', note: ' ' })).toBe(
    'invalid_payload',
  );

  const reason = { reasonCode: 'no_access', note: 'Room is locked' };
  const written = company.runOperation('crew', 'blockTask', { taskId, ...reason });
  expect(written.getRecord('tasks', taskId)).toMatchObject({ status: 'blocked', blockReason: reason.note });
  expect(written.listRecords('notifications')).toMatchObject([{ userId: 'foreman', params: reason }]);

  company.runOperation('crew', 'startTask', { taskId });
  expect(company.getRecord('tasks', taskId)).toMatchObject({ blockReasonCode: null, blockReason: null });
});

test('a late Start or Block does not undo a completion, and Reopen does', () => {
  const taskId = addTask(company, { assigneeId: 'crew' }).id;
  company.runOperation('foreman', 'completeTask', { taskId });
  expect(getErrorCode('crew', 'startTask', { taskId })).toBe('task_done');
  expect(getErrorCode('crew', 'blockTask', { taskId, reasonCode: 'no_access' })).toBe('task_done');
  expect(company.runOperation('crew', 'reopenTask', { taskId }).getRecord('tasks', taskId).status).toBe(
    'open',
  );
});

test('the assigning foreman hears of blocks and comments, and an assignee of reopening and reassignment', () => {
  const taskId = addTask(company).id;
  const listNotified = (userId, op, payload = {}) =>
    company
      .runOperation(userId, op, { taskId, ...payload })
      .listRecords('notifications')
      .map((notification) => `${notification.userId} ${notification.kind}`);

  company.runOperation('foreman-2', 'updateTask', { taskId, assigneeId: 'crew' });
  company.runOperation('crew', 'startTask', { taskId });
  expect(listNotified('crew', 'blockTask', { reasonCode: 'no_access' })).toEqual([
    'foreman task_blocked',
    'foreman-2 task_blocked',
  ]);
  expect(listNotified('crew', 'addComment', { body: 'Key?' })).toEqual([
    'foreman task_commented',
    'foreman-2 task_commented',
  ]);
  company.runOperation('crew', 'completeTask', { taskId });
  expect(listNotified('foreman', 'reopenTask')).toEqual(['crew task_reopened', 'foreman-2 task_reopened']);
  expect(listNotified('foreman', 'updateTask', { assigneeId: 'crew-2' })).toEqual([
    'crew-2 task_assigned',
    'crew task_reassigned',
  ]);
  expect(listNotified('foreman', 'updateTask', { assigneeId: null })).toEqual(['crew-2 task_unassigned']);
});

test('an edit keeps the fields that it omits, and notifies only a new assignee', () => {
  const task = addTask(company, { requiredCertTypes: ['OSHA 10'] });
  company.runOperation('foreman', 'updateTask', { taskId: task.id, assigneeId: 'crew' });
  company.runOperation('foreman-2', 'updateTask', { taskId: task.id, title: 'Mount panel LP-2' });
  expect(company.getRecord('tasks', task.id)).toEqual({
    ...task,
    editStamps: expect.any(Object),
    assigneeId: 'crew',
    title: 'Mount panel LP-2',
  });
  expect(company.listRecords('notifications')).toMatchObject([{ userId: 'crew', kind: 'task_assigned' }]);
});

test.each([
  [{ assigneeId: 'manager' }, 'assignee_unavailable'],
  [{ requiredCertTypes: ['Welding'] }, 'certification_type_unknown'],
  [{ x: 1.01 }, 'invalid_payload'],
])('refuses a new task with %j', (fields, expectedCode) => {
  expect(getErrorCode('foreman', 'createTask', createTaskPayload(company, fields))).toBe(expectedCode);
});

test('a comment is its submitter’s, whatever else the payload says', () => {
  const payload = { taskId: addTask(company).id, body: ' Done by noon ', userId: 'foreman' };
  expect(company.runOperation('crew', 'addComment', payload).listRecords('comments')).toMatchObject([
    { userId: 'crew', body: 'Done by noon' },
  ]);
});

test('a task holds 20 photos', () => {
  const taskId = addTask(company).id;
  const codes = range(21).map((index) =>
    getErrorCode('foreman', 'addTaskPhotos', { taskId, photoIds: [`p${index}`] }),
  );
  expect(codes.indexOf('too_many_task_photos')).toBe(20);
});

test('the demo refuses a new title and a block note', () => {
  const taskId = addTask(company).id;
  company.updateRecord('companies', company.companyId, { isDemo: true });
  expect(getErrorCode('foreman', 'updateTask', { taskId, title: 'Text' })).toBe('demo_restricted');
  expect(getErrorCode('foreman', 'blockTask', { taskId, reasonCode: 'other', note: 'Text' })).toBe(
    'demo_restricted',
  );
});

test('a sheet can be deleted only when its tasks are done', () => {
  const { id: taskId, sheetId } = addTask(company);
  expect(getErrorCode('manager', 'deletePlanSheet', { sheetId })).toBe('sheet_has_open_tasks');
  company.runOperation('foreman', 'completeTask', { taskId });
  expect(getErrorCode('manager', 'deletePlanSheet', { sheetId })).toBeUndefined();
});

test('a sheet shows its old image until the replacement is uploaded', () => {
  const { id } = company.updateRecord('planSheets', addPlanSheet(company).id, {
    imageUrl: 'media:/planSheets/a/old',
  });
  company.runOperation('manager', 'updatePlanSheet', {
    sheetId: id,
    image: { photoId: 'new', width: 8, height: 6 },
  });
  expect(getSheetImage(company.getRecord('planSheets', id)).photoId).toBe('old');
});

test('tasks sort by due date, then priority, with completed ones last', () => {
  const tasks = [
    { id: 'urgent', dueDate: '2027-01-02', priority: 'urgent', status: 'open' },
    { id: 'done', dueDate: '2027-01-01', priority: 'urgent', status: 'done' },
    { id: 'low', dueDate: '2027-01-02', priority: 'low', status: 'open' },
    { id: 'earliest', dueDate: '2027-01-01', priority: 'low', status: 'blocked' },
  ];
  expect(sortTasks(tasks).map(({ id }) => id)).toEqual(['earliest', 'urgent', 'low', 'done']);
});
