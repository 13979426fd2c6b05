import { beforeEach, expect, test } from 'vitest';

import { addCertification, addTask } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { listAssignedOpenTasks, listTaskCardGaps } from './taskRules';

const PIN_MOVE = { pin: { x: 0.1, y: 0.2 }, seenPin: { x: 0.25, y: 0.5 } };

let company;
let taskId;

beforeEach(() => {
  company = createTestCompany();
  taskId = addTask(company, { assigneeId: 'crew' }).id;
});

const getTask = () => company.getRecord('tasks', taskId);
const changeTask = (userId, op, payload) => company.runOperation(userId, op, { taskId, ...payload });

test('of two moves of a pin, the second loses and names the first', () => {
  changeTask('foreman', 'moveTaskPin', PIN_MOVE);
  const { error } = company.tryOperation('foreman-2', 'moveTaskPin', {
    taskId,
    ...PIN_MOVE,
    pin: { x: 0.9, y: 0.5 },
  });
  expect(error).toMatchObject({ code: 'changed_by_someone_else', params: { userName: 'Fran Foreman' } });
  expect(getTask()).toMatchObject(PIN_MOVE.pin);
});

test('a deleted task returns as it was, with its comments', () => {
  changeTask('crew', 'addComment', { body: 'Key?' });
  changeTask('crew', 'blockTask', { reasonCode: 'no_access' });
  const task = getTask();
  expect(changeTask('foreman', 'deleteTask').listRecords('notifications')).toMatchObject([
    { userId: 'crew', kind: 'task_deleted' },
  ]);
  expect(listAssignedOpenTasks(company, 'crew')).toEqual([]);

  changeTask('foreman-2', 'restoreTask');
  expect(listAssignedOpenTasks(company, 'crew')).toEqual([{ ...task, events: expect.any(Array) }]);
  expect(company.listRecords('comments')).toMatchObject([{ body: 'Key?', closedAt: null }]);
});

test.each([
  ['crew', 'startTask', {}, { status: 'in_progress', closedAt: null }],
  ['crew', 'blockTask', { reasonCode: 'no_access' }, { status: 'blocked' }],
  ['crew', 'completeTask', {}, { status: 'done', closedAt: expect.any(Number) }],
  ['crew', 'addTaskPhotos', { photoIds: ['photo'] }, { pendingPhotos: [{ photoId: 'photo' }] }],
  ['crew', 'addComment', { body: 'Done' }, { closedAt: null }],
  ['foreman', 'updateTask', { title: 'Mount LP-2' }, { title: 'Mount LP-2' }],
  ['foreman', 'moveTaskPin', PIN_MOVE, PIN_MOVE.pin],
])('a late operation of %s, %s, brings a deleted task back', (userId, op, payload, expected) => {
  changeTask('foreman-2', 'deleteTask');
  const notifications = changeTask(userId, op, payload).listRecords('notifications');
  expect(getTask()).toMatchObject({ ...expected, deletedByUserId: null });
  expect(notifications).toContainEqual(
    expect.objectContaining({ userId: 'foreman-2', kind: 'task_restored_by_change' }),
  );
});

test('a deleted sheet returns from the archive, and with a task from a phone that was offline', () => {
  const task = getTask();
  const { sheetId } = task;
  const getSheet = () => company.getRecord('planSheets', sheetId);
  const expectedSheet = getSheet();
  changeTask('foreman', 'completeTask');
  for (const [userId, op, payload] of [
    ['manager', 'restoreRecords', { recordIds: [sheetId] }],
    ['foreman', 'createTask', task],
  ]) {
    company.runOperation('manager', 'deletePlanSheet', { sheetId });
    expect(getSheet()).toBeUndefined();
    company.runOperation(userId, op, payload);
    expect(getSheet()).toMatchObject(expectedSheet);
  }
  expect(company.queryRecords('tasks', 'sheetId', sheetId)).toHaveLength(2);
});

test('a task records who blocked and completed it, why, and when they did so offline', () => {
  const occurredAt = company.now - 5000;
  const reason = { reasonCode: 'no_access', note: 'Locked' };
  company.tryOperation('crew', 'blockTask', { taskId, ...reason }, { occurredAt });
  changeTask('foreman', 'completeTask');
  expect(getTask().events).toMatchObject([
    { type: 'blocked', userId: 'crew', occurredAt, ...reason },
    { type: 'completed', userId: 'foreman' },
  ]);
});

test('an attached photo stays its author’s, and one without an author is a foreman’s to remove', () => {
  company.updateRecord('tasks', taskId, { photoUrls: [`media:/tasks/${taskId}/old`] });
  changeTask('crew', 'addTaskPhotos', { photoIds: ['new'] });
  company.attachPhoto({ collection: 'tasks', recordId: taskId, photoId: 'new' }, { userId: 'crew' });
  const removePhoto = (userId, photoId) =>
    company.tryOperation(userId, 'removeTaskPhoto', { taskId, photoId }).error?.code;
  expect([removePhoto('foreman', 'new'), removePhoto('crew', 'old')]).toEqual([
    'permission_denied',
    'permission_denied',
  ]);
  removePhoto('crew', 'new');
  removePhoto('foreman', 'old');
  expect(getTask().photoUrls).toEqual([]);
});

test.each([
  ['2027-01-20', '2027-01-10', []],
  ['2027-01-21', '2027-01-10', [{ cause: 'expired', isValidToday: true }]],
  ['2027-01-15', '2027-01-25', [{ cause: 'expired', isValidToday: false }]],
])('a card that expires on January 20, for a task due %s, on %s', (dueDate, today, expected) => {
  const cards = [addCertification(company, 'crew', { expiresOn: '2027-01-20' })];
  expect(listTaskCardGaps(cards, { requiredCertTypes: ['OSHA 10'], dueDate }, today)).toMatchObject(expected);
});
