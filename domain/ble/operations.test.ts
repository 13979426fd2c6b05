import { describe, expect, test } from 'vitest';

import { listLowBatteryTools } from '@/domain/ble/lowBatteries';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTagId } from '@/tests/support/tags';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const [TAG_A, TAG_B] = [1, 2].map(createTagId);

describe.each([
  ['bleTagId', 'pairBleTag', 'removeBleTag', TAG_A, TAG_B],
  ['nfcUid', 'bindNfcTag', 'unbindNfcTag', '04A1B2C3D4E5F6', '0A0B0C0D'],
])('%s', (field, assignOp, removeOp, oldTag, newTag) => {
  test('a tag on another tool is refused until it is removed there', () => {
    const company = createTestCompany();
    const owner = addTool(company, { [field]: oldTag, status: 'retired' });
    const payload = { toolId: addTool(company).id, [field]: oldTag };
    expect(company.tryOperation('warehouse', assignOp, payload).error).toEqual({
      code: 'tag_taken',
      params: { toolName: owner.name, assetNo: owner.assetNo },
    });
    company.runOperation('warehouse', removeOp, { toolId: owner.id, [field]: oldTag });
    company.runOperation('warehouse', assignOp, payload);
    expect(company.queryRecords('tools', field, oldTag)).toMatchObject([{ id: payload.toolId }]);
  });

  test('a replacement changes nothing else and survives a late removal of the old tag', () => {
    const company = createTestCompany();
    const tool = addTool(company, { [field]: oldTag });
    company.runOperation('warehouse', assignOp, { toolId: tool.id, [field]: newTag });
    company.runOperation('warehouse-2', removeOp, { toolId: tool.id, [field]: oldTag });
    expect(company.getRecord('tools', tool.id)).toEqual({
      ...tool,
      editStamps: { [field]: expect.any(Object) },
      [field]: newTag,
    });
  });

  test('a retired tool and a hardware address are refused', () => {
    const company = createTestCompany();
    const toolId = addTool(company, { status: 'retired' }).id;
    const getErrorCode = (value) =>
      company.tryOperation('warehouse', assignOp, { toolId, [field]: value }).error.code;
    expect([newTag, 'AA:BB:CC:DD:EE:FF'].map(getErrorCode)).toEqual(['tool_retired', 'invalid_payload']);
  });
});

test('the low-battery list follows detections and replacements', async () => {
  const company = createTestCompany();
  const lowTool = addTool(company, { bleTagId: TAG_A, bleBatteryMillivolts: 2499 });
  const otherTool = addTool(company, { bleTagId: TAG_B, bleBatteryMillivolts: 2500 });
  const { client, view } = await openMemoryPhone(new MemoryServer(company), 'warehouse');
  const listLowToolIds = () => listLowBatteryTools(view).map((tool) => tool.id);
  expect(listLowToolIds()).toEqual([lowTool.id]);

  const detections = [{ toolId: otherTool.id, batteryMillivolts: 2100 }];
  await client.submitOperation('recordDetections', { detections, coordinates: null });
  expect(listLowToolIds()).toEqual([otherTool.id, lowTool.id]);

  await client.submitOperation('pairBleTag', { toolId: lowTool.id, bleTagId: createTagId(3) });
  expect(listLowToolIds()).toEqual([otherTool.id]);
});
