import { expect, test } from 'vitest';

import { CodeIndex, resolveCode } from '@/domain/codes';
import { toToolLine } from '@/domain/custody/custodyState';
import { MAX_TASK_COMMENT_COUNT } from '@/domain/projects/taskRetention';
import { MAX_NOTE_LENGTH } from '@/domain/schemas';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { migrateCompany } from '@/functions/migrations/migrateCompany';
import { addTask } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

/** Returns a company with an open task, a completed task, a comment on each, and the retired tool `drill`. */
function createClosedRecords() {
  const company = createTestCompany();
  const [openTaskId, taskId] = [1, 2].map(() => addTask(company, { dueDate: '2027-01-01' }).id);
  for (const id of [openTaskId, taskId])
    company.runOperation('crew', 'addComment', { taskId: id, body: 'Ready' });
  company.runOperation('foreman', 'completeTask', { taskId });
  company.runOperation(
    'warehouse',
    'retireTool',
    toToolLine(addTool(company, { id: 'drill', aliasCodes: ['OLD-7'] })),
  );
  return { company, openTaskId, taskId };
}

async function openPhone(server, userId) {
  const phone = await openMemoryPhone(server, userId);
  await server.clock.advanceBy(MINUTE_MS);
  return phone;
}

function createLaterServer(company) {
  company.now += 31 * DAY_MS;
  return new MemoryServer(company);
}

async function submitAndSync(phone, op, payload) {
  await phone.client.submitOperation(op, payload);
  await phone.server.clock.advanceBy(MINUTE_MS);
  expect(phone.status).toMatchObject({ unsyncedCount: 0, failedCount: 0 });
}

function expectTasks({ view }, taskIds) {
  expect(new Set(view.listRecords('tasks').map((task) => task.id))).toEqual(new Set(taskIds));
  expect(new Set(view.listRecords('comments').map((comment) => comment.taskId))).toEqual(new Set(taskIds));
}

function scanLabel({ view }, text) {
  return resolveCode(view.getIndex(CodeIndex), { text, format: 'qr' }).map((match) => match.id);
}

test('a restart drops what closed over 30 days ago, and keeps labels and an open task whole', async () => {
  const { company, openTaskId, taskId } = createClosedRecords();
  const server = new MemoryServer(company);
  const phone = await openPhone(server, 'crew');
  expectTasks(phone, [openTaskId, taskId]);
  server.clock.skipTime(31 * DAY_MS);
  await submitAndSync(phone, 'startTask', { taskId: openTaskId });
  phone.link.setMode('offline');
  await phone.startApp();
  await server.clock.advanceBy(MINUTE_MS);
  expectTasks(phone, [openTaskId]);
  expect(phone.view.listRecords('tools')).toEqual([]);
  for (const text of [company.getRecord('tools', 'drill').qrCode, 'TL-1', 'OLD-7'])
    expect(scanLabel(phone, text)).toEqual(['drill']);
});

test('a restored task can be reopened, and returns to every phone with its comments', async () => {
  const { company, openTaskId, taskId } = createClosedRecords();
  const server = createLaterServer(company);
  const [foreman, crew] = [await openPhone(server, 'foreman'), await openPhone(server, 'crew')];
  foreman.view.restoreRecords('tasks', [server.records.getRecord('tasks', taskId)]);
  await submitAndSync(foreman, 'reopenTask', { taskId });
  for (const phone of [foreman, crew, await openPhone(server, 'crew-2')])
    expectTasks(phone, [openTaskId, taskId]);
});

test('a task with the most and the longest comments can be completed', async () => {
  const company = createTestCompany();
  const comment = { taskId: addTask(company).id, body: '€'.repeat(MAX_NOTE_LENGTH) };
  for (let count = 0; count < MAX_TASK_COMMENT_COUNT; count += 1)
    company.runOperation('foreman', 'addComment', comment);
  expect(company.tryOperation('crew', 'addComment', comment).error.code).toBe('too_many_comments');
  await submitAndSync(await openPhone(new MemoryServer(company), 'foreman'), 'completeTask', {
    taskId: comment.taskId,
  });
});

test('the warehouse keeps a retired tool, and its changes reach the labels on other phones', async () => {
  const { company } = createClosedRecords();
  const server = createLaterServer(company);
  const [warehouse, crew] = [await openPhone(server, 'warehouse'), await openPhone(server, 'crew')];
  await expect(
    warehouse.client.submitOperation('registerTool', {
      name: 'Saw',
      assetNo: 'TL-1',
      qrCode: company.createLabelCode(),
    }),
  ).rejects.toMatchObject({ failure: { code: 'asset_number_taken' } });
  expect(scanLabel(crew, 'OLD-7')).toEqual(['drill']);
  await submitAndSync(warehouse, 'unlinkToolLabel', { toolId: 'drill', scannedCode: 'OLD-7' });
  expect(scanLabel(crew, 'OLD-7')).toEqual([]);
  await submitAndSync(warehouse, 'reinstateTool', toToolLine(warehouse.view.getRecord('tools', 'drill')));
  for (const phone of [warehouse, crew]) {
    expect(scanLabel(phone, 'TL-1')).toEqual(['drill']);
    expect(phone.view.getRecord('tools', 'drill')).toMatchObject({ status: 'available', retiredAt: null });
    expect(phone.view.listRecords('retiredLabels')).toEqual([]);
  }
});

test('what closed under release 1.0.0 stays on phones until it is migrated', async () => {
  const { company, openTaskId, taskId } = createClosedRecords();
  company.updateRecord('companies', company.companyId, { formatVersion: 1 });
  company.updateRecord('tools', 'drill', { retiredAt: null });
  company.writeRecord('retiredLabels', { id: 'drill', isDeleted: true });
  for (const collection of ['tasks', 'comments']) {
    for (const { id } of company.listRecords(collection))
      company.updateRecord(collection, id, { closedAt: null });
  }
  const server = createLaterServer(company);
  const earlierPhone = await openPhone(server, 'crew');
  expectTasks(earlierPhone, [openTaskId, taskId]);
  expect(scanLabel(earlierPhone, 'TL-1')).toEqual(['drill']);
  await migrateCompany({ database: server.database, committer: server.committers[0] }, company.companyId);
  const phone = await openPhone(server, 'crew');
  expectTasks(phone, [openTaskId]);
  expect(phone.view.listRecords('tools')).toEqual([]);
  expect(scanLabel(phone, 'TL-1')).toEqual(['drill']);
});
