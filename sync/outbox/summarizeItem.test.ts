import { expect, test } from 'vitest';

import { createEdit } from '@/domain/editedFields';
import { addBin, addTask, createTakePayload } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { summarizeItem } from './summarizeItem';

const company = createTestCompany();
const tools = [addTool(company, { name: 'Drill' }), addTool(company, { name: 'Drill' })];
const bin = addBin(company);
const task = addTask(company);
const transferPayload = createTransferPayload(company, 'crew', tools);

async function summarizeSubmission(op, payload, storedFields = {}) {
  const { client, link, view } = await openMemoryPhone(new MemoryServer(company), 'foreman');
  link.setMode('offline');
  await client.submitOperation(op, payload);
  return summarizeItem(view, { ...client.listOutboxItems()[0], ...storedFields });
}

test.each([
  ['this release', {}, 'transfers'],
  ['release 1.0.0', { subjectNames: ['Drill', 'Drill'], subjectKey: null }, 'tools'],
])(
  'a transfer stored by %s has asset numbers, a receiver and a link',
  async (_release, storedFields, linkCollection) => {
    const summary = await summarizeSubmission('transferTools', transferPayload, storedFields);
    expect(summary).toMatchObject({
      subjectTitles: ['Drill (TL-1)', 'Drill (TL-2)'],
      receiverName: 'Alex Crew',
    });
    expect(summary.linkKeys[0].collection).toBe(linkCollection);
  },
);

test('a take has its quantity and opens its bin', async () => {
  const summary = await summarizeSubmission('takeStock', createTakePayload(bin, 3));
  expect(summary).toMatchObject({ subjectTitles: ['Wire nuts'], amount: '3 ea' });
  expect(summary.linkKeys[0]).toEqual({ collection: 'bins', id: bin.id });
});

test('an edit lists the edited fields alone, with names in place of IDs', async () => {
  const edit = createEdit({ title: task.title, assigneeId: 'crew' }, task);
  const { editedFields } = await summarizeSubmission('updateTask', { taskId: task.id, ...edit });
  expect(editedFields).toEqual([{ field: 'assigneeId', text: 'Alex Crew' }]);
});

test('a message opens its conversation', async () => {
  const { linkKeys } = await summarizeSubmission('sendMessage', { toUserId: 'crew', body: 'Hello' });
  expect(linkKeys[0].collection).toBe('conversations');
});
