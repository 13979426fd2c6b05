import { expect, test } from 'vitest';

import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { RecordTransaction } from './context';
import { applyLines } from './defineOperation';
import { OperationError } from './errors';

test('a line that fails after writing leaves no write, query match or notification', () => {
  const company = createTestCompany();
  const tools = ['drill', 'saw', 'meter'].map((id) => addTool(company, { id, name: id }));
  const { companyId, now } = company;
  const transaction = new RecordTransaction({ reader: company, companyId, now, idSeed: 'seed' });
  const notifier = new ToolNotifier(transaction);

  const outcome = applyLines(
    transaction,
    tools,
    (tool) => tool.id,
    (tool) => {
      transaction.updateRecord('tools', tool.id, { kitId: 'kit' });
      transaction.updateRecord('places', 'jobsite', { name: tool.name });
      transaction.createRecord('kits', { name: tool.name, qrCode: tool.id });
      notifier.addTool(tool.id === 'saw' ? ['crew'] : ['crew', 'foreman'], 'tool_moved', tool);
      if (tool.id === 'saw') return;
      transaction.deleteRecord('places', 'jobsite');
      throw new OperationError('kit_full');
    },
  );
  notifier.sendNotifications();

  expect(outcome).toMatchObject({ status: 'applied', rejectedLines: [{ id: 'drill' }, { id: 'meter' }] });
  expect(transaction.queryRecords('tools', 'kitId', 'kit')).toMatchObject([{ id: 'saw' }]);
  expect(transaction.getRecord('tools', 'drill')).toBe(tools[0]);
  expect(transaction.getRecord('places', 'jobsite').name).toBe('saw');
  expect(transaction.listWrites()).toMatchObject([
    { collection: 'tools', record: { id: 'saw' } },
    { collection: 'places', record: { name: 'saw' } },
    { collection: 'kits', record: { name: 'saw' } },
    { collection: 'notifications', record: { userId: 'crew', params: { toolName: 'saw', count: 1 } } },
  ]);
});
